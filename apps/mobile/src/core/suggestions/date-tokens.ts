import type { DurationLikeObject } from 'luxon';

import type { CalendarDate } from '../dates/calendar-date';
import { splitCells } from './fold-text';
import { createPhraseMatcher, type Phrase } from './phrase-matcher';
import { extractPrintedDates, type PrintedDate } from './printed-dates';
import { extractPrintedDurations } from './printed-durations';
import {
  DAY_FIRST_DATE_WORDS,
  ENGLISH_DATE_WORDS,
  type DateWordRole,
} from './vocabulary/date-words';

interface Lexeme extends Phrase<DateWordRole> {
  readonly date?: PrintedDate;
  readonly duration?: DurationLikeObject;
}

/** The part of a line between two column gaps. */
interface Cell {
  /** Blank lines are not counted. */
  readonly lineIndex: number;
  readonly lineStart: number;
  readonly columnIndex: number;
  readonly firstTokenIndex: number;
  lastTokenIndex: number;
}

/** A date, a duration, a vocabulary phrase or another significant word. */
export interface Token extends Lexeme {
  readonly index: number;
  readonly cell: Cell;
  readonly sentenceIndex: number;
  /** The punctuation, numbers and filler words since the previous token. */
  readonly precedingText: string;
}

/** A full stop after a shorter word marks an abbreviation. */
const MIN_SENTENCE_FINAL_WORD_LENGTH = 4;

const matchDateWords = createPhraseMatcher([ENGLISH_DATE_WORDS, ...DAY_FIRST_DATE_WORDS]);

function listLexemes(foldedText: string, today: CalendarDate): Lexeme[] {
  const { dates, maskedText: textWithoutDates } = extractPrintedDates(foldedText, today);
  const { durations, maskedText } = extractPrintedDurations(textWithoutDates);
  return [
    ...matchDateWords(maskedText),
    ...dates.map((date) => ({ start: date.start, end: date.end, roles: [], date })),
    ...durations.map((duration) => ({ ...duration, roles: [] })),
  ].sort((first, second) => first.start - second.start);
}

/** Returns the cell that continues after `gap`: `cell` itself, the next column or the next line. */
function advanceCell(cell: Cell, gap: string, gapStart: number, firstTokenIndex: number): Cell {
  const lineOffset = gap.lastIndexOf('\n') + 1;
  if (lineOffset === 0) {
    return splitCells(gap).length === 1
      ? cell
      : { ...cell, columnIndex: cell.columnIndex + 1, firstTokenIndex };
  }
  return {
    lineIndex: cell.lineIndex + 1,
    lineStart: gapStart + lineOffset,
    // The line can begin with cells that hold only a dash.
    columnIndex: splitCells(gap.slice(lineOffset).trimStart()).length - 1,
    firstTokenIndex,
    lastTokenIndex: firstTokenIndex,
  };
}

/** Splits `foldedText` into tokens. The distance between two tokens is the difference of their indexes. */
export function tokenizeText(foldedText: string, today: CalendarDate): Token[] {
  const tokens: Token[] = [];
  let cell: Cell = {
    lineIndex: 0,
    lineStart: 0,
    columnIndex: 0,
    firstTokenIndex: 0,
    lastTokenIndex: 0,
  };
  let previous: Lexeme = { start: 0, end: 0, roles: [] };
  let sentenceIndex = 0;
  // The words after the slash in "Date of expiry / Geçerlilik tarihi" repeat the label.
  let translatedCell: Cell | null = null;

  for (const lexeme of listLexemes(foldedText, today)) {
    const { start, end, roles, date, duration } = lexeme;
    const index = tokens.length;
    const gap = foldedText.slice(previous.end, start);
    if (gap !== ' ') {
      const isAfterFullWord = previous.end - previous.start >= MIN_SENTENCE_FINAL_WORD_LENGTH;
      if (isAfterFullWord && /^[.?!;]\s/.test(gap)) sentenceIndex++;
      if (gap.includes('/') && previous.roles.length > 0) translatedCell = cell;
      cell = advanceCell(cell, gap, previous.end, index);
    }
    previous = lexeme;

    const isSignificant =
      roles.length > 0
        ? roles.some((role) => role !== 'filler')
        : cell !== translatedCell && /^[a-z]{2}/.test(foldedText.slice(start, end));
    if (!isSignificant && date === undefined && duration === undefined) continue;
    const precedingText = foldedText.slice(tokens[index - 1]?.end ?? 0, start);
    tokens.push({ start, end, roles, date, duration, index, cell, sentenceIndex, precedingText });
    cell.lastTokenIndex = index;
  }
  return tokens;
}

export function hasRole(token: Token | undefined, ...roles: DateWordRole[]): boolean {
  return token !== undefined && token.roles.some((role) => roles.includes(role));
}

export function getLineDistance(first: Token, second: Token): number {
  return Math.abs(second.cell.lineIndex - first.cell.lineIndex);
}

/** Returns up to `maxCount` tokens before `token`, nearest first. */
export function listPrecedingTokens(
  tokens: readonly Token[],
  token: Token,
  maxCount: number,
): Token[] {
  return tokens.slice(Math.max(0, token.index - maxCount), token.index).reverse();
}
