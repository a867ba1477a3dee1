import { useWindowDimensions } from 'react-native';

/** Above this scale, bars and rows change their layout to save width. */
export const MAX_REGULAR_FONT_SCALE = 1.3;

export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
}
