import type { Clock } from '../../src/core/ports/clock';

const DEFAULT_EPOCH_MS = Date.parse('2027-01-10T09:41:00Z');
const DEFAULT_UPTIME_MS = 3_600_000;

export interface FakeClock extends Clock {
  /** Advances both clocks and fires the timers that become due. */
  advanceTime(durationMs: number): void;
  /** Changes only the wall clock, as a user can. */
  setEpochMs(epochMs: number): void;
  setTimeZone(timeZone: string): void;
  /** Resets the monotonic clock and discards the timers. */
  simulateReboot(): void;
}

interface Timer {
  readonly dueElapsedMs: number;
  readonly callback: () => void;
}

export function createFakeClock(): FakeClock {
  const state = {
    epochMs: DEFAULT_EPOCH_MS,
    elapsedMs: DEFAULT_UPTIME_MS,
    timeZone: 'Europe/London',
  };
  const timers = new Set<Timer>();

  function advanceTo(elapsedMs: number): void {
    state.epochMs += elapsedMs - state.elapsedMs;
    state.elapsedMs = elapsedMs;
  }

  function findNextTimer(limitElapsedMs: number): Timer | undefined {
    return [...timers]
      .sort((first, second) => first.dueElapsedMs - second.dueElapsedMs)
      .find((timer) => timer.dueElapsedMs <= limitElapsedMs);
  }

  return {
    getEpochMs: () => state.epochMs,
    getElapsedMs: () => state.elapsedMs,
    getTimeZone: () => state.timeZone,
    startTimer(callback, delayMs) {
      const timer = { dueElapsedMs: state.elapsedMs + delayMs, callback };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    advanceTime(durationMs) {
      const targetMs = state.elapsedMs + durationMs;
      for (let timer = findNextTimer(targetMs); timer; timer = findNextTimer(targetMs)) {
        timers.delete(timer);
        advanceTo(timer.dueElapsedMs);
        timer.callback();
      }
      advanceTo(targetMs);
    },
    setEpochMs(epochMs) {
      state.epochMs = epochMs;
    },
    setTimeZone(timeZone) {
      state.timeZone = timeZone;
    },
    simulateReboot() {
      state.elapsedMs = 0;
      timers.clear();
    },
  };
}
