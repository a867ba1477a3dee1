import { getCorner, interpolatePoint, mapCorners } from '../geometry/quadrilateral';
import type { Quadrilateral } from '../geometry/shapes';

/** Moves each corner by `fraction` of its diagonal towards the opposite one, or away if it is negative. */
export function insetCorners(corners: Quadrilateral, fraction: number): Quadrilateral {
  return mapCorners(corners, (corner, index) =>
    interpolatePoint(corner, getCorner(corners, index + 2), fraction),
  );
}
