import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NewPinEntry } from '../../components/new-pin-entry';
import { PinConfirmation } from '../../components/pin-confirmation';
import { replacePin } from '../../core/access/pin';
import type { ScreenProps } from '../../state/routes/routes';
import { reloadSettingsAfter } from '../../state/settings-store';
import { showSnackbar } from '../../state/snackbar-store';
import { useAsyncAction } from '../../state/use-async-action';
import { useVault } from '../../state/vault-context';

export function ChangePinScreen({ navigation }: ScreenProps<'ChangePin'>): ReactNode {
  const { t } = useTranslation('settings');
  const vault = useVault();
  const [isPinConfirmed, setIsPinConfirmed] = useState(false);
  const changeAction = useAsyncAction(
    async (newPin: string) => {
      await reloadSettingsAfter(vault.ports, replacePin(vault, newPin));
      vault.ports.haptics.playFeedback('success');
      showSnackbar({ message: t('changePin.changed') });
      if (navigation.isFocused()) navigation.goBack();
    },
    () => showSnackbar({ message: t('changePin.failed') }),
  );

  if (!isPinConfirmed) {
    return (
      <PinConfirmation
        title={t('changePin.title')}
        message={t('changePin.confirmMessage')}
        onConfirmed={() => setIsPinConfirmed(true)}
        onCancel={() => navigation.goBack()}
      />
    );
  }
  return (
    <NewPinEntry
      title={t('changePin.newTitle')}
      isBusy={changeAction.isPending}
      onSubmit={changeAction.run}
      onCancel={() => navigation.goBack()}
    />
  );
}
