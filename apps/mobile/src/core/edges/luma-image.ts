import type { Size } from '../geometry/shapes';

/** An 8-bit brightness plane, such as plane 0 of a YUV camera frame. */
export interface LumaImage extends Size {
  readonly pixels: Uint8Array;
  /** At least `width`. Camera buffers pad their rows. */
  readonly bytesPerRow: number;
}

/** Converts unpadded RGBA pixels with the BT.601 weights. */
export function convertRgbaToLuma(rgba: ArrayLike<number>, { width, height }: Size): LumaImage {
  const pixels = new Uint8Array(width * height);
  for (let index = 0, offset = 0; index < pixels.length; index++, offset += 4) {
    pixels[index] = (77 * rgba[offset]! + 150 * rgba[offset + 1]! + 29 * rgba[offset + 2]!) >> 8;
  }
  return { pixels, width, height, bytesPerRow: width };
}

/** Returns the source indices of `sampleCount` samples spread evenly over `sourceLength` pixels. */
function getSampleIndices(sourceLength: number, sampleCount: number): Int32Array {
  'worklet';
  const indices = new Int32Array(sampleCount);
  for (let index = 0; index < sampleCount; index++) {
    indices[index] = ((index + 0.5) * sourceLength) / sampleCount;
  }
  return indices;
}

/**
 * Returns an unpadded copy whose long side is `longSidePx`. Each pixel is the mean of 2 × 2
 * samples, so the cost does not depend on the size of `image`.
 */
export function resizeLuma(image: LumaImage, longSidePx: number): LumaImage {
  'worklet';
  const { pixels: source, bytesPerRow } = image;
  const scale = longSidePx / Math.max(image.width, image.height);
  const width = Math.max(1, Math.round(image.width * scale));
  const height = Math.max(1, Math.round(image.height * scale));
  const columns = getSampleIndices(image.width, width * 2);
  const rows = getSampleIndices(image.height, height * 2);
  const pixels = new Uint8Array(width * height);
  for (let y = 0, index = 0; y < height; y++) {
    const top = rows[y * 2]! * bytesPerRow;
    const bottom = rows[y * 2 + 1]! * bytesPerRow;
    for (let sample = 0; sample < width * 2; sample += 2, index++) {
      const left = columns[sample]!;
      const right = columns[sample + 1]!;
      const topSum = source[top + left]! + source[top + right]!;
      pixels[index] = (topSum + source[bottom + left]! + source[bottom + right]!) >> 2;
    }
  }
  return { pixels, width, height, bytesPerRow: width };
}

/** Like `resizeLuma` with 4 × 4 samples: less aliasing and noise, at five times the cost. */
export function resizeLumaFinely(image: LumaImage, longSidePx: number): LumaImage {
  'worklet';
  return resizeLuma(resizeLuma(image, 2 * longSidePx), longSidePx);
}

/** Interpolates bilinearly between pixel centres. Outside them it repeats the nearest value. */
export function sampleLuma(
  { pixels, width, height, bytesPerRow }: LumaImage,
  x: number,
  y: number,
): number {
  'worklet';
  let column = x > 0.5 ? x - 0.5 : 0;
  let row = y > 0.5 ? y - 0.5 : 0;
  if (column > width - 1) column = width - 1;
  if (row > height - 1) row = height - 1;
  const columnFraction = column - (column | 0);
  const rowFraction = row - (row | 0);
  const topIndex = (row | 0) * bytesPerRow + (column | 0);
  const bottomIndex = rowFraction > 0 ? topIndex + bytesPerRow : topIndex;
  const step = columnFraction > 0 ? 1 : 0;
  const top = pixels[topIndex]! * (1 - columnFraction) + pixels[topIndex + step]! * columnFraction;
  const bottom =
    pixels[bottomIndex]! * (1 - columnFraction) + pixels[bottomIndex + step]! * columnFraction;
  return top + (bottom - top) * rowFraction;
}
