import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Size } from '../src/core/geometry/shapes';
import { decodeImage, getImageSize, readRgbaPixels } from '../src/core/imaging/images';
import { mapChannels, splitChannels, type Rgb } from '../src/core/imaging/plane';
import { runWithSkia } from '../src/core/imaging/skia-scope';
import type { Skia } from '../src/core/ports/skia';
import { createMemoryFile, type MemoryFile } from './fakes/memory-file';
import { encodeRgbaPixels } from './wasm/encode-pixels';

/** Returns the color at `x` and `y`, which are fractions of the image's size. */
type GetColor = (x: number, y: number) => Rgb<number>;

export function createTestJpeg(skia: Skia, size: Size, getColor: GetColor): Uint8Array {
  const { width, height } = size;
  const pixels = new Uint8Array(width * height * 4).fill(255);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++)
      pixels.set(getColor(x / width, y / height), 4 * (y * width + x));
  }
  return encodeRgbaPixels(skia, pixels, size);
}

/** Returns a small gray JPEG, which is quick to turn into a page. */
export function createBlankJpeg(skia: Skia, size: Size = { width: 60, height: 80 }): Uint8Array {
  return createTestJpeg(skia, size, () => [224, 224, 224]);
}

export function decodeTestImage(skia: Skia, bytes: Uint8Array): Size & { getColor: GetColor } {
  return runWithSkia(skia, (scope) => {
    const image = decodeImage(scope, bytes);
    const size = getImageSize(image);
    const channels = splitChannels(readRgbaPixels(image), size);
    const getColor: GetColor = (x, y) => {
      const index = Math.floor(y * size.height) * size.width + Math.floor(x * size.width);
      return mapChannels(channels, ({ values }) => values[index] ?? NaN);
    };
    return { ...size, getColor };
  });
}

export function readImportFixture(fixtureName: string, fileName = fixtureName): MemoryFile {
  const bytes = readFileSync(join(__dirname, 'fixtures/imports', fixtureName));
  return createMemoryFile(fileName, new Uint8Array(bytes));
}
