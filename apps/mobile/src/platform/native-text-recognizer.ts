import { Platform } from 'react-native';

import type { NativeWord, OcrModule } from '../../modules/paperlatch-ocr';
import type { Point, Rectangle, Size } from '../core/geometry/shapes';
import type { RecognizedWord, TextRecognizer } from '../core/ports/text-recognizer';

/** Converts a corner from the OS's coordinates to pixels from the top left. */
function convertToPixels(corner: Point, { width, height }: Size): Point {
  return Platform.OS === 'ios' ? { x: corner.x * width, y: (1 - corner.y) * height } : corner;
}

function clampFraction(value: number): number {
  return Math.min(Math.max(value, 0), 1);
}

/** Returns the bounds of `points` within the image, in fractions of `imageSize`. */
function getNormalizedBounds(points: readonly Point[], imageSize: Size): Rectangle {
  const xValues = points.map((point) => clampFraction(point.x / imageSize.width));
  const yValues = points.map((point) => clampFraction(point.y / imageSize.height));
  const x = Math.min(...xValues);
  const y = Math.min(...yValues);
  return { x, y, width: Math.max(...xValues) - x, height: Math.max(...yValues) - y };
}

function convertWord({ text, confidence, corners }: NativeWord, imageSize: Size): RecognizedWord {
  const start = convertToPixels(corners[0], imageSize);
  const end = convertToPixels(corners[1], imageSize);
  const pixelCorners = corners.map((corner) => convertToPixels(corner, imageSize));
  return {
    text,
    confidence,
    box: getNormalizedBounds(pixelCorners, imageSize),
    angleDegrees: (Math.atan2(end.y - start.y, end.x - start.x) * 180) / Math.PI,
  };
}

export function createNativeTextRecognizer(ocrModule: OcrModule): TextRecognizer {
  return {
    async recognizeWords(jpegBytes) {
      const { imageSize, words } = await ocrModule.recognizeWords(jpegBytes);
      return words.map((word) => convertWord(word, imageSize));
    },
  };
}
