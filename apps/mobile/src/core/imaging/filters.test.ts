import { beforeAll, describe, expect, test } from 'vitest';

import { loadNodeSkia } from '../../../test/node/node-skia';
import { createTestJpeg, decodeTestImage } from '../../../test/test-images';
import type { PageFilter } from '../documents/page';
import { FULL_FRAME_CORNERS } from '../geometry/shapes';
import { insetCorners } from '../scanning/inset-corners';
import { mapChannels, type Rgb } from './plane';
import { IDENTITY_EDITS, renderPageImage } from './render-page';

interface Mark {
  readonly x: number;
  readonly y: number;
  readonly halfWidth: number;
  readonly halfHeight: number;
  readonly color: Rgb<number>;
}

const PORTRAIT: Mark = {
  x: 0.25,
  y: 0.35,
  halfWidth: 0.12,
  halfHeight: 0.1,
  color: [150, 150, 150],
};
const STAMP: Mark = { x: 0.8, y: 0.35, halfWidth: 0.08, halfHeight: 0.06, color: [210, 60, 70] };
const HEADER_BAND: Mark = {
  x: 0.5,
  y: 0.05,
  halfWidth: 0.5,
  halfHeight: 0.05,
  color: [130, 130, 130],
};
const BLACK_LINE: Mark = { x: 0.8, y: 0.6, halfWidth: 0.1, halfHeight: 0.006, color: [10, 10, 10] };
const FAINT_LINE: Mark = {
  x: 0.8,
  y: 0.7,
  halfWidth: 0.1,
  halfHeight: 0.004,
  color: [190, 190, 190],
};
const MARKS = [PORTRAIT, STAMP, HEADER_BAND, BLACK_LINE, FAINT_LINE];
const WARM_LIGHT: Rgb<number> = [0.9, 0.82, 0.68];

/** A page under warm light, whose right part is in a hard shadow. */
function getPhotoColor(x: number, y: number) {
  const mark = MARKS.find(
    (candidate) =>
      Math.abs(x - candidate.x) <= candidate.halfWidth &&
      Math.abs(y - candidate.y) <= candidate.halfHeight,
  );
  const shadowGain = x + 0.2 * y > 0.62 ? 0.6 : 1;
  return mapChannels(
    mark?.color ?? [255, 255, 255],
    (value, channel) => value * WARM_LIGHT[channel] * shadowGain,
  );
}

async function renderFilter(
  filter: PageFilter,
  getColor = getPhotoColor,
  size = { width: 450, height: 640 },
) {
  const skia = await loadNodeSkia();
  const sourceBytes = createTestJpeg(skia, size, getColor);
  return decodeTestImage(
    skia,
    renderPageImage(skia, sourceBytes, { ...IDENTITY_EDITS, filter }).bytes,
  );
}

function getColorDistance(first: Rgb<number>, second: Rgb<number>) {
  return Math.max(...mapChannels(first, (value, channel) => Math.abs(value - second[channel])));
}

describe('Enhanced', () => {
  let page: Awaited<ReturnType<typeof renderFilter>>;
  beforeAll(async () => {
    page = await renderFilter('enhanced');
  });

  test('removes the color cast', () => {
    expect(page.getColor(0.2, 0.8)).toEqual([255, 255, 255]);
  });

  test('removes a hard shadow', () => {
    expect(page.getColor(0.8, 0.85)).toEqual([255, 255, 255]);
  });

  test.each([
    ['a gray portrait', PORTRAIT],
    ['a stamp in the shadow', STAMP],
    ['a header band', HEADER_BAND],
    ['faint print', FAINT_LINE],
  ])('keeps the printed color of %s', (_name, { x, y, color }) => {
    expect(getColorDistance(page.getColor(x, y), color)).toBeLessThan(25);
  });

  test('keeps a dark card dark', async () => {
    const card = await renderFilter('enhanced', (x, y) =>
      Math.abs(y - 0.5) < 0.03 && x % 0.05 < 0.008 ? [230, 230, 230] : [50, 50, 55],
    );

    expect(getColorDistance(card.getColor(0.5, 0.2), [50, 50, 55])).toBeLessThan(25);
  });
});

describe('Enhanced at the side of a crop', () => {
  /** Returns the resulting color of a dark area whose width at the height `y` is `getWidth(y)`. */
  async function renderSideArea(getWidth: (y: number) => number) {
    const skia = await loadNodeSkia();
    const sourceBytes = createTestJpeg(skia, { width: 226, height: 320 }, (x, y) =>
      x < getWidth(y) ? [70, 40, 20] : [210, 210, 210],
    );
    const edits = {
      corners: insetCorners(FULL_FRAME_CORNERS, 0.001),
      rotation: 0,
      filter: 'enhanced',
    } as const;
    return decodeTestImage(skia, renderPageImage(skia, sourceBytes, edits).bytes).getColor(
      0.005,
      0.5,
    );
  }

  test('whitens the table beside a curled edge', async () => {
    expect(await renderSideArea((y) => 0.05 * Math.sin(Math.PI * y))).toEqual([255, 255, 255]);
  });

  test.each([
    ['line of text', (y: number) => (y % 0.06 < 0.05 ? 0.012 : 0)],
    ['band', () => 0.05],
    ['tab', (y: number) => (Math.abs(y - 0.5) < 0.15 ? 0.05 : 0)],
  ])('keeps a printed %s', async (_name, getWidth) => {
    expect((await renderSideArea(getWidth))[0]).toBeLessThan(120);
  });
});

test('Grayscale leaves no color', async () => {
  const [red, green, blue] = (await renderFilter('grayscale')).getColor(STAMP.x, STAMP.y);

  expect([green, blue]).toEqual([red, red]);
});

describe('B&W', () => {
  let page: Awaited<ReturnType<typeof renderFilter>>;
  beforeAll(async () => {
    page = await renderFilter('blackAndWhite', getPhotoColor, { width: 500, height: 1600 });
  });

  test('makes shadowed paper white', () => {
    expect(page.getColor(0.8, 0.85)).toEqual([255, 255, 255]);
  });

  test('makes faint print black', () => {
    expect(page.getColor(FAINT_LINE.x, FAINT_LINE.y)[0]).toBeLessThan(20);
  });
});
