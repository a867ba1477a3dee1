import { getArea } from '../geometry/quadrilateral';
import type { Quadrilateral, Size } from '../geometry/shapes';
import type { ContourCorner } from './contour-corners';
import type { Contour } from './contours';

/** In fractions of the image's long side. */
const MIN_SIDE_FRACTION = 0.12;
const MIN_SIDE_SUPPORT = 0.18;
const MIN_AREA_FRACTION = 0.06;
/** The least support of each visible side, by the number of sides that are the frame's border. */
const MIN_VISIBLE_SUPPORTS = [0, 0.3, 0.8];
/** Paper is usually brighter than what it lies on. */
const DARK_INSIDE_FACTOR = 0.8;
const BENT_SIDE_FACTOR = 0.88;
/** Penalizes a side whose support is all in one half, as when it runs on past the page. */
const IMBALANCE_WEIGHT = 0.5;
const WEAKEST_SIDE_WEIGHT = 0.2;
const OVERSHOOT_WEIGHT = 0.25;
const SKEW_WEIGHT = 0.4;
const AREA_EXPONENT = 0.15;

/** The part of a contour between two corners. */
export interface Side {
  readonly contour: Contour;
  readonly start: ContourCorner;
  readonly end: ContourCorner;
  readonly support: number;
}

/** Each side ends where the next one starts. */
export type Outline = readonly [Side, Side, Side, Side];

/** Returns `null` if the side is too short or has too little support to be a page's edge. */
export function measureSide(
  contour: Contour,
  start: ContourCorner,
  end: ContourCorner,
  longSidePx: number,
): Side | null {
  'worklet';
  const { bend, cumulativeSupport } = contour;
  const minLength = longSidePx * MIN_SIDE_FRACTION;
  const length = end.position - start.position;
  if (Math.abs(length) < minLength) return null;
  const center = (start.position + end.position) >> 1;
  if (bend !== null && 2 * Math.abs(bend.position - center) > Math.abs(length) - minLength)
    return null;

  const middle = cumulativeSupport.length >> 1;
  const firstHalf =
    (cumulativeSupport[middle + center]! - cumulativeSupport[middle + start.position]!) / length;
  const secondHalf =
    (cumulativeSupport[middle + end.position]! - cumulativeSupport[middle + center]!) / length;
  const support = firstHalf + secondHalf - IMBALANCE_WEIGHT * Math.abs(firstHalf - secondHalf);
  if (support < MIN_SIDE_SUPPORT) return null;
  return { contour, start, end, support: bend === null ? support : support * BENT_SIDE_FACTOR };
}

export function getOutlineCorners(outline: Outline): Quadrilateral {
  'worklet';
  return [outline[0].start, outline[1].start, outline[2].start, outline[3].start];
}

/** Returns the cosine between the axes through the midpoints of opposite sides: 0 for a rectangle or a symmetric trapezoid. */
function getSkew([first, second, third, fourth]: Quadrilateral): number {
  'worklet';
  const acrossX = second.x + third.x - first.x - fourth.x;
  const acrossY = second.y + third.y - first.y - fourth.y;
  const alongX = third.x + fourth.x - first.x - second.x;
  const alongY = third.y + fourth.y - first.y - second.y;
  const squaredLengths =
    (acrossX * acrossX + acrossY * acrossY) * (alongX * alongX + alongY * alongY);
  return Math.abs(acrossX * alongX + acrossY * alongY) / Math.sqrt(squaredLengths);
}

/** Returns how much `outline` looks like a page, from edge evidence alone. It is at most 1. */
export function scoreOutline(outline: Outline, { width, height }: Size): number {
  'worklet';
  const corners = getOutlineCorners(outline);
  const signedArea = getArea(corners);
  const isClockwise = signedArea > 0;
  const areaFraction = Math.abs(signedArea) / (width * height);
  if (areaFraction < MIN_AREA_FRACTION) return 0;

  let totalSupport = 0;
  let totalOvershoot = 0;
  let weakestSupport = 1;
  let weakestVisibleSupport = 1;
  let borderCount = 0;
  for (const { contour, start, end, support } of outline) {
    const isAscending = start.position < end.position;
    // Positions descend along a clockwise side whose normal points inwards.
    const isBrighterInside = isAscending !== isClockwise;
    const sideSupport = isBrighterInside ? support : support * DARK_INSIDE_FACTOR;
    totalSupport += sideSupport;
    // A page's edge ends at its corners.
    totalOvershoot += isAscending
      ? start.supportBefore + end.supportAfter
      : start.supportAfter + end.supportBefore;
    weakestSupport = Math.min(weakestSupport, sideSupport);
    if (contour.isBorder) borderCount++;
    else weakestVisibleSupport = Math.min(weakestVisibleSupport, sideSupport);
  }
  if (weakestVisibleSupport < MIN_VISIBLE_SUPPORTS[borderCount]!) return 0;

  const evidence =
    ((1 - WEAKEST_SIDE_WEIGHT) * totalSupport) / 4 + WEAKEST_SIDE_WEIGHT * weakestSupport;
  const penalty = (OVERSHOOT_WEIGHT * totalOvershoot) / 4 + SKEW_WEIGHT * getSkew(corners);
  return (evidence - penalty) * areaFraction ** AREA_EXPONENT;
}
