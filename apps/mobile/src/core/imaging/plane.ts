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
  const channels = mapChannels([size, size, size], (channelSize) => createPlane(channelSize));
  const [{ values: red }, { values: green }, { values: blue }] = channels;
  for (let index = 0, pixelCount = red.length; index < pixelCount; index++) {
    const offset = 4 * index;
    red[index] = rgbaPixels[offset]!;
    green[index] = rgbaPixels[offset + 1]!;
    blue[index] = rgbaPixels[offset + 2]!;
  }
  return channels;
}

export function computeLuma([red, { values: green }, { values: blue }]: Rgb<Plane>): Plane {
  const [redWeight, greenWeight, blueWeight] = mapChannels(LUMA_WEIGHTS, (weight) =>
    Math.round(256 * weight),
  );
  return mapPlane(
    red,
    (value, index) =>
      (redWeight * value + greenWeight * green[index]! + blueWeight * blue[index]! + 128) >> 8,
  );
}

/** Returns the smallest value that at least `fraction` of `values` do not exceed. */
export function getPercentile(values: Uint8ClampedArray, fraction: number): number {
  const histogram = new Uint32Array(256);
  const valueCount = values.length;
  for (let index = 0; index < valueCount; index++) histogram[values[index]!]!++;
  let cumulativeCount = 0;
  return histogram.findIndex((count) => {
    cumulativeCount += count;
    return cumulativeCount >= fraction * valueCount;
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

/** Returns a copy of `plane` in which the square of each cell under `cellMask` has that cell's value. */
export function fillCells(plane: Plane, cells: Plane, cellMask: Plane, cellSizePx: number): Plane {
  const { width, height } = plane;
  const values = plane.values.slice();
  cells.values.forEach((value, cellIndex) => {
    if (cellMask.values[cellIndex] === 0) return;
    const left = (cellIndex % cells.width) * cellSizePx;
    const top = Math.floor(cellIndex / cells.width) * cellSizePx;
    const right = Math.min(width, left + cellSizePx);
    const bottom = Math.min(height, top + cellSizePx);
    for (let y = top; y < bottom; y++) values.fill(value, y * width + left, y * width + right);
  });
  return { ...plane, values };
}
