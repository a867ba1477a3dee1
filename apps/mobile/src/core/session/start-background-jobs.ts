import { startAutoBackup } from '../backup/auto-backup';
import { expireStagedRestore } from '../backup/stage-restore';
import { purgeExpiredDocuments } from '../library/trash';
import { startOcrQueue } from '../ocr/ocr-queue';
import { collectGarbage } from '../vault/garbage-collection';
import type { Vault } from '../vault/vault';

/** Starts the jobs that follow an unlock. A job that fails runs again after the next one. */
export async function startBackgroundJobs(vault: Vault): Promise<void> {
  // A share sheet that stayed open would offer its file above the lock screen.
  vault.lockSignal.addEventListener('abort', () => void vault.ports.shareSheet.dismissSheet());
  await Promise.allSettled([
    purgeExpiredDocuments(vault),
    startOcrQueue(vault),
    startAutoBackup(vault),
    collectGarbage(vault),
    expireStagedRestore(vault.ports),
  ]);
}
