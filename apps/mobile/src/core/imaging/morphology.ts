import { createPlane, type Plane } from './plane';

const DILATION_MASK = 0;
/** XOR with 255 reverses the order of 8-bit values, which turns a maximum into a minimum. */
const EROSION_MASK = 255;

/**
 * Takes the extreme value within `radiusPx` along each row. The result is transposed, so a second call
 * filters the columns and restores the orientation.
 */
function filterRows({ values, width, height }: Plane, radiusPx: number, mask: number): Plane {
  const output = createPlane({ width: height, height: width });
  const outputValues = output.values;
  for (let y = 0; y < height; y++) {
    const rowStart = y * width;
    const rowEnd = rowStart + width - 1;
    let maxValue = -1;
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
        maxValue = -1;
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
  return output;
}

export function dilatePlane(plane: Plane, radiusPx: number): Plane {
  return filterRows(filterRows(plane, radiusPx, DILATION_MASK), radiusPx, DILATION_MASK);
}

export function erodePlane(plane: Plane, radiusPx: number): Plane {
  return filterRows(filterRows(plane, radiusPx, EROSION_MASK), radiusPx, EROSION_MASK);
}

/** Erases dark strokes up to twice `radiusPx` wide. The edges of larger areas stay where they are. */
export function closePlane(plane: Plane, radiusPx: number): Plane {
  return erodePlane(dilatePlane(plane, radiusPx), radiusPx);
}
