import { Platform } from 'react-native';

import { countAnnotations, createAnnotatedPdf } from '../../test/annotated-pdf';
import { flattenAnnotations } from '../core/import/flatten-annotations';
import { createNativePdfRenderer } from './native-pdf-renderer';

describe('PdfRenderer adapter', () => {
  /** Returns the arguments that the native module receives for the second page. */
  async function renderSecondPage(pdfBytes) {
    const renderPage = jest.fn();
    const inspectDocument = async () => ({ status: 'opened', pageCount: 2 });
    const renderer = createNativePdfRenderer({ inspectDocument, renderPage }, flattenAnnotations);
    await (await renderer.openDocument(pdfBytes)).document.renderPage(1, 3000);
    return renderPage.mock.lastCall;
  }

  test.each(['passwordRequired', 'malformed'])('reports status %s', async (status) => {
    const renderer = createNativePdfRenderer(
      { inspectDocument: async () => ({ status }) },
      flattenAnnotations,
    );
    expect(await renderer.openDocument(Uint8Array.of(1))).toEqual({ status });
  });

  test('flattens annotations only for Android', async () => {
    const [renderedBytes] = await renderSecondPage(await createAnnotatedPdf());
    expect(await countAnnotations(renderedBytes)).toBe(Platform.select({ ios: 1, android: 0 }));
  });

  test('renders the original bytes of a file that pdf-lib cannot parse', async () => {
    const pdfBytes = Uint8Array.of(1, 2, 3);
    expect(await renderSecondPage(pdfBytes)).toEqual([pdfBytes, 1, 3000]);
  });
});
