import { z } from 'zod';

import { DAY_MS } from '../dates/calendar-date';
import { JSON_LIST_SQL } from '../vault/sql';
import type { Vault } from '../vault/vault';
import type { UndoAction } from './document-actions';
import { readDocumentCounts } from './document-counts';

export const TRASH_RETENTION_DAY_COUNT = 30;
const RETENTION_MS = TRASH_RETENTION_DAY_COUNT * DAY_MS;
/** A larger difference between `deletedAt` and the current time is treated as a clock error. */
const MAX_PLAUSIBLE_AGE_MS = 180 * DAY_MS;

/** Returns the days until the purge, rounded up, from 0 to `TRASH_RETENTION_DAY_COUNT`. */
export function countDaysUntilPurge(deletedAt: number, nowEpochMs: number): number {
  const ageMs = Math.max(0, nowEpochMs - deletedAt);
  return Math.max(0, Math.ceil((RETENTION_MS - ageMs) / DAY_MS));
}

/** Moves documents to Trash in one transaction. */
export async function trashDocuments(
  vault: Vault,
  documentIds: readonly string[],
): Promise<UndoAction> {
  const trashedIds = await vault.runTransaction((transaction) =>
    transaction.queryValues(
      z.string(),
      `UPDATE documents SET deleted_at = ?
       WHERE id IN ${JSON_LIST_SQL} AND deleted_at IS NULL RETURNING id`,
      [vault.ports.clock.getEpochMs(), JSON.stringify(documentIds)],
    ),
  );
  return () => restoreDocuments(vault, trashedIds);
}

/** Returns documents from Trash to their folders, or to Unfiled if the folder was deleted. */
export function restoreDocuments(vault: Vault, documentIds: readonly string[]): Promise<void> {
  return vault.runTransaction((transaction) =>
    transaction.execute(`UPDATE documents SET deleted_at = NULL WHERE id IN ${JSON_LIST_SQL}`, [
      JSON.stringify(documentIds),
    ]),
  );
}

/** Permanently deletes a document with its pages and blobs. Does nothing unless it is in Trash. */
export function purgeDocument(vault: Vault, documentId: string): Promise<void> {
  return vault.runTransaction((transaction) =>
    transaction.execute('DELETE FROM documents WHERE id = ? AND deleted_at IS NOT NULL', [
      documentId,
    ]),
  );
}

export function purgeTrashedDocuments(vault: Vault): Promise<void> {
  return vault.runTransaction((transaction) =>
    transaction.execute('DELETE FROM documents WHERE deleted_at IS NOT NULL'),
  );
}

/**
 * Purges the documents whose retention period has ended. A clock that was reset, or set to another year,
 * at the deletion or now gives an implausible age. The retention period of such a document restarts.
 */
export async function purgeExpiredDocuments(vault: Vault): Promise<void> {
  const { trashCount } = await readDocumentCounts(vault.database);
  if (trashCount === 0) return;
  const nowEpochMs = vault.ports.clock.getEpochMs();
  await vault.runTransaction(async (transaction) => {
    await transaction.execute(
      'UPDATE documents SET deleted_at = ? WHERE deleted_at IS NOT NULL AND abs(? - deleted_at) > ?',
      [nowEpochMs, nowEpochMs, MAX_PLAUSIBLE_AGE_MS],
    );
    await transaction.execute('DELETE FROM documents WHERE deleted_at <= ?', [
      nowEpochMs - RETENTION_MS,
    ]);
  });
}
