import { generateId } from '@paperlatch/mobile/src/core/crypto/random';
import type { Page, PageEdits } from '@paperlatch/mobile/src/core/documents/page';
import type { Size } from '@paperlatch/mobile/src/core/geometry/shapes';
import { encodeOcrResult, type OcrResult } from '@paperlatch/mobile/src/core/ocr/ocr-blob';
import type { BlobLease } from '@paperlatch/mobile/src/core/vault/blob-store';
import type { Vault } from '@paperlatch/mobile/src/core/vault/vault';

/** The JSON that `scripts/render-sample-pages.ts` writes beside each page's images. */
export interface RenderedSamplePage {
  readonly sourceUrl: string;
  readonly fields: PageEdits & Size;
  readonly ocrResult: OcrResult;
}

async function fetchBytes(url: string): Promise<Uint8Array> {
  return (await fetch(url)).bytes();
}

/** Encrypts the blobs of a rendered sample page into the vault. */
export async function writeSamplePage(
  vault: Vault,
  lease: BlobLease,
  pageName: string,
  index: number,
): Promise<{ page: Page; text: string }> {
  const baseUrl = `/sample-pages/${pageName}`;
  const { sourceUrl, fields, ocrResult }: RenderedSamplePage = await (
    await fetch(`${baseUrl}.json`)
  ).json();
  const blobs = {
    source: await lease.writeBlob('source', await fetchBytes(sourceUrl)),
    image: await lease.writeBlob('image', await fetchBytes(`${baseUrl}.jpg`)),
    thumbnail: await lease.writeBlob('thumbnail', await fetchBytes(`${baseUrl}.thumbnail.jpg`)),
    ocr: await lease.writeBlob('ocr', encodeOcrResult(ocrResult)),
  };
  return {
    page: { ...fields, id: generateId(vault.ports.crypto), index, ocrStatus: 'done', blobs },
    text: ocrResult.text,
  };
}
