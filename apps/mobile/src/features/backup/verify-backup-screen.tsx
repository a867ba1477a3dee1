import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupLayout } from '../../components/backup/backup-layout';
import { CloudSourceBoundary } from '../../components/backup/cloud-source-boundary';
import { DamageBanner } from '../../components/backup/damage-banner';
import { PassphrasePrompt } from '../../components/backup/passphrase-prompt';
import { TransferStep } from '../../components/backup/transfer-step';
import { verifyBackup, type OpenedBackup } from '../../core/backup/backup-reader';
import type { AccountSession } from '../../core/backup/cloud/account-session';
import { requestBackup } from '../../core/backup/cloud/cloud-actions';
import { formatPastInstant } from '../../locales/format-date';
import { useAsyncAction } from '../../state/use-async-action';
import {
  useCloudStatus,
  useCorruptionRecorder,
  useSyncSuspension,
} from '../../state/use-cloud-backup';
import { useConnectionType } from '../../state/use-connection-type';
import { useVault } from '../../state/vault-context';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { StateCard } from '../../ui/state-card';
import { SessionGuard } from './session-guard';

function VerifySteps({ session }: { readonly session: AccountSession }): ReactNode {
  const { t } = useTranslation(['backup', 'common']);
  const vault = useVault();
  const navigation = useNavigation();
  const isCellular = useConnectionType() === 'cellular';
  const { data: status } = useCloudStatus();
  const recordCorruption = useCorruptionRecorder(session);
  const [backup, setBackup] = useState<OpenedBackup | null>(null);
  const heading = { title: t('verify.title'), subtitle: t('verify.subtitle') };
  const closeScreen = (): void => navigation.goBack();
  const repairAction = useAsyncAction(async () => {
    await requestBackup(vault, session);
    if (navigation.isFocused()) closeScreen();
  });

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

  if (status?.isCorrupt) {
    return (
      <BackupLayout
        heading={heading}
        footer={
          <Button
            label={t('verify.repair')}
            isBusy={repairAction.isPending}
            onPress={repairAction.run}
          />
        }
      >
        <StateCard
          icon="alert-circle-outline"
          tone="danger"
          title={t('verify.corrupt')}
          message={t('verify.corruptMessage')}
        />
      </BackupLayout>
    );
  }
  if (backup !== null) {
    return (
      <TransferStep
        heading={heading}
        initialPhase="verifying"
        failureTitle={t('verify.failed')}
        runTransfer={(options) =>
          verifyBackup(backup, options).then(() => backup, recordCorruption)
        }
        onCancel={closeScreen}
      >
        {renderResult}
      </TransferStep>
    );
  }
  return (
    // Closing the screen resumes the sync job, which signs out if the token is invalid.
    <CloudSourceBoundary heading={heading} session={session} onInvalidToken={closeScreen}>
      {(source) => (
        <PassphrasePrompt
          heading={heading}
          source={source}
          session={session}
          submitLabel={t('verify.start')}
          onOpened={setBackup}
        >
          {isCellular && <Banner icon="cellular-outline" message={t('verify.cellular')} />}
        </PassphrasePrompt>
      )}
    </CloudSourceBoundary>
  );
}

export function VerifyBackupScreen(): ReactNode {
  useSyncSuspension(useVault());
  return <SessionGuard>{(session) => <VerifySteps session={session} />}</SessionGuard>;
}
