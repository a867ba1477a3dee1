import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { scheduleOnRN } from 'react-native-worklets';
import {
  fitContainer,
  Gallery,
  type GalleryRefType,
  type VerticalPullOptions,
} from 'react-native-zoom-toolkit';

import type { Page } from '../../core/documents/page';
import type { Size } from '../../core/geometry/shapes';
import { spacing } from '../../ui/theme';
import { useBottomInset } from '../../ui/use-insets';
import { PageImage } from './page-image';
import { ThumbnailStrip } from './thumbnail-strip';

/** The current page and one on each side. */
const MOUNTED_PAGE_COUNT = 3;
const MAX_ZOOM_SCALE = 5;
/** The downward drag, in points, that calls `onDismiss` when it is released. */
const DISMISS_DISTANCE = 120;

interface PageGalleryProps {
  readonly pages: Page[];
  readonly pageIndex: number;
  readonly highlightsSearchTerms: boolean;
  readonly onPageIndexChange: (pageIndex: number) => void;
  readonly onDismiss: () => void;
}

export function PageGallery({
  pages,
  pageIndex,
  highlightsSearchTerms,
  onPageIndexChange,
  onDismiss,
}: PageGalleryProps): ReactNode {
  const galleryRef = useRef<GalleryRefType>(null);
  const bottomInset = useBottomInset();
  const [viewport, setViewport] = useState<Size | null>(null);

  // Gallery keeps its first `onVerticalPull` and calls it on every frame, so that only sets a flag.
  const [isDismissed, setIsDismissed] = useState(false);
  const handleDismiss = useEffectEvent(onDismiss);
  useEffect(() => {
    if (isDismissed) handleDismiss();
  }, [isDismissed]);

  function handleVerticalPull({ released, translateY }: VerticalPullOptions): void {
    'worklet';
    if (released && translateY > DISMISS_DISTANCE) scheduleOnRN(setIsDismissed, true);
  }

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
            onVerticalPull={handleVerticalPull}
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

const styles = StyleSheet.create({
  container: { flex: 1, gap: spacing.md },
  viewport: { flex: 1 },
});
