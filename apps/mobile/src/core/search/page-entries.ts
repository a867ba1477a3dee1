import { z } from 'zod';

import { PAGE_ROWID_STRIDE } from '../schema/search-tables';
import { JSON_LIST_SQL, type SqlReader } from '../vault/sql';
import { getMatchExpression, type SearchTerm } from './search-query';

const pageEntrySchema = z.object({
  entryId: z.number(),
  documentRowId: z.number(),
  pageIndex: z.number(),
  text: z.string(),
});

/** The page behind one rowid of `page_search`, with its original text. */
export type PageEntry = z.infer<typeof pageEntrySchema>;

/** Omits each entry id for which no page with text exists. */
export function readPageEntries(reader: SqlReader, entryIdsJson: string): Promise<PageEntry[]> {
  return reader.queryRows(
    pageEntrySchema,
    `SELECT value AS entryId, row_id AS documentRowId, page_index AS pageIndex, text
     FROM json_each(?)
     CROSS JOIN documents ON row_id = value / ${PAGE_ROWID_STRIDE}
     CROSS JOIN pages ON document_id = documents.id AND page_index = value % ${PAGE_ROWID_STRIDE}
     CROSS JOIN page_texts ON page_id = pages.id`,
    [entryIdsJson],
  );
}

/** Returns the first page that matches `term` in each of the documents that has one. */
export async function findFirstMatchingPages(
  reader: SqlReader,
  term: SearchTerm,
  documentRowIds: readonly number[],
): Promise<PageEntry[]> {
  // FTS5 applies a rowid bound only if it is an integer, and a JavaScript number can bind as REAL.
  const entryIds = await reader.queryValues(
    z.number(),
    `SELECT min(rowid) FROM page_search(?)
     WHERE rowid >= CAST(? AS INTEGER) AND rowid / ${PAGE_ROWID_STRIDE} IN ${JSON_LIST_SQL}
     GROUP BY rowid / ${PAGE_ROWID_STRIDE}`,
    [
      getMatchExpression(term),
      Math.min(...documentRowIds) * PAGE_ROWID_STRIDE,
      JSON.stringify(documentRowIds),
    ],
  );
  return readPageEntries(reader, JSON.stringify(entryIds));
}
