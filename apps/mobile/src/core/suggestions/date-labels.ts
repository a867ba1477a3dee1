import { getLineDistance, hasRole, listPrecedingTokens, type Token } from './date-tokens';

/** What a date means to the document. */
export type DateField =
  | 'expiry'
  | 'return'
  | 'start'
  | 'issue'
  | 'purchase'
  | 'delivery'
  | 'unrelated';

export interface DateLabel {
  readonly token: Token;
  readonly field: DateField;
}

const MAX_SUBJECT_TOKEN_DISTANCE = 40;
/** The subject of a period with a start and an end can be as far away as the document's heading. */
const MAX_PERIOD_SUBJECT_LINE_DISTANCE = 8;
const MAX_SUBJECT_LINE_DISTANCE = 2;
const MAX_PERIOD_START_TOKEN_DISTANCE = 4;
/** In "licence exam postponed until", the licence is not what ends. */
const MAX_NOUN_TOKEN_DISTANCE = 2;
const SELF_DESCRIBING_FIELDS = ['expiry', 'issue', 'purchase', 'delivery'] as const;
/** A form field that was left empty: "Expiry date: __/__/____". */
const BLANK_VALUE_PATTERN = /__ ?\n/;
export const MAX_INTERVENING_WORD_COUNT = 3;

/**
 * Returns the meaning of the date that ends at `endToken`, from the nearest subject before it. A policy
 * that runs until a date expires then, but a hotel stay or a road closure does not.
 */
export function resolveEndField(tokens: readonly Token[], endToken: Token): DateField {
  const precedingTokens = listPrecedingTokens(tokens, endToken, MAX_SUBJECT_TOKEN_DISTANCE);
  const isPeriod =
    endToken.date !== undefined ||
    precedingTokens
      .slice(0, MAX_PERIOD_START_TOKEN_DISTANCE)
      .some((token) => hasRole(token, 'start'));
  let maxLineDistance =
    endToken.index === endToken.cell.firstTokenIndex ? MAX_SUBJECT_LINE_DISTANCE : 0;
  if (isPeriod) maxLineDistance = MAX_PERIOD_SUBJECT_LINE_DISTANCE;

  for (const token of precedingTokens) {
    const lineDistance = getLineDistance(token, endToken);
    if (lineDistance > maxLineDistance) break;
    if (!isPeriod && token.sentenceIndex !== endToken.sentenceIndex) break;
    if (lineDistance === 0 && hasRole(token, 'unrelated', 'otherDate', 'delivery')) break;
    if (lineDistance <= 1 && hasRole(token, 'return')) return 'return';
    if (hasRole(token, 'expiry', 'validity', 'warranty')) return 'expiry';
    const isDistantNoun =
      !isPeriod &&
      token.cell === endToken.cell &&
      endToken.index - token.index > MAX_NOUN_TOKEN_DISTANCE;
    if (!isDistantNoun && hasRole(token, 'subject')) return 'expiry';
  }
  return 'unrelated';
}

function precedesDateInCell(tokens: readonly Token[], { index, cell }: Token): boolean {
  return tokens
    .slice(index + 1, index + 2 + MAX_INTERVENING_WORD_COUNT)
    .some((token) => token.cell === cell && token.date !== undefined);
}

function resolveField(tokens: readonly Token[], token: Token): DateField | undefined {
  const nextToken = token.index < token.cell.lastTokenIndex ? tokens[token.index + 1] : undefined;
  const field = SELF_DESCRIBING_FIELDS.find((role) => token.roles.includes(role));
  if (field !== undefined) {
    const isBlank = BLANK_VALUE_PATTERN.test(tokens[token.index + 1]?.precedingText ?? '');
    return isBlank || hasRole(nextToken, 'unrelated') ? 'unrelated' : field;
  }
  if (hasRole(token, 'otherDate')) return 'unrelated';
  if (hasRole(token, 'unrelated') && precedesDateInCell(tokens, token)) return 'unrelated';
  if (hasRole(token, 'returnDeadline')) return 'return';
  if (hasRole(token, 'ambiguousExpiry') && nextToken?.date !== undefined) {
    if (!nextToken.date.hasDay || token.index === token.cell.firstTokenIndex) return 'expiry';
  }
  // Words such as "to" and "from" are labels only if no other word follows them.
  if (nextToken !== undefined && nextToken.date === undefined) return undefined;
  if (hasRole(token, 'start')) return 'start';
  if (hasRole(token, 'end')) return resolveEndField(tokens, token);
  if (hasRole(token, 'due') && resolveEndField(tokens, token) === 'return') return 'return';
  return undefined;
}

/** Returns `token` as a label, or `null` if it labels no date. */
export function parseDateLabel(tokens: readonly Token[], token: Token): DateLabel | null {
  const field = token.roles.length === 0 ? undefined : resolveField(tokens, token);
  return field === undefined ? null : { token, field };
}
