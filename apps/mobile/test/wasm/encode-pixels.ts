import {
  AlphaType,
  ColorType,
  ImageFormat,
} from '@shopify/react-native-skia/lib/commonjs/skia/types';

import type { Size } from '../../src/core/geometry/shapes';
import type { Skia } from '../../src/core/ports/skia';

const JPEG_QUALITY = 98;

/** Encodes opaque RGBA pixels as a nearly lossless JPEG. */
export function encodeRgbaPixels(
  skia: Skia,
  pixels: Uint8Array,
  { width, height }: Size,
): Uint8Array {
  const imageInfo = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Opaque };
  const image = skia.Image.MakeImage(imageInfo, skia.Data.fromBytes(pixels), width * 4);
  if (image === null) throw new Error(`Skia cannot create an image of ${width} x ${height} pixels`);
  try {
    return image.encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY);
  } finally {
    image.dispose();
  }
}
