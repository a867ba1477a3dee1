import type { CalendarDate } from '../dates/calendar-date';
import type { DateOrder } from '../ports/region';
import { mergeConfusableLetters, splitList, type TextSpan } from './fold-text';
import { MONTH_NAMES } from './vocabulary/calendar-words';

export interface PrintedDate extends TextSpan {
  /** The date under each field order, or `null` if that reading is impossible. */
  readonly readings: Readonly<Record<DateOrder, CalendarDate | null>>;
  /** A date without a day reads as the last day of its month. */
  readonly hasDay: boolean;
}

/** Replaces matched text, so that no later pattern matches a part of it. */
export const MASK_CHARACTER = '\ufffc';

/** A two-digit year that is further ahead than this belongs to the previous century. */
const MAX_YEARS_AHEAD = 40;
const DIGITS_BY_LETTER: Readonly<Record<string, string>> = {
  o: '0',
  i: '1',
  z: '2',
  s: '5',
  b: '8',
};
const MISREADING_PATTERNS: Readonly<Record<string, string>> = {
  i: '[il1]',
  o: '[o0]',
  s: '[s5]',
  v: '[vy]',
  b: '[b8]',
  m: '(?:m|rn)',
};
const MONTHS_BY_NAME = new Map(
  MONTH_NAMES.flatMap((names, index) =>
    splitList(names).map((name) => [mergeConfusableLetters(name), index + 1] as const),
  ),
);

// Every quantifier is bounded, so matching takes linear time.
const DIGIT = '[\\doil|zsb]';
const TWO_DIGITS = `(\\d\\d|[0-3oil|z]${DIGIT})`;
/** "Is" and "il" are words, not 15 and 11. After a label, "1 4" is a 14 that OCR has split. */
const NUMBER = `(\\d\\d|(?!i[sl] )[0-3oil|z]${DIGIT}|(?<=[a-z:] )[0-3] \\d|\\d)`;
const DAY = `${NUMBER}(?:st|nd|rd|th|er|\\.?°)?`;
const LONG_YEAR = `((?:[1il]9|[2z][0o])${DIGIT}{2})`;
const SHORT_YEAR = `(\\d${DIGIT}|${DIGIT}\\d)(?![:%])`;
const MONTH_NAME = [...MONTHS_BY_NAME.keys()]
  .join('|')
  .replace(/[a-z]/g, (letter) => MISREADING_PATTERNS[letter] ?? letter);
const MONTH = `(${MONTH_NAME})`;
/** Passports print the month in two languages: "BEA/MAY", "AUG /AOÛT", "10月/OCT". */
const BILINGUAL_MONTH = `(?:(?: \\d\\d? ?)?[^\\s/\\d]{1,9} ?/ ?)?${MONTH}(?:\\.? ?/ ?[^\\s/\\d]{2,9}| (?:${MONTH_NAME})){0,2}`;
const SEPARATOR = ' {0,2}[-/.,] {0,2}';
const GAP = '[-/., ]{0,3}';
const WRAPPING_GAP = '[-/.,\\s]{0,3}(?:(?:day of|of|del?)\\s)?';
/** Rejects the remainder of a longer number, or of a date whose day is unreadable. */
const NO_DAY_BEFORE = '(?<!/|\\b\\d\\d?[.,]|(?:^|\\s)\\d\\S?[- ])';

