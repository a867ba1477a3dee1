import type { Size } from '../geometry/shapes';

/** One 8-bit channel of a small image, in row-major order. */
export interface Plane extends Size {
  readonly values: Uint8ClampedArray;
}

export type Rgb<Channel> = readonly [Channel, Channel, Channel];

/** BT.601. */
export const LUMA_WEIGHTS: Rgb<number> = [0.299, 0.587, 0.114];

export function mapChannels<Input, Output>(
  [red, green, blue]: Rgb<Input>,
  mapChannel: (channel: Input, channelIndex: 0 | 1 | 2) => Output,
): Rgb<Output> {
  return [mapChannel(red, 0), mapChannel(green, 1), mapChannel(blue, 2)];
}

export function createPlane({ width, height }: Size, value = 0): Plane {
  return { width, height, values: new Uint8ClampedArray(width * height).fill(value) };
}

export function mapPlane(plane: Plane, mapValue: (value: number, index: number) => number): Plane {
  return { ...plane, values: plane.values.map(mapValue) };
}

export function splitChannels(rgbaPixels: Uint8Array, size: Size): Rgb<Plane> {
  return mapChannels([0, 1, 2], (offset) => {
    const plane = createPlane(size);
    const { values } = plane;
    for (let index = 0; index < values.length; index++)
      values[index] = rgbaPixels[4 * index + offset]!;
    return plane;
  });
}

export function computeLuma([red, green, blue]: Rgb<Plane>): Plane {
  const [redWeight, greenWeight, blueWeight] = LUMA_WEIGHTS;
  return mapPlane(
    red,
    (value, index) =>
      redWeight * value + greenWeight * green.values[index]! + blueWeight * blue.values[index]!,
  );
}

/** Returns the smallest value that at least `fraction` of `values` do not exceed. */
export function getPercentile(values: Uint8ClampedArray, fraction: number): number {
  const histogram = new Uint32Array(256);
  for (let index = 0; index < values.length; index++) histogram[values[index]!]!++;
  let cumulativeCount = 0;
  return histogram.findIndex((count) => {
    cumulativeCount += count;
    return cumulativeCount >= fraction * values.length;
  });
}

/** Returns the mean of each square of `cellSizePx`. Cells at the right and bottom can be smaller. */
export function averageCells({ values, width, height }: Plane, cellSizePx: number): Plane {
  const cells = createPlane({
    width: Math.ceil(width / cellSizePx),
    height: Math.ceil(height / cellSizePx),
  });
  return mapPlane(cells, (_value, cellIndex) => {
    const left = (cellIndex % cells.width) * cellSizePx;
    const top = Math.floor(cellIndex / cells.width) * cellSizePx;
    const right = Math.min(width, left + cellSizePx);
    const bottom = Math.min(height, top + cellSizePx);
    let sum = 0;
    for (let y = top; y < bottom; y++) {
      for (let x = left; x < right; x++) sum += values[y * width + x]!;
    }
    return sum / ((right - left) * (bottom - top));
  });
}

/** The inverse of `averageCells`: gives each pixel of `size` the value of its cell. */
export function expandCells(cells: Plane, cellSizePx: number, size: Size): Plane {
  const plane = createPlane(size);
  const { values, width, height } = plane;
  for (let y = 0; y < height; y++) {
    const rowStart = y * width;
    if (y % cellSizePx > 0) {
      values.copyWithin(rowStart, rowStart - width, rowStart);
      continue;
    }
    const cellRowStart = (y / cellSizePx) * cells.width;
    for (let x = 0; x < width; x++) {
      values[rowStart + x] = cells.values[cellRowStart + Math.floor(x / cellSizePx)]!;
    }
  }
  return plane;
}
