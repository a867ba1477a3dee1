import { z } from 'zod';

import type { Quadrilateral, Size } from '../geometry/shapes';
import type { BlobReference } from '../vault/blob-store';

export const MAX_PAGE_COUNT = 50;

export const pageFilterSchema = z.enum(['original', 'enhanced', 'grayscale', 'blackAndWhite']);
export type PageFilter = z.infer<typeof pageFilterSchema>;

/** Clockwise, in degrees. */
export const rotationSchema = z.literal([0, 90, 180, 270]);
export type Rotation = z.infer<typeof rotationSchema>;

export const ocrStatusSchema = z.enum(['pending', 'done', 'failed']);
export type OcrStatus = z.infer<typeof ocrStatusSchema>;

const pointSchema = z.object({ x: z.number(), y: z.number() });
export const cornersSchema = z.tuple([pointSchema, pointSchema, pointSchema, pointSchema]);

/** The parameters that render a page from its source image. */
export interface PageEdits {
  /** In fractions of the source image's size. */
  readonly corners: Quadrilateral;
  readonly rotation: Rotation;
  readonly filter: PageFilter;
}

export interface PageBlobs {
  readonly source: BlobReference;
  readonly image: BlobReference;
  readonly thumbnail: BlobReference;
  /** Absent until OCR has finished. */
  readonly ocr?: BlobReference;
}

/** `width` and `height` are the rendered image's, in pixels. */
export interface Page extends PageEdits, Size {
  readonly id: string;
  readonly index: number;
  readonly ocrStatus: OcrStatus;
  readonly blobs: PageBlobs;
}

/** A page belongs to a saved document or to a draft. */
export type PageOwner = { readonly documentId: string } | { readonly draftId: string };

export class PageLimitError extends Error {
  override readonly name = 'PageLimitError';

  constructor(pageCount: number) {
    super(`pageCount must be at most ${MAX_PAGE_COUNT}, got ${pageCount}`);
  }
}

export function addRotations(first: Rotation, second: Rotation): Rotation {
  return rotationSchema.parse((first + second) % 360);
}

/** Returns whether both edits put each source pixel at the same position. */
export function hasSameGeometry(first: PageEdits, second: PageEdits): boolean {
  return (
    first.rotation === second.rotation &&
    first.corners.every(
      ({ x, y }, index) => x === second.corners[index]?.x && y === second.corners[index].y,
    )
  );
}

export function areEditsEqual(first: PageEdits, second: PageEdits): boolean {
  return first.filter === second.filter && hasSameGeometry(first, second);
}
