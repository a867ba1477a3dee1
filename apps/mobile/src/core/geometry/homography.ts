import type { Point, Quadrilateral, Size } from './shapes';

/** A 3 × 3 perspective transform in row-major order. */
export type Homography = readonly [
  number,
  number,
  number,
  number,
  number,
  number,
  number,
  number,
  number,
];

/** Returns the transform that maps the rectangle from the origin to `size` onto convex `corners`. */
export function getHomography({ width, height }: Size, corners: Quadrilateral): Homography {
  'worklet';
  const [topLeft, topRight, bottomRight, bottomLeft] = corners;
  const rightSide = { x: topRight.x - bottomRight.x, y: topRight.y - bottomRight.y };
  const bottomSide = { x: bottomLeft.x - bottomRight.x, y: bottomLeft.y - bottomRight.y };
  // Zero for a parallelogram, whose transform is affine.
  const skewX = topLeft.x - topRight.x + bottomRight.x - bottomLeft.x;
  const skewY = topLeft.y - topRight.y + bottomRight.y - bottomLeft.y;
  const determinant = rightSide.x * bottomSide.y - bottomSide.x * rightSide.y;
  const perspectiveX = (skewX * bottomSide.y - bottomSide.x * skewY) / determinant;
  const perspectiveY = (rightSide.x * skewY - skewX * rightSide.y) / determinant;
  return [
    (topRight.x * (1 + perspectiveX) - topLeft.x) / width,
    (bottomLeft.x * (1 + perspectiveY) - topLeft.x) / height,
    topLeft.x,
    (topRight.y * (1 + perspectiveX) - topLeft.y) / width,
    (bottomLeft.y * (1 + perspectiveY) - topLeft.y) / height,
    topLeft.y,
    perspectiveX / width,
    perspectiveY / height,
    1,
  ];
}

export function invertHomography([a, b, c, d, e, f, g, h, i]: Homography): Homography {
  const determinant = a * (e * i - f * h) - b * (d * i - f * g) + c * (d * h - e * g);
  return [
    (e * i - f * h) / determinant,
    (c * h - b * i) / determinant,
    (b * f - c * e) / determinant,
    (f * g - d * i) / determinant,
    (a * i - c * g) / determinant,
    (c * d - a * f) / determinant,
    (d * h - e * g) / determinant,
    (b * g - a * h) / determinant,
    (a * e - b * d) / determinant,
  ];
}

export function projectPoint(homography: Homography, { x, y }: Point): Point {
  'worklet';
  const depth = homography[6] * x + homography[7] * y + homography[8];
  return {
    x: (homography[0] * x + homography[1] * y + homography[2]) / depth,
    y: (homography[3] * x + homography[4] * y + homography[5]) / depth,
  };
}
