import { clampToUnitSquare, isConvex, mapCorners, orderCorners } from '../geometry/quadrilateral';
import type { Quadrilateral } from '../geometry/shapes';
import { computeEdgeMap } from './edge-map';
import { findLines } from './hough-lines';
import { createBorderLines, measureLineSupport } from './line-support';
import type { LumaImage } from './luma-image';
import { applyClosing } from './morphology';
import { findBestQuadrilateral } from './quadrilateral-search';

/** Returns the page's corners in fractions of a small, unpadded image, or `null` if there is no page. */
export function findPageOutline(image: LumaImage, maxLineCount: number): Quadrilateral | null {
  'worklet';
  const edgeMap = computeEdgeMap(applyClosing(image));
  const lines = findLines(edgeMap, maxLineCount).map((line) => measureLineSupport(edgeMap, line));
  const best = findBestQuadrilateral(lines.concat(createBorderLines(edgeMap)), edgeMap);
  if (best === null) return null;
  const corners = mapCorners(orderCorners(best), ({ x, y }) =>
    clampToUnitSquare({ x: x / image.width + 0.5, y: y / image.height + 0.5 }),
  );
  return isConvex(corners) ? corners : null;
}
