import {
  clampToUnitSquare,
  CORNER_INDICES,
  type CornerIndex,
  getCorner,
  getSideLength,
  getTurnSine,
  interpolatePoint,
  mapCorners,
  scaleCorners,
} from './quadrilateral';
import type { Point, Quadrilateral, Size } from './shapes';

const MIN_CROP_SIDE_PX = 50;
/** Keeps each corner between 10° and 170°. The perspective transform is singular at 180°. */
const MIN_TURN_SINE = Math.sin((10 * Math.PI) / 180);
const BISECTION_STEP_COUNT = 16;

/** A corner, or the middle of the side that starts at that corner. */
export interface CropHandleId {
  readonly kind: 'corner' | 'side';
  readonly index: CornerIndex;
}

/**
 * Returns whether `corners` (fractions of `imageSize`) are inside the image, clockwise and convex,
 * with sides of at least 50 px, or the image's short side if that is less.
 */
export function isValidCrop(corners: Quadrilateral, imageSize: Size): boolean {
  'worklet';
  const pixelCorners = scaleCorners(corners, imageSize);
  const minSidePx = Math.min(MIN_CROP_SIDE_PX, imageSize.width, imageSize.height);
  return (
    corners.every(({ x, y }) => x >= 0 && x <= 1 && y >= 0 && y <= 1) &&
    CORNER_INDICES.every((index) => getSideLength(pixelCorners, index) >= minSidePx) &&
    CORNER_INDICES.every((index) => getTurnSine(pixelCorners, index) >= MIN_TURN_SINE)
  );
}

/** Returns `target` if it is a valid crop, or else the last valid crop on the way from `start`. */
function constrainCrop(
  start: Quadrilateral,
  target: Quadrilateral,
  imageSize: Size,
): Quadrilateral {
  'worklet';
  if (isValidCrop(target, imageSize)) return target;
  let valid = start;
  let invalid = target;
  for (let step = 0; step < BISECTION_STEP_COUNT; step++) {
    const middle = mapCorners(valid, (corner, index) =>
      interpolatePoint(corner, invalid[index], 0.5),
    );
    if (isValidCrop(middle, imageSize)) valid = middle;
    else invalid = middle;
  }
  return valid;
}

function moveCorner(
  corners: Quadrilateral,
  cornerIndex: CornerIndex,
  offset: Point,
): Quadrilateral {
  'worklet';
  return mapCorners(corners, (corner, index) =>
    index === cornerIndex ? { x: corner.x + offset.x, y: corner.y + offset.y } : corner,
  );
}

/** Moves a side parallel to itself. Its ends slide along the adjacent sides, which stay on the page's edges. */
function moveSide(corners: Quadrilateral, sideIndex: CornerIndex, offset: Point): Quadrilateral {
  'worklet';
  const start = corners[sideIndex];
  const end = getCorner(corners, sideIndex + 1);
  const normal = { x: start.y - end.y, y: end.x - start.x };
  const offsetDepth = offset.x * normal.x + offset.y * normal.y;
  return mapCorners(corners, (corner) => {
    if (corner !== start && corner !== end) return corner;
    const neighbor = getCorner(corners, corner === start ? sideIndex + 3 : sideIndex + 2);
    const neighborDepth = (neighbor.x - corner.x) * normal.x + (neighbor.y - corner.y) * normal.y;
    return interpolatePoint(corner, neighbor, offsetDepth / neighborDepth);
  });
}

/** Moves `handle` by `offset` (fractions of `imageSize`), as far as the crop stays valid. */
export function moveHandle(
  corners: Quadrilateral,
  { kind, index }: CropHandleId,
  offset: Point,
  imageSize: Size,
): Quadrilateral {
  'worklet';
  const target =
    kind === 'corner' ? moveCorner(corners, index, offset) : moveSide(corners, index, offset);
  return constrainCrop(corners, mapCorners(target, clampToUnitSquare), imageSize);
}

export function getHandlePoint(corners: Quadrilateral, { kind, index }: CropHandleId): Point {
  'worklet';
  return interpolatePoint(
    corners[index],
    getCorner(corners, index + 1),
    kind === 'corner' ? 0 : 0.5,
  );
}
