import type { Line, Word, Worker } from 'tesseract.js';

import type { Size } from '../../src/core/geometry/shapes';
import { decodeImage, getImageSize } from '../../src/core/imaging/images';
import { runWithSkia } from '../../src/core/imaging/skia-scope';
import type { Skia } from '../../src/core/ports/skia';
import type { RecognizedWord, TextRecognizer } from '../../src/core/ports/text-recognizer';

/** Tesseract reads logos, rules and page edges as fragments that have no digit and no long word. */
const FRAGMENT_PATTERN = /^(?!.*(?:\d|[a-z]{4}))/i;
const MIN_FRAGMENT_CONFIDENCE = 70;
/** The English model has hardly seen "<", and reads a run of them as letters. */
const MISREAD_FILLER_PATTERN = /(?<=<<<)[<KLcers]+/g;

export interface TesseractTextRecognizer extends TextRecognizer {
  terminateWorker(): Promise<void>;
}

function isNoise({ text, confidence }: Word): boolean {
  return text === '|' || (confidence < MIN_FRAGMENT_CONFIDENCE && FRAGMENT_PATTERN.test(text));
}

/** Gives the word its line's height, as the phones' engines do. Tesseract's own box can span two lines. */
function convertWord(
  { text, bbox, confidence }: Word,
  line: Line,
  imageSize: Size,
): RecognizedWord {
  const { baseline, rowAttributes } = line;
  const slope = (baseline.y1 - baseline.y0) / Math.max(baseline.x1 - baseline.x0, 1);
  const baselineYs = [bbox.x0, bbox.x1].map((x) => baseline.y0 + slope * (x - baseline.x0));
  const bottom = Math.max(...baselineYs) + rowAttributes.descenders;
  const top = Math.min(...baselineYs) + rowAttributes.descenders - rowAttributes.rowHeight;
  return {
    text: text.replace(MISREAD_FILLER_PATTERN, (fillers) => '<'.repeat(fillers.length)),
    box: {
      x: bbox.x0 / imageSize.width,
      y: top / imageSize.height,
      width: (bbox.x1 - bbox.x0) / imageSize.width,
      height: (bottom - top) / imageSize.height,
    },
    confidence: confidence / 100,
    angleDegrees: (Math.atan(slope) * 180) / Math.PI,
  };
}

export function createTesseractTextRecognizer(
  skia: Skia,
  createWorker: () => Promise<Worker>,
): TesseractTextRecognizer {
  let workerPromise: Promise<Worker> | null = null;

  async function startWorker(): Promise<Worker> {
    const worker = await createWorker();
    // Without a debug file, Tesseract logs its diagnostics to the console.
    await worker.setParameters({ debug_file: '/dev/null' });
    return worker;
  }

  return {
    async recognizeWords(jpegBytes) {
      const imageSize = runWithSkia(skia, (scope) => getImageSize(decodeImage(scope, jpegBytes)));
      workerPromise ??= startWorker();
      const worker = await workerPromise;
      const { data } = await worker.recognize(
        jpegBytes as Buffer,
        {},
        { blocks: true, text: false },
      );
      return (data.blocks ?? [])
        .flatMap((block) => block.paragraphs)
        .flatMap((paragraph) => paragraph.lines)
        .flatMap((line) =>
          line.words
            .filter((word) => !isNoise(word))
            .map((word) => convertWord(word, line, imageSize)),
        );
    },
    async terminateWorker() {
      await (await workerPromise)?.terminate();
      workerPromise = null;
    },
  };
}
