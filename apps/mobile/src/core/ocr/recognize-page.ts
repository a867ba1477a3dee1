import type { Page, Rotation } from '../documents/page';
import type { Rectangle } from '../geometry/shapes';
import type { RecognizedWord } from '../ports/text-recognizer';
import { renderPageForOcr } from '../scanning/page-source';
import type { Vault } from '../vault/vault';
import type { OcrResult } from './ocr-blob';
import { arrangeInReadingOrder } from './reading-order';
import { normalizeAngle } from './text-lines';

const RETRY_ROTATIONS: readonly Rotation[] = [90, 270, 180];
const MIN_RELIABLE_CONFIDENCE = 0.7;
const MIN_RELIABLE_CHARACTER_COUNT = 16;
const MIN_RELIABLE_CHARACTER_RATIO = 0.4;
/** A rotated attempt must be this much better, so that noise does not displace upright text. */
const MIN_IMPROVEMENT_RATIO = 1.25;

function countCharacters(words: readonly RecognizedWord[]): number {
  return words.reduce((count, word) => count + word.text.length, 0);
}

/** Text in the wrong orientation yields short fragments and words with a low confidence. */
function countReliableCharacters(words: readonly RecognizedWord[]): number {
  return countCharacters(
    words.filter((word) => word.text.length > 2 && word.confidence >= MIN_RELIABLE_CONFIDENCE),
  );
}

function isReliable(words: readonly RecognizedWord[]): boolean {
  const minCount = countCharacters(words) * MIN_RELIABLE_CHARACTER_RATIO;
  return countReliableCharacters(words) >= Math.max(minCount, MIN_RELIABLE_CHARACTER_COUNT);
}

/** Maps `box` from an image that was rotated clockwise by `rotation` to the original image. */
function unrotateBox(box: Rectangle, rotation: Rotation): Rectangle {
  const { x, y, width, height } = box;
  switch (rotation) {
    case 0:
      return box;
    case 90:
      return { x: y, y: 1 - x - width, width: height, height: width };
    case 180:
      return { x: 1 - x - width, y: 1 - y - height, width, height };
    case 270:
      return { x: 1 - y - height, y: x, width: height, height: width };
  }
}

async function recognizeAtRotation(
  vault: Vault,
  page: Page,
  rotation: Rotation,
): Promise<RecognizedWord[]> {
  const jpegBytes = await renderPageForOcr(vault, page, rotation);
  const words = await vault.ports.textRecognizer.recognizeWords(jpegBytes);
  return words
    .map((word) => ({
      text: word.text.trim(),
      confidence: word.confidence,
      box: unrotateBox(word.box, rotation),
      angleDegrees: normalizeAngle(word.angleDegrees - rotation),
    }))
    .filter((word) => word.text !== '');
}

/** Recognizes `page`, in the other orientations too if it yields almost nothing as it is. */
export async function recognizePage(vault: Vault, page: Page): Promise<OcrResult> {
  let bestWords = await recognizeAtRotation(vault, page, 0);
  for (const rotation of RETRY_ROTATIONS) {
    if (isReliable(bestWords)) break;
    const words = await recognizeAtRotation(vault, page, rotation);
    const minCount = countReliableCharacters(bestWords) * MIN_IMPROVEMENT_RATIO;
    if (countReliableCharacters(words) > minCount) bestWords = words;
  }
  return arrangeInReadingOrder(bestWords, page);
}
