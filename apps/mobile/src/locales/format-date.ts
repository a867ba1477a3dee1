import { DateTime } from 'luxon';

import {
  countDaysBetween,
  getCalendarDate,
  getToday,
  type CalendarDate,
} from '../core/dates/calendar-date';
import type { Clock } from '../core/ports/clock';
import type { DateOrder } from '../core/ports/region';
import { i18n } from './i18n';

// Luxon has built-in month and weekday names for en-US, so it needs no Intl call.
const LOCALE = 'en-US';
const MINUTE_MS = 60_000;
const NUMERIC_PATTERNS: Record<DateOrder, string> = {
  DMY: 'dd/LL/yyyy',
  MDY: 'LL/dd/yyyy',
  YMD: 'yyyy-LL-dd',
};

function applyPattern(date: CalendarDate, pattern: string): string {
  return DateTime.fromISO(date, { zone: 'utc', locale: LOCALE }).toFormat(pattern);
}

function isSameYear(date: CalendarDate, otherDate: CalendarDate): boolean {
  return date.slice(0, 4) === otherDate.slice(0, 4);
}

/** "14 Mar 2031" */
export function formatFullDate(date: CalendarDate): string {
  return applyPattern(date, 'd LLL yyyy');
}

/** "Thu 28 Jan" in the current year, otherwise "14 Mar 2031". */
export function formatDate(date: CalendarDate, today: CalendarDate): string {
  return isSameYear(date, today) ? applyPattern(date, 'ccc d LLL') : formatFullDate(date);
}

/** "Today", "Yesterday", "Tomorrow", "4 Jan" or "9 Nov 2026". */
export function formatRelativeDate(date: CalendarDate, today: CalendarDate): string {
  const dayOffset = countDaysBetween(today, date);
  if (dayOffset === 0) return i18n.t('dates.today');
  if (dayOffset === -1) return i18n.t('dates.yesterday');
  if (dayOffset === 1) return i18n.t('dates.tomorrow');
  return isSameYear(date, today) ? applyPattern(date, 'd LLL') : formatFullDate(date);
}

/** "Mar 2031" or "March 2031". */
export function formatMonth(date: CalendarDate, length: 'short' | 'long'): string {
  return applyPattern(date, length === 'short' ? 'LLL yyyy' : 'LLLL yyyy');
}

/** "14/03/2031", in `dateOrder`. */
export function formatNumericDate(date: CalendarDate, dateOrder: DateOrder): string {
  return applyPattern(date, NUMERIC_PATTERNS[dateOrder]);
}

/** "just now", "10 minutes ago", "yesterday, 21:14" or "4 Jan, 09:30". */
export function formatPastInstant(epochMs: number, clock: Clock): string {
  const minuteCount = Math.floor((clock.getEpochMs() - epochMs) / MINUTE_MS);
  if (minuteCount === 0) return i18n.t('dates.justNow');
  if (minuteCount > 0 && minuteCount < 60)
    return i18n.t('dates.minutesAgo', { count: minuteCount });

  const timeZone = clock.getTimeZone();
  const time = DateTime.fromMillis(epochMs, { zone: timeZone, locale: LOCALE }).toFormat('HH:mm');
  const date = getCalendarDate(epochMs, timeZone);
  const today = getToday(clock);
  if (date === today) return i18n.t('dates.todayAt', { time });
  if (countDaysBetween(date, today) === 1) return i18n.t('dates.yesterdayAt', { time });
  return i18n.t('dates.dateAt', { date: formatRelativeDate(date, today), time });
}
