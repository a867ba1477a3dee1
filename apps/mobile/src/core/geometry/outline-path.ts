import { getPointInRectangle } from './fit-rectangle';
import type { Quadrilateral, Rectangle } from './shapes';

/** Returns the closed SVG path through `corners`, which are fractions of `rectangle`. */
export function formatOutlinePath(corners: Quadrilateral, rectangle: Rectangle): string {
  'worklet';
  const points = corners.map((corner) => getPointInRectangle(corner, rectangle));
  return `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}Z`;
}
