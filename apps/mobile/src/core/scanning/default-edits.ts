import type { SkImage } from '@shopify/react-native-skia';

import type { PageEdits } from '../documents/page';
import { detectImageCorners } from '../edges/detect-image-corners';
import { isValidCrop } from '../geometry/crop';
import { FULL_FRAME_CORNERS, type Quadrilateral } from '../geometry/shapes';
import { decodeImage, getImageSize } from '../imaging/images';
import { IDENTITY_EDITS } from '../imaging/render-page';
import { runWithSkia, type SkiaScope } from '../imaging/skia-scope';
import type { Skia } from '../ports/skia';
import { insetCorners } from './inset-corners';
import { isScanOrScreenshot } from './scan-detection';

export type ImageOrigin = 'camera' | 'import' | 'pdf';

/** Removes the blurred edge of the page, which would show as a line of the table's color. */
const EDGE_INSET_FRACTION = 0.004;

/** Returns the crop of the page in `image`, or `null` if no page is detected. */
export function detectCrop(scope: SkiaScope, image: SkImage): Quadrilateral | null {
  const corners = detectImageCorners(scope.skia, image);
  if (corners === null) return null;
  const crop = insetCorners(corners, EDGE_INSET_FRACTION);
  return isValidCrop(crop, getImageSize(image)) ? crop : corners;
}

/** A photo of a page is cropped and enhanced. A PDF page, a flatbed scan or a screenshot stays as it is. */
export function chooseDefaultEdits(
  skia: Skia,
  sourceBytes: Uint8Array,
  origin: ImageOrigin,
): PageEdits {
  if (origin === 'pdf') return IDENTITY_EDITS;
  return runWithSkia(skia, (scope) => {
    const image = decodeImage(scope, sourceBytes);
    const corners = detectCrop(scope, image);
    const isPhoto =
      origin === 'camera' || (corners !== null && !isScanOrScreenshot(scope, image, corners));
    if (!isPhoto) return IDENTITY_EDITS;
    return { corners: corners ?? FULL_FRAME_CORNERS, rotation: 0, filter: 'enhanced' };
  });
}
