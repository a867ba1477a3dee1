import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { findBentContours } from './bent-contours';
import { getVisibleSupport, traceContour } from './contours';
import { computeEdgeMap } from './edge-map';
import { findLines } from './hough-lines';
import { fitLine } from './line';
import { convertRgbaToLuma, resizeLuma, sampleLuma } from './luma-image';
import { applyClosing } from './morphology';

function createImage(width, height, getLuma) {
  const pixels = Uint8Array.from({ length: width * height }, (_value, index) =>
    getLuma(index % width, Math.floor(index / width)),
  );
  return { pixels, width, height, bytesPerRow: width };
}

/** The textbook 3 × 3 maximum or minimum filter. */
function filterNeighborhoods({ pixels, width, height }, select) {
  return createImage(width, height, (x, y) =>
    select(
      ...pixels.filter(
        (_value, index) =>
          Math.abs((index % width) - x) <= 1 && Math.abs(Math.floor(index / width) - y) <= 1,
      ),
    ),
  );
}

describe('luma images', () => {
  test('weighs green most and blue least', () => {
    const rgba = [255, 0, 0, 255, 0, 255, 0, 255, 0, 0, 255, 255];

    expect([...convertRgbaToLuma(rgba, { width: 3, height: 1 }).pixels]).toEqual([76, 149, 28]);
  });

  test('resizing averages pixels and skips row padding', () => {
    const pixels = Uint8Array.of(10, 30, 100, 100, 255, 10, 30, 200, 200, 255);

    expect([...resizeLuma({ pixels, width: 4, height: 2, bytesPerRow: 5 }, 2).pixels]).toEqual([
      20, 150,
    ]);
  });

  test('sampling interpolates between pixel centres', () => {
    expect(
      sampleLuma(
        createImage(2, 2, (x, y) => 100 * x + 20 * y),
        0.75,
        1,
      ),
    ).toBe(35);
  });
});

test('the closing equals a maximum filter followed by a minimum filter', () => {
  const lengthArbitrary = fc.integer({ min: 1, max: 8 });
  fc.assert(
    fc.property(
      lengthArbitrary,
      lengthArbitrary,
      fc.uint8Array({ minLength: 64, maxLength: 64 }),
      (width, height, values) => {
        const image = createImage(width, height, (x, y) => values[y * width + x]);

        expect(applyClosing(image)).toEqual(
          filterNeighborhoods(filterNeighborhoods(image, Math.max), Math.min),
        );
      },
    ),
  );
});

describe('edge map', () => {
  test('thins a blurred step to one pixel', () => {
    const { edgeIndices } = computeEdgeMap(
      createImage(9, 5, (x) => [0, 0, 0, 20, 100, 180, 200, 200, 200][x]),
    );

    expect(edgeIndices).toEqual([2 * 9 + 4]);
  });

  test('gives a faint edge most of the weight of a strong one', () => {
    const { weights } = computeEdgeMap(createImage(9, 5, (x) => (x > 4 ? 120 : 100)));

    expect(Math.max(...weights)).toBeCloseTo(0.8);
  });
});

describe('lines', () => {
  test('a fit keeps the polarity of its estimate', () => {
    const points = [0, 5, 9].map((y) => ({ x: 3, y, weight: 1 }));

    expect(fitLine(points, { normalX: -1, normalY: 0, offset: 0 })).toEqual({
      normalX: expect.closeTo(-1),
      normalY: expect.closeTo(0),
      offset: expect.closeTo(-3),
    });
  });

  test('one edge yields one line, whose normal points to the brighter side', () => {
    const edgeMap = computeEdgeMap(createImage(60, 60, (_x, y) => (y >= 40 ? 200 : 50)));

    expect(findLines(edgeMap, 10)).toEqual([
      { normalX: expect.closeTo(0), normalY: expect.closeTo(1), offset: expect.closeTo(9.5) },
    ]);
  });
});

describe('contours', () => {
  test('have support only where the edge is', () => {
    const edgeMap = computeEdgeMap(createImage(60, 60, (x, y) => (x >= 30 && y < 30 ? 245 : 50)));

    const contour = traceContour(edgeMap, { normalX: 1, normalY: 0, offset: 0 });

    expect([getVisibleSupport(contour, -25, -5), getVisibleSupport(contour, 5, 25)]).toEqual([
      expect.closeTo(0.975),
      0,
    ]);
  });

  test('bend where two edges meet at a shallow angle', () => {
    const edgeMap = computeEdgeMap(
      createImage(100, 100, (x, y) => 125 + 75 * Math.tanh(x - 49.5 + 0.2 * Math.abs(y - 49.5))),
    );
    const contours = findLines(edgeMap, 2).map((line) => traceContour(edgeMap, line));

    const [{ bend }] = findBentContours(contours, edgeMap);

    expect(Math.hypot(bend.x, bend.y)).toBeLessThan(2);
  });
});
