import type { FileWriter } from '../ports/temporary-file-store';
import type { FileMetadata } from './export-plan';
import type { PageContent } from './page-content';
import type { SheetLayout } from './paper-layout';
import { createInvisibleFont } from './pdf-font';
import { createPdfObjectWriter, type PdfObjectWriter } from './pdf-object-writer';
import { formatDateString, formatNumbers, formatReference, formatTextString } from './pdf-syntax';
import { createTextLayer, FONT_RESOURCE_NAME } from './pdf-text-layer';

interface PdfWriter {
  addSheet(layout: SheetLayout<PageContent>): Promise<void>;
  /** Completes the file. If no sheet was added, the output stays empty. */
  finishFile(metadata: FileMetadata | null): Promise<void>;
}

// Skia encodes every page, grayscale ones too, as a JPEG with three components.
function writeImage(
  objects: PdfObjectWriter,
  { bytes, width, height }: PageContent,
): Promise<number> {
  return objects.writeStream(
    `/Type /XObject /Subtype /Image /Width ${width} /Height ${height} ` +
      '/ColorSpace /DeviceRGB /BitsPerComponent 8 /Filter /DCTDecode',
    bytes,
  );
}

function writeInfo(objects: PdfObjectWriter, metadata: FileMetadata): Promise<number> {
  return objects.writeDictionary(
    `/Title ${formatTextString(metadata.title)} ` +
      `/CreationDate ${formatDateString(metadata.createdAt)} ` +
      `/ModDate ${formatDateString(metadata.updatedAt)}`,
  );
}

/**
 * Streams a PDF of JPEG images with an invisible text layer. pdf-lib cannot do this job: it holds
 * every image and then the whole file in memory, and a selection can be larger than a phone's memory.
 */
export function createPdfWriter(output: Pick<FileWriter, 'appendBytes'>): PdfWriter {
  const objects = createPdfObjectWriter(output);
  const pageTree = objects.allocateObjectNumber();
  const font = createInvisibleFont(objects);
  const pageReferences: string[] = [];

  return {
    async addSheet({ size, placements }) {
      const imageResources: string[] = [];
      const operators: string[] = [];
      for (const [index, { image, frame }] of placements.entries()) {
        const resourceName = `/Image${index}`;
        const { x, width, height } = frame;
        const y = size.height - frame.y - height;
        imageResources.push(`${resourceName} ${formatReference(await writeImage(objects, image))}`);
        operators.push(
          `q ${formatNumbers([width, 0, 0, height, x, y])} cm ${resourceName} Do Q`,
          createTextLayer(image.words, { x, y, width, height }, font),
        );
      }
      const contents = await objects.writeCompressedStream(operators.join('\n'));
      const page = await objects.writeDictionary(
        `/Type /Page /Parent ${formatReference(pageTree)} /Contents ${formatReference(contents)} ` +
          `/MediaBox [${formatNumbers([0, 0, size.width, size.height])}] ` +
          `/Resources << /XObject << ${imageResources.join(' ')} >> ` +
          `/Font << ${FONT_RESOURCE_NAME} ${formatReference(font.objectNumber)} >> >>`,
      );
      pageReferences.push(formatReference(page));
    },

    async finishFile(metadata) {
      if (pageReferences.length === 0) return;
      await font.writeObjects();
      await objects.writeDictionary(
        `/Type /Pages /Count ${pageReferences.length} /Kids [${pageReferences.join('\n')}]`,
        pageTree,
      );
      const catalog = await objects.writeDictionary(
        `/Type /Catalog /Pages ${formatReference(pageTree)}`,
      );
      const trailerEntries = [`/Root ${formatReference(catalog)}`];
      if (metadata !== null) {
        trailerEntries.push(`/Info ${formatReference(await writeInfo(objects, metadata))}`);
      }
      await objects.writeTrailer(trailerEntries.join(' '));
    },
  };
}
