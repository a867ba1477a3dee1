import fc from 'fast-check';
import { expect, test } from 'vitest';

import { readImportFixture } from '../../../test/test-images';
import { detectImageFormat, readImageSize } from './image-header';

const PHOTO_SIZE = { width: 780, height: 1040 };
const PHOTOS = [
  ['exif-1.jpg', 'jpeg', PHOTO_SIZE],
  ['progressive.jpg', 'jpeg', PHOTO_SIZE],
  ['png-named.JPG', 'png', { width: 546, height: 728 }],
  ['photo.webp', 'webp', PHOTO_SIZE],
  ['photo.heic', 'heic', PHOTO_SIZE],
] as const;

function createWebpHeader(chunkType: string, payloadHex: string) {
  const header = Buffer.from(`RIFF\x16\0\0\0WEBP${chunkType}\x0a\0\0\0`, 'latin1');
  return Buffer.concat([header, Buffer.from(payloadHex, 'hex')], 30);
}

test.each(PHOTOS)('detects %s as %s', (fileName, expectedFormat) => {
  expect(detectImageFormat(readImportFixture(fileName).bytes)).toBe(expectedFormat);
});

test.each(PHOTOS)('reads the size of %s', (fileName, _format, expectedSize) => {
  expect(readImageSize(readImportFixture(fileName).bytes)).toEqual(expectedSize);
});

test.each([
  ['VP8L', '2f0bc30301'],
  ['VP8X', '000000000b03000f0400'],
])('reads the size of a %s WebP', (chunkType, payloadHex) => {
  expect(readImageSize(createWebpHeader(chunkType, payloadHex))).toEqual(PHOTO_SIZE);
});

test('accepts a JPEG with data after its end, as in a motion photo', () => {
  const bytes = Buffer.concat([readImportFixture('exif-1.jpg').bytes, Buffer.alloc(500, 0xd9)]);

  expect(readImageSize(bytes)).toEqual(PHOTO_SIZE);
});

test.each(['exif-1.jpg', 'progressive.jpg', 'png-named.JPG', 'photo.webp'])(
  'rejects every truncation of %s that loses pixels',
  (fileName) => {
    const { bytes } = readImportFixture(fileName);
    fc.assert(
      fc.property(fc.nat(bytes.length - 5), (length) => {
        expect(readImageSize(bytes.subarray(0, length))).toBeNull();
      }),
    );
  },
);

test.each(PHOTOS)('returns null or a positive size for any corrupt header of %s', (fileName) => {
  const { bytes } = readImportFixture(fileName);
  fc.assert(
    fc.property(fc.nat(300), fc.uint8Array({ maxLength: 8 }), (offset, noise) => {
      const corruptBytes = bytes.slice();
      corruptBytes.set(noise, offset);
      const size = readImageSize(corruptBytes);
      expect(size === null || size.width * size.height > 0).toBe(true);
    }),
  );
});
