import { dilatePlane } from './morphology';
import { computeLuma, getPercentile, mapChannels, mapPlane, type Plane, type Rgb } from './plane';

/** Cells this close to the border count as connected to it, because a crop can include some table. */
const BORDER_WIDTH_CELLS = 2;
/** An enclosed area below this fraction of its surroundings' luma is printed. */
const MAX_ENCLOSED_LUMA_RATIO = 0.93;
/** No shadow is darker than this fraction of the lit paper's luma. */
const MIN_SHADOW_LUMA_RATIO = 0.3;
/** No shadow shifts the chromaticity further than this, of 255. */
const MAX_SHADOW_CHROMA_DISTANCE = 40;
/** A band's inner edge is a step of this luma ratio, along this fraction of the page. */
const MIN_BAND_STEP_RATIO = 1.15;
const MIN_BAND_LENGTH_FRACTION = 0.9;
const INPAINTING_ITERATION_COUNT = 30;
const OVER_RELAXATION_FACTOR = 1.8;

/** Returns each channel's share of the pixel's sum, of 255. */
export function computeChromaticity(channels: Rgb<Plane>): Rgb<Plane> {
  const [red, green, blue] = mapChannels(channels, (channel) => channel.values);
  return mapChannels(channels, (channel) =>
    mapPlane(
      channel,
      (value, index) => (255 * value) / (red[index]! + green[index]! + blue[index]!),
    ),
  );
}

/** Raises each dark area that does not reach the border to the level that surrounds it. */
function fillEnclosedAreas(luma: Plane): Plane {
  const { width, height } = luma;
  const interiorIndices: number[] = [];
  for (let y = BORDER_WIDTH_CELLS; y < height - BORDER_WIDTH_CELLS; y++) {
    for (let x = BORDER_WIDTH_CELLS; x < width - BORDER_WIDTH_CELLS; x++) {
      interiorIndices.push(y * width + x);
    }
  }
  const levels = luma.values.slice();
  for (const index of interiorIndices) levels[index] = 255;

  for (let hasChanged = true; hasChanged; interiorIndices.reverse()) {
    hasChanged = false;
    for (const index of interiorIndices) {
      const lowestNeighbor = Math.min(
        levels[index - 1]!,
        levels[index + 1]!,
        levels[index - width]!,
        levels[index + width]!,
      );
      const level = Math.max(luma.values[index]!, lowestNeighbor);
      if (level >= levels[index]!) continue;
      levels[index] = level;
      hasChanged = true;
    }
  }
  return { ...luma, values: levels };
}

/**
 * Returns the depth in cells of a dark band along one side of the page, or 0. Unlike a shadow, a printed
 * band has a sharp edge that is parallel to the side.
 */
function measureBandDepth(
  sideLength: number,
  pageDepth: number,
  getLuma: (position: number, depth: number) => number,
): number {
  const positions = Array.from({ length: sideLength }, (_value, position) => position);
  for (let depth = Math.floor(pageDepth / 3); depth >= BORDER_WIDTH_CELLS; depth--) {
    const stepPositions = positions.filter(
      (position) => getLuma(position, depth + 2) > MIN_BAND_STEP_RATIO * getLuma(position, depth),
    );
    if (stepPositions.length >= MIN_BAND_LENGTH_FRACTION * sideLength) return depth + 1;
  }
  return 0;
}

function findBorderBands(luma: Plane): Plane {
  const { values, width, height } = luma;
  const getLuma = (x: number, y: number): number => values[y * width + x]!;
  const top = measureBandDepth(width, height, getLuma);
  const bottom = measureBandDepth(width, height, (x, depth) => getLuma(x, height - 1 - depth));
  const left = measureBandDepth(height, width, (y, depth) => getLuma(depth, y));
  const right = measureBandDepth(height, width, (y, depth) => getLuma(width - 1 - depth, y));
  return mapPlane(luma, (_value, index) => {
    const x = index % width;
    const y = Math.floor(index / width);
    return Number(y < top || y >= height - bottom || x < left || x >= width - right);
  });
}

/**
 * Returns a mask that is 1 in the `cells` that show a portrait, a stamp or a filled box, not paper. A
 * shadow enters from the page's border and keeps the paper's hue, whereas print is enclosed, colored,
 * very dark or a band along a side.
 */
export function findPrintedAreas(cells: Rgb<Plane>): Plane {
  const luma = computeLuma(cells);
  const surroundingLuma = fillEnclosedAreas(luma);
  const bands = findBorderBands(luma).values;
  const minShadowLuma = MIN_SHADOW_LUMA_RATIO * getPercentile(luma.values, 0.9);
  const chromaDistances = mapChannels(computeChromaticity(cells), (channel) => {
    const median = getPercentile(channel.values, 0.5);
    return channel.values.map((value) => Math.abs(value - median));
  });
  const [red, green, blue] = chromaDistances;
  const mask = mapPlane(luma, (value, index) => {
    const isEnclosed = value < MAX_ENCLOSED_LUMA_RATIO * surroundingLuma.values[index]!;
    const isColored = red[index]! + green[index]! + blue[index]! > MAX_SHADOW_CHROMA_DISTANCE;
    return Number(isEnclosed || isColored || value < minShadowLuma || bands[index] === 1);
  });
  return dilatePlane(mask, 1);
}

/** Replaces the values under `mask` with a smooth interpolation of the values around it. */
export function inpaintPlane(plane: Plane, mask: Plane): Plane {
  const { width, height } = plane;
  const values = new Float32Array(plane.values);
  const maskedIndices = [...mask.values.keys()].filter((index) => mask.values[index] === 1);
  const initialValue = getPercentile(plane.values, 0.75);
  for (const index of maskedIndices) values[index] = initialValue;

  for (let iteration = 0; iteration < INPAINTING_ITERATION_COUNT; iteration++) {
    for (const index of maskedIndices) {
      const x = index % width;
      const neighborSum =
        values[x > 0 ? index - 1 : index]! +
        values[x < width - 1 ? index + 1 : index]! +
        values[index >= width ? index - width : index]! +
        values[index < width * (height - 1) ? index + width : index]!;
      values[index]! += OVER_RELAXATION_FACTOR * (neighborSum / 4 - values[index]!);
    }
  }
  return { ...plane, values: new Uint8ClampedArray(values) };
}
