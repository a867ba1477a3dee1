import { expect, test } from 'vitest';

import { ANGLED_PAGE_CORNERS, createCorners, renderFrame } from '../../../test/synthetic-frames';
import { analyzeFrame } from './analyze-frame';
import { includesPage } from './page-signature';

function readSignature(surface, options) {
  return analyzeFrame(renderFrame([{ corners: ANGLED_PAGE_CORNERS, ...surface }], options)).page
    .signature;
}

const knownSignatures = [readSignature({ textSeed: 1 })];

test.each([
  ['from another angle', createCorners([0.12, 0.22], [0.8, 0.25], [0.7, 0.8], [0.2, 0.78])],
  ['sideways', createCorners([0.9, 0.25], [0.92, 0.72], [0.08, 0.7], [0.1, 0.27])],
  ['upside down', createCorners([0.85, 0.85], [0.15, 0.83], [0.2, 0.15], [0.8, 0.17])],
])('recognizes a page %s', (_name, corners) => {
  expect(includesPage(knownSignatures, readSignature({ corners, textSeed: 1 }))).toBe(true);
});

test('recognizes a page in uneven light', () => {
  const signature = readSignature({ textSeed: 1 }, { getLight: ({ x }) => 1 - 0.5 * x });

  expect(includesPage(knownSignatures, signature)).toBe(true);
});

test.each([2, 3, 4])('distinguishes page %i, which has the same line spacing', (textSeed) => {
  expect(includesPage(knownSignatures, readSignature({ textSeed }))).toBe(false);
});

test('distinguishes sparse pages that share a letterhead', () => {
  const [first, second] = [0.4, 0.6].map((lineY) =>
    readSignature({
      hasInk({ x, y }) {
        const isLetterhead = y > 0.1 && y < 0.18 && x % 0.25 < 0.15;
        const isTextLine = Math.abs(y - lineY) < 0.006 && x % 0.012 < 0.005;
        return x > 0.1 && x < 0.9 && (isLetterhead || isTextLine);
      },
    }),
  );

  expect(includesPage([first], second)).toBe(false);
});

test('distinguishes a blank page', () => {
  expect(includesPage(knownSignatures, readSignature({}))).toBe(false);
});

test('treats two blank pages as the same', () => {
  expect(includesPage([readSignature({})], readSignature({ luma: 180 }))).toBe(true);
});
