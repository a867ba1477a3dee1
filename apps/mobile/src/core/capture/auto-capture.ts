import type { DetectedPage } from '../edges/analyze-frame';
import { includesPage, type PageSignature } from '../edges/page-signature';
import { alignCorners, getMaxCornerDistance } from '../geometry/quadrilateral';

const REQUIRED_STEADY_MS = 1200;
/** How far a corner may drift while the page counts as steady, in fractions of the frame. */
const MAX_STEADY_DISTANCE = 0.03;
/** Missed detections shorter than this are ignored, and a longer gap between frames counts as this long. */
const MAX_FRAME_GAP_MS = 250;
const MIN_FRAME_MARGIN = 0.005;

/** A page that has kept its position and print since the frame that gave `corners` and `signature`. */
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

/** Advances `previous` by one frame, in which the detector found `page`. */
export function trackSteadyPage(
  previous: SteadyPage | null,
  page: DetectedPage | null,
  { nowMs, isEnabled, capturedSignatures }: FrameContext,
): SteadyPage | null {
  const gapMs = previous === null ? Infinity : nowMs - previous.lastSeenAtMs;
  if (previous !== null && page !== null && isUnchanged(previous, page)) {
    return {
      ...previous,
      lastSeenAtMs: nowMs,
      durationMs: isEnabled ? previous.durationMs + Math.min(gapMs, MAX_FRAME_GAP_MS) : 0,
      isCaptured: previous.isCaptured || includesPage(capturedSignatures, page.signature),
    };
  }
  if (gapMs < MAX_FRAME_GAP_MS) return previous;
  if (page === null) return null;
  return {
    ...page,
    lastSeenAtMs: nowMs,
    durationMs: 0,
    isCaptured: includesPage(capturedSignatures, page.signature),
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
