import type { Point } from '../geometry/shapes';

/** The points where `normalX * x + normalY * y` equals `offset`. The normal has unit length. */
export interface Line {
  readonly normalX: number;
  readonly normalY: number;
  readonly offset: number;
}

export interface WeightedPoint extends Point {
  readonly weight: number;
}

/** Returns a distance that is positive on the side to which the normal points. */
export function getSignedDistance(line: Line, point: Point): number {
  'worklet';
  return line.normalX * point.x + line.normalY * point.y - line.offset;
}

/** The lines must not be parallel. */
export function intersectLines(first: Line, second: Line): Point {
  'worklet';
  const determinant = first.normalX * second.normalY - first.normalY * second.normalX;
  return {
    x: (first.offset * second.normalY - second.offset * first.normalY) / determinant,
    y: (second.offset * first.normalX - first.offset * second.normalX) / determinant,
  };
}

/**
 * Returns the weighted total least squares line through `points`, with its normal on the same side
 * as that of `estimate`. Returns `estimate` for fewer than two points.
 */
export function fitLine(points: readonly WeightedPoint[], estimate: Line): Line {
  'worklet';
  if (points.length < 2) return estimate;
  let totalWeight = 0;
  let sumX = 0;
  let sumY = 0;
  let sumXX = 0;
  let sumXY = 0;
  let sumYY = 0;
  for (const { x, y, weight } of points) {
    totalWeight += weight;
    sumX += weight * x;
    sumY += weight * y;
    sumXX += weight * x * x;
    sumXY += weight * x * y;
    sumYY += weight * y * y;
  }
  const meanX = sumX / totalWeight;
  const meanY = sumY / totalWeight;
  const covariance = sumXY - sumX * meanY;
  const varianceDifference = sumXX - sumX * meanX - (sumYY - sumY * meanY);
  const normalAngle = Math.atan2(2 * covariance, varianceDifference) / 2 + Math.PI / 2;
  const cosine = Math.cos(normalAngle);
  const sine = Math.sin(normalAngle);
  const sign = cosine * estimate.normalX + sine * estimate.normalY < 0 ? -1 : 1;
  return {
    normalX: sign * cosine,
    normalY: sign * sine,
    offset: sign * (cosine * meanX + sine * meanY),
  };
}

/** Returns the coordinate of `point` along `line`, from the point nearest to the origin. */
export function getPositionOnLine(line: Line, point: Point): number {
  'worklet';
  return line.normalX * point.y - line.normalY * point.x;
}

/** Returns the cosine of the angle between the normals. */
export function getNormalCosine(first: Line, second: Line): number {
  'worklet';
  return first.normalX * second.normalX + first.normalY * second.normalY;
}
