import { z } from 'zod';

import type { SqlReader } from '../vault/sql';

export interface DocumentCounts {
  /** Every document outside Trash. */
  readonly documentCount: number;
  readonly unfiledCount: number;
  readonly trashCount: number;
}

const countRowSchema = z.object({ location: z.string(), documentCount: z.number() });

export async function readDocumentCounts(reader: SqlReader): Promise<DocumentCounts> {
  const rows = await reader.queryRows(
    countRowSchema,
    'SELECT location, document_count AS documentCount FROM document_counts',
  );
  const getCount = (location: string): number =>
    rows.find((row) => row.location === location)?.documentCount ?? 0;
  const totalCount = rows.reduce((sum, row) => sum + row.documentCount, 0);
  return {
    documentCount: totalCount - getCount('trash'),
    unfiledCount: getCount('unfiled'),
    trashCount: getCount('trash'),
  };
}
