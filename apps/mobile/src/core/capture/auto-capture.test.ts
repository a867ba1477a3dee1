import { expect, test } from 'vitest';

import { ANGLED_PAGE_CORNERS, createCorners, renderFrame } from '../../../test/synthetic-frames';
import { analyzeFrame } from '../edges/analyze-frame';
import { computePageSignature } from '../edges/page-signature';
import { mapCorners } from '../geometry/quadrilateral';
import { getAutoCaptureStatus, getSteadyProgress, trackSteadyPage } from './auto-capture';

const FRAME_INTERVAL_MS = 100;
const [firstPage, secondPage] = [1, 2].map(
  (textSeed) => analyzeFrame(renderFrame([{ corners: ANGLED_PAGE_CORNERS, textSeed }])).page,
);

function repeatFrame(page, durationMs) {
  return Array(durationMs / FRAME_INTERVAL_MS).fill(page);
}

function shiftPage(page, offsetY) {
  return { ...page, corners: mapCorners(page.corners, ({ x, y }) => ({ x, y: y + offsetY })) };
}

function setOutline({ image }, ...cornerPairs) {
  const corners = createCorners(...cornerPairs);
  return { image, corners, signature: computePageSignature(image, corners) };
}

function createCapturedContext(page) {
  return { capturedSignatures: [page.signature], lastCapturedPage: page };
}

function trackFrames(
  pages,
  {
    isEnabled = true,
    capturedSignatures = [],
    lastCapturedPage = null,
    intervalMs = FRAME_INTERVAL_MS,
  } = {},
) {
  return pages.reduce(
    (previous, page, index) =>
      trackSteadyPage(previous, page, {
        nowMs: index * intervalMs,
        isEnabled,
        capturedSignatures,
        lastCapturedPage,
      }),
    null,
  );
}

function getStatusAfter(pages, options) {
  return getAutoCaptureStatus(trackFrames(pages, options));
}

test('is ready when a page has held still for 1.2 s', () => {
  expect(getStatusAfter(repeatFrame(firstPage, 1300))).toBe('ready');
});

test('reports the elapsed part of the wait', () => {
  expect(getSteadyProgress(trackFrames(repeatFrame(firstPage, 700)))).toBe(0.5);
});

test('tolerates hand tremor', () => {
  const frames = repeatFrame(firstPage, 1300).map((page, index) =>
    shiftPage(page, (index % 2) * 0.015),
  );

  expect(getStatusAfter(frames)).toBe('ready');
});

test('tolerates one missed detection', () => {
  expect(
    getStatusAfter([...repeatFrame(firstPage, 600), null, ...repeatFrame(firstPage, 600)]),
  ).toBe('ready');
});

test('waits while the page drifts', () => {
  const frames = repeatFrame(firstPage, 2000).map((page, index) => shiftPage(page, index * 0.005));

  expect(getStatusAfter(frames)).toBe('steadying');
});

test('starts the wait again when the print changes inside the same outline', () => {
  expect(getStatusAfter([...repeatFrame(firstPage, 1000), ...repeatFrame(secondPage, 1000)])).toBe(
    'steadying',
  );
});

test('does not count a pause between two frames as holding still', () => {
  expect(getStatusAfter([firstPage, firstPage], { intervalMs: 5000 })).toBe('steadying');
});

test('is never ready while it is off', () => {
  expect(getStatusAfter(repeatFrame(firstPage, 5000), { isEnabled: false })).toBe('steadying');
});

test('is never ready for a page that the frame cuts off', () => {
  const clippedPage = {
    ...firstPage,
    corners: createCorners([0.2, 0.2], [0.8, 0.2], [0.8, 1], [0.2, 1]),
  };

  expect(getStatusAfter(repeatFrame(clippedPage, 5000))).toBe('clipped');
});

test('searches again after the page has gone', () => {
  expect(getStatusAfter([firstPage, ...repeatFrame(null, 300)])).toBe('searching');
});

test('recognizes a captured page that leaves the frame and returns', () => {
  const frames = [...repeatFrame(null, 2000), ...repeatFrame(shiftPage(firstPage, 0.1), 5000)];

  expect(getStatusAfter(frames, createCapturedContext(firstPage))).toBe('captured');
});

test('is ready for the next page of a stack, although the outline never moved', () => {
  const frames = [...repeatFrame(firstPage, 500), ...repeatFrame(secondPage, 1600)];

  expect(getStatusAfter(frames, createCapturedContext(firstPage))).toBe('ready');
});

test('recognizes a page that was captured with an incorrect outline', () => {
  const oversizedPage = setOutline(
    firstPage,
    [0.2, 0.18],
    [0.78, 0.14],
    [0.92, 0.97],
    [0.12, 0.98],
  );

  expect(getStatusAfter(repeatFrame(firstPage, 5000), createCapturedContext(oversizedPage))).toBe(
    'captured',
  );
});

test('is ready for a page that lies beside the captured one', () => {
  const leftPage = setOutline(firstPage, [0.2, 0.2], [0.5, 0.2], [0.5, 0.8], [0.2, 0.8]);
  const rightPage = setOutline(firstPage, [0.5, 0.2], [0.8, 0.2], [0.8, 0.8], [0.5, 0.8]);

  expect(getStatusAfter(repeatFrame(rightPage, 1300), createCapturedContext(leftPage))).toBe(
    'ready',
  );
});
