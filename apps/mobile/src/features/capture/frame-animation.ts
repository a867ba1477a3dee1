import { Easing } from 'react-native-reanimated';

/** Bridges the interval between two analysed frames, so that the overlays move at the display's rate. */
export const FRAME_ANIMATION = { duration: 100, easing: Easing.linear };
