import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';

import { BlobImage } from '../../components/blob-image';
import type { ExportPage } from '../../core/export/export-documents';
import type { Rectangle } from '../../core/geometry/shapes';
import { CheckIndicator } from '../../ui/check-indicator';
import { createStylesHook } from '../../ui/create-styles-hook';
import { Text } from '../../ui/text';
import { PaletteContext, radii, spacing, typography } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { RedactionBoxes } from './redaction-boxes';

const THUMBNAIL_SIZE = { width: 72, height: 102 };
/** The selection ring and the gap inside it. */
const RING_INSET = 4;
const RING_SIZE = {
  width: THUMBNAIL_SIZE.width + 2 * RING_INSET,
  height: THUMBNAIL_SIZE.height + 2 * RING_INSET,
};

/** A page, or a document with its first page. */
export interface SelectionItem {
  readonly id: string;
  readonly page: ExportPage;
  /** The accessibility label. */
  readonly label: string;
  readonly caption: string;
}

interface SelectionTileProps {
  readonly item: SelectionItem;
  readonly regions: readonly Rectangle[];
  readonly isSelected: boolean;
  readonly onPress: () => void;
}

export function useTileHeight(): number {
  const { fontScale } = useWindowDimensions();
  return RING_SIZE.height + spacing.xs + Math.ceil(typography.secondary.lineHeight * fontScale);
}

export function SelectionTile({
  item,
  regions,
  isSelected,
  onPress,
}: SelectionTileProps): ReactNode {
  const styles = useStyles();
  const { page, label, caption } = item;
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.tile}
    >
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        <View style={[styles.thumbnail, !isSelected && styles.unselectedThumbnail]}>
          <View style={fitContainer(page.width / page.height, THUMBNAIL_SIZE)}>
            <BlobImage kind="thumbnail" hash={page.thumbnailHash} style={styles.image} />
            <RedactionBoxes regions={regions} />
          </View>
        </View>
        <View style={styles.indicator}>
          <PaletteContext value="light">
            <CheckIndicator isChecked={isSelected} />
          </PaletteContext>
        </View>
      </View>
      <Text
        variant="secondary"
        color={isSelected ? 'primary' : 'secondary'}
        align="center"
        numberOfLines={1}
      >
        {caption}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: { width: RING_SIZE.width, gap: spacing.xs, marginHorizontal: spacing.xs },
  ring: {
    ...RING_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selectedRing: { borderColor: colors.control },
  thumbnail: {
    ...THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.fill,
    overflow: 'hidden',
  },
  unselectedThumbnail: { opacity: 0.8 },
  image: { flex: 1, borderRadius: 0, borderWidth: 0 },
  // It lies on paper, so it is light in both color schemes.
  indicator: {
    position: 'absolute',
    top: 6,
    right: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.paper,
  },
}));
