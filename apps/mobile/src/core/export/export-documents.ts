import { z } from 'zod';

import { documentTypeSchema } from '../documents/document';
import { createJsonSchema, type SqlReader } from '../vault/sql';

// The source image is deliberately absent: it shows what the user cropped away.
const exportPageSchema = z.object({
  id: z.string(),
  index: z.number(),
  width: z.number(),
  height: z.number(),
  imageHash: z.string(),
  imageByteCount: z.number(),
  thumbnailHash: z.string(),
  ocrByteCount: z.number(),
});

const exportDocumentSchema = z.object({
  id: z.string(),
  title: z.string(),
  docType: documentTypeSchema,
  createdAt: z.number(),
  updatedAt: z.number(),
  pages: createJsonSchema(z.array(exportPageSchema)),
});

export type ExportPage = z.infer<typeof exportPageSchema>;
/** The fields of a document that an export may use. Notes and tags are not among them. */
export type ExportDocument = z.infer<typeof exportDocumentSchema>;

const SELECT_DOCUMENTS_SQL = `
  SELECT documents.id, title, doc_type AS docType, created_at AS createdAt, updated_at AS updatedAt,
    (SELECT json_group_array(json_object(
       'id', pages.id, 'index', page_index, 'width', width, 'height', height,
       'imageHash', image.hash, 'imageByteCount', image.byte_count,
       'thumbnailHash', thumbnail.hash, 'ocrByteCount', coalesce(ocr.byte_count, 0)
     ) ORDER BY page_index)
     FROM pages
     JOIN page_blobs AS image ON image.page_id = pages.id AND image.kind = 'image'
     JOIN page_blobs AS thumbnail ON thumbnail.page_id = pages.id AND thumbnail.kind = 'thumbnail'
     LEFT JOIN page_blobs AS ocr ON ocr.page_id = pages.id AND ocr.kind = 'ocr'
     WHERE pages.document_id = documents.id) AS pages
  FROM json_each(?) AS selection JOIN documents ON documents.id = selection.value
  WHERE deleted_at IS NULL
  ORDER BY selection.key`;

/** Returns the documents in the order of `documentIds`, without those that are missing or in Trash. */
export function listExportDocuments(
  reader: SqlReader,
  documentIds: readonly string[],
): Promise<ExportDocument[]> {
  return reader.queryRows(exportDocumentSchema, SELECT_DOCUMENTS_SQL, [
    JSON.stringify([...new Set(documentIds)]),
  ]);
}

export function listExportPages(documents: readonly ExportDocument[]): ExportPage[] {
  return documents.flatMap((document) => document.pages);
}

/** Keeps the pages whose own id or document id is in `selectedIds`. `null` selects every page. */
export function applySelection(
  documents: readonly ExportDocument[],
  selectedIds: readonly string[] | null,
): readonly ExportDocument[] {
  if (selectedIds === null) return documents;
  const ids = new Set(selectedIds);
  return documents
    .map((document) => ({
      ...document,
      pages: document.pages.filter((page) => ids.has(document.id) || ids.has(page.id)),
    }))
    .filter((document) => document.pages.length > 0);
}
