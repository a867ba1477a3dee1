import { DateTime } from 'luxon';
import { z } from 'zod';

import { calendarDateSchema } from '../dates/calendar-date';
import { documentTypeSchema } from '../documents/document';
import type { SqlValue } from '../ports/database';

export const dateFieldSchema = z.enum(['created', 'issue', 'expiry']);

/** Both bounds are inclusive, and `null` is unbounded. */
const dateRangeSchema = z.object({
  field: dateFieldSchema,
  from: calendarDateSchema.nullable(),
  to: calendarDateSchema.nullable(),
});
export type DateRange = z.infer<typeof dateRangeSchema>;

export const searchFiltersSchema = z.object({
  /** Includes subfolders. An `id` of `null` is Unfiled. */
  folder: z.object({ id: z.string().nullable() }).optional(),
  tag: z.string().optional(),
  docType: documentTypeSchema.optional(),
  isStarred: z.literal(true).optional(),
  dateRange: dateRangeSchema.optional(),
});
export type SearchFilters = z.infer<typeof searchFiltersSchema>;

/** A condition on the `documents` table. */
export interface SqlCondition {
  readonly sql: string;
  readonly parameters: readonly SqlValue[];
}

const FOLDER_TREE_CONDITION_SQL = `folder_id IN (
  WITH RECURSIVE subtree (id) AS (
    SELECT ? UNION SELECT folders.id FROM folders JOIN subtree ON parent_id = subtree.id
  ) SELECT id FROM subtree)`;

export function hasActiveFilter(filters: SearchFilters): boolean {
  return Object.values(filters).some((value) => value !== undefined);
}

function getDateRangeCondition({ field, from, to }: DateRange, timeZone: string): SqlCondition {
  const [firstDate = '', lastDate = ''] = [from ?? '0001-01-01', to ?? '9999-12-31'].sort();
  if (field !== 'created')
    return { sql: `${field}_date BETWEEN ? AND ?`, parameters: [firstDate, lastDate] };
  return {
    sql: 'created_at BETWEEN ? AND ?',
    parameters: [
      DateTime.fromISO(firstDate, { zone: timeZone }).toMillis(),
      DateTime.fromISO(lastDate, { zone: timeZone }).endOf('day').toMillis(),
    ],
  };
}

/** Returns the conditions that select the documents outside Trash that pass `filters`. */
export function getFilterConditions(filters: SearchFilters, timeZone: string): SqlCondition[] {
  const { folder, tag, docType, isStarred, dateRange } = filters;
  const conditions: SqlCondition[] = [{ sql: 'deleted_at IS NULL', parameters: [] }];
  if (folder !== undefined) {
    conditions.push({
      sql: folder.id === null ? 'folder_id IS ?' : FOLDER_TREE_CONDITION_SQL,
      parameters: [folder.id],
    });
  }
  if (tag !== undefined) {
    conditions.push({
      sql: 'documents.id IN (SELECT document_id FROM document_tags WHERE tag = ?)',
      parameters: [tag],
    });
  }
  if (docType !== undefined) conditions.push({ sql: 'doc_type = ?', parameters: [docType] });
  if (isStarred) conditions.push({ sql: 'is_starred = 1', parameters: [] });
  if (dateRange !== undefined) conditions.push(getDateRangeCondition(dateRange, timeZone));
  return conditions;
}
