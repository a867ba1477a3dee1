import type { Worker } from 'tesseract.js';

import type { Skia } from '../../src/core/ports/skia';
import type { TextRecognizer } from '../../src/core/ports/text-recognizer';

export interface TesseractTextRecognizer extends TextRecognizer {
  terminateWorker(): Promise<void>;
}

export function createTesseractTextRecognizer(
  skia: Skia,
  createWorker: () => Promise<Worker>,
): TesseractTextRecognizer {
  let workerPromise: Promise<Worker> | null = null;
  return {
    async recognizeWords(jpegBytes) {
      const image = skia.Image.MakeImageFromEncoded(skia.Data.fromBytes(jpegBytes));
      if (image === null) throw new Error('jpegBytes is not a decodable image');
      const [width, height] = [image.width(), image.height()];
      image.dispose();
      workerPromise ??= createWorker();
      const worker = await workerPromise;
      const { data } = await worker.recognize(
        jpegBytes as Buffer,
        {},
        { blocks: true, text: false },
      );
      const lines = (data.blocks ?? [])
        .flatMap((block) => block.paragraphs)
        .flatMap((paragraph) => paragraph.lines);
      return lines
        .flatMap((line) => line.words)
        .map(({ text, bbox, confidence }) => ({
          text,
          box: {
            x: bbox.x0 / width,
            y: bbox.y0 / height,
            width: (bbox.x1 - bbox.x0) / width,
            height: (bbox.y1 - bbox.y0) / height,
          },
          confidence: confidence / 100,
          angleDegrees: 0,
        }));
    },
    async terminateWorker() {
      await (await workerPromise)?.terminate();
      workerPromise = null;
    },
  };
}
