import type { SkImage, SkPaint, SkShader } from '@shopify/react-native-skia';

import type { PageFilter } from '../documents/page';
import type { Size } from '../geometry/shapes';
import { getLongEdge } from './image-size';
import { createImageFromRgbaPixels, RGBA_CHANNEL_COUNT } from './images';
import { TEXT_RADIUS_PX, type Lighting } from './lighting';
import { closePlane, erodePlane } from './morphology';
import { getPercentile, LUMA_WEIGHTS, mapChannels, mapPlane, type Plane, type Rgb } from './plane';
import { createImageShader, createShaderPaint } from './shaders';
import { BLEND_MODE_COLOR_DODGE } from './skia-constants';
import type { SkiaScope } from './skia-scope';

const COLOR_WEIGHTS: Rgb<Rgb<number>> = [
  [1, 0, 0],
  [0, 1, 0],
  [0, 0, 1],
];
const GRAY_WEIGHTS: Rgb<Rgb<number>> = [LUMA_WEIGHTS, LUMA_WEIGHTS, LUMA_WEIGHTS];

/** Paper grain and sensor noise lie above this reflectance. */
const PAPER_WHITE_POINT = 0.94;
const MAX_BLACK_POINT = 0.4;
/** The black point's fraction of the darkest reflectance, which reduction has blended with paper. */
const STROKE_BLACK_POINT_RATIO = 0.6;
const DARKEST_STROKE_FRACTION = 0.002;

/** On blank paper, B&W keeps any print below this reflectance. */
const THRESHOLD_WHITE_POINT = 0.92;
/** The width of the ramp from white to black, which keeps the edges of glyphs smooth. */
const THRESHOLD_RAMP_WIDTH = 0.1;
/** A smaller image has strokes thinner than a pixel, and needs a proportionally wider ramp. */
const SHARP_THRESHOLD_LONG_EDGE_PX = 1600;
/** How far the threshold follows a shaded area, and the darkest stroke nearby. */
const AREA_ADAPTATION = 0.75;
const STROKE_ADAPTATION = 0.2;

/** A filter divides the page by `divisor`, mixes its channels, and stretches the levels. */
interface FilterParameters {
  readonly divisor: Rgb<Plane>;
  readonly channelWeights: Rgb<Rgb<number>>;
  readonly blackPoint: number;
  readonly whitePoint: number;
}

/**
 * The threshold falls in shaded areas and near dark strokes, which keeps their text legible, and stays
 * high near faint print.
 */
function getThresholdParameters(
  { illumination, reflectance }: Lighting,
  size: Size,
): FilterParameters {
  const strokeLevels = erodePlane(reflectance, TEXT_RADIUS_PX).values;
  const { values: thresholdLevels } = mapPlane(
    closePlane(reflectance, TEXT_RADIUS_PX),
    (areaLevel, index) =>
      255 -
      AREA_ADAPTATION * (255 - areaLevel) -
      STROKE_ADAPTATION * (areaLevel - strokeLevels[index]!),
  );
  const rampScale = Math.max(1, SHARP_THRESHOLD_LONG_EDGE_PX / getLongEdge(size));
  return {
    divisor: mapChannels(illumination, (channel) =>
      mapPlane(channel, (value, index) => (value * thresholdLevels[index]!) / 255),
    ),
    channelWeights: GRAY_WEIGHTS,
    blackPoint: Math.max(MAX_BLACK_POINT, THRESHOLD_WHITE_POINT - THRESHOLD_RAMP_WIDTH * rampScale),
    whitePoint: THRESHOLD_WHITE_POINT,
  };
}

function chooseLevels(lighting: Lighting): Pick<FilterParameters, 'blackPoint' | 'whitePoint'> {
  const { reflectance, material, minAreaReflectance } = lighting;
  const strokeReflectance = getPercentile(reflectance.values, DARKEST_STROKE_FRACTION) / 255;
  return {
    blackPoint: Math.min(
      STROKE_BLACK_POINT_RATIO * strokeReflectance,
      MAX_BLACK_POINT * minAreaReflectance,
    ),
    whitePoint: material === 'paper' ? PAPER_WHITE_POINT : 1,
  };
}

function getFilterParameters(filter: PageFilter, lighting: Lighting, size: Size): FilterParameters {
  if (filter === 'blackAndWhite') return getThresholdParameters(lighting, size);
  const channelWeights = filter === 'grayscale' ? GRAY_WEIGHTS : COLOR_WEIGHTS;
  return { divisor: lighting.illumination, channelWeights, ...chooseLevels(lighting) };
}

function createInvertedImage(scope: SkiaScope, channels: Rgb<Plane>): SkImage {
  const [size] = channels;
  const pixels = new Uint8Array(size.width * size.height * RGBA_CHANNEL_COUNT).fill(255);
  channels.forEach(({ values }, offset) => {
    for (let index = 0; index < values.length; index++) {
      pixels[index * RGBA_CHANNEL_COUNT + offset] = 255 - values[index]!;
    }
  });
  return createImageFromRgbaPixels(scope, pixels, size);
}

function getColorMatrix({ channelWeights, blackPoint, whitePoint }: FilterParameters): number[] {
  const gain = 1 / (whitePoint - blackPoint);
  const colorRows = channelWeights.flatMap((weights) => [
    ...weights.map((weight) => weight * gain),
    0,
    -blackPoint * gain,
  ]);
  return [...colorRows, 0, 0, 0, 1, 0];
}

/** Returns a paint that draws `page.shader` with `filter` in one pass, without a runtime shader. */
export function createFilterPaint(
  scope: SkiaScope,
  page: { readonly shader: SkShader; readonly size: Size },
  filter: Exclude<PageFilter, 'original'>,
  lighting: Lighting,
): SkPaint {
  const { skia } = scope;
  const parameters = getFilterParameters(filter, lighting, page.size);
  const invertedDivisor = createInvertedImage(scope, parameters.divisor);
  const scaleX = page.size.width / invertedDivisor.width();
  const scaleY = page.size.height / invertedDivisor.height();
  const divisorShader = createImageShader(scope, invertedDivisor, [
    scaleX,
    0,
    0,
    0,
    scaleY,
    0,
    0,
    0,
    1,
  ]);
  // Color dodge computes destination / (1 - source).
  const quotient = skia.Shader.MakeBlend(BLEND_MODE_COLOR_DODGE, page.shader, divisorShader);
  const paint = createShaderPaint(scope, scope.track(quotient));
  paint.setColorFilter(scope.track(skia.ColorFilter.MakeMatrix(getColorMatrix(parameters))));
  return paint;
}
