import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { AppLifecycleState } from '../../core/ports/app-lifecycle';
import { unlockWithBiometrics, useLockStore } from '../../state/lock-store';
import { usePlatform } from '../../state/platform-context';
import { useSettingsStore } from '../../state/settings-store';
import { useAsyncAction } from '../../state/use-async-action';

interface BiometricUnlock {
  readonly showPrompt: () => void;
  /** Why the last prompt did not unlock. Cancelling is not a failure. */
  readonly failure: 'invalidated' | 'failed' | null;
}

/** Prompts once each time the user opens the app, but not straight after the Lock button. */
export function useBiometricUnlock(): BiometricUnlock {
  const { t } = useTranslation('lock');
  const platform = usePlatform();
  const { appLifecycle } = platform;
  const isFocused = useIsFocused();
  const isEnabled = useSettingsStore((settings) => settings.isBiometricUnlockEnabled);
  const isLockedByUser = useLockStore(
    (state) => state.status === 'locked' && state.trigger === 'user',
  );
  const isPromptDueRef = useRef(!isLockedByUser);
  const [failure, setFailure] = useState<BiometricUnlock['failure']>(null);
  const unlockAction = useAsyncAction(
    async () => {
      const status = await unlockWithBiometrics(platform, t('biometrics.unlockPrompt'));
      setFailure(status === 'invalidated' ? status : null);
    },
    () => setFailure('failed'),
  );

  const handleLifecycleState = useEffectEvent((state: AppLifecycleState) => {
    // On some Android devices the prompt itself sends the app to the background.
    if (state === 'background' && !unlockAction.isPending) isPromptDueRef.current = true;
    if (state !== 'active' || !isPromptDueRef.current) return;
    isPromptDueRef.current = false;
    if (isEnabled && isFocused) unlockAction.run();
  });

  useEffect(() => {
    handleLifecycleState(appLifecycle.getState());
    return appLifecycle.subscribeToState((state) => handleLifecycleState(state));
  }, [appLifecycle]);

  return { showPrompt: unlockAction.run, failure };
}
