import { listPages, setPageBlobs } from '../src/core/documents/page-repository';
import { applySelection, listExportDocuments } from '../src/core/export/export-documents';
import { createDefaultOptions, type ExportOptions } from '../src/core/export/export-options';
import type { ExportRequest } from '../src/core/export/export-plan';
import { prepareExport } from '../src/core/export/prepare-export';
import type { Size } from '../src/core/geometry/shapes';
import { drawImage, encodeJpeg, type EncodedImage } from '../src/core/imaging/images';
import { runWithSkia } from '../src/core/imaging/skia-scope';
import { encodeOcrResult, readOcrResult, type OcrWord } from '../src/core/ocr/ocr-blob';
import type { Skia } from '../src/core/ports/skia';
import type { Vault } from '../src/core/vault/vault';
import type { FakeShareSheet } from './fakes/fake-share-sheet';
import { addTestDocument, type TestDocumentOptions } from './test-documents';

const A4_IMAGE_SIZE = { width: 420, height: 594 };
export const CARD_IMAGE_SIZE = { width: 428, height: 270 };

export interface TestExportOptions extends Partial<ExportOptions> {
  readonly selectedIds?: readonly string[];
}

/** Draws each word as a red block on white. */
export function drawWords(skia: Skia, words: readonly OcrWord[], size: Size): EncodedImage {
  return runWithSkia(skia, (scope) => {
    const paint = scope.track(skia.Paint());
    paint.setColor(Float32Array.of(1, 0, 0, 1));
    const image = drawImage(scope, size, (canvas) => {
      canvas.scale(size.width, size.height);
      for (const { box } of words) canvas.drawRect(box, paint);
    });
    return encodeJpeg(image);
  });
}

export function replacePageContent(
  vault: Vault,
  pageId: string,
  { bytes, width, height }: EncodedImage,
  words: OcrWord[],
): Promise<void> {
  const text = words.map((word) => word.text).join(' ');
  return vault.blobs.runWithLease(async (lease) => {
    const image = await lease.writeBlob('image', bytes);
    const ocr = await lease.writeBlob('ocr', encodeOcrResult({ text, words }));
    await vault.runTransaction(async (transaction) => {
      await setPageBlobs(transaction, pageId, { image, ocr });
      await transaction.execute('UPDATE pages SET width = ?, height = ? WHERE id = ?', [
        width,
        height,
        pageId,
      ]);
    });
  });
}

/** Like `addTestDocument`, with page images that show where the words are and differ from their source. */
export async function addDrawnDocument(
  vault: Vault,
  { imageSize = A4_IMAGE_SIZE, ...options }: TestDocumentOptions & { readonly imageSize?: Size },
): Promise<string> {
  const documentId = await addTestDocument(vault, options);
  for (const page of await listPages(vault.database, { documentId })) {
    const { words } = await readOcrResult(vault, page);
    await replacePageContent(vault, page.id, drawWords(vault.ports.skia, words, imageSize), words);
  }
  return documentId;
}

export async function createTestRequest(
  vault: Vault,
  documentIds: readonly string[],
  { selectedIds, ...options }: TestExportOptions = {},
): Promise<ExportRequest> {
  const documents = await listExportDocuments(vault.database, documentIds);
  return {
    documents: applySelection(documents, selectedIds ?? null),
    options: { ...createDefaultOptions(documents, vault.ports.region), ...options },
    baseName: 'Shared',
  };
}

/** Exports and shares the documents, and returns the file that `shareSheet` received. */
export async function shareTestExport(
  vault: Vault,
  shareSheet: FakeShareSheet,
  documentIds: readonly string[],
  options?: TestExportOptions,
): Promise<FakeShareSheet['sharedFiles'][number]> {
  const { file } = await prepareExport(vault, await createTestRequest(vault, documentIds, options));
  await file.shareFile();
  const sharedFile = shareSheet.sharedFiles.pop();
  if (sharedFile === undefined) throw new Error('shareSheet received no file');
  return sharedFile;
}
