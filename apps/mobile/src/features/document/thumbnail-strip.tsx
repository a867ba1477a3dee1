import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DocumentThumbnail } from '../../components/document-thumbnail';
import type { Page } from '../../core/documents/page';
import { createStylesHook } from '../../ui/create-styles-hook';
import { radii } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { VirtualList } from '../../ui/virtual-list';

const ITEM_WIDTH = 52;

interface ThumbnailStripProps {
  readonly pages: readonly Page[];
  readonly pageIndex: number;
  readonly onSelect: (pageIndex: number) => void;
}

/** A centered row of page thumbnails that keeps the current one visible. */
export function ThumbnailStrip({ pages, pageIndex, onSelect }: ThumbnailStripProps): ReactNode {
  const { t } = useTranslation('document');
  const styles = useStyles();
  const listRef = useRef<FlashListRef<Page>>(null);
  const [hasLayout, setHasLayout] = useState(false);

  useEffect(() => {
    if (hasLayout)
      void listRef.current?.scrollToIndex({ index: pageIndex, viewPosition: 0.5, animated: true });
  }, [hasLayout, pageIndex]);

  return (
    <View style={[styles.strip, { width: pages.length * ITEM_WIDTH }]}>
      <VirtualList
        ref={listRef}
        horizontal
        data={pages}
        keyExtractor={(page) => page.id}
        renderItem={({ item, index }) => (
          <Touchable
            aria-label={t('goToPage', { pageNumber: index + 1 })}
            onPress={() => onSelect(index)}
            style={[styles.item, index === pageIndex && styles.currentItem]}
          >
            <DocumentThumbnail hash={item.blobs.thumbnail.hash} />
          </Touchable>
        )}
        showsHorizontalScrollIndicator={false}
        onLoad={() => setHasLayout(true)}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  strip: { alignSelf: 'center', maxWidth: '100%' },
  item: {
    width: ITEM_WIDTH,
    padding: 4,
    borderRadius: radii.control,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  currentItem: { borderColor: colors.control },
}));
