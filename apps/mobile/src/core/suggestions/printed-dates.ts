import type { CalendarDate } from '../dates/calendar-date';
import type { DateOrder } from '../ports/region';
import { DATE_FORMATS, MASK_CHARACTER, MONTH_PATTERNS } from './date-formats';
import { mergeConfusableLetters, type TextSpan } from './fold-text';

export interface PrintedDate extends TextSpan {
  /** The date under each field order, or `null` if that reading is impossible. */
  readonly readings: Readonly<Record<DateOrder, CalendarDate | null>>;
  /** A date without a day reads as the last day of its month. */
  readonly hasDay: boolean;
}

/** A two-digit year that is further ahead than this belongs to the previous century. */
const MAX_YEARS_AHEAD = 40;
const DIGITS_BY_LETTER: Readonly<Record<string, string>> = {
  o: '0',
  i: '1',
  z: '2',
  s: '5',
  b: '8',
};
const YEAR_FRAGMENT_PATTERN = /\d[\doil|zsb]|[oil|zsb]\d/g;
const MAX_LENGTH_BEFORE_YEAR = 26;
const MAX_LENGTH_AFTER_YEAR = 18;

function parseDigits(text: string): number {
  return Number(
    mergeConfusableLetters(text).replace(/\D/g, (letter) => DIGITS_BY_LETTER[letter] ?? ''),
  );
}

/** Returns the date with these folded fields, or `null` if there is none. */
export function parseDateFields(
  fields: { readonly year?: string; readonly month?: string; readonly day?: string },
  today: CalendarDate,
): CalendarDate | null {
  const { year: yearText = '', month: monthText = '', day: dayText } = fields;
  let year = parseDigits(yearText);
  if (yearText.length === 2) {
    year += 2000 + year > Number(today.slice(0, 4)) + MAX_YEARS_AHEAD ? 1900 : 2000;
  }
  const monthIndex = MONTH_PATTERNS.findIndex((pattern) => pattern.test(monthText));
  const month = monthIndex === -1 ? parseDigits(monthText) : monthIndex + 1;
  const lastDay = new Date(Date.UTC(year, month, 0)).getUTCDate();
  const day = dayText === undefined ? lastDay : parseDigits(dayText);
  if (year < 1900 || month < 1 || month > 12 || day < 1 || day > lastDay) return null;
  return new Date(Date.UTC(year, month - 1, day)).toISOString().slice(0, 10);
}

function getReadings(
  fields: string,
  groups: string[],
  today: CalendarDate,
): PrintedDate['readings'] {
  if (fields === 'aby') {
    const [first, second, third] = groups;
    return {
      DMY: parseDateFields({ day: first, month: second, year: third }, today),
      MDY: parseDateFields({ month: first, day: second, year: third }, today),
      YMD: parseDateFields({ year: first, month: second, day: third }, today),
    };
  }
  const [year, month, day] = ['y', 'm', 'd'].map((field) => groups[fields.indexOf(field)]);
  const date = parseDateFields({ year, month, day }, today);
  return { DMY: date, MDY: date, YMD: date };
}

/** Returns the disjoint spans around the numbers that can be a year. Running text has few of them. */
function listCandidateSpans(foldedText: string): TextSpan[] {
  const spans: { start: number; end: number }[] = [];
  for (const { index } of foldedText.matchAll(YEAR_FRAGMENT_PATTERN)) {
    const span = {
      start: Math.max(0, index - MAX_LENGTH_BEFORE_YEAR),
      end: index + MAX_LENGTH_AFTER_YEAR,
    };
    const previousSpan = spans.at(-1);
    if (previousSpan !== undefined && span.start <= previousSpan.end) previousSpan.end = span.end;
    else spans.push(span);
  }
  return spans;
}

/**
 * Finds everything that has the shape of a date, and masks it in the returned text. An impossible date
 * is included, so that "31/02/2029" is not read as "02/2029".
 */
export function extractPrintedDates(
  foldedText: string,
  today: CalendarDate,
): { dates: PrintedDate[]; maskedText: string } {
  const dates: PrintedDate[] = [];
  let maskedText = '';
  for (const span of listCandidateSpans(foldedText)) {
    let spanText = foldedText.slice(span.start, span.end);
    for (const { fields, pattern } of DATE_FORMATS) {
      spanText = spanText.replace(pattern, (match, ...groups: string[]) => {
        // The argument after the capture groups is the offset of the match.
        const start = span.start + Number(groups[fields.length]);
        const readings = getReadings(fields, groups, today);
        dates.push({ start, end: start + match.length, readings, hasDay: fields.length === 3 });
        return MASK_CHARACTER.repeat(match.length);
      });
    }
    maskedText += foldedText.slice(maskedText.length, span.start) + spanText;
  }
  return { dates, maskedText: maskedText + foldedText.slice(maskedText.length) };
}
