import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useBlobImage, type ImageBlobKind } from '../state/use-blob-image';
import { createStylesHook } from '../ui/create-styles-hook';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { radii, spacing } from '../ui/theme';

/** Renders decrypted pixels. expo-image's default cache would write them to disk. */
export function UncachedImage({
  uri,
  accessibilityLabel = '',
  ...props
}: Omit<ImageProps, 'source' | 'cachePolicy'> & { readonly uri: string }): ReactNode {
  return (
    <Image
      {...props}
      accessible={accessibilityLabel !== ''}
      accessibilityLabel={accessibilityLabel}
      source={{ uri }}
      cachePolicy="none"
    />
  );
}

interface BlobImageProps {
  readonly kind: ImageBlobKind;
  readonly hash: string;
  /** The accessibility label. Without it, the image is decorative. */
  readonly label?: string;
  /** `cover` keeps the top of the page. */
  readonly contentFit?: 'cover' | 'contain';
  /** Must give the image its size. */
  readonly style: StyleProp<ViewStyle>;
}

/** An image from the vault, or a notice if its blob is damaged. */
export function BlobImage({
  kind,
  hash,
  label,
  contentFit = 'cover',
  style,
}: BlobImageProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { uri, isError } = useBlobImage(kind, hash);
  return (
    <View style={[styles.frame, style]}>
      {uri !== undefined && (
        <UncachedImage
          uri={uri}
          recyclingKey={hash}
          accessibilityLabel={label}
          contentFit={contentFit}
          contentPosition={contentFit === 'cover' ? 'top left' : 'center'}
          style={StyleSheet.absoluteFill}
        />
      )}
      {isError && (
        <Icon name="alert-circle-outline" size={kind === 'thumbnail' ? 18 : 28} color="body" />
      )}
      {isError && kind !== 'thumbnail' && (
        <Text variant="secondary" color="body" align="center" style={styles.notice}>
          {t('errors.damagedPage')}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.fill,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  notice: { padding: spacing.md },
}));
