import type { SkImage } from '@shopify/react-native-skia';

import type { PageFilter } from '../documents/page';
import { fitSize } from './image-size';
import { drawImage, drawScaledImage, getImageSize, resizeImage } from './images';
import { BLEND_MODE_COLOR_DODGE } from './skia-constants';
import type { SkiaScope } from './skia-scope';

const INVERSION_MATRIX = [-1, 0, 0, 0, 1, 0, -1, 0, 0, 1, 0, 0, -1, 0, 1, 0, 0, 0, 1, 0];
const LUMA_WEIGHTS = [0.299, 0.587, 0.114];

export function applyFilter(scope: SkiaScope, page: SkImage, filter: PageFilter): SkImage {
  if (filter === 'original') return page;
  const { skia } = scope;
  const size = getImageSize(page);
  const reducedPage = resizeImage(scope, page, fitSize(size, 200));
  const closingPaint = scope.track(skia.Paint());
  closingPaint.setColorFilter(scope.track(skia.ColorFilter.MakeMatrix(INVERSION_MATRIX)));
  const erosion = scope.track(skia.ImageFilter.MakeErode(3, 3));
  closingPaint.setImageFilter(scope.track(skia.ImageFilter.MakeDilate(3, 3, erosion)));
  const shadowMap = drawImage(scope, getImageSize(reducedPage), (canvas) =>
    canvas.drawImage(reducedPage, 0, 0, closingPaint),
  );
  const divisionPaint = scope.track(skia.Paint());
  divisionPaint.setBlendMode(BLEND_MODE_COLOR_DODGE);
  const flatPage = drawImage(scope, size, (canvas) => {
    canvas.drawImage(page, 0, 0);
    drawScaledImage(canvas, shadowMap, size, divisionPaint);
  });
  if (filter === 'enhanced') return flatPage;
  const [gain, offset] = filter === 'grayscale' ? [1, 0] : [10, -7];
  const row = [...LUMA_WEIGHTS.map((weight) => weight * gain), 0, offset];
  const tonePaint = scope.track(skia.Paint());
  tonePaint.setColorFilter(
    scope.track(skia.ColorFilter.MakeMatrix([...row, ...row, ...row, 0, 0, 0, 1, 0])),
  );
  return drawImage(scope, size, (canvas) => canvas.drawImage(flatPage, 0, 0, tonePaint));
}
