import type { SkImage } from '@shopify/react-native-skia';

import { areEditsEqual, type PageEdits, type PageFilter, type Rotation } from '../documents/page';
import { getRectifiedSize } from '../geometry/page-size';
import { FULL_FRAME_CORNERS, type Quadrilateral } from '../geometry/shapes';
import type { Skia } from '../ports/skia';
import { createFilterPaint } from './filters';
import { fitSize } from './image-size';
import {
  decodeImage,
  drawRotatedImage,
  encodeJpeg,
  getImageSize,
  readRgbaPixels,
  resizeImage,
  type EncodedImage,
} from './images';
import { estimateLighting, LIGHTING_LONG_EDGE_PX, type Lighting } from './lighting';
import { splitChannels } from './plane';
import { createPerspectiveShader, createShaderPaint } from './shaders';
import { runWithSkia, type SkiaScope } from './skia-scope';

export const MAX_PAGE_LONG_EDGE_PX = 3000;
const THUMBNAIL_LONG_EDGE_PX = 400;
const THUMBNAIL_QUALITY = 80;

/** The edits that leave a source image as it is. */
export const IDENTITY_EDITS: PageEdits = {
  corners: FULL_FRAME_CORNERS,
  rotation: 0,
  filter: 'original',
};

type DrawPage = (filter: PageFilter, rotation: Rotation, maxLongEdgePx: number) => SkImage;

/** Decodes the source once, and estimates its lighting at most once, for any number of drawings. */
function preparePage(scope: SkiaScope, sourceBytes: Uint8Array, corners: Quadrilateral): DrawPage {
  const source = decodeImage(scope, sourceBytes);
  const fullSize = getRectifiedSize(corners, getImageSize(source));
  let lighting: Lighting | undefined;

  function measureLighting(): Lighting {
    const image = drawPage('original', 0, LIGHTING_LONG_EDGE_PX);
    return estimateLighting(splitChannels(readRgbaPixels(image), getImageSize(image)));
  }

  function drawPage(filter: PageFilter, rotation: Rotation, maxLongEdgePx: number): SkImage {
    const size = fitSize(fullSize, maxLongEdgePx);
    const shader = createPerspectiveShader(scope, source, corners, size);
    const paint =
      filter === 'original'
        ? createShaderPaint(scope, shader)
        : createFilterPaint(scope, { shader, size }, filter, (lighting ??= measureLighting()));
    return drawRotatedImage(scope, size, rotation, (canvas) => canvas.drawPaint(paint));
  }

  return drawPage;
}

export function renderPageImage(
  skia: Skia,
  sourceBytes: Uint8Array,
  { corners, filter, rotation }: PageEdits,
  maxLongEdgePx = MAX_PAGE_LONG_EDGE_PX,
): EncodedImage {
  return runWithSkia(skia, (scope) => {
    const drawPage = preparePage(scope, sourceBytes, corners);
    return encodeJpeg(drawPage(filter, rotation, maxLongEdgePx));
  });
}

/** Renders the cropped, unrotated page with each filter. */
export function renderFilterVariants(
  skia: Skia,
  sourceBytes: Uint8Array,
  corners: Quadrilateral,
  maxLongEdgePx: number,
): Record<PageFilter, EncodedImage> {
  return runWithSkia(skia, (scope) => {
    const drawPage = preparePage(scope, sourceBytes, corners);
    const renderVariant = (filter: PageFilter): EncodedImage =>
      encodeJpeg(drawPage(filter, 0, maxLongEdgePx));
    return {
      original: renderVariant('original'),
      enhanced: renderVariant('enhanced'),
      grayscale: renderVariant('grayscale'),
      blackAndWhite: renderVariant('blackAndWhite'),
    };
  });
}

/** Renders the two images that the vault stores beside a page's source JPEG. */
export function renderPage(
  skia: Skia,
  sourceBytes: Uint8Array,
  edits: PageEdits,
): { image: EncodedImage; thumbnail: EncodedImage } {
  const { corners, filter, rotation } = edits;
  // Encoding an unchanged source again would only lose quality.
  const isUnchanged = areEditsEqual(edits, IDENTITY_EDITS);
  return runWithSkia(skia, (scope) => {
    const page = isUnchanged
      ? decodeImage(scope, sourceBytes)
      : preparePage(scope, sourceBytes, corners)(filter, rotation, MAX_PAGE_LONG_EDGE_PX);
    const size = getImageSize(page);
    const thumbnail = resizeImage(scope, page, fitSize(size, THUMBNAIL_LONG_EDGE_PX));
    return {
      image: isUnchanged ? { ...size, bytes: sourceBytes } : encodeJpeg(page),
      thumbnail: encodeJpeg(thumbnail, THUMBNAIL_QUALITY),
    };
  });
}
