import { expect, test } from 'vitest';

import { createWordsFromText } from '../../../test/fakes/fake-text-recognizer';
import { findMatchingWordBoxes } from './word-highlights';

const words = createWordsFromText('Bosch drill\nCard 4471 0935');

test('returns the box of a word that matches by prefix', () => {
  expect(findMatchingWordBoxes(words, 'dri')).toEqual([words[1]?.box]);
});

test('returns every box of a number that was typed without its spaces', () => {
  expect(findMatchingWordBoxes(words, '44710935')).toEqual([words[3]?.box, words[4]?.box]);
});
