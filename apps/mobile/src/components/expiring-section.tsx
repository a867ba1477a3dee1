import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { listExpiringDeadlines } from '../core/reminders/deadlines';
import { useToday } from '../state/use-today';
import { useVaultQuery } from '../state/use-vault-query';
import { ListCard } from '../ui/card';
import { ListRow } from '../ui/list-row';
import { SectionHeader } from '../ui/section';
import { DeadlineRow, getDeadlineKey } from './deadline-row';
import { QueryBoundary } from './query-boundary';

const ROW_COUNT_STEP = 6;

/** Home's deadlines that are overdue or within 30 days. */
export function ExpiringSection(): ReactNode {
  const { t } = useTranslation('reminders', { keyPrefix: 'deadlines' });
  const navigation = useNavigation();
  const today = useToday();
  const [rowCount, setRowCount] = useState(ROW_COUNT_STEP);
  const query = useVaultQuery(
    ['expiringDeadlines', today, rowCount],
    ({ database }) => listExpiringDeadlines(database, today, rowCount + 1),
    { keepsPreviousData: true },
  );
  return (
    <View>
      <SectionHeader
        title={t('expiringSoon')}
        action={{ label: t('allDates'), onPress: () => navigation.navigate('AllDates') }}
      />
      <QueryBoundary query={query}>
        {(deadlines) => (
          <ListCard dividerInset="thumbnail">
            {deadlines.length === 0 && <ListRow title={t('noneSoon')} titleColor="secondary" />}
            {deadlines.slice(0, rowCount).map((deadline) => (
              <DeadlineRow key={getDeadlineKey(deadline)} deadline={deadline} />
            ))}
            {deadlines.length > rowCount && (
              <ListRow
                title={t('showMore')}
                titleVariant="button"
                onPress={() => setRowCount(rowCount + ROW_COUNT_STEP)}
              />
            )}
          </ListCard>
        )}
      </QueryBoundary>
    </View>
  );
}
