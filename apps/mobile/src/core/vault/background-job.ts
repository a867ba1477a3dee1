import type { Vault } from './vault';

export interface BackgroundJob {
  /**
   * Runs the job, or once more after the run in progress. Resolves when the job is idle and never
   * rejects: a failed run is repeated at the next request.
   */
  requestRun(): Promise<void>;
}

/** Wraps an idempotent `runJob` so that runs never overlap and none starts after the vault locks. */
export function createBackgroundJob(vault: Vault, runJob: () => Promise<void>): BackgroundJob {
  let isRunRequested = false;
  let activeLoop: Promise<void> | null = null;

  async function runUntilIdle(): Promise<void> {
    do {
      isRunRequested = false;
      await runJob().catch(() => undefined);
    } while (isRunRequested && !vault.lockSignal.aborted);
    activeLoop = null;
  }

  return {
    requestRun() {
      if (vault.lockSignal.aborted) return Promise.resolve();
      isRunRequested = true;
      activeLoop ??= runUntilIdle();
      return activeLoop;
    },
  };
}
