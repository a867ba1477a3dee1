import type { LumaImage } from './luma-image';

/** Masks for `filterRows`. */
const KEEP_MAXIMUM = 0;
const KEEP_MINIMUM = ~0;

/**
 * Replaces each pixel with the maximum or minimum of itself and its neighbours in the row, and
 * transposes the image, so that a second call filters the columns.
 *
 * `difference >> 31` has every bit set if the difference is negative. It selects without a branch,
 * which the processor would mispredict on every other pixel of a noisy frame.
 */
function filterRows(
  { pixels: source, width, height, bytesPerRow }: LumaImage,
  mask: number,
): LumaImage {
  'worklet';
  const pixels = new Uint8Array(width * height);
  for (let row = 0; row < height; row++) {
    const start = row * bytesPerRow;
    let current = source[start]!;
    let previousPair = current;
    let target = row;
    for (let index = start + 1, end = start + width; index < end; index++, target += height) {
      const next = source[index]!;
      let difference = current - next;
      const pair = current - (difference & ((difference >> 31) ^ mask));
      difference = pair - previousPair;
      pixels[target] = pair - (difference & ((difference >> 31) ^ mask));
      previousPair = pair;
      current = next;
    }
    pixels[target] = previousPair;
  }
  return { pixels, width: height, height: width, bytesPerRow: height };
}

/** Applies a 3 × 3 closing, which erases thin dark strokes, such as text, and keeps steps. */
export function applyClosing(image: LumaImage): LumaImage {
  'worklet';
  const dilated = filterRows(filterRows(image, KEEP_MAXIMUM), KEEP_MAXIMUM);
  return filterRows(filterRows(dilated, KEEP_MINIMUM), KEEP_MINIMUM);
}
