import { PDFDocument } from '@cantoo/pdf-lib';
import { PDFiumLibrary } from '@hyzyla/pdfium';
import { Platform } from 'react-native';

import { flattenAnnotations } from './flatten-annotations';
import { createNativePdfRenderer } from './native-pdf-renderer';

/** Creates a page with one annotation whose appearance fills the left half of its box. */
async function createAnnotatedPdf({ createEntries = () => ({}), matrix, ownerPassword } = {}) {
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
    ...createEntries(appearance),
  });
  document.addPage([100, 100]).node.addAnnot(context.register(annotation));
  if (ownerPassword) document.encrypt({ ownerPassword });
  return document.save();
}

async function countAnnotations(pdfBytes) {
  const document = await PDFDocument.load(pdfBytes);
  return document.getPage(0).node.Annots()?.size() ?? 0;
}

describe('flattenAnnotations', () => {
  let pdfium;

  beforeAll(async () => {
    pdfium = await PDFiumLibrary.init();
  });

  /** PDFium draws annotations here, as a viewer does. */
  async function listDarkByteOffsets(pdfBytes) {
    const document = await pdfium.loadDocument(pdfBytes);
    const { data } = await document.getPage(0).render({ scale: 1, render: 'bitmap' });
    document.destroy();
    return [...data.keys()].filter((offset) => data[offset] < 128);
  }

  test.each([
    ['a scaled appearance', {}],
    ['a rotated appearance', { matrix: [0, 1, -1, 0, 3, 7] }],
    ['a ticked check box', { createEntries: (Yes) => ({ AP: { N: { Yes } }, AS: 'Yes' }) }],
    ['a file with an owner password', { ownerPassword: 'owner' }],
  ])('draws %s as a viewer does', async (_name, options) => {
    const pdfBytes = await createAnnotatedPdf(options);
    const expectedOffsets = await listDarkByteOffsets(pdfBytes);
    const flattenedBytes = await flattenAnnotations(pdfBytes);
    expect(expectedOffsets).not.toEqual([]);
    expect(await countAnnotations(flattenedBytes)).toBe(0);
    expect(await listDarkByteOffsets(flattenedBytes)).toEqual(expectedOffsets);
  });

  test.each([
    ['a hidden annotation', () => ({ F: 2 })],
    ['a link', () => ({ Subtype: 'Link', AP: undefined })],
    ['an unticked check box', (Yes) => ({ AP: { N: { Yes } }, AS: 'Off' })],
  ])('returns a file with only %s unchanged', async (_name, createEntries) => {
    const pdfBytes = await createAnnotatedPdf({ createEntries });
    expect(await flattenAnnotations(pdfBytes)).toBe(pdfBytes);
  });
});

describe('PdfRenderer adapter', () => {
  /** Returns the arguments that the native module receives for the second page. */
  async function renderSecondPage(pdfBytes) {
    const renderPage = jest.fn();
    const inspectDocument = async () => ({ status: 'opened', pageCount: 2 });
    const renderer = createNativePdfRenderer({ inspectDocument, renderPage });
    await (await renderer.openDocument(pdfBytes)).document.renderPage(1, 3000);
    return renderPage.mock.lastCall;
  }

  test.each(['passwordRequired', 'malformed'])('reports status %s', async (status) => {
    const renderer = createNativePdfRenderer({ inspectDocument: async () => ({ status }) });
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
