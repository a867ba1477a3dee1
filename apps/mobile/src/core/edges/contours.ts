import type { Point, Size } from '../geometry/shapes';
import { EDGE_MARGIN_PX, type EdgeMap } from './edge-map';
import type { Line } from './line';

const MAX_DIRECTION_ERROR_DEGREES = 20;
/** A page's edge changes polarity where the background turns from darker to brighter. */
const OPPOSITE_POLARITY_FACTOR = 0.7;
/** Clutter crosses a line in single pixels, whereas an edge runs along it. */
const ISOLATED_PIXEL_FACTOR = 0.5;
/** The support assumed where a side of the page would lie outside the frame. */
const HIDDEN_SUPPORT = 0.3;

/** The point at which a contour leaves its first line and continues along `line`. */
export interface Bend extends Point {
  readonly line: Line;
  /** The bend's position on the contour. */
  readonly position: number;
  /** Added to a position on `line`, it gives the position on the contour. */
  readonly positionOffset: number;
}

/** A candidate for one side of the page. Positions along it are those of `getPositionOnLine`, rounded. */
export interface Contour {
  readonly line: Line;
  readonly bend: Bend | null;
  readonly isBorder: boolean;
  /** Prefix sums of the edge evidence per pixel. The middle entry is position 0. */
  readonly cumulativeSupport: Float32Array;
  /** The positions between which the contour is inside the frame. */
  readonly visibleStart: number;
  readonly visibleEnd: number;
  /** The positions at which the edge continues along another line. */
  readonly foldPositions: number[];
}

/** Returns the prefix sums of a contour that is hidden up to `endPosition`. The array reaches beyond every corner of the search. */
function createHiddenSupport({ width, height }: Size, endPosition: number): Float32Array {
  'worklet';
  const middle = Math.ceil(Math.hypot(width, height) * 0.75);
  const cumulativeSupport = new Float32Array(2 * middle + 1);
  for (let index = 0, end = middle + Math.min(middle, endPosition); index <= end; index++) {
    cumulativeSupport[index] = index * HIDDEN_SUPPORT;
  }
  return cumulativeSupport;
}

/** Returns the positions between which `line` crosses the part of the frame that can have edges. */
function getVisibleRange(
  { normalX, normalY, offset }: Line,
  { width, height }: Size,
): [number, number] {
  'worklet';
  const halfWidth = width / 2 - EDGE_MARGIN_PX;
  const halfHeight = height / 2 - EDGE_MARGIN_PX;
  const left = (normalX * offset + halfWidth) / normalY;
  const right = (normalX * offset - halfWidth) / normalY;
  const top = (-halfHeight - normalY * offset) / normalX;
  const bottom = (halfHeight - normalY * offset) / normalX;
  const start = Math.round(Math.max(Math.min(left, right), Math.min(top, bottom)));
  const end = Math.round(Math.min(Math.max(left, right), Math.max(top, bottom)));
  return start < end ? [start, end] : [0, 0];
}

/** Sums the weights of the edge pixels that lie within one pixel of `line` and run along it. */
export function traceContour(edgeMap: EdgeMap, line: Line): Contour {
  'worklet';
  const { width, height, weights, directions } = edgeMap;
  const { normalX, normalY, offset } = line;
  const [visibleStart, visibleEnd] = getVisibleRange(line, edgeMap);
  const minDirection =
    Math.round((Math.atan2(normalY, normalX) * 180) / Math.PI) - MAX_DIRECTION_ERROR_DEGREES;
  const stride = Math.abs(normalX) > Math.abs(normalY) ? 1 : width;
  const originX = width / 2 + normalX * offset - normalY / 2;
  const originY = height / 2 + normalY * offset + normalX / 2;

  function getPixelSupport(position: number): number {
    const center =
      ((originY + position * normalX) | 0) * width + ((originX - position * normalY) | 0);
    let support = 0;
    for (let index = center - stride; index <= center + stride; index += stride) {
      const weight = weights[index]!;
      if (weight <= support) continue;
      const angle = (directions[index]! - minDirection) % 360;
      if (angle % 180 > 2 * MAX_DIRECTION_ERROR_DEGREES) continue;
      support = angle < 180 ? weight : Math.max(support, weight * OPPOSITE_POLARITY_FACTOR);
    }
    return support;
  }

  const cumulativeSupport = createHiddenSupport(edgeMap, visibleStart);
  const middle = cumulativeSupport.length >> 1;
  let total = cumulativeSupport[middle + visibleStart]!;
  let previousSupport = 0;
  for (let position = visibleStart; position < middle; position++) {
    const support = position < visibleEnd ? getPixelSupport(position) : HIDDEN_SUPPORT;
    total += previousSupport > 0 ? support : support * ISOLATED_PIXEL_FACTOR;
    cumulativeSupport[middle + position + 1] = total;
    previousSupport = support;
  }
  return {
    line,
    bend: null,
    isBorder: false,
    cumulativeSupport,
    visibleStart,
    visibleEnd,
    foldPositions: [],
  };
}

/** Returns the frame's four borders, which replace the sides of a page that the frame cuts off. */
export function createBorderContours(size: Size): Contour[] {
  'worklet';
  const cumulativeSupport = createHiddenSupport(size, Infinity);
  return [
    { normalX: 1, normalY: 0, offset: -size.width / 2 },
    { normalX: -1, normalY: 0, offset: -size.width / 2 },
    { normalX: 0, normalY: 1, offset: -size.height / 2 },
    { normalX: 0, normalY: -1, offset: -size.height / 2 },
  ].map((line) => ({
    line,
    bend: null,
    isBorder: true,
    cumulativeSupport,
    visibleStart: 0,
    visibleEnd: 0,
    foldPositions: [],
  }));
}

/** Returns the mean support, from 0 to 1, from `start` up to `end`. Positions outside the frame count as 0. */
export function getVisibleSupport(contour: Contour, start: number, end: number): number {
  'worklet';
  const { cumulativeSupport, visibleStart, visibleEnd } = contour;
  const middle = cumulativeSupport.length >> 1;
  const first = middle + (start > visibleStart ? start : visibleStart);
  const last = middle + (end < visibleEnd ? end : visibleEnd);
  return first < last ? (cumulativeSupport[last]! - cumulativeSupport[first]!) / (end - start) : 0;
}
