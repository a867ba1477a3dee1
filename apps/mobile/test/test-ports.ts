import { webcrypto } from 'node:crypto';

import { PDFiumLibrary } from '@hyzyla/pdfium';

import type { Ports } from '../src/core/ports/platform';
import { createFakeAppLifecycle } from './fakes/fake-app-lifecycle';
import { createFakeBackupService } from './fakes/fake-backup-service';
import { createFakeBiometrics } from './fakes/fake-biometrics';
import { createFakeClock } from './fakes/fake-clock';
import { createFakeFilePicker } from './fakes/fake-file-picker';
import { createFakeNetwork } from './fakes/fake-network';
import { createFakeNotificationScheduler } from './fakes/fake-notification-scheduler';
import { createFakeRegion } from './fakes/fake-region';
import { createFakeSecureStore } from './fakes/fake-secure-store';
import { createFakeShareSheet } from './fakes/fake-share-sheet';
import { createFakeTemporaryFileStore } from './fakes/fake-temporary-file-store';
import { createFakeTextRecognizer } from './fakes/fake-text-recognizer';
import {
  createFakeClipboard,
  createFakeHaptics,
  createFakeScreenPrivacy,
  createFakeWakeLock,
} from './fakes/recording-fakes';
import { createNodeDatabase } from './node/node-database';
import { createNodeFileStore } from './node/node-file-store';
import { loadNodeSkia } from './node/node-skia';
import { nodeZlib } from './node/node-zlib';
import { createTemporaryDirectory } from './node/temporary-directory';
import { createLibheifHeicConverter } from './wasm/libheif-heic-converter';
import { createPdfiumPdfRenderer } from './wasm/pdfium-pdf-renderer';

export interface TestPorts extends Ports {
  readonly appLifecycle: ReturnType<typeof createFakeAppLifecycle>;
  readonly backupService: ReturnType<typeof createFakeBackupService>;
  readonly biometrics: ReturnType<typeof createFakeBiometrics>;
  readonly clipboard: ReturnType<typeof createFakeClipboard>;
  readonly clock: ReturnType<typeof createFakeClock>;
  readonly filePicker: ReturnType<typeof createFakeFilePicker>;
  readonly fileStore: ReturnType<typeof createNodeFileStore>;
  readonly haptics: ReturnType<typeof createFakeHaptics>;
  readonly network: ReturnType<typeof createFakeNetwork>;
  readonly notificationScheduler: ReturnType<typeof createFakeNotificationScheduler>;
  readonly region: ReturnType<typeof createFakeRegion>;
  readonly screenPrivacy: ReturnType<typeof createFakeScreenPrivacy>;
  readonly secureStore: ReturnType<typeof createFakeSecureStore>;
  readonly shareSheet: ReturnType<typeof createFakeShareSheet>;
  readonly temporaryFileStore: ReturnType<typeof createFakeTemporaryFileStore>;
  readonly textRecognizer: ReturnType<typeof createFakeTextRecognizer>;
  readonly wakeLock: ReturnType<typeof createFakeWakeLock>;
}

/**
 * Creates one simulated device: real crypto, SQLite files and Skia, and a fake for each OS service.
 * Without `rootDirectory` the files are temporary, and writes skip fsync.
 */
export async function createTestPorts(rootDirectory?: string): Promise<TestPorts> {
  const isDurable = rootDirectory !== undefined;
  return assembleTestPorts(
    rootDirectory ?? createTemporaryDirectory(),
    await loadNodeSkia(),
    isDurable,
  );
}

export function assembleTestPorts(
  rootDirectory: string,
  skia: Ports['skia'],
  isDurable = true,
): TestPorts {
  const temporaryFileStore = createFakeTemporaryFileStore();
  return {
    appLifecycle: createFakeAppLifecycle(),
    backupService: createFakeBackupService(),
    base64Encoder: { encodeBytes: (bytes) => Buffer.from(bytes).toString('base64') },
    biometrics: createFakeBiometrics(),
    clipboard: createFakeClipboard(),
    clock: createFakeClock(),
    crypto: webcrypto,
    database: createNodeDatabase(rootDirectory, isDurable),
    filePicker: createFakeFilePicker(temporaryFileStore),
    fileStore: createNodeFileStore(rootDirectory, isDurable),
    haptics: createFakeHaptics(),
    heicConverter: createLibheifHeicConverter(
      skia,
      async () => (await import('libheif-js/wasm-bundle.js')).default,
    ),
    network: createFakeNetwork(),
    notificationScheduler: createFakeNotificationScheduler(),
    pdfRenderer: createPdfiumPdfRenderer(skia, () => PDFiumLibrary.init()),
    region: createFakeRegion(),
    screenPrivacy: createFakeScreenPrivacy(),
    secureStore: createFakeSecureStore(),
    shareSheet: createFakeShareSheet(temporaryFileStore),
    skia,
    temporaryFileStore,
    textRecognizer: createFakeTextRecognizer(),
    wakeLock: createFakeWakeLock(),
    zlib: nodeZlib,
  };
}
