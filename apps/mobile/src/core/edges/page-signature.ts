import { getHomography } from '../geometry/homography';
import { scaleCorners } from '../geometry/quadrilateral';
import type { Quadrilateral } from '../geometry/shapes';
import type { LumaImage } from './luma-image';

const SIGNATURE_SIDE = 20;
/** One more cell on each side gives every cell of the signature four neighbours. */
const GRID_SIDE = SIGNATURE_SIDE + 2;
/** The grid is inset by this many cells, so that inexact corners add no background to it. */
const GRID_MARGIN = 1;
const SAMPLES_PER_CELL_SIDE = 4;
/** The energy of sensor noise on a blank page. It makes two blank pages match. */
const NOISE_ENERGY = 0.5 * SIGNATURE_SIDE ** 2;
const MIN_SAME_PAGE_CORRELATION = 0.6;

/** A coarse map of a page's print, independent of perspective and lighting, in row-major order. */
export type PageSignature = readonly number[];

/** Returns the mean luma of each cell of a square grid laid over the page. */
function sampleGrid(image: LumaImage, corners: Quadrilateral): Float32Array {
  'worklet';
  const { pixels, bytesPerRow } = image;
  const pageSide = GRID_SIDE + 2 * GRID_MARGIN;
  const [a, b, c, d, e, f, g, h] = getHomography(
    { width: pageSide, height: pageSide },
    scaleCorners(corners, image),
  );
  const step = 1 / SAMPLES_PER_CELL_SIDE;
  const grid = new Float32Array(GRID_SIDE ** 2);
  for (let v = GRID_MARGIN + step / 2; v < GRID_MARGIN + GRID_SIDE; v += step) {
    const rowStart = ((v | 0) - GRID_MARGIN) * GRID_SIDE - GRID_MARGIN;
    for (let u = GRID_MARGIN + step / 2; u < GRID_MARGIN + GRID_SIDE; u += step) {
      const depth = g * u + h * v + 1;
      const x = ((a * u + b * v + c) / depth) | 0;
      const y = ((d * u + e * v + f) / depth) | 0;
      grid[rowStart + (u | 0)]! += pixels[y * bytesPerRow + x]! * step * step;
    }
  }
  return grid;
}

/** Returns how much each cell inside `corners` (fractions of `image`) differs from its neighbours. */
export function computePageSignature(image: LumaImage, corners: Quadrilateral): PageSignature {
  'worklet';
  const grid = sampleGrid(image, corners);
  const signature: number[] = [];
  for (let row = 1; row <= SIGNATURE_SIDE; row++) {
    for (let column = 1; column <= SIGNATURE_SIDE; column++) {
      const cell = row * GRID_SIDE + column;
      const neighborSum =
        grid[cell - 1]! + grid[cell + 1]! + grid[cell - GRID_SIDE]! + grid[cell + GRID_SIDE]!;
      signature.push(grid[cell]! - neighborSum / 4);
    }
  }
  return signature;
}

function rotateSignature(signature: PageSignature): PageSignature {
  return signature.map((_value, index) => {
    const column = index % SIGNATURE_SIDE;
    const row = (index - column) / SIGNATURE_SIDE;
    return signature[(SIGNATURE_SIDE - 1 - column) * SIGNATURE_SIDE + row]!;
  });
}

export function getCorrelation(first: PageSignature, second: PageSignature): number {
  let product = NOISE_ENERGY;
  let firstEnergy = NOISE_ENERGY;
  let secondEnergy = NOISE_ENERGY;
  for (let index = 0; index < first.length; index++) {
    const firstValue = first[index]!;
    const secondValue = second[index]!;
    product += firstValue * secondValue;
    firstEnergy += firstValue * firstValue;
    secondEnergy += secondValue * secondValue;
  }
  return product / Math.sqrt(firstEnergy * secondEnergy);
}

/** Returns whether one of `knownSignatures` shows the same page as `signature`, in any orientation. */
export function includesPage(
  knownSignatures: readonly PageSignature[],
  signature: PageSignature,
): boolean {
  let rotated = signature;
  for (let quarterTurnCount = 0; quarterTurnCount < 4; quarterTurnCount++) {
    if (
      knownSignatures.some((known) => getCorrelation(known, rotated) >= MIN_SAME_PAGE_CORRELATION)
    )
      return true;
    rotated = rotateSignature(rotated);
  }
  return false;
}
