import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { createAutoLock } from '../core/access/auto-lock';
import { usePlatform } from '../state/platform-context';

/** Long enough to fetch a sign-in code or a passphrase from another app. */
const ACCESS_FLOW_TIMEOUT_MS = 300_000;

/**
 * Returns to the first access screen after five minutes in the background. An unattended restore holds
 * the backup's key, and would let anyone choose its new PIN.
 */
export function useAccessFlowTimeout(): void {
  const platform = usePlatform();
  const navigation = useNavigation();
  useEffect(() => {
    const autoLock = createAutoLock(platform, {
      getDelayMs: () => ACCESS_FLOW_TIMEOUT_MS,
      onTimeout() {
        if (navigation.canGoBack()) navigation.dispatch(StackActions.popToTop());
      },
    });
    return autoLock.startMonitoring();
  }, [platform, navigation]);
}
