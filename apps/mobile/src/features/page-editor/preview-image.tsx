import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { UncachedImage } from '../../components/blob-image';
import type { Size } from '../../core/geometry/shapes';
import { rotateSize, scaleSize } from '../../core/imaging/image-size';
import type { PagePreview } from './use-page-preview';

/** Returns the size at which the rotated `preview` fits inside `frame` or covers it. */
export function getDisplaySize(
  preview: PagePreview,
  frame: Size,
  contentFit: 'contain' | 'cover',
): Size {
  const size = rotateSize(preview.size, preview.rotation);
  const scales = [frame.width / size.width, frame.height / size.height];
  return scaleSize(size, contentFit === 'contain' ? Math.min(...scales) : Math.max(...scales));
}

interface PreviewImageProps {
  readonly preview: PagePreview;
  /** The size after rotation. */
  readonly displaySize: Size;
}

/** Draws the rotated preview from its parent's top left corner. */
export function PreviewImage({ preview, displaySize }: PreviewImageProps): ReactNode {
  if (preview.uri === undefined) return null;
  const size = rotateSize(displaySize, preview.rotation);
  const layout = {
    ...size,
    left: (displaySize.width - size.width) / 2,
    top: (displaySize.height - size.height) / 2,
    transform: [{ rotate: `${preview.rotation}deg` }],
  };
  return (
    <View style={[styles.frame, layout]}>
      <UncachedImage uri={preview.uri} contentFit="cover" style={StyleSheet.absoluteFill} />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { position: 'absolute', pointerEvents: 'none' } });
