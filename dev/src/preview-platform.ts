import type { Platform } from '@paperlatch/mobile/src/core/ports/platform';
import {
  createFakeAppLifecycle,
  type FakeAppLifecycle,
} from '@paperlatch/mobile/test/fakes/fake-app-lifecycle';
import {
  createFakeBiometrics,
  type FakeBiometrics,
} from '@paperlatch/mobile/test/fakes/fake-biometrics';
import type { FakeNetwork } from '@paperlatch/mobile/test/fakes/fake-network';
import {
  createFakeNotificationScheduler,
  type FakeNotificationScheduler,
} from '@paperlatch/mobile/test/fakes/fake-notification-scheduler';
import type { FakePermission } from '@paperlatch/mobile/test/fakes/fake-permission';
import {
  createFakeSecureStore,
  type FakeSecureStore,
} from '@paperlatch/mobile/test/fakes/fake-secure-store';
import {
  createFakeTemporaryFileStore,
  type FakeTemporaryFileStore,
} from '@paperlatch/mobile/test/fakes/fake-temporary-file-store';
import {
  createFakeHaptics,
  createFakeScreenPrivacy,
  createFakeWakeLock,
} from '@paperlatch/mobile/test/fakes/recording-fakes';
import { uint8ArrayToBase64 } from 'uint8array-extras';

import {
  createBrowserBackupService,
  type BrowserBackupService,
} from './stand-ins/browser-backup-service';
import { BrowserCameraView } from './stand-ins/browser-camera-view';
import { createBrowserClock, type BrowserClock } from './stand-ins/browser-clock';
import { createBrowserDatabase } from './stand-ins/browser-database';
import { BrowserDatePicker } from './stand-ins/browser-date-picker';
import { createBrowserFilePicker } from './stand-ins/browser-file-picker';
import { createBrowserFileStore, type BrowserFileStore } from './stand-ins/browser-file-store';
import { createBrowserNetwork } from './stand-ins/browser-network';
import { browserRegion } from './stand-ins/browser-region';
import { BrowserSafeAreaProvider } from './stand-ins/browser-safe-area-provider';
import { createBrowserShareSheet } from './stand-ins/browser-share-sheet';
import { browserZlib } from './stand-ins/browser-zlib';
import { createPersistentPermission, PersistentMap } from './stand-ins/persistent-state';
import { loadWasmPorts } from './stand-ins/wasm-ports';

export interface PreviewPlatform extends Platform {
  readonly appLifecycle: FakeAppLifecycle;
  readonly backupService: BrowserBackupService;
  readonly biometrics: FakeBiometrics;
  readonly camera: Platform['camera'] & { readonly permission: FakePermission };
  readonly clock: BrowserClock;
  readonly fileStore: BrowserFileStore;
  readonly network: FakeNetwork;
  readonly notificationScheduler: FakeNotificationScheduler;
  readonly secureStore: FakeSecureStore;
  readonly temporaryFileStore: FakeTemporaryFileStore;
}

export async function createPreviewPlatform(): Promise<PreviewPlatform> {
  const fileStore = await createBrowserFileStore();
  const [wasmPorts, database] = await Promise.all([
    loadWasmPorts(),
    createBrowserDatabase(fileStore),
  ]);
  const temporaryFileStore = createFakeTemporaryFileStore();
  const network = createBrowserNetwork();
  return {
    ...wasmPorts,
    appLifecycle: createFakeAppLifecycle(),
    backupService: createBrowserBackupService(network),
    base64Encoder: { encodeBytes: (bytes) => uint8ArrayToBase64(bytes) },
    biometrics: createFakeBiometrics(),
    camera: { permission: createPersistentPermission('camera'), CameraView: BrowserCameraView },
    clipboard: { copyText: (text) => navigator.clipboard.writeText(text) },
    clock: createBrowserClock(),
    crypto: globalThis.crypto as Platform['crypto'],
    database,
    DatePicker: BrowserDatePicker,
    filePicker: createBrowserFilePicker(temporaryFileStore),
    fileStore,
    haptics: createFakeHaptics(),
    network,
    notificationScheduler: {
      ...createFakeNotificationScheduler(
        new PersistentMap('pendingNotifications'),
        new PersistentMap('deliveredNotifications'),
      ),
      permission: createPersistentPermission('notifications'),
    },
    region: browserRegion,
    SafeAreaProvider: BrowserSafeAreaProvider,
    screenPrivacy: createFakeScreenPrivacy(),
    secureStore: createFakeSecureStore(
      new PersistentMap('secureItems'),
      new PersistentMap('authenticatedItems'),
    ),
    shareSheet: createBrowserShareSheet(temporaryFileStore),
    temporaryFileStore,
    wakeLock: createFakeWakeLock(),
    zlib: browserZlib,
  };
}
