import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { ANGLED_PAGE_CORNERS, createCorners, renderFrame } from '../../../test/synthetic-frames';
import { getMaxCornerDistance, isConvex } from '../geometry/quadrilateral';
import { analyzeFrame } from './analyze-frame';
import { detectPageCorners } from './detect-page-corners';

const PAGE = { corners: ANGLED_PAGE_CORNERS, textSeed: 1 };
const DIAGONAL_PAGE = {
  corners: createCorners([0.42, 0.2], [0.88, 0.45], [0.52, 0.84], [0.08, 0.58]),
  textSeed: 1,
};
const CARD = {
  corners: createCorners([0.25, 0.38], [0.76, 0.4], [0.75, 0.64], [0.23, 0.62]),
  textSeed: 1,
};
const CLIPPED_PAGE = {
  corners: createCorners([0.18, 0.3], [0.82, 0.28], [0.88, 1], [0.15, 1]),
  textSeed: 1,
};
const LONG_RECEIPT = {
  corners: createCorners([0.28, 0], [0.72, 0], [0.76, 1], [0.26, 1]),
  textSeed: 1,
};

const PAGE_SCENES = [
  { name: 'an angled page', surfaces: [PAGE] },
  { name: 'a diagonal page', surfaces: [DIAGONAL_PAGE] },
  { name: 'a blank page', surfaces: [{ corners: ANGLED_PAGE_CORNERS }] },
  { name: 'a small card', surfaces: [CARD] },
  {
    name: 'a dark card on a bright desk',
    surfaces: [{ corners: CARD.corners, luma: 40 }],
    options: { deskLuma: 200 },
  },
  { name: 'a white page on a white desk', surfaces: [PAGE], options: { deskLuma: 215 } },
  {
    name: 'a page under a hard shadow',
    surfaces: [PAGE],
    options: { getLight: ({ x, y }) => (y > 0.5 + 0.2 * x ? 0.55 : 1) },
  },
  { name: 'a page that the frame cuts off', surfaces: [CLIPPED_PAGE] },
  { name: 'a receipt that is longer than the frame', surfaces: [LONG_RECEIPT] },
  { name: 'a page in a buffer with padded rows', surfaces: [PAGE], options: { rowPadding: 32 } },
  {
    name: 'a page with a thumb over one corner',
    surfaces: [
      { corners: createCorners([0.78, 0.76], [1, 0.8], [1, 0.9], [0.76, 0.85]), luma: 140 },
      PAGE,
    ],
    expected: ANGLED_PAGE_CORNERS,
  },
  {
    name: 'both halves of a folded page',
    surfaces: [
      {
        corners: createCorners([0.12, 0.14], [0.88, 0.12], [0.8, 0.45], [0.2, 0.46]),
        luma: 160,
        textSeed: 1,
      },
      { corners: createCorners([0.2, 0.46], [0.8, 0.45], [0.86, 0.88], [0.14, 0.87]), textSeed: 2 },
    ],
    expected: createCorners([0.12, 0.14], [0.88, 0.12], [0.86, 0.88], [0.14, 0.87]),
  },
].map(({ name, surfaces, options, expected = surfaces[0].corners }) => ({
  name,
  expected,
  frame: renderFrame(surfaces, options),
}));

const EMPTY_SCENES = [
  { name: 'an empty desk', surfaces: [] },
  {
    name: 'the edge of a desk',
    surfaces: [{ corners: createCorners([-1, 0.5], [2, 0.6], [2, 2], [-1, 2]) }],
  },
  {
    name: 'a floorboard',
    surfaces: [{ corners: createCorners([0.4, 0.3], [0.62, 0.3], [0.6, 2], [0.36, 2]), luma: 130 }],
  },
  {
    name: 'a stamp-sized scrap',
    surfaces: [{ corners: createCorners([0.4, 0.4], [0.6, 0.4], [0.6, 0.55], [0.4, 0.55]) }],
  },
].map(({ name, surfaces }) => ({ name, frame: renderFrame(surfaces) }));

describe.each([
  { mode: 'photo', detectCorners: detectPageCorners, tolerance: 0.004 },
  {
    mode: 'live frame',
    detectCorners: (frame) => analyzeFrame(frame).page?.corners ?? null,
    tolerance: 0.012,
  },
])('in a $mode', ({ detectCorners, tolerance }) => {
  test.each(PAGE_SCENES)('finds $name', ({ frame, expected }) => {
    expect(getMaxCornerDistance(detectCorners(frame), expected)).toBeLessThan(tolerance);
  });

  test.each(EMPTY_SCENES)('finds no page in $name', ({ frame }) => {
    expect(detectCorners(frame)).toBeNull();
  });

  test('returns null or a convex outline for any pixels of any size', () => {
    const lengthArbitrary = fc.integer({ min: 1, max: 24 });
    fc.assert(
      fc.property(
        lengthArbitrary,
        lengthArbitrary,
        fc.uint8Array({ minLength: 576, maxLength: 576 }),
        (width, height, pixels) => {
          const corners = detectCorners({ pixels, width, height, bytesPerRow: width });

          expect(corners === null || isConvex(corners)).toBe(true);
        },
      ),
      { numRuns: 20 },
    );
  });
});
