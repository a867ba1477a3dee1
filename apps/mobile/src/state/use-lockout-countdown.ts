import { useCallback, useSyncExternalStore } from 'react';

import { getRemainingLockoutMs } from '../core/access/lockout';
import { usePlatform } from './platform-context';
import { useSettingsStore } from './settings-store';

const SECOND_MS = 1000;

/** Returns the seconds until the next PIN attempt is allowed, or 0 outside a lockout. */
export function useLockoutCountdown(): number {
  const { clock } = usePlatform();
  const lockout = useSettingsStore((settings) => settings.lockout);
  const getRemainingMs = useCallback(
    () => getRemainingLockoutMs(lockout, clock.getElapsedMs()),
    [clock, lockout],
  );
  const subscribeToTicks = useCallback(
    (onTick: () => void) => {
      let cancelTimer: (() => void) | undefined;
      function handleTick(): void {
        const remainingMs = getRemainingMs();
        onTick();
        if (remainingMs > 0)
          cancelTimer = clock.startTimer(handleTick, remainingMs % SECOND_MS || SECOND_MS);
      }
      handleTick();
      return () => cancelTimer?.();
    },
    [clock, getRemainingMs],
  );
  return useSyncExternalStore(subscribeToTicks, () => Math.ceil(getRemainingMs() / SECOND_MS));
}
