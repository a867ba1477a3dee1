import type { Ports } from '../ports/platform';
import type { Unsubscribe } from '../ports/subscription';

const MAX_EXEMPTION_MS = 120_000;

interface AutoLockOptions {
  readonly getDelayMs: () => number;
  readonly onTimeout: () => void;
}

export interface AutoLock {
  /** Starts observing the app's lifecycle. */
  readonly startMonitoring: () => Unsubscribe;
  /**
   * Runs an `operation` that opens system UI. The first move to the background while it is pending
   * does not lock until two minutes after the operation began.
   */
  readonly runWithExemption: <Result>(operation: () => Promise<Result>) => Promise<Result>;
}

export function createAutoLock(
  { appLifecycle, clock }: Pick<Ports, 'appLifecycle' | 'clock'>,
  { getDelayMs, onTimeout }: AutoLockOptions,
): AutoLock {
  let exemption: { readonly endElapsedMs: number } | null = null;
  let countdown: { readonly endElapsedMs: number; readonly cancelTimer: () => void } | null = null;

  function startCountdown(): void {
    const elapsedMs = clock.getElapsedMs();
    const delayMs = Math.max(getDelayMs(), (exemption?.endElapsedMs ?? 0) - elapsedMs);
    exemption = null;
    countdown = {
      endElapsedMs: elapsedMs + delayMs,
      cancelTimer: clock.startTimer(onTimeout, delayMs),
    };
  }

  function stopCountdown(): void {
    countdown?.cancelTimer();
    countdown = null;
  }

  return {
    startMonitoring() {
      const unsubscribe = appLifecycle.subscribeToState((state) => {
        if (state === 'background' && countdown === null) startCountdown();
        // The OS suspends timers in the background, so each transition checks the clock too.
        if (countdown !== null && clock.getElapsedMs() >= countdown.endElapsedMs) onTimeout();
        if (state === 'active') stopCountdown();
      });
      return () => {
        unsubscribe();
        stopCountdown();
      };
    },
    async runWithExemption(operation) {
      const ownExemption = { endElapsedMs: clock.getElapsedMs() + MAX_EXEMPTION_MS };
      exemption = ownExemption;
      try {
        return await operation();
      } finally {
        if (exemption === ownExemption) exemption = null;
      }
    },
  };
}
