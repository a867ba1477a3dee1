import type { Point, Rectangle, Size } from './shapes';

/** Returns the largest rectangle with the proportions of `content`, centred in `container` and at least `inset` from its edges. */
export function fitRectangle(content: Size, container: Size, inset = 0): Rectangle {
  const scale = Math.max(
    0,
    Math.min(
      (container.width - 2 * inset) / content.width,
      (container.height - 2 * inset) / content.height,
    ),
  );
  const width = content.width * scale;
  const height = content.height * scale;
  return { x: (container.width - width) / 2, y: (container.height - height) / 2, width, height };
}

/** Converts `point` from fractions of `rectangle` to the coordinates that `rectangle` is in. */
export function getPointInRectangle(point: Point, rectangle: Rectangle): Point {
  'worklet';
  return {
    x: rectangle.x + point.x * rectangle.width,
    y: rectangle.y + point.y * rectangle.height,
  };
}
