import { generateId } from '../src/core/crypto/random';
import { createBlankDetails, type DocumentDetails } from '../src/core/documents/document';
import { insertDocument } from '../src/core/documents/document-repository';
import type { Page } from '../src/core/documents/page';
import { insertPage, setPageText } from '../src/core/documents/page-repository';
import { FULL_FRAME_CORNERS } from '../src/core/geometry/shapes';
import { encodeOcrResult } from '../src/core/ocr/ocr-blob';
import type { BlobLease } from '../src/core/vault/blob-store';
import type { Vault } from '../src/core/vault/vault';
import { createWordsFromText } from './fakes/fake-text-recognizer';
import { encodeRgbaPixels } from './wasm/encode-pixels';

const PAGE_SIZE = { width: 42, height: 60 };

export interface TestDocumentOptions extends Partial<DocumentDetails> {
  /** The OCR text of each page. The default is one page without text. */
  readonly pageTexts?: readonly string[];
}

/** Writes the four blobs of a small gray page whose OCR result is `text`. */
export async function writeTestPage(
  vault: Vault,
  lease: BlobLease,
  index: number,
  text: string,
): Promise<Page> {
  const pixels = new Uint8Array(PAGE_SIZE.width * PAGE_SIZE.height * 4).fill(224);
  const jpegBytes = encodeRgbaPixels(vault.ports.skia, pixels, PAGE_SIZE);
  return {
    ...PAGE_SIZE,
    id: generateId(vault.ports.crypto),
    index,
    corners: FULL_FRAME_CORNERS,
    rotation: 0,
    filter: 'original',
    ocrStatus: 'done',
    blobs: {
      source: await lease.writeBlob('source', jpegBytes),
      image: await lease.writeBlob('image', jpegBytes),
      thumbnail: await lease.writeBlob('thumbnail', jpegBytes),
      ocr: await lease.writeBlob(
        'ocr',
        encodeOcrResult({ text, words: createWordsFromText(text) }),
      ),
    },
  };
}

/** Saves a document without scanning or OCR, and returns its id. */
export function addTestDocument(vault: Vault, options: TestDocumentOptions = {}): Promise<string> {
  const { pageTexts = [''], ...details } = options;
  const documentId = generateId(vault.ports.crypto);
  return vault.blobs.runWithLease(async (lease) => {
    const pages: { page: Page; text: string }[] = [];
    for (const [index, text] of pageTexts.entries()) {
      pages.push({ page: await writeTestPage(vault, lease, index, text), text });
    }
    await vault.runTransaction(async (transaction) => {
      await insertDocument(transaction, {
        id: documentId,
        createdAt: vault.ports.clock.getEpochMs(),
        details: { ...createBlankDetails('Test document'), ...details },
      });
      for (const { page, text } of pages) {
        await insertPage(transaction, { documentId }, page);
        await setPageText(transaction, page.id, text);
      }
    });
    return documentId;
  });
}
