import { findMatchRanges, type TextRange } from './match-ranges';
import type { SearchTerm } from './search-query';
import { normalizeText } from './tokenizer';

/** A line, or a part of a long line that ends at a word boundary. */
const SEGMENT_PATTERN = /.{1,60}\S*/g;
const LEADING_CONTEXT_LENGTH = 14;
const TRAILING_CONTEXT_LENGTH = 60;
const LOW_SURROGATE_PATTERN = /[\udc00-\udfff]/;

export interface HighlightedText {
  readonly text: string;
  readonly ranges: readonly TextRange[];
}

export function highlightWholeText(text: string): HighlightedText {
  return { text, ranges: [{ start: 0, end: text.length }] };
}

/** Returns the first match of `term`. A substring test rejects most text before it is tokenized. */
export function findFirstMatch(text: string, term: SearchTerm): TextRange | undefined {
  const compactText = normalizeText(text);
  const isCandidate = term.some((phrase) => compactText.includes(phrase.join('')));
  return isCandidate ? findMatchRanges(text, [term])[0] : undefined;
}

function findFirstMatchBySegment(text: string, term: SearchTerm): TextRange | undefined {
  for (const segment of text.matchAll(SEGMENT_PATTERN)) {
    const range = findFirstMatch(segment[0], term);
    if (range !== undefined)
      return { start: segment.index + range.start, end: segment.index + range.end };
  }
  // The match can span two segments.
  return findFirstMatch(text, term);
}

function alignToCodePoint(text: string, offset: number): number {
  return LOW_SURROGATE_PATTERN.test(text.charAt(offset)) ? offset + 1 : offset;
}

/** Returns the offset of the first whole word of the context before `matchStart`. */
function findSnippetStart(text: string, matchStart: number): number {
  const earliestStart = matchStart - LEADING_CONTEXT_LENGTH;
  if (earliestStart <= 0) return 0;
  return alignToCodePoint(
    text,
    earliestStart + text.slice(earliestStart, matchStart).search(/\s/) + 1,
  );
}

/** Returns one line of `text` around the first match of `anchorTerm`, with all of `terms` highlighted. */
export function createSnippet(
  text: string,
  anchorTerm: SearchTerm,
  terms: readonly SearchTerm[],
): HighlightedText | null {
  const match = findFirstMatchBySegment(text, anchorTerm);
  if (match === undefined) return null;
  const start = findSnippetStart(text, match.start);
  const end = alignToCodePoint(text, match.end + TRAILING_CONTEXT_LENGTH);
  const excerpt = text.slice(start, end).replace(/\s+/g, ' ').trim();
  const snippetText = `${start > 0 ? '…' : ''}${excerpt}${end < text.length ? '…' : ''}`;
  return { text: snippetText, ranges: findMatchRanges(snippetText, terms) };
}
