import { splitList } from './fold-text';
import { MONTH_NAMES } from './vocabulary/calendar-words';

/** Replaces matched text, so that no later pattern matches a part of it. */
export const MASK_CHARACTER = '\ufffc';

const MISREADING_PATTERNS: Readonly<Record<string, string>> = {
  a: '[a4]',
  b: '[b8]',
  d: '[d0]',
  e: '[e3]',
  g: '[g6]',
  i: '[il1]',
  l: '[il1]',
  m: '(?:m|rn)',
  o: '[o0]',
  s: '[s5]',
  y: '[yv]',
};
const MONTH_SOURCES = MONTH_NAMES.map((names) =>
  splitList(names)
    .join('|')
    .replace(/[a-z]/g, (letter) => MISREADING_PATTERNS[letter] ?? letter),
);
/** Matches the names of each month, in calendar order. */
export const MONTH_PATTERNS = MONTH_SOURCES.map((source) => new RegExp(`^(?:${source})$`));

// Every quantifier is bounded, so matching takes linear time.
const DIGIT = '[\\doil|zsb]';
const TWO_DIGITS = `(\\d\\d|[0-3oil|z]${DIGIT})`;
/** "Is" and "il" are words, not 15 and 11. After a label, "1 4" is a 14 that OCR has split. */
const NUMBER = `(\\d\\d|(?!i[sl] )[0-3oil|z]${DIGIT}|(?<=[a-z:] )[0-3] \\d|(?<![oil])\\d|\\b[il]\\b)`;
const DAY = `${NUMBER}(?:st|nd|rd|th|er|\\.?°)?`;
const LONG_YEAR = `((?:[1il]9|[2z][0o])${DIGIT}{2})`;
const SHORT_YEAR = `(\\d${DIGIT}|${DIGIT}\\d)(?![:%])`;
const MONTH_NAME = MONTH_SOURCES.join('|');
const MONTH = `(${MONTH_NAME})`;
/** Passports print the month in two languages: "BEA/MAY", "AUG /AOÛT", "10月/OCT". */
const BILINGUAL_MONTH = `(?:(?: \\d\\d? ?)?[^\\s/\\d]{1,9} ?/ ?)?${MONTH}(?:\\.? ?/ ?[^\\s/\\d]{2,9}| (?:${MONTH_NAME})){0,2}`;
const SEPARATOR = ' {0,2}[-/.,·|] {0,2}';
const GAP = '[-/., ]{0,3}';
const WRAPPING_GAP = '[-/.,\\s]{0,3}(?:(?:day of|of|del?)\\s)?';
/** Rejects the remainder of a longer number, or of a date whose day is unreadable. */
const NO_DAY_BEFORE = '(?<!/|\\b\\d\\d?[.,]|(?:^|[\\soil]|\\b[a-z])\\d\\S?[- ]|[\\s?]\\? )';

/** The 4 in "T4 MAR 2031", where a letter stands for an unknown first digit. */
const HALF_READ_NUMBER = '(?<=\\b[a-z])\\d\\b';
/** A date can touch its label, as in "EXP03/25/2031", but cannot begin inside a word or a number. */
const DATE_START = `(?:(?<![a-z\\d])|(?<!\\d)(?=\\d)(?!${HALF_READ_NUMBER}))`;

interface DateFormat {
  /** Names the capture groups in order. `a` and `b` are a day and a month in either order. */
  readonly fields: 'ymd' | 'dmy' | 'mdy' | 'aby' | 'my' | 'ym' | '';
  readonly pattern: RegExp;
}

function createFormat(fields: DateFormat['fields'], ...parts: string[]): DateFormat {
  return { fields, pattern: new RegExp(`${DATE_START}${parts.join('')}(?![a-z\\d])`, 'g') };
}

