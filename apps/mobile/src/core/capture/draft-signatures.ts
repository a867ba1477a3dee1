import { readDetectionLuma } from '../edges/detect-image-corners';
import { computePageSignature, type PageSignature } from '../edges/page-signature';
import { FULL_FRAME_CORNERS } from '../geometry/shapes';
import { decodeImage } from '../imaging/images';
import { runWithSkia } from '../imaging/skia-scope';
import { listDraftPages } from '../scanning/draft-pages';
import type { Vault } from '../vault/vault';

/** About the size of a page in the reduced live frame. */
const PAGE_LONG_SIDE_PX = 120;

/** Returns the signatures of a draft's pages, so that a continued scan does not take them again. */
export async function readDraftSignatures(
  vault: Vault,
  draftId: string,
  excludedPageId?: string,
): Promise<PageSignature[]> {
  const { skia } = vault.ports;
  const signatures: PageSignature[] = [];
  for (const { id, blobs } of await listDraftPages(vault.database, draftId)) {
    if (id === excludedPageId) continue;
    const bytes = await vault.blobs.readBlob('thumbnail', blobs.thumbnail.hash);
    const image = runWithSkia(skia, (scope) =>
      readDetectionLuma(skia, decodeImage(scope, bytes), PAGE_LONG_SIDE_PX),
    );
    signatures.push(computePageSignature(image, FULL_FRAME_CORNERS));
  }
  return signatures;
}
