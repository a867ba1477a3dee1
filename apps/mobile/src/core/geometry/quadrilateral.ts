import type { Point, Quadrilateral, Size } from './shapes';

export type CornerIndex = 0 | 1 | 2 | 3;

/** Side `index` runs from corner `index` to the next corner: top, right, bottom, left. */
export const CORNER_INDICES = [0, 1, 2, 3] as const;

/** Returns the corner at `index` modulo 4. `index` must not be negative. */
export function getCorner(corners: Quadrilateral, index: number): Point {
  'worklet';
  return corners[(index % 4) as CornerIndex];
}

export function mapCorners(
  corners: Quadrilateral,
  mapCorner: (corner: Point, index: CornerIndex) => Point,
): Quadrilateral {
  'worklet';
  return [
    mapCorner(corners[0], 0),
    mapCorner(corners[1], 1),
    mapCorner(corners[2], 2),
    mapCorner(corners[3], 3),
  ];
}

/** Converts `corners` from fractions of `size` to its units. */
export function scaleCorners(corners: Quadrilateral, size: Size): Quadrilateral {
  'worklet';
  return mapCorners(corners, ({ x, y }) => ({ x: x * size.width, y: y * size.height }));
}

export function clampToUnitSquare({ x, y }: Point): Point {
  'worklet';
  return { x: Math.min(1, Math.max(0, x)), y: Math.min(1, Math.max(0, y)) };
}

export function getDistance(start: Point, end: Point): number {
  'worklet';
  return Math.hypot(end.x - start.x, end.y - start.y);
}

/** Returns `start` for `fraction` 0 and `end` for `fraction` 1. */
export function interpolatePoint(start: Point, end: Point, fraction: number): Point {
  'worklet';
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

export function getSideLength(corners: Quadrilateral, sideIndex: CornerIndex): number {
  'worklet';
  return getDistance(corners[sideIndex], getCorner(corners, sideIndex + 1));
}

/** Returns the signed area, which is positive for clockwise corners. */
export function getArea(corners: Quadrilateral): number {
  'worklet';
  const [first, second, third, fourth] = corners;
  return (
    ((third.x - first.x) * (fourth.y - second.y) - (third.y - first.y) * (fourth.x - second.x)) / 2
  );
}

/** Returns the sine of the clockwise turn at a corner: 1 at a right angle, negative if concave. */
export function getTurnSine(corners: Quadrilateral, index: number): number {
  'worklet';
  const previous = getCorner(corners, index + 3);
  const corner = getCorner(corners, index);
  const next = getCorner(corners, index + 1);
  const crossProduct =
    (corner.x - previous.x) * (next.y - corner.y) - (corner.y - previous.y) * (next.x - corner.x);
  return crossProduct / (getDistance(previous, corner) * getDistance(corner, next));
}

/** Returns whether `corners` are strictly convex and clockwise. */
export function isConvex(corners: Quadrilateral): boolean {
  'worklet';
  return corners.every((_corner, index) => getTurnSine(corners, index) > 0);
}

/** Returns the same outline starting from corner `startIndex`. */
function shiftCorners(corners: Quadrilateral, startIndex: number): Quadrilateral {
  'worklet';
  return mapCorners(corners, (_corner, index) => getCorner(corners, startIndex + index));
}

/** Reorders consecutive corners to run clockwise, starting with the side that points most to the right. */
export function orderCorners(corners: Quadrilateral): Quadrilateral {
  'worklet';
  const clockwise: Quadrilateral =
    getArea(corners) > 0 ? corners : [corners[0], corners[3], corners[2], corners[1]];
  const sideAngles = clockwise.map((start, index) => {
    const end = getCorner(clockwise, index + 1);
    return Math.abs(Math.atan2(end.y - start.y, end.x - start.x));
  });
  return shiftCorners(clockwise, sideAngles.indexOf(Math.min(...sideAngles)));
}

/** Returns the largest distance between two corners with the same index. */
export function getMaxCornerDistance(first: Quadrilateral, second: Quadrilateral): number {
  return Math.max(...CORNER_INDICES.map((index) => getDistance(first[index], second[index])));
}

/** Returns the same outline as `corners`, starting from the corner that best matches `reference`. */
export function alignCorners(corners: Quadrilateral, reference: Quadrilateral): Quadrilateral {
  const distances = CORNER_INDICES.map((index) =>
    getMaxCornerDistance(shiftCorners(corners, index), reference),
  );
  return shiftCorners(corners, distances.indexOf(Math.min(...distances)));
}

/** Returns where `corners` (fractions of an image) lie after the image turns clockwise by `quarterTurnCount` × 90°. */
export function rotateCorners(corners: Quadrilateral, quarterTurnCount: number): Quadrilateral {
  if (quarterTurnCount % 4 === 0) return corners;
  const rotatedOnce = mapCorners(shiftCorners(corners, 3), ({ x, y }) => ({ x: 1 - y, y: x }));
  return rotateCorners(rotatedOnce, quarterTurnCount - 1);
}
