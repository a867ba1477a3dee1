import type { Size } from '../../core/geometry/shapes';

export const SLOT_GAP = 12;
/** Keeps a long, narrow receipt easy to press. */
const MIN_SLOT_WIDTH = 64;
/** The space beside the widest page, in which the adjacent pages are visible. */
const SIDE_INSET = 36;

interface CarouselSlot<Page> {
  readonly page: Page;
  readonly imageSize: Size;
  readonly width: number;
  /** The scroll offset that centers the slot. */
  readonly scrollOffset: number;
}

interface CarouselLayout<Page> {
  readonly slots: CarouselSlot<Page>[];
  readonly paddingLeft: number;
  readonly paddingRight: number;
}

/** Lays out pages of any aspect ratio in a row, so that each can be centered in `viewport`. */
export function computeCarouselLayout<Page extends Size>(
  pages: readonly Page[],
  viewport: Size,
): CarouselLayout<Page> {
  const maxImageWidth = viewport.width - 2 * SIDE_INSET;
  const slots: CarouselSlot<Page>[] = [];
  for (const page of pages) {
    const scale = Math.min(maxImageWidth / page.width, viewport.height / page.height);
    const imageSize = { width: page.width * scale, height: page.height * scale };
    const width = Math.max(MIN_SLOT_WIDTH, imageSize.width);
    const previousSlot = slots.at(-1);
    const scrollOffset =
      previousSlot === undefined
        ? 0
        : previousSlot.scrollOffset + (previousSlot.width + width) / 2 + SLOT_GAP;
    slots.push({ page, imageSize, width, scrollOffset });
  }
  return {
    slots,
    paddingLeft: (viewport.width - (slots.at(0)?.width ?? 0)) / 2,
    paddingRight: (viewport.width - (slots.at(-1)?.width ?? 0)) / 2,
  };
}

/** Returns the index of the slot that is closest to the center at `scrollOffset`. */
export function findCenteredIndex(
  slots: readonly CarouselSlot<unknown>[],
  scrollOffset: number,
): number {
  const distances = slots.map((slot) => Math.abs(slot.scrollOffset - scrollOffset));
  return distances.indexOf(Math.min(...distances));
}
