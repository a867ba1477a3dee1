import { clampToUnitSquare, isConvex, mapCorners, orderCorners } from '../geometry/quadrilateral';
import type { Quadrilateral } from '../geometry/shapes';
import { computeEdgeMap } from './edge-map';
import { findLines } from './hough-lines';
import { createBorderLines, measureLineSupport } from './line-support';
import { type LumaImage, resizeLuma } from './luma-image';
import { applyClosing } from './morphology';
import { findBestQuadrilateral } from './quadrilateral-search';

/** The long side of the images that the detector is tuned for. */
export const DETECTION_LONG_SIDE_PX = 640;

/** Returns the page's corners in fractions of the image's size, or `null` if there is no page. */
export function detectPageCorners(image: LumaImage): Quadrilateral | null {
  'worklet';
  const edgeMap = computeEdgeMap(applyClosing(resizeLuma(image, 240)));
  const lines = findLines(edgeMap, 48).map((line) => measureLineSupport(edgeMap, line));
  const best = findBestQuadrilateral(lines.concat(createBorderLines(edgeMap)), edgeMap);
  if (!best) return null;
  const corners = mapCorners(orderCorners(best), ({ x, y }) =>
    clampToUnitSquare({ x: x / edgeMap.width + 0.5, y: y / edgeMap.height + 0.5 }),
  );
  return isConvex(corners) ? corners : null;
}
