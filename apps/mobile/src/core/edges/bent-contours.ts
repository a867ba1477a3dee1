import type { Size } from '../geometry/shapes';
import { getVisibleSupport, type Bend, type Contour } from './contours';
import { getNormalCosine, getPositionOnLine, intersectLines } from './line';

/** A bend of 30°. */
const MIN_BEND_COSINE = 0.87;
/** The length on each side of a bend that must be an edge, in fractions of the image's long side. */
const ARM_LENGTH_FRACTION = 0.12;
const MIN_ARM_SUPPORT = 0.45;
const MIN_BEND_GAIN = 0.2;
const MAX_BENT_CONTOUR_COUNT = 8;

interface BendCandidate {
  readonly first: Contour;
  readonly second: Contour;
  readonly bend: Bend;
  /** How much better the edge follows the bend than either straight line. */
  readonly gain: number;
}

/** Returns the bend at which the edge along `first` ends and the edge along `second` begins, if any. */
function findBend(first: Contour, second: Contour, { width, height }: Size): BendCandidate | null {
  'worklet';
  if (getNormalCosine(first.line, second.line) < MIN_BEND_COSINE) return null;
  const point = intersectLines(first.line, second.line);
  const isInFrame = Math.abs(point.x) < width / 2 && Math.abs(point.y) < height / 2;
  if (!isInFrame) return null;

  const armLength = Math.round(Math.max(width, height) * ARM_LENGTH_FRACTION);
  const position = Math.round(getPositionOnLine(first.line, point));
  const secondPosition = Math.round(getPositionOnLine(second.line, point));
  const supportBefore = getVisibleSupport(first, position - armLength, position);
  const supportAfter = getVisibleSupport(second, secondPosition, secondPosition + armLength);
  if (Math.min(supportBefore, supportAfter) < MIN_ARM_SUPPORT) return null;
  const straightSupport =
    getVisibleSupport(first, position, position + armLength) +
    getVisibleSupport(second, secondPosition - armLength, secondPosition);
  const gain = (supportBefore + supportAfter - straightSupport) / 2;
  if (gain < MIN_BEND_GAIN) return null;
  const bend = {
    x: point.x,
    y: point.y,
    line: second.line,
    position,
    positionOffset: position - secondPosition,
  };
  return { first, second, bend, gain };
}

function joinContours({ first, second, bend }: BendCandidate): Contour {
  'worklet';
  const cumulativeSupport = first.cumulativeSupport.slice();
  const lastIndex = cumulativeSupport.length - 1;
  const bendIndex = lastIndex / 2 + bend.position;
  const supportOffset =
    cumulativeSupport[bendIndex]! - second.cumulativeSupport[bendIndex - bend.positionOffset]!;
  for (let index = bendIndex + 1; index <= lastIndex; index++) {
    cumulativeSupport[index] =
      second.cumulativeSupport[Math.min(lastIndex, index - bend.positionOffset)]! + supportOffset;
  }
  return {
    line: first.line,
    bend,
    isBorder: false,
    cumulativeSupport,
    visibleStart: first.visibleStart,
    visibleEnd: second.visibleEnd + bend.positionOffset,
    foldPositions: [],
  };
}

/**
 * Returns a contour for each pair of straight `contours` that meet at a shallow angle, as on a folded
 * page, and adds the bend to the `foldPositions` of both.
 */
export function findBentContours(contours: readonly Contour[], size: Size): Contour[] {
  'worklet';
  const candidates: BendCandidate[] = [];
  for (const first of contours) {
    for (const second of contours) {
      const candidate = first === second ? null : findBend(first, second, size);
      if (candidate !== null) candidates.push(candidate);
    }
  }
  const bestCandidates = candidates
    .sort((left, right) => right.gain - left.gain)
    .slice(0, MAX_BENT_CONTOUR_COUNT);
  for (const { first, second, bend } of bestCandidates) {
    first.foldPositions.push(bend.position);
    second.foldPositions.push(bend.position - bend.positionOffset);
  }
  return bestCandidates.map(joinContours);
}
