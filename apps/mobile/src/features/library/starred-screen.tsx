import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StateCard } from '../../ui/state-card';
import { DocumentBrowser } from './document-browser';
import { LibrarySummaryBoundary } from './library-summary-boundary';

export function StarredScreen(): ReactNode {
  const { t } = useTranslation(['library', 'common']);
  return (
    <LibrarySummaryBoundary>
      {({ sortOrder }) => (
        <DocumentBrowser
          scope="starred"
          sortOrder={sortOrder}
          title={t('common:starred')}
          emptyState={
            <StateCard
              icon="star-outline"
              title={t('empty.starredTitle')}
              message={t('empty.starredMessage')}
            />
          }
        />
      )}
    </LibrarySummaryBoundary>
  );
}
