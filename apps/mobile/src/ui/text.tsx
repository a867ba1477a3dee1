import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { typography, useColors, type ColorName } from './theme';

interface TextProps extends NativeTextProps {
  readonly variant?: keyof typeof typography;
  readonly color?: ColorName;
  readonly align?: 'center' | 'right';
}

export function Text({
  variant = 'row',
  color = 'primary',
  align,
  style,
  ...props
}: TextProps): ReactNode {
  const colors = useColors();
  return (
    <NativeText
      {...props}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
    />
  );
}
