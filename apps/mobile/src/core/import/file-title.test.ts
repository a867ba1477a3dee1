import fc from 'fast-check';
import { expect, test } from 'vitest';

import { documentDetailsSchema } from '../documents/document';
import { getTitleFromFileName } from './file-title';

test.each([
  ['Reçu été 2026 (1)', 'Reçu été 2026 (1)'],
  ['Rec\u0327u.JPG', 'Reçu'],
  ['tenancy_agreement.pdf.pdf', 'tenancy agreement'],
  ['Invoice no. 4471', 'Invoice no. 4471'],
  ['Scan of passport.heic', 'Scan of passport'],
])('turns %s into %s', (fileName, expectedTitle) => {
  expect(getTitleFromFileName(fileName)).toBe(expectedTitle);
});

test.each([
  'IMG_0042.HEIC',
  'PXL_20270110_094100123.MP.jpg',
  'IMG-20270110-WA0003.jpg',
  '1000012345.jpg',
  '3F2504E0-4F89-41D3-9A0C-0305E82C3301.jpeg',
  '.pdf',
])('takes no title from %s', (fileName) => {
  expect(getTitleFromFileName(fileName)).toBeNull();
});

test('returns only titles that a document accepts', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 200, size: 'max' }), (fileName) => {
      const title = getTitleFromFileName(fileName) ?? 'Scan';
      expect(documentDetailsSchema.shape.title.safeParse(title).success).toBe(true);
      expect(title).not.toMatch(/\p{Surrogate}/u);
    }),
  );
});
