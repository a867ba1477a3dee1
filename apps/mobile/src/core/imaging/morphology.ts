import type { Size } from '../geometry/shapes';
import { splitChannels, type Plane, type Rgb } from './plane';

const DILATION_MASK = 0;
/** Inverting every bit reverses the order of integers, which turns a maximum into a minimum. */
const EROSION_MASK = ~0;

interface IntegerPlane extends Size {
  readonly values: Uint8ClampedArray | Int32Array;
}

/**
 * Takes the extreme value within `radiusPx` along each row. The result is transposed, so a second call
 * filters the columns and restores the orientation.
 */
function filterRows<Input extends IntegerPlane>(
  plane: Input,
  radiusPx: number,
  mask: number,
): Input {
  const { values, width, height } = plane;
  const outputValues = values.slice();
  for (let y = 0; y < height; y++) {
    const rowStart = y * width;
    const rowEnd = rowStart + width - 1;
    let maxValue = -Infinity;
    let maxIndex = -Infinity;
    for (
      let center = rowStart, outputIndex = y;
      center <= rowEnd;
      center++, outputIndex += height
    ) {
      const lastIndex = center + radiusPx < rowEnd ? center + radiusPx : rowEnd;
      let index = lastIndex;
      // The window is scanned again only when its maximum has left it.
      if (maxIndex < center - radiusPx) {
        maxValue = -Infinity;
        index = center - radiusPx > rowStart ? center - radiusPx : rowStart;
      }
      for (; index <= lastIndex; index++) {
        const value = values[index]! ^ mask;
        if (value < maxValue) continue;
        maxValue = value;
        maxIndex = index;
      }
      outputValues[outputIndex] = maxValue ^ mask;
    }
  }
  return { ...plane, width: height, height: width, values: outputValues };
}

export function dilatePlane<Input extends IntegerPlane>(plane: Input, radiusPx: number): Input {
  return filterRows(filterRows(plane, radiusPx, DILATION_MASK), radiusPx, DILATION_MASK);
}

export function erodePlane<Input extends IntegerPlane>(plane: Input, radiusPx: number): Input {
  return filterRows(filterRows(plane, radiusPx, EROSION_MASK), radiusPx, EROSION_MASK);
}

/** Erases dark strokes up to twice `radiusPx` wide. The edges of larger areas stay where they are. */
export function closePlane<Input extends IntegerPlane>(plane: Input, radiusPx: number): Input {
  return erodePlane(dilatePlane(plane, radiusPx), radiusPx);
}

/** Closes all three channels at the cost of one: whole pixels are ordered by their `luma`. */
export function closeChannels(channels: Rgb<Plane>, luma: Plane, radiusPx: number): Rgb<Plane> {
  const [{ values: red }, { values: green }, { values: blue }] = channels;
  const levels = luma.values;
  const pixels = new Int32Array(levels.length);
  for (let index = 0, pixelCount = pixels.length; index < pixelCount; index++) {
    // Little-endian RGBA, with the signed luma in the alpha byte, which is the most significant one.
    pixels[index] =
      ((levels[index]! - 128) << 24) | (blue[index]! << 16) | (green[index]! << 8) | red[index]!;
  }
  const { values } = closePlane({ ...luma, values: pixels }, radiusPx);
  return splitChannels(new Uint8Array(values.buffer), luma);
}
