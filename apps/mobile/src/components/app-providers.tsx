import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import type { Platform } from '../core/ports/platform';
import { i18n } from '../locales/i18n';
import { PlatformContext } from '../state/platform-context';
import { createQueryClient } from '../state/query-client';
import { TodayContext, useCurrentDate } from '../state/use-today';

interface AppProvidersProps {
  readonly platform: Platform;
  readonly children: ReactNode;
}

/** The contexts that every screen needs, locked or not. */
export function AppProviders({ platform, children }: AppProvidersProps): ReactNode {
  const { SafeAreaProvider } = platform;
  const [queryClient] = useState(createQueryClient);
  return (
    <PlatformContext value={platform}>
      <TodayContext value={useCurrentDate(platform)}>
        <I18nextProvider i18n={i18n}>
          <QueryClientProvider client={queryClient}>
            <GestureHandlerRootView>
              <SafeAreaProvider>
                <KeyboardProvider>{children}</KeyboardProvider>
              </SafeAreaProvider>
            </GestureHandlerRootView>
          </QueryClientProvider>
        </I18nextProvider>
      </TodayContext>
    </PlatformContext>
  );
}
