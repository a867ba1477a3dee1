import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from './create-styles-hook';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { sizes, spacing, type ColorName } from './theme';
import { Touchable, type TouchableProps } from './touchable';

const LABEL_COLORS = {
  outlined: 'primary',
  selected: 'onControl',
  filled: 'primary',
  suggestion: 'brand',
} as const satisfies Record<string, ColorName>;

interface ChipProps extends Omit<TouchableProps, 'children' | 'style'> {
  readonly label: string;
  readonly variant?: keyof typeof LABEL_COLORS;
  readonly leadingIcon?: IconName;
  readonly trailingIcon?: IconName;
}

/** A pill inside a full-height touch target, so rows of chips need no vertical gap. */
export function Chip({
  label,
  variant = 'outlined',
  leadingIcon,
  trailingIcon,
  ...touchableProps
}: ChipProps): ReactNode {
  const styles = useStyles();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable aria-label={label} {...touchableProps} style={styles.target}>
      <View style={[styles.chip, styles[variant]]}>
        {leadingIcon !== undefined && <Icon name={leadingIcon} size={16} color={color} />}
        <Text variant="chip" color={color} style={styles.label}>
          {label}
        </Text>
        {trailingIcon !== undefined && <Icon name={trailingIcon} size={14} color={color} />}
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  target: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    alignSelf: 'flex-start',
    justifyContent: 'center',
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: 18,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  outlined: { backgroundColor: colors.card, borderColor: colors.border },
  selected: { backgroundColor: colors.control },
  filled: { backgroundColor: colors.fill },
  suggestion: { backgroundColor: colors.brandTint },
  label: { flexShrink: 1 },
}));
