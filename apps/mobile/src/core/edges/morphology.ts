import type { LumaImage } from './luma-image';

/** Masks for `filterPixels`. */
const KEEP_MAXIMUM = 0;
const KEEP_MINIMUM = ~0;

/**
 * Replaces each pixel with the maximum or minimum of itself and its two neighbours at `stride`.
 * `difference >> 31` has every bit set if the difference is negative. It selects without a branch,
 * which the processor would mispredict on every other pixel of a noisy frame.
 */
function filterPixels(source: Uint8Array, stride: number, mask: number): Uint8Array {
  'worklet';
  const output = source.slice();
  for (let index = stride, end = source.length - stride; index < end; index++) {
    let value = source[index]!;
    let difference = value - source[index - stride]!;
    value -= difference & ((difference >> 31) ^ mask);
    difference = value - source[index + stride]!;
    output[index] = value - (difference & ((difference >> 31) ^ mask));
  }
  return output;
}

/**
 * Applies a 3 × 3 closing to an unpadded image. It erases thin dark strokes, such as text, and keeps
 * steps. Rows wrap around, so the outermost pixels are inexact.
 */
export function applyClosing({ pixels, width, height }: LumaImage): LumaImage {
  'worklet';
  const dilated = filterPixels(filterPixels(pixels, 1, KEEP_MAXIMUM), width, KEEP_MAXIMUM);
  const closed = filterPixels(filterPixels(dilated, 1, KEEP_MINIMUM), width, KEEP_MINIMUM);
  return { pixels: closed, width, height, bytesPerRow: width };
}
