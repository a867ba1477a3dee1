import type { Size } from '../geometry/shapes';
import type { LumaImage } from './luma-image';

const DEGREES_PER_RADIAN = 180 / Math.PI;
/** The Sobel response to a step of one luma level. */
const SOBEL_GAIN = 4;
const MIN_CONTRAST = 3;
/** The contrast that weighs 0.5. It is low, so a faint page edge counts almost as much as clutter. */
const HALF_WEIGHT_CONTRAST = 5;

/** No edges are reported this close to the border, where the filters lack neighbours. */
export const EDGE_MARGIN_PX = 2;

/** Edges that are one pixel thin. `weights` and `directions` have one entry per pixel. */
export interface EdgeMap extends Size {
  /** 0 where there is no edge, and approaching 1 with contrast. */
  readonly weights: Float32Array;
  /** The direction towards the brighter side, in whole degrees clockwise from the x axis, from 180 to 540. */
  readonly directions: Int16Array;
  /** The indices of the pixels with a weight. */
  readonly edgeIndices: readonly number[];
}

interface Gradients {
  readonly horizontal: Int16Array;
  readonly vertical: Int16Array;
  readonly squaredMagnitudes: Int32Array;
}

function computeSobelGradients({ pixels, width }: LumaImage): Gradients {
  'worklet';
  const horizontal = new Int16Array(pixels.length);
  const vertical = new Int16Array(pixels.length);
  const squaredMagnitudes = new Int32Array(pixels.length);
  for (let index = width + 1, end = pixels.length - width - 1; index < end; index++) {
    const above = index - width;
    const below = index + width;
    const falling = pixels[below + 1]! - pixels[above - 1]!;
    const rising = pixels[above + 1]! - pixels[below - 1]!;
    const x = falling + rising + 2 * (pixels[index + 1]! - pixels[index - 1]!);
    const y = falling - rising + 2 * (pixels[below]! - pixels[above]!);
    horizontal[index] = x;
    vertical[index] = y;
    squaredMagnitudes[index] = x * x + y * y;
  }
  return { horizontal, vertical, squaredMagnitudes };
}

/** Finds the edges of an unpadded image with a Sobel filter and non-maximum suppression. */
export function computeEdgeMap(image: LumaImage): EdgeMap {
  'worklet';
  const { width, height } = image;
  const { horizontal, vertical, squaredMagnitudes } = computeSobelGradients(image);
  const minSquaredMagnitude = (MIN_CONTRAST * SOBEL_GAIN) ** 2;
  const weights = new Float32Array(width * height);
  const directions = new Int16Array(width * height);
  const edgeIndices: number[] = [];
  const margin = EDGE_MARGIN_PX;
  for (let y = margin; y < height - margin; y++) {
    for (let index = y * width + margin, end = (y + 1) * width - margin; index < end; index++) {
      const squaredMagnitude = squaredMagnitudes[index]!;
      if (squaredMagnitude < minSquaredMagnitude) continue;
      const gradientX = horizontal[index]!;
      const gradientY = vertical[index]!;
      const stride = gradientX * gradientX > gradientY * gradientY ? 1 : width;
      if (squaredMagnitude <= squaredMagnitudes[index - stride]!) continue;
      if (squaredMagnitude < squaredMagnitudes[index + stride]!) continue;
      const contrast = Math.sqrt(squaredMagnitude) / SOBEL_GAIN;
      weights[index] = contrast / (contrast + HALF_WEIGHT_CONTRAST);
      directions[index] = (Math.atan2(gradientY, gradientX) * DEGREES_PER_RADIAN + 360.5) | 0;
      edgeIndices.push(index);
    }
  }
  return { width, height, weights, directions, edgeIndices };
}
