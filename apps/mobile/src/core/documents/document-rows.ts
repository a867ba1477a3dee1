import { z } from 'zod';

import { sqlBooleanSchema } from '../vault/sql';
import { documentTypeSchema, type DocumentSummary } from './document';
import { ocrStatusSchema } from './page';

/** The select list for `documentSummarySchema`, in a query on the `documents` table. */
export const DOCUMENT_SUMMARY_COLUMNS_SQL = `
  documents.id, documents.title, documents.folder_id AS folderId, documents.doc_type AS docType,
  documents.expiry_date AS expiryDate, documents.is_starred AS isStarred,
  documents.created_at AS createdAt, documents.updated_at AS updatedAt,
  documents.deleted_at AS deletedAt,
  (SELECT name FROM folders WHERE folders.id = documents.folder_id) AS folderName,
  (SELECT count(*) FROM pages WHERE pages.document_id = documents.id) AS pageCount,
  (SELECT hash FROM pages JOIN page_blobs ON page_id = pages.id AND page_blobs.kind = 'thumbnail'
   WHERE pages.document_id = documents.id ORDER BY page_index LIMIT 1) AS thumbnailHash,
  coalesce((SELECT 1.0 * width / height FROM pages
            WHERE pages.document_id = documents.id ORDER BY page_index LIMIT 1), 1) AS thumbnailAspectRatio,
  -- The alphabetical order done < failed < pending is also the order of precedence.
  (SELECT coalesce(max(ocr_status), 'done') FROM pages
   WHERE pages.document_id = documents.id) AS ocrStatus`;

export const documentSummarySchema = z.object({
  id: z.string(),
  title: z.string(),
  folderId: z.string().nullable(),
  folderName: z.string().nullable(),
  docType: documentTypeSchema,
  expiryDate: z.string().nullable(),
  isStarred: sqlBooleanSchema,
  createdAt: z.number(),
  updatedAt: z.number(),
  deletedAt: z.number().nullable(),
  pageCount: z.number(),
  thumbnailHash: z.string().nullable(),
  thumbnailAspectRatio: z.number(),
  ocrStatus: ocrStatusSchema,
}) satisfies z.ZodType<DocumentSummary>;
