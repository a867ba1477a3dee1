import {
  beginText,
  concatTransformationMatrix,
  drawObject,
  endText,
  popGraphicsState,
  pushGraphicsState,
  setFontAndSize,
  setTextRenderingMode,
  TextRenderingMode,
} from '@cantoo/pdf-lib';

import type { Rectangle } from '../geometry/shapes';
import type { OcrWord } from '../ocr/ocr-blob';
import { GLYPH_WIDTH, type InvisibleFont } from './pdf-font';

export const FONT_RESOURCE_NAME = 'Text';

/** Hebrew, Arabic, Syriac, Thaana and their presentation forms. */
const RIGHT_TO_LEFT_CHARACTER = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;
/** Latin letters and digits keep their order inside a right-to-left word. */
const LEFT_TO_RIGHT_RUN_OR_CHARACTER = /[A-Za-z\p{Nd}]+(?:[.,:/-]\p{Nd}+)*|./gsu;

/** Returns the code points of `text` from left to right, the order in which a PDF shows glyphs. */
function listCharactersInVisualOrder(text: string): string[] {
  if (!RIGHT_TO_LEFT_CHARACTER.test(text)) return Array.from(text);
  const runs = text.match(LEFT_TO_RIGHT_RUN_OR_CHARACTER) ?? [];
  return Array.from(runs.reverse().join(''));
}

/** Returns the matrix that stretches `characterCount` glyphs over the word's box, in its direction. */
function getTextMatrix(word: OcrWord, characterCount: number, frame: Rectangle): number[] {
  const width = word.box.width * frame.width;
  const height = word.box.height * frame.height;
  const left = frame.x + word.box.x * frame.width;
  const bottom = frame.y + (1 - word.box.y) * frame.height - height;
  const textWidth = characterCount * GLYPH_WIDTH;
  const quarterTurnCount = (Math.round(word.angleDegrees / 90) + 4) % 4;
  switch (quarterTurnCount) {
    case 1:
      return [0, -height / textWidth, width, 0, left, bottom + height];
    case 2:
      return [-width / textWidth, 0, 0, -height, left + width, bottom + height];
    case 3:
      return [0, height / textWidth, -width, 0, left + width, bottom];
    default:
      return [width / textWidth, 0, 0, height, left, bottom];
  }
}

function roundToTwoDecimals(value: number): number {
  return Math.round(value * 100) / 100;
}

// A page has hundreds of words, and pdf-lib's operator objects for them are slow without a JIT.
function createWordOperators(word: OcrWord, frame: Rectangle, font: InvisibleFont): string {
  const characters = listCharactersInVisualOrder(word.text);
  if (characters.length === 0) return '';
  const matrix = getTextMatrix(word, characters.length, frame).map(roundToTwoDecimals);
  // Without the space, viewers join words whose boxes are close together.
  const codes = characters.map(font.encodeCharacter).join('') + font.encodeCharacter(' ');
  return `${matrix.join(' ')} Tm <${codes}> Tj`;
}

/**
 * Returns the content stream operators that draw the image resource `imageName` with `words`
 * invisibly over it. `frame` is in PDF user space, where `y` is the bottom edge.
 */
export function createPageOperators(
  imageName: string,
  words: readonly OcrWord[],
  frame: Rectangle,
  font: InvisibleFont,
): string {
  return [
    pushGraphicsState(),
    concatTransformationMatrix(frame.width, 0, 0, frame.height, frame.x, frame.y),
    drawObject(imageName),
    popGraphicsState(),
    beginText(),
    setTextRenderingMode(TextRenderingMode.Invisible),
    setFontAndSize(FONT_RESOURCE_NAME, 1),
    ...words.map((word) => createWordOperators(word, frame, font)),
    endText(),
  ].join('\n');
}
