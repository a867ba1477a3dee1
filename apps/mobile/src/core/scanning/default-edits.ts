import type { SkImage } from '@shopify/react-native-skia';

import type { PageEdits } from '../documents/page';
import { detectImageCorners } from '../edges/detect-image-corners';
import { FULL_FRAME_CORNERS, type Quadrilateral } from '../geometry/shapes';
import { decodeImage } from '../imaging/images';
import { IDENTITY_EDITS } from '../imaging/render-page';
import { runWithSkia, type SkiaScope } from '../imaging/skia-scope';
import type { Skia } from '../ports/skia';

export type ImageOrigin = 'camera' | 'import' | 'pdf';

export function detectCrop(scope: SkiaScope, image: SkImage): Quadrilateral | null {
  return detectImageCorners(scope.skia, image);
}

export function chooseDefaultEdits(
  skia: Skia,
  sourceBytes: Uint8Array,
  origin: ImageOrigin,
): PageEdits {
  if (origin === 'pdf') return IDENTITY_EDITS;
  return runWithSkia(skia, (scope) => {
    const corners = detectCrop(scope, decodeImage(scope, sourceBytes));
    if (corners === null && origin === 'import') return IDENTITY_EDITS;
    return { corners: corners ?? FULL_FRAME_CORNERS, rotation: 0, filter: 'enhanced' };
  });
}
