import { DateTime } from 'luxon';

import type { CalendarDate } from '../dates/calendar-date';
import { getLineDistance, hasRole, listPrecedingTokens, type Token } from './date-tokens';
import { findLabeledDate, findUnlabeledDate, type DateAnalysis } from './document-dates';

export interface Deadline {
  readonly date: CalendarDate;
  readonly kind: 'expiry' | 'return';
}

const MAX_TOKEN_DISTANCE = 10;
/** Words such as "valid" and "term" are common in running text, so they have to be close. */
const MAX_VALIDITY_TOKEN_DISTANCE = 2;
/** The distance from "14 days" to "delivery" in "14 days from the date of delivery". */
const MAX_START_EVENT_TOKEN_DISTANCE = 2;

function isInOtherColumn(first: Token, second: Token): boolean {
  return getLineDistance(first, second) === 0 && first.cell !== second.cell;
}

/** Returns the leading `candidates` that are in the sentence of `duration`, up to a date. */
function takeClause(candidates: readonly Token[], duration: Token): Token[] {
  const endIndex = candidates.findIndex(
    (token) =>
      token.sentenceIndex !== duration.sentenceIndex ||
      getLineDistance(token, duration) > 1 ||
      (token.date !== undefined && !isInOtherColumn(token, duration)),
  );
  return candidates.slice(0, endIndex === -1 ? undefined : endIndex);
}

/** Returns the nearest word that says what `duration` limits. Its own line takes precedence. */
function findTopic(tokens: readonly Token[], duration: Token): Token | null {
  const nextIndex = duration.index + 1;
  const tokensBefore = takeClause(
    listPrecedingTokens(tokens, duration, MAX_TOKEN_DISTANCE),
    duration,
  );
  const tokensAfter = takeClause(tokens.slice(nextIndex, nextIndex + MAX_TOKEN_DISTANCE), duration);
  const isUnrelated = [...tokensBefore, ...tokensAfter.slice(0, 1)].some(
    (token) => token.cell === duration.cell && hasRole(token, 'unrelated'),
  );
  if (isUnrelated || hasRole(tokensBefore[0], 'delivery')) return null;

  const getDistance = (token: Token): number => Math.abs(token.index - duration.index);
  const [topic] = [...tokensBefore, ...tokensAfter]
    .filter(
      (token) =>
        hasRole(token, 'return', 'returnDeadline', 'warranty') ||
        (hasRole(token, 'validity', 'expiry') && getDistance(token) <= MAX_VALIDITY_TOKEN_DISTANCE),
    )
    .sort(
      (first, second) =>
        getLineDistance(first, duration) - getLineDistance(second, duration) ||
        getDistance(first) - getDistance(second),
    );
  return topic ?? null;
}

/** Adds each return, warranty or validity period to the date on which it starts. */
export function computeDurationDeadlines(analysis: DateAnalysis): Deadline[] {
  const { tokens, dates } = analysis;
  const startEvents = (['start', 'purchase', 'issue', 'delivery'] as const).map((field) => ({
    field,
    date: findLabeledDate(dates, [field]),
  }));
  const hasPrintedExpiry = dates.some(({ field }) => field === 'expiry');
  const unlabeledDate = findUnlabeledDate(analysis);

  function findStartDate({ index }: Token): CalendarDate | null {
    const nextTokens = tokens.slice(index + 1, index + 1 + MAX_START_EVENT_TOKEN_DISTANCE);
    const datedEvents = startEvents.filter(({ date }) => date !== null);
    const namedEvent = datedEvents.find(
      ({ field }) => field !== 'start' && nextTokens.some((token) => hasRole(token, field)),
    );
    return (namedEvent ?? datedEvents[0])?.date ?? unlabeledDate;
  }

  return tokens.flatMap((token) => {
    if (token.duration === undefined) return [];
    const topic = findTopic(tokens, token);
    const startDate = findStartDate(token);
    if (topic === null || startDate === null) return [];
    if (hasPrintedExpiry && hasRole(topic, 'validity', 'expiry')) return [];
    const kind = hasRole(topic, 'return', 'returnDeadline') ? 'return' : 'expiry';
    const date = DateTime.fromISO(startDate, { zone: 'utc' }).plus(token.duration).toISODate();
    return date === null ? [] : { date, kind };
  });
}
