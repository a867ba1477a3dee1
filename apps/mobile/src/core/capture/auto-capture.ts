import type { DetectedPage } from '../edges/analyze-frame';
import { computePageSignature, includesPage, type PageSignature } from '../edges/page-signature';
import {
  alignCorners,
  getDistance,
  getMaxCornerDistance,
  interpolatePoint,
} from '../geometry/quadrilateral';
import type { Point } from '../geometry/shapes';

const REQUIRED_STEADY_MS = 1200;
/** How far a corner may drift while the page counts as steady, in fractions of the frame. */
const MAX_STEADY_DISTANCE = 0.03;
/** Missed detections shorter than this are ignored, and a longer gap between frames counts as this long. */
const MAX_FRAME_GAP_MS = 250;
const MIN_FRAME_MARGIN = 0.005;
/** Outlines whose centers are further apart than this, in fractions of the frame, are different pages. */
const MAX_CENTER_DISTANCE = 0.15;

/** A page that has kept its position and print since the frame that gave `corners` and `signature`. `image` is its latest frame. */
export interface SteadyPage extends DetectedPage {
  readonly lastSeenAtMs: number;
  readonly durationMs: number;
  readonly isCaptured: boolean;
}

/** `clipped`: the frame cuts the page off. `ready`: take the photo now. */
export type AutoCaptureStatus = 'searching' | 'clipped' | 'steadying' | 'ready' | 'captured';

interface FrameContext {
  readonly nowMs: number;
  /** While this is `false`, the steady duration stays 0. */
  readonly isEnabled: boolean;
  readonly capturedSignatures: readonly PageSignature[];
  /** The latest detection of a captured page. */
  readonly lastCapturedPage: DetectedPage | null;
}

function isClipped({ corners }: DetectedPage): boolean {
  return corners.some(({ x, y }) => Math.min(x, y, 1 - x, 1 - y) < MIN_FRAME_MARGIN);
}

function isUnchanged(previous: DetectedPage, page: DetectedPage): boolean {
  const distance = getMaxCornerDistance(
    previous.corners,
    alignCorners(page.corners, previous.corners),
  );
  return (
    distance <= MAX_STEADY_DISTANCE &&
    isClipped(previous) === isClipped(page) &&
    includesPage([previous.signature], page.signature)
  );
}

function getCenter({ corners }: DetectedPage): Point {
  return interpolatePoint(corners[0], corners[2], 0.5);
}

/** Returns whether only the outline has changed: the frame of `earlier` has the same print inside it. */
function isRedetection(earlier: DetectedPage, page: DetectedPage): boolean {
  return (
    getDistance(getCenter(earlier), getCenter(page)) <= MAX_CENTER_DISTANCE &&
    includesPage([computePageSignature(earlier.image, page.corners)], page.signature)
  );
}

function isCaptured(
  page: DetectedPage,
  { capturedSignatures, lastCapturedPage }: FrameContext,
): boolean {
  return (
    includesPage(capturedSignatures, page.signature) ||
    (lastCapturedPage !== null && isRedetection(lastCapturedPage, page))
  );
}

/** Advances `previous` by one frame, in which the detector found `page`. */
export function trackSteadyPage(
  previous: SteadyPage | null,
  page: DetectedPage | null,
  context: FrameContext,
): SteadyPage | null {
  const { nowMs, isEnabled } = context;
  const gapMs = previous === null ? Infinity : nowMs - previous.lastSeenAtMs;
  if (previous !== null && page !== null && isUnchanged(previous, page)) {
    return {
      ...previous,
      image: page.image,
      lastSeenAtMs: nowMs,
      durationMs: isEnabled ? previous.durationMs + Math.min(gapMs, MAX_FRAME_GAP_MS) : 0,
      isCaptured: previous.isCaptured || isCaptured(page, context),
    };
  }
  if (gapMs < MAX_FRAME_GAP_MS) return previous;
  if (page === null) return null;
  return {
    ...page,
    lastSeenAtMs: nowMs,
    durationMs: 0,
    isCaptured: isCaptured(page, context),
  };
}

export function getAutoCaptureStatus(page: SteadyPage | null): AutoCaptureStatus {
  if (page === null) return 'searching';
  if (page.isCaptured) return 'captured';
  if (isClipped(page)) return 'clipped';
  return page.durationMs >= REQUIRED_STEADY_MS ? 'ready' : 'steadying';
}

/** Returns the elapsed fraction of the wait before an automatic photo, or 0 if none is coming. */
export function getSteadyProgress(page: SteadyPage | null): number {
  if (page === null || page.isCaptured || isClipped(page)) return 0;
  return Math.min(1, page.durationMs / REQUIRED_STEADY_MS);
}
