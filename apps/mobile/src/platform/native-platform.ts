import { Skia } from '@shopify/react-native-skia';
import { fromByteArray } from 'react-native-quick-base64';
import { getRandomValues, subtle } from 'react-native-quick-crypto';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { loadOcrModule } from '../../modules/paperlatch-ocr';
import { loadPdfModule } from '../../modules/paperlatch-pdf';
import { loadSystemModule } from '../../modules/paperlatch-system';
import { loadZlibModule } from '../../modules/paperlatch-zlib';
import type { Base64Encoder } from '../core/ports/base64-encoder';
import type { Platform } from '../core/ports/platform';
import { i18n } from '../locales/i18n';
import { createNativeCamera } from './camera/native-camera';
import { createNativeAppLifecycle } from './native-app-lifecycle';
import { createNativeBackupService } from './native-backup-service';
import { createNativeBiometrics } from './native-biometrics';
import { createNativeClipboard } from './native-clipboard';
import { createNativeClock } from './native-clock';
import { createNativeDatabase } from './native-database';
import { NativeDatePicker } from './native-date-picker';
import { createNativeFilePicker } from './native-file-picker';
import { createNativeFileStore } from './native-file-store';
import { createNativeHaptics } from './native-haptics';
import { createNativeHeicConverter } from './native-heic-converter';
import { createNativeNetwork } from './native-network';
import { createNativeNotificationScheduler } from './native-notification-scheduler';
import { createNativePdfRenderer } from './native-pdf-renderer';
import { createNativeRegion } from './native-region';
import { createNativeScreenPrivacy } from './native-screen-privacy';
import { createNativeSecureStore } from './native-secure-store';
import { createNativeShareSheet } from './native-share-sheet';
import { createNativeTemporaryFileStore } from './native-temporary-file-store';
import { createNativeTextRecognizer } from './native-text-recognizer';
import { createNativeWakeLock } from './native-wake-lock';

/** Loads pdf-lib on first use, so that it does not delay start-up. */
async function flattenAnnotationsLazily(pdfBytes: Uint8Array): Promise<Uint8Array> {
  const { flattenAnnotations } = await import('../core/import/flatten-annotations');
  return flattenAnnotations(pdfBytes);
}

export function createNativePlatform(): Platform {
  const systemModule = loadSystemModule();
  const clock = createNativeClock(systemModule);
  const base64Encoder: Base64Encoder = { encodeBytes: (bytes) => fromByteArray(bytes) };
  return {
    appLifecycle: createNativeAppLifecycle(),
    backupService: createNativeBackupService(),
    base64Encoder,
    biometrics: createNativeBiometrics(),
    camera: createNativeCamera(),
    clipboard: createNativeClipboard(),
    clock,
    crypto: { getRandomValues, subtle },
    database: createNativeDatabase(),
    filePicker: createNativeFilePicker(systemModule),
    fileStore: createNativeFileStore(systemModule),
    haptics: createNativeHaptics(),
    heicConverter: createNativeHeicConverter(base64Encoder),
    network: createNativeNetwork(),
    notificationScheduler: createNativeNotificationScheduler(
      clock,
      i18n.t('reminders:notification.channelName'),
    ),
    pdfRenderer: createNativePdfRenderer(loadPdfModule(), flattenAnnotationsLazily),
    region: createNativeRegion(),
    screenPrivacy: createNativeScreenPrivacy(),
    secureStore: createNativeSecureStore(),
    shareSheet: createNativeShareSheet(systemModule),
    skia: Skia,
    temporaryFileStore: createNativeTemporaryFileStore(),
    textRecognizer: createNativeTextRecognizer(loadOcrModule()),
    wakeLock: createNativeWakeLock(),
    zlib: loadZlibModule(),
    DatePicker: NativeDatePicker,
    SafeAreaProvider,
  };
}
