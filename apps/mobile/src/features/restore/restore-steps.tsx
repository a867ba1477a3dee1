import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BackupHeading } from '../../components/backup/backup-layout';
import { DataLossSheet } from '../../components/backup/data-loss-sheet';
import { PassphrasePrompt } from '../../components/backup/passphrase-prompt';
import { TransferStep } from '../../components/backup/transfer-step';
import { getUnlockedVault } from '../../core/access/lock-state';
import type { BackupSource, OpenedBackup } from '../../core/backup/backup-reader';
import type { AccountSession } from '../../core/backup/cloud/account-session';
import { computeLockedVaultLoss, computeRestoreLoss } from '../../core/backup/restore-loss';
import { hasDataLoss, NO_DATA_LOSS, type DataLoss } from '../../core/backup/snapshot-comparison';
import { discardStagedRestore, stageRestore } from '../../core/backup/stage-restore';
import { useLockStore } from '../../state/lock-store';
import { usePlatform } from '../../state/platform-context';
import { useCorruptionRecorder } from '../../state/use-cloud-backup';
import { ActivationStep } from './activation-step';

interface RestoreStepsProps {
  readonly heading: Required<BackupHeading>;
  readonly source: BackupSource;
  /** `null` for a backup file. */
  readonly session: AccountSession | null;
  /** Shown below the passphrase field. */
  readonly children?: ReactNode;
}

/** Restores `source`: its passphrase, a confirmation if data would be lost, the transfer and a PIN. */
export function RestoreSteps({ heading, source, session, children }: RestoreStepsProps): ReactNode {
  const { t } = useTranslation('backup', { keyPrefix: 'restore' });
  const platform = usePlatform();
  const navigation = useNavigation();
  const vault = useLockStore(getUnlockedVault);
  const recordCorruption = useCorruptionRecorder(session);
  const [review, setReview] = useState<{ backup: OpenedBackup; loss: DataLoss } | null>(null);
  const [step, setStep] = useState<'passphrase' | 'confirmation' | 'transfer'>('passphrase');

  // A notification can open a document above this screen, and an edit there invalidates the review.
  useEffect(() => navigation.addListener('blur', () => setStep('passphrase')), [navigation]);

  async function reviewBackup(backup: OpenedBackup): Promise<void> {
    const loss =
      vault === null
        ? await computeLockedVaultLoss(platform, backup)
        : await computeRestoreLoss(vault.database, backup.snapshot);
    setReview({ backup, loss });
    setStep(hasDataLoss(loss) || backup.damagedDocumentCount > 0 ? 'confirmation' : 'transfer');
  }

  function cancelRestore(): void {
    heading.onBack();
    void discardStagedRestore(platform);
  }

  if (review !== null && step === 'transfer') {
    return (
      <TransferStep
        heading={{ title: heading.title, subtitle: t('transferSubtitle') }}
        initialPhase="restoring"
        failureTitle={t('failed')}
        runTransfer={(options) =>
          stageRestore(platform, review.backup, options).catch(recordCorruption)
        }
        onCancel={cancelRestore}
      >
        {(credentials) => (
          <ActivationStep
            credentials={credentials}
            documentCount={review.backup.manifest.documentCount}
            session={session}
            onCancel={cancelRestore}
          />
        )}
      </TransferStep>
    );
  }
  return (
    <PassphrasePrompt
      heading={heading}
      source={source}
      session={session}
      submitLabel={t('start')}
      onOpened={reviewBackup}
    >
      {children}
      <DataLossSheet
        isOpen={step === 'confirmation'}
        side="local"
        loss={review?.loss ?? NO_DATA_LOSS}
        damagedDocumentCount={review?.backup.damagedDocumentCount}
        onConfirm={() => setStep('transfer')}
        onClose={() => setStep('passphrase')}
      />
    </PassphrasePrompt>
  );
}
