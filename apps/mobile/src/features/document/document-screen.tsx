import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryBoundary } from '../../components/query-boundary';
import { RouteBackButton } from '../../components/route-back-button';
import type { Page } from '../../core/documents/page';
import type { ScreenProps } from '../../state/routes/routes';
import { NavigationBar } from '../../ui/navigation-bar';
import { Screen, ScrollContent } from '../../ui/screen';
import { StateCard } from '../../ui/state-card';
import { DocumentActionBar } from './document-action-bar';
import { DocumentHeaderActions } from './document-header-actions';
import { DocumentMetadata } from './document-metadata';
import { PageCarousel } from './page-carousel';
import { TrashActionBar, TrashBanner } from './trash-controls';
import { useDocumentWithPages } from './use-document-with-pages';

/** Shows a document. One that is in Trash is read-only. */
export function DocumentScreen({ navigation, route }: ScreenProps<'Document'>): ReactNode {
  const { t } = useTranslation('document');
  const { documentId, highlightsSearchTerms = false } = route.params;
  const query = useDocumentWithPages(documentId);
  const document = query.data?.document ?? null;
  const isEditable = document !== null && document.deletedAt === null;
  const isTrashed = document !== null && document.deletedAt !== null;
  // An edit can remove the page that the route refers to.
  const pageIndex = Math.min(route.params.pageIndex ?? 0, (document?.pageCount ?? 1) - 1);
  const openViewer = (): void => navigation.navigate('PageViewer', { ...route.params, pageIndex });

  function renderContent(pages: readonly Page[]): ReactNode {
    if (document === null) {
      return (
        <StateCard
          icon="document-outline"
          title={t('missingTitle')}
          message={t('missingMessage')}
        />
      );
    }
    return (
      <>
        {document.deletedAt !== null && <TrashBanner deletedAt={document.deletedAt} />}
        <PageCarousel
          pages={pages}
          pageIndex={pageIndex}
          highlightsSearchTerms={highlightsSearchTerms}
          onPageIndexChange={(index) => navigation.setParams({ pageIndex: index })}
          onOpenPage={openViewer}
        />
        <DocumentMetadata document={document} />
      </>
    );
  }

  return (
    <Screen
      key={documentId}
      header={
        <NavigationBar
          leading={<RouteBackButton />}
          trailing={
            isEditable && <DocumentHeaderActions document={document} onOpenViewer={openViewer} />
          }
        />
      }
    >
      <ScrollContent hasFloatingBar>
        <QueryBoundary query={query}>{({ pages }) => renderContent(pages)}</QueryBoundary>
      </ScrollContent>
      {isEditable && <DocumentActionBar document={document} />}
      {isTrashed && <TrashActionBar document={document} />}
    </Screen>
  );
}
