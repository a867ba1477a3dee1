import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

const FRAME_PATH =
  'M3 8V6a3 3 0 0 1 3-3h2M16 3h2a3 3 0 0 1 3 3v2M21 16v2a3 3 0 0 1-3 3h-2M8 21H6a3 3 0 0 1-3-3v-2';
const FACE_PATH = 'M8.5 9v1.2M15.5 9v1.2M8.5 14.5a4.6 4.6 0 0 0 7 0';

interface FaceScanGlyphProps {
  readonly size: number;
  readonly color: string;
}

/** The face recognition glyph, which Ionicons lacks. */
export function FaceScanGlyph({ size, color }: FaceScanGlyphProps): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Path
        d={FRAME_PATH + FACE_PATH}
        fill="none"
        stroke={color}
        strokeWidth={1.6}
        strokeLinecap="round"
      />
    </Svg>
  );
}
