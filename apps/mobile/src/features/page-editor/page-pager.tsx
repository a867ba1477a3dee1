import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Size } from '../../core/geometry/shapes';
import type { DraftPage } from '../../core/scanning/draft-pages';
import { createStylesHook } from '../../ui/create-styles-hook';
import { StateCard } from '../../ui/state-card';
import { FLOATING_SHADOW, radii, spacing } from '../../ui/theme';
import { getDisplaySize, PreviewImage } from './preview-image';
import { useLargePreview, useSmallPreview } from './use-page-preview';

const MIN_HEIGHT = 190;
/** The space around a page that keeps its shadow inside the scroll view. */
const PADDING = { top: spacing.xs, bottom: spacing.xl, horizontal: spacing.lg };

function SharpLayer({
  page,
  displaySize,
}: {
  readonly page: DraftPage;
  readonly displaySize: Size;
}): ReactNode {
  const { preview } = useLargePreview(page);
  return preview !== null && <PreviewImage preview={preview} displaySize={displaySize} />;
}

/** Covers the whole frame, because the page itself can be too narrow for the message. */
function DamageNotice({ page }: { readonly page: DraftPage }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  if (!useLargePreview(page).isDamaged) return null;
  return (
    <View style={styles.notice}>
      <StateCard icon="alert-circle-outline" tone="danger" title={t('errors.damagedPage')} />
    </View>
  );
}

interface PagerPageProps {
  readonly page: DraftPage;
  readonly pageNumber: number;
  readonly frame: Size;
  readonly isSelected: boolean;
}

/** Shows the small preview at once, under the sharp one that only the selected page loads. */
function PagerPage({ page, pageNumber, frame, isSelected }: PagerPageProps): ReactNode {
  const { t } = useTranslation('scan');
  const styles = useStyles();
  const preview = useSmallPreview(page);
  const displaySize = getDisplaySize(preview, frame, 'contain');
  return (
    <View
      accessible={isSelected}
      aria-hidden={!isSelected}
      role="img"
      aria-label={t('editor.preview', { pageNumber })}
      style={styles.shadow}
    >
      <View style={[styles.paper, displaySize]}>
        <PreviewImage preview={preview} displaySize={displaySize} />
        {isSelected && <SharpLayer page={page} displaySize={displaySize} />}
      </View>
    </View>
  );
}

interface PagePagerProps {
  readonly pages: readonly DraftPage[];
  readonly selectedIndex: number;
  readonly onSelect: (index: number) => void;
}

export function PagePager({ pages, selectedIndex, onSelect }: PagePagerProps): ReactNode {
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  const scrolledIndexRef = useRef(selectedIndex);
  const [viewport, setViewport] = useState<Size>({ width: 0, height: 0 });
  const frame = {
    width: viewport.width - 2 * PADDING.horizontal,
    height: viewport.height - PADDING.top - PADDING.bottom,
  };

  function scrollToSelection(): void {
    scrolledIndexRef.current = selectedIndex;
    scrollViewRef.current?.scrollTo({ x: selectedIndex * viewport.width, animated: false });
  }

  function handleScroll(offset: number, viewportWidth: number): void {
    // A resize scrolls the view before the pages have their new width.
    if (Math.abs(viewportWidth - viewport.width) >= 1) return;
    const index = Math.round(offset / viewport.width);
    if (index === scrolledIndexRef.current || pages[index] === undefined) return;
    scrolledIndexRef.current = index;
    onSelect(index);
  }

  const handleSelection = useEffectEvent(scrollToSelection);
  useEffect(() => {
    if (scrolledIndexRef.current !== selectedIndex) handleSelection();
  }, [selectedIndex]);

  return (
    <View
      onLayout={({ nativeEvent: { layout } }) =>
        setViewport({ width: layout.width, height: layout.height })
      }
      style={styles.pager}
    >
      <ScrollView
        ref={scrollViewRef}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onContentSizeChange={scrollToSelection}
        onScroll={({ nativeEvent }) =>
          handleScroll(nativeEvent.contentOffset.x, nativeEvent.layoutMeasurement.width)
        }
        style={StyleSheet.absoluteFill}
      >
        {pages.map((page, index) => (
          <View key={index} style={[styles.slot, viewport]}>
            {Math.abs(index - selectedIndex) <= 1 && (
              <PagerPage
                key={page.id}
                page={page}
                pageNumber={index + 1}
                frame={frame}
                isSelected={index === selectedIndex}
              />
            )}
            {index === selectedIndex && <DamageNotice page={page} />}
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  pager: {
    flex: 1,
    minHeight: MIN_HEIGHT,
    marginHorizontal: -PADDING.horizontal,
    marginBottom: -spacing.md,
  },
  slot: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: PADDING.top,
    paddingBottom: PADDING.bottom,
  },
  shadow: { borderRadius: radii.thumbnail, boxShadow: FLOATING_SHADOW },
  paper: { borderRadius: radii.thumbnail, backgroundColor: colors.paper, overflow: 'hidden' },
  notice: {
    position: 'absolute',
    top: PADDING.top,
    bottom: PADDING.bottom,
    left: PADDING.horizontal,
    right: PADDING.horizontal,
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
}));
