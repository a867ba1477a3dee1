import fc from 'fast-check';
import { expect, test } from 'vitest';

import { convexCornersArbitrary } from '../../../test/corner-arbitraries';
import { getHomography, invertHomography, projectPoint } from './homography';
import { getDistance, getMaxCornerDistance, mapCorners, scaleCorners } from './quadrilateral';
import { FULL_FRAME_CORNERS } from './shapes';

const SIZE = { width: 210, height: 297 };

test('maps the corners of the rectangle onto the quadrilateral', () => {
  fc.assert(
    fc.property(convexCornersArbitrary, (corners) => {
      const homography = getHomography(SIZE, corners);

      const projected = mapCorners(scaleCorners(FULL_FRAME_CORNERS, SIZE), (corner) =>
        projectPoint(homography, corner),
      );

      expect(getMaxCornerDistance(projected, corners)).toBeLessThan(1e-9);
    }),
  );
});

test('the inverse maps every point back', () => {
  const pointArbitrary = fc.record({ x: fc.nat(SIZE.width), y: fc.nat(SIZE.height) });
  fc.assert(
    fc.property(convexCornersArbitrary, pointArbitrary, (corners, point) => {
      const homography = getHomography(SIZE, corners);

      const restored = projectPoint(invertHomography(homography), projectPoint(homography, point));

      expect(getDistance(restored, point)).toBeLessThan(1e-6);
    }),
  );
});
