import type { Clock } from '@paperlatch/mobile/src/core/ports/clock';

import { PersistentMap } from './persistent-state';

export interface BrowserClock extends Clock {
  /** Moves the clock forward and fires the timers that become due. */
  advanceTime(durationMs: number): void;
}

/** Real time plus an offset that survives a reload. The simulated device booted at the epoch. */
export function createBrowserClock(): BrowserClock {
  const state = new PersistentMap<number>('clock');
  const timers = new Set<{ dueEpochMs: number; fire: () => void }>();
  const getOffsetMs = (): number => state.get('offsetMs') ?? 0;
  const getEpochMs = (): number => Date.now() + getOffsetMs();

  return {
    getEpochMs,
    getElapsedMs: getEpochMs,
    getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
    startTimer(callback, delayMs) {
      const timer = {
        dueEpochMs: getEpochMs() + delayMs,
        fire: (): void => {
          if (timers.delete(timer)) callback();
        },
      };
      const timeout = setTimeout(timer.fire, delayMs);
      timers.add(timer);
      return () => {
        timers.delete(timer);
        clearTimeout(timeout);
      };
    },
    advanceTime(durationMs) {
      state.set('offsetMs', getOffsetMs() + durationMs);
      const dueTimers = [...timers].filter((timer) => timer.dueEpochMs <= getEpochMs());
      for (const timer of dueTimers) timer.fire();
    },
  };
}
