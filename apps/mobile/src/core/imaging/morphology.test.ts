import fc from 'fast-check';
import { expect, test } from 'vitest';

import { closeChannels, closePlane, dilatePlane, erodePlane } from './morphology';
import { mapPlane, type Plane } from './plane';

const radii = fc.integer({ min: 1, max: 4 });
const planes = fc
  .record({ width: fc.integer({ min: 1, max: 12 }), height: fc.integer({ min: 1, max: 12 }) })
  .chain(({ width, height }) =>
    fc
      .uint8ClampedArray({ minLength: width * height, maxLength: width * height })
      .map((values) => ({ width, height, values })),
  );

function listWindowValues({ values, width }: Plane, centerIndex: number, radiusPx: number) {
  return values.filter(
    (_value, index) =>
      Math.abs((index % width) - (centerIndex % width)) <= radiusPx &&
      Math.abs(Math.floor(index / width) - Math.floor(centerIndex / width)) <= radiusPx,
  );
}

test.each([
  { name: 'dilation takes the maximum', filterPlane: dilatePlane, selectValue: Math.max },
  { name: 'erosion takes the minimum', filterPlane: erodePlane, selectValue: Math.min },
])('$name of each window', ({ filterPlane, selectValue }) => {
  fc.assert(
    fc.property(planes, radii, (plane, radiusPx) => {
      expect(filterPlane(plane, radiusPx)).toEqual(
        mapPlane(plane, (_value, index) =>
          selectValue(...listWindowValues(plane, index, radiusPx)),
        ),
      );
    }),
  );
});

test('closing erases a thin stroke and keeps a step', () => {
  const values = Uint8ClampedArray.of(200, 200, 10, 200, 200, 90, 90, 90, 90);

  expect([...closePlane({ width: 9, height: 1, values }, 1).values]).toEqual([
    200, 200, 200, 200, 200, 90, 90, 90, 90,
  ]);
});

test('closing gray channels together equals closing each one', () => {
  fc.assert(
    fc.property(planes, radii, (plane, radiusPx) => {
      const closedPlane = closePlane(plane, radiusPx);

      expect(closeChannels([plane, plane, plane], plane, radiusPx)).toEqual([
        closedPlane,
        closedPlane,
        closedPlane,
      ]);
    }),
  );
});
