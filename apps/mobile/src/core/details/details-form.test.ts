import { expect, test } from 'vitest';

import { createBlankDetails } from '../documents/document';
import {
  applyDetailsInput,
  hasDetailsChanges,
  listInvalidFields,
  listTagCompletions,
} from './details-form';

const SAVED_DETAILS = { ...createBlankDetails('Car insurance'), tags: ['car'] };
const KNOWN_TAGS = ['car', 'Élan', 'road tax', 'Travel'];

test.each([
  ['splits typed tags at commas', ' fuel, ,tyres ', ['car', 'fuel', 'tyres']],
  ['ignores a tag that differs only in case', 'CAR', ['car']],
  ['spells a typed tag as it is already known', 'travel', ['car', 'Travel']],
])('%s', (_name, pendingTag, expectedTags) => {
  expect(applyDetailsInput(SAVED_DETAILS, { pendingTag }, KNOWN_TAGS).tags).toEqual(expectedTags);
});

test('stores a blank document number as null', () => {
  expect(applyDetailsInput(SAVED_DETAILS, { docNumber: '  ' }, []).docNumber).toBeNull();
});

test.each([
  ['', ['Élan', 'road tax', 'Travel']],
  ['t', ['road tax', 'Travel']],
  ['road t', ['road tax']],
  ['EL', ['Élan']],
])('completes %j with the unused tags %j', (text, expectedTags) => {
  expect(listTagCompletions(['car'], text, KNOWN_TAGS)).toEqual(expectedTags);
});

test('reports no changes after an edit is reverted', () => {
  expect(hasDetailsChanges(SAVED_DETAILS, { title: 'Car insurance ', docNumber: '' })).toBe(false);
});

test('accepts text at its length limit', () => {
  expect(
    listInvalidFields({ ...SAVED_DETAILS, title: 'x'.repeat(120), notes: 'x'.repeat(2000) }),
  ).toEqual([]);
});

test.each([
  ['an empty title', { title: '' }, 'title'],
  ['a title over the limit', { title: 'x'.repeat(121) }, 'title'],
  ['notes over the limit', { notes: 'x'.repeat(2001) }, 'notes'],
  ['a tag over the limit', { tags: ['x'.repeat(41)] }, 'tags'],
  [
    'an expiry before the issue',
    { issueDate: '2027-01-02', expiryDate: '2027-01-01' },
    'expiryDate',
  ],
])('rejects %s', (_name, changes, expectedField) => {
  expect(listInvalidFields({ ...SAVED_DETAILS, ...changes })).toEqual([expectedField]);
});
