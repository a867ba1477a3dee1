import type { Ports } from '@paperlatch/mobile/src/core/ports/platform';
import { createLibheifHeicConverter } from '@paperlatch/mobile/test/wasm/libheif-heic-converter';
import { createPdfiumPdfRenderer } from '@paperlatch/mobile/test/wasm/pdfium-pdf-renderer';
import { createTesseractTextRecognizer } from '@paperlatch/mobile/test/wasm/tesseract-text-recognizer';
import { JsiSkApi } from '@shopify/react-native-skia/lib/commonjs/skia/web';
import type { CanvasKit } from 'canvaskit-wasm';
import { createWorker, OEM } from 'tesseract.js';

/** Defined by `vendor/canvaskit.js`. */
declare function CanvasKitInit(): Promise<CanvasKit>;

const VENDOR_URL = `${location.origin}/vendor`;

/** Loads the WebAssembly stand-ins for the phone's graphics, OCR, PDF and HEIC libraries. */
export async function loadWasmPorts(): Promise<
  Pick<Ports, 'skia' | 'textRecognizer' | 'pdfRenderer' | 'heicConverter'>
> {
  const canvasKit = await CanvasKitInit();
  Object.assign(globalThis, { CanvasKit: canvasKit });
  const skia = JsiSkApi(canvasKit);
  return {
    skia,
    textRecognizer: createTesseractTextRecognizer(skia, () =>
      createWorker('eng', OEM.LSTM_ONLY, {
        workerPath: `${VENDOR_URL}/worker.min.js`,
        corePath: `${VENDOR_URL}/tesseract-core-simd-lstm.wasm.js`,
        langPath: VENDOR_URL,
        cacheMethod: 'none',
      }),
    ),
    pdfRenderer: createPdfiumPdfRenderer(skia, async () => {
      const { PDFiumLibrary } = await import('@hyzyla/pdfium');
      return PDFiumLibrary.init({ wasmUrl: `${VENDOR_URL}/pdfium.wasm` });
    }),
    heicConverter: createLibheifHeicConverter(
      skia,
      async () => (await import('libheif-js/wasm-bundle.js')).default,
    ),
  };
}
