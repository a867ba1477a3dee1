import type { ReactNode } from 'react';

import { createStylesHook } from './create-styles-hook';
import { Icon, type IconName } from './icon';
import { radii, sizes, type ColorName } from './theme';
import { Touchable } from './touchable';

interface IconButtonProps {
  readonly icon: IconName;
  /** The accessibility label. */
  readonly label: string;
  readonly onPress: () => void;
  readonly variant?: 'outlined' | 'plain';
  readonly color?: ColorName;
  readonly isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  color,
  isDisabled,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, variant === 'outlined' && styles.outlined]}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  outlined: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
}));
