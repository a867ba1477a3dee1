import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadingIndicator } from '../../ui/loading-indicator';
import { StateCard } from '../../ui/state-card';
import { StatusLayout } from './status-layout';

export function ErasingScreen(): ReactNode {
  const { t } = useTranslation('lock');
  return (
    <StatusLayout>
      <StateCard
        icon="trash-outline"
        title={t('erase.progress')}
        message={t('erase.progressMessage')}
      />
      <LoadingIndicator />
    </StatusLayout>
  );
}
