import type { Rotation } from '../documents/page';
import type { Size } from '../geometry/shapes';

export function getLongEdge(size: Size): number {
  return Math.max(size.width, size.height);
}

/** Returns `size` times `scale` in whole pixels, at least 1 x 1. */
export function scaleSize(size: Size, scale: number): Size {
  return {
    width: Math.max(1, Math.round(size.width * scale)),
    height: Math.max(1, Math.round(size.height * scale)),
  };
}

/** Reduces `size` to a long edge of at most `maxLongEdgePx`. Never enlarges it. */
export function fitSize(size: Size, maxLongEdgePx: number): Size {
  return scaleSize(size, Math.min(1, maxLongEdgePx / getLongEdge(size)));
}

export function rotateSize({ width, height }: Size, rotation: Rotation): Size {
  return rotation % 180 === 0 ? { width, height } : { width: height, height: width };
}
