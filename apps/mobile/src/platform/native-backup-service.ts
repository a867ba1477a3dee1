import { fetch } from 'expo/fetch';

import { createHttpBackupApi } from '../core/backup/cloud/http-backup-api';
import type { BackupService } from '../core/ports/backup-api';

// Expo's Babel preset replaces the variable with its value at build time.
declare const process: { readonly env: { readonly EXPO_PUBLIC_BACKUP_SERVER_URL?: string } };

export function createNativeBackupService(): BackupService {
  return {
    defaultServerUrl: process.env.EXPO_PUBLIC_BACKUP_SERVER_URL || null,
    isHttpAllowed: __DEV__,
    // Expo's fetch passes bytes to native code directly. React Native's encodes them as base64.
    createApi: (serverUrl, signal) => createHttpBackupApi(fetch, serverUrl, signal),
  };
}
