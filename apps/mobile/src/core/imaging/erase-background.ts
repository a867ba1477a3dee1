import type { SkCanvas } from '@shopify/react-native-skia';

import type { Size } from '../geometry/shapes';
import { WHITE } from './images';
import type { Lighting } from './lighting';
import { CLIP_OPERATION_DIFFERENCE } from './skia-constants';
import type { SkiaScope } from './skia-scope';

/** An ID-1 card has a corner radius of 3.18 mm and a short side of 53.98 mm. */
const CARD_CORNER_RADIUS_FRACTION = 3.18 / 53.98;

function eraseCardCorners(canvas: SkCanvas, size: Size): void {
  const radius = CARD_CORNER_RADIUS_FRACTION * Math.min(size.width, size.height);
  canvas.clipRRect(
    { rect: { x: 0, y: 0, ...size }, rx: radius, ry: radius },
    CLIP_OPERATION_DIFFERENCE,
    true,
  );
  canvas.drawColor(WHITE);
}

/** Whitens the table that a crop includes: outside a card's rounded corners, or beside a curled edge. */
export function eraseBackground(
  scope: SkiaScope,
  canvas: SkCanvas,
  size: Size,
  { material, borderGaps }: Lighting,
): void {
  if (material !== 'paper') {
    eraseCardCorners(canvas, size);
    return;
  }
  const paint = scope.track(scope.skia.Paint());
  paint.setColor(WHITE);
  canvas.scale(size.width, size.height);
  for (const polygon of borderGaps) {
    canvas.drawPath(scope.track(scope.skia.Path.Polygon(polygon, true)), paint);
  }
}
