import { findPage } from '../documents/page-repository';
import type { EncodedImage } from '../imaging/images';
import { readOcrResult, type OcrWord } from '../ocr/ocr-blob';
import { recognizePage } from '../ocr/recognize-page';
import type { Vault } from '../vault/vault';
import { VaultLockedError } from '../vault/vault-errors';
import type { ExportPage } from './export-documents';
import { readExportImage } from './export-image';
import { getRedactedRegions, type ExportOptions } from './export-options';
import { removeRedactedWords } from './redaction';

/** What leaves the vault for one page, after redaction. */
export interface PageContent extends EncodedImage {
  readonly words: readonly OcrWord[];
}

/**
 * Returns the page's words. If its OCR is pending or its OCR blob is damaged, the page is recognized
 * now. A page that cannot be recognized has no words.
 */
export async function readPageWords(vault: Vault, exportPage: ExportPage): Promise<OcrWord[]> {
  const page = await findPage(vault.database, exportPage.id);
  // The boxes of a page that was edited after `exportPage` was read do not match its image.
  if (page?.blobs.image.hash !== exportPage.imageHash) return [];
  try {
    const { words } =
      page.ocrStatus === 'pending'
        ? await recognizePage(vault, page)
        : await readOcrResult(vault, page).catch(() => recognizePage(vault, page));
    return words;
  } catch (error) {
    if (error instanceof VaultLockedError) throw error;
    return [];
  }
}

/** Throws `CorruptBlobError` if the page's image is damaged. */
export async function readPageContent(
  vault: Vault,
  page: ExportPage,
  options: ExportOptions,
): Promise<PageContent> {
  const regions = getRedactedRegions(options, page);
  const image = await readExportImage(vault, page, options.imageSize, regions);
  const words = options.format === 'pdf' ? await readPageWords(vault, page) : [];
  return { ...image, words: removeRedactedWords(words, regions) };
}
