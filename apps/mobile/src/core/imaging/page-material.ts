import { computeLuma, getPercentile, mapChannels, type Plane, type Rgb } from './plane';
import { computeChromaticity } from './printed-areas';

/** `paper` becomes white. `tintedCard` keeps its hues, and `darkCard` its brightness too. */
export type PageMaterial = 'paper' | 'tintedCard' | 'darkCard';

const STROKE_WIDTH_PX = 3;
/** No lamp makes white paper more saturated than this. */
const MAX_CAST_SATURATION = 0.55;
/** Light print is legible only on a background below this luma. */
const MAX_DARK_CARD_LUMA = 150;
const LUMA_BAND_WIDTH = 16;
/** Plain paper's chromaticity varies less than this, of 255, at one brightness. */
const MAX_PAPER_CHROMA_DEVIATION = 1.6;
/** ISO/IEC 7810 ID-1. */
const CARD_ASPECT_RATIO = 85.6 / 53.98;
const CARD_ASPECT_TOLERANCE = 0.08;
const MIN_PORTRAIT_AREA_FRACTION = 0.07;

/** Returns whether thin strokes are mostly lighter than their surroundings. */
function hasLightPrint({ values }: Plane): boolean {
  let skewness = 0;
  for (let index = STROKE_WIDTH_PX; index < values.length - STROKE_WIDTH_PX; index++) {
    const contrast =
      2 * values[index]! - values[index - STROKE_WIDTH_PX]! - values[index + STROKE_WIDTH_PX]!;
    skewness += contrast * contrast * contrast;
  }
  return skewness > 0;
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

/** Returns whether the page has the shape of an ID card, or enough printed area for a portrait. */
function hasCardLayout({ width, height, values }: Plane): boolean {
  const aspectRatio = Math.max(width / height, height / width);
  const printedFraction = values.reduce((sum, value) => sum + value, 0) / values.length;
  return (
    Math.abs(aspectRatio - CARD_ASPECT_RATIO) < CARD_ASPECT_TOLERANCE ||
    printedFraction > MIN_PORTRAIT_AREA_FRACTION
  );
}

/** `backgroundCells` is the page without its text, and `printMask` marks its printed areas. */
export function classifyMaterial(
  luma: Plane,
  backgroundCells: Rgb<Plane>,
  printMask: Plane,
): PageMaterial {
  const isDark = getPercentile(luma.values, 0.5) < MAX_DARK_CARD_LUMA && hasLightPrint(luma);
  if (isDark || getMedianSaturation(backgroundCells) > MAX_CAST_SATURATION) return 'darkCard';
  const isTinted = getChromaDeviation(backgroundCells, printMask) > MAX_PAPER_CHROMA_DEVIATION;
  return isTinted && hasCardLayout(printMask) ? 'tintedCard' : 'paper';
}
