import { expect, test } from 'vitest';

import { decodeTestImage, readImportFixture } from '../../../test/test-images';
import { createTestPorts } from '../../../test/test-ports';
import { transcodeImage } from '../imaging/transcode-image';
import { openPageReader } from './page-reader';

/** Returns the green levels of the fixture as import decodes it, reduced to 48 x 64 pixels. */
async function readReducedLevels(fixtureName: string) {
  const ports = await createTestPorts();
  const reader = await openPageReader(ports, readImportFixture(fixtureName), async () => null);
  const { imageBytes } = await reader.readPage(0);
  const { bytes } = transcodeImage(ports.skia, imageBytes, { maxLongEdgePx: 64 });
  const { width, height, getColor } = decodeTestImage(ports.skia, bytes);
  return Array.from({ length: width * height }, (_value, index) => {
    const x = (index % width) + 0.5;
    const y = Math.floor(index / width) + 0.5;
    return getColor(x / width, y / height)[1];
  });
}

test.each([
  ...[0, 2, 3, 4, 5, 6, 7, 8].map((orientation) => `exif-${orientation}.jpg`),
  'progressive.jpg',
  'cmyk.jpg',
  'gray.jpg',
  'gps.jpg',
  'photo.webp',
  'photo.heic',
  'png-named.JPG',
  'no-extension',
])('%s decodes to the same upright photo as exif-1.jpg', async (fixtureName) => {
  const expectedLevels = await readReducedLevels('exif-1.jpg');
  const levels = await readReducedLevels(fixtureName);

  const differences = expectedLevels.map((level, index) => Math.abs(level - levels[index]!));
  expect(differences.reduce((sum, value) => sum + value) / differences.length).toBeLessThan(5);
});
