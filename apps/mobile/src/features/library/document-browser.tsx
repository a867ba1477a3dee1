import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DocumentList } from '../../components/document-list';
import { DocumentRow } from '../../components/document-row';
import { RouteBackButton } from '../../components/route-back-button';
import type { DocumentSummary } from '../../core/documents/document';
import { listDocuments, type DocumentScope } from '../../core/library/document-lists';
import type { SortOrder } from '../../core/library/sort-order';
import { joinLabels } from '../../locales/join-labels';
import { usePlatform } from '../../state/platform-context';
import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { NavigationBar } from '../../ui/navigation-bar';
import { Screen } from '../../ui/screen';
import { ScreenTitle } from '../../ui/screen-title';
import { SectionHeader } from '../../ui/section';
import { spacing } from '../../ui/theme';
import { FolderLinksCard, type FolderLink } from './folder-links-card';
import { SelectionBar } from './selection-bar';
import { SortSheet } from './sort-sheet';

interface DocumentBrowserProps {
  /** The scope `all` is the Library tab, and any other is a pushed screen. */
  readonly scope: DocumentScope;
  readonly sortOrder: SortOrder;
  readonly title: string;
  readonly subtitle?: string;
  readonly createButton?: ReactNode;
  readonly menuButton?: ReactNode;
  readonly folderLinks?: readonly FolderLink[];
  readonly emptyState: ReactNode;
}

/** A screen that lists folders and then the documents of `scope`, with sorting and selection. */
export function DocumentBrowser({
  scope,
  sortOrder,
  title,
  subtitle,
  createButton,
  menuButton,
  folderLinks = [],
  emptyState,
}: DocumentBrowserProps): ReactNode {
  const { t } = useTranslation(['library', 'common']);
  const navigation = useNavigation();
  const { haptics } = usePlatform();
  const [isSortSheetOpen, setIsSortSheetOpen] = useState(false);
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const isSelecting = selectedIds !== null;
  const isTopLevel = scope === 'all';
  const openSortSheet = (): void => setIsSortSheetOpen(true);
  const endSelection = (): void => setSelectedIds(null);
  const sortLabel = t(`sort.labels.${sortOrder}`);
  const sortAction = {
    label: sortLabel,
    accessibilityLabel: t('sort.current', { label: sortLabel }),
    onPress: openSortSheet,
  };

  function toggleSelection(documentId: string): void {
    const nextIds = new Set(selectedIds);
    if (!nextIds.delete(documentId)) nextIds.add(documentId);
    setSelectedIds(nextIds);
    haptics.playFeedback('selection');
  }

  function renderRow(document: DocumentSummary): ReactNode {
    const documentId = document.id;
    return (
      <DocumentRow
        document={document}
        dateField={sortOrder === 'expiryDate' ? 'expiryDate' : 'updatedAt'}
        showsFolderName={typeof scope === 'string'}
        isSelected={selectedIds?.has(documentId)}
        onPress={() =>
          isSelecting
            ? toggleSelection(documentId)
            : navigation.navigate('Document', { documentId })
        }
        onSelect={() => toggleSelection(documentId)}
      />
    );
  }

  const buttons = (
    <>
      {createButton}
      <IconButton icon="swap-vertical" label={t('sort.button')} onPress={openSortSheet} />
      {menuButton}
    </>
  );

  const fixedHeader = isSelecting ? (
    <View style={styles.selectionHeader}>
      <ScreenTitle
        isTopLevel
        title={t('selection.title', { count: selectedIds.size })}
        subtitle={joinLabels([title, subtitle])}
        actions={
          <Button
            variant="outlined"
            size="compact"
            label={t('common:done')}
            onPress={endSelection}
          />
        }
      />
    </View>
  ) : (
    !isTopLevel && <NavigationBar leading={<RouteBackButton />} trailing={buttons} />
  );

  // The folders stay visible during selection, so that the pressed row does not scroll away.
  const listHeader = (
    <>
      {!isSelecting && (
        <View style={styles.section}>
          <ScreenTitle
            isTopLevel={isTopLevel}
            title={title}
            subtitle={subtitle}
            actions={isTopLevel && buttons}
          />
        </View>
      )}
      {folderLinks.length > 0 && (
        <>
          <View style={styles.section}>
            <FolderLinksCard links={folderLinks} isDisabled={isSelecting} />
          </View>
          <SectionHeader title={t(isTopLevel ? 'allDocuments' : 'documents')} action={sortAction} />
        </>
      )}
    </>
  );

  return (
    <Screen header={fixedHeader}>
      <DocumentList
        queryKey={['documents', scope, sortOrder]}
        readDocuments={({ database }, pagination) =>
          listDocuments(database, scope, sortOrder, pagination)
        }
        renderRow={renderRow}
        header={listHeader}
        emptyState={emptyState}
      />
      {isSelecting && (
        <SelectionBar
          scope={scope}
          sortOrder={sortOrder}
          selectedIds={selectedIds}
          onChange={setSelectedIds}
          onClose={endSelection}
        />
      )}
      <SortSheet
        isOpen={isSortSheetOpen}
        sortOrder={sortOrder}
        onClose={() => setIsSortSheetOpen(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  selectionHeader: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  section: { paddingBottom: spacing.md },
});
