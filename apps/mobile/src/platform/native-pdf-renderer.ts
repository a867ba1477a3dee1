import { Platform } from 'react-native';

import type { PdfModule } from '../../modules/paperlatch-pdf';
import type { PdfRenderer } from '../core/ports/pdf-renderer';

/** Android's renderer draws no annotations, so filled form fields and signatures would be missing. */
async function prepareAndroidDocument(pdfBytes: Uint8Array): Promise<Uint8Array> {
  const { flattenAnnotations } = await import('../core/import/flatten-annotations');
  // The renderer accepts some damaged files that pdf-lib rejects.
  return flattenAnnotations(pdfBytes).catch(() => pdfBytes);
}

export function createNativePdfRenderer(pdfModule: PdfModule): PdfRenderer {
  return {
    async openDocument(pdfBytes) {
      const inspection = await pdfModule.inspectDocument(pdfBytes);
      if (inspection.status !== 'opened') return { status: inspection.status };

      let preparedBytes = Platform.OS === 'ios' ? pdfBytes : null;
      return {
        status: 'opened',
        document: {
          pageCount: inspection.pageCount,
          async renderPage(pageIndex, longEdgePx) {
            preparedBytes ??= await prepareAndroidDocument(pdfBytes);
            return pdfModule.renderPage(preparedBytes, pageIndex, longEdgePx);
          },
          close: () => Promise.resolve(),
        },
      };
    },
  };
}
