import type { PDFiumDocument, PDFiumLibrary } from '@hyzyla/pdfium';

import type { PdfDocument, PdfRenderer } from '../../src/core/ports/pdf-renderer';
import type { Skia } from '../../src/core/ports/skia';
import { encodeRgbaPixels } from './encode-pixels';

function wrapDocument(skia: Skia, document: PDFiumDocument): PdfDocument {
  return {
    pageCount: document.getPageCount(),
    async renderPage(pageIndex, longEdgePx) {
      const page = document.getPage(pageIndex);
      const { originalWidth, originalHeight } = page.getOriginalSize();
      const scale = longEdgePx / Math.max(originalWidth, originalHeight);
      const bitmap = await page.render({ scale, render: 'bitmap' });
      return encodeRgbaPixels(skia, bitmap.data, bitmap);
    },
    async close() {
      document.destroy();
    },
  };
}

export function createPdfiumPdfRenderer(
  skia: Skia,
  loadLibrary: () => Promise<PDFiumLibrary>,
): PdfRenderer {
  let libraryPromise: Promise<PDFiumLibrary> | null = null;
  return {
    async openDocument(pdfBytes) {
      libraryPromise ??= loadLibrary();
      const library = await libraryPromise;
      try {
        return {
          status: 'opened',
          document: wrapDocument(skia, await library.loadDocument(pdfBytes)),
        };
      } catch (error) {
        // The library reports PDFium's error code only in the message.
        return { status: String(error).includes('Password') ? 'passwordRequired' : 'malformed' };
      }
    },
  };
}
