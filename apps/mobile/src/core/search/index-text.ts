import type { CalendarDate } from '../dates/calendar-date';
import { getJoinableTokens, joinTokens, tokenizeText } from './tokenizer';

/** A token that no query contains, so that no phrase matches across it. */
export const PHRASE_BOUNDARY = ' ¦ ';

const ORDINAL_SUFFIXES: Readonly<Record<number, string>> = {
  1: 'st',
  2: 'nd',
  3: 'rd',
  21: 'st',
  22: 'nd',
  23: 'rd',
  31: 'st',
};
const MONTH_NAMES = [
  'january',
  'february',
  'march',
  'april',
  'may',
  'june',
  'july',
  'august',
  'september',
  'october',
  'november',
  'december',
];

/** Returns the tokens of `text`, followed by its numbers and compounds without their separators. */
export function createIndexText(text: string): string {
  const tokens = tokenizeText(text);
  const joinedWords = tokens
    .map((_token, index) => getJoinableTokens(tokens, index))
    .filter((joinableTokens) => joinableTokens.length > 1)
    .map(joinTokens);
  return [tokens.map((token) => token.text).join(' '), ...joinedWords].join(PHRASE_BOUNDARY);
}

/** Returns the tokens of each common way to type `date`. */
export function createDateIndexText(date: CalendarDate): string {
  const [year = '', paddedMonth, paddedDay] = date.split('-');
  const [day, month] = [Number(paddedDay), Number(paddedMonth)];
  const monthName = MONTH_NAMES[month - 1] ?? '';
  const shortMonthName = monthName.slice(0, 3);
  const dayAndMonthSpellings = [
    `${paddedDay} ${paddedMonth}`,
    `${day} ${paddedMonth}`,
    `${day} ${month}`,
    `${paddedMonth} ${paddedDay}`,
    `${month} ${paddedDay}`,
    `${month} ${day}`,
    `${paddedDay} ${shortMonthName}`,
    `${day} ${shortMonthName}`,
    `${day} ${monthName}`,
  ];
  const spellings = new Set([
    ...dayAndMonthSpellings.flatMap((spelling) => [
      `${spelling} ${year}`,
      `${spelling} ${year.slice(2)}`,
    ]),
    `${year} ${paddedMonth} ${paddedDay}`,
    `${year} ${month} ${day}`,
    `${year}${paddedMonth}${paddedDay}`,
    `${paddedDay}${shortMonthName}${year}`,
    `${day}${ORDINAL_SUFFIXES[day] ?? 'th'}`,
  ]);
  return [...spellings].join(PHRASE_BOUNDARY);
}
