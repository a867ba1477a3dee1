import type { SkImage } from '@shopify/react-native-skia';

import { isValidCrop } from '../geometry/crop';
import type { Quadrilateral } from '../geometry/shapes';
import { getLongEdge, scaleSize } from '../imaging/image-size';
import { getImageSize, readRgbaPixels, resizeImage } from '../imaging/images';
import { runWithSkia } from '../imaging/skia-scope';
import type { Skia } from '../ports/skia';
import { DETECTION_LONG_SIDE_PX, detectPageCorners } from './detect-page-corners';
import { convertRgbaToLuma, type LumaImage } from './luma-image';

/** Returns the luma of `image`, scaled to a long side of `longSidePx`. */
export function readDetectionLuma(
  skia: Skia,
  image: SkImage,
  longSidePx = DETECTION_LONG_SIDE_PX,
): LumaImage {
  const imageSize = getImageSize(image);
  const size = scaleSize(imageSize, longSidePx / getLongEdge(imageSize));
  return runWithSkia(skia, (scope) =>
    convertRgbaToLuma(readRgbaPixels(resizeImage(scope, image, size)), size),
  );
}

/** Returns the page's corners in fractions of the image's size, or `null` if they are no valid crop. */
export function detectImageCorners(skia: Skia, image: SkImage): Quadrilateral | null {
  const corners = detectPageCorners(readDetectionLuma(skia, image));
  return corners !== null && isValidCrop(corners, getImageSize(image)) ? corners : null;
}
