import { PDFiumLibrary } from '@hyzyla/pdfium';
import { beforeAll, describe, expect, test } from 'vitest';

import { countAnnotations, createAnnotatedPdf } from '../../../test/annotated-pdf';
import { flattenAnnotations } from './flatten-annotations';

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
