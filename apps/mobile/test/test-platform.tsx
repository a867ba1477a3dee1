import type { PropsWithChildren, ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { Platform } from '../src/core/ports/platform';
import { createFakeCamera } from './fakes/fake-camera';
import { FakeDatePicker } from './fakes/fake-date-picker';
import { createTestPorts, type TestPorts } from './test-ports';

const WINDOW_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

export type TestPlatform = TestPorts &
  Platform & { readonly camera: ReturnType<typeof createFakeCamera> };

function FakeSafeAreaProvider({ children }: PropsWithChildren): ReactNode {
  return <SafeAreaProvider initialMetrics={WINDOW_METRICS}>{children}</SafeAreaProvider>;
}

export async function createTestPlatform(): Promise<TestPlatform> {
  return {
    ...(await createTestPorts()),
    camera: createFakeCamera(),
    DatePicker: FakeDatePicker,
    SafeAreaProvider: FakeSafeAreaProvider,
  };
}
