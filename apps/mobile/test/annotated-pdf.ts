import { PDFDocument, type PDFRef } from '@cantoo/pdf-lib';

interface AnnotatedPdfOptions {
  /** Returns entries that override those of the annotation's dictionary. */
  readonly createEntries?: (appearance: PDFRef) => object;
  readonly matrix?: number[];
  readonly ownerPassword?: string;
}

/** Creates a page with one annotation whose appearance fills the left half of its box. */
export async function createAnnotatedPdf({
  createEntries,
  matrix,
  ownerPassword,
}: AnnotatedPdfOptions = {}): Promise<Uint8Array> {
  const document = await PDFDocument.create();
  const { context } = document;
  const appearance = context.register(
    context.stream('0 g 0 0 5 10 re f', { BBox: [0, 0, 10, 10], Matrix: matrix }),
  );
  const annotation = context.obj({
    Type: 'Annot',
    Subtype: 'Stamp',
    Rect: [20, 40, 80, 60],
    AP: { N: appearance },
    ...createEntries?.(appearance),
  });
  document.addPage([100, 100]).node.addAnnot(context.register(annotation));
  if (ownerPassword) document.encrypt({ ownerPassword });
  return document.save();
}

export async function countAnnotations(pdfBytes: Uint8Array): Promise<number> {
  const document = await PDFDocument.load(pdfBytes, { ignoreEncryption: true });
  return document.getPage(0).node.Annots()?.size() ?? 0;
}
