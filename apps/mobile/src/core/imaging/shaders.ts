import type { SkImage, SkPaint, SkShader } from '@shopify/react-native-skia';

import { getHomography, invertHomography, type Homography } from '../geometry/homography';
import { getRectifiedSize } from '../geometry/page-size';
import { scaleCorners } from '../geometry/quadrilateral';
import type { Quadrilateral, Size } from '../geometry/shapes';
import { getLongEdge, scaleSize } from './image-size';
import { getImageSize, resizeImage } from './images';
import {
  BLEND_MODE_SOURCE,
  FILTER_MODE_LINEAR,
  MIPMAP_MODE_NONE,
  TILE_MODE_CLAMP,
} from './skia-constants';
import type { SkiaScope } from './skia-scope';

/** Below this scale bilinear sampling skips pixels, and Skia uses no mipmaps under a perspective. */
const MIN_BILINEAR_SCALE = 0.5;

export function createImageShader(
  scope: SkiaScope,
  image: SkImage,
  transform: Homography,
): SkShader {
  const matrix = scope.track(scope.skia.Matrix(transform));
  return scope.track(
    image.makeShaderOptions(
      TILE_MODE_CLAMP,
      TILE_MODE_CLAMP,
      FILTER_MODE_LINEAR,
      MIPMAP_MODE_NONE,
      matrix,
    ),
  );
}

/** Returns a shader that maps the area of `source` inside `corners` onto the rectangle of `size`. */
export function createPerspectiveShader(
  scope: SkiaScope,
  source: SkImage,
  corners: Quadrilateral,
  size: Size,
): SkShader {
  const sourceSize = getImageSize(source);
  const scale = getLongEdge(size) / getLongEdge(getRectifiedSize(corners, sourceSize));
  const image =
    scale < MIN_BILINEAR_SCALE ? resizeImage(scope, source, scaleSize(sourceSize, scale)) : source;
  const homography = getHomography(size, scaleCorners(corners, getImageSize(image)));
  return createImageShader(scope, image, invertHomography(homography));
}

/** `shader` must be opaque. */
export function createShaderPaint(scope: SkiaScope, shader: SkShader): SkPaint {
  const paint = scope.track(scope.skia.Paint());
  paint.setShader(shader);
  paint.setBlendMode(BLEND_MODE_SOURCE);
  return paint;
}
