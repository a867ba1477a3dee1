import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import { usePlatform } from '../state/platform-context';
import { hideSnackbar, useSnackbarStore } from '../state/snackbar-store';
import { useAsyncAction } from '../state/use-async-action';
import { Chip } from '../ui/chip';
import { createStylesHook } from '../ui/create-styles-hook';
import { useHasOpenSheet } from '../ui/sheet-host';
import { Text } from '../ui/text';
import { FLOATING_SHADOW, radii, sizes, spacing } from '../ui/theme';
import { useBottomInset, useKeyboardHeight } from '../ui/use-insets';

const VISIBLE_DURATION_MS = 6000;

/** Renders the current `showSnackbar` message above the floating bar and the keyboard. */
export function Snackbar(): ReactNode {
  const { t } = useTranslation();
  const { clock } = usePlatform();
  const styles = useStyles();
  const bottom = Math.max(useBottomInset(), useKeyboardHeight()) + sizes.floatingBar + spacing.md;
  const hasOpenSheet = useHasOpenSheet();
  const content = useSnackbarStore((state) => state.content);
  const undoAction = useAsyncAction(async () => {
    hideSnackbar();
    await content?.onUndo?.();
  });

  useEffect(() => {
    if (content === null) return undefined;
    AccessibilityInfo.announceForAccessibility(content.message);
    return clock.startTimer(hideSnackbar, VISIBLE_DURATION_MS);
  }, [clock, content]);

  // A sheet's own action can fail with a message, but an Undo belongs to the screen behind it.
  if (content === null || (hasOpenSheet && content.onUndo !== undefined)) return null;
  return (
    <View style={[styles.container, { bottom }, hasOpenSheet && styles.inert]}>
      <View role="status" style={styles.snackbar}>
        <Text variant="paragraph" numberOfLines={4} style={styles.message}>
          {content.message}
        </Text>
        {content.onUndo !== undefined && (
          <View>
            <Chip variant="selected" label={t('undo')} onPress={() => undoAction.run()} />
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: {
    position: 'absolute',
    left: spacing.xl,
    right: spacing.xl,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  inert: { pointerEvents: 'none' },
  snackbar: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: 464,
    minHeight: 48,
    paddingLeft: 18,
    paddingRight: 6,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.sheetCard,
    boxShadow: FLOATING_SHADOW,
  },
  message: { flex: 1, paddingVertical: spacing.sm, paddingRight: spacing.md },
}));
