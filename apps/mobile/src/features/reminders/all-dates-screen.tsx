import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DeadlineRow, getDeadlineKey } from '../../components/deadline-row';
import { QueryBoundary } from '../../components/query-boundary';
import { RouteBackButton } from '../../components/route-back-button';
import { listDeadlines, type Deadline } from '../../core/reminders/deadlines';
import { formatMonth } from '../../locales/format-date';
import { usePaginatedVaultQuery } from '../../state/use-paginated-vault-query';
import { ListCardItem } from '../../ui/card';
import { NavigationBar } from '../../ui/navigation-bar';
import { Screen } from '../../ui/screen';
import { ScreenTitle } from '../../ui/screen-title';
import { SectionHeader } from '../../ui/section';
import { StateCard } from '../../ui/state-card';
import { spacing } from '../../ui/theme';
import { useContentPadding } from '../../ui/use-insets';
import { VirtualList } from '../../ui/virtual-list';

function isSameMonth(deadline: Deadline, otherDeadline: Deadline | undefined): boolean {
  return deadline.date.slice(0, 7) === otherDeadline?.date.slice(0, 7);
}

export function AllDatesScreen(): ReactNode {
  const { t } = useTranslation('reminders', { keyPrefix: 'deadlines' });
  const { query, loadNextPage } = usePaginatedVaultQuery(
    ['deadlines'],
    ({ database }, pagination) => listDeadlines(database, pagination),
  );
  const deadlines = query.isError ? [] : (query.data ?? []);
  return (
    <Screen header={<NavigationBar leading={<RouteBackButton />} />}>
      <VirtualList
        data={deadlines}
        keyExtractor={getDeadlineKey}
        contentContainerStyle={useContentPadding({ hasFloatingBar: false })}
        onEndReached={loadNextPage}
        ListHeaderComponent={<ScreenTitle title={t('allDates')} subtitle={t('subtitle')} />}
        ListHeaderComponentStyle={styles.sectionEnd}
        ListEmptyComponent={
          <QueryBoundary query={query}>
            {() => (
              <StateCard
                icon="calendar-outline"
                title={t('emptyTitle')}
                message={t('emptyMessage')}
              />
            )}
          </QueryBoundary>
        }
        renderItem={({ item: deadline, index }) => {
          const isFirst = !isSameMonth(deadline, deadlines[index - 1]);
          const isLast = !isSameMonth(deadline, deadlines[index + 1]);
          return (
            <>
              {isFirst && <SectionHeader title={formatMonth(deadline.date, 'long')} />}
              <ListCardItem isFirst={isFirst} isLast={isLast} style={isLast && styles.sectionEnd}>
                <DeadlineRow deadline={deadline} />
              </ListCardItem>
            </>
          );
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ sectionEnd: { marginBottom: spacing.md } });
