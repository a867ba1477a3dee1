import type { Quadrilateral, Size } from '../geometry/shapes';
import { finalizeCorners, findPageOutline } from './find-page-outline';
import { resizeLuma, resizeLumaFinely, type LumaImage } from './luma-image';
import { computePageSignature, type PageSignature } from './page-signature';

const SEARCH_LONG_SIDE_PX = 136;
const MAX_LINE_COUNT = 32;
/** iOS can deliver frames far above the requested VGA size. Their sharp print needs more samples. */
const MAX_SMALL_FRAME_PX = 800;

export interface DetectedPage {
  /** In fractions of the frame's size. */
  readonly corners: Quadrilateral;
  readonly signature: PageSignature;
  /** The whole frame at the search size. */
  readonly image: LumaImage;
}

export interface FrameAnalysis {
  readonly frameSize: Size;
  readonly page: DetectedPage | null;
}

/** Finds the page in a live camera frame. On the phone it runs in the camera's worklet runtime. */
export function analyzeFrame(frame: LumaImage): FrameAnalysis {
  'worklet';
  const isLarge = Math.max(frame.width, frame.height) > MAX_SMALL_FRAME_PX;
  const image = (isLarge ? resizeLumaFinely : resizeLuma)(frame, SEARCH_LONG_SIDE_PX);
  const outline = findPageOutline(image, MAX_LINE_COUNT);
  const corners = outline && finalizeCorners(outline.corners);
  return {
    frameSize: { width: frame.width, height: frame.height },
    page: corners && { corners, signature: computePageSignature(image, corners), image },
  };
}
