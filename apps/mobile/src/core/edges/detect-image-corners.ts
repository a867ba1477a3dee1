import type {
  AlphaType,
  ColorType,
  FilterMode,
  MipmapMode,
  SkImage,
} from '@shopify/react-native-skia';

import { isValidCrop } from '../geometry/crop';
import type { Quadrilateral } from '../geometry/shapes';
import type { Skia } from '../ports/skia';
import { DETECTION_LONG_SIDE_PX, detectPageCorners } from './detect-page-corners';
import { convertRgbaToLuma, type LumaImage } from './luma-image';

const LINEAR_FILTER: FilterMode.Linear = 1;
const LINEAR_MIPMAP: MipmapMode.Linear = 2;
const RGBA_8888: ColorType.RGBA_8888 = 4;
const PREMULTIPLIED: AlphaType.Premul = 2;

/** Returns the luma of `image` at the detector's input size. */
export function readDetectionLuma(skia: Skia, image: SkImage): LumaImage {
  const scale = DETECTION_LONG_SIDE_PX / Math.max(image.width(), image.height());
  const width = Math.max(1, Math.round(image.width() * scale));
  const height = Math.max(1, Math.round(image.height() * scale));
  const surface = skia.Surface.Make(width, height);
  if (surface === null)
    throw new Error(`Skia cannot create a surface of ${width} x ${height} pixels`);
  try {
    const canvas = surface.getCanvas();
    canvas.scale(width / image.width(), height / image.height());
    canvas.drawImageOptions(image, 0, 0, LINEAR_FILTER, LINEAR_MIPMAP);
    const rgba = canvas.readPixels(0, 0, {
      width,
      height,
      colorType: RGBA_8888,
      alphaType: PREMULTIPLIED,
    });
    if (rgba === null) throw new Error(`Skia cannot read ${width} x ${height} pixels`);
    return convertRgbaToLuma(rgba, { width, height });
  } finally {
    surface.dispose();
  }
}

/** Returns the page's corners in fractions of the image's size, or `null` if they are no valid crop. */
export function detectImageCorners(skia: Skia, image: SkImage): Quadrilateral | null {
  const corners = detectPageCorners(readDetectionLuma(skia, image));
  const imageSize = { width: image.width(), height: image.height() };
  return corners !== null && isValidCrop(corners, imageSize) ? corners : null;
}
