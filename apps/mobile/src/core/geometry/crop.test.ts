import fc from 'fast-check';
import { expect, test } from 'vitest';

import { convexCornersArbitrary } from '../../../test/corner-arbitraries';
import { createCorners } from '../../../test/synthetic-frames';
import { isValidCrop, moveHandle } from './crop';
import { CORNER_INDICES, getSideLength, isConvex, scaleCorners } from './quadrilateral';
import { FULL_FRAME_CORNERS } from './shapes';

const IMAGE_SIZE = { width: 1000, height: 2000 };

const distanceArbitrary = fc.integer({ min: -150, max: 150 }).map((hundredths) => hundredths / 100);
const dragArbitrary = fc.record({
  handle: fc.record({
    kind: fc.constantFrom('corner', 'side'),
    index: fc.constantFrom(...CORNER_INDICES),
  }),
  offset: fc.record({ x: distanceArbitrary, y: distanceArbitrary }),
});
const draggedCornersArbitrary = fc
  .tuple(convexCornersArbitrary, fc.array(dragArbitrary, { minLength: 1, maxLength: 20 }))
  .map(([start, drags]) =>
    drags.reduce(
      (corners, { handle, offset }) => moveHandle(corners, handle, offset, IMAGE_SIZE),
      start,
    ),
  );

test('the crop stays convex after any drags', () => {
  fc.assert(
    fc.property(draggedCornersArbitrary, (corners) => {
      expect(isConvex(corners)).toBe(true);
    }),
  );
});

test('every side stays at least 50 px long after any drags', () => {
  fc.assert(
    fc.property(draggedCornersArbitrary, (corners) => {
      const lengths = CORNER_INDICES.map((index) =>
        getSideLength(scaleCorners(corners, IMAGE_SIZE), index),
      );

      expect(Math.min(...lengths)).toBeGreaterThanOrEqual(50);
    }),
  );
});

test('the crop stays inside the image after any drags', () => {
  fc.assert(
    fc.property(draggedCornersArbitrary, (corners) => {
      expect(
        corners.flatMap(({ x, y }) => [x, y]).filter((value) => value < 0 || value > 1),
      ).toEqual([]);
    }),
  );
});

test('a corner follows its drag', () => {
  const corners = moveHandle(
    FULL_FRAME_CORNERS,
    { kind: 'corner', index: 0 },
    { x: 0.25, y: 0.125 },
    IMAGE_SIZE,
  );

  expect(corners).toEqual(createCorners([0.25, 0.125], [1, 0], [1, 1], [0, 1]));
});

test('a corner dragged out of the image slides along its border', () => {
  const [corner] = moveHandle(
    FULL_FRAME_CORNERS,
    { kind: 'corner', index: 0 },
    { x: -0.5, y: 0.25 },
    IMAGE_SIZE,
  );

  expect(corner).toEqual({ x: 0, y: 0.25 });
});

test('a side slides along the adjacent sides', () => {
  const trapezoid = createCorners([0.25, 0], [0.75, 0], [1, 1], [0, 1]);

  const corners = moveHandle(trapezoid, { kind: 'side', index: 0 }, { x: 0.3, y: 0.5 }, IMAGE_SIZE);

  expect(corners).toEqual(createCorners([0.125, 0.5], [0.875, 0.5], [1, 1], [0, 1]));
});

test('a side stops 50 px before the opposite side', () => {
  const [corner] = moveHandle(
    FULL_FRAME_CORNERS,
    { kind: 'side', index: 0 },
    { x: 0, y: 1.2 },
    IMAGE_SIZE,
  );

  expect(corner.y * IMAGE_SIZE.height).toBeCloseTo(1950, 0);
});

test('the whole of an image smaller than 50 px is a valid crop', () => {
  expect(isValidCrop(FULL_FRAME_CORNERS, { width: 30, height: 400 })).toBe(true);
});
