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
 * Returns an unpadded copy whose long side is `longSidePx`. Each pixel is the mean of 3 × 3
 * samples, so the cost does not depend on the size of `image`.
 */
export function resizeLuma(image: LumaImage, longSidePx: number): LumaImage {
  'worklet';
  const { pixels: source, bytesPerRow } = image;
  const scale = longSidePx / Math.max(image.width, image.height);
  const width = Math.max(1, Math.round(image.width * scale));
  const height = Math.max(1, Math.round(image.height * scale));
  const columns = getSampleIndices(image.width, width * 3);
  const rows = getSampleIndices(image.height, height * 3);
  const pixels = new Uint8Array(width * height);
  for (let y = 0, index = 0; y < height; y++) {
    const top = rows[y * 3]! * bytesPerRow;
    const middle = rows[y * 3 + 1]! * bytesPerRow;
    const bottom = rows[y * 3 + 2]! * bytesPerRow;
    for (let sample = 0; sample < width * 3; sample += 3, index++) {
      const left = columns[sample]!;
      const center = columns[sample + 1]!;
      const right = columns[sample + 2]!;
      const topSum = source[top + left]! + source[top + center]! + source[top + right]!;
      const middleSum = source[middle + left]! + source[middle + center]! + source[middle + right]!;
      const bottomSum = source[bottom + left]! + source[bottom + center]! + source[bottom + right]!;
      pixels[index] = (topSum + middleSum + bottomSum + 4) / 9;
    }
  }
  return { pixels, width, height, bytesPerRow: width };
}
