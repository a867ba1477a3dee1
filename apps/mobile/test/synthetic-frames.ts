import type { LumaImage } from '../src/core/edges/luma-image';
import { getHomography, invertHomography, projectPoint } from '../src/core/geometry/homography';
import type { Point, Quadrilateral } from '../src/core/geometry/shapes';
import { createSeededRandom } from './seeded-random';

const FRAME_SIZE = { width: 480, height: 640 };
const TEXT_LINE_COUNT = 30;
const WORDS_PER_LINE = 9;
const STROKES_PER_WORD = 20;
const INK_LUMA = 50;

type CornerPair = readonly [x: number, y: number];

export function createCorners(
  ...[first, second, third, fourth]: [CornerPair, CornerPair, CornerPair, CornerPair]
): Quadrilateral {
  const createPoint = ([x, y]: CornerPair): Point => ({ x, y });
  return [createPoint(first), createPoint(second), createPoint(third), createPoint(fourth)];
}

export const ANGLED_PAGE_CORNERS = createCorners(
  [0.2, 0.18],
  [0.78, 0.14],
  [0.88, 0.82],
  [0.14, 0.86],
);

/** A flat surface in a synthetic frame. */
interface Surface {
  readonly corners: Quadrilateral;
  readonly luma?: number;
  /** Selects the layout of its text. Without it, the surface is blank. */
  readonly textSeed?: number;
  /** Returns whether a point, in fractions of the surface, has ink in addition to the text. */
  readonly hasInk?: (point: Point) => boolean;
}

interface FrameOptions {
  readonly deskLuma?: number;
  /** Scales the brightness at a point, in fractions of the frame. */
  readonly getLight?: (point: Point) => number;
  readonly rowPadding?: number;
}

/** Returns whether each position of each line of text has ink. */
function generateStrokes(textSeed: number): boolean[] {
  const getRandom = createSeededRandom(7919 * textSeed);
  return Array.from({ length: TEXT_LINE_COUNT * WORDS_PER_LINE }).flatMap(() => {
    const hasWord = getRandom() < 0.7;
    return Array.from({ length: STROKES_PER_WORD }, () => hasWord && getRandom() < 0.4);
  });
}

/** Returns a function that gives the surface's luma at a point of the frame, or `null` outside it. */
function createSurfaceSampler({
  corners,
  luma = 225,
  textSeed,
  hasInk,
}: Surface): (point: Point) => number | null {
  const homography = invertHomography(getHomography({ width: 1, height: 1 }, corners));
  const strokes = textSeed === undefined ? [] : generateStrokes(textSeed);
  return (point) => {
    const { x, y } = projectPoint(homography, point);
    const margin = Math.min(x, y, 1 - x, 1 - y);
    if (margin < 0) return null;
    if (hasInk?.({ x, y })) return INK_LUMA;
    const strokeIndex = Math.floor(
      (Math.floor(y * TEXT_LINE_COUNT) + x) * WORDS_PER_LINE * STROKES_PER_WORD,
    );
    const isOnTextLine = margin > 0.1 && (y * TEXT_LINE_COUNT) % 1 < 0.35;
    return isOnTextLine && strokes[strokeIndex] ? INK_LUMA : luma;
  };
}

/** Renders a noisy camera frame of `surfaces` on a desk. The first surface is on top. */
export function renderFrame(
  surfaces: readonly Surface[],
  { deskLuma = 90, getLight, rowPadding = 0 }: FrameOptions = {},
): LumaImage {
  const { width, height } = FRAME_SIZE;
  const bytesPerRow = width + rowPadding;
  const samplers = surfaces.map(createSurfaceSampler);
  const getRandom = createSeededRandom(1);
  const pixels = new Uint8Array(bytesPerRow * height);
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      const point = { x: (column + 0.5) / width, y: (row + 0.5) / height };
      const luma = samplers.reduce<number | null>(
        (found, sampleSurface) => found ?? sampleSurface(point),
        null,
      );
      pixels[row * bytesPerRow + column] =
        (luma ?? deskLuma) * (getLight?.(point) ?? 1) + 6 * getRandom();
    }
  }
  return { pixels, width, height, bytesPerRow };
}
