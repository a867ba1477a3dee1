import fc from 'fast-check';
import { expect, test } from 'vitest';

import { appendNumber, createNameDeduplicator, sanitizeBaseName } from './file-names';

test.each([
  ['Car insurance', 'Car insurance'],
  ['  Car insurance.PDF ', 'Car insurance'],
  ['Scan 2027-01-10 09:41', 'Scan 2027-01-10 09-41'],
  ['../../Rent\\2027', 'Rent-2027'],
  ['Flat: lease', 'Flat - lease'],
  ['.hidden.', 'hidden'],
  ['two\nlines\u0000', 'two lines'],
  ['invoice\u202efdp', 'invoicefdp'],
  ['Zoe\u0308 運転免許証 🚗', 'Zoë 運転免許証 🚗'],
  ['50% off #1', '50% off #1'],
  ['CON', 'CON_'],
  ['nul.txt', 'nul_.txt'],
  ['Contract', 'Contract'],
  ['', 'Fallback'],
  ['..', 'Fallback'],
  ['.pdf', 'Fallback'],
])('sanitizes %j to %j', (text, expectedName) => {
  expect(sanitizeBaseName(text, 'Fallback')).toBe(expectedName);
});

test('truncates a long name between characters', () => {
  expect(sanitizeBaseName(`a${'🚗'.repeat(60)}`, 'Fallback')).toBe(`a${'🚗'.repeat(49)}`);
});

test('turns any text into one path segment that fits a file system', () => {
  const unit = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom('/', '\\', '.', ' ', '\ud800'),
  );
  fc.assert(
    fc.property(fc.string({ unit, size: 'medium' }), (text) => {
      const name = sanitizeBaseName(text, 'Fallback');
      expect(name).not.toMatch(/^$|^[. ]|[. ]$|[/\\:\p{Cc}\p{Cs}]/u);
      expect(Buffer.byteLength(`${name} (10000) 50 (2).jpg`)).toBeLessThanOrEqual(255);
    }),
  );
});

test('never returns a name twice, ignoring case', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom('a', 'A', 'a (2)', 'a (3)', 'a (2) (2)')), (names) => {
      const uniqueNames = names.map(createNameDeduplicator());
      expect(new Set(uniqueNames.map((name) => name.toLowerCase())).size).toBe(names.length);
    }),
  );
});

test('numbers 10,000 equal names consecutively', () => {
  const names = Array.from({ length: 10_000 }, () => 'Receipt');
  expect(names.map(createNameDeduplicator()).at(-1)).toBe('Receipt (10000)');
});

test('pads a number to the width of the largest', () => {
  expect(appendNumber('Lease', 2, 12)).toBe('Lease 02');
});
