import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  applyTap,
  createRegion,
  isWordRedacted,
  removeRedactedWords,
  toggleWordRedaction,
} from './redaction';

const IMAGE_SIZE = { width: 1000, height: 2000 };
const LEFT_WORD = {
  text: 'left',
  angleDegrees: 0,
  box: { x: 0.1, y: 0.1, width: 0.2, height: 0.02 },
};
const RIGHT_WORD = { ...LEFT_WORD, text: 'right', box: { ...LEFT_WORD.box, x: 0.33 } };
const WORDS = [LEFT_WORD, RIGHT_WORD];

const fractionArbitrary = fc.double({ min: -0.2, max: 1.2, noNaN: true });
const pointArbitrary = fc.record({ x: fractionArbitrary, y: fractionArbitrary });

function createTap(x: number, y: number) {
  return { point: { x, y }, displaySize: IMAGE_SIZE, radius: 30 };
}

test('clips a drag in any direction to the image', () => {
  expect(createRegion({ x: 1.5, y: 0.5 }, { x: 0.25, y: -1 })).toEqual({
    x: 0.25,
    y: 0,
    width: 0.75,
    height: 0.5,
  });
});

test('removes a word that a region only touches', () => {
  expect(removeRedactedWords(WORDS, [{ x: 0, y: 0, width: 0.101, height: 0.101 }])).toEqual([
    RIGHT_WORD,
  ]);
});

test('the region of any word removes that word', () => {
  fc.assert(
    fc.property(pointArbitrary, pointArbitrary, (corner, oppositeCorner) => {
      const word = { ...LEFT_WORD, box: createRegion(corner, oppositeCorner) };
      expect(removeRedactedWords([word], toggleWordRedaction([], word, IMAGE_SIZE))).toEqual([]);
    }),
  );
});

test('toggling any word twice leaves no region', () => {
  fc.assert(
    fc.property(pointArbitrary, pointArbitrary, (corner, oppositeCorner) => {
      const word = { ...LEFT_WORD, box: createRegion(corner, oppositeCorner) };
      const regions = toggleWordRedaction([], word, IMAGE_SIZE);
      expect(toggleWordRedaction(regions, word, IMAGE_SIZE)).toEqual([]);
    }),
  );
});

test('toggling a word keeps a larger region that covers it', () => {
  const regions = [{ x: 0, y: 0, width: 1, height: 0.5 }];
  expect(toggleWordRedaction(regions, LEFT_WORD, IMAGE_SIZE)).toEqual(regions);
});

test('toggling a word removes the region that a tap added at another scale', () => {
  const regions = applyTap([], WORDS, createTap(0.2, 0.11));
  expect(toggleWordRedaction(regions, LEFT_WORD, { width: 333, height: 666 })).toEqual([]);
});

test('a tap between two words redacts the nearer one', () => {
  const regions = applyTap([], WORDS, createTap(0.32, 0.11));
  expect(WORDS.map((word) => isWordRedacted(regions, word))).toEqual([false, true]);
});

test('a tap on a region removes it', () => {
  const regions = applyTap([], WORDS, createTap(0.2, 0.11));
  expect(applyTap(regions, WORDS, createTap(0.2, 0.11))).toEqual([]);
});

test('a tap far from every word adds no region', () => {
  expect(applyTap([], WORDS, createTap(0.2, 0.5))).toEqual([]);
});
