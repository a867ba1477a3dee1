import type { BackupService } from '../../src/core/ports/backup-api';

export function createFakeBackupService(): BackupService {
  return { defaultServerUrl: null, isHttpAllowed: true, createApi: (serverUrl) => ({ serverUrl }) };
}
