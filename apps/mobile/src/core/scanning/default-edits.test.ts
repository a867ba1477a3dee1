import { expect, test } from 'vitest';

import { loadNodeSkia } from '../../../test/node/node-skia';
import { createBlankJpeg, createTestJpeg, readImportFixture } from '../../../test/test-images';
import { getArea } from '../geometry/quadrilateral';
import { IDENTITY_EDITS } from '../imaging/render-page';
import { chooseDefaultEdits } from './default-edits';

test('crops and enhances an imported photo of a page', async () => {
  const edits = chooseDefaultEdits(
    await loadNodeSkia(),
    readImportFixture('exif-1.jpg').bytes,
    'import',
  );

  expect([edits.filter, getArea(edits.corners)]).toEqual(['enhanced', expect.closeTo(0.59, 1)]);
});

test('enhances the full frame of a camera photo in which no page is detected', async () => {
  const skia = await loadNodeSkia();

  expect(chooseDefaultEdits(skia, createBlankJpeg(skia), 'camera')).toEqual({
    ...IDENTITY_EDITS,
    filter: 'enhanced',
  });
});

test('keeps a PDF page that shows a photo of a page', async () => {
  expect(
    chooseDefaultEdits(await loadNodeSkia(), readImportFixture('exif-1.jpg').bytes, 'pdf'),
  ).toEqual(IDENTITY_EDITS);
});

test.each([
  { name: 'a flatbed scan of a card', getLevel: () => 255, boxLevel: 170, textLevel: 255 },
  {
    name: 'a scan of gray paper with a shaded box',
    getLevel: (y: number) => 190 + 40 * y,
    boxLevel: 150,
    textLevel: 20,
  },
  {
    name: 'a dark screenshot with a light card',
    getLevel: () => 18,
    boxLevel: 240,
    textLevel: 230,
  },
])(
  'keeps the whole of $name, although a box is detected',
  async ({ getLevel, boxLevel, textLevel }) => {
    const skia = await loadNodeSkia();
    const bytes = createTestJpeg(skia, { width: 480, height: 640 }, (x, y) => {
      let level = getLevel(y);
      if (Math.abs(x - 0.5) < 0.35 && Math.abs(y - 0.55) < 0.25) level = boxLevel;
      if (Math.abs(x - 0.5) < 0.3 && Math.abs(y - 0.12) < 0.012 && x % 0.017 < 0.006)
        level = textLevel;
      return [level, level, level];
    });

    expect(getArea(chooseDefaultEdits(skia, bytes, 'camera').corners)).toBeLessThan(0.5);
    expect(chooseDefaultEdits(skia, bytes, 'import')).toEqual(IDENTITY_EDITS);
  },
);
