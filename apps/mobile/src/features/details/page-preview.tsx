import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BlobImage } from '../../components/blob-image';
import type { Page } from '../../core/documents/page';
import { IconButton } from '../../ui/icon-button';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { sizes, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

const THUMBNAIL_HEIGHT = 100;

/** The first page's thumbnail. It opens the pages at full width, for reading a number or a date. */
export function PagePreview({ pages }: { readonly pages: readonly Page[] }): ReactNode {
  const { t } = useTranslation(['details', 'common']);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [pageIndex, setPageIndex] = useState(0);
  const [firstPage] = pages;
  const page = pages[pageIndex];
  if (firstPage === undefined || page === undefined) return null;

  const title = t('preview.title', { pageNumber: pageIndex + 1, pageCount: pages.length });
  return (
    <>
      <Touchable
        aria-label={t('preview.open', { count: pages.length })}
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
      >
        <BlobImage
          kind="thumbnail"
          hash={firstPage.blobs.thumbnail.hash}
          style={[
            styles.thumbnail,
            { width: (THUMBNAIL_HEIGHT * firstPage.width) / firstPage.height },
          ]}
        />
        {pages.length > 1 && (
          <Text variant="secondary" color="secondary">
            {t('common:pageCount', { count: pages.length })}
          </Text>
        )}
      </Touchable>
      <Sheet
        isOpen={isSheetOpen}
        title={title}
        onClose={() => setIsSheetOpen(false)}
        action={
          pages.length > 1 && (
            <View style={styles.pager}>
              <IconButton
                icon="chevron-back"
                label={t('preview.previous')}
                isDisabled={pageIndex === 0}
                onPress={() => setPageIndex(pageIndex - 1)}
              />
              <IconButton
                icon="chevron-forward"
                label={t('preview.next')}
                isDisabled={pageIndex === pages.length - 1}
                onPress={() => setPageIndex(pageIndex + 1)}
              />
            </View>
          )
        }
      >
        <BlobImage
          kind="image"
          hash={page.blobs.image.hash}
          label={title}
          contentFit="contain"
          style={{ aspectRatio: page.width / page.height }}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'center', alignItems: 'center', gap: spacing.xs },
  thumbnail: {
    height: THUMBNAIL_HEIGHT,
    minWidth: sizes.touchTarget,
    maxWidth: 2 * THUMBNAIL_HEIGHT,
  },
  pager: { flexDirection: 'row', gap: spacing.xs },
});
