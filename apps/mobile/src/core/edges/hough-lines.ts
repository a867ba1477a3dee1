import type { EdgeMap } from './edge-map';
import { fitLine, type Line, type WeightedPoint } from './line';

const ANGLE_STEP_DEGREES = 3;
const ANGLE_BIN_COUNT = 360 / ANGLE_STEP_DEGREES;
const OFFSET_STEP_PX = 2;
const VOTE_SPREAD_BINS = 1;
const INLIER_SPREAD_BINS = 5;
const INLIER_DISTANCE_PX = 1.6;
/** Votes are integers, so that removing them leaves no rounding residue. */
const VOTES_PER_WEIGHT = 64;
const MIN_PEAK_VOTES = 3 * VOTES_PER_WEIGHT;

interface EdgePoint extends WeightedPoint {
  readonly angleBin: number;
}

/** An accumulator with one row for each normal angle and one column for each line offset. */
interface HoughSpace {
  readonly votes: Int32Array;
  /** An upper bound of each row's maximum, which lets the peak search skip most rows. */
  readonly rowBounds: Int32Array;
  readonly columnCount: number;
  readonly cosines: readonly number[];
  readonly sines: readonly number[];
}

function createHoughSpace({ width, height }: EdgeMap): HoughSpace {
  'worklet';
  const columnCount = 2 * Math.ceil(Math.hypot(width, height) / 2 / OFFSET_STEP_PX);
  const angles = Array.from(
    { length: ANGLE_BIN_COUNT },
    (_, bin) => (bin * 2 * Math.PI) / ANGLE_BIN_COUNT,
  );
  return {
    votes: new Int32Array(ANGLE_BIN_COUNT * columnCount),
    rowBounds: new Int32Array(ANGLE_BIN_COUNT),
    columnCount,
    cosines: angles.map((angle) => Math.cos(angle)),
    sines: angles.map((angle) => Math.sin(angle)),
  };
}

/** Returns the edge pixels of each angle bin, relative to the image's centre. */
function groupEdgePoints({
  width,
  height,
  weights,
  directions,
  edgeIndices,
}: EdgeMap): EdgePoint[][] {
  'worklet';
  const groups = Array.from({ length: ANGLE_BIN_COUNT }, (): EdgePoint[] => []);
  for (const index of edgeIndices) {
    const angleBin = Math.round(directions[index]! / ANGLE_STEP_DEGREES) % ANGLE_BIN_COUNT;
    const column = index % width;
    const x = column + 0.5 - width / 2;
    const y = (index - column) / width + 0.5 - height / 2;
    groups[angleBin]!.push({ x, y, weight: weights[index]!, angleBin });
  }
  return groups;
}

/** Adds (`sign` 1) or removes (`sign` -1) the votes of `point` for the lines near its direction. */
function castVotes(space: HoughSpace, point: EdgePoint, sign: 1 | -1): void {
  'worklet';
  const { votes, rowBounds, columnCount, cosines, sines } = space;
  const x = point.x / OFFSET_STEP_PX;
  const y = point.y / OFFSET_STEP_PX;
  const voteCount = sign * Math.round(point.weight * VOTES_PER_WEIGHT);
  for (let spread = -VOTE_SPREAD_BINS; spread <= VOTE_SPREAD_BINS; spread++) {
    const row = (point.angleBin + spread + ANGLE_BIN_COUNT) % ANGLE_BIN_COUNT;
    const cell = row * columnCount + ((x * cosines[row]! + y * sines[row]! + columnCount / 2) | 0);
    const total = votes[cell]! + voteCount;
    votes[cell] = total;
    if (total > rowBounds[row]!) rowBounds[row] = total;
  }
}

/** Returns the index, counted from `start`, of the largest of `count` values. */
function findMaxIndex(values: Int32Array, start: number, count: number): number {
  'worklet';
  let maxIndex = start;
  let maxValue = 0;
  for (let index = start, end = start + count; index < end; index++) {
    if (values[index]! > maxValue) {
      maxIndex = index;
      maxValue = values[index]!;
    }
  }
  return maxIndex - start;
}

/** Returns the line with the most votes, or `null` if none has `MIN_PEAK_VOTES`. */
function findPeak(space: HoughSpace): { line: Line; angleBin: number } | null {
  'worklet';
  const { votes, rowBounds, columnCount, cosines, sines } = space;
  while (true) {
    const row = findMaxIndex(rowBounds, 0, ANGLE_BIN_COUNT);
    if (rowBounds[row]! < MIN_PEAK_VOTES) return null;
    const column = findMaxIndex(votes, row * columnCount, columnCount);
    const rowMax = votes[row * columnCount + column]!;
    if (rowMax === rowBounds[row]) {
      const offset = (column + 0.5 - columnCount / 2) * OFFSET_STEP_PX;
      return { line: { normalX: cosines[row]!, normalY: sines[row]!, offset }, angleBin: row };
    }
    rowBounds[row] = rowMax;
  }
}

/** Removes the points near `line` from `groups` and returns them. */
function takeInliers(groups: readonly EdgePoint[][], line: Line, angleBin: number): EdgePoint[] {
  'worklet';
  const { normalX, normalY, offset } = line;
  const inliers: EdgePoint[] = [];
  for (let spread = -INLIER_SPREAD_BINS; spread <= INLIER_SPREAD_BINS; spread++) {
    const points = groups[(angleBin + spread + ANGLE_BIN_COUNT) % ANGLE_BIN_COUNT]!;
    for (let index = points.length - 1; index >= 0; index--) {
      const point = points[index]!;
      const distance = normalX * point.x + normalY * point.y - offset;
      if (distance * distance > INLIER_DISTANCE_PX * INLIER_DISTANCE_PX) continue;
      inliers.push(point);
      points[index] = points[points.length - 1]!;
      points.pop();
    }
  }
  return inliers;
}

/**
 * Returns up to `maxLineCount` straight edges, strongest first, relative to the image's centre.
 * Each normal points to the brighter side. A line's pixels stop voting once it is found, so one
 * edge yields one line.
 */
export function findLines(edgeMap: EdgeMap, maxLineCount: number): Line[] {
  'worklet';
  const space = createHoughSpace(edgeMap);
  const groups = groupEdgePoints(edgeMap);
  for (const points of groups) for (const point of points) castVotes(space, point, 1);

  const lines: Line[] = [];
  while (lines.length < maxLineCount) {
    const peak = findPeak(space);
    if (peak === null) break;
    // The peak is only as exact as its cell, so the first fit can reach further inliers.
    const inliers = takeInliers(groups, peak.line, peak.angleBin);
    inliers.push(...takeInliers(groups, fitLine(inliers, peak.line), peak.angleBin));
    for (const point of inliers) castVotes(space, point, -1);
    lines.push(fitLine(inliers, peak.line));
  }
  return lines;
}
