import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';

import { loadNodeSkia } from '../../../test/node/node-skia';
import { createBlankJpeg, createTestJpeg, decodeTestImage } from '../../../test/test-images';
import { pageFilterSchema } from '../documents/page';
import { mapCorners } from '../geometry/quadrilateral';
import { FULL_FRAME_CORNERS } from '../geometry/shapes';
import type { Skia } from '../ports/skia';
import { IDENTITY_EDITS, renderPage, renderPageImage } from './render-page';
import { runWithSkia } from './skia-scope';
import { transcodeImage } from './transcode-image';

let skia: Skia;
/** 200 x 100 pixels, white with a black top left quarter. */
let sourceBytes: Uint8Array;

beforeAll(async () => {
  skia = await loadNodeSkia();
  sourceBytes = createTestJpeg(skia, { width: 200, height: 100 }, (x, y) =>
    x < 0.5 && y < 0.5 ? [0, 0, 0] : [255, 255, 255],
  );
});

test.each([
  { rotation: 90, width: 100, x: 0.75, y: 0.25 },
  { rotation: 180, width: 200, x: 0.75, y: 0.75 },
  { rotation: 270, width: 100, x: 0.25, y: 0.75 },
] as const)('rotates clockwise by $rotation degrees', ({ rotation, width, x, y }) => {
  const image = decodeTestImage(
    skia,
    renderPageImage(skia, sourceBytes, { ...IDENTITY_EDITS, rotation }).bytes,
  );

  expect([image.width, image.getColor(x, y)]).toEqual([width, [0, 0, 0]]);
});

test('renders the cropped area at its own resolution', () => {
  const corners = mapCorners(FULL_FRAME_CORNERS, ({ x, y }) => ({ x: x / 2, y: y / 2 }));
  const image = decodeTestImage(
    skia,
    renderPageImage(skia, sourceBytes, { ...IDENTITY_EDITS, corners }).bytes,
  );

  expect([image.width, image.height, image.getColor(0.8, 0.8)]).toEqual([100, 50, [0, 0, 0]]);
});

test('does not encode an unchanged source again', () => {
  expect(renderPage(skia, sourceBytes, IDENTITY_EDITS).image.bytes).toBe(sourceBytes);
});

test('leaves an evenly white page unchanged by Enhanced', () => {
  const scanBytes = createTestJpeg(skia, { width: 60, height: 80 }, () => [252, 252, 252]);
  const edits = { ...IDENTITY_EDITS, filter: 'enhanced' } as const;

  expect(renderPage(skia, scanBytes, edits).image.bytes).toBe(scanBytes);
});

test('renders an image of any proportions with each filter', () => {
  const edges = fc.constantFrom(1, 2, 7, 90);
  const filters = fc.constantFrom(...pageFilterSchema.options);
  fc.assert(
    fc.property(edges, edges, filters, (width, height, filter) => {
      const bytes = createBlankJpeg(skia, { width, height });
      expect(renderPage(skia, bytes, { ...IDENTITY_EDITS, filter }).image).toMatchObject({
        width,
        height,
      });
    }),
  );
});

test('passes Skia a whole buffer, because the native module ignores a view’s offset', () => {
  const paddedBytes = Uint8Array.of(0, ...sourceBytes);
  const fromBytes = (bytes: Uint8Array) => skia.Data.fromBytes(new Uint8Array(bytes.buffer));
  const nativeLikeSkia = { ...skia, Data: Object.assign(Object.create(skia.Data), { fromBytes }) };

  expect(transcodeImage(nativeLikeSkia, paddedBytes.subarray(1), { maxLongEdgePx: 50 }).width).toBe(
    50,
  );
});

test('disposes tracked objects when an operation throws', () => {
  let isDisposed = false;

  expect(() =>
    runWithSkia(skia, (scope) => {
      scope.track({ dispose: () => (isDisposed = true) });
      throw new Error('Injected failure');
    }),
  ).toThrow('Injected failure');
  expect(isDisposed).toBe(true);
});
