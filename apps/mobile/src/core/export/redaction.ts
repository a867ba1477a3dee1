import { clampToUnitSquare } from '../geometry/quadrilateral';
import type { Point, Rectangle, Size } from '../geometry/shapes';
import type { OcrWord } from '../ocr/ocr-blob';

// Regions, points and word boxes are in fractions of the image's size.

/** OCR boxes are tight and can clip accents. The padding is relative to the box's shorter side. */
const WORD_PADDING_RATIO = 0.2;
/** Absorbs floating-point error. It is far below one pixel. */
const CONTAINMENT_TOLERANCE = 1e-9;

function getBottomRight({ x, y, width, height }: Rectangle): Point {
  return { x: x + width, y: y + height };
}

/** Returns the distance in the units of `size`, which is 0 if `point` is inside `rectangle`. */
function getDistanceToRectangle(point: Point, rectangle: Rectangle, size: Size): number {
  const bottomRight = getBottomRight(rectangle);
  return Math.hypot(
    Math.max(rectangle.x - point.x, 0, point.x - bottomRight.x) * size.width,
    Math.max(rectangle.y - point.y, 0, point.y - bottomRight.y) * size.height,
  );
}

function containsPoint(region: Rectangle, point: Point): boolean {
  return getDistanceToRectangle(point, region, { width: 1, height: 1 }) <= CONTAINMENT_TOLERANCE;
}

function containsRectangle(region: Rectangle, rectangle: Rectangle): boolean {
  return [rectangle, getBottomRight(rectangle)].every((corner) =>
    containsPoint(region, clampToUnitSquare(corner)),
  );
}

function touchesWord(region: Rectangle, { box }: OcrWord): boolean {
  return (
    region.x <= box.x + box.width &&
    box.x <= region.x + region.width &&
    region.y <= box.y + box.height &&
    box.y <= region.y + region.height
  );
}

/** Returns the part of the image that lies between two opposite corners. */
export function createRegion(corner: Point, oppositeCorner: Point): Rectangle {
  const start = clampToUnitSquare(corner);
  const end = clampToUnitSquare(oppositeCorner);
  return {
    x: Math.min(start.x, end.x),
    y: Math.min(start.y, end.y),
    width: Math.abs(end.x - start.x),
    height: Math.abs(end.y - start.y),
  };
}

function createWordRegion({ box }: OcrWord, { width, height }: Size): Rectangle {
  const padding = Math.min(box.width * width, box.height * height) * WORD_PADDING_RATIO;
  const bottomRight = getBottomRight(box);
  return createRegion(
    { x: box.x - padding / width, y: box.y - padding / height },
    { x: bottomRight.x + padding / width, y: bottomRight.y + padding / height },
  );
}

/** Whether one region covers the whole of `word`. */
export function isWordRedacted(regions: readonly Rectangle[], word: OcrWord): boolean {
  return regions.some((region) => containsRectangle(region, word.box));
}

function findWordRegion(
  regions: readonly Rectangle[],
  word: OcrWord,
  imageSize: Size,
): Rectangle | undefined {
  const wordRegion = createWordRegion(word, imageSize);
  return regions.find(
    (region) => containsRectangle(region, word.box) && containsRectangle(wordRegion, region),
  );
}

/** `false` if `word` lies under a larger region, whose removal would reveal more than the word. */
export function canToggleWord(
  regions: readonly Rectangle[],
  word: OcrWord,
  imageSize: Size,
): boolean {
  return !isWordRedacted(regions, word) || findWordRegion(regions, word, imageSize) !== undefined;
}

/** Adds a region over `word`, or removes the word's own region. */
export function toggleWordRedaction(
  regions: readonly Rectangle[],
  word: OcrWord,
  imageSize: Size,
): readonly Rectangle[] {
  if (!isWordRedacted(regions, word)) return [...regions, createWordRegion(word, imageSize)];
  const wordRegion = findWordRegion(regions, word, imageSize);
  return regions.filter((region) => region !== wordRegion);
}

interface Tap {
  readonly point: Point;
  /** The image's size on screen, in the units of `radius`. */
  readonly displaySize: Size;
  readonly radius: number;
}

/**
 * Removes the newest region under the tap, or else adds one over the nearest visible word within the
 * tap's radius. Returns `regions` itself if there is neither.
 */
export function applyTap(
  regions: readonly Rectangle[],
  words: readonly OcrWord[],
  { point, displaySize, radius }: Tap,
): readonly Rectangle[] {
  const tappedRegion = regions.filter((region) => containsPoint(region, point)).at(-1);
  if (tappedRegion !== undefined) return regions.filter((region) => region !== tappedRegion);
  const [nearest] = words
    .map((word) => ({ word, distance: getDistanceToRectangle(point, word.box, displaySize) }))
    .filter(({ word, distance }) => distance <= radius && !isWordRedacted(regions, word))
    .sort((first, second) => first.distance - second.distance);
  return nearest === undefined
    ? regions
    : [...regions, createWordRegion(nearest.word, displaySize)];
}

/** Returns the words that no region touches. */
export function removeRedactedWords(
  words: readonly OcrWord[],
  regions: readonly Rectangle[],
): OcrWord[] {
  return words.filter((word) => !regions.some((region) => touchesWord(region, word)));
}
