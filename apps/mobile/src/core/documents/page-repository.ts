import { z } from 'zod';

import type { BlobReference } from '../vault/blob-store';
import { createJsonSchema, type SqlReader, type Transaction } from '../vault/sql';
import {
  cornersSchema,
  ocrStatusSchema,
  pageFilterSchema,
  rotationSchema,
  type Page,
  type PageBlobs,
  type PageOwner,
} from './page';

const blobReferenceSchema = z.object({ hash: z.string(), byteCount: z.number() });

const pageRowSchema: z.ZodType<Page> = z.object({
  id: z.string(),
  index: z.number(),
  width: z.number(),
  height: z.number(),
  filter: pageFilterSchema,
  corners: createJsonSchema(cornersSchema),
  rotation: rotationSchema,
  ocrStatus: ocrStatusSchema,
  blobs: createJsonSchema(
    z.object({
      source: blobReferenceSchema,
      image: blobReferenceSchema,
      thumbnail: blobReferenceSchema,
      ocr: blobReferenceSchema.optional(),
    }),
  ),
});

const SELECT_PAGES_SQL = `
  SELECT id, page_index AS "index", width, height, filter, corners_json AS corners, rotation,
    ocr_status AS ocrStatus,
    (SELECT json_group_object(kind, json_object('hash', hash, 'byteCount', byte_count))
     FROM page_blobs WHERE page_id = pages.id) AS blobs
  FROM pages`;

function getOwnerColumn(owner: PageOwner): { columnName: string; ownerId: string } {
  return 'documentId' in owner
    ? { columnName: 'document_id', ownerId: owner.documentId }
    : { columnName: 'draft_id', ownerId: owner.draftId };
}

export function listPages(reader: SqlReader, owner: PageOwner): Promise<Page[]> {
  const { columnName, ownerId } = getOwnerColumn(owner);
  return reader.queryRows(
    pageRowSchema,
    `${SELECT_PAGES_SQL} WHERE ${columnName} = ? ORDER BY page_index`,
    [ownerId],
  );
}

export function findPage(reader: SqlReader, pageId: string): Promise<Page | null> {
  return reader.queryRow(pageRowSchema, `${SELECT_PAGES_SQL} WHERE id = ?`, [pageId]);
}

/** Adds or replaces the page's references for the kinds in `blobs`. */
export async function setPageBlobs(
  transaction: Transaction,
  pageId: string,
  blobs: Partial<PageBlobs>,
): Promise<void> {
  for (const [kind, blob] of Object.entries<BlobReference | undefined>(blobs)) {
    if (blob === undefined) continue;
    await transaction.execute(
      `INSERT INTO page_blobs (page_id, kind, hash, byte_count) VALUES (?, ?, ?, ?)
       ON CONFLICT DO UPDATE SET hash = excluded.hash, byte_count = excluded.byte_count`,
      [pageId, kind, blob.hash, blob.byteCount],
    );
  }
}

export function setPageText(transaction: Transaction, pageId: string, text: string): Promise<void> {
  return transaction.execute(
    'INSERT INTO page_texts (page_id, text) VALUES (?, ?) ON CONFLICT DO UPDATE SET text = excluded.text',
    [pageId, text],
  );
}

export async function insertPage(
  transaction: Transaction,
  owner: PageOwner,
  page: Page,
): Promise<void> {
  const { columnName, ownerId } = getOwnerColumn(owner);
  await transaction.execute(
    `INSERT INTO pages
       (id, ${columnName}, page_index, width, height, filter, corners_json, rotation, ocr_status)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      page.id,
      ownerId,
      page.index,
      page.width,
      page.height,
      page.filter,
      JSON.stringify(page.corners),
      page.rotation,
      page.ocrStatus,
    ],
  );
  await setPageBlobs(transaction, page.id, page.blobs);
}

/** Stores the edits, size, image and thumbnail of a page that was rendered again. */
export async function updatePageRendering(transaction: Transaction, page: Page): Promise<void> {
  await transaction.execute(
    'UPDATE pages SET width = ?, height = ?, filter = ?, corners_json = ?, rotation = ? WHERE id = ?',
    [page.width, page.height, page.filter, JSON.stringify(page.corners), page.rotation, page.id],
  );
  const { image, thumbnail } = page.blobs;
  await setPageBlobs(transaction, page.id, { image, thumbnail });
}

/** Sets each page's index to the position of its id in `pageIds`. */
export function setPageOrder(transaction: Transaction, pageIds: readonly string[]): Promise<void> {
  return transaction.execute(
    `UPDATE pages SET page_index = page_ids.key
     FROM json_each(?) AS page_ids WHERE pages.id = page_ids.value`,
    [JSON.stringify(pageIds)],
  );
}
