import { createRequire } from 'node:module';
import { dirname } from 'node:path';

import { createWorker, OEM } from 'tesseract.js';

import type { Skia } from '../../src/core/ports/skia';
import {
  createTesseractTextRecognizer,
  type TesseractTextRecognizer,
} from '../wasm/tesseract-text-recognizer';

const LANGUAGE_DATA_MODULE = '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz';

/** Real OCR in Node. The worker keeps the process alive until `terminateWorker` is called. */
export function createNodeTextRecognizer(skia: Skia): TesseractTextRecognizer {
  const langPath = dirname(createRequire(__filename).resolve(LANGUAGE_DATA_MODULE));
  return createTesseractTextRecognizer(skia, () =>
    createWorker('eng', OEM.LSTM_ONLY, { langPath, cacheMethod: 'none' }),
  );
}
