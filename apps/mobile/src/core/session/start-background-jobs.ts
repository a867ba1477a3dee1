import { startAutoBackup } from '../backup/auto-backup';
import { purgeExpiredDocuments } from '../library/trash';
import { startOcrQueue } from '../ocr/ocr-queue';
import { collectGarbage } from '../vault/garbage-collection';
import type { Vault } from '../vault/vault';

/** Starts the work that needs the vault key. A job that fails runs again after the next unlock. */
export async function startBackgroundJobs(vault: Vault): Promise<void> {
  await Promise.allSettled([
    purgeExpiredDocuments(vault),
    startOcrQueue(vault),
    startAutoBackup(vault),
    collectGarbage(vault),
  ]);
}
