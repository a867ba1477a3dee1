import fc from 'fast-check';
import { expect, test } from 'vitest';

import { convexCornersArbitrary } from '../../../test/corner-arbitraries';
import { createCorners } from '../../../test/synthetic-frames';
import { getRectifiedSize } from './page-size';
import { mapCorners } from './quadrilateral';
import { FULL_FRAME_CORNERS } from './shapes';

const PHOTO_SIZE = { width: 2250, height: 3000 };
const A4_SIZE_MM = { width: 210, height: 297 };
const FILM_DIAGONAL_MM = 43.3;

function rotateVector(first, second, degrees) {
  const angle = (degrees * Math.PI) / 180;
  return [
    first * Math.cos(angle) - second * Math.sin(angle),
    first * Math.sin(angle) + second * Math.cos(angle),
  ];
}

/** Returns the corners of an A4 page as a pinhole camera sees them. */
function projectA4Page({ pitch, yaw, roll, focalLengthMm, cornerErrorsPx = [] }) {
  const focalLengthPx =
    (focalLengthMm / FILM_DIAGONAL_MM) * Math.hypot(PHOTO_SIZE.width, PHOTO_SIZE.height);
  const distanceMm = 13 * focalLengthMm;
  return mapCorners(FULL_FRAME_CORNERS, (corner, index) => {
    const [pageX, pageY] = rotateVector(
      (corner.x - 0.5) * A4_SIZE_MM.width,
      (corner.y - 0.5) * A4_SIZE_MM.height,
      roll,
    );
    const [y, pitchedZ] = rotateVector(pageY, 0, pitch);
    const [x, z] = rotateVector(pageX, pitchedZ, yaw);
    const scale = focalLengthPx / (distanceMm + z);
    return {
      x: 0.5 + (x * scale + (cornerErrorsPx[2 * index] ?? 0)) / PHOTO_SIZE.width,
      y: 0.5 + (y * scale + (cornerErrorsPx[2 * index + 1] ?? 0)) / PHOTO_SIZE.height,
    };
  });
}

function getAspectRatioError(view) {
  const { width, height } = getRectifiedSize(projectA4Page(view), PHOTO_SIZE);
  return Math.abs(width / height / (A4_SIZE_MM.width / A4_SIZE_MM.height) - 1);
}

test('an A4 page at an angle to a phone camera comes out A4 within 3%', () => {
  const viewArbitrary = fc.record({
    pitch: fc.integer({ min: -35, max: 35 }),
    yaw: fc.integer({ min: -25, max: 25 }),
    roll: fc.integer({ min: -20, max: 20 }),
    focalLengthMm: fc.integer({ min: 24, max: 28 }),
    cornerErrorsPx: fc.array(fc.integer({ min: -3, max: 3 }), { minLength: 8, maxLength: 8 }),
  });
  fc.assert(
    fc.property(viewArbitrary, (view) => {
      expect(getAspectRatioError(view)).toBeLessThan(0.03);
    }),
    { numRuns: 1000 },
  );
});

test.each([16, 50, 77])('recovers the proportions through a %i mm lens', (focalLengthMm) => {
  expect(getAspectRatioError({ pitch: 40, yaw: 15, roll: 0, focalLengthMm })).toBeLessThan(0.01);
});

test('recovers the proportions when two sides are parallel in the photo', () => {
  expect(getAspectRatioError({ pitch: 45, yaw: 0, roll: 0, focalLengthMm: 26 })).toBeLessThan(0.01);
});

test('the full frame keeps the size of the image', () => {
  const lengthArbitrary = fc.integer({ min: 1, max: 3000 });
  fc.assert(
    fc.property(lengthArbitrary, lengthArbitrary, (width, height) => {
      expect(getRectifiedSize(FULL_FRAME_CORNERS, { width, height })).toEqual({ width, height });
    }),
  );
});

test('a rectangular crop keeps its size in pixels', () => {
  const corners = createCorners([0.1, 0.2], [0.5, 0.2], [0.5, 0.9], [0.1, 0.9]);

  expect(getRectifiedSize(corners, PHOTO_SIZE)).toEqual({ width: 900, height: 2100 });
});

test('a page is never longer than its photo', () => {
  fc.assert(
    fc.property(convexCornersArbitrary, (corners) => {
      const { width, height } = getRectifiedSize(corners, PHOTO_SIZE);

      expect(Math.max(width, height)).toBeLessThanOrEqual(PHOTO_SIZE.height);
    }),
  );
});
