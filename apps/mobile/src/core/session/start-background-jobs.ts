import { startAutoBackup } from '../backup/auto-backup';
import { expireStagedRestore } from '../backup/stage-restore';
import { purgeExpiredDocuments } from '../library/trash';
import { startOcrQueue } from '../ocr/ocr-queue';
import { collectGarbage } from '../vault/garbage-collection';
import type { Vault } from '../vault/vault';

/** Starts the jobs that follow an unlock. A job that fails runs again after the next one. */
export async function startBackgroundJobs(vault: Vault): Promise<void> {
  await Promise.allSettled([
    purgeExpiredDocuments(vault),
    startOcrQueue(vault),
    startAutoBackup(vault),
    collectGarbage(vault),
    expireStagedRestore(vault.ports),
  ]);
}
