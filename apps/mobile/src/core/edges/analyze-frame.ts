import type { Quadrilateral, Size } from '../geometry/shapes';
import { findPageOutline } from './find-page-outline';
import { resizeLuma, type LumaImage } from './luma-image';
import { computePageSignature, type PageSignature } from './page-signature';

const SEARCH_LONG_SIDE_PX = 160;
const MAX_LINE_COUNT = 32;

export interface DetectedPage {
  /** In fractions of the frame's size. */
  readonly corners: Quadrilateral;
  readonly signature: PageSignature;
}

export interface FrameAnalysis {
  readonly frameSize: Size;
  readonly page: DetectedPage | null;
}

/** Finds the page in a live camera frame. On the phone it runs in the camera's worklet runtime. */
export function analyzeFrame(frame: LumaImage): FrameAnalysis {
  'worklet';
  const image = resizeLuma(frame, SEARCH_LONG_SIDE_PX);
  const corners = findPageOutline(image, MAX_LINE_COUNT);
  return {
    frameSize: { width: frame.width, height: frame.height },
    page: corners && { corners, signature: computePageSignature(image, corners) },
  };
}
