import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BackupHeading } from '../../components/backup/backup-layout';
import { DataLossSheet } from '../../components/backup/data-loss-sheet';
import { PassphrasePrompt } from '../../components/backup/passphrase-prompt';
import { TransferStep } from '../../components/backup/transfer-step';
import { getUnlockedVault } from '../../core/access/lock-state';
import type { BackupSource, OpenedBackup } from '../../core/backup/backup-reader';
import type { AccountSession } from '../../core/backup/cloud/account-session';
import {
  computeRestoreLoss,
  hasDataLoss,
  type DataLoss,
} from '../../core/backup/snapshot-comparison';
import { discardStagedRestore, stageRestore } from '../../core/backup/stage-restore';
import { useLockStore } from '../../state/lock-store';
import { usePlatform } from '../../state/platform-context';
import { ActivationStep } from './activation-step';

const NO_LOSS: DataLoss = { documentCount: 0, editCount: 0 };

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
  const vault = useLockStore(getUnlockedVault);
  const [review, setReview] = useState<{ backup: OpenedBackup; loss: DataLoss } | null>(null);
  const [step, setStep] = useState<'passphrase' | 'confirmation' | 'transfer'>('passphrase');

  async function reviewBackup(backup: OpenedBackup): Promise<void> {
    // A locked vault cannot be compared. Its replacement was confirmed before this screen opened.
    const loss =
      vault === null ? NO_LOSS : await computeRestoreLoss(vault.database, backup.snapshot);
    setReview({ backup, loss });
    setStep(hasDataLoss(loss) ? 'confirmation' : 'transfer');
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
        runTransfer={(options) => stageRestore(platform, review.backup, options)}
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
      submitLabel={t('start')}
      onOpened={reviewBackup}
    >
      {children}
      <DataLossSheet
        isOpen={step === 'confirmation'}
        side="local"
        loss={review?.loss ?? NO_LOSS}
        onConfirm={() => setStep('transfer')}
        onClose={() => setStep('passphrase')}
      />
    </PassphrasePrompt>
  );
}
