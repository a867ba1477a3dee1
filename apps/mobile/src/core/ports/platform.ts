import type { ComponentType, PropsWithChildren } from 'react';

import type { AppLifecycle } from './app-lifecycle';
import type { BackupService } from './backup-api';
import type { Base64Encoder } from './base64-encoder';
import type { Biometrics } from './biometrics';
import type { Camera } from './camera';
import type { Clipboard } from './clipboard';
import type { Clock } from './clock';
import type { Crypto } from './crypto';
import type { Database } from './database';
import type { DatePickerProps } from './date-picker';
import type { FilePicker } from './file-picker';
import type { FileStore } from './file-store';
import type { Haptics } from './haptics';
import type { HeicConverter } from './heic-converter';
import type { Network } from './network';
import type { NotificationScheduler } from './notification-scheduler';
import type { PdfRenderer } from './pdf-renderer';
import type { Region } from './region';
import type { ScreenPrivacy } from './screen-privacy';
import type { SecureStore } from './secure-store';
import type { ShareSheet } from './share-sheet';
import type { Skia } from './skia';
import type { TemporaryFileStore } from './temporary-file-store';
import type { TextRecognizer } from './text-recognizer';
import type { WakeLock } from './wake-lock';
import type { Zlib } from './zlib';

/** Every device capability that has no React component. */
export interface Ports {
  readonly appLifecycle: AppLifecycle;
  readonly backupService: BackupService;
  readonly base64Encoder: Base64Encoder;
  readonly biometrics: Biometrics;
  readonly clipboard: Clipboard;
  readonly clock: Clock;
  readonly crypto: Crypto;
  readonly database: Database;
  readonly filePicker: FilePicker;
  readonly fileStore: FileStore;
  readonly haptics: Haptics;
  readonly heicConverter: HeicConverter;
  readonly network: Network;
  readonly notificationScheduler: NotificationScheduler;
  readonly pdfRenderer: PdfRenderer;
  readonly region: Region;
  readonly screenPrivacy: ScreenPrivacy;
  readonly secureStore: SecureStore;
  readonly shareSheet: ShareSheet;
  readonly skia: Skia;
  readonly temporaryFileStore: TemporaryFileStore;
  readonly textRecognizer: TextRecognizer;
  readonly wakeLock: WakeLock;
  readonly zlib: Zlib;
}

/** Everything that an entry point passes to `App`. */
export interface Platform extends Ports {
  readonly camera: Camera;
  readonly DatePicker: ComponentType<DatePickerProps>;
  /** Provides the window's frame and insets to react-native-safe-area-context's hooks. */
  readonly SafeAreaProvider: ComponentType<PropsWithChildren>;
}
