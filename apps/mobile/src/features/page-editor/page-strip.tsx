import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { MAX_PAGE_COUNT } from '../../core/documents/page';
import { movePage } from '../../core/scanning/draft-pages';
import type { DraftContent } from '../../core/scanning/drafts';
import { useAsyncAction } from '../../state/use-async-action';
import { useVault } from '../../state/vault-context';
import { createStylesHook } from '../../ui/create-styles-hook';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { radii, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { PageStripItem, STRIP_TILE_SIZE } from './page-strip-item';
import { TILE_INSET } from './preview-tile';

const ITEM_WIDTH = STRIP_TILE_SIZE.width + 2 * TILE_INSET;
const ITEM_HEIGHT = STRIP_TILE_SIZE.height + 2 * TILE_INSET;
const HINT_WIDTH = 76;

interface PageStripProps {
  readonly draft: DraftContent;
  readonly selectedIndex: number;
  readonly onSelect: (index: number) => void;
  readonly onAdd: () => void;
}

/** The draft's thumbnails, which a long press and a drag reorder. */
export function PageStrip({ draft, selectedIndex, onSelect, onAdd }: PageStripProps): ReactNode {
  const { t } = useTranslation('scan');
  const styles = useStyles();
  const vault = useVault();
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const [stripWidth, setStripWidth] = useState(0);
  const [firstVisibleIndex, setFirstVisibleIndex] = useState(0);
  const pageCount = draft.pages.length;
  const listWidth = stripWidth - ITEM_WIDTH - 2 * spacing.sm;
  const lastVisibleIndex = firstVisibleIndex + Math.ceil(listWidth / ITEM_WIDTH);
  const hasSpaceForHint = pageCount * ITEM_WIDTH + HINT_WIDTH <= listWidth;

  const moveAction = useAsyncAction((pageId: string, targetIndex: number) =>
    movePage(vault, draft.id, pageId, targetIndex),
  );

  function scrollToSelection(): void {
    scrollViewRef.current?.scrollTo({
      x: Math.max(0, (selectedIndex + 0.5) * ITEM_WIDTH - listWidth / 2),
    });
  }

  const handleSelection = useEffectEvent(scrollToSelection);
  useEffect(() => handleSelection(), [selectedIndex]);

  return (
    <View
      onLayout={({ nativeEvent }) => setStripWidth(nativeEvent.layout.width)}
      style={styles.strip}
    >
      <Animated.ScrollView
        ref={scrollViewRef}
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={100}
        onContentSizeChange={scrollToSelection}
        onScroll={({ nativeEvent }) =>
          setFirstVisibleIndex(Math.floor(nativeEvent.contentOffset.x / ITEM_WIDTH))
        }
        style={styles.list}
        contentContainerStyle={styles.listContent}
      >
        <Sortable.Grid
          data={[...draft.pages]}
          rows={1}
          rowHeight={ITEM_HEIGHT}
          overDrag="horizontal"
          autoScrollDirection="horizontal"
          scrollableRef={scrollViewRef}
          itemEntering={null}
          itemExiting={null}
          onDragStart={({ fromIndex }) => {
            vault.ports.haptics.playFeedback('selection');
            onSelect(fromIndex);
          }}
          onDragEnd={({ key, toIndex }) => moveAction.run(key, toIndex)}
          renderItem={({ item, index }) => (
            <PageStripItem
              page={item}
              index={index}
              pageCount={pageCount}
              isSelected={index === selectedIndex}
              isVisible={index >= firstVisibleIndex && index <= lastVisibleIndex}
              onSelect={() => onSelect(index)}
              onMove={(targetIndex) => moveAction.run(item.id, targetIndex)}
            />
          )}
        />
      </Animated.ScrollView>
      <Touchable
        aria-label={t('editor.addPages')}
        disabled={pageCount >= MAX_PAGE_COUNT}
        onPress={onAdd}
        style={styles.addButton}
      >
        <Icon name="add" size={22} />
      </Touchable>
      {pageCount > 1 && hasSpaceForHint && (
        <Text
          variant="secondary"
          color="secondary"
          align="right"
          numberOfLines={2}
          adjustsFontSizeToFit
          style={styles.hint}
        >
          {t('editor.dragHint')}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  list: { flexGrow: 0, flexShrink: 1 },
  listContent: { paddingVertical: 6 },
  addButton: {
    ...STRIP_TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    margin: TILE_INSET,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radii.control - TILE_INSET,
    borderColor: colors.controlOutline,
  },
  hint: { width: HINT_WIDTH, marginLeft: 'auto', paddingRight: spacing.xs },
}));
