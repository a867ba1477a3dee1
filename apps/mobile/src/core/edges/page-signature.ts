import { getHomography } from '../geometry/homography';
import { scaleCorners } from '../geometry/quadrilateral';
import type { Quadrilateral } from '../geometry/shapes';
import { sampleLuma, type LumaImage } from './luma-image';

const SIGNATURE_SIDE = 20;
/** One more cell on each side gives every cell of the signature its neighbours. */
const GRID_SIDE = SIGNATURE_SIDE + 2;
/** The grid is inset by this many cells, so that inexact corners add no background to it. */
const GRID_MARGIN = 1;
const SAMPLES_PER_CELL_SIDE = 3;
/** The energy of sensor noise on a blank page. It makes two blank pages match. */
const NOISE_ENERGY = 2 * SIGNATURE_SIDE ** 2;
const MIN_SAME_PAGE_CORRELATION = 0.5;

/** A coarse map of a page's print, independent of perspective and lighting, in row-major order. */
export type PageSignature = readonly number[];

/** Returns the mean luma of each cell of a square grid laid over the page. */
function sampleGrid(image: LumaImage, corners: Quadrilateral): Float32Array {
  'worklet';
  const pageSide = GRID_SIDE + 2 * GRID_MARGIN;
  const [a, b, c, d, e, f, g, h] = getHomography(
    { width: pageSide, height: pageSide },
    scaleCorners(corners, image),
  );
  const sampleCount = GRID_SIDE * SAMPLES_PER_CELL_SIDE;
  const grid = new Float32Array(GRID_SIDE ** 2);
  for (let row = 0; row < sampleCount; row++) {
    const v = GRID_MARGIN + (row + 0.5) / SAMPLES_PER_CELL_SIDE;
    for (let column = 0; column < sampleCount; column++) {
      const u = GRID_MARGIN + (column + 0.5) / SAMPLES_PER_CELL_SIDE;
      const depth = g * u + h * v + 1;
      const luma = sampleLuma(image, (a * u + b * v + c) / depth, (d * u + e * v + f) / depth);
      grid[((v | 0) - GRID_MARGIN) * GRID_SIDE + (u | 0) - GRID_MARGIN]! +=
        luma / (SAMPLES_PER_CELL_SIDE * SAMPLES_PER_CELL_SIDE);
    }
  }
  return grid;
}

/**
 * Returns the mixed second derivative of the luma inside `corners` (fractions of `image`). It is zero for
 * lighting gradients, and for the margins and line spacing that all pages of one document share.
 */
export function computePageSignature(image: LumaImage, corners: Quadrilateral): PageSignature {
  'worklet';
  const grid = sampleGrid(image, corners);
  const signature: number[] = [];
  for (let row = 1; row <= SIGNATURE_SIDE; row++) {
    for (let column = 1; column <= SIGNATURE_SIDE; column++) {
      const cell = row * GRID_SIDE + column;
      const above = grid[cell - GRID_SIDE - 1]! - grid[cell - GRID_SIDE + 1]!;
      const below = grid[cell + GRID_SIDE - 1]! - grid[cell + GRID_SIDE + 1]!;
      signature.push(above - below);
    }
  }
  return signature;
}

/** A quarter turn also negates the mixed derivative. */
function rotateSignature(signature: PageSignature): PageSignature {
  return signature.map((_value, index) => {
    const column = index % SIGNATURE_SIDE;
    const row = (index - column) / SIGNATURE_SIDE;
    return -signature[(SIGNATURE_SIDE - 1 - column) * SIGNATURE_SIDE + row]!;
  });
}

function getCorrelation(first: PageSignature, second: PageSignature): number {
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
