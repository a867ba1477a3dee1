import type { Point } from '../geometry/shapes';
import { findBorderGaps } from './border-gaps';
import { closeChannels } from './morphology';
import { classifyMaterial, type PageMaterial } from './page-material';
import {
  averageCells,
  computeLuma,
  createPlane,
  fillCells,
  getPercentile,
  mapChannels,
  mapPlane,
  type Plane,
  type Rgb,
} from './plane';
import { findPrintedAreas, inpaintPlane } from './printed-areas';

/** The long edge of the image that `estimateLighting` expects. */
export const LIGHTING_LONG_EDGE_PX = 320;
/** Half the width of the widest stroke that counts as text. */
export const TEXT_RADIUS_PX = 3;
const CELL_SIZE_PX = 4;
/** A smaller printed area is a logo or a bullet. */
const MIN_AREA_FRACTION = 0.01;
const MIN_WHITE_PAPER_LEVEL = 245;
/** White paper has a shadow if this fraction of it is below this level. */
const MIN_SHADOW_FRACTION = 0.05;
const MAX_SHADOW_LEVEL = 230;
const MAX_DARK_CARD_GAIN = 1.3;
/** The share of a tinted background's median hue that is attributed to the lamp. */
const TINT_CAST_SHARE = 0.6;

export interface Lighting {
  readonly material: PageMaterial;
  /** The color that white has in the photo, at each position of the page. */
  readonly illumination: Rgb<Plane>;
  /** The page's luma divided by the illumination's, of 255. */
  readonly reflectance: Plane;
  /** The lowest reflectance in any channel of a printed area, from 0 to 1. */
  readonly minAreaReflectance: number;
  /** The polygons, in fractions of the page, in which the table shows. */
  readonly borderGaps: readonly Point[][];
}

function dividePlanes(dividend: Plane, divisor: Plane): Plane {
  return mapPlane(dividend, (value, index) => (255 * value) / divisor.values[index]!);
}

/** A dark card shows no white to measure, so only its exposure is corrected. */
function createUniformIllumination(luma: Plane): Rgb<Plane> {
  const plane = createPlane(
    luma,
    Math.max(getPercentile(luma.values, 0.999), 255 / MAX_DARK_CARD_GAIN),
  );
  return [plane, plane, plane];
}

/** Takes the brightness of a tinted background as lighting, and only part of its overall hue. */
function excludeTint(background: Rgb<Plane>): Rgb<Plane> {
  const medians = mapChannels(background, (channel) => getPercentile(channel.values, 0.5));
  const cast = mapChannels(medians, (median) => (median / Math.max(...medians)) ** TINT_CAST_SHARE);
  const [red, green, blue] = background;
  const brightness = mapPlane(red, (value, index) =>
    Math.max(value / cast[0], green.values[index]! / cast[1], blue.values[index]! / cast[2]),
  );
  return mapChannels(cast, (gain) => mapPlane(brightness, (value) => gain * value));
}

function estimateIllumination(page: Rgb<Plane>, luma: Plane): Omit<Lighting, 'reflectance'> {
  const background = closeChannels(page, luma, TEXT_RADIUS_PX);
  const cells = mapChannels(background, (channel) => averageCells(channel, CELL_SIZE_PX));
  const cellMask = findPrintedAreas(cells);
  const material = classifyMaterial(luma, cells, cellMask);
  if (material === 'darkCard') {
    return {
      material,
      illumination: createUniformIllumination(luma),
      minAreaReflectance: 0,
      borderGaps: [],
    };
  }

  const blankCells = mapChannels(cells, (channel) => inpaintPlane(channel, cellMask));
  const blankPage = mapChannels(background, (channel, channelIndex) =>
    fillCells(channel, blankCells[channelIndex], cellMask, CELL_SIZE_PX),
  );
  const areaLevels = mapChannels(cells, (channel, channelIndex) =>
    getPercentile(dividePlanes(channel, blankCells[channelIndex]).values, MIN_AREA_FRACTION),
  );
  return {
    material,
    illumination: material === 'paper' ? blankPage : excludeTint(blankPage),
    minAreaReflectance: Math.min(...areaLevels) / 255,
    borderGaps: material === 'paper' ? findBorderGaps(page, blankPage) : [],
  };
}

/** Separates a reduced, cropped photo of a page into its lighting and what is printed on it. */
export function estimateLighting(page: Rgb<Plane>): Lighting {
  const luma = computeLuma(page);
  const estimate = estimateIllumination(page, luma);
  return { ...estimate, reflectance: dividePlanes(luma, computeLuma(estimate.illumination)) };
}

/** Returns whether the paper is already white and evenly lit, as in a flatbed scan or a PDF page. */
export function isEvenlyWhite({ illumination, material }: Lighting): boolean {
  return (
    material !== 'darkCard' &&
    illumination.every(
      ({ values }) =>
        getPercentile(values, 0.5) >= MIN_WHITE_PAPER_LEVEL &&
        getPercentile(values, MIN_SHADOW_FRACTION) >= MAX_SHADOW_LEVEL,
    )
  );
}
