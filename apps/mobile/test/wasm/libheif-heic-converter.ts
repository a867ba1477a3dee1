import type { Libheif } from 'libheif-js/wasm-bundle.js';

import type { HeicConverter } from '../../src/core/ports/heic-converter';
import type { Skia } from '../../src/core/ports/skia';
import { encodeRgbaPixels } from './encode-pixels';

export function createLibheifHeicConverter(
  skia: Skia,
  loadLibrary: () => Promise<Libheif>,
): HeicConverter {
  return {
    async convertImage(heicBytes) {
      const { HeifDecoder } = await loadLibrary();
      const [image] = new HeifDecoder().decode(heicBytes);
      if (image === undefined) throw new Error('heicBytes contains no image');
      const size = { width: image.get_width(), height: image.get_height() };
      const data = new Uint8ClampedArray(size.width * size.height * 4);
      const result = await new Promise((resolve) => image.display({ data, ...size }, resolve));
      image.free();
      if (result === null) throw new Error('libheif cannot decode the primary image');
      return encodeRgbaPixels(skia, new Uint8Array(data.buffer), size);
    },
  };
}
