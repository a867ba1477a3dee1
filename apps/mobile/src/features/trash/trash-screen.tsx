import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DocumentList } from '../../components/document-list';
import { PurgeDocumentSheet } from '../../components/purge-document-sheet';
import { RouteBackButton } from '../../components/route-back-button';
import type { DocumentSummary } from '../../core/documents/document';
import { listTrashedDocuments } from '../../core/library/document-lists';
import { TRASH_RETENTION_DAY_COUNT } from '../../core/library/trash';
import { NavigationBar } from '../../ui/navigation-bar';
import { Screen } from '../../ui/screen';
import { ScreenTitle } from '../../ui/screen-title';
import { StateCard } from '../../ui/state-card';
import { spacing } from '../../ui/theme';
import { PurgeTrashButton } from './purge-trash-button';
import { TrashRow } from './trash-row';

export function TrashScreen(): ReactNode {
  const { t } = useTranslation('library');
  // The document outlives `isOpen`, so that the sheet keeps its text while it closes.
  const [purgeRequest, setPurgeRequest] = useState<{
    document: DocumentSummary;
    isOpen: boolean;
  } | null>(null);
  const count = TRASH_RETENTION_DAY_COUNT;
  return (
    <Screen
      header={<NavigationBar leading={<RouteBackButton />} trailing={<PurgeTrashButton />} />}
    >
      <DocumentList
        queryKey={['trashedDocuments']}
        readDocuments={({ database }, pagination) => listTrashedDocuments(database, pagination)}
        renderRow={(document) => (
          <TrashRow
            document={document}
            onRequestPurge={() => setPurgeRequest({ document, isOpen: true })}
          />
        )}
        header={
          <View style={styles.header}>
            <ScreenTitle title={t('trash.title')} subtitle={t('trash.retention', { count })} />
          </View>
        }
        emptyState={
          <StateCard
            icon="trash-outline"
            title={t('trash.emptyTitle')}
            message={t('trash.emptyMessage', { count })}
          />
        }
      />
      {purgeRequest !== null && (
        <PurgeDocumentSheet
          {...purgeRequest}
          onClose={() => setPurgeRequest({ ...purgeRequest, isOpen: false })}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: spacing.md } });
