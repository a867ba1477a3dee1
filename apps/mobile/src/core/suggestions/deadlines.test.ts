import fc from 'fast-check';
import { DateTime } from 'luxon';
import { expect, test } from 'vitest';

import { EXPIRY_CASE_PATHS, predictExpiryDate, readExpiryCases } from '../../../test/expiry-cases';
import { addDays, calendarDateSchema } from '../dates/calendar-date';
import type { DateOrder } from '../ports/region';
import { detectDetails } from './detect-details';
import { analyzePage } from './page-analysis';

const TODAY = '2027-01-10';
const EXPIRY_CASES = EXPIRY_CASE_PATHS.flatMap(readExpiryCases);
const futureDate = fc.integer({ min: 0, max: 7300 }).map((dayCount) => addDays(TODAY, dayCount));

function detectDeadlines(text: string, dateOrder: DateOrder = 'DMY') {
  return detectDetails([analyzePage(text, TODAY)], { today: TODAY, dateOrder }).deadlines;
}

test.each(EXPIRY_CASES)('suggests $expected for $id', (expiryCase) => {
  expect(predictExpiryDate(expiryCase)).toBe(expiryCase.expected);
});

test('reads any future date in each common format', () => {
  const format = fc.constantFrom(
    'dd/LL/yyyy',
    'd.L.yy',
    'dd-LL-yy',
    'dd LL yyyy',
    'yyyy-LL-dd',
    'dd LLL yyyy',
    'dd LLL yy',
    'ddLLLyyyy',
    'LLLL d, yyyy',
  );
  fc.assert(
    fc.property(futureDate, format, (date, pattern) => {
      const printedDate = DateTime.fromISO(date, { locale: 'en-US' }).toFormat(pattern);
      expect(detectDeadlines(`Expires ${printedDate}`)).toMatchObject([{ date }]);
    }),
    { numRuns: 1000 },
  );
});

test('reads any future date as each supported locale writes it', () => {
  const locale = fc.constantFrom('en-GB', 'en-US', 'de', 'fr', 'es', 'it', 'pt-BR', 'nl');
  const format = fc.constantFrom(DateTime.DATE_MED, DateTime.DATE_FULL, DateTime.DATE_HUGE);
  fc.assert(
    fc.property(futureDate, locale, format, (date, localeName, options) => {
      const printedDate = DateTime.fromISO(date, { locale: localeName }).toLocaleString(options);
      expect(detectDeadlines(`Expires ${printedDate}`)).toMatchObject([{ date }]);
    }),
    { numRuns: 1000 },
  );
});

test('returns only valid dates that have not passed, for any text', () => {
  const fragments = EXPIRY_CASES.flatMap(({ text }) => text.split(/(?<=\s)/));
  const unit = fc.oneof(fc.constantFrom(...fragments), fc.string({ unit: 'binary', maxLength: 3 }));
  fc.assert(
    fc.property(fc.array(unit, { size: 'medium' }), (parts) => {
      for (const { date } of detectDeadlines(parts.join(''))) {
        expect(calendarDateSchema.parse(date) >= TODAY).toBe(true);
      }
    }),
  );
});

test('keeps a return date beside a warranty', () => {
  expect(detectDeadlines('20/12/2026\nReturn within 30 days\n2 year warranty')).toMatchObject([
    { date: '2028-12-20', kind: 'expiry' },
    { date: '2027-01-19', kind: 'return' },
  ]);
});

test('lists a repeated date once', () => {
  expect(detectDeadlines('Expires 14 March 2031\nValid until 14/03/2031')).toHaveLength(1);
});

test('offers both readings of an ambiguous date in a month-first region', () => {
  expect(detectDeadlines('Expires 12/03/2029', 'MDY')).toMatchObject([
    { date: '2029-12-03', alternativeDate: '2029-03-12' },
  ]);
});

test.each([
  ['the region is day-first', 'Expires 12/03/2029', 'DMY'],
  ['another date shows the order', 'Issued 04/25/2024\nExpires 12/03/2029', 'MDY'],
  ['the language shows the order', 'Gültig bis 12.03.2029', 'MDY'],
  ['the day equals the month', 'Expires 03/03/2029', 'MDY'],
  ['the other reading has passed', 'Expires 02/01/2027', 'MDY'],
] as const)('offers one reading if %s', (_condition, text, dateOrder) => {
  expect(detectDeadlines(text, dateOrder)).toMatchObject([{ alternativeDate: null }]);
});
