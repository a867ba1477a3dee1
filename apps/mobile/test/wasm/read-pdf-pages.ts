import { PDFiumLibrary, type PDFiumPage } from '@hyzyla/pdfium';

import type { Size } from '../../src/core/geometry/shapes';

/** `width` and `height` are in points. */
export interface PdfPageContents extends Size {
  readonly text: string;
  /** The undecoded bytes of each image stream. */
  readonly images: Uint8Array[];
  /** The rendered page at one RGBA pixel per point. */
  readonly bitmap: Size & { readonly data: Uint8Array };
}

let libraryPromise: Promise<PDFiumLibrary> | null = null;

async function mapPdfPages<Result>(
  pdfBytes: Uint8Array,
  readPage: (page: PDFiumPage) => Result | Promise<Result>,
): Promise<Result[]> {
  libraryPromise ??= PDFiumLibrary.init();
  const document = await (await libraryPromise).loadDocument(pdfBytes);
  try {
    const results: Result[] = [];
    for (const page of document.pages()) results.push(await readPage(page));
    return results;
  } finally {
    document.destroy();
  }
}

function readPageText(page: PDFiumPage): string {
  return page.getText().replace(/\s+/g, ' ').trim();
}

async function readPageContents(page: PDFiumPage): Promise<PdfPageContents> {
  const { originalWidth: width, originalHeight: height } = page.getOriginalSize();
  const text = readPageText(page);
  const images: Uint8Array[] = [];
  for (const object of page.objects()) {
    if (object.type === 'image') images.push((await object.getImageDataRaw()).data);
  }
  // Rendering closes the page, so it comes last.
  const bitmap = await page.render({ scale: 1, render: 'bitmap' });
  return { width, height, text, images, bitmap };
}

/** Returns what PDFium, the PDF engine of Chrome and Android, finds on each page. */
export function readPdfPages(pdfBytes: Uint8Array): Promise<PdfPageContents[]> {
  return mapPdfPages(pdfBytes, readPageContents);
}

/** Returns the text of each page, without the cost of rendering it. */
export function readPdfTexts(pdfBytes: Uint8Array): Promise<string[]> {
  return mapPdfPages(pdfBytes, readPageText);
}
