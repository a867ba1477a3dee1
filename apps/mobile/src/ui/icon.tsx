import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import { useColors, type ColorName } from './theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  readonly name: IconName;
  readonly size?: number;
  readonly color?: ColorName;
}

/** A decorative glyph. The control that contains it carries the accessibility label. */
export function Icon({ name, size = 20, color = 'primary' }: IconProps): ReactNode {
  return <Ionicons aria-hidden name={name} size={size} color={useColors()[color]} />;
}
