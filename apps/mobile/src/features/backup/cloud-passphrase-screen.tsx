import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PinGuard } from '../../components/backup/pin-guard';
import { setCloudPassphrase } from '../../core/backup/cloud/cloud-actions';
import type { ScreenProps } from '../../state/routes/routes';
import { useVault } from '../../state/vault-context';
import { NewPassphraseForm } from './new-passphrase-form';
import { SessionGuard } from './session-guard';

export function CloudPassphraseScreen({ navigation }: ScreenProps<'CloudPassphrase'>): ReactNode {
  const { t } = useTranslation('backup', { keyPrefix: 'passphrase' });
  const vault = useVault();
  return (
    <SessionGuard>
      {(session) => (
        <PinGuard message={t('pinMessage')}>
          <NewPassphraseForm
            heading={{ title: t('title'), subtitle: t('subtitle') }}
            warning={t('cloudWarning')}
            submitLabel={t('save')}
            onSubmit={async (passphrase) => {
              await setCloudPassphrase(vault, session, passphrase);
              if (navigation.isFocused()) navigation.goBack();
            }}
          />
        </PinGuard>
      )}
    </SessionGuard>
  );
}
