import { Platform } from 'react-native';

import type { PdfModule } from '../../modules/paperlatch-pdf';
import type { PdfRenderer } from '../core/ports/pdf-renderer';

export function createNativePdfRenderer(
  pdfModule: PdfModule,
  flattenAnnotations: (pdfBytes: Uint8Array) => Promise<Uint8Array>,
): PdfRenderer {
  /** Android's renderer draws no annotations, so filled form fields and signatures would be missing. */
  async function prepareDocument(pdfBytes: Uint8Array): Promise<Uint8Array> {
    if (Platform.OS === 'ios') return pdfBytes;
    // The renderer accepts some damaged files that pdf-lib rejects.
    return flattenAnnotations(pdfBytes).catch(() => pdfBytes);
  }

  return {
    async openDocument(pdfBytes) {
      const inspection = await pdfModule.inspectDocument(pdfBytes);
      if (inspection.status !== 'opened') return { status: inspection.status };

      let preparedBytes: Uint8Array | null = null;
      return {
        status: 'opened',
        document: {
          pageCount: inspection.pageCount,
          async renderPage(pageIndex, longEdgePx) {
            preparedBytes ??= await prepareDocument(pdfBytes);
            return pdfModule.renderPage(preparedBytes, pageIndex, longEdgePx);
          },
          close: () => Promise.resolve(),
        },
      };
    },
  };
}
