import { readSetting } from '../vault/settings';
import type { SqlReader } from '../vault/sql';
import { countChangesSince } from './change-log';
import type { AccountSession } from './cloud/account-session';
import { readCloudStatus } from './cloud/cloud-status';
import { LAST_FILE_BACKUP_SETTING } from './file/file-backup-record';

export type BackupSummary =
  | { readonly status: 'none' | 'conflict' }
  /** `backedUp` means that the server holds the current state, and `fileSaved` that a file does. */
  | { readonly status: 'backedUp' | 'fileSaved'; readonly createdAt: number }
  | { readonly status: 'outdated'; readonly createdAt: number; readonly changeCount: number };

/** Describes the most complete backup. Without a `session` the cloud cannot be checked, and is ignored. */
export async function readBackupSummary(
  reader: SqlReader,
  session: AccountSession | null,
): Promise<BackupSummary> {
  const cloud = session === null ? null : await readCloudStatus(reader, session);
  if (cloud?.hasConflict) return { status: 'conflict' };
  const file = await readSetting(reader, LAST_FILE_BACKUP_SETTING);

  const backups: { status: 'backedUp' | 'fileSaved'; createdAt: number; changeCount: number }[] =
    [];
  if (cloud !== null && cloud.lastBackupAt !== null) {
    backups.push({
      status: 'backedUp',
      createdAt: cloud.lastBackupAt,
      changeCount: cloud.changeCount,
    });
  }
  if (file !== null) {
    const changeCount = await countChangesSince(reader, file.revision);
    backups.push({ status: 'fileSaved', createdAt: file.createdAt, changeCount });
  }
  const [backup] = backups.sort((first, second) => first.changeCount - second.changeCount);
  if (backup === undefined) return { status: 'none' };
  return backup.changeCount === 0 ? backup : { ...backup, status: 'outdated' };
}
