import {
  AnnotationFlags,
  concatTransformationMatrix,
  drawObject,
  PDFArray,
  PDFDict,
  PDFDocument,
  PDFName,
  PDFNumber,
  PDFRef,
  PDFStream,
  popGraphicsState,
  pushGraphicsState,
  type PDFPage,
} from '@cantoo/pdf-lib';

import type { Rectangle } from '../geometry/shapes';

const INVISIBLE_FLAGS = AnnotationFlags.Hidden | AnnotationFlags.NoView;

function readNumbers(dictionary: PDFDict, key: string): number[] {
  const array = dictionary.lookupMaybe(PDFName.of(key), PDFArray);
  return array?.asArray().map((_, index) => array.lookup(index, PDFNumber).asNumber()) ?? [];
}

/** Returns the bounds of the PDF rectangle `corners` after the affine transformation `matrix`. */
function getTransformedBounds(corners: number[], matrix: number[] = []): Rectangle {
  const [left = 0, bottom = 0, right = 0, top = 0] = corners;
  const [scaleX = 1, skewY = 0, skewX = 0, scaleY = 1, offsetX = 0, offsetY = 0] = matrix;
  const points = [left, right].flatMap((x) => [bottom, top].map((y) => ({ x, y })));
  const xValues = points.map((point) => scaleX * point.x + skewX * point.y + offsetX);
  const yValues = points.map((point) => skewY * point.x + scaleY * point.y + offsetY);
  const x = Math.min(...xValues);
  const y = Math.min(...yValues);
  return { x, y, width: Math.max(...xValues) - x, height: Math.max(...yValues) - y };
}

/** Returns the reference to the appearance that a viewer shows, or `null` if it shows none. */
function findVisibleAppearance(annotation: PDFDict): PDFRef | null {
  const flags = annotation.lookupMaybe(PDFName.of('F'), PDFNumber)?.asNumber() ?? 0;
  if ((flags & INVISIBLE_FLAGS) !== 0) return null;

  const normalEntry = annotation.lookupMaybe(PDFName.of('AP'), PDFDict)?.get(PDFName.of('N'));
  // A check box or radio button has one appearance for each state.
  const appearancesByState = annotation.context.lookup(normalEntry);
  const state = annotation.lookupMaybe(PDFName.of('AS'), PDFName) ?? PDFName.of('Off');
  const entry = appearancesByState instanceof PDFDict ? appearancesByState.get(state) : normalEntry;
  return entry instanceof PDFRef ? entry : null;
}

/** Draws the annotation as ISO 32000-1 section 12.5.5 defines, and returns `true` if it is visible. */
function drawAnnotation(page: PDFPage, annotation: PDFDict): boolean {
  const appearanceReference = findVisibleAppearance(annotation);
  if (appearanceReference === null) return false;
  const appearance = annotation.context.lookup(appearanceReference);
  if (!(appearance instanceof PDFStream)) return false;

  const { dict: dictionary } = appearance;
  const source = getTransformedBounds(
    readNumbers(dictionary, 'BBox'),
    readNumbers(dictionary, 'Matrix'),
  );
  if (source.width === 0 || source.height === 0) return false;
  const target = getTransformedBounds(readNumbers(annotation, 'Rect'));
  const scaleX = target.width / source.width;
  const scaleY = target.height / source.height;
  const offsetX = target.x - source.x * scaleX;
  const offsetY = target.y - source.y * scaleY;

  // Viewers accept an appearance without a subtype, but page content can draw only a form XObject.
  dictionary.set(PDFName.of('Subtype'), PDFName.of('Form'));
  page.pushOperators(
    pushGraphicsState(),
    concatTransformationMatrix(scaleX, 0, 0, scaleY, offsetX, offsetY),
    drawObject(page.node.newXObject('Annotation', appearanceReference)),
    popGraphicsState(),
  );
  return true;
}

/** Moves visible annotations into the page content. Returns `pdfBytes` itself if there are none. */
export async function flattenAnnotations(pdfBytes: Uint8Array): Promise<Uint8Array> {
  // The empty password opens a file that has only an owner password.
  const document = await PDFDocument.load(pdfBytes, { password: '', updateMetadata: false });
  let isModified = false;
  for (const page of document.getPages()) {
    for (const entry of page.node.Annots()?.asArray() ?? []) {
      const annotation = document.context.lookup(entry);
      if (annotation instanceof PDFDict && drawAnnotation(page, annotation)) isModified = true;
    }
    page.node.delete(PDFName.Annots);
  }
  if (!isModified) return pdfBytes;
  return document.save({ useObjectStreams: false, updateFieldAppearances: false });
}
