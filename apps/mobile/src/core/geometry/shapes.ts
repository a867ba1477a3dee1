export interface Point {
  readonly x: number;
  readonly y: number;
}

export interface Size {
  readonly width: number;
  readonly height: number;
}

/** `x` and `y` are the top-left corner. */
export interface Rectangle extends Point, Size {}

/** Corners in clockwise order from the top left. */
export type Quadrilateral = readonly [Point, Point, Point, Point];

/** The corners of a whole image, in fractions of its size. */
export const FULL_FRAME_CORNERS: Quadrilateral = [
  { x: 0, y: 0 },
  { x: 1, y: 0 },
  { x: 1, y: 1 },
  { x: 0, y: 1 },
];
