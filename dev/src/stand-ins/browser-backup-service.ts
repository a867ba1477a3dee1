import type { BackupService } from '@paperlatch/mobile/src/core/ports/backup-api';
import type { Network } from '@paperlatch/mobile/src/core/ports/network';
import { createFakeBackupService } from '@paperlatch/mobile/test/fakes/fake-backup-service';

export function createBrowserBackupService(_network: Network): BackupService {
  return createFakeBackupService();
}
