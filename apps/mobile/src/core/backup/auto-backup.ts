import type { Vault } from '../vault/vault';
import { readRevision } from './change-log';
import { getSyncJob } from './cloud/sync-job';

/** Lets a burst of edits, or the OCR of a new scan, end up in one backup. */
const CHANGE_DEBOUNCE_MS = 10_000;

/**
 * Runs the sync job now, and after each change of the data, the connection or the foreground state,
 * until the vault locks. Without an account it sends no request.
 */
export async function startAutoBackup(vault: Vault): Promise<void> {
  const { appLifecycle, clock, network } = vault.ports;
  const job = getSyncJob(vault);
  let handledRevision = await readRevision(vault.database);
  let handledConnectionType = await network.getConnectionType();
  let cancelDebounce = (): void => undefined;
  if (vault.lockSignal.aborted) return;

  // A backup commits its own state too, so a commit alone must not start the next one.
  async function handleCommits(): Promise<void> {
    const revision = await readRevision(vault.database);
    if (revision === handledRevision) return;
    handledRevision = revision;
    job.store.setState({ isPaused: false });
    await job.requestRun();
  }

  const subscriptions = [
    vault.subscribeToCommits(() => {
      cancelDebounce();
      cancelDebounce = clock.startTimer(
        () => void handleCommits().catch(() => undefined),
        CHANGE_DEBOUNCE_MS,
      );
    }),
    network.subscribeToConnectionType((connectionType) => {
      if (connectionType === handledConnectionType) return;
      handledConnectionType = connectionType;
      // Restarting the run stops an upload that the new connection does not allow.
      void job.suspendRuns().resumeRuns();
    }),
    appLifecycle.subscribeToState((state) => {
      if (state === 'active') void job.requestRun();
    }),
  ];
  vault.lockSignal.addEventListener('abort', () => {
    cancelDebounce();
    for (const unsubscribe of subscriptions) unsubscribe();
  });
  await job.requestRun();
}
