import type { Rectangle } from '../geometry/shapes';
import type { OcrWord } from '../ocr/ocr-blob';
import { GLYPH_WIDTH, type InvisibleFont } from './pdf-font';
import { formatNumbers } from './pdf-syntax';

export const FONT_RESOURCE_NAME = '/Text';

const INVISIBLE_RENDERING_MODE = 3;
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

/**
 * Returns the content stream operators that place `words` invisibly over an image. `frame` is the
 * image's area in PDF user space, where `y` is the bottom edge.
 */
export function createTextLayer(
  words: readonly OcrWord[],
  frame: Rectangle,
  font: InvisibleFont,
): string {
  const wordOperators = words.flatMap((word) => {
    const characters = listCharactersInVisualOrder(word.text);
    if (characters.length === 0) return [];
    const matrix = formatNumbers(getTextMatrix(word, characters.length, frame));
    // Without the space, viewers join words whose boxes are close together.
    const codes = [...characters, ' '].map(font.encodeCharacter).join('');
    return [`${matrix} Tm <${codes}> Tj`];
  });
  return [
    `BT ${INVISIBLE_RENDERING_MODE} Tr ${FONT_RESOURCE_NAME} 1 Tf`,
    ...wordOperators,
    'ET',
  ].join('\n');
}
