import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from './text';
import { sizes, type ColorName } from './theme';
import { Touchable } from './touchable';

export interface Action {
  readonly label: string;
  readonly onPress: () => void;
}

interface TextButtonProps extends Action {
  readonly color?: ColorName;
  readonly accessibilityLabel?: string;
  readonly isDisabled?: boolean;
}

/** An inline action with no background. */
export function TextButton({
  label,
  onPress,
  color,
  accessibilityLabel = label,
  isDisabled,
}: TextButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Text variant="action" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
