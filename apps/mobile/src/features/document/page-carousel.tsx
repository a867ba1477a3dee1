import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { BlobImage } from '../../components/blob-image';
import type { Page } from '../../core/documents/page';
import type { Size } from '../../core/geometry/shapes';
import { Text } from '../../ui/text';
import { FLOATING_SHADOW, radii, sizes, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { computeCarouselLayout, findCenteredIndex, SLOT_GAP } from './carousel-layout';
import { PageImage } from './page-image';

const SCREEN_HEIGHT_FRACTION = 0.36;
/** Pages are decrypted only within these index distances of the current page. */
const MAX_IMAGE_DISTANCE = 1;
const MAX_THUMBNAIL_DISTANCE = 5;

interface PageCarouselProps {
  readonly pages: readonly Page[];
  readonly pageIndex: number;
  readonly highlightsSearchTerms: boolean;
  readonly onPageIndexChange: (pageIndex: number) => void;
  readonly onOpenPage: () => void;
}

export function PageCarousel({
  pages,
  pageIndex,
  highlightsSearchTerms,
  onPageIndexChange,
  onOpenPage,
}: PageCarouselProps): ReactNode {
  const { t } = useTranslation('document');
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const scrollViewRef = useRef<ScrollView>(null);
  const { slots, paddingLeft, paddingRight } = computeCarouselLayout(pages, {
    width: Math.min(frame.width - insets.left - insets.right, sizes.maxContentWidth),
    height: frame.height * SCREEN_HEIGHT_FRACTION,
  });

  function scrollToPage(index: number, { animated }: { animated: boolean }): void {
    scrollViewRef.current?.scrollTo({ x: slots[index]?.scrollOffset, animated });
  }

  function renderPage(page: Page, size: Size, distance: number): ReactNode {
    if (distance > MAX_THUMBNAIL_DISTANCE) return null;
    if (distance > MAX_IMAGE_DISTANCE) {
      return <BlobImage kind="thumbnail" hash={page.blobs.thumbnail.hash} style={size} />;
    }
    return <PageImage page={page} size={size} highlightsSearchTerms={highlightsSearchTerms} />;
  }

  // The full-screen viewer changes `pageIndex` as it closes.
  const revealCurrentPage = useEffectEvent(() => scrollToPage(pageIndex, { animated: false }));
  useEffect(() => {
    if (isFocused) revealCurrentPage();
  }, [isFocused]);

  return (
    <View>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        disableIntervalMomentum
        decelerationRate="fast"
        snapToOffsets={slots.map((slot) => slot.scrollOffset)}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onContentSizeChange={() => scrollToPage(pageIndex, { animated: false })}
        onScroll={({ nativeEvent }) => {
          const centeredIndex = findCenteredIndex(slots, nativeEvent.contentOffset.x);
          if (centeredIndex !== pageIndex) onPageIndexChange(centeredIndex);
        }}
        style={styles.scrollView}
        contentContainerStyle={[styles.content, { paddingLeft, paddingRight }]}
      >
        {slots.map(({ page, imageSize, width }, index) => {
          const isCurrent = index === pageIndex;
          return (
            <Touchable
              key={page.id}
              aria-label={t(isCurrent ? 'openPage' : 'goToPage', { pageNumber: index + 1 })}
              onPress={isCurrent ? onOpenPage : () => scrollToPage(index, { animated: true })}
              style={[styles.slot, { width }, !isCurrent && styles.inactiveSlot]}
            >
              <View style={[styles.shadow, imageSize]}>
                {renderPage(page, imageSize, Math.abs(index - pageIndex))}
              </View>
            </Touchable>
          );
        })}
      </ScrollView>
      {pages.length > 1 && (
        <Text variant="secondary" color="secondary" align="center">
          {t('pagePosition', { pageNumber: pageIndex + 1, pageCount: pages.length })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The bottom padding keeps the shadow inside the scroll view, and the margin reclaims most of it.
  scrollView: { marginHorizontal: -spacing.lg, marginBottom: -spacing.lg },
  content: { gap: SLOT_GAP, paddingTop: spacing.sm, paddingBottom: spacing.xl },
  slot: { minHeight: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  inactiveSlot: { opacity: 0.55 },
  shadow: { borderRadius: radii.thumbnail, boxShadow: FLOATING_SHADOW },
});
