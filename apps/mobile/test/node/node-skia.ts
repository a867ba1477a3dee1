import { JsiSkApi } from '@shopify/react-native-skia/lib/commonjs/skia/web';
import initializeCanvasKit from 'canvaskit-wasm/bin/full/canvaskit.js';

import type { Skia } from '../../src/core/ports/skia';

let skiaPromise: Promise<Skia> | null = null;

/** Loads Skia on CanvasKit once per process. */
export function loadNodeSkia(): Promise<Skia> {
  skiaPromise ??= initializeCanvasKit().then((canvasKit) => {
    Object.assign(globalThis, { CanvasKit: canvasKit });
    return JsiSkApi(canvasKit);
  });
  return skiaPromise;
}
