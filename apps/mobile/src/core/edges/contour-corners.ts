import type { Point, Size } from '../geometry/shapes';
import { getVisibleSupport, type Contour } from './contours';
import { getNormalCosine, getPositionOnLine, intersectLines, type Line } from './line';

/** Corners of 55° to 125°. */
const MAX_CORNER_COSINE = 0.57;
/** How far from the centre a corner may be, in fractions of the frame. Beyond 0.5 it is cut off. */
const MAX_CORNER_OFFSET = 0.58;
/** Lengths along a contour, in fractions of the image's long side. */
const NEIGHBORHOOD_FRACTION = 0.25;
const OVERSHOOT_FRACTION = 0.05;
const FOLD_DISTANCE_FRACTION = 0.02;
const MIN_NEIGHBORHOOD_SUPPORT = 0.1;
const OVERSHOOT_GAP_PX = 2;

/** A possible corner of the page, as seen from one of its two contours. */
export interface ContourCorner extends Point {
  /** The position on that contour. */
  readonly position: number;
  /** The evidence that the edge continues to lower and to higher positions. */
  readonly supportBefore: number;
  readonly supportAfter: number;
}

/** `table[a][b]` is the corner on contour `a` where contour `b` crosses it. */
type CornerTable = readonly (readonly (ContourCorner | null)[])[];

/** Returns the line of `contour` that runs past `point`. */
function getLineNear({ line, bend }: Contour, point: Point): Line {
  'worklet';
  return bend !== null && getPositionOnLine(line, point) > bend.position ? bend.line : line;
}

/** Returns `null` if `contour` has no edge anywhere near `point`, which is on its `line`. */
function createCorner(
  contour: Contour,
  line: Line,
  point: Point,
  longSidePx: number,
): ContourCorner | null {
  'worklet';
  const { bend, isBorder, foldPositions } = contour;
  const position =
    Math.round(getPositionOnLine(line, point)) + (line === bend?.line ? bend.positionOffset : 0);
  const radius = Math.round(longSidePx * NEIGHBORHOOD_FRACTION);
  if (
    !isBorder &&
    getVisibleSupport(contour, position - radius, position + radius) < MIN_NEIGHBORHOOD_SUPPORT
  )
    return null;

  const overshootLengthPx = OVERSHOOT_GAP_PX + Math.round(longSidePx * OVERSHOOT_FRACTION);
  const isAtFold = foldPositions.some(
    (fold) => Math.abs(fold - position) < longSidePx * FOLD_DISTANCE_FRACTION,
  );
  return {
    x: point.x,
    y: point.y,
    position,
    supportBefore: isAtFold
      ? 1
      : getVisibleSupport(contour, position - overshootLengthPx, position - OVERSHOOT_GAP_PX),
    supportAfter: isAtFold
      ? 1
      : getVisibleSupport(contour, position + OVERSHOOT_GAP_PX, position + overshootLengthPx),
  };
}

/** Intersects every pair of contours, and keeps the roughly square corners in or near the frame. */
export function buildCornerTable(
  contours: readonly Contour[],
  { width, height }: Size,
): CornerTable {
  'worklet';
  const longSidePx = Math.max(width, height);
  const table = contours.map(() => contours.map((): ContourCorner | null => null));
  for (let firstIndex = 0; firstIndex < contours.length; firstIndex++) {
    for (let secondIndex = 0; secondIndex < firstIndex; secondIndex++) {
      const first = contours[firstIndex]!;
      const second = contours[secondIndex]!;
      if (first.isBorder && second.isBorder) continue;
      const estimate = intersectLines(first.line, second.line);
      const firstLine = getLineNear(first, estimate);
      const secondLine = getLineNear(second, estimate);
      if (Math.abs(getNormalCosine(firstLine, secondLine)) > MAX_CORNER_COSINE) continue;
      const point = intersectLines(firstLine, secondLine);
      if (
        Math.abs(point.x) > width * MAX_CORNER_OFFSET ||
        Math.abs(point.y) > height * MAX_CORNER_OFFSET
      )
        continue;
      const firstCorner = createCorner(first, firstLine, point, longSidePx);
      const secondCorner = firstCorner && createCorner(second, secondLine, point, longSidePx);
      if (secondCorner === null) continue;
      table[firstIndex]![secondIndex] = firstCorner;
      table[secondIndex]![firstIndex] = secondCorner;
    }
  }
  return table;
}
