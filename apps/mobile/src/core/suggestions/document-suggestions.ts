import { z } from 'zod';

import { getToday } from '../dates/calendar-date';
import { joinPageTexts, listPageTexts } from '../ocr/ocr-repository';
import { JSON_LIST_SQL, type SqlReader } from '../vault/sql';
import type { Vault } from '../vault/vault';
import type { DetectedDeadline } from './deadlines';
import { detectDetails } from './detect-details';
import type { Suggestion } from './suggestions';

/** Returns the deadlines in a saved document's text that have not passed, latest first. */
export async function listDetectedDeadlines(
  { database, ports }: Vault,
  documentId: string,
): Promise<DetectedDeadline[]> {
  const text = joinPageTexts(await listPageTexts(database, { documentId }));
  const context = { today: getToday(ports.clock), dateOrder: ports.region.getDateOrder() };
  return detectDetails(text, context).deadlines;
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
