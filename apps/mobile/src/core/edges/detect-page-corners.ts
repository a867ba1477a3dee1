import type { Quadrilateral } from '../geometry/shapes';
import { findPageOutline } from './find-page-outline';
import { resizeLuma, type LumaImage } from './luma-image';

/** The long side of the images that the detector is tuned for. */
export const DETECTION_LONG_SIDE_PX = 640;
const SEARCH_LONG_SIDE_PX = 240;
const MAX_LINE_COUNT = 48;

/** Returns the page's corners in fractions of a photo's size, or `null` if there is no page. */
export function detectPageCorners(image: LumaImage): Quadrilateral | null {
  return findPageOutline(resizeLuma(image, SEARCH_LONG_SIDE_PX), MAX_LINE_COUNT);
}
