import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryBoundary } from '../../components/query-boundary';
import type { ScreenProps } from '../../state/routes/routes';
import { CloseButton, NavigationBar } from '../../ui/navigation-bar';
import { Screen } from '../../ui/screen';
import { PaletteContext } from '../../ui/theme';
import { useBackHandler } from '../../ui/use-back-handler';
import { PageGallery } from './page-gallery';
import { useDocumentWithPages } from './use-document-with-pages';

/** Shows a document's pages full screen, with pinch and double-tap zoom. */
export function PageViewerScreen({ navigation, route }: ScreenProps<'PageViewer'>): ReactNode {
  const { t } = useTranslation('document');
  const { documentId, pageIndex = 0, highlightsSearchTerms = false } = route.params;
  const query = useDocumentWithPages(documentId);
  const isFocused = useIsFocused();
  const title =
    query.data &&
    t('pagePosition', { pageNumber: pageIndex + 1, pageCount: query.data.pages.length });
  const closeViewer = (): void => navigation.popTo('Document', route.params);
  useBackHandler(true, closeViewer);

  return (
    <PaletteContext value="dark">
      {isFocused && <StatusBar style="light" />}
      <Screen
        header={<NavigationBar title={title} leading={<CloseButton onPress={closeViewer} />} />}
      >
        <QueryBoundary query={query}>
          {({ pages }) => (
            <PageGallery
              pages={pages}
              pageIndex={pageIndex}
              highlightsSearchTerms={highlightsSearchTerms}
              onPageIndexChange={(index) => navigation.setParams({ pageIndex: index })}
              onDismiss={closeViewer}
            />
          )}
        </QueryBoundary>
      </Screen>
    </PaletteContext>
  );
}
