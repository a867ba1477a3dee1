import type { Page } from '../documents/page';
import { createBackgroundJob, type BackgroundJob } from '../vault/background-job';
import type { Vault } from '../vault/vault';
import { findNextPendingPage, saveOcrFailure, saveOcrResult } from './ocr-repository';
import { recognizePage } from './recognize-page';

// The queue is the set of pages whose ocr_status is 'pending', so it survives a lock or a kill.
const jobsByVault = new WeakMap<Vault, BackgroundJob>();

async function processPage(vault: Vault, page: Page): Promise<void> {
  try {
    await saveOcrResult(vault, page, await recognizePage(vault, page));
  } catch {
    // After a lock this write is rejected too, so the page stays pending for the next unlock.
    await saveOcrFailure(vault, page);
  }
}

async function drainQueue(vault: Vault): Promise<void> {
  let page = await findNextPendingPage(vault.database);
  while (page !== null) {
    await processPage(vault, page);
    page = await findNextPendingPage(vault.database);
  }
}

/** Recognizes pending pages one at a time. Resolves when none is left or the vault has locked. */
export function recognizePendingPages(vault: Vault): Promise<void> {
  const job = jobsByVault.get(vault) ?? createBackgroundJob(vault, () => drainQueue(vault));
  jobsByVault.set(vault, job);
  return job.requestRun();
}

/** Recognizes the pending pages now and after each commit, until the vault locks. */
export function startOcrQueue(vault: Vault): Promise<void> {
  vault.subscribeToCommits(() => void recognizePendingPages(vault));
  return recognizePendingPages(vault);
}
