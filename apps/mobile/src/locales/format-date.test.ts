import { expect, test } from 'vitest';

import { createFakeClock } from '../../test/fakes/fake-clock';
import {
  formatDate,
  formatMonth,
  formatNumericDate,
  formatPastInstant,
  formatRelativeDate,
} from './format-date';

const TODAY = '2027-01-01';

test.each([
  ['2027-01-28', 'Thu 28 Jan'],
  ['2031-03-14', '14 Mar 2031'],
])('formatDate formats %s as %s', (date, expected) => {
  expect(formatDate(date, TODAY)).toBe(expected);
});

test.each([
  ['2026-12-30', '30 Dec 2026'],
  ['2026-12-31', 'Yesterday'],
  ['2027-01-01', 'Today'],
  ['2027-01-02', 'Tomorrow'],
  ['2027-09-04', '4 Sep'],
])('formatRelativeDate formats %s as %s', (date, expected) => {
  expect(formatRelativeDate(date, TODAY)).toBe(expected);
});

test.each([
  ['short', 'Mar 2031'],
  ['long', 'March 2031'],
] as const)('formatMonth formats a %s month as %s', (length, expected) => {
  expect(formatMonth('2031-03-01', length)).toBe(expected);
});

test.each([
  ['DMY', '04/03/2031'],
  ['MDY', '03/04/2031'],
  ['YMD', '2031-03-04'],
] as const)('formatNumericDate formats the order %s as %s', (dateOrder, expected) => {
  expect(formatNumericDate('2031-03-04', dateOrder)).toBe(expected);
});

test.each([
  ['2027-01-10T09:40:01Z', 'just now'],
  ['2027-01-10T09:40:00Z', '1 minute ago'],
  ['2027-01-10T08:41:01Z', '59 minutes ago'],
  ['2027-01-10T08:41:00Z', 'today, 08:41'],
  ['2027-01-09T21:14:00Z', 'yesterday, 21:14'],
  ['2026-11-09T09:30:00Z', '9 Nov 2026, 09:30'],
])('formatPastInstant formats %s as %s', (instant, expected) => {
  const clock = createFakeClock();
  clock.setEpochMs(Date.parse('2027-01-10T09:41:00Z'));

  expect(formatPastInstant(Date.parse(instant), clock)).toBe(expected);
});

test('formatPastInstant uses the time zone of the device', () => {
  const clock = createFakeClock();
  clock.setTimeZone('Asia/Tokyo');

  expect(formatPastInstant(Date.parse('2026-11-09T21:14:00Z'), clock)).toBe('10 Nov 2026, 06:14');
});
