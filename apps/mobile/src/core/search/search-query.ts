import { isJoinedToPrevious, joinTokens, tokenizeText, type Token } from './tokenizer';

export const MAX_QUERY_LENGTH = 200;

/** Consecutive normalized tokens. The last one matches as a prefix. */
export type Phrase = readonly string[];

/** One typed word, as its alternative spellings. A document must match one phrase of every term. */
export type SearchTerm = readonly Phrase[];

/** Splits `tokens` before each token for which `isContinuation` is false. */
function groupTokens(
  tokens: readonly Token[],
  isContinuation: (token: Token) => boolean,
): Token[][] {
  const groups: Token[][] = [];
  for (const token of tokens) {
    const lastGroup = groups.at(-1);
    if (lastGroup !== undefined && isContinuation(token)) lastGroup.push(token);
    else groups.push([token]);
  }
  return groups;
}

/** Parses typed text. No character is query syntax. */
export function parseSearchQuery(query: string): SearchTerm[] {
  const tokens = tokenizeText(query.slice(0, MAX_QUERY_LENGTH));
  return groupTokens(tokens, ({ link }) => link !== 'none').flatMap((linkedTokens) =>
    groupTokens(linkedTokens, ({ link }) => link !== 'number').map((wordTokens) => {
      // "NM-204 7781" also finds "NM204 7781" through the word, and "NM2047781" through the whole number.
      const joinedWords = [wordTokens, linkedTokens]
        .filter((group) => group.length > 1 && group.slice(1).every(isJoinedToPrevious))
        .map(joinTokens);
      return [
        wordTokens.map(({ text }) => text),
        ...[...new Set(joinedWords)].map((word) => [word]),
      ];
    }),
  );
}

/** Returns the FTS5 expression for `term`. Tokens contain no quotation mark, so none can end a string. */
export function getMatchExpression(term: SearchTerm): string {
  return `(${term.map((phrase) => `"${phrase.join(' ')}"*`).join(' OR ')})`;
}
