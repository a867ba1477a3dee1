import { z } from 'zod';

import { getToday } from '../dates/calendar-date';
import type { PageOwner } from '../documents/page';
import { listPageOcrStates, readPageText } from '../ocr/ocr-repository';
import { JSON_LIST_SQL, type SqlReader } from '../vault/sql';
import type { Vault } from '../vault/vault';
import type { DetectedDeadline } from './deadlines';
import { detectDetails } from './detect-details';
import { analyzePage, type PageAnalysis } from './page-analysis';
import type { Suggestion } from './suggestions';

interface StoredPageAnalyses {
  readonly pages: PageAnalysis[];
  /** Whether any page's OCR is pending. */
  readonly isRecognizing: boolean;
}

/**
 * Analyzes each recognized page that is not in `cache`, and adds it. Each page's text is a separate
 * query, so that the JavaScript thread handles input between pages.
 */
export async function analyzeStoredPages(
  { database, ports }: Vault,
  owner: PageOwner,
  cache = new Map<string, PageAnalysis>(),
): Promise<StoredPageAnalyses> {
  const today = getToday(ports.clock);
  const states = await listPageOcrStates(database, owner);
  const pages: PageAnalysis[] = [];
  for (const { pageId, ocrStatus, ocrHash } of states) {
    if (ocrStatus !== 'done') continue;
    const cacheKey = `${pageId} ${ocrHash} ${today}`;
    const page = cache.get(cacheKey) ?? analyzePage(await readPageText(database, pageId), today);
    cache.set(cacheKey, page);
    pages.push(page);
  }
  return { pages, isRecognizing: states.some(({ ocrStatus }) => ocrStatus === 'pending') };
}

/** Returns the deadlines in a saved document's text that have not passed, latest first. */
export async function listDetectedDeadlines(
  vault: Vault,
  documentId: string,
): Promise<DetectedDeadline[]> {
  const { clock, region } = vault.ports;
  const { pages } = await analyzeStoredPages(vault, { documentId });
  const context = { today: getToday(clock), dateOrder: region.getDateOrder() };
  return detectDetails(pages, context).deadlines;
}

export function listDismissedFields(reader: SqlReader, documentId: string): Promise<string[]> {
  return reader.queryValues(
    z.string(),
    'SELECT field FROM dismissed_suggestions WHERE document_id = ?',
    [documentId],
  );
}

/** Hides `suggestions` from Document view. Details still offers them. */
export function dismissSuggestions(
  vault: Vault,
  documentId: string,
  suggestions: readonly Suggestion[],
): Promise<void> {
  return vault.runTransaction((transaction) =>
    transaction.execute(
      `INSERT OR IGNORE INTO dismissed_suggestions (document_id, field)
       SELECT ?, value FROM ${JSON_LIST_SQL}`,
      [documentId, JSON.stringify(suggestions.map(({ field }) => field))],
    ),
  );
}
