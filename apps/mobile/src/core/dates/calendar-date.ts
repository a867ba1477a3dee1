import { DateTime } from 'luxon';
import { z } from 'zod';

import type { Clock } from '../ports/clock';

export const DAY_MS = 86_400_000;

export const calendarDateSchema = z.iso.date();

/** A `yyyy-mm-dd` date with no time zone. String order is chronological order. */
export type CalendarDate = z.infer<typeof calendarDateSchema>;

/** Returns the date of the instant `epochMs` in `timeZone`. */
export function getCalendarDate(epochMs: number, timeZone: string): CalendarDate {
  const date = DateTime.fromMillis(epochMs, { zone: timeZone }).toISODate();
  if (date === null) throw new RangeError(`Invalid epochMs ${epochMs} or timeZone ${timeZone}`);
  return date;
}

/** Returns the current date in the device's time zone. */
export function getToday(clock: Clock): CalendarDate {
  return getCalendarDate(clock.getEpochMs(), clock.getTimeZone());
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Returns the number of days from `startDate` to `endDate`, negative if `endDate` is earlier. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}
