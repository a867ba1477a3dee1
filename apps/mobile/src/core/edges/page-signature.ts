import { getHomography } from '../geometry/homography';
import { scaleCorners } from '../geometry/quadrilateral';
import type { Quadrilateral } from '../geometry/shapes';
import { sampleLuma, type LumaImage } from './luma-image';
import { applyClosing } from './morphology';

const SIGNATURE_SIDE = 20;
/** One more cell on each side gives every cell of the signature its neighbours. */
const GRID_SIDE = SIGNATURE_SIDE + 2;
/** The grid is inset by this many cells, so that inexact corners add no background to it. */
const GRID_MARGIN = 1;
const SAMPLES_PER_CELL_SIDE = 3;
/** The energy of sensor noise on a blank page. It makes two blank pages match. */
const NOISE_ENERGY = 2 * SIGNATURE_SIDE ** 2;
const MIN_SAME_PAGE_CORRELATION = 0.5;
/** A cell that is this much darker than the paper around it contains print. */
const MIN_PRINT_DARKNESS = 0.03;
/** Print is missing from another page that has less than this fraction of its darkness nearby. */
const MIN_MATCHING_DARKNESS_RATIO = 0.3;
/** A thumb, a crease or glare can change this many cells of the same page. */
const MAX_UNMATCHED_CELL_COUNT = 4;

/** Coarse maps of a page's print, independent of perspective and lighting, in row-major order. */
export interface PageSignature {
  /**
   * The mixed second derivative of the luma. It is zero for lighting gradients, and for the margins and
   * line spacing that all pages of one document share.
   */
  readonly derivatives: Float32Array;
  /** From 0 to 1. It distinguishes sparse pages, whose derivatives a shared letterhead dominates. */
  readonly darkness: Float32Array;
}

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

/** Returns the signature of the page inside `corners`, which are fractions of `image`. */
export function computePageSignature(image: LumaImage, corners: Quadrilateral): PageSignature {
  'worklet';
  const grid = sampleGrid(image, corners);
  const { pixels: paperLevels } = applyClosing({
    pixels: new Uint8Array(grid),
    width: GRID_SIDE,
    height: GRID_SIDE,
    bytesPerRow: GRID_SIDE,
  });
  const derivatives = new Float32Array(SIGNATURE_SIDE ** 2);
  const darkness = new Float32Array(SIGNATURE_SIDE ** 2);
  for (let row = 1, index = 0; row <= SIGNATURE_SIDE; row++) {
    for (let column = 1; column <= SIGNATURE_SIDE; column++, index++) {
      const cell = row * GRID_SIDE + column;
      const above = grid[cell - GRID_SIDE - 1]! - grid[cell - GRID_SIDE + 1]!;
      const below = grid[cell + GRID_SIDE - 1]! - grid[cell + GRID_SIDE + 1]!;
      derivatives[index] = above - below;
      darkness[index] = 1 - Math.floor(grid[cell]!) / Math.max(1, paperLevels[cell]!);
    }
  }
  return { derivatives, darkness };
}

function rotateCells(cells: Float32Array): Float32Array {
  return cells.map((_value, index) => {
    const column = index % SIGNATURE_SIDE;
    const row = (index - column) / SIGNATURE_SIDE;
    return cells[(SIGNATURE_SIDE - 1 - column) * SIGNATURE_SIDE + row]!;
  });
}

/** A quarter turn also negates the mixed derivative. */
function rotateSignature({ derivatives, darkness }: PageSignature): PageSignature {
  return {
    derivatives: rotateCells(derivatives).map((value) => -value),
    darkness: rotateCells(darkness),
  };
}

function getCorrelation(first: Float32Array, second: Float32Array): number {
  let product = NOISE_ENERGY;
  let firstEnergy = NOISE_ENERGY;
  let secondEnergy = NOISE_ENERGY;
  for (let index = 0, cellCount = first.length; index < cellCount; index++) {
    const firstValue = first[index]!;
    const secondValue = second[index]!;
    product += firstValue * secondValue;
    firstEnergy += firstValue * firstValue;
    secondEnergy += secondValue * secondValue;
  }
  return product / Math.sqrt(firstEnergy * secondEnergy);
}

/** Counts the cells that have print in `darkness`, and none within one cell in `otherDarkness`. */
function countUnmatchedCells(darkness: Float32Array, otherDarkness: Float32Array): number {
  return darkness.filter((value, index) => {
    if (value < MIN_PRINT_DARKNESS) return false;
    const column = index % SIGNATURE_SIDE;
    const row = (index - column) / SIGNATURE_SIDE;
    for (let y = Math.max(0, row - 1); y < Math.min(SIGNATURE_SIDE, row + 2); y++) {
      for (let x = Math.max(0, column - 1); x < Math.min(SIGNATURE_SIDE, column + 2); x++) {
        if (otherDarkness[y * SIGNATURE_SIDE + x]! >= MIN_MATCHING_DARKNESS_RATIO * value)
          return false;
      }
    }
    return true;
  }).length;
}

function isSamePage(first: PageSignature, second: PageSignature): boolean {
  if (getCorrelation(first.derivatives, second.derivatives) < MIN_SAME_PAGE_CORRELATION)
    return false;
  const unmatchedCellCount =
    countUnmatchedCells(first.darkness, second.darkness) +
    countUnmatchedCells(second.darkness, first.darkness);
  return unmatchedCellCount <= MAX_UNMATCHED_CELL_COUNT;
}

/** Returns whether one of `knownSignatures` shows the same page as `signature`, in any orientation. */
export function includesPage(
  knownSignatures: readonly PageSignature[],
  signature: PageSignature,
): boolean {
  let rotated = signature;
  for (let quarterTurnCount = 0; quarterTurnCount < 4; quarterTurnCount++) {
    if (knownSignatures.some((known) => isSamePage(known, rotated))) return true;
    rotated = rotateSignature(rotated);
  }
  return false;
}
