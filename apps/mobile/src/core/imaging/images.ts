import type { SkCanvas, SkData, SkImage, SkPaint } from '@shopify/react-native-skia';

import type { Rotation } from '../documents/page';
import type { Size } from '../geometry/shapes';
import { rotateSize } from './image-size';
import {
  ALPHA_TYPE_UNPREMULTIPLIED,
  COLOR_TYPE_RGBA,
  FILTER_MODE_LINEAR,
  IMAGE_FORMAT_JPEG,
  MIPMAP_MODE_NEAREST,
} from './skia-constants';
import type { SkiaScope } from './skia-scope';

const DEFAULT_JPEG_QUALITY = 85;
export const WHITE = Float32Array.of(1, 1, 1, 1);
const RGBA_FORMAT = { colorType: COLOR_TYPE_RGBA, alphaType: ALPHA_TYPE_UNPREMULTIPLIED };
export const RGBA_CHANNEL_COUNT = 4;

/** A JPEG without metadata, and its size in pixels. */
export interface EncodedImage extends Size {
  readonly bytes: Uint8Array;
}

export class ImageDecodeError extends Error {
  override readonly name = 'ImageDecodeError';

  constructor(byteCount: number) {
    super(`Skia cannot decode the image of ${byteCount} bytes`);
  }
}

function createData(scope: SkiaScope, bytes: Uint8Array): SkData {
  // Native Data.fromBytes copies the whole underlying buffer and ignores the view's offset and length.
  const isWholeBuffer = bytes.byteLength === bytes.buffer.byteLength;
  return scope.track(scope.skia.Data.fromBytes(isWholeBuffer ? bytes : new Uint8Array(bytes)));
}

export function getImageSize(image: SkImage): Size {
  return { width: image.width(), height: image.height() };
}

/** Decodes JPEG, PNG or WebP bytes and applies their EXIF orientation. */
export function decodeImage(scope: SkiaScope, bytes: Uint8Array): SkImage {
  const image = scope.skia.Image.MakeImageFromEncoded(createData(scope, bytes));
  if (image === null) throw new ImageDecodeError(bytes.length);
  return scope.track(image);
}

export function encodeJpeg(image: SkImage, quality = DEFAULT_JPEG_QUALITY): EncodedImage {
  return { ...getImageSize(image), bytes: image.encodeToBytes(IMAGE_FORMAT_JPEG, quality) };
}

export function createImageFromRgbaPixels(
  scope: SkiaScope,
  pixels: Uint8Array,
  { width, height }: Size,
): SkImage {
  const image = scope.skia.Image.MakeImage(
    { width, height, ...RGBA_FORMAT },
    createData(scope, pixels),
    width * RGBA_CHANNEL_COUNT,
  );
  if (image === null) throw new Error(`Skia cannot create an image of ${width} x ${height} pixels`);
  return scope.track(image);
}

/** Returns the RGBA values of the top left pixel, or `null` if the image cannot be decoded. */
export function readFirstPixel(image: SkImage): Uint8Array | Float32Array | null {
  return image.readPixels(0, 0, { width: 1, height: 1, ...RGBA_FORMAT });
}

export function readRgbaPixels(image: SkImage): Uint8Array {
  const pixels = image.readPixels(0, 0, { ...getImageSize(image), ...RGBA_FORMAT });
  if (pixels === null) throw new Error('Skia cannot read the pixels of the image');
  return new Uint8Array(pixels.buffer, pixels.byteOffset, pixels.byteLength);
}

/**
 * Returns what `drawContent` draws on a white surface. The surface is in CPU memory: it has no texture
 * size limit, and iOS forbids GPU work while an app is in the background.
 */
export function drawImage(
  scope: SkiaScope,
  { width, height }: Size,
  drawContent: (canvas: SkCanvas) => void,
): SkImage {
  const surface = scope.skia.Surface.Make(width, height);
  if (surface === null)
    throw new Error(`Skia cannot create a surface of ${width} x ${height} pixels`);
  try {
    const canvas = surface.getCanvas();
    canvas.clear(WHITE);
    drawContent(canvas);
    return scope.track(surface.makeImageSnapshot());
  } finally {
    surface.dispose();
  }
}

/** Draws the whole of `image` from the canvas's origin, stretched to `size`. */
export function drawScaledImage(
  canvas: SkCanvas,
  image: SkImage,
  { width, height }: Size,
  paint: SkPaint | null = null,
): void {
  canvas.drawImageRectOptions(
    image,
    { x: 0, y: 0, ...getImageSize(image) },
    { x: 0, y: 0, width, height },
    FILTER_MODE_LINEAR,
    MIPMAP_MODE_NEAREST,
    paint,
  );
}

/** Returns `image` at `size`, on white. */
export function resizeImage(scope: SkiaScope, image: SkImage, size: Size): SkImage {
  return drawImage(scope, size, (canvas) => drawScaledImage(canvas, image, size));
}

/** Returns what `drawContent` draws on a white surface of `size`, rotated by `rotation`. */
export function drawRotatedImage(
  scope: SkiaScope,
  size: Size,
  rotation: Rotation,
  drawContent: (canvas: SkCanvas) => void,
): SkImage {
  const rotatedSize = rotateSize(size, rotation);
  return drawImage(scope, rotatedSize, (canvas) => {
    canvas.translate(rotatedSize.width / 2, rotatedSize.height / 2);
    canvas.rotate(rotation, 0, 0);
    canvas.translate(-size.width / 2, -size.height / 2);
    drawContent(canvas);
  });
}
