import type { CalendarDate } from '../dates/calendar-date';
import type { DateOrder } from '../ports/region';
import { hasRole, type Token } from './date-tokens';
import { createPhraseMatcher } from './phrase-matcher';
import type { PrintedDate } from './printed-dates';
import { ENGLISH_DATE_WORDS } from './vocabulary/date-words';

/** The orders that are considered in each region. The first wins a tie. */
const CANDIDATE_ORDERS: Readonly<Record<DateOrder, readonly DateOrder[]>> = {
  DMY: ['DMY', 'MDY'],
  MDY: ['MDY', 'DMY'],
  YMD: ['YMD', 'DMY', 'MDY'],
};
/** Language only breaks ties: one date that is impossible in an order outweighs it. */
const LANGUAGE_SCORE = 0.5;

/** A format that is printed beside a label, such as "MM/DD/YYYY". It counts as one date. */
const FORMAT_HINT_PATTERNS: Readonly<Record<DateOrder, RegExp>> = {
  DMY: /\b(?:dd|tt|jj|gg)[-/. ]?mm/,
  MDY: /\bmm[-/. ]?dd[-/. ]?yy/,
  YMD: /yy[-/. ]?mm[-/. ]?dd\b/,
};

const matchEnglishWords = createPhraseMatcher([ENGLISH_DATE_WORDS]);

/** What a page says about its field order, besides its dates. */
export interface DateOrderHints {
  readonly printedOrders: readonly DateOrder[];
  readonly hasLabel: boolean;
  readonly hasEnglishLabel: boolean;
}

interface DateOrderEvidence {
  readonly hints: readonly DateOrderHints[];
  readonly dates: readonly PrintedDate[];
  /** Dates that are known from a machine-readable zone. */
  readonly verifiedDates: ReadonlySet<CalendarDate>;
}

export function findDateOrderHints(foldedText: string, tokens: readonly Token[]): DateOrderHints {
  const labels = tokens.filter((token) =>
    hasRole(token, 'expiry', 'validity', 'warranty', 'return', 'issue', 'purchase'),
  );
  const isEnglish = ({ start, end }: Token): boolean => {
    const [phrase] = matchEnglishWords(foldedText.slice(start, end));
    return phrase?.end === end - start && phrase.roles.length > 0;
  };
  return {
    printedOrders: (['DMY', 'MDY', 'YMD'] as const).filter((order) =>
      FORMAT_HINT_PATTERNS[order].test(foldedText),
    ),
    hasLabel: labels.length > 0,
    hasEnglishLabel: labels.some(isEnglish),
  };
}

/**
 * Ranks the field orders by the number of the text's dates that each explains. `isAmbiguous` is set if
 * the text does not decide and the region differs from the day-first order of most documents.
 */
export function rankDateOrders(
  { hints, dates, verifiedDates }: DateOrderEvidence,
  regionOrder: DateOrder,
): { orders: DateOrder[]; isAmbiguous: boolean } {
  const hasOnlyDayFirstLabels =
    hints.some(({ hasLabel }) => hasLabel) && !hints.some(({ hasEnglishLabel }) => hasEnglishLabel);

  function getScore(order: DateOrder): number {
    let score = order === 'DMY' && hasOnlyDayFirstLabels ? LANGUAGE_SCORE : 0;
    if (hints.some(({ printedOrders }) => printedOrders.includes(order))) score += 1;
    for (const { readings } of dates) {
      const reading = readings[order];
      if (reading !== null) score += verifiedDates.has(reading) ? 2 : 1;
    }
    return score;
  }

  const ranking = CANDIDATE_ORDERS[regionOrder]
    .map((order, index) => ({ order, index, score: getScore(order) }))
    .sort((first, second) => second.score - first.score || first.index - second.index);
  return {
    orders: ranking.map(({ order }) => order),
    isAmbiguous: regionOrder !== 'DMY' && ranking[0]?.score === ranking[1]?.score,
  };
}
