import { z } from 'zod';

import type { DocumentSummary } from '../documents/document';
import { DOCUMENT_SUMMARY_COLUMNS_SQL, documentSummarySchema } from '../documents/document-rows';
import type { SqlValue } from '../ports/database';
import type { Pagination, SqlReader } from '../vault/sql';
import type { SortOrder } from './sort-order';

/** Selects documents outside Trash. A folder excludes its subfolders, and `null` is Unfiled. */
export type DocumentScope = 'all' | 'starred' | { readonly folderId: string | null };

interface SqlCondition {
  readonly sql: string;
  readonly parameters: readonly SqlValue[];
}

// Each order matches an index in `document-tables.ts`.
const ORDER_SQL: Record<SortOrder, string> = {
  updatedAt: 'updated_at DESC, row_id DESC',
  title: 'title_sort_key, row_id',
  expiryDate: 'expiry_date IS NULL, expiry_date, title_sort_key, row_id',
};

function getScopeCondition(scope: DocumentScope): SqlCondition {
  if (scope === 'all') return { sql: 'deleted_at IS NULL', parameters: [] };
  if (scope === 'starred') return { sql: 'deleted_at IS NULL AND is_starred = 1', parameters: [] };
  return { sql: 'deleted_at IS NULL AND folder_id IS ?', parameters: [scope.folderId] };
}

function querySummaries(
  reader: SqlReader,
  condition: SqlCondition,
  orderSql: string,
  { offset, limit }: Pagination,
): Promise<DocumentSummary[]> {
  return reader.queryRows(
    documentSummarySchema,
    `SELECT ${DOCUMENT_SUMMARY_COLUMNS_SQL} FROM documents
     WHERE ${condition.sql} ORDER BY ${orderSql} LIMIT ? OFFSET ?`,
    [...condition.parameters, limit, offset],
  );
}

export function listDocuments(
  reader: SqlReader,
  scope: DocumentScope,
  sortOrder: SortOrder,
  pagination: Pagination,
): Promise<DocumentSummary[]> {
  return querySummaries(reader, getScopeCondition(scope), ORDER_SQL[sortOrder], pagination);
}

/** Returns the id of every document in `scope`, including those that no list has loaded. */
export function listDocumentIds(
  reader: SqlReader,
  scope: DocumentScope,
  sortOrder: SortOrder,
): Promise<string[]> {
  const condition = getScopeCondition(scope);
  return reader.queryValues(
    z.string(),
    `SELECT id FROM documents WHERE ${condition.sql} ORDER BY ${ORDER_SQL[sortOrder]}`,
    condition.parameters,
  );
}

/** Lists the most recently created document first. */
export function listRecentDocuments(
  reader: SqlReader,
  pagination: Pagination,
): Promise<DocumentSummary[]> {
  const condition = getScopeCondition('all');
  return querySummaries(reader, condition, 'created_at DESC, row_id DESC', pagination);
}

/** Lists the most recently deleted document first. */
export function listTrashedDocuments(
  reader: SqlReader,
  pagination: Pagination,
): Promise<DocumentSummary[]> {
  const condition = { sql: 'deleted_at IS NOT NULL', parameters: [] };
  return querySummaries(reader, condition, 'deleted_at DESC, row_id DESC', pagination);
}
