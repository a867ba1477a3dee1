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

/** Gradients below `MIN_CONTRAST` are left at 0. */
function computeSobelGradients({ pixels, width }: LumaImage): Gradients {
  'worklet';
  const minSquaredMagnitude = (MIN_CONTRAST * SOBEL_GAIN) ** 2;
  const horizontal = new Int16Array(pixels.length);
  const vertical = new Int16Array(pixels.length);
  const squaredMagnitudes = new Int32Array(pixels.length);
  // The filter is separable, so each column's sum and difference are computed once and slide along.
  let leftSum = 0;
  let centerSum = 0;
  let leftDifference = 0;
  let centerDifference = 0;
  for (let index = width - 1, end = pixels.length - width - 1; index < end; index++) {
    const above = pixels[index + 1 - width]!;
    const below = pixels[index + 1 + width]!;
    const rightSum = above + 2 * pixels[index + 1]! + below;
    const rightDifference = below - above;
    const x = rightSum - leftSum;
    const y = leftDifference + 2 * centerDifference + rightDifference;
    leftSum = centerSum;
    centerSum = rightSum;
    leftDifference = centerDifference;
    centerDifference = rightDifference;
    const squaredMagnitude = x * x + y * y;
    if (squaredMagnitude < minSquaredMagnitude) continue;
    horizontal[index] = x;
    vertical[index] = y;
    squaredMagnitudes[index] = squaredMagnitude;
  }
  return { horizontal, vertical, squaredMagnitudes };
}

/** Finds the edges of an unpadded image with a Sobel filter and non-maximum suppression. */
export function computeEdgeMap(image: LumaImage): EdgeMap {
  'worklet';
  const { width, height } = image;
  const { horizontal, vertical, squaredMagnitudes } = computeSobelGradients(image);
  const weights = new Float32Array(width * height);
  const directions = new Int16Array(width * height);
  const edgeIndices: number[] = [];
  const margin = EDGE_MARGIN_PX;
  for (let y = margin; y < height - margin; y++) {
    for (let index = y * width + margin, end = (y + 1) * width - margin; index < end; index++) {
      const squaredMagnitude = squaredMagnitudes[index]!;
      if (squaredMagnitude === 0) continue;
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
