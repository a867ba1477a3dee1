import type { Point, Size } from '../geometry/shapes';
import type { Plane, Rgb } from './plane';

/** Blank paper has at least this reflectance in every channel. */
const MIN_PAPER_REFLECTANCE = 0.88;
/** A gap can start and end this deep, because the illumination map can absorb its thinner part. */
const MAX_TIP_DEPTH_PX = 6;
const MAX_GAP_SLOPE = 0.5;
const MAX_GAP_DEPTH_FRACTION = 0.1;
/** Longer than a word, so text that touches the side is no gap. */
const MIN_GAP_LENGTH_FRACTION = 0.1;

interface PageSide {
  readonly length: number;
  /** The distance to the opposite side. */
  readonly pageDepth: number;
  /** Converts a position along the side and a depth from it to image coordinates. */
  readonly getPoint: (position: number, depth: number) => Point;
}

/** Consecutive positions of a side at which the paper does not reach it. */
interface BorderRun {
  readonly startPosition: number;
  readonly depths: number[];
}

function listSides({ width, height }: Size): PageSide[] {
  const horizontal = { length: width, pageDepth: height };
  const vertical = { length: height, pageDepth: width };
  return [
    { ...horizontal, getPoint: (x, depth) => ({ x, y: depth }) },
    { ...horizontal, getPoint: (x, depth) => ({ x, y: height - depth }) },
    { ...vertical, getPoint: (y, depth) => ({ x: depth, y }) },
    { ...vertical, getPoint: (y, depth) => ({ x: width - depth, y }) },
  ];
}

function findBorderRuns(side: PageSide, isPaper: (point: Point) => boolean): BorderRun[] {
  const maxDepth = MAX_GAP_DEPTH_FRACTION * side.pageDepth;
  const runs: BorderRun[] = [];
  let previousDepth = 0;
  for (let position = 0; position < side.length; position++) {
    let depth = 0;
    while (depth <= maxDepth && !isPaper(side.getPoint(position + 0.5, depth + 0.5))) depth++;
    if (depth > 0 && previousDepth === 0) runs.push({ startPosition: position, depths: [] });
    if (depth > 0) runs.at(-1)!.depths.push(depth);
    previousDepth = depth;
  }
  return runs;
}

/** A gap is long, shallow and tapered at both ends. A printed band or tab starts at its full depth. */
function isGap({ depths }: BorderRun, side: PageSide): boolean {
  return (
    depths.length >= MIN_GAP_LENGTH_FRACTION * side.length &&
    depths.every((depth, index) => {
      const tipDistance = Math.min(index, depths.length - 1 - index);
      return (
        depth <= MAX_TIP_DEPTH_PX + MAX_GAP_SLOPE * tipDistance &&
        depth <= MAX_GAP_DEPTH_FRACTION * side.pageDepth
      );
    })
  );
}

/** The polygon is one pixel deeper than the run, which covers the blurred edge of the paper. */
function getGapPolygon({ startPosition, depths }: BorderRun, { getPoint }: PageSide): Point[] {
  return [
    getPoint(startPosition - 1, 0),
    ...depths.map((depth, index) => getPoint(startPosition + index + 0.5, depth + 1)),
    getPoint(startPosition + depths.length + 1, 0),
  ];
}

/**
 * Returns the polygons, in fractions of the page, in which the table shows between a straight side of the
 * crop and a curled or folded edge of the paper.
 */
export function findBorderGaps(page: Rgb<Plane>, illumination: Rgb<Plane>): Point[][] {
  const [{ width, height }] = page;

  function isPaper({ x, y }: Point): boolean {
    const index = Math.floor(y) * width + Math.floor(x);
    return page.every(
      ({ values }, channelIndex) =>
        values[index]! >= MIN_PAPER_REFLECTANCE * illumination[channelIndex]!.values[index]!,
    );
  }

  return listSides({ width, height }).flatMap((side) =>
    findBorderRuns(side, isPaper)
      .filter((run) => isGap(run, side))
      .map((run) => getGapPolygon(run, side).map(({ x, y }) => ({ x: x / width, y: y / height }))),
  );
}
