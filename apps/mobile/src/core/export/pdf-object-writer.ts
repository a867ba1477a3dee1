import {
  PDFCrossRefSection,
  PDFStream,
  PDFTrailer,
  PDFTrailerDict,
  typedArrayFor,
  type PDFContext,
  type PDFObject,
  type PDFRef,
} from '@cantoo/pdf-lib';
import { concatUint8Arrays } from 'uint8array-extras';

import type { FileWriter } from '../ports/temporary-file-store';

interface PdfObjectWriter {
  /** Appends every object of the context to the output, and deletes it from the context. */
  flushObjects(): Promise<void>;
  /** Call it once, after the last `flushObjects`. */
  writeTrailer(entries: { readonly Root: PDFRef; readonly Info?: PDFRef }): Promise<void>;
}

function serializeObject({ objectNumber }: PDFRef, object: PDFObject): (string | Uint8Array)[] {
  if (!(object instanceof PDFStream)) {
    return [`${objectNumber} 0 obj\n${object.toString()}\nendobj\n`];
  }
  // PDFStream's own serializer copies an image byte by byte, which is slow without a JIT.
  object.updateDict();
  return [
    `${objectNumber} 0 obj\n${object.dict.toString()}\nstream\n`,
    object.getContents(),
    '\nendstream\nendobj\n',
  ];
}

/** Replaces pdf-lib's `PDFWriter`, which needs every image and the whole file in memory at once. */
export function createPdfObjectWriter(
  context: PDFContext,
  output: Pick<FileWriter, 'appendBytes'>,
): PdfObjectWriter {
  const writtenObjects: { reference: PDFRef; offset: number }[] = [];
  let byteCount = 0;

  return {
    flushObjects() {
      const chunks: Uint8Array[] = [];
      function addChunk(chunk: string | Uint8Array): void {
        chunks.push(typedArrayFor(chunk));
        byteCount += chunk.length;
      }

      if (byteCount === 0) addChunk(`${context.header.toString()}\n`);
      for (const [reference, object] of context.enumerateIndirectObjects()) {
        writtenObjects.push({ reference, offset: byteCount });
        serializeObject(reference, object).forEach(addChunk);
        context.delete(reference);
      }
      return output.appendBytes(concatUint8Arrays(chunks));
    },

    writeTrailer(entries) {
      const crossReferences = PDFCrossRefSection.create();
      writtenObjects.sort(
        (first, second) => first.reference.objectNumber - second.reference.objectNumber,
      );
      for (const { reference, offset } of writtenObjects)
        crossReferences.addEntry(reference, offset);
      const sections = [
        crossReferences,
        PDFTrailerDict.of(context.obj({ ...entries, Size: context.largestObjectNumber + 1 })),
        PDFTrailer.forLastCrossRefSectionOffset(byteCount),
      ];
      return output.appendBytes(typedArrayFor(`${sections.join('\n')}\n`));
    },
  };
}
