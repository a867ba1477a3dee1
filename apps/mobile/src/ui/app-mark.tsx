import type { ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { palettes } from './theme';

const { brandFill, onControl } = palettes.light;

export function AppMark({ size }: { readonly size: number }): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 120 120">
      <Rect width={120} height={120} rx={28} fill={brandFill} />
      <Path
        d="M40 22h28l20 20v48a8 8 0 0 1-8 8H40a8 8 0 0 1-8-8V30a8 8 0 0 1 8-8z"
        fill={onControl}
      />
      <Path d="M68 22l20 20H74a6 6 0 0 1-6-6z" fill="#9FD3DE" />
      <Path d="M60 52a9 9 0 0 1 4.4 16.85L67 82H53l2.6-13.15A9 9 0 0 1 60 52z" fill={brandFill} />
    </Svg>
  );
}
