import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { WakeLock } from '../core/ports/wake-lock';

export function createNativeWakeLock(): WakeLock {
  let operationCount = 0;
  return {
    async runWithLock(operation) {
      operationCount += 1;
      const tag = `operation-${operationCount}`;
      // Android rejects both calls while the app has no activity. The operation does not depend on them.
      await activateKeepAwakeAsync(tag).catch(() => undefined);
      try {
        return await operation();
      } finally {
        await deactivateKeepAwake(tag).catch(() => undefined);
      }
    },
  };
}
