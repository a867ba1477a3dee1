import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TransferOptions, TransferPhase } from '../../core/backup/transfer';
import { formatBackupError } from '../../locales/format-backup-error';
import { usePlatform } from '../../state/platform-context';
import { useTransfer } from '../../state/use-transfer';
import { Button } from '../../ui/button';
import { LabeledGroup } from '../../ui/section';
import { StateCard } from '../../ui/state-card';
import { BackupLayout, type BackupHeading } from './backup-layout';
import { TransferProgressCard } from './transfer-progress-card';

interface TransferStepProps<Result> {
  readonly heading: BackupHeading;
  readonly initialPhase: TransferPhase;
  readonly failureTitle: string;
  readonly runTransfer: (options: TransferOptions) => Promise<Result>;
  /** Must unmount the step, which aborts the transfer. */
  readonly onCancel: () => void;
  /** Renders the screen that follows a successful transfer. */
  readonly children: (result: Result) => ReactNode;
}

/** A screen that runs a long transfer, and shows its progress or its failure. */
export function TransferStep<Result>({
  heading,
  initialPhase,
  failureTitle,
  runTransfer,
  onCancel,
  children,
}: TransferStepProps<Result>): ReactNode {
  const { t } = useTranslation(['backup', 'common']);
  const { haptics, wakeLock } = usePlatform();
  const { query, progress } = useTransfer(async (options) => {
    const result = await wakeLock.runWithLock(() => runTransfer(options));
    haptics.playFeedback('success');
    return result;
  });

  if (query.isSuccess) return children(query.data);
  return (
    <BackupLayout
      heading={{ ...heading, onBack: onCancel }}
      footer={<Button variant="outlined" label={t('common:cancel')} onPress={onCancel} />}
    >
      {query.isError ? (
        <StateCard
          icon="alert-circle-outline"
          tone="danger"
          title={failureTitle}
          message={formatBackupError(query.error)}
          action={{ label: t('common:retry'), onPress: () => void query.refetch() }}
        />
      ) : (
        <LabeledGroup footnote={t('progress.keepOpen')}>
          <TransferProgressCard initialPhase={initialPhase} progress={progress} />
        </LabeledGroup>
      )}
    </BackupLayout>
  );
}
