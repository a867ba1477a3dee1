import fc from 'fast-check';
import { expect, test } from 'vitest';

import { computeCarouselLayout, findCenteredIndex, SLOT_GAP } from './carousel-layout';

const VIEWPORT = { width: 390, height: 300 };
const sideArbitrary = fc.integer({ min: 50, max: 3000 });
const layoutArbitrary = fc
  .array(fc.record({ width: sideArbitrary, height: sideArbitrary }), {
    minLength: 1,
    maxLength: 50,
  })
  .map((pages) => computeCarouselLayout(pages, VIEWPORT));

test('keeps the aspect ratio of each page', () => {
  fc.assert(
    fc.property(layoutArbitrary, ({ slots }) => {
      for (const { page, imageSize } of slots) {
        expect(imageSize.width / imageSize.height).toBeCloseTo(page.width / page.height);
      }
    }),
  );
});

test('centers each slot at its scroll offset', () => {
  fc.assert(
    fc.property(layoutArbitrary, ({ slots, paddingLeft }) => {
      let slotLeft = paddingLeft;
      for (const { width, scrollOffset } of slots) {
        expect(slotLeft + width / 2 - scrollOffset).toBeCloseTo(VIEWPORT.width / 2);
        slotLeft += width + SLOT_GAP;
      }
    }),
  );
});

test('finds the slot nearest to a scroll offset', () => {
  fc.assert(
    fc.property(layoutArbitrary, fc.integer({ min: -30, max: 30 }), ({ slots }, deviation) => {
      for (const [index, { scrollOffset }] of slots.entries()) {
        expect(findCenteredIndex(slots, scrollOffset + deviation)).toBe(index);
      }
    }),
  );
});
