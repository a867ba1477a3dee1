import { isConvex, orderCorners } from '../geometry/quadrilateral';
import type { Size } from '../geometry/shapes';
import { buildCornerTable } from './contour-corners';
import type { Contour } from './contours';
import { getNormalCosine } from './line';
import {
  getOutlineCorners,
  measureSide,
  scoreOutline,
  type Outline,
  type Side,
} from './outline-score';

/** Opposite sides within 35°. */
const MIN_OPPOSITE_COSINE = 0.82;
const MIN_SCORE = 0.24;

interface ScoredOutline {
  readonly outline: Outline;
  readonly score: number;
}

function canBeOpposite(first: Contour, second: Contour): boolean {
  'worklet';
  return Math.abs(getNormalCosine(first.line, second.line)) >= MIN_OPPOSITE_COSINE;
}

function reverseSide({ contour, start, end, support }: Side): Side {
  'worklet';
  return { contour, start: end, end: start, support };
}

/** Returns the best convex outline that four of `contours` form, or `null` if none looks like a page. */
export function findBestOutline(contours: readonly Contour[], size: Size): ScoredOutline | null {
  'worklet';
  const cornerTable = buildCornerTable(contours, size);
  const longSidePx = Math.max(size.width, size.height);
  let best: ScoredOutline | null = null;

  function findSide(index: number, fromIndex: number, toIndex: number): Side | null {
    const corners = cornerTable[index]!;
    const start = corners[fromIndex];
    const end = corners[toIndex];
    return start && end ? measureSide(contours[index]!, start, end, longSidePx) : null;
  }

  /** Tries every outline with these opposite contours in which `baseIndex` is the lowest index. */
  function searchBetween(baseIndex: number, oppositeIndex: number): void {
    const links: { index: number; reversedSide: Side }[] = [];
    for (let index = baseIndex + 1; index < contours.length; index++) {
      const side = findSide(index, baseIndex, oppositeIndex);
      if (side === null) continue;
      for (const link of links) {
        if (!canBeOpposite(side.contour, link.reversedSide.contour)) continue;
        const base = findSide(baseIndex, link.index, index);
        const opposite = base && findSide(oppositeIndex, index, link.index);
        if (base === null || opposite === null) continue;
        const outline: Outline = [base, side, opposite, link.reversedSide];
        const score = scoreOutline(outline, size);
        if (
          score > (best?.score ?? MIN_SCORE) &&
          isConvex(orderCorners(getOutlineCorners(outline)))
        ) {
          best = { outline, score };
        }
      }
      links.push({ index, reversedSide: reverseSide(side) });
    }
  }

  for (let baseIndex = 0; baseIndex < contours.length; baseIndex++) {
    for (let oppositeIndex = baseIndex + 1; oppositeIndex < contours.length; oppositeIndex++) {
      if (canBeOpposite(contours[baseIndex]!, contours[oppositeIndex]!))
        searchBetween(baseIndex, oppositeIndex);
    }
  }
  return best;
}
