import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadingIndicator } from '../../ui/loading-indicator';
import { Text } from '../../ui/text';
import { StatusLayout } from './status-layout';

export function ErasingScreen(): ReactNode {
  const { t } = useTranslation('lock');
  return (
    <StatusLayout>
      <Text role="heading" variant="stateTitle" align="center">
        {t('erase.progress')}
      </Text>
      <LoadingIndicator />
    </StatusLayout>
  );
}
