import { generateId } from '../crypto/random';
import type { Page, PageEdits, Rotation } from '../documents/page';
import { MAX_PAGE_LONG_EDGE_PX, renderPage } from '../imaging/render-page';
import { transcodeImage } from '../imaging/transcode-image';
import type { BlobLease, BlobReference } from '../vault/blob-store';
import type { Vault } from '../vault/vault';
import { chooseDefaultEdits, type ImageOrigin } from './default-edits';

/** A page whose blobs are written and that has no row yet. */
export type NewPage = Omit<Page, 'index'>;

export interface PageInput {
  /** JPEG, PNG or WebP. */
  readonly imageBytes: Uint8Array;
  readonly origin: ImageOrigin;
  /** The rotation that makes `imageBytes` upright, if they have no EXIF orientation. */
  readonly imageRotation?: Rotation;
}

/** Renders `source` with `edits` and writes the image and the thumbnail under `lease`. */
export async function writeRenderedPage(
  vault: Vault,
  lease: BlobLease,
  source: { readonly bytes: Uint8Array; readonly blob: BlobReference },
  edits: PageEdits,
): Promise<Omit<NewPage, 'id' | 'ocrStatus'>> {
  const { image, thumbnail } = renderPage(vault.ports.skia, source.bytes, edits);
  return {
    ...edits,
    width: image.width,
    height: image.height,
    blobs: {
      source: source.blob,
      image: await lease.writeBlob('image', image.bytes),
      thumbnail: await lease.writeBlob('thumbnail', thumbnail.bytes),
    },
  };
}

/** Normalizes, crops and filters an image, and writes the page's blobs under `lease`. */
export async function writeNewPage(
  vault: Vault,
  lease: BlobLease,
  input: PageInput,
): Promise<NewPage> {
  const { skia, crypto } = vault.ports;
  const { bytes } = transcodeImage(skia, input.imageBytes, {
    maxLongEdgePx: MAX_PAGE_LONG_EDGE_PX,
    rotation: input.imageRotation,
  });
  const blob = await lease.writeBlob('source', bytes);
  const edits = chooseDefaultEdits(skia, bytes, input.origin);
  const rendering = await writeRenderedPage(vault, lease, { bytes, blob }, edits);
  return { ...rendering, id: generateId(crypto), ocrStatus: 'pending' };
}
