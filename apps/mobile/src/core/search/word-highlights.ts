import type { Rectangle } from '../geometry/shapes';
import type { OcrResult } from '../ocr/ocr-blob';
import { findMatchRanges } from './match-ranges';
import { parseSearchQuery } from './search-query';

/** Returns the boxes of the recognized words that match `query`. */
export function findMatchingWordBoxes(words: OcrResult['words'], query: string): Rectangle[] {
  const ranges = findMatchRanges(words.map(({ text }) => text).join(' '), parseSearchQuery(query));
  const boxes: Rectangle[] = [];
  let wordStart = 0;
  for (const { text, box } of words) {
    const wordEnd = wordStart + text.length;
    if (ranges.some(({ start, end }) => start < wordEnd && end > wordStart)) boxes.push(box);
    wordStart = wordEnd + 1;
  }
  return boxes;
}
