import { useFocusEffect } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CurrentPinEntry } from '../../components/current-pin-entry';
import { useBiometricMethod } from '../../components/use-biometric-method';
import { isPinEntryDue } from '../../core/access/biometric-unlock';
import { unlockWithPin } from '../../state/lock-store';
import { usePlatform } from '../../state/platform-context';
import type { ScreenProps } from '../../state/routes/routes';
import { useSettingsStore } from '../../state/settings-store';
import { hideSnackbar, useSnackbarStore } from '../../state/snackbar-store';
import { Button } from '../../ui/button';
import type { IconKey } from '../../ui/pin-pad';
import { useBiometricUnlock } from './use-biometric-unlock';

/** An action that finishes after the lock can still post a message that names a document. */
function suppressSnackbar(): () => void {
  hideSnackbar();
  return useSnackbarStore.subscribe(({ content }) => {
    if (content !== null) hideSnackbar();
  });
}

export function LockScreen({ navigation }: ScreenProps<'Lock'>): ReactNode {
  const { t } = useTranslation('lock');
  const platform = usePlatform();
  const settings = useSettingsStore();
  const biometricMethod = useBiometricMethod();
  const { showPrompt, failure } = useBiometricUnlock();
  const method = biometricMethod?.name ?? t('biometrics.names.generic');
  const isPinDue = isPinEntryDue(settings, platform.clock);

  useFocusEffect(suppressSnackbar);

  function getMessage(): string {
    if (failure !== null) return t(`biometrics.${failure}`, { method });
    return t(settings.isBiometricUnlockEnabled && isPinDue ? 'biometrics.pinDue' : 'pin.locked');
  }

  function getBiometricKey(): IconKey | undefined {
    if (biometricMethod === null || !settings.isBiometricUnlockEnabled || isPinDue)
      return undefined;
    return {
      icon: biometricMethod.icon,
      label: t('biometrics.unlock', { method }),
      onPress: showPrompt,
    };
  }

  return (
    <CurrentPinEntry
      message={getMessage()}
      onSubmit={(pin) => unlockWithPin(platform, pin)}
      accessoryKey={getBiometricKey()}
      footer={
        <Button
          variant="plain"
          label={t('forgotPin.title')}
          onPress={() => navigation.navigate('ForgotPin')}
        />
      }
    />
  );
}