/** Patterns for folded text, in order of precedence. */
export const DATE_FORMATS: readonly DateFormat[] = [
  // 2031年3月14日
  createFormat('ymd', LONG_YEAR, ' ?[年년] ?', NUMBER, ' ?[月월] ?', NUMBER),
  // 2031-03-14, 2031-03-14T23:59
  createFormat('ymd', '(?<!\\d[/.])', LONG_YEAR, '[-/.]', NUMBER, '[-/.]', NUMBER, '(?:t\\d\\d)?'),
  // 14/03/2031, 03-14-2031, 14. 3. 2031
  createFormat(
    'aby',
    '(?!\\d\\d/\\d\\d ?-)',
    NUMBER,
    SEPARATOR,
    NUMBER,
    `(?:${SEPARATOR}| )`,
    LONG_YEAR,
  ),
  // 14/03/31, 14.03.31, 14-03-31
  createFormat('aby', NUMBER, ' ?/ ?', NUMBER, ' ?/ ?', SHORT_YEAR, '(?!/\\d)'),
  createFormat('aby', '(?<!\\d\\.)', NUMBER, '\\. ?', NUMBER, '\\. ?', SHORT_YEAR, '(?!\\.\\d)'),
  createFormat('aby', '(?<!\\d-)', NUMBER, '-', NUMBER, '-', SHORT_YEAR, '(?!-\\d)'),
  // March 14th, 2031
  createFormat('mdy', MONTH, '(?![a-z])', WRAPPING_GAP, DAY, '[-/.,\\s]{1,3}', LONG_YEAR),
  // 14 MAR/MARS 2031, 14 de marzo de 2031, 14MAR31
  createFormat('dmy', DAY, WRAPPING_GAP, BILINGUAL_MONTH, WRAPPING_GAP, LONG_YEAR),
  createFormat('dmy', DAY, GAP, BILINGUAL_MONTH, GAP, "'?", SHORT_YEAR),
  // 2031-MAR-14
  createFormat('ymd', LONG_YEAR, '[-/. ]?', BILINGUAL_MONTH, '[-/. ]?', NUMBER),
  // 14 03 2031, 2031 03 14, 14 03 31
  createFormat('aby', TWO_DIGITS, ' {1,2}', TWO_DIGITS, '[ .]{1,2}', LONG_YEAR),
  createFormat(
    'ymd',
    '(?<!\\d[-/.])',
    LONG_YEAR,
    '[-/. ]{1,3}',
    TWO_DIGITS,
    '[-/. ]{1,3}',
    TWO_DIGITS,
  ),
  createFormat('aby', '(?<!\\d )([0-3]\\d) ([01]\\d) (\\d\\d)(?![ :]\\d)'),
  // The start of "1 Jan - 31 Dec 2031" or "1-15 June 2031", which has no reading of its own
  createFormat(
    '',
    `(?:(?:${MONTH_NAME}) \\d\\d?|\\d\\d? (?:${MONTH_NAME})|\\d\\d?(?=-))`,
    `(?= ?- ?${MASK_CHARACTER})`,
  ),
  // 20310314
  createFormat('ymd', '(20\\d\\d)(0[1-9]|1[0-2])([0-3]\\d)'),
  // 14032031, which is more likely an account number unless it directly follows a label
  createFormat('aby', '(?<=(?:exp|expires|expiry|until)[.:]? ?)', '([0-3]\\d)([0-3]\\d)(20\\d\\d)'),
  // March 2031, MAR-31
  createFormat('my', NO_DAY_BEFORE, MONTH, WRAPPING_GAP, LONG_YEAR),
  createFormat('my', NO_DAY_BEFORE, MONTH, "(?:[-/.]| ?')?", SHORT_YEAR),
  // 03/2031, 03 2031, 2031-03, 2031 MAR
  createFormat('my', NO_DAY_BEFORE, NUMBER, ' ?[-/.] ?', LONG_YEAR),
  createFormat('my', NO_DAY_BEFORE, TWO_DIGITS, ' ', LONG_YEAR),
  createFormat('ym', LONG_YEAR, '[-/.]', TWO_DIGITS, '(?![-/.]\\S)'),
  createFormat('ym', LONG_YEAR, '[-/. ]?', MONTH),
  // 03/31, 03-31
  createFormat('my', NO_DAY_BEFORE, TWO_DIGITS, ' ?/ ?', SHORT_YEAR, '(?! ?/)'),
  createFormat('my', '(?<!-)(0\\d|1[0-2])-(\\d\\d)(?![-:])'),
];
