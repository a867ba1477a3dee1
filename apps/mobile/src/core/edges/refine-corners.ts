import {
  getCorner,
  getDistance,
  interpolatePoint,
  mapCorners,
  scaleCorners,
} from '../geometry/quadrilateral';
import type { Point, Quadrilateral } from '../geometry/shapes';
import type { PageOutline } from './find-page-outline';
import { fitLine, getSignedDistance, intersectLines, type Line, type WeightedPoint } from './line';
import { sampleLuma, type LumaImage } from './luma-image';

/** Only this much of a straight side places its corner, because paper curls. */
const ARM_FRACTION = 0.5;
const SAMPLE_COUNT = 48;
const SEARCH_RADIUS_PX = 5;
const MIN_STEP_CONTRAST = 4;
const INLIER_DISTANCES_PX = [4, 2.5, 1.5, 1];
const MIN_INLIER_FRACTION = 0.3;
const MAX_CORRECTION_PX = 16;

function getLineThrough(start: Point, end: Point): Line {
  const length = getDistance(start, end);
  const normalX = (start.y - end.y) / length;
  const normalY = (end.x - start.x) / length;
  return { normalX, normalY, offset: normalX * start.x + normalY * start.y };
}

/** Returns the points across `line` through `center`, each weighted by the luma step along the normal. */
function sampleProfile(
  image: LumaImage,
  { normalX, normalY }: Line,
  center: Point,
): WeightedPoint[] {
  return Array.from({ length: 2 * SEARCH_RADIUS_PX + 1 }, (_value, index) => {
    const x = center.x + (index - SEARCH_RADIUS_PX) * normalX;
    const y = center.y + (index - SEARCH_RADIUS_PX) * normalY;
    return {
      x,
      y,
      weight:
        sampleLuma(image, x + normalX, y + normalY) - sampleLuma(image, x - normalX, y - normalY),
    };
  });
}

/** Returns the strongest step of each profile that has the polarity of the edge as a whole. */
function findEdgePoints(profiles: readonly WeightedPoint[][]): WeightedPoint[] {
  const polarity = Math.sign(profiles.flat().reduce((sum, { weight }) => sum + weight, 0));
  return profiles
    .map((profile) =>
      profile.reduce((best, point) =>
        point.weight * polarity > best.weight * polarity ? point : best,
      ),
    )
    .filter(({ weight }) => weight * polarity >= MIN_STEP_CONTRAST)
    .map(({ x, y }) => ({ x, y, weight: 1 }));
}

/** Fits a line to the edge near a segment, dropping outliers in rounds. Without a clear edge it returns the segment's line. */
function refitSegment(image: LumaImage, start: Point, end: Point): Line {
  const estimate = getLineThrough(start, end);
  const edgePoints = findEdgePoints(
    Array.from({ length: SAMPLE_COUNT }, (_value, index) =>
      sampleProfile(image, estimate, interpolatePoint(start, end, (index + 1) / SAMPLE_COUNT)),
    ),
  );
  let line = estimate;
  for (const maxDistance of INLIER_DISTANCES_PX) {
    const inliers = edgePoints.filter(
      (point) => Math.abs(getSignedDistance(line, point)) <= maxDistance,
    );
    if (inliers.length < SAMPLE_COUNT * MIN_INLIER_FRACTION) return estimate;
    line = fitLine(inliers, line);
  }
  return line;
}

/** Places each corner of `outline` precisely, from the two edges that meet there in the full-size `image`. */
export function refineCorners(image: LumaImage, outline: PageOutline): Quadrilateral {
  const { width, height } = image;
  const corners = scaleCorners(outline.corners, image);
  const bends = outline.bends.map((bend) => bend && { x: bend.x * width, y: bend.y * height });
  return mapCorners(corners, (corner, index) => {
    const previousEnd =
      bends[(index + 3) % 4] ??
      interpolatePoint(corner, getCorner(corners, index + 3), ARM_FRACTION);
    const nextEnd =
      bends[index] ?? interpolatePoint(corner, getCorner(corners, index + 1), ARM_FRACTION);
    const refined = intersectLines(
      refitSegment(image, corner, previousEnd),
      refitSegment(image, corner, nextEnd),
    );
    const { x, y } = getDistance(corner, refined) <= MAX_CORRECTION_PX ? refined : corner;
    return { x: x / width, y: y / height };
  });
}
