import type { DurationLikeObject } from 'luxon';

import type { DateField } from './date-labels';
import { getLineDistance, hasRole, listPrecedingTokens, type Token } from './date-tokens';

export const START_EVENTS = ['purchase', 'issue', 'delivery'] as const;

/** A duration that ends in a deadline, such as "24 month warranty". */
export interface Period {
  readonly duration: DurationLikeObject;
  readonly kind: 'return' | 'warranty' | 'validity';
  /** The events that the text names directly after the duration. */
  readonly startEvents: readonly DateField[];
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

/** "Return in 6 weeks" asks for another visit, whereas "return within 6 weeks" sets a limit. */
function isFollowUpRequest(token: Token, duration: Token): boolean {
  return (
    hasRole(token, 'return') &&
    token.index === duration.index - 1 &&
    duration.precedingText === ' in '
  );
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
    .filter((token) => !isFollowUpRequest(token, duration))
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

function getPeriodKind(topic: Token): Period['kind'] {
  if (hasRole(topic, 'return', 'returnDeadline')) return 'return';
  return hasRole(topic, 'validity', 'expiry') ? 'validity' : 'warranty';
}

export function listPeriods(tokens: readonly Token[]): Period[] {
  return tokens.flatMap((token) => {
    const { duration, index } = token;
    if (duration === undefined) return [];
    const topic = findTopic(tokens, token);
    if (topic === null) return [];
    const nextTokens = tokens.slice(index + 1, index + 1 + MAX_START_EVENT_TOKEN_DISTANCE);
    const startEvents = START_EVENTS.filter((event) =>
      nextTokens.some((nextToken) => hasRole(nextToken, event)),
    );
    return { duration, kind: getPeriodKind(topic), startEvents };
  });
}
