import type { SkImage } from '@shopify/react-native-skia';

import { getCorner, scaleCorners } from '../geometry/quadrilateral';
import type { Quadrilateral } from '../geometry/shapes';
import { fitSize } from '../imaging/image-size';
import { getImageSize, readRgbaPixels, resizeImage } from '../imaging/images';
import { closePlane } from '../imaging/morphology';
import {
  computeLuma,
  createPlane,
  getPercentile,
  splitChannels,
  type Plane,
} from '../imaging/plane';
import type { SkiaScope } from '../imaging/skia-scope';
import { insetCorners } from './inset-corners';

const ANALYSIS_LONG_EDGE_PX = 320;
const TEXT_RADIUS_PX = 2;
/** Excludes the outline itself and its shadow from the surroundings. */
const OUTLINE_MARGIN_FRACTION = 0.02;
const FLAT_LEVEL_COUNT = 3;
/** Lens falloff and noise spread even a plain table over many levels. */
const MIN_FLAT_FRACTION = 0.42;
const MIN_WHITE_LUMA = 240;
const MIN_PAPER_LUMA_RATIO = 0.93;
const MIN_PAPER_FRACTION = 0.6;
const MIN_TEXT_CONTRAST = 25;
const MIN_TEXT_FRACTION = 0.003;

/** Returns a mask that is 1 inside the convex `corners`, which are fractions of the plane's size. */
function fillQuadrilateral(plane: Plane, corners: Quadrilateral): Uint8ClampedArray {
  const { values, width, height } = createPlane(plane);
  const pixelCorners = scaleCorners(corners, plane);
  for (let y = 0; y < height; y++) {
    const crossings = pixelCorners.flatMap((start, index) => {
      const end = getCorner(pixelCorners, index + 1);
      const fraction = (y + 0.5 - start.y) / (end.y - start.y);
      return fraction >= 0 && fraction <= 1
        ? Math.round(start.x + fraction * (end.x - start.x))
        : [];
    });
    const row = values.subarray(y * width, (y + 1) * width);
    row.fill(1, Math.max(0, Math.min(...crossings)), Math.max(0, ...crossings));
  }
  return values;
}

/** Returns the fraction of `values` that have one of the few most common levels. */
function getFlatFraction(values: Uint8ClampedArray): number {
  const histogram = new Uint32Array(256);
  for (const value of values) histogram[value]!++;
  const largestCounts = histogram.sort().slice(-FLAT_LEVEL_COUNT);
  return largestCounts.reduce((sum, count) => sum + count) / values.length;
}

/**
 * Returns whether the detected `corners` outline a box within a flatbed scan or a screenshot, and not a
 * page on a table. The box's surroundings are then pure white, or have text on paper or a flat color.
 */
export function isScanOrScreenshot(
  scope: SkiaScope,
  image: SkImage,
  corners: Quadrilateral,
): boolean {
  const size = fitSize(getImageSize(image), ANALYSIS_LONG_EDGE_PX);
  const luma = computeLuma(splitChannels(readRgbaPixels(resizeImage(scope, image, size)), size));
  const background = closePlane(luma, TEXT_RADIUS_PX).values;
  const boxMask = fillQuadrilateral(luma, insetCorners(corners, -OUTLINE_MARGIN_FRACTION));
  const isOutside = (_value: number, index: number): boolean => boxMask[index] === 0;

  const outsideLuma = luma.values.filter(isOutside);
  if (outsideLuma.length === 0) return true;
  const outsideBackground = background.filter(isOutside);
  const boxBackground = background.filter((value, index) => !isOutside(value, index));
  const textPixels = outsideBackground.filter(
    (level, index) => level - outsideLuma[index]! > MIN_TEXT_CONTRAST,
  );

  const hasText = textPixels.length > MIN_TEXT_FRACTION * outsideLuma.length;
  const isFlat = getFlatFraction(outsideLuma) > MIN_FLAT_FRACTION;
  const isWhite = getPercentile(outsideLuma, 0.5) >= MIN_WHITE_LUMA;
  const isPaper =
    getPercentile(outsideBackground, 1 - MIN_PAPER_FRACTION) >
    MIN_PAPER_LUMA_RATIO * getPercentile(boxBackground, 0.5);
  return hasText ? isFlat || isPaper : isFlat && isWhite;
}
