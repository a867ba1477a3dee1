import { DateTime } from 'luxon';

import type { CalendarDate } from '../dates/calendar-date';
import { findLabeledDate, findUnlabeledDate, type DateAnalysis } from './document-dates';
import { START_EVENTS, type Period } from './periods';

export interface Deadline {
  readonly date: CalendarDate;
  readonly kind: 'expiry' | 'return';
}

/** Adds each return, warranty or validity period to the date on which it starts. */
export function computeDurationDeadlines(analysis: DateAnalysis): Deadline[] {
  const { periods, dates } = analysis;
  const datedEvents = (['start', ...START_EVENTS] as const)
    .map((field) => ({ field, date: findLabeledDate(dates, [field]) }))
    .filter(({ date }) => date !== null);
  const hasPrintedExpiry = dates.some(({ field }) => field === 'expiry');
  const unlabeledDate = findUnlabeledDate(analysis);

  function findStartDate({ startEvents }: Period): CalendarDate | null {
    const namedEvent = datedEvents.find(({ field }) => startEvents.includes(field));
    return (namedEvent ?? datedEvents[0])?.date ?? unlabeledDate;
  }

  return periods.flatMap((period) => {
    const startDate = findStartDate(period);
    if (startDate === null || (hasPrintedExpiry && period.kind === 'validity')) return [];
    const date = DateTime.fromISO(startDate, { zone: 'utc' }).plus(period.duration).toISODate();
    return date === null ? [] : { date, kind: period.kind === 'return' ? 'return' : 'expiry' };
  });
}
