import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { createStylesHook } from './create-styles-hook';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { radii, sizes, spacing, useColors, type ColorName } from './theme';
import { Touchable } from './touchable';

const LABEL_COLORS = {
  filled: 'onControl',
  outlined: 'primary',
  plain: 'primary',
  destructive: 'danger',
  destructiveOutlined: 'danger',
} as const satisfies Record<string, ColorName>;

interface ButtonProps {
  readonly label: string;
  readonly onPress: () => void;
  readonly variant?: keyof typeof LABEL_COLORS;
  /** `large` is a screen's or sheet's main action, and `compact` is for headers and cards. */
  readonly size?: 'large' | 'compact';
  readonly icon?: IconName;
  readonly isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  readonly isBusy?: boolean;
  readonly accessibilityLabel?: string;
  readonly style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  size = 'large',
  icon,
  isDisabled = false,
  isBusy = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={() => {
        if (!isBusy) onPress();
      }}
      style={[styles.button, styles[size], styles[variant], style]}
    >
      {isBusy && <ActivityIndicator aria-hidden size="small" color={colors[color]} />}
      {!isBusy && icon !== undefined && <Icon name={icon} size={19} color={color} />}
      <Text variant="button" color={color} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  large: { minHeight: 54, paddingHorizontal: spacing.xl },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: 18 },
  filled: { backgroundColor: colors.control },
  outlined: { backgroundColor: colors.card, borderColor: colors.border },
  plain: {},
  destructive: { borderColor: colors.danger },
  destructiveOutlined: { backgroundColor: colors.card, borderColor: colors.border },
  label: { flexShrink: 1 },
}));
