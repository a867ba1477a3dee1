import type { SkImage } from '@shopify/react-native-skia';

import type { Rectangle } from '../geometry/shapes';
import { fitSize, getLongEdge } from '../imaging/image-size';
import {
  decodeImage,
  drawImage,
  encodeJpeg,
  getImageSize,
  resizeImage,
  type EncodedImage,
} from '../imaging/images';
import { runWithSkia, type SkiaScope } from '../imaging/skia-scope';
import type { Vault } from '../vault/vault';
import type { ExportPage } from './export-documents';
import type { ImageSize } from './export-options';

const BLACK = Float32Array.of(0, 0, 0, 1);

/** On A4, `medium` is 170 dpi and `small` is 120 dpi. `original` applies only to a redacted page. */
const ENCODING_PRESETS: Record<ImageSize, { maxLongEdgePx: number; quality?: number }> = {
  original: { maxLongEdgePx: Infinity },
  medium: { maxLongEdgePx: 2000, quality: 65 },
  small: { maxLongEdgePx: 1400, quality: 45 },
};

/** Replaces with black every pixel that a region touches. */
function redactRegions(scope: SkiaScope, image: SkImage, regions: readonly Rectangle[]): SkImage {
  if (regions.length === 0) return image;
  const size = getImageSize(image);
  const paint = scope.track(scope.skia.Paint());
  paint.setColor(BLACK);
  return drawImage(scope, size, (canvas) => {
    canvas.drawImage(image, 0, 0);
    for (const region of regions) {
      const x = Math.floor(region.x * size.width);
      const y = Math.floor(region.y * size.height);
      const width = Math.ceil((region.x + region.width) * size.width) - x;
      const height = Math.ceil((region.y + region.height) * size.height) - y;
      canvas.drawRect({ x, y, width, height }, paint);
    }
  });
}

function downscaleImage(scope: SkiaScope, image: SkImage, maxLongEdgePx: number): SkImage {
  const size = getImageSize(image);
  if (getLongEdge(size) <= maxLongEdgePx) return image;
  return resizeImage(scope, image, fitSize(size, maxLongEdgePx));
}

/** Returns the JPEG to export for `page`. Throws `CorruptBlobError` if its image is damaged. */
export async function readExportImage(
  vault: Vault,
  page: ExportPage,
  imageSize: ImageSize,
  regions: readonly Rectangle[],
): Promise<EncodedImage> {
  const bytes = await vault.blobs.readBlob('image', page.imageHash);
  const storedImage = { bytes, width: page.width, height: page.height };
  const isRedacted = regions.length > 0;
  if (imageSize === 'original' && !isRedacted) return storedImage;

  const { maxLongEdgePx, quality } = ENCODING_PRESETS[imageSize];
  const encodedImage = runWithSkia(vault.ports.skia, (scope) => {
    // Redaction comes first, because downscaling blends a region's pixels into their neighbors.
    const redactedImage = redactRegions(scope, decodeImage(scope, bytes), regions);
    return encodeJpeg(downscaleImage(scope, redactedImage, maxLongEdgePx), quality);
  });
  return isRedacted || encodedImage.bytes.length < bytes.length ? encodedImage : storedImage;
}
