import { computeLuma, getPercentile, mapChannels, type Plane, type Rgb } from './plane';
import { computeChromaticity } from './printed-areas';

/** `paper` becomes white. `tintedCard` keeps its hues, and `darkCard` its brightness too. */
export type PageMaterial = 'paper' | 'tintedCard' | 'darkCard';

const STROKE_WIDTH_PX = 3;
const MIN_STROKE_CONTRAST_RATIO = 0.3;
const MIN_LIGHT_PRINT_FRACTION = 0.002;
/** A camera's automatic exposure keeps paper above this luma. */
const MIN_PAPER_LUMA = 50;
/** No lamp makes white paper more saturated than this. */
const MAX_CAST_SATURATION = 0.55;
/** Light print is legible only on a background below this luma. */
const MAX_DARK_CARD_LUMA = 150;
const LUMA_BAND_WIDTH = 16;
/** Plain paper's chromaticity varies less than this, of 255, at one brightness. */
const MAX_PAPER_CHROMA_DEVIATION = 1.6;
/** ISO/IEC 7810 ID-1. */
const CARD_ASPECT_RATIO = 85.6 / 53.98;
const CARD_ASPECT_TOLERANCE = 0.05;
const MIN_PORTRAIT_AREA_FRACTION = 0.07;
/** A printed area within this fraction of the border can be the table. */
const BORDER_FRACTION = 0.1;

/** Counts the pixels of thin strokes that are lighter (`sign` 1) or darker (-1) than the page's median. */
function countStrokePixels({ values, width }: Plane, medianLuma: number, sign: 1 | -1): number {
  const hasContrast = (value: number, reference: number): boolean =>
    sign * (value - reference) > MIN_STROKE_CONTRAST_RATIO * Math.max(value, reference);
  const rowOffset = STROKE_WIDTH_PX * width;
  const isRidge = (index: number, offset: number): boolean =>
    hasContrast(values[index]!, values[index - offset]!) &&
    hasContrast(values[index]!, values[index + offset]!);

  let pixelCount = 0;
  for (let index = rowOffset; index < values.length - rowOffset; index++) {
    if (!hasContrast(values[index]!, medianLuma)) continue;
    if (isRidge(index, STROKE_WIDTH_PX) || isRidge(index, rowOffset)) pixelCount++;
  }
  return pixelCount;
}

/** Tells a dark card from white paper in dim light by its light print. */
function hasDarkBackground(luma: Plane): boolean {
  const medianLuma = getPercentile(luma.values, 0.5);
  if (medianLuma < MIN_PAPER_LUMA) return true;
  if (medianLuma > MAX_DARK_CARD_LUMA) return false;
  const excessCount =
    countStrokePixels(luma, medianLuma, 1) - countStrokePixels(luma, medianLuma, -1);
  return excessCount > MIN_LIGHT_PRINT_FRACTION * luma.values.length;
}

function getMedianSaturation(cells: Rgb<Plane>): number {
  const medians = mapChannels(cells, (channel) => getPercentile(channel.values, 0.5));
  return 1 - Math.min(...medians) / Math.max(1, ...medians);
}

/**
 * Returns the mean chromaticity difference between unmasked cells of the same brightness. A shadow
 * changes hue only together with brightness, so only a printed background scores high.
 */
function getChromaDeviation(cells: Rgb<Plane>, printMask: Plane): number {
  const indicesByBand = Array.from({ length: 256 / LUMA_BAND_WIDTH }, (): number[] => []);
  computeLuma(cells).values.forEach((luma, index) => {
    if (printMask.values[index] === 0)
      indicesByBand[Math.floor(luma / LUMA_BAND_WIDTH)]!.push(index);
  });
  let deviationSum = 0;
  for (const channel of computeChromaticity(cells)) {
    for (const indices of indicesByBand) {
      const values = Uint8ClampedArray.from(indices, (index) => channel.values[index]!);
      const median = getPercentile(values, 0.5);
      deviationSum += values.reduce((sum, value) => sum + Math.abs(value - median), 0);
    }
  }
  return deviationSum / Math.max(1, indicesByBand.flat().length);
}

function hasCardShape({ width, height }: Plane): boolean {
  const aspectRatio = Math.max(width / height, height / width);
  return Math.abs(aspectRatio - CARD_ASPECT_RATIO) < CARD_ASPECT_TOLERANCE;
}

function hasPortraitArea({ width, values }: Plane): boolean {
  const interiorValues = values.filter((_value, index) => {
    const x = (index % width) / width;
    const y = index / values.length;
    return Math.min(x, y, 1 - x, 1 - y) > BORDER_FRACTION;
  });
  const printedFraction =
    interiorValues.reduce((sum, value) => sum + value, 0) / interiorValues.length;
  return printedFraction > MIN_PORTRAIT_AREA_FRACTION;
}

/** `backgroundCells` is the page without its text, and `printMask` marks its printed areas. */
export function classifyMaterial(
  luma: Plane,
  backgroundCells: Rgb<Plane>,
  printMask: Plane,
): PageMaterial {
  const isDark = hasDarkBackground(luma);
  if (isDark || getMedianSaturation(backgroundCells) > MAX_CAST_SATURATION) return 'darkCard';
  const isTinted = getChromaDeviation(backgroundCells, printMask) > MAX_PAPER_CHROMA_DEVIATION;
  return isTinted && (hasCardShape(luma) || hasPortraitArea(printMask)) ? 'tintedCard' : 'paper';
}
