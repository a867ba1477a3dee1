import { readSetting } from '../vault/settings';
import type { Vault } from '../vault/vault';
import { countChangesSince } from './change-log';
import { readAccountSession } from './cloud/account-session';
import { readCloudStatus } from './cloud/cloud-status';
import { LAST_FILE_BACKUP_SETTING } from './file/file-backup-record';

export type BackupSummary =
  /** `corrupt` concerns the server's objects, and `damaged` a blob on this device that the backup omits. */
  | { readonly status: 'none' | 'conflict' | 'corrupt' | 'damaged' }
  /** `backedUp` means that the server holds the current state, and `fileSaved` that a file does. */
  | { readonly status: 'backedUp' | 'fileSaved'; readonly createdAt: number }
  | { readonly status: 'outdated'; readonly createdAt: number; readonly changeCount: number };

/** Describes the most complete backup. While signed out the cloud cannot be checked, and is ignored. */
export async function readBackupSummary({ database, ports }: Vault): Promise<BackupSummary> {
  const session = await readAccountSession(ports.secureStore);
  const cloud = session === null ? null : await readCloudStatus(database, session);
  if (cloud?.hasConflict) return { status: 'conflict' };
  if (cloud?.isCorrupt) return { status: 'corrupt' };
  if (cloud !== null && cloud.damagedDocumentCount > 0) return { status: 'damaged' };
  const file = await readSetting(database, LAST_FILE_BACKUP_SETTING);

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
    const changeCount = await countChangesSince(database, file.revision);
    backups.push({ status: 'fileSaved', createdAt: file.createdAt, changeCount });
  }
  const [backup] = backups.sort((first, second) => first.changeCount - second.changeCount);
  if (backup === undefined) return { status: 'none' };
  return backup.changeCount === 0 ? backup : { ...backup, status: 'outdated' };
}
