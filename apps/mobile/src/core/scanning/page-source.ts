import { addRotations, type Page, type Rotation } from '../documents/page';
import type { Quadrilateral, Size } from '../geometry/shapes';
import { readImageSize } from '../imaging/image-header';
import { decodeImage, ImageDecodeError } from '../imaging/images';
import { renderPageImage } from '../imaging/render-page';
import { runWithSkia } from '../imaging/skia-scope';
import { transcodeImage } from '../imaging/transcode-image';
import type { Vault } from '../vault/vault';
import { detectCrop } from './default-edits';

export function readSource(vault: Vault, page: Page): Promise<Uint8Array> {
  return vault.blobs.readBlob('source', page.blobs.source.hash);
}

export function getSourceSize(sourceBytes: Uint8Array): Size {
  const size = readImageSize(sourceBytes);
  if (size === null) throw new ImageDecodeError(sourceBytes.length);
  return size;
}

/** Returns the document's corners in fractions of the page's source image, or `null` if none is found. */
export async function detectSourceCorners(vault: Vault, page: Page): Promise<Quadrilateral | null> {
  const sourceBytes = await readSource(vault, page);
  return runWithSkia(vault.ports.skia, (scope) =>
    detectCrop(scope, decodeImage(scope, sourceBytes)),
  );
}

/** Returns the corrected page as a JPEG, before any B&W threshold, rotated further by `extraRotation`. */
export async function renderPageForOcr(
  vault: Vault,
  page: Page,
  extraRotation: Rotation = 0,
): Promise<Uint8Array> {
  const { skia } = vault.ports;
  if (page.filter === 'blackAndWhite') {
    const rotation = addRotations(page.rotation, extraRotation);
    const edits = { corners: page.corners, rotation, filter: 'grayscale' } as const;
    return renderPageImage(skia, await readSource(vault, page), edits).bytes;
  }
  const imageBytes = await vault.blobs.readBlob('image', page.blobs.image.hash);
  if (extraRotation === 0) return imageBytes;
  return transcodeImage(skia, imageBytes, { maxLongEdgePx: Infinity, rotation: extraRotation })
    .bytes;
}
