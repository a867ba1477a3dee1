import type { Size } from '../geometry/shapes';
import type { OcrWord } from './ocr-blob';

const MIN_LINE_OVERLAP_RATIO = 0.5;
/** Near 45 degrees, a bounding box does not determine the size of the word inside it. */
const MIN_ROTATION_DETERMINANT = 0.3;

/** A word in pixels, in the coordinate system in which the page's text is horizontal. */
interface AlignedWord {
  readonly word: OcrWord;
  readonly left: number;
  readonly right: number;
  readonly centerY: number;
  readonly height: number;
}

export interface TextLine {
  readonly words: readonly AlignedWord[];
  readonly centerY: number;
  readonly height: number;
}

function getMedian(values: readonly number[]): number {
  return [...values].sort((first, second) => first - second)[Math.floor(values.length / 2)] ?? 0;
}

/** Returns the equivalent of `angleDegrees` in the range [-180, 180). */
export function normalizeAngle(angleDegrees: number): number {
  return ((((angleDegrees + 180) % 360) + 360) % 360) - 180;
}

/** Returns the median baseline angle, measured from the circular mean so that it can wrap at 180. */
function getDominantAngleDegrees(words: readonly OcrWord[]): number {
  let [sineSum, cosineSum] = [0, 0];
  for (const { text, angleDegrees } of words) {
    sineSum += text.length * Math.sin((angleDegrees * Math.PI) / 180);
    cosineSum += text.length * Math.cos((angleDegrees * Math.PI) / 180);
  }
  const meanDegrees = (Math.atan2(sineSum, cosineSum) * 180) / Math.PI;
  return (
    meanDegrees + getMedian(words.map((word) => normalizeAngle(word.angleDegrees - meanDegrees)))
  );
}

function alignWord(word: OcrWord, imageSize: Size, angleRadians: number): AlignedWord {
  const [cosine, sine] = [Math.cos(angleRadians), Math.sin(angleRadians)];
  const boxWidth = word.box.width * imageSize.width;
  const boxHeight = word.box.height * imageSize.height;
  const x = word.box.x * imageSize.width + boxWidth / 2;
  const y = word.box.y * imageSize.height + boxHeight / 2;

  // Inverts boxWidth = width |cos| + height |sin| and boxHeight = width |sin| + height |cos|.
  const determinant = cosine ** 2 - sine ** 2;
  const sizeSum = (boxWidth + boxHeight) / (Math.abs(cosine) + Math.abs(sine));
  const heightFromLength = sizeSum / (1 + word.text.length / 2);
  const solvedHeight = (boxHeight * Math.abs(cosine) - boxWidth * Math.abs(sine)) / determinant;
  const height =
    Math.abs(determinant) < MIN_ROTATION_DETERMINANT
      ? heightFromLength
      : Math.max(solvedHeight, heightFromLength / 2);
  const halfWidth = Math.max(sizeSum - height, 0) / 2;
  const centerX = x * cosine + y * sine;
  return {
    word,
    left: centerX - halfWidth,
    right: centerX + halfWidth,
    centerY: y * cosine - x * sine,
    height,
  };
}

/** Rotates `words` by the page's dominant text angle, so that their lines are horizontal. */
export function alignWords(words: readonly OcrWord[], imageSize: Size): AlignedWord[] {
  const angleRadians = (getDominantAngleDegrees(words) * Math.PI) / 180;
  return words.map((word) => alignWord(word, imageSize, angleRadians));
}

function canContinueLine(anchor: AlignedWord, word: AlignedWord): boolean {
  const verticalOverlap =
    (anchor.height + word.height) / 2 - Math.abs(anchor.centerY - word.centerY);
  const minHeight = Math.min(anchor.height, word.height);
  const isRightOfAnchor = (word.left + word.right) / 2 > anchor.right - minHeight / 2;
  return isRightOfAnchor && verticalOverlap >= minHeight * MIN_LINE_OVERLAP_RATIO;
}

/** Extends each line from left to right, one word at a time, so that it follows a curved baseline. */
export function groupIntoLines(words: readonly AlignedWord[]): TextLine[] {
  const lines: { words: AlignedWord[]; anchor: AlignedWord }[] = [];
  for (const word of [...words].sort((first, second) => first.left - second.left)) {
    const getDistance = ({ anchor }: (typeof lines)[number]): number =>
      Math.abs(anchor.centerY - word.centerY);
    const [line] = lines
      .filter(({ anchor }) => canContinueLine(anchor, word))
      .sort((first, second) => getDistance(first) - getDistance(second));
    if (line === undefined) {
      lines.push({ words: [word], anchor: word });
      continue;
    }
    line.words.push(word);
    // A single character can be punctuation, which lies above or below the center of the line.
    if (word.word.text.length > 1) line.anchor = word;
  }
  return lines
    .map((line) => ({
      words: line.words,
      centerY: getMedian(line.words.map((word) => word.centerY)),
      height: getMedian(line.words.map((word) => word.height)),
    }))
    .sort((first, second) => first.centerY - second.centerY);
}
