import type { LumaImage } from './luma-image';

/** Replaces each pixel with the maximum of itself and its two neighbours at `stride`. */
function dilatePixels(source: Uint8Array, stride: number): Uint8Array {
  'worklet';
  const output = source.slice();
  for (let index = stride, end = source.length - stride; index < end; index++) {
    const previous = source[index - stride]!;
    const next = source[index + stride]!;
    const neighbor = previous > next ? previous : next;
    if (neighbor > source[index]!) output[index] = neighbor;
  }
  return output;
}

/** Replaces each pixel with the minimum of itself and its two neighbours at `stride`. */
function erodePixels(source: Uint8Array, stride: number): Uint8Array {
  'worklet';
  const output = source.slice();
  for (let index = stride, end = source.length - stride; index < end; index++) {
    const previous = source[index - stride]!;
    const next = source[index + stride]!;
    const neighbor = previous < next ? previous : next;
    if (neighbor < source[index]!) output[index] = neighbor;
  }
  return output;
}

/** The horizontal passes wrap around row ends, so this many columns on each side are invalid. */
export const CLOSING_MARGIN_PX = 2;

/** Applies a 3 × 3 closing to an unpadded image. It erases thin dark strokes, such as text, and keeps steps. */
export function applyClosing(image: LumaImage): LumaImage {
  'worklet';
  const { pixels, width, height } = image;
  const dilated = dilatePixels(dilatePixels(pixels, 1), width);
  return { pixels: erodePixels(erodePixels(dilated, 1), width), width, height, bytesPerRow: width };
}
