import { getHomography, projectPoint } from '../geometry/homography';
import { clampToUnitSquare, mapCorners, scaleCorners } from '../geometry/quadrilateral';
import type { Quadrilateral } from '../geometry/shapes';
import type { LumaImage } from './luma-image';

const GRID_SIDE = 32;
/** Keeps the samples clear of the page's own edges and their shadows. */
const GRID_MARGIN = 2;
/** A stroke is at most this fraction as bright as the paper around it. */
const MAX_STROKE_BRIGHTNESS = 0.85;
const MIN_PRINT_DENSITY = 0.005;
/** Denser strokes are a texture, such as a carpet's. */
const MAX_PRINT_DENSITY = 0.3;

/** Returns whether the strokes that the closing erased inside `corners` (fractions of `image`) are as dense as print. */
export function containsPrint(
  image: LumaImage,
  closedImage: LumaImage,
  corners: Quadrilateral,
): boolean {
  'worklet';
  const pixelCorners = scaleCorners(mapCorners(corners, clampToUnitSquare), image);
  const homography = getHomography({ width: GRID_SIDE, height: GRID_SIDE }, pixelCorners);
  let strokeCount = 0;
  for (let row = GRID_MARGIN; row < GRID_SIDE - GRID_MARGIN; row++) {
    for (let column = GRID_MARGIN; column < GRID_SIDE - GRID_MARGIN; column++) {
      // The slant keeps a row of samples from running between two lines of text.
      const { x, y } = projectPoint(homography, {
        x: column + row / GRID_SIDE,
        y: row + column / GRID_SIDE,
      });
      const index = (y | 0) * image.bytesPerRow + (x | 0);
      if (image.pixels[index]! < closedImage.pixels[index]! * MAX_STROKE_BRIGHTNESS) strokeCount++;
    }
  }
  const density = strokeCount / (GRID_SIDE - 2 * GRID_MARGIN) ** 2;
  return density >= MIN_PRINT_DENSITY && density <= MAX_PRINT_DENSITY;
}
