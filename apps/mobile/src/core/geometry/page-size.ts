import { getHomography, type Homography } from './homography';
import { getSideLength, mapCorners, scaleCorners } from './quadrilateral';
import type { Quadrilateral, Size } from './shapes';

/** A phone's main camera (26 mm equivalent), in image diagonals. */
const TYPICAL_FOCAL_LENGTH = 0.6;
const FOCAL_LENGTH_DEVIATION_OCTAVES = 0.2;
const PRIOR_WEIGHT = 4;
const FOCAL_LENGTH_SEARCH = { minOctaves: -1.5, maxOctaves: 3, stepOctaves: 1 / 64 };
/** The cosine between a page's axes that inexact corners alone can cause. */
const AXIS_COSINE_DEVIATION = 0.005;

interface PageAxes {
  readonly aspectRatio: number;
  /** The cosine of the angle between the page's horizontal and vertical axes. */
  readonly cosine: number;
}

/** Back-projects the page's axes into camera space for an assumed `focalLength`. */
function getPageAxes(homography: Homography, focalLength: number): PageAxes {
  const horizontal = [homography[0], homography[3], homography[6] * focalLength] as const;
  const vertical = [homography[1], homography[4], homography[7] * focalLength] as const;
  const width = Math.hypot(...horizontal);
  const height = Math.hypot(...vertical);
  const dotProduct =
    horizontal[0] * vertical[0] + horizontal[1] * vertical[1] + horizontal[2] * vertical[2];
  return { aspectRatio: width / height, cosine: dotProduct / (width * height) };
}

/**
 * Returns the most probable focal length at which the page's axes are perpendicular. The closed
 * form is singular when two sides are parallel in the photo, which is the usual way to hold a
 * phone, so this search falls back smoothly to `TYPICAL_FOCAL_LENGTH`.
 */
function estimateFocalLength(homography: Homography): number {
  const { minOctaves, maxOctaves, stepOctaves } = FOCAL_LENGTH_SEARCH;
  let best = { focalLength: TYPICAL_FOCAL_LENGTH, cost: Infinity };
  for (let octaves = minOctaves; octaves <= maxOctaves; octaves += stepOctaves) {
    const focalLength = TYPICAL_FOCAL_LENGTH * 2 ** octaves;
    const { cosine } = getPageAxes(homography, focalLength);
    // The logarithm lets clear evidence for another lens outweigh the narrow prior.
    const cost =
      (cosine / AXIS_COSINE_DEVIATION) ** 2 +
      PRIOR_WEIGHT * Math.log1p((octaves / FOCAL_LENGTH_DEVIATION_OCTAVES) ** 2);
    if (cost < best.cost) best = { focalLength, cost };
  }
  return best.focalLength;
}

function estimateAspectRatio(corners: Quadrilateral, { width, height }: Size): number {
  const diagonal = Math.hypot(width, height);
  const centeredCorners = mapCorners(corners, ({ x, y }) => ({
    x: ((x - 0.5) * width) / diagonal,
    y: ((y - 0.5) * height) / diagonal,
  }));
  const homography = getHomography({ width: 1, height: 1 }, centeredCorners);
  return getPageAxes(homography, estimateFocalLength(homography)).aspectRatio;
}

/**
 * Returns the pixel size of the page inside `corners` (fractions of `imageSize`) as seen from
 * straight above. It has the page's physical aspect ratio and the resolution of the side nearest
 * to the camera, and is never longer than the image's long side.
 */
export function getRectifiedSize(corners: Quadrilateral, imageSize: Size): Size {
  const aspectRatio = estimateAspectRatio(corners, imageSize);
  const pixelCorners = scaleCorners(corners, imageSize);
  const visibleWidth = Math.max(getSideLength(pixelCorners, 0), getSideLength(pixelCorners, 2));
  const visibleHeight = Math.max(getSideLength(pixelCorners, 1), getSideLength(pixelCorners, 3));
  const maxHeight = Math.max(imageSize.width, imageSize.height) / Math.max(1, aspectRatio);
  const height = Math.min(maxHeight, Math.max(visibleHeight, visibleWidth / aspectRatio));
  return {
    width: Math.max(1, Math.round(height * aspectRatio)),
    height: Math.max(1, Math.round(height)),
  };
}
