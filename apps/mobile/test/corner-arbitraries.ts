import fc from 'fast-check';

import { mapCorners } from '../src/core/geometry/quadrilateral';
import { FULL_FRAME_CORNERS } from '../src/core/geometry/shapes';

const insetArbitrary = fc.nat(240).map((thousandths) => thousandths / 1000);
const cornerInsetArbitrary = fc.record({ x: insetArbitrary, y: insetArbitrary });

/** Convex, clockwise corners in fractions of an image. */
export const convexCornersArbitrary = fc
  .tuple(cornerInsetArbitrary, cornerInsetArbitrary, cornerInsetArbitrary, cornerInsetArbitrary)
  .map((insets) =>
    mapCorners(FULL_FRAME_CORNERS, ({ x, y }, index) => ({
      x: Math.abs(x - insets[index].x),
      y: Math.abs(y - insets[index].y),
    })),
  );
