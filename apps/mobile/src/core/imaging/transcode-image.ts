import type { Rotation } from '../documents/page';
import type { Skia } from '../ports/skia';
import { fitSize } from './image-size';
import {
  decodeImage,
  drawRotatedImage,
  drawScaledImage,
  encodeJpeg,
  getImageSize,
  ImageDecodeError,
  readFirstPixel,
  type EncodedImage,
} from './images';
import { runWithSkia } from './skia-scope';

interface TranscodeOptions {
  readonly maxLongEdgePx: number;
  /** From 1 to 100. */
  readonly quality?: number;
  /** Applied after the EXIF orientation. */
  readonly rotation?: Rotation;
}

/** Converts JPEG, PNG or WebP bytes to an upright JPEG on white, without metadata. */
export function transcodeImage(
  skia: Skia,
  bytes: Uint8Array,
  { maxLongEdgePx, quality, rotation = 0 }: TranscodeOptions,
): EncodedImage {
  return runWithSkia(skia, (scope) => {
    const image = decodeImage(scope, bytes);
    const size = fitSize(getImageSize(image), maxLongEdgePx);
    const output = drawRotatedImage(scope, size, rotation, (canvas) =>
      drawScaledImage(canvas, image, size),
    );
    // Native Skia decodes while it draws, and leaves the surface white if that fails. A read reports the
    // failure, but can decode the whole image again.
    const isPossiblyBlank = readFirstPixel(output)?.[0] === 255;
    if (isPossiblyBlank && readFirstPixel(image) === null) throw new ImageDecodeError(bytes.length);
    return encodeJpeg(output, quality);
  });
}
