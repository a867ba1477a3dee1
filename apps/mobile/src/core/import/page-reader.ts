import { readImageSize, type ImageFormat } from '../imaging/image-header';
import { MAX_PAGE_LONG_EDGE_PX } from '../imaging/render-page';
import type { HeicConverter } from '../ports/heic-converter';
import type { PdfDocument } from '../ports/pdf-renderer';
import type { Ports } from '../ports/platform';
import type { ReadableFile } from '../ports/temporary-file-store';
import type { PageInput } from '../scanning/write-page';
import { detectFileFormat } from './file-format';
import { ImportError, MAX_FILE_MEGABYTES, MAX_IMAGE_MEGAPIXELS, rethrowAs } from './import-error';
import { openPdf, type RequestPassword } from './open-pdf';

/** Binary megabytes, so that a file that any file manager shows as within the limit is accepted. */
const MAX_FILE_BYTE_COUNT = MAX_FILE_MEGABYTES * 2 ** 20;
const MAX_PIXEL_COUNT = MAX_IMAGE_MEGAPIXELS * 1_000_000;

/** The pages of an image or PDF file, read one at a time. */
export interface PageReader {
  readonly pageCount: number;
  readPage(pageIndex: number): Promise<PageInput>;
  close(): Promise<void>;
}

function createImageReader(
  converter: HeicConverter,
  bytes: Uint8Array,
  format: ImageFormat,
): PageReader {
  const size = readImageSize(bytes);
  if (size === null) throw new ImportError('malformedFile');
  if (size.width * size.height > MAX_PIXEL_COUNT) throw new ImportError('imageTooLarge');
  return {
    pageCount: 1,
    readPage: async () => ({
      origin: 'import',
      imageBytes:
        format === 'heic'
          ? await converter.convertImage(bytes).catch(rethrowAs('malformedFile'))
          : bytes,
    }),
    close: () => Promise.resolve(),
  };
}

function createPdfReader(document: PdfDocument): PageReader {
  return {
    pageCount: document.pageCount,
    readPage: async (pageIndex) => ({
      origin: 'pdf',
      imageBytes: await document
        .renderPage(pageIndex, MAX_PAGE_LONG_EDGE_PX)
        .catch(rethrowAs('malformedFile')),
    }),
    close: () => document.close(),
  };
}

/** Checks the file's format and limits without decoding it. Throws `ImportError`. */
export async function openPageReader(
  ports: Pick<Ports, 'heicConverter' | 'pdfRenderer'>,
  file: ReadableFile,
  requestPassword: RequestPassword,
): Promise<PageReader> {
  if (file.byteCount === 0) throw new ImportError('emptyFile');
  if (file.byteCount > MAX_FILE_BYTE_COUNT) throw new ImportError('fileTooLarge');
  const format = await detectFileFormat(file).catch(rethrowAs('unreadableFile'));
  if (format === null) throw new ImportError('unsupportedFormat');
  const bytes = await file.readBytes(0, file.byteCount).catch(rethrowAs('unreadableFile'));
  return format === 'pdf'
    ? createPdfReader(await openPdf(ports.pdfRenderer, bytes, requestPassword))
    : createImageReader(ports.heicConverter, bytes, format);
}
