import type { SkImage } from '@shopify/react-native-skia';

import { areEditsEqual, type PageEdits } from '../documents/page';
import { FULL_FRAME_CORNERS } from '../geometry/shapes';
import type { Skia } from '../ports/skia';
import { applyFilter } from './filters';
import { fitSize } from './image-size';
import {
  decodeImage,
  encodeJpeg,
  getImageSize,
  resizeImage,
  rotateImage,
  type EncodedImage,
} from './images';
import { correctPerspective } from './perspective';
import { runWithSkia, type SkiaScope } from './skia-scope';

export const MAX_PAGE_LONG_EDGE_PX = 3000;
const THUMBNAIL_LONG_EDGE_PX = 400;
const THUMBNAIL_QUALITY = 80;

/** The edits that leave a source image as it is. */
export const IDENTITY_EDITS: PageEdits = {
  corners: FULL_FRAME_CORNERS,
  rotation: 0,
  filter: 'original',
};

function applyEdits(
  scope: SkiaScope,
  sourceBytes: Uint8Array,
  edits: PageEdits,
  maxLongEdgePx: number,
): SkImage {
  const source = decodeImage(scope, sourceBytes);
  const page = correctPerspective(scope, source, edits.corners, maxLongEdgePx);
  return rotateImage(scope, applyFilter(scope, page, edits.filter), edits.rotation);
}

export function renderPageImage(
  skia: Skia,
  sourceBytes: Uint8Array,
  edits: PageEdits,
  maxLongEdgePx = MAX_PAGE_LONG_EDGE_PX,
): EncodedImage {
  return runWithSkia(skia, (scope) =>
    encodeJpeg(applyEdits(scope, sourceBytes, edits, maxLongEdgePx)),
  );
}

/** Renders the two images that the vault stores beside a page's source JPEG. */
export function renderPage(
  skia: Skia,
  sourceBytes: Uint8Array,
  edits: PageEdits,
): { image: EncodedImage; thumbnail: EncodedImage } {
  return runWithSkia(skia, (scope) => {
    const page = applyEdits(scope, sourceBytes, edits, MAX_PAGE_LONG_EDGE_PX);
    const size = getImageSize(page);
    const thumbnail = resizeImage(scope, page, fitSize(size, THUMBNAIL_LONG_EDGE_PX));
    return {
      // Encoding an unchanged source again would only lose quality.
      image: areEditsEqual(edits, IDENTITY_EDITS)
        ? { ...size, bytes: sourceBytes }
        : encodeJpeg(page),
      thumbnail: encodeJpeg(thumbnail, THUMBNAIL_QUALITY),
    };
  });
}
