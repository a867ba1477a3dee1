import type { RecognizedWord, TextRecognizer } from '../../src/core/ports/text-recognizer';

export interface FakeTextRecognizer extends TextRecognizer {
  /** The text that every image yields. */
  text: string;
}

/** Lays `text` out on a monospaced grid. */
export function createWordsFromText(text: string): RecognizedWord[] {
  const lines = text.split('\n');
  const columnWidth = 1 / Math.max(60, ...lines.map((line) => line.length + 2));
  const rowHeight = 1 / Math.max(30, lines.length + 2);
  return lines.flatMap((line, lineIndex) =>
    [...line.matchAll(/\S+/g)].map((match) => ({
      text: match[0],
      box: {
        x: (match.index + 1) * columnWidth,
        y: (lineIndex + 1) * rowHeight,
        width: match[0].length * columnWidth,
        height: rowHeight * 0.7,
      },
      confidence: 0.95,
      angleDegrees: 0,
    })),
  );
}

export function createFakeTextRecognizer(): FakeTextRecognizer {
  const fake: FakeTextRecognizer = {
    text: '',
    recognizeWords: async () => createWordsFromText(fake.text),
  };
  return fake;
}
