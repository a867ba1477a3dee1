import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import { FaceScanGlyph } from './face-scan-glyph';
import { useColors, type ColorName } from './theme';

export type IconName = keyof typeof Ionicons.glyphMap | 'face-scan';

interface IconProps {
  readonly name: IconName;
  readonly size?: number;
  readonly color?: ColorName;
}

/** A decorative glyph. The control that contains it carries the accessibility label. */
export function Icon({ name, size = 20, color = 'primary' }: IconProps): ReactNode {
  const glyphColor = useColors()[color];
  if (name === 'face-scan') return <FaceScanGlyph size={size} color={glyphColor} />;
  return <Ionicons aria-hidden name={name} size={size} color={glyphColor} />;
}
