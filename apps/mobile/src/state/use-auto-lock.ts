import { useEffect, useState } from 'react';

import { createAutoLock } from '../core/access/auto-lock';
import { createExemptPlatform } from '../core/access/exempt-platform';
import type { Platform } from '../core/ports/platform';
import { lockVaultOnTimeout } from './lock-store';
import { useSettingsStore } from './settings-store';

/** Runs auto-lock, and returns the platform whose system UI is exempt. `platform` must not change. */
export function useAutoLock(platform: Platform): Platform {
  const [autoLock] = useState(() =>
    createAutoLock(platform, {
      getDelayMs: () => useSettingsStore.getState().autoLockDelaySeconds * 1000,
      onTimeout: lockVaultOnTimeout,
    }),
  );
  const [exemptPlatform] = useState(() => createExemptPlatform(platform, autoLock));
  useEffect(() => autoLock.startMonitoring(), [autoLock]);
  return exemptPlatform;
}
