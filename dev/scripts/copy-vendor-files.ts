import { cpSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';

const VENDOR_DIRECTORY = join(__dirname, '../public/vendor');

function resolveVendorFiles(): string[] {
  const sqliteWasmPath = require.resolve('@evolu/sqlite-wasm/sqlite3.wasm');
  return [
    sqliteWasmPath,
    join(dirname(sqliteWasmPath), 'sqlite3.js'),
    require.resolve('canvaskit-wasm/bin/full/canvaskit.js'),
    require.resolve('canvaskit-wasm/bin/full/canvaskit.wasm'),
    require.resolve('@hyzyla/pdfium/pdfium.wasm'),
    require.resolve('tesseract.js/dist/worker.min.js'),
    require.resolve('tesseract.js-core/tesseract-core-simd-lstm.wasm.js'),
    require.resolve('@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz'),
  ];
}

/** Copies the WebAssembly libraries into `public/vendor`, so that the preview needs no CDN. */
export function copyVendorFiles(): void {
  for (const path of resolveVendorFiles()) cpSync(path, join(VENDOR_DIRECTORY, basename(path)));
}
