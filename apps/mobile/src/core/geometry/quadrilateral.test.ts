import fc from 'fast-check';
import { expect, test } from 'vitest';

import { convexCornersArbitrary } from '../../../test/corner-arbitraries';
import { createCorners } from '../../../test/synthetic-frames';
import {
  alignCorners,
  getMaxCornerDistance,
  isConvex,
  orderCorners,
  rotateCorners,
} from './quadrilateral';

test('orders counterclockwise corners clockwise from the top left', () => {
  fc.assert(
    fc.property(convexCornersArbitrary, (corners) => {
      expect(orderCorners([corners[2], corners[1], corners[0], corners[3]])).toEqual(corners);
    }),
  );
});

test('aligns an outline that starts at another corner', () => {
  fc.assert(
    fc.property(convexCornersArbitrary, (corners) => {
      expect(alignCorners([corners[1], corners[2], corners[3], corners[0]], corners)).toEqual(
        corners,
      );
    }),
  );
});

test('a quarter turn moves the top left quadrant to the top right', () => {
  const topLeftQuadrant = createCorners([0, 0], [0.5, 0], [0.5, 0.5], [0, 0.5]);

  expect(rotateCorners(topLeftQuadrant, 1)).toEqual(
    createCorners([0.5, 0], [1, 0], [1, 0.5], [0.5, 0.5]),
  );
});

test('rotations that add up to a full turn restore the corners', () => {
  fc.assert(
    fc.property(convexCornersArbitrary, fc.nat(3), (corners, quarterTurnCount) => {
      const restored = rotateCorners(
        rotateCorners(corners, quarterTurnCount),
        4 - quarterTurnCount,
      );

      expect(getMaxCornerDistance(restored, corners)).toBeLessThan(1e-12);
    }),
  );
});

test.each([
  ['concave', createCorners([0, 0], [1, 0], [0.2, 0.2], [0, 1])],
  ['self-intersecting', createCorners([0, 0], [1, 0], [0, 1], [1, 1])],
  ['degenerate', createCorners([0, 0], [0, 0], [1, 1], [0, 1])],
])('a %s outline is not convex', (_name, corners) => {
  expect(isConvex(corners)).toBe(false);
});
