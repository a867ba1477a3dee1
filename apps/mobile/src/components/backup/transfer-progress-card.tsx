import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TransferPhase, TransferProgress } from '../../core/backup/transfer';
import type { IconName } from '../../ui/icon';
import { ProgressBar } from '../../ui/progress-bar';
import type { Action } from '../../ui/text-button';
import { StatusCard } from './status-card';

const PHASE_ICONS: Record<TransferPhase, IconName> = {
  uploading: 'cloud-upload-outline',
  writing: 'download-outline',
  verifying: 'shield-checkmark-outline',
  restoring: 'refresh-outline',
  indexing: 'search-outline',
};

interface TransferProgressCardProps {
  /** Shown while `progress` is `null`. */
  readonly initialPhase: TransferPhase;
  readonly progress: TransferProgress | null;
  readonly action?: Action;
}

export function TransferProgressCard({
  initialPhase,
  progress,
  action,
}: TransferProgressCardProps): ReactNode {
  const { t } = useTranslation('backup');
  const phase = progress?.phase ?? initialPhase;
  const title = t(`progress.${phase}.title`);
  const message =
    progress === null
      ? t('progress.preparing')
      : t(`progress.${phase}.message`, {
          completed: progress.completedDocumentCount,
          count: progress.documentCount,
        });
  return (
    <StatusCard icon={PHASE_ICONS[phase]} title={title} message={message} action={action}>
      <ProgressBar label={title} fraction={progress?.fraction ?? 0} />
    </StatusCard>
  );
}
