import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PinConfirmation } from '../../components/pin-confirmation';
import { useBiometricMethod } from '../../components/use-biometric-method';
import { enableBiometricUnlock } from '../../core/access/biometric-unlock';
import type { ScreenProps } from '../../state/routes/routes';
import { reloadSettingsAfter } from '../../state/settings-store';
import { showSnackbar } from '../../state/snackbar-store';
import { useAsyncAction } from '../../state/use-async-action';
import { useVault } from '../../state/vault-context';

export function EnableBiometricsScreen({ navigation }: ScreenProps<'EnableBiometrics'>): ReactNode {
  const { t } = useTranslation(['settings', 'lock']);
  const vault = useVault();
  const method = useBiometricMethod()?.name ?? t('lock:biometrics.names.generic');
  const enableAction = useAsyncAction(
    async () => {
      await reloadSettingsAfter(
        vault.ports,
        enableBiometricUnlock(vault, t('lock:biometrics.enablePrompt')),
      );
      if (navigation.isFocused()) navigation.goBack();
    },
    () => showSnackbar({ message: t('biometrics.failed', { method }) }),
  );
  return (
    <PinConfirmation
      title={t('biometrics.title', { method })}
      message={t('biometrics.confirmMessage')}
      onConfirmed={enableAction.run}
      onCancel={() => navigation.goBack()}
    />
  );
}
