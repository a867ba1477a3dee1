import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createWordsFromText } from '../../../test/fakes/fake-text-recognizer';
import type { RecognizedWord } from '../ports/text-recognizer';
import { arrangeInReadingOrder } from './reading-order';

const IMAGE_SIZE = { width: 1400, height: 1800 };
const TABLE_TEXT = [
  'Certificate of insurance',
  'Policy number                          NM-204-7781',
  'Cover starts                            29/01/2031',
  'Valid until                             28/01/2032',
].join('\n');
const EXPECTED_TABLE_TEXT = TABLE_TEXT.replace(/ {2,}/g, '   ');

/** Rotates `word` around the image center, and returns it with its new axis-aligned box. */
function rotateWord(word: RecognizedWord, angleDegrees: number) {
  const { width, height } = IMAGE_SIZE;
  const cosine = Math.cos((angleDegrees * Math.PI) / 180);
  const sine = Math.sin((angleDegrees * Math.PI) / 180);
  const corners = [0, 1].flatMap((column) =>
    [0, 1].map((row) => ({
      x: (word.box.x + column * word.box.width - 0.5) * width,
      y: (word.box.y + row * word.box.height - 0.5) * height,
    })),
  );
  const xs = corners.map(({ x, y }) => (x * cosine - y * sine) / width + 0.5);
  const ys = corners.map(({ x, y }) => (x * sine + y * cosine) / height + 0.5);
  const [x, y] = [Math.min(...xs), Math.min(...ys)];
  const box = { x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y };
  return { ...word, box, angleDegrees };
}

test('keeps each label with its value, in any input order', () => {
  const words = createWordsFromText(TABLE_TEXT);
  fc.assert(
    fc.property(fc.shuffledSubarray(words, { minLength: words.length }), (shuffledWords) => {
      expect(arrangeInReadingOrder(shuffledWords, IMAGE_SIZE).text).toBe(EXPECTED_TABLE_TEXT);
    }),
  );
});

test('returns the same text at any page angle', () => {
  fc.assert(
    fc.property(fc.integer({ min: -180, max: 180 }), (angleDegrees) => {
      const words = createWordsFromText(TABLE_TEXT).map((word) => rotateWord(word, angleDegrees));
      expect(arrangeInReadingOrder(words, IMAGE_SIZE).text).toBe(EXPECTED_TABLE_TEXT);
    }),
    { examples: [[45], [90], [180], [-90]] },
  );
});

test('follows lines that curve by more than the line spacing', () => {
  const text =
    'the tenant pays the rent on the first day\nand keeps the garden tidy all year round';
  const words = createWordsFromText(text).map((word) => ({
    ...word,
    box: { ...word.box, y: word.box.y + 0.06 * word.box.x },
  }));

  expect(arrangeInReadingOrder(words, IMAGE_SIZE).text).toBe(text);
});

test('reads columns of running text one after the other', () => {
  const leftColumn = ['one', 'two', 'six', 'ten'].map((name) => `left column has line ${name}`);
  const rightColumn = ['one', 'two', 'six', 'ten'].map((name) => `right column has line ${name}`);
  const rows = leftColumn.map((line, index) => `${line}      ${rightColumn[index]}`);

  const { text } = arrangeInReadingOrder(createWordsFromText(rows.join('\n')), IMAGE_SIZE);

  expect(text.split('\n')).toEqual([...leftColumn, '', ...rightColumn]);
});

test('keeps the rows of a wide table of figures', () => {
  const text = Array(5).fill('Wall plugs pack of 50   2 x 1.60 3.20').join('\n');

  expect(
    arrangeInReadingOrder(createWordsFromText(text), IMAGE_SIZE).text.split('\n'),
  ).toHaveLength(5);
});

test('separates distant paragraphs with one blank line', () => {
  const words = createWordsFromText('First paragraph\n\n\n\n\nSecond paragraph');

  expect(arrangeInReadingOrder(words, IMAGE_SIZE).text).toBe('First paragraph\n\nSecond paragraph');
});

test('returns every word exactly once, for any boxes', () => {
  const fraction = fc.double({ min: 0, max: 1, noNaN: true });
  const word = fc.record({
    text: fc.string({ minLength: 1 }),
    box: fc.record({ x: fraction, y: fraction, width: fraction, height: fraction }),
    angleDegrees: fc.integer({ min: -180, max: 180 }),
  });
  fc.assert(
    fc.property(fc.array(word), (words) => {
      expect(new Set(arrangeInReadingOrder(words, IMAGE_SIZE).words)).toEqual(new Set(words));
    }),
  );
});
