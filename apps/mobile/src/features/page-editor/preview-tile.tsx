import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Size } from '../../core/geometry/shapes';
import { createStylesHook } from '../../ui/create-styles-hook';
import { radii } from '../../ui/theme';
import { getDisplaySize, PreviewImage } from './preview-image';
import type { PagePreview } from './use-page-preview';

/** The selection ring and its gap, on each side of the image. */
export const TILE_INSET = 4;

interface PreviewTileProps {
  readonly preview: PagePreview | null;
  readonly size: Size;
  /** `cover` keeps the top of the page. */
  readonly contentFit: 'contain' | 'cover';
  readonly isSelected: boolean;
}

/** A small page image, with a ring while it is selected. */
export function PreviewTile({
  preview,
  size,
  contentFit,
  isSelected,
}: PreviewTileProps): ReactNode {
  const styles = useStyles();
  const displaySize = preview === null ? size : getDisplaySize(preview, size, contentFit);
  return (
    <View style={[styles.ring, isSelected && styles.selectedRing]}>
      <View style={[styles.image, size, contentFit === 'contain' && styles.centered]}>
        <View style={displaySize}>
          {preview !== null && <PreviewImage preview={preview} displaySize={displaySize} />}
        </View>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  ring: {
    padding: TILE_INSET / 2,
    borderWidth: TILE_INSET / 2,
    borderRadius: radii.control,
    borderColor: 'transparent',
  },
  centered: { alignItems: 'center', justifyContent: 'center' },
  selectedRing: { borderColor: colors.control },
  image: {
    borderWidth: 1,
    borderRadius: radii.control - TILE_INSET,
    borderColor: colors.border,
    backgroundColor: colors.fill,
    overflow: 'hidden',
  },
}));
