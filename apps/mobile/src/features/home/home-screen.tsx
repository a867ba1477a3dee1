import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupStatusLine } from '../../components/backup-status-line';
import { DraftBanner } from '../../components/draft-banner';
import { ExpiringSection } from '../../components/expiring-section';
import { QueryBoundary } from '../../components/query-boundary';
import { readHomeSummary, type HomeSummary } from '../../core/library/home-summary';
import { lockVault } from '../../state/lock-store';
import { useVaultQuery } from '../../state/use-vault-query';
import { IconButton } from '../../ui/icon-button';
import { Screen, ScrollContent } from '../../ui/screen';
import { ScreenTitle } from '../../ui/screen-title';
import { StateCard } from '../../ui/state-card';
import { RecentSection } from './recent-section';
import { StarredSection } from './starred-section';

function HomeSections({ summary }: { readonly summary: HomeSummary }): ReactNode {
  const { t } = useTranslation('library');
  const navigation = useNavigation();
  if (summary.documentCount === 0) {
    return (
      <StateCard
        icon="scan-outline"
        title={t('home.empty')}
        action={{
          icon: 'document-outline',
          label: t('home.importFile'),
          onPress: () => navigation.navigate('Import', { source: 'files' }),
        }}
      />
    );
  }
  return (
    <>
      <ExpiringSection />
      {summary.starredDocuments.length > 0 && (
        <StarredSection
          documents={summary.starredDocuments}
          isTruncated={summary.hasMoreStarredDocuments}
        />
      )}
      <RecentSection documents={summary.recentDocuments} />
    </>
  );
}

export function HomeScreen(): ReactNode {
  const { t } = useTranslation(['library', 'common']);
  const query = useVaultQuery(['homeSummary'], ({ database }) => readHomeSummary(database));
  return (
    <Screen>
      <ScrollContent hasFloatingBar>
        <ScreenTitle
          isTopLevel
          title={t('common:tabs.Home')}
          subtitle={query.data && <BackupStatusLine documentCount={query.data.documentCount} />}
          actions={
            <IconButton icon="lock-closed-outline" label={t('home.lock')} onPress={lockVault} />
          }
        />
        <DraftBanner />
        <QueryBoundary query={query}>
          {(summary) => <HomeSections summary={summary} />}
        </QueryBoundary>
      </ScrollContent>
    </Screen>
  );
}
