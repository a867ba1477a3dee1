/** Linear. After a slow frame Reanimated can pass a negative `progress`, which would move the value backwards. */
function getClampedProgress(progress: number): number {
  'worklet';
  return Math.max(0, progress);
}

/** Bridges the interval between two analysed frames, so that the overlays move at the display's rate. */
export const FRAME_ANIMATION = { duration: 100, easing: getClampedProgress };
