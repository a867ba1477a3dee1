import type { SkImage } from '@shopify/react-native-skia';

import { getHomography, invertHomography } from '../geometry/homography';
import { getRectifiedSize } from '../geometry/page-size';
import { getMaxCornerDistance, scaleCorners } from '../geometry/quadrilateral';
import { FULL_FRAME_CORNERS, type Quadrilateral } from '../geometry/shapes';
import { fitSize, getLongEdge, scaleSize } from './image-size';
import { drawImage, getImageSize, resizeImage } from './images';
import {
  BLEND_MODE_SOURCE,
  FILTER_MODE_LINEAR,
  MIPMAP_MODE_NONE,
  TILE_MODE_CLAMP,
} from './skia-constants';
import type { SkiaScope } from './skia-scope';

/** Below this scale bilinear sampling skips pixels, and Skia uses no mipmaps under a perspective. */
const MIN_BILINEAR_SCALE = 0.6;

/** Returns the area of `source` inside `corners` as seen from straight above, at its true aspect ratio. */
export function correctPerspective(
  scope: SkiaScope,
  source: SkImage,
  corners: Quadrilateral,
  maxLongEdgePx: number,
): SkImage {
  const sourceSize = getImageSize(source);
  const fullSize = getRectifiedSize(corners, sourceSize);
  const size = fitSize(fullSize, maxLongEdgePx);
  const scale = getLongEdge(size) / getLongEdge(fullSize);
  if (getMaxCornerDistance(corners, FULL_FRAME_CORNERS) === 0) {
    return scale === 1 ? source : resizeImage(scope, source, size);
  }

  const image =
    scale < MIN_BILINEAR_SCALE ? resizeImage(scope, source, scaleSize(sourceSize, scale)) : source;
  const homography = getHomography(size, scaleCorners(corners, getImageSize(image)));
  const shader = image.makeShaderOptions(
    TILE_MODE_CLAMP,
    TILE_MODE_CLAMP,
    FILTER_MODE_LINEAR,
    MIPMAP_MODE_NONE,
    scope.track(scope.skia.Matrix(invertHomography(homography))),
  );
  const paint = scope.track(scope.skia.Paint());
  paint.setShader(scope.track(shader));
  paint.setBlendMode(BLEND_MODE_SOURCE);
  return drawImage(scope, size, (canvas) => canvas.drawPaint(paint));
}
