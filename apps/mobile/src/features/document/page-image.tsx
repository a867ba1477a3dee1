import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { UncachedImage } from '../../components/blob-image';
import { SearchHighlights } from '../../components/search-highlights';
import type { Page } from '../../core/documents/page';
import type { Size } from '../../core/geometry/shapes';
import { useBlobImage } from '../../state/use-blob-image';
import { createStylesHook } from '../../ui/create-styles-hook';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { radii, spacing } from '../../ui/theme';

interface PageImageProps {
  readonly page: Page;
  /** Must have the aspect ratio of `page`, so that the highlights align with the image. */
  readonly size: Size;
  readonly highlightsSearchTerms: boolean;
  /** Decodes the image at full resolution instead of at `size`. */
  readonly isZoomable?: boolean;
}

/** A rendered page. Its thumbnail is visible while it is decrypted, and a notice if that fails. */
export function PageImage({
  page,
  size,
  highlightsSearchTerms,
  isZoomable = false,
}: PageImageProps): ReactNode {
  const { t } = useTranslation(['document', 'common']);
  const styles = useStyles();
  const thumbnail = useBlobImage('thumbnail', page.blobs.thumbnail.hash);
  const image = useBlobImage('image', page.blobs.image.hash);

  if (image.isError) {
    return (
      <View style={[styles.notice, size]}>
        <Icon name="alert-circle-outline" size={28} color="body" />
        <Text variant="secondary" color="body" align="center">
          {t('common:errors.damagedPage')}
        </Text>
      </View>
    );
  }
  return (
    <View style={[styles.page, !isZoomable && styles.rounded, size]}>
      {thumbnail.uri !== undefined && (
        <UncachedImage uri={thumbnail.uri} contentFit="fill" style={StyleSheet.absoluteFill} />
      )}
      {image.uri !== undefined && (
        <UncachedImage
          uri={image.uri}
          accessibilityLabel={t('page', { pageNumber: page.index + 1 })}
          allowDownscaling={!isZoomable}
          style={StyleSheet.absoluteFill}
        />
      )}
      {highlightsSearchTerms && (
        <View style={StyleSheet.absoluteFill}>
          <SearchHighlights page={page} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  page: { backgroundColor: colors.fill, overflow: 'hidden', pointerEvents: 'none' },
  rounded: { borderRadius: radii.thumbnail },
  notice: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.fill,
  },
}));
