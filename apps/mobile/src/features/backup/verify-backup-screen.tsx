import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupLayout } from '../../components/backup/backup-layout';
import { CloudSourceBoundary } from '../../components/backup/cloud-source-boundary';
import { DamageBanner } from '../../components/backup/damage-banner';
import { PassphrasePrompt } from '../../components/backup/passphrase-prompt';
import { TransferStep } from '../../components/backup/transfer-step';
import { verifyBackup, type OpenedBackup } from '../../core/backup/backup-reader';
import { formatPastInstant } from '../../locales/format-date';
import type { ScreenProps } from '../../state/routes/routes';
import { useSyncSuspension } from '../../state/use-cloud-backup';
import { useConnectionType } from '../../state/use-connection-type';
import { useVault } from '../../state/vault-context';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { StateCard } from '../../ui/state-card';
import { SessionGuard } from './session-guard';

export function VerifyBackupScreen({ navigation }: ScreenProps<'VerifyBackup'>): ReactNode {
  const { t } = useTranslation(['backup', 'common']);
  const vault = useVault();
  const isCellular = useConnectionType() === 'cellular';
  const [backup, setBackup] = useState<OpenedBackup | null>(null);
  const heading = { title: t('verify.title'), subtitle: t('verify.subtitle') };
  const closeScreen = (): void => navigation.goBack();
  useSyncSuspension(vault);

  function renderResult({ manifest, damagedDocumentCount }: OpenedBackup): ReactNode {
    return (
      <BackupLayout
        heading={heading}
        footer={<Button label={t('common:done')} onPress={closeScreen} />}
      >
        <StateCard
          icon="shield-checkmark-outline"
          tone="success"
          title={t('verify.passed')}
          message={t('verify.passedMessage', {
            count: manifest.documentCount,
            time: formatPastInstant(manifest.createdAt, vault.ports.clock),
          })}
        />
        <DamageBanner documentCount={damagedDocumentCount} />
      </BackupLayout>
    );
  }

  if (backup !== null) {
    return (
      <TransferStep
        heading={heading}
        initialPhase="verifying"
        failureTitle={t('verify.failed')}
        runTransfer={(options) => verifyBackup(backup, options).then(() => backup)}
        onCancel={closeScreen}
      >
        {renderResult}
      </TransferStep>
    );
  }
  return (
    <SessionGuard>
      {(session) => (
        // Closing the screen resumes the sync job, which signs out if the token is invalid.
        <CloudSourceBoundary heading={heading} session={session} onInvalidToken={closeScreen}>
          {(source) => (
            <PassphrasePrompt
              heading={heading}
              source={source}
              submitLabel={t('verify.start')}
              onOpened={setBackup}
            >
              {isCellular && <Banner icon="cellular-outline" message={t('verify.cellular')} />}
            </PassphrasePrompt>
          )}
        </CloudSourceBoundary>
      )}
    </SessionGuard>
  );
}
