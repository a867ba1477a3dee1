import { createContext, use, type ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { typography, useColors, type ColorName } from './theme';

/** The largest body text of iOS. The systems scale titles less than body text, so that words still fit. */
const MAX_SCALED_FONT_SIZE = 53;

/** Limits the font scale of every `Text` in a subtree that has no room to grow. */
export const MaxFontScaleContext = createContext<number | null>(null);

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
  const maxFontScale =
    use(MaxFontScaleContext) ?? MAX_SCALED_FONT_SIZE / typography[variant].fontSize;
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      {...props}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
    />
  );
}
