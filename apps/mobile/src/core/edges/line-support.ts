import type { Size } from '../geometry/shapes';
import type { EdgeMap } from './edge-map';
import type { Line } from './line';

const MAX_DIRECTION_ERROR_DEGREES = 20;
/** The support assumed where a page's edge cannot be seen: on the frame's border and beyond it. */
const BORDER_SUPPORT = 0.33;

/** A line with the edge evidence along it. */
export interface SupportedLine extends Line {
  /** Prefix sums of the support per pixel. The middle entry is position 0, nearest to the image's centre. */
  readonly cumulativeSupport: Float32Array;
  readonly isBorder: boolean;
}

function getRadius({ width, height }: Size): number {
  'worklet';
  return Math.ceil(Math.hypot(width, height) * 0.75);
}

/** Sums the weights of the edge pixels within one pixel of `line` that have its direction and polarity. */
export function measureLineSupport(edgeMap: EdgeMap, line: Line): SupportedLine {
  'worklet';
  const { width, height, weights, directions } = edgeMap;
  const { normalX, normalY, offset } = line;
  const radius = getRadius(edgeMap);
  const direction = Math.round((Math.atan2(normalY, normalX) * 180) / Math.PI);
  const directionShift = 360 + MAX_DIRECTION_ERROR_DEGREES - direction;
  const stride = Math.abs(normalX) > Math.abs(normalY) ? 1 : width;
  const cumulativeSupport = new Float32Array(2 * radius + 1);
  let x = width / 2 + normalX * offset + normalY * (radius - 0.5);
  let y = height / 2 + normalY * offset - normalX * (radius - 0.5);
  let total = 0;
  for (let step = 1; step <= 2 * radius; step++, x -= normalY, y += normalX) {
    let support = 0;
    if (x >= 1 && y >= 1 && x < width - 1 && y < height - 1) {
      const center = (y | 0) * width + (x | 0);
      for (let index = center - stride; index <= center + stride; index += stride) {
        const weight = weights[index]!;
        if (
          weight > support &&
          (directions[index]! + directionShift) % 360 <= 2 * MAX_DIRECTION_ERROR_DEGREES
        )
          support = weight;
      }
    }
    total += support;
    cumulativeSupport[step] = total;
  }
  return { normalX, normalY, offset, cumulativeSupport, isBorder: false };
}

/** Returns the frame's four borders, which stand in for the side of a page that the frame cuts off. */
export function createBorderLines(size: Size): SupportedLine[] {
  'worklet';
  const cumulativeSupport = new Float32Array(2 * getRadius(size) + 1).map(
    (_, step) => step * BORDER_SUPPORT,
  );
  return [
    { normalX: 1, normalY: 0, offset: -size.width / 2, cumulativeSupport, isBorder: true },
    { normalX: -1, normalY: 0, offset: -size.width / 2, cumulativeSupport, isBorder: true },
    { normalX: 0, normalY: 1, offset: -size.height / 2, cumulativeSupport, isBorder: true },
    { normalX: 0, normalY: -1, offset: -size.height / 2, cumulativeSupport, isBorder: true },
  ];
}

/** Returns the mean support, from 0 to 1, between two different integer positions along `line`. */
export function getMeanSupport(
  { cumulativeSupport }: SupportedLine,
  start: number,
  end: number,
): number {
  'worklet';
  const radius = cumulativeSupport.length >> 1;
  return (cumulativeSupport[radius + end]! - cumulativeSupport[radius + start]!) / (end - start);
}
