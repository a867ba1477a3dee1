import { clampToUnitSquare, isConvex, mapCorners, orderCorners } from '../geometry/quadrilateral';
import type { Point, Quadrilateral } from '../geometry/shapes';
import { findBentContours } from './bent-contours';
import { createBorderContours, traceContour } from './contours';
import { computeEdgeMap } from './edge-map';
import { findLines } from './hough-lines';
import type { LumaImage } from './luma-image';
import { applyClosing } from './morphology';
import { getOutlineCorners } from './outline-score';
import { findBestOutline } from './outline-search';
import { containsPrint } from './print-density';

const MIN_CLIPPED_SCORE = 0.3;
/** An outline that scores less, or that the frame cuts off, could be a floorboard unless it contains print. */
const MIN_BLANK_PAGE_SCORE = 0.34;

export interface PageOutline {
  /** In fractions of the image. They run in either direction and can lie outside the image. */
  readonly corners: Quadrilateral;
  /** For the side that starts at each corner, the point where a fold bends it. */
  readonly bends: readonly (Point | null)[];
  readonly score: number;
}

/** Finds the page in a small, unpadded image. Returns `null` if there is none. */
export function findPageOutline(image: LumaImage, maxLineCount: number): PageOutline | null {
  'worklet';
  const closedImage = applyClosing(image);
  const edgeMap = computeEdgeMap(closedImage);
  const straightContours = findLines(edgeMap, maxLineCount).map((line) =>
    traceContour(edgeMap, line),
  );
  const bentContours = findBentContours(straightContours, image);
  const bestCandidate = findBestOutline(
    straightContours.concat(bentContours, createBorderContours(image)),
    image,
  );
  if (bestCandidate === null) return null;

  const { outline, score } = bestCandidate;
  const normalizePoint = ({ x, y }: Point): Point => ({
    x: x / image.width + 0.5,
    y: y / image.height + 0.5,
  });
  const corners = mapCorners(getOutlineCorners(outline), normalizePoint);
  const isClipped = outline.some(({ contour }) => contour.isBorder);
  if (isClipped && score < MIN_CLIPPED_SCORE) return null;
  if ((isClipped || score < MIN_BLANK_PAGE_SCORE) && !containsPrint(image, closedImage, corners))
    return null;
  return {
    corners,
    bends: outline.map(({ contour }) => contour.bend && normalizePoint(contour.bend)),
    score,
  };
}

/** Returns `corners` inside the image and clockwise from the top left, or `null` if they are then not convex. */
export function finalizeCorners(corners: Quadrilateral): Quadrilateral | null {
  'worklet';
  const orderedCorners = orderCorners(mapCorners(corners, clampToUnitSquare));
  return isConvex(orderedCorners) ? orderedCorners : null;
}
