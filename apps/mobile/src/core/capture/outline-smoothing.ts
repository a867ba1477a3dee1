import {
  alignCorners,
  getMaxCornerDistance,
  interpolatePoint,
  mapCorners,
} from '../geometry/quadrilateral';
import type { Quadrilateral } from '../geometry/shapes';

/** A detection further than this from the outline, in fractions of the frame, is a different shape. */
const MAX_TRACKING_DISTANCE = 0.08;
const MIN_SMOOTHING_FACTOR = 0.2;
const OUTLINE_TIMEOUT_MS = 400;

export interface OutlineState {
  /** The outline to draw. */
  readonly corners: Quadrilateral | null;
  readonly confirmedAtMs: number;
  readonly previousDetection: Quadrilateral | null;
}

export const INITIAL_OUTLINE_STATE: OutlineState = {
  corners: null,
  confirmedAtMs: 0,
  previousDetection: null,
};

/**
 * Moves `outline` towards `detection`: slowly for jitter, and faster the further it has to go.
 * Returns `null` if either is missing or they are different shapes.
 */
function followDetection(
  outline: Quadrilateral | null,
  detection: Quadrilateral | null,
): Quadrilateral | null {
  if (outline === null || detection === null) return null;
  const target = alignCorners(detection, outline);
  const distance = getMaxCornerDistance(outline, target);
  if (distance > MAX_TRACKING_DISTANCE) return null;
  const factor = Math.min(1, MIN_SMOOTHING_FACTOR + distance / MAX_TRACKING_DISTANCE);
  return mapCorners(outline, (corner, index) => interpolatePoint(corner, target[index], factor));
}

/**
 * Advances the outline by one frame. A new shape appears only when two consecutive frames agree, and
 * the outline persists through missed detections for `OUTLINE_TIMEOUT_MS`, so it does not flicker.
 */
export function smoothOutline(
  state: OutlineState,
  detection: Quadrilateral | null,
  nowMs: number,
): OutlineState {
  const corners =
    followDetection(state.corners, detection) ??
    followDetection(state.previousDetection, detection);
  if (corners !== null) return { corners, confirmedAtMs: nowMs, previousDetection: detection };
  const isExpired = nowMs - state.confirmedAtMs > OUTLINE_TIMEOUT_MS;
  return { ...state, corners: isExpired ? null : state.corners, previousDetection: detection };
}
