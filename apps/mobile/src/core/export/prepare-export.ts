import type { FileWriter } from '../ports/temporary-file-store';
import type { Vault } from '../vault/vault';
import { CorruptBlobError, VaultLockedError } from '../vault/vault-errors';
import { listExportPages, type ExportDocument, type ExportPage } from './export-documents';
import {
  ExportCancelledError,
  ExportStorageError,
  NoReadablePagesError,
  PdfTooLargeError,
} from './export-errors';
import { FILE_TYPES, getFileName, getSharedFileType, type ExportRequest } from './export-plan';
import { readPageContent, type PageContent } from './page-content';
import { estimateByteCount, measureCompressionRatio, selectSamplePages } from './size-estimate';
import { createTemporaryExportFile, type TemporaryExportFile } from './temporary-export-file';
import { writeExport } from './write-export';

/** Readers with signed 32-bit offsets cannot open a PDF above 2 GiB. */
const MAX_PDF_BYTE_COUNT = 2e9;
/** Space that an export leaves free for the vault's database. */
const RESERVED_BYTE_COUNT = 10e6;

export interface DamagedPage {
  readonly documentTitle: string;
  readonly pageIndex: number;
}

export interface PreparedExport {
  readonly file: TemporaryExportFile;
  /** The selected pages that `file` lacks. The user must know them before the file is shared. */
  readonly damagedPages: readonly DamagedPage[];
}

interface ExportObserver {
  readonly signal?: AbortSignal;
  readonly onProgress?: (completedPageCount: number) => void;
}

/** Returns the estimated size of the file. Throws if it exceeds a PDF's limit or the free space. */
async function checkFileSize(vault: Vault, request: ExportRequest): Promise<number> {
  const { format, imageSize } = request.options;
  const pages = listExportPages(request.documents);
  const maxByteCount = getSharedFileType(request) === 'pdf' ? MAX_PDF_BYTE_COUNT : Infinity;
  const freeByteCount = await vault.ports.fileStore.getFreeByteCount();
  const usableByteCount = freeByteCount - RESERVED_BYTE_COUNT;

  // Encoding sample pages is slow, and unnecessary if the stored images fit.
  const originalByteCount = estimateByteCount(pages, format, 1);
  if (originalByteCount <= Math.min(maxByteCount, usableByteCount)) return originalByteCount;

  const ratio = await measureCompressionRatio(vault, selectSamplePages(pages), imageSize);
  const byteCount = estimateByteCount(pages, format, ratio);
  if (byteCount > maxByteCount) throw new PdfTooLargeError(maxByteCount, byteCount);
  if (byteCount > usableByteCount) {
    throw new ExportStorageError(byteCount + RESERVED_BYTE_COUNT, freeByteCount);
  }
  return byteCount;
}

/**
 * Writes the temporary file for `request`. Rejects with an error of `export-errors.ts`, a
 * `VaultLockedError` or the error of a failed write, and then leaves no file.
 */
export async function prepareExport(
  vault: Vault,
  request: ExportRequest,
  { signal, onProgress }: ExportObserver = {},
): Promise<PreparedExport> {
  const { ports } = vault;
  const { options } = request;
  const fileType = getSharedFileType(request);
  const pages = listExportPages(request.documents);
  const estimatedByteCount = await checkFileSize(vault, request);

  const damagedPages: DamagedPage[] = [];
  let completedPageCount = 0;

  function assertRunning(): void {
    if (vault.lockSignal.aborted) throw new VaultLockedError();
    if (signal?.aborted) throw new ExportCancelledError();
  }

  async function readPage(document: ExportDocument, page: ExportPage): Promise<PageContent | null> {
    assertRunning();
    const content = await readPageContent(vault, page, options).catch((error: unknown) => {
      if (!(error instanceof CorruptBlobError)) throw error;
      damagedPages.push({ documentTitle: document.title, pageIndex: page.index });
      return null;
    });
    completedPageCount += 1;
    onProgress?.(completedPageCount);
    return content;
  }

  async function writeContent(output: FileWriter): Promise<void> {
    try {
      await writeExport(ports.zlib, request, readPage, output);
    } catch (error) {
      assertRunning();
      // The error of a write to a full disk has no portable code, so the free space identifies it.
      const isDiskFull = (await ports.fileStore.getFreeByteCount()) < RESERVED_BYTE_COUNT;
      throw isDiskFull
        ? new ExportStorageError(estimatedByteCount + RESERVED_BYTE_COUNT, 0)
        : error;
    }
    assertRunning();
    if (damagedPages.length === pages.length) throw new NoReadablePagesError(pages.length);
  }

  const name = getFileName(request.baseName, fileType);
  const { mimeType } = FILE_TYPES[fileType];
  const file = await ports.wakeLock.runWithLock(() =>
    createTemporaryExportFile(ports, { name, mimeType }, writeContent),
  );
  return { file, damagedPages };
}
