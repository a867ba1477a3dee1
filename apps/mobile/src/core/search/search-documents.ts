import { z } from 'zod';

import type { DocumentSummary } from '../documents/document';
import { DOCUMENT_SUMMARY_COLUMNS_SQL, documentSummarySchema } from '../documents/document-rows';
import type { Pagination, SqlReader } from '../vault/sql';
import type { Vault } from '../vault/vault';
import { createDateIndexText } from './index-text';
import { findMatchRanges } from './match-ranges';
import { findFirstMatchingPages } from './page-entries';
import {
  isDateField,
  listSearchFields,
  SEARCH_FIELD_COLUMNS_SQL,
  searchFieldColumnsSchema,
  type SearchField,
  type SearchFieldName,
} from './search-fields';
import { getFilterConditions, hasActiveFilter } from './search-filters';
import { parseSearchQuery, type SearchTerm } from './search-query';
import { findRankedRowIds } from './search-ranking';
import type { SearchRequest } from './search-request';
import { createSnippet, findFirstMatch, highlightWholeText, type HighlightedText } from './snippet';

const resultRowSchema = documentSummarySchema.extend({
  ...searchFieldColumnsSchema.shape,
  rowId: z.number(),
});
type ResultRow = z.infer<typeof resultRowSchema>;

/** Where a term matched outside the title. A date field's snippet is its `CalendarDate`. */
export type SearchMatch =
  | { readonly source: SearchFieldName; readonly snippet: HighlightedText }
  | { readonly source: 'page'; readonly snippet: HighlightedText; readonly pageIndex: number };

export interface SearchResult {
  readonly document: DocumentSummary;
  readonly title: HighlightedText;
  /** `null` if the title matches every term. */
  readonly match: SearchMatch | null;
}

function createFieldSnippet(
  { name, value }: SearchField,
  anchorTerm: SearchTerm,
  terms: readonly SearchTerm[],
): HighlightedText | null {
  if (!isDateField(name)) return createSnippet(value, anchorTerm, terms);
  const spellings = ` ${createDateIndexText(value)}`;
  const isMatch = anchorTerm.some((phrase) => spellings.includes(` ${phrase.join(' ')}`));
  return isMatch ? highlightWholeText(value) : null;
}

function findFieldMatch(
  row: ResultRow,
  anchorTerm: SearchTerm,
  terms: readonly SearchTerm[],
): SearchMatch | null {
  for (const field of listSearchFields(row)) {
    const snippet = createFieldSnippet(field, anchorTerm, terms);
    if (snippet !== null) return { source: field.name, snippet };
  }
  return null;
}

/** Locates, for each row, the longest term that its title lacks: on a page, or else in its details. */
async function findMatchesByRowId(
  reader: SqlReader,
  rows: readonly ResultRow[],
  terms: readonly SearchTerm[],
): Promise<Map<number, SearchMatch | null>> {
  const termsByLength = [...terms].sort(
    (first, second) => second.join().length - first.join().length,
  );
  const anchorTerms = rows.map((row) =>
    termsByLength.find((term) => findFirstMatch(row.title, term) === undefined),
  );
  const matchesByRowId = new Map<number, SearchMatch | null>();
  for (const anchorTerm of terms) {
    const anchoredRows = rows.filter((_row, index) => anchorTerms[index] === anchorTerm);
    if (anchoredRows.length === 0) continue;
    const pages = await findFirstMatchingPages(
      reader,
      anchorTerm,
      anchoredRows.map((row) => row.rowId),
    );
    for (const { documentRowId, pageIndex, text } of pages) {
      const snippet = createSnippet(text, anchorTerm, terms);
      if (snippet !== null)
        matchesByRowId.set(documentRowId, { source: 'page', pageIndex, snippet });
    }
    for (const row of anchoredRows) {
      if (!matchesByRowId.has(row.rowId))
        matchesByRowId.set(row.rowId, findFieldMatch(row, anchorTerm, terms));
    }
  }
  return matchesByRowId;
}

/** Returns the documents outside Trash that pass the filters and match every word of the query. */
export async function searchDocuments(
  { database, ports }: Vault,
  { query, filters }: SearchRequest,
  pagination: Pagination,
): Promise<SearchResult[]> {
  const terms = parseSearchQuery(query);
  if (terms.length === 0 && !hasActiveFilter(filters)) return [];
  const filterConditions = getFilterConditions(filters, ports.clock.getTimeZone());
  const rowIds = await findRankedRowIds(database, terms, filterConditions, pagination);
  const rows = await database.queryRows(
    resultRowSchema,
    `SELECT row_id AS rowId, ${DOCUMENT_SUMMARY_COLUMNS_SQL}, ${SEARCH_FIELD_COLUMNS_SQL}
     FROM json_each(?) AS ranked CROSS JOIN documents ON row_id = ranked.value ORDER BY ranked.key`,
    [JSON.stringify(rowIds)],
  );
  const matchesByRowId = await findMatchesByRowId(database, rows, terms);
  return rows.map((row) => ({
    document: row,
    title: { text: row.title, ranges: findMatchRanges(row.title, terms) },
    match: matchesByRowId.get(row.rowId) ?? null,
  }));
}

/** Counts the documents outside Trash whose text is not searchable yet. */
export function countDocumentsPendingOcr(reader: SqlReader): Promise<number> {
  return reader.queryValue(
    z.number(),
    `SELECT count(DISTINCT document_id) FROM pages CROSS JOIN documents ON documents.id = document_id
     WHERE ocr_status = 'pending' AND deleted_at IS NULL`,
  );
}
