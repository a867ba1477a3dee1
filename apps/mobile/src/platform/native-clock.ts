import type { SystemModule } from '../../modules/paperlatch-system';
import type { Clock } from '../core/ports/clock';

/** Lists read the time zone for each row, and constructing a `DateTimeFormat` is slow on Hermes. */
const TIME_ZONE_CACHE_DURATION_MS = 1000;

export function createNativeClock(systemModule: Pick<SystemModule, 'getElapsedMs'>): Clock {
  let cache: { timeZone: string; expiryElapsedMs: number } | null = null;
  return {
    getEpochMs: () => Date.now(),
    getElapsedMs: () => Math.floor(systemModule.getElapsedMs()),
    getTimeZone() {
      const elapsedMs = systemModule.getElapsedMs();
      if (cache === null || elapsedMs >= cache.expiryElapsedMs) {
        // On iOS, Hermes accepts some zones, such as Asia/Kolkata, only after Intl has reported them.
        const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
        cache = { timeZone, expiryElapsedMs: elapsedMs + TIME_ZONE_CACHE_DURATION_MS };
      }
      return cache.timeZone;
    },
    startTimer(callback, delayMs) {
      const timerId = setTimeout(callback, delayMs);
      return () => clearTimeout(timerId);
    },
  };
}
