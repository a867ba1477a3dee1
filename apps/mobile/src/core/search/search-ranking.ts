import { z } from 'zod';

import { PAGE_ROWID_STRIDE } from '../schema/search-tables';
import type { Pagination, SqlReader } from '../vault/sql';
import type { SqlCondition } from './search-filters';
import { getMatchExpression, type SearchTerm } from './search-query';

function getTermCondition(term: SearchTerm): SqlCondition {
  const expression = getMatchExpression(term);
  return {
    sql: `row_id IN (SELECT rowid / ${PAGE_ROWID_STRIDE} FROM page_search(?)
                     UNION ALL SELECT rowid FROM details_search(?))`,
    parameters: [expression, expression],
  };
}

function getTitleCondition(terms: readonly SearchTerm[], operator: 'AND' | 'OR'): SqlCondition {
  return {
    sql: 'row_id IN (SELECT rowid FROM details_search(?))',
    parameters: [`title: (${terms.map(getMatchExpression).join(` ${operator} `)})`],
  };
}

/** Returns the conditions of each rank, best first: every term in the title, some, then any match. */
function getRankConditions(terms: readonly SearchTerm[]): SqlCondition[][] {
  if (terms.length === 0) return [[]];
  const fullTitleMatch = [getTitleCondition(terms, 'AND')];
  const anyMatch = terms.map(getTermCondition);
  if (terms.length === 1) return [fullTitleMatch, anyMatch];
  return [fullTitleMatch, [getTitleCondition(terms, 'OR'), ...anyMatch], anyMatch];
}

/** Returns one page of the matching documents' rowids, by rank and then newest first. */
export async function findRankedRowIds(
  reader: SqlReader,
  terms: readonly SearchTerm[],
  filterConditions: readonly SqlCondition[],
  { offset, limit }: Pagination,
): Promise<number[]> {
  const rowCount = offset + limit;
  const rankedRowIds = new Set<number>();
  for (const rankConditions of getRankConditions(terms)) {
    if (rankedRowIds.size >= rowCount) break;
    const conditions = [...rankConditions, ...filterConditions];
    const rowIds = await reader.queryValues(
      z.number(),
      `SELECT row_id FROM documents WHERE ${conditions.map(({ sql }) => sql).join(' AND ')}
       ORDER BY row_id DESC LIMIT ?`,
      [...conditions.flatMap(({ parameters }) => parameters), rowCount],
    );
    for (const rowId of rowIds) rankedRowIds.add(rowId);
  }
  return [...rankedRowIds].slice(offset, rowCount);
}
