import type { Size } from '../geometry/shapes';
import type { OcrResult, OcrWord } from './ocr-blob';
import { separateProseColumns } from './prose-columns';
import { alignWords, groupIntoLines, type TextLine } from './text-lines';

/** Separates the cells of a table row in `OcrResult.text`. */
const COLUMN_SEPARATOR = '   ';
/** Gaps are in multiples of the text height. */
const MIN_COLUMN_GAP = 1.8;
const MIN_PARAGRAPH_GAP = 2;

function formatLine({ words, height }: TextLine): string {
  return words
    .map(({ word, left }, index) => {
      const previousWord = words[index - 1];
      if (previousWord === undefined) return word.text;
      const isNewColumn = left - previousWord.right > height * MIN_COLUMN_GAP;
      return (isNewColumn ? COLUMN_SEPARATOR : ' ') + word.text;
    })
    .join('');
}

function formatLines(lines: readonly TextLine[]): string {
  return lines
    .map((line, index) => {
      const previousLine = lines[index - 1] ?? line;
      const meanHeight = (line.height + previousLine.height) / 2;
      const gap = Math.abs(line.centerY - previousLine.centerY) - meanHeight;
      return (gap > meanHeight * MIN_PARAGRAPH_GAP ? '\n' : '') + formatLine(line);
    })
    .join('\n');
}

/**
 * Orders `words` into lines across the whole page, at any text angle, so that a label and the value
 * beside it share a line. OCR engines return such columns as separate blocks.
 */
export function arrangeInReadingOrder(words: readonly OcrWord[], imageSize: Size): OcrResult {
  const lines = separateProseColumns(groupIntoLines(alignWords(words, imageSize)));
  return {
    text: formatLines(lines),
    words: lines.flatMap((line) => line.words.map(({ word }) => word)),
  };
}
