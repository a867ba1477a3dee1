import { expect, test } from 'vitest';

import { unwrapLines } from './unwrap-lines';

test('joins a sentence that continues on the next line', () => {
  expect(unwrapLines('The insurer covers the vehicle against loss and\ndamage.')).toBe(
    'The insurer covers the vehicle against loss and damage.',
  );
});

test.each([
  ['short lines', 'milk\neggs'],
  ['table rows', 'Policy number of the main driver   NM-204-7781\nvehicle   Hatchback'],
  ['list items', 'The tenant agrees to each of the following:\na) to pay the rent'],
])('keeps the line breaks between %s', (_name, text) => {
  expect(unwrapLines(text)).toBe(text);
});
