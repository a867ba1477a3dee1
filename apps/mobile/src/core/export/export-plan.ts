import { listExportPages, type ExportDocument } from './export-documents';
import type { ExportOptions } from './export-options';
import { appendNumber, createNameDeduplicator, sanitizeBaseName } from './file-names';

export const FILE_TYPES = {
  pdf: { extension: 'pdf', mimeType: 'application/pdf' },
  jpeg: { extension: 'jpg', mimeType: 'image/jpeg' },
  zip: { extension: 'zip', mimeType: 'application/zip' },
} as const;

export type FileType = keyof typeof FILE_TYPES;

export interface ExportRequest {
  /** With only their selected pages. */
  readonly documents: readonly ExportDocument[];
  readonly options: ExportOptions;
  /** The shared file's name without extension: a result of `sanitizeBaseName`. */
  readonly baseName: string;
}

/** Instants are epoch milliseconds. */
export type FileMetadata = Pick<ExportDocument, 'title' | 'createdAt' | 'updatedAt'>;

/** One PDF or JPEG: the shared file itself, or an entry of the shared ZIP. */
export interface PlannedFile {
  readonly baseName: string;
  readonly metadata: FileMetadata | null;
  readonly documents: readonly ExportDocument[];
}

export function getFileName(baseName: string, fileType: FileType): string {
  return `${baseName}.${FILE_TYPES[fileType].extension}`;
}

export function getSharedFileType({ documents, options }: ExportRequest): FileType {
  if (options.format === 'jpeg') return listExportPages(documents).length > 1 ? 'zip' : 'jpeg';
  return documents.length > 1 && !options.isMerged ? 'zip' : 'pdf';
}

function planMergedPdf({ documents, baseName }: ExportRequest): PlannedFile {
  const metadata = {
    title: baseName,
    createdAt: documents.reduce((min, { createdAt }) => Math.min(min, createdAt), Infinity),
    updatedAt: documents.reduce((max, { updatedAt }) => Math.max(max, updatedAt), -Infinity),
  };
  return { baseName, metadata, documents };
}

function planJpegs(document: ExportDocument, baseName: string): PlannedFile[] {
  const { pages } = document;
  const maxPageNumber = (pages.at(-1)?.index ?? 0) + 1;
  return pages.map((page) => ({
    baseName: pages.length > 1 ? appendNumber(baseName, page.index + 1, maxPageNumber) : baseName,
    metadata: document,
    documents: [{ ...document, pages: [page] }],
  }));
}

function planFilesWithMetadata(request: ExportRequest): PlannedFile[] {
  const { documents, options } = request;
  if (options.format === 'pdf' && options.isMerged && documents.length > 1) {
    return [planMergedPdf(request)];
  }
  const deduplicateTitle = createNameDeduplicator();
  return documents.flatMap((document) => {
    const baseName = deduplicateTitle(sanitizeBaseName(document.title, request.baseName));
    return options.format === 'pdf'
      ? [{ baseName, metadata: document, documents: [document] }]
      : planJpegs(document, baseName);
  });
}

/** Returns the PDFs or JPEGs of an export, with unique names. */
export function planFiles(request: ExportRequest): PlannedFile[] {
  const files = planFilesWithMetadata(request);
  if (request.options.stripsMetadata) {
    // Entry names are part of a ZIP's bytes, so they must not be titles either.
    return files.map(({ documents }, index) => ({
      baseName: appendNumber(request.baseName, index + 1, files.length),
      metadata: null,
      documents,
    }));
  }
  // Page 2 of "Lease" and a one-page document "Lease 2" have the same name.
  const deduplicateName = createNameDeduplicator();
  return files.map((file) => ({ ...file, baseName: deduplicateName(file.baseName) }));
}
