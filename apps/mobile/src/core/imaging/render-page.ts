import type { SkImage } from '@shopify/react-native-skia';

import {
  areEditsEqual,
  pageFilterSchema,
  type PageEdits,
  type PageFilter,
  type Rotation,
} from '../documents/page';
import { getRectifiedSize } from '../geometry/page-size';
import { getMaxCornerDistance } from '../geometry/quadrilateral';
import { FULL_FRAME_CORNERS, type Quadrilateral } from '../geometry/shapes';
import type { Skia } from '../ports/skia';
import { eraseBackground } from './erase-background';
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
import { estimateLighting, isEvenlyWhite, LIGHTING_LONG_EDGE_PX, type Lighting } from './lighting';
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

interface PreparedPage {
  readonly source: SkImage;
  /** Returns Original in place of Enhanced if the page has no shadow or color cast to remove. */
  readonly resolveFilter: (filter: PageFilter) => PageFilter;
  readonly drawPage: (filter: PageFilter, rotation: Rotation, maxLongEdgePx: number) => SkImage;
}

/** Decodes the source once, and estimates its lighting at most once, for any number of drawings. */
function preparePage(
  scope: SkiaScope,
  sourceBytes: Uint8Array,
  corners: Quadrilateral,
): PreparedPage {
  const source = decodeImage(scope, sourceBytes);
  const fullSize = getRectifiedSize(corners, getImageSize(source));
  const isCropped = getMaxCornerDistance(corners, FULL_FRAME_CORNERS) > 0;
  let lighting: Lighting | undefined;

  function getLighting(): Lighting {
    if (lighting !== undefined) return lighting;
    const image = drawPage('original', 0, LIGHTING_LONG_EDGE_PX);
    lighting = estimateLighting(splitChannels(readRgbaPixels(image), getImageSize(image)));
    return lighting;
  }

  function resolveFilter(filter: PageFilter): PageFilter {
    return filter === 'enhanced' && isEvenlyWhite(getLighting()) ? 'original' : filter;
  }

  function drawPage(
    selectedFilter: PageFilter,
    rotation: Rotation,
    maxLongEdgePx: number,
  ): SkImage {
    const filter = resolveFilter(selectedFilter);
    const size = fitSize(fullSize, maxLongEdgePx);
    const shader = createPerspectiveShader(scope, source, corners, size);
    const paint =
      filter === 'original'
        ? createShaderPaint(scope, shader)
        : createFilterPaint(scope, { shader, size }, filter, getLighting());
    return drawRotatedImage(scope, size, rotation, (canvas) => {
      canvas.drawPaint(paint);
      if (isCropped && filter !== 'original') eraseBackground(scope, canvas, size, getLighting());
    });
  }

  return { source, resolveFilter, drawPage };
}

export function renderPageImage(
  skia: Skia,
  sourceBytes: Uint8Array,
  { corners, filter, rotation }: PageEdits,
  maxLongEdgePx = MAX_PAGE_LONG_EDGE_PX,
): EncodedImage {
  return runWithSkia(skia, (scope) => {
    const { drawPage } = preparePage(scope, sourceBytes, corners);
    return encodeJpeg(drawPage(filter, rotation, maxLongEdgePx));
  });
}

/** Renders the cropped, unrotated page with each filter. */
export function renderFilterVariants(
  skia: Skia,
  sourceBytes: Uint8Array,
  corners: Quadrilateral,
  maxLongEdgePx: number,
): (EncodedImage & { filter: PageFilter })[] {
  return runWithSkia(skia, (scope) => {
    const { drawPage } = preparePage(scope, sourceBytes, corners);
    return pageFilterSchema.options.map((filter) => ({
      filter,
      ...encodeJpeg(drawPage(filter, 0, maxLongEdgePx)),
    }));
  });
}

/** Renders the two images that the vault stores beside a page's source JPEG. */
export function renderPage(
  skia: Skia,
  sourceBytes: Uint8Array,
  edits: PageEdits,
): { image: EncodedImage; thumbnail: EncodedImage } {
  const { corners, filter, rotation } = edits;
  return runWithSkia(skia, (scope) => {
    const { source, resolveFilter, drawPage } = preparePage(scope, sourceBytes, corners);
    // Encoding an unchanged source again would only lose quality.
    const isUnchanged = areEditsEqual({ ...edits, filter: resolveFilter(filter) }, IDENTITY_EDITS);
    const page = isUnchanged ? source : drawPage(filter, rotation, MAX_PAGE_LONG_EDGE_PX);
    const size = getImageSize(page);
    const thumbnail = resizeImage(scope, page, fitSize(size, THUMBNAIL_LONG_EDGE_PX));
    return {
      image: isUnchanged ? { ...size, bytes: sourceBytes } : encodeJpeg(page),
      thumbnail: encodeJpeg(thumbnail, THUMBNAIL_QUALITY),
    };
  });
}
