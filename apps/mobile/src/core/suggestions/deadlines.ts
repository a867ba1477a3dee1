import { countDaysBetween, type CalendarDate } from '../dates/calendar-date';
import type { DateAnalysis } from './document-dates';
import { computeDurationDeadlines, type Deadline } from './duration-deadlines';

export interface DetectedDeadline extends Deadline {
  /** The reading with day and month swapped, if that is as likely and has not passed either. */
  readonly alternativeDate: CalendarDate | null;
}

const MAX_DEADLINE_COUNT = 5;
/** A printed deadline this close to a computed one is the same deadline, as its issuer counts it. */
const SAME_DEADLINE_DAY_COUNT = 14;

/** Returns the latest deadlines, one per date. */
function selectLatestDeadlines(deadlines: readonly DetectedDeadline[]): DetectedDeadline[] {
  return [...new Map(deadlines.map((deadline) => [deadline.date, deadline])).values()]
    .sort((first, second) => (first.date < second.date ? 1 : -1))
    .slice(0, MAX_DEADLINE_COUNT);
}

function differsByOneDigit(date: CalendarDate, otherDate: CalendarDate): boolean {
  return date.split('').filter((digit, index) => digit !== otherDate[index]).length === 1;
}

function isSameDeadline(deadline: Deadline, otherDeadline: Deadline): boolean {
  const dayCount = Math.abs(countDaysBetween(deadline.date, otherDeadline.date));
  return deadline.kind === otherDeadline.kind && dayCount <= SAME_DEADLINE_DAY_COUNT;
}

/**
 * Returns the deadlines that have not passed, latest first. A date with a check digit replaces a
 * misread copy of itself, and a printed date replaces one that is computed from a duration.
 */
export function detectDeadlines(analysis: DateAnalysis): DetectedDeadline[] {
  const { dates, verifiedDates, today } = analysis;
  const verifiedDeadlines = selectLatestDeadlines(
    [...verifiedDates].map((date) => ({ date, kind: 'expiry', alternativeDate: null })),
  );
  const printedDeadlines = selectLatestDeadlines(
    dates.flatMap(({ date, field, alternativeDate }) => {
      if (field !== 'expiry' && field !== 'return') return [];
      if (verifiedDeadlines.some((deadline) => differsByOneDigit(deadline.date, date))) return [];
      const hasAlternative = alternativeDate !== null && alternativeDate >= today;
      return { date, kind: field, alternativeDate: hasAlternative ? alternativeDate : null };
    }),
  );
  const computedDeadlines = computeDurationDeadlines(analysis)
    .filter((deadline) => !printedDeadlines.some((printed) => isSameDeadline(printed, deadline)))
    .map((deadline) => ({ ...deadline, alternativeDate: null }));
  return selectLatestDeadlines([
    ...computedDeadlines,
    ...printedDeadlines,
    ...verifiedDeadlines,
  ]).filter(({ date }) => date >= today);
}
