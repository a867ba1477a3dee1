import type { Quadrilateral } from '../geometry/shapes';
import { finalizeCorners, findPageOutline } from './find-page-outline';
import { resizeLumaFinely, type LumaImage } from './luma-image';
import { refineCorners } from './refine-corners';

/** The long side of the images that the detector is tuned for. */
export const DETECTION_LONG_SIDE_PX = 640;
/** Soft edges and large print suit the smaller size, and small cards in clutter the larger. */
const SEARCH_LONG_SIDES_PX = [176, 256];
const MAX_LINE_COUNT = 56;

/** Returns the page's corners in fractions of a photo's size, or `null` if there is no page. */
export function detectPageCorners(image: LumaImage): Quadrilateral | null {
  const [bestOutline] = SEARCH_LONG_SIDES_PX.map((longSidePx) =>
    findPageOutline(resizeLumaFinely(image, longSidePx), MAX_LINE_COUNT),
  )
    .filter((outline) => outline !== null)
    .sort((first, second) => second.score - first.score);
  return bestOutline === undefined ? null : finalizeCorners(refineCorners(image, bestOutline));
}
