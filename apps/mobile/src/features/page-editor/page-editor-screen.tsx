import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QueryBoundary } from '../../components/query-boundary';
import { findDraftContent, type DraftContent } from '../../core/scanning/drafts';
import type { ScreenProps } from '../../state/routes/routes';
import { useVaultQuery } from '../../state/use-vault-query';
import { Button } from '../../ui/button';
import { BackButton, NavigationBar } from '../../ui/navigation-bar';
import { Screen, ScrollContent } from '../../ui/screen';
import { StateCard } from '../../ui/state-card';
import { spacing } from '../../ui/theme';
import { FilterPicker } from './filter-picker';
import { LeaveDraftGuard } from './leave-draft-guard';
import { PageActionBar } from './page-action-bar';
import { PagePager } from './page-pager';
import { PageStrip } from './page-strip';
import { RenderProgressSheet } from './render-progress-sheet';
import { usePageSelection } from './use-page-selection';
import { useSavePages } from './use-save-pages';

function PageEditor({
  draft,
  route,
  navigation,
}: ScreenProps<'PageEditor'> & { readonly draft: DraftContent }): ReactNode {
  const { t } = useTranslation(['scan', 'common']);
  const { pages } = draft;
  const { selectedIndex, selectPage } = usePageSelection(pages, route.params.pageIndex ?? 0);
  const saveAction = useSavePages(draft);
  const page = pages[selectedIndex];
  const pageNumber = selectedIndex + 1;
  const openCamera = (): void => navigation.navigate('Capture', { draftId: draft.id });

  // Route parameters survive a lock.
  useEffect(
    () => navigation.setParams({ pageIndex: Math.max(0, selectedIndex) }),
    [navigation, selectedIndex],
  );

  const header = (
    <NavigationBar
      title={
        page === undefined
          ? t('editor.emptyTitle')
          : t('editor.title', { pageNumber, pageCount: pages.length })
      }
      leading={<BackButton onPress={() => navigation.goBack()} />}
      trailing={
        <Button
          size="compact"
          label={t('common:save')}
          isDisabled={page === undefined}
          isBusy={saveAction.isPending}
          onPress={saveAction.run}
        />
      }
    />
  );

  return (
    <Screen header={header}>
      <ScrollContent hasFloatingBar>
        {page === undefined ? (
          <StateCard
            icon="documents-outline"
            title={t('editor.noPages')}
            message={t('editor.noPagesMessage')}
            action={{ label: t('editor.addPages'), icon: 'add', onPress: openCamera }}
          />
        ) : (
          <View style={styles.editor}>
            <PagePager pages={pages} selectedIndex={selectedIndex} onSelect={selectPage} />
            <FilterPicker page={page} pages={pages} />
            <PageStrip
              draft={draft}
              selectedIndex={selectedIndex}
              onSelect={selectPage}
              onAdd={openCamera}
            />
          </View>
        )}
      </ScrollContent>
      {page !== undefined && (
        <PageActionBar draftId={draft.id} pageId={page.id} pageNumber={pageNumber} />
      )}
      {saveAction.progress !== null && saveAction.progress.totalCount > 1 && (
        <RenderProgressSheet progress={saveAction.progress} onCancel={saveAction.cancel} />
      )}
      <LeaveDraftGuard draft={draft} />
    </Screen>
  );
}

/** Edits a draft's pages, and closes once the draft is committed or discarded. */
export function PageEditorScreen({ route, navigation }: ScreenProps<'PageEditor'>): ReactNode {
  const { draftId } = route.params;
  const query = useVaultQuery(['draftContent', draftId], ({ database }) =>
    findDraftContent(database, draftId),
  );
  const shouldClose = useIsFocused() && query.data === null;

  useEffect(() => {
    if (shouldClose) navigation.goBack();
  }, [navigation, shouldClose]);

  if (query.data && !query.isError)
    return <PageEditor draft={query.data} route={route} navigation={navigation} />;
  return (
    <Screen header={<NavigationBar leading={<BackButton onPress={() => navigation.goBack()} />} />}>
      <ScrollContent>
        <QueryBoundary query={query}>{() => null}</QueryBoundary>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ editor: { flexGrow: 1, marginBottom: -spacing.md } });
