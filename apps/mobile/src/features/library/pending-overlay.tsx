import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { createStylesHook } from '../../ui/create-styles-hook';
import { Text } from '../../ui/text';
import { durationsMs, radii, spacing, useColors } from '../../ui/theme';

/** An action on a few documents finishes within this delay. */
const APPEARANCE_DELAY_MS = 400;

/** Covers a `FloatingBar`'s items. It blocks presses at once, and shows `label` if the action is slow. */
export function PendingOverlay({ label }: { readonly label: string }): ReactNode {
  const styles = useStyles();
  return (
    <Animated.View
      role="status"
      entering={FadeIn.delay(APPEARANCE_DELAY_MS).duration(durationsMs.stateChange)}
      style={[StyleSheet.absoluteFill, styles.overlay]}
    >
      <ActivityIndicator aria-hidden color={useColors().secondary} />
      <Text variant="paragraph" numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) => ({
  overlay: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  label: { flexShrink: 1 },
}));
