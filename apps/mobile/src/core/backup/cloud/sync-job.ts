import { hasErrorCode } from '../../ports/backup-api';
import { createBackgroundJob } from '../../vault/background-job';
import type { Vault } from '../../vault/vault';
import { runSync } from './sync-run';
import { createSyncStore, type SyncStore } from './sync-store';

const INITIAL_RETRY_DELAY_MS = 15_000;
const MAX_RETRY_DELAY_MS = 300_000;

/** The only caller of `runSync` for one vault, so that backups never overlap. */
interface SyncJob {
  readonly store: SyncStore;
  /** Resolves when the job is idle, and never rejects: the outcome is in `store`. */
  requestRun(): Promise<void>;
  /**
   * Aborts the run in progress, and keeps later runs from contacting the server until `resumeRuns` is
   * called. `idle` resolves when the aborted run has ended.
   */
  suspendRuns(): { idle: Promise<void>; resumeRuns: () => Promise<void> };
}

const jobsByVault = new WeakMap<Vault, SyncJob>();

function createSyncJob(vault: Vault): SyncJob {
  const store = createSyncStore();
  let runController = new AbortController();
  let suspensionCount = 0;
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;
  let cancelRetry = (): void => undefined;

  const job = createBackgroundJob(vault, async () => {
    cancelRetry();
    runController = new AbortController();
    if (suspensionCount > 0) runController.abort();
    await runSync(vault, store, runController.signal);
    if (runController.signal.aborted) return;
    if (hasErrorCode(store.getState().error, 'unreachable', 'serverError')) {
      cancelRetry = vault.ports.clock.startTimer(() => void job.requestRun(), retryDelayMs);
      retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
    } else {
      retryDelayMs = INITIAL_RETRY_DELAY_MS;
    }
  });

  vault.lockSignal.addEventListener('abort', () => {
    runController.abort();
    cancelRetry();
  });

  return {
    store,
    requestRun: () => job.requestRun(),
    suspendRuns() {
      suspensionCount++;
      runController.abort();
      return {
        idle: job.requestRun(),
        resumeRuns() {
          suspensionCount--;
          return job.requestRun();
        },
      };
    },
  };
}

export function getSyncJob(vault: Vault): SyncJob {
  const job = jobsByVault.get(vault) ?? createSyncJob(vault);
  jobsByVault.set(vault, job);
  return job;
}
