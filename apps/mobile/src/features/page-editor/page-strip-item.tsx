import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DraftPage } from '../../core/scanning/draft-pages';
import { createStylesHook } from '../../ui/create-styles-hook';
import { Text } from '../../ui/text';
import { radii, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { PreviewTile, TILE_INSET } from './preview-tile';
import { useSmallPreview } from './use-page-preview';

export const STRIP_TILE_SIZE = { width: 50, height: 64 };

interface PageStripItemProps {
  readonly page: DraftPage;
  readonly index: number;
  readonly pageCount: number;
  readonly isSelected: boolean;
  /** A page outside the viewport does not render its pending edits. */
  readonly isVisible: boolean;
  readonly onSelect: () => void;
  readonly onMove: (targetIndex: number) => void;
}

export function PageStripItem({
  page,
  index,
  pageCount,
  isSelected,
  isVisible,
  onSelect,
  onMove,
}: PageStripItemProps): ReactNode {
  const { t } = useTranslation('scan');
  const styles = useStyles();
  const preview = useSmallPreview(page, isVisible);
  const moveActions = [
    ...(index > 0 ? [{ name: 'moveEarlier', label: t('editor.moveEarlier') }] : []),
    ...(index < pageCount - 1 ? [{ name: 'moveLater', label: t('editor.moveLater') }] : []),
  ];

  return (
    <Touchable
      role="tab"
      aria-label={t('editor.page', { pageNumber: index + 1 })}
      aria-selected={isSelected}
      accessibilityActions={moveActions}
      onAccessibilityAction={({ nativeEvent }) =>
        onMove(nativeEvent.actionName === 'moveEarlier' ? index - 1 : index + 1)
      }
      onPress={onSelect}
    >
      <PreviewTile
        preview={preview}
        size={STRIP_TILE_SIZE}
        contentFit="contain"
        isSelected={isSelected}
      />
      <View style={styles.badge}>
        <Text variant="badge" color="onFill" align="center">
          {index + 1}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  badge: {
    position: 'absolute',
    left: TILE_INSET + 3,
    bottom: TILE_INSET + 3,
    minWidth: 18,
    paddingHorizontal: spacing.xs,
    paddingVertical: 1,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.backdrop,
  },
}));
