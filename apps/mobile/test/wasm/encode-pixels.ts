import type { Size } from '../../src/core/geometry/shapes';
import { createImageFromRgbaPixels, encodeJpeg } from '../../src/core/imaging/images';
import { runWithSkia } from '../../src/core/imaging/skia-scope';
import type { Skia } from '../../src/core/ports/skia';

const JPEG_QUALITY = 98;

/** Encodes RGBA pixels as a nearly lossless JPEG. The alpha channel is ignored. */
export function encodeRgbaPixels(skia: Skia, pixels: Uint8Array, size: Size): Uint8Array {
  return runWithSkia(
    skia,
    (scope) => encodeJpeg(createImageFromRgbaPixels(scope, pixels, size), JPEG_QUALITY).bytes,
  );
}
