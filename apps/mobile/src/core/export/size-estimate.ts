import type { Vault } from '../vault/vault';
import { CorruptBlobError } from '../vault/vault-errors';
import type { ExportPage } from './export-documents';
import { readExportImage } from './export-image';
import type { ExportOptions, ImageSize } from './export-options';

/** Positions in the pages' cumulative byte count, so that large pages are sampled more often. */
const SAMPLE_QUANTILES = [1 / 6, 3 / 6, 5 / 6];
const PDF_FILE_OVERHEAD_BYTE_COUNT = 2000;
const PDF_PAGE_OVERHEAD_BYTE_COUNT = 600;
/** The size of a compressed text layer relative to the page's OCR blob. */
const TEXT_LAYER_RATIO = 0.15;

function sumImageByteCounts(pages: readonly ExportPage[]): number {
  return pages.reduce((sum, page) => sum + page.imageByteCount, 0);
}

/** Returns at most three pages that represent `pages` in `measureCompressionRatio`. */
export function selectSamplePages(pages: readonly ExportPage[]): readonly ExportPage[] {
  if (pages.length <= SAMPLE_QUANTILES.length) return pages;
  const totalByteCount = sumImageByteCounts(pages);
  const sampleOffsets = SAMPLE_QUANTILES.map((quantile) => quantile * totalByteCount);
  const samplePages: ExportPage[] = [];
  let startOffset = 0;
  for (const page of pages) {
    const endOffset = startOffset + page.imageByteCount;
    if (sampleOffsets.some((offset) => offset >= startOffset && offset < endOffset)) {
      samplePages.push(page);
    }
    startOffset = endOffset;
  }
  return samplePages;
}

/** Encodes `samplePages` at `imageSize`, and returns their size relative to the stored images. */
export async function measureCompressionRatio(
  vault: Vault,
  samplePages: readonly ExportPage[],
  imageSize: ImageSize,
): Promise<number> {
  if (imageSize === 'original') return 1;
  let storedByteCount = 0;
  let encodedByteCount = 0;
  for (const page of samplePages) {
    try {
      encodedByteCount += (await readExportImage(vault, page, imageSize, [])).bytes.length;
      storedByteCount += page.imageByteCount;
    } catch (error) {
      // The export itself reports a damaged page.
      if (!(error instanceof CorruptBlobError)) throw error;
    }
  }
  return storedByteCount === 0 ? 1 : encodedByteCount / storedByteCount;
}

export function estimateByteCount(
  pages: readonly ExportPage[],
  format: ExportOptions['format'],
  compressionRatio: number,
): number {
  const imageByteCount = sumImageByteCounts(pages) * compressionRatio;
  if (format === 'jpeg') return Math.ceil(imageByteCount);
  const overheadByteCount = pages.reduce(
    (sum, page) => sum + PDF_PAGE_OVERHEAD_BYTE_COUNT + page.ocrByteCount * TEXT_LAYER_RATIO,
    PDF_FILE_OVERHEAD_BYTE_COUNT,
  );
  return Math.ceil(imageByteCount + overheadByteCount);
}
