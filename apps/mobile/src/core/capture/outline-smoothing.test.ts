import { expect, test } from 'vitest';

import { ANGLED_PAGE_CORNERS } from '../../../test/synthetic-frames';
import { getMaxCornerDistance, mapCorners } from '../geometry/quadrilateral';
import { FULL_FRAME_CORNERS } from '../geometry/shapes';
import { INITIAL_OUTLINE_STATE, smoothOutline } from './outline-smoothing';

const FRAME_INTERVAL_MS = 66;
const PAGE = ANGLED_PAGE_CORNERS;

function shiftPage(offsetX) {
  return mapCorners(PAGE, ({ x, y }) => ({ x: x + offsetX, y }));
}

function getOutlineAfter(detections) {
  return detections.reduce(
    (state, detection, index) => smoothOutline(state, detection, index * FRAME_INTERVAL_MS),
    INITIAL_OUTLINE_STATE,
  ).corners;
}

test('shows nothing for a single detection', () => {
  expect(getOutlineAfter([null, PAGE])).toBeNull();
});

test('appears when two frames agree', () => {
  expect(getOutlineAfter([PAGE, PAGE])).toEqual(PAGE);
});

test('damps jitter', () => {
  const outline = getOutlineAfter([
    PAGE,
    PAGE,
    shiftPage(0.006),
    shiftPage(-0.006),
    shiftPage(0.006),
  ]);

  expect(getMaxCornerDistance(outline, PAGE)).toBeLessThan(0.002);
});

test('tracks a moving page', () => {
  const outline = getOutlineAfter([0, 0.03, 0.06, 0.09, 0.12].map(shiftPage));

  expect(getMaxCornerDistance(outline, shiftPage(0.12))).toBeLessThan(0.015);
});

test('ignores one frame with another shape', () => {
  expect(getOutlineAfter([PAGE, PAGE, FULL_FRAME_CORNERS])).toEqual(PAGE);
});

test('switches to another shape that two frames agree on', () => {
  expect(getOutlineAfter([PAGE, PAGE, FULL_FRAME_CORNERS, FULL_FRAME_CORNERS])).toEqual(
    FULL_FRAME_CORNERS,
  );
});

test('does not spin when the detector starts at another corner', () => {
  expect(
    getOutlineAfter([PAGE, PAGE, ...Array(3).fill([PAGE[1], PAGE[2], PAGE[3], PAGE[0]])]),
  ).toEqual(PAGE);
});

test('persists through a few missed detections', () => {
  expect(getOutlineAfter([PAGE, PAGE, null, null, null])).toEqual(PAGE);
});

test('disappears after the page has gone', () => {
  expect(getOutlineAfter([PAGE, PAGE, ...Array(7).fill(null)])).toBeNull();
});
