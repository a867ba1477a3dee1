import type { DurationLikeObject } from 'luxon';

import { MASK_CHARACTER } from './date-formats';
import { splitList, type TextSpan } from './fold-text';
import {
  DURATION_UNIT_NAMES,
  NUMBER_WORDS,
  WORKING_DAY_QUALIFIERS,
} from './vocabulary/calendar-words';

interface PrintedDuration extends TextSpan {
  readonly duration: DurationLikeObject;
}

/** Maps each entry of each list to the list's key. Hyphens become spaces. */
function invertLists(lists: Readonly<Record<string, string>>): Map<string, string> {
  return new Map(
    Object.entries(lists).flatMap(([key, list]) =>
      splitList(list).map((entry) => [entry.replaceAll('-', ' '), key] as const),
    ),
  );
}

const NUMBERS_BY_WORD = invertLists(NUMBER_WORDS);
const UNITS_BY_NAME = invertLists(DURATION_UNIT_NAMES);
const NUMBER_WORD = [...NUMBERS_BY_WORD.keys()].join('|').replaceAll(' ', '[- ]');
const UNIT_NAME = [...UNITS_BY_NAME.keys()].join('|');
const WORKING_DAY_QUALIFIER = splitList(WORKING_DAY_QUALIFIERS).join('|');

/** Matches "30 days", "3O days", "90-day", "five years" and the end of "twelve (12) months". */
const DURATION_PATTERN = new RegExp(
  `\\b(?<!\\d[.,])([1-9][\\do]{0,2}|${NUMBER_WORD})\\)?[-\\s]{0,2}(${UNIT_NAME})\\b(?! (?:${WORKING_DAY_QUALIFIER}))`,
  'g',
);

/** Finds the durations in `foldedText`, and masks them in the returned text. */
export function extractPrintedDurations(foldedText: string): {
  durations: PrintedDuration[];
  maskedText: string;
} {
  const durations: PrintedDuration[] = [];
  const maskedText = foldedText.replace(
    DURATION_PATTERN,
    (match, amount: string, unitName: string, start: number) => {
      const digits =
        NUMBERS_BY_WORD.get(amount.replaceAll('-', ' ')) ?? amount.replaceAll('o', '0');
      const unit = UNITS_BY_NAME.get(unitName) ?? 'days';
      durations.push({ start, end: start + match.length, duration: { [unit]: Number(digits) } });
      return MASK_CHARACTER.repeat(match.length);
    },
  );
  return { durations, maskedText };
}
