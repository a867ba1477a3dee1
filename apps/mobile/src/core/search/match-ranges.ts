import type { Phrase, SearchTerm } from './search-query';
import { getJoinableTokens, tokenizeText, type Token } from './tokenizer';

/** Offsets in a string. `end` is exclusive. */
export interface TextRange {
  readonly start: number;
  readonly end: number;
}

/** Returns the last token of the match of `phrase` that starts at `startIndex`, if there is one. */
function findLastMatchedToken(
  tokens: readonly Token[],
  startIndex: number,
  phrase: Phrase,
): Token | undefined {
  const lastOffset = phrase.length - 1;
  const prefix = phrase[lastOffset] ?? '';
  if (lastOffset > 0) {
    const lastToken = tokens[startIndex + lastOffset];
    const isMatch =
      lastToken?.text.startsWith(prefix) &&
      phrase.slice(0, -1).every((text, offset) => tokens[startIndex + offset]?.text === text);
    return isMatch ? lastToken : undefined;
  }
  if (tokens[startIndex]?.text[0] !== prefix[0]) return undefined;
  let joinedText = '';
  return getJoinableTokens(tokens, startIndex).find((token) => {
    joinedText += token.text;
    return joinedText.startsWith(prefix);
  });
}

/** Returns the ordered, disjoint ranges of the whole words in `text` that match any of `terms`. */
export function findMatchRanges(text: string, terms: readonly SearchTerm[]): TextRange[] {
  const tokens = tokenizeText(text);
  const phrases = terms.flat();
  const ranges: { start: number; end: number }[] = [];
  tokens.forEach(({ start }, index) => {
    for (const phrase of phrases) {
      const lastToken = findLastMatchedToken(tokens, index, phrase);
      if (lastToken === undefined) continue;
      const previousRange = ranges.at(-1);
      if (previousRange === undefined || start > previousRange.end)
        ranges.push({ start, end: lastToken.end });
      else previousRange.end = Math.max(previousRange.end, lastToken.end);
    }
  });
  return ranges;
}
