import { z } from 'zod';

import type { SqlValue } from '../ports/database';
import { createJsonSchema, type SqlReader, type Transaction } from '../vault/sql';
import type { Vault } from '../vault/vault';
import { documentDetailsSchema, type Document, type DocumentDetails } from './document';
import { DOCUMENT_SUMMARY_COLUMNS_SQL, documentSummarySchema } from './document-rows';
import { getCaseInsensitiveKey, getSortKey } from './text-keys';

const documentRowSchema: z.ZodType<Document> = documentSummarySchema.extend({
  tags: createJsonSchema(z.array(z.string())),
  docNumber: z.string().nullable(),
  issueDate: z.string().nullable(),
  notes: z.string(),
});

const DETAILS_COLUMNS_SQL =
  'title, title_sort_key, folder_id, doc_type, doc_number, issue_date, expiry_date, notes';
// A folder that was deleted while the form was open resolves to Unfiled.
const DETAILS_VALUES_SQL = '?, ?, (SELECT id FROM folders WHERE id = ?), ?, ?, ?, ?, ?';

export class DocumentNotFoundError extends Error {
  override readonly name = 'DocumentNotFoundError';

  constructor(documentId: string) {
    super(`No document has documentId ${documentId}`);
  }
}

function getDetailsParameters(details: DocumentDetails): SqlValue[] {
  const { title, folderId, docType, docNumber, issueDate, expiryDate, notes } = details;
  return [title, getSortKey(title), folderId, docType, docNumber, issueDate, expiryDate, notes];
}

async function replaceTags(
  transaction: Transaction,
  documentId: string,
  tags: readonly string[],
): Promise<void> {
  const tagKeys = tags.map(getCaseInsensitiveKey);
  const uniqueTags = tags.filter(
    (tag, index) => tagKeys.indexOf(getCaseInsensitiveKey(tag)) === index,
  );
  await transaction.execute('DELETE FROM document_tags WHERE document_id = ?', [documentId]);
  await transaction.execute(
    'INSERT INTO document_tags (document_id, tag, tag_index) SELECT ?, value, key FROM json_each(?)',
    [documentId, JSON.stringify(uniqueTags)],
  );
}

/** Returns the document, in Trash or not, or `null` if it does not exist. */
export function findDocument(reader: SqlReader, documentId: string): Promise<Document | null> {
  return reader.queryRow(
    documentRowSchema,
    `SELECT ${DOCUMENT_SUMMARY_COLUMNS_SQL}, doc_number AS docNumber, issue_date AS issueDate, notes,
       (SELECT json_group_array(tag ORDER BY tag_index) FROM document_tags
        WHERE document_id = documents.id) AS tags
     FROM documents WHERE id = ?`,
    [documentId],
  );
}

/** Inserts a document row and its tags. The caller adds the pages in the same transaction. */
export async function insertDocument(
  transaction: Transaction,
  document: { readonly id: string; readonly createdAt: number; readonly details: DocumentDetails },
): Promise<void> {
  const details = documentDetailsSchema.parse(document.details);
  await transaction.execute(
    `INSERT INTO documents (id, created_at, updated_at, ${DETAILS_COLUMNS_SQL})
     VALUES (?, ?, ?, ${DETAILS_VALUES_SQL})`,
    [document.id, document.createdAt, document.createdAt, ...getDetailsParameters(details)],
  );
  await replaceTags(transaction, document.id, details.tags);
}

/** Changes the fields in `changes` and keeps the others. */
export function updateDocumentDetails(
  vault: Vault,
  documentId: string,
  changes: Partial<DocumentDetails>,
): Promise<void> {
  return vault.runTransaction(async (transaction) => {
    const document = await findDocument(transaction, documentId);
    if (document === null) throw new DocumentNotFoundError(documentId);
    const details = documentDetailsSchema.parse({ ...document, ...changes });
    await transaction.execute(
      `UPDATE documents SET (updated_at, ${DETAILS_COLUMNS_SQL}) = (?, ${DETAILS_VALUES_SQL})
       WHERE id = ?`,
      [vault.ports.clock.getEpochMs(), ...getDetailsParameters(details), documentId],
    );
    await replaceTags(transaction, documentId, details.tags);
  });
}
