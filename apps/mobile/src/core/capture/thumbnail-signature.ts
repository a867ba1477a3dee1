import { readDetectionLuma } from '../edges/detect-image-corners';
import { computePageSignature, type PageSignature } from '../edges/page-signature';
import { FULL_FRAME_CORNERS } from '../geometry/shapes';
import { decodeImage } from '../imaging/images';
import { runWithSkia } from '../imaging/skia-scope';
import type { Vault } from '../vault/vault';

/** About the size of a page in the reduced live frame. */
const PAGE_LONG_SIDE_PX = 120;

/** Returns the signature of a stored page, so that a continued scan does not take it again. */
export async function readThumbnailSignature(
  vault: Vault,
  thumbnailHash: string,
): Promise<PageSignature> {
  const { skia } = vault.ports;
  const bytes = await vault.blobs.readBlob('thumbnail', thumbnailHash);
  const image = runWithSkia(skia, (scope) =>
    readDetectionLuma(skia, decodeImage(scope, bytes), PAGE_LONG_SIDE_PX),
  );
  return computePageSignature(image, FULL_FRAME_CORNERS);
}