/** `fields` names the capture groups in order. `a` and `b` are a day and a month in either order. */
const DATE_FORMATS = [
  { fields: 'ymd', source: `${LONG_YEAR} ?[年년] ?${NUMBER} ?[月월] ?${NUMBER}` },
  { fields: 'ymd', source: `(?<!\\d[/.])${LONG_YEAR}[-/.]${NUMBER}[-/.]${NUMBER}(?:t\\d\\d)?` },
  {
    fields: 'aby',
    source: `(?!\\d\\d/\\d\\d ?-)${NUMBER}${SEPARATOR}${NUMBER}(?:${SEPARATOR}| )${LONG_YEAR}`,
  },
  { fields: 'aby', source: `${NUMBER} ?/ ?${NUMBER} ?/ ?${SHORT_YEAR}(?!/\\d)` },
  { fields: 'aby', source: `(?<!\\d\\.)${NUMBER}\\. ?${NUMBER}\\. ?${SHORT_YEAR}(?!\\.\\d)` },
  { fields: 'aby', source: `(?<!\\d-)${NUMBER}-${NUMBER}-${SHORT_YEAR}(?!-\\d)` },
  { fields: 'mdy', source: `${MONTH}(?![a-z])${WRAPPING_GAP}${DAY}[-/.,\\s]{1,3}${LONG_YEAR}` },
  { fields: 'dmy', source: `${DAY}${WRAPPING_GAP}${BILINGUAL_MONTH}${WRAPPING_GAP}${LONG_YEAR}` },
  { fields: 'dmy', source: `${DAY}${GAP}${BILINGUAL_MONTH}${GAP}'?${SHORT_YEAR}` },
  { fields: 'ymd', source: `${LONG_YEAR}[-/. ]?${BILINGUAL_MONTH}[-/. ]?${NUMBER}` },
  { fields: 'aby', source: `${TWO_DIGITS} {1,2}${TWO_DIGITS}[ .]{1,2}${LONG_YEAR}` },
  {
    fields: 'ymd',
    source: `(?<!\\d[-/.])${LONG_YEAR}[-/. ]{1,3}${TWO_DIGITS}[-/. ]{1,3}${TWO_DIGITS}`,
  },
  { fields: 'aby', source: '(?<!\\d )([0-3]\\d) ([01]\\d) (\\d\\d)(?![ :]\\d)' },
  // The start of a range that shares the end's year, as in "1 Jan - 31 Dec 2027", has no reading.
  {
    fields: '',
    source: `(?:(?:${MONTH_NAME}) \\d\\d?|\\d\\d? (?:${MONTH_NAME})|\\d\\d?(?=-))(?= ?- ?${MASK_CHARACTER})`,
  },
  { fields: 'ymd', source: '(20\\d\\d)(0[1-9]|1[0-2])([0-3]\\d)' },
  { fields: 'my', source: `${NO_DAY_BEFORE}${MONTH}${WRAPPING_GAP}${LONG_YEAR}` },
  { fields: 'my', source: `${NO_DAY_BEFORE}${MONTH}(?:[-/.]| ?')?${SHORT_YEAR}` },
  { fields: 'my', source: `${NO_DAY_BEFORE}${NUMBER}(?: ?[-/.] ?| )${LONG_YEAR}` },
  { fields: 'ym', source: `${LONG_YEAR}[-/.]${TWO_DIGITS}(?![-/.]\\S)` },
  { fields: 'ym', source: `${LONG_YEAR}[-/. ]?${MONTH}` },
  { fields: 'my', source: `${NO_DAY_BEFORE}${TWO_DIGITS} ?/ ?${SHORT_YEAR}(?! ?/)` },
  { fields: 'my', source: `(?<!-)(0\\d|1[0-2])-(\\d\\d)(?![-:])` },
].map(({ fields, source }) => ({
  fields,
  // A date can touch its label, as in "EXP03/25/2031", but cannot begin inside a word or a number.
  pattern: new RegExp(`(?:(?<![a-z\\d])|(?<!\\d)(?=\\d))${source}(?![a-z\\d])`, 'g'),
}));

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
  const monthName = mergeConfusableLetters(monthText).replace('8', 'b').replace('rn', 'm');
  const month = MONTHS_BY_NAME.get(monthName) ?? parseDigits(monthText);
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

/**
 * Finds everything that has the shape of a date, and masks it in the returned text. An impossible date
 * is included, so that "31/02/2029" is not read as "02/2029".
 */
export function extractPrintedDates(
  foldedText: string,
  today: CalendarDate,
): { dates: PrintedDate[]; maskedText: string } {
  const dates: PrintedDate[] = [];
  let maskedText = foldedText;
  for (const { fields, pattern } of DATE_FORMATS) {
    maskedText = maskedText.replace(pattern, (match, ...groups: string[]) => {
      const start = Number(groups[fields.length]);
      const readings = getReadings(fields, groups, today);
      dates.push({ start, end: start + match.length, readings, hasDay: fields.length === 3 });
      return MASK_CHARACTER.repeat(match.length);
    });
  }
  return { dates, maskedText };
}
