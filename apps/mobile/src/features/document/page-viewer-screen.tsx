import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { fitContainer, Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';

import { QueryBoundary } from '../../components/query-boundary';
import type { Page } from '../../core/documents/page';
import type { Size } from '../../core/geometry/shapes';
import type { ScreenProps } from '../../state/routes/routes';
import { CloseButton, NavigationBar } from '../../ui/navigation-bar';
import { Screen } from '../../ui/screen';
import { PaletteContext, spacing } from '../../ui/theme';
import { useBackHandler } from '../../ui/use-back-handler';
import { useBottomInset } from '../../ui/use-insets';
import { PageImage } from './page-image';
import { ThumbnailStrip } from './thumbnail-strip';
import { useDocumentWithPages } from './use-document-with-pages';

/** The current page and one on each side. */
const MOUNTED_PAGE_COUNT = 3;
const MAX_ZOOM_SCALE = 5;

interface PageGalleryProps {
  readonly pages: Page[];
  readonly pageIndex: number;
  readonly highlightsSearchTerms: boolean;
  readonly onPageIndexChange: (pageIndex: number) => void;
}

function PageGallery({
  pages,
  pageIndex,
  highlightsSearchTerms,
  onPageIndexChange,
}: PageGalleryProps): ReactNode {
  const galleryRef = useRef<GalleryRefType>(null);
  const bottomInset = useBottomInset();
  const [viewport, setViewport] = useState<Size | null>(null);
  return (
    <View style={[styles.container, { paddingBottom: bottomInset + spacing.sm }]}>
      <View
        testID="page-gallery"
        onLayout={(event) => setViewport(event.nativeEvent.layout)}
        style={styles.viewport}
      >
        {viewport !== null && (
          <Gallery
            ref={galleryRef}
            data={pages}
            keyExtractor={(page) => page.id}
            renderItem={(page) => (
              <PageImage
                isZoomable
                page={page}
                size={fitContainer(page.width / page.height, viewport)}
                highlightsSearchTerms={highlightsSearchTerms}
              />
            )}
            initialIndex={pageIndex}
            windowSize={MOUNTED_PAGE_COUNT}
            maxScale={MAX_ZOOM_SCALE}
            gap={spacing.lg}
            onIndexChange={onPageIndexChange}
          />
        )}
      </View>
      {pages.length > 1 && (
        <ThumbnailStrip
          pages={pages}
          pageIndex={pageIndex}
          onSelect={(index) => galleryRef.current?.setIndex(index)}
        />
      )}
    </View>
  );
}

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
  useBackHandler(isFocused, closeViewer);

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
            />
          )}
        </QueryBoundary>
      </Screen>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: spacing.md },
  viewport: { flex: 1 },
});
