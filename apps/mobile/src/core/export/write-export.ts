import type { FileWriter } from '../ports/temporary-file-store';
import type { Zlib } from '../ports/zlib';
import type { ExportDocument, ExportPage } from './export-documents';
import {
  getFileName,
  getSharedFileType,
  planFiles,
  type ExportRequest,
  type PlannedFile,
} from './export-plan';
import { addJpegMetadata } from './jpeg-metadata';
import type { PageContent } from './page-content';
import { layOutCard, layOutPage, supportsCardLayout } from './paper-layout';
import { createPdfWriter } from './pdf-writer';
import { createZipWriter } from './zip-writer';

/** Returns `null` for a page to leave out. */
type PageReader = (document: ExportDocument, page: ExportPage) => Promise<PageContent | null>;

async function writePdf(
  zlib: Zlib,
  request: ExportRequest,
  file: PlannedFile,
  readPage: PageReader,
  output: FileWriter,
): Promise<void> {
  const { paperSize, usesCardLayout } = request.options;
  const pdf = createPdfWriter(zlib, output);
  for (const document of file.documents) {
    const isCard = usesCardLayout && supportsCardLayout(document, request.documents.length);
    const cardSides: PageContent[] = [];
    for (const page of document.pages) {
      const content = await readPage(document, page);
      if (content === null) continue;
      if (isCard) cardSides.push(content);
      else await pdf.addSheet(layOutPage(content, paperSize));
    }
    if (cardSides.length > 0) await pdf.addSheet(layOutCard(cardSides, paperSize));
  }
  await pdf.finishFile(file.metadata);
}

async function writeJpeg(
  { documents: [document], metadata }: PlannedFile,
  readPage: PageReader,
  output: FileWriter,
): Promise<void> {
  const page = document?.pages[0];
  if (document === undefined || page === undefined) return;
  const content = await readPage(document, page);
  if (content === null) return;
  await output.appendBytes(
    metadata === null ? content.bytes : addJpegMetadata(content.bytes, metadata),
  );
}

/** Appends the PDF, JPEG or ZIP for `request` to `output`, one page at a time. */
export async function writeExport(
  zlib: Zlib,
  request: ExportRequest,
  readPage: PageReader,
  output: FileWriter,
): Promise<void> {
  const { format } = request.options;
  const zip = getSharedFileType(request) === 'zip' ? createZipWriter(zlib, output) : null;
  for (const file of planFiles(request)) {
    const entry = zip?.createEntry(
      getFileName(file.baseName, format),
      file.metadata?.updatedAt ?? null,
    );
    if (format === 'pdf') await writePdf(zlib, request, file, readPage, entry ?? output);
    else await writeJpeg(file, readPage, entry ?? output);
    await entry?.close();
  }
  await zip?.finishFile();
}
