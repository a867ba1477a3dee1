import { JpegEmbedder, PDFContext, PDFHexString, PDFString, type PDFRef } from '@cantoo/pdf-lib';
import { stringToUint8Array } from 'uint8array-extras';

import type { FileWriter } from '../ports/temporary-file-store';
import type { Zlib } from '../ports/zlib';
import type { FileMetadata } from './export-plan';
import type { PageContent } from './page-content';
import type { SheetLayout } from './paper-layout';
import { createInvisibleFont } from './pdf-font';
import { createPdfObjectWriter } from './pdf-object-writer';
import { createPageOperators, FONT_RESOURCE_NAME } from './pdf-page-operators';

interface PdfWriter {
  addSheet(layout: SheetLayout<PageContent>): Promise<void>;
  /** Completes the file. If no sheet was added, the output stays empty. */
  finishFile(metadata: FileMetadata | null): Promise<void>;
}

function registerInfo(context: PDFContext, { title, createdAt, updatedAt }: FileMetadata): PDFRef {
  return context.register(
    context.obj({
      Title: PDFHexString.fromText(title),
      CreationDate: PDFString.fromDate(new Date(createdAt)),
      ModDate: PDFString.fromDate(new Date(updatedAt)),
    }),
  );
}

/** Streams a PDF of JPEG images with an invisible text layer, one sheet at a time. */
export function createPdfWriter(zlib: Zlib, output: Pick<FileWriter, 'appendBytes'>): PdfWriter {
  const context = PDFContext.create();
  const objectWriter = createPdfObjectWriter(context, output);
  const font = createInvisibleFont(context);
  const pageTree = context.nextRef();
  const pages: PDFRef[] = [];

  return {
    async addSheet({ size, placements }) {
      const images: Record<string, PDFRef> = {};
      const operators: string[] = [];
      for (const [index, { image, frame }] of placements.entries()) {
        const imageName = `Image${index}`;
        const embedder = await JpegEmbedder.for(image.bytes);
        images[imageName] = await embedder.embedIntoContext(context);
        const pdfFrame = { ...frame, y: size.height - frame.y - frame.height };
        operators.push(createPageOperators(imageName, image.words, pdfFrame, font));
      }
      const contentBytes = zlib.compressBytes(stringToUint8Array(operators.join('\n')));
      const page = context.obj({
        Type: 'Page',
        Parent: pageTree,
        MediaBox: [0, 0, size.width, size.height],
        Resources: { XObject: images, Font: { [FONT_RESOURCE_NAME]: font.reference } },
        Contents: context.register(context.stream(contentBytes, { Filter: 'FlateDecode' })),
      });
      pages.push(context.register(page));
      await objectWriter.flushObjects();
    },

    async finishFile(metadata) {
      if (pages.length === 0) return;
      font.registerObjects();
      context.assign(pageTree, context.obj({ Type: 'Pages', Count: pages.length, Kids: pages }));
      const catalog = context.register(context.obj({ Type: 'Catalog', Pages: pageTree }));
      const info = metadata === null ? undefined : registerInfo(context, metadata);
      await objectWriter.flushObjects();
      await objectWriter.writeTrailer({ Root: catalog, Info: info });
    },
  };
}
