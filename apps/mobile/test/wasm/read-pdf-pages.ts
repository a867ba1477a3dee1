import { PDFiumLibrary } from '@hyzyla/pdfium';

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

/** Returns what PDFium, the PDF engine of Chrome and Android, finds on each page. */
export async function readPdfPages(pdfBytes: Uint8Array): Promise<PdfPageContents[]> {
  libraryPromise ??= PDFiumLibrary.init();
  const document = await (await libraryPromise).loadDocument(pdfBytes);
  try {
    const pages: PdfPageContents[] = [];
    for (const page of document.pages()) {
      const { originalWidth: width, originalHeight: height } = page.getOriginalSize();
      const text = page.getText().replace(/\s+/g, ' ').trim();
      const images: Uint8Array[] = [];
      for (const object of page.objects()) {
        if (object.type === 'image') images.push((await object.getImageDataRaw()).data);
      }
      // Rendering closes the page, so it comes last.
      const bitmap = await page.render({ scale: 1, render: 'bitmap' });
      pages.push({ width, height, text, images, bitmap });
    }
    return pages;
  } finally {
    document.destroy();
  }
}
