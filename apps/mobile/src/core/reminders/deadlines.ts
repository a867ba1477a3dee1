import { DateTime } from 'luxon';
import { z } from 'zod';

import { addDays, calendarDateSchema, type CalendarDate } from '../dates/calendar-date';
import { UPCOMING_DAY_COUNT } from '../dates/deadline-urgency';
import { DOCUMENT_SUMMARY_COLUMNS_SQL, documentSummarySchema } from '../documents/document-rows';
import { JSON_LIST_SQL, type Pagination, type SqlReader } from '../vault/sql';
import type { Vault } from '../vault/vault';
import { reminderKindSchema } from './reminder';

const MAX_DATE = '9999-12-31';

const deadlineSchema = documentSummarySchema
  .extend({ date: z.string(), kind: z.enum([...reminderKindSchema.options, 'expiry']) })
  .transform(({ date, kind, ...document }) => ({ date, kind, document }));

/** One date of one document: its expiry date, or the target date of its open reminders. */
export type Deadline = z.infer<typeof deadlineSchema>;

/** Returns the deadlines up to `lastDate` of the documents outside Trash, earliest first. */
export function listDeadlines(
  reader: SqlReader,
  { offset, limit }: Pagination,
  lastDate: CalendarDate = MAX_DATE,
): Promise<Deadline[]> {
  return reader.queryRows(
    deadlineSchema,
    `WITH deadlines (date, document_id) AS (
       SELECT expiry_date, id FROM documents INDEXED BY expiring_documents_by_date
       WHERE expiry_date <= ? AND deleted_at IS NULL AND NOT EXISTS (
         SELECT 1 FROM dismissed_expiry_dates AS dismissed
         WHERE document_id = id AND dismissed.expiry_date = documents.expiry_date)
       UNION
       SELECT target_date, document_id FROM reminders CROSS JOIN documents ON documents.id = document_id
       WHERE target_date <= ? AND is_done = 0 AND deleted_at IS NULL
       ORDER BY 1, 2 LIMIT ? OFFSET ?)
     SELECT date, ${DOCUMENT_SUMMARY_COLUMNS_SQL},
       coalesce((SELECT max(reminders.kind) FROM reminders
                 WHERE reminders.document_id = documents.id AND target_date = date AND is_done = 0
                   AND (reminders.kind = 'return' OR date IS NOT expiry_date)), 'expiry') AS kind
     FROM deadlines CROSS JOIN documents ON documents.id = deadlines.document_id
     ORDER BY date, documents.id`,
    [lastDate, lastDate, limit, offset],
  );
}

/** Returns the first `limit` deadlines that are overdue or within 30 days. */
export function listExpiringDeadlines(
  reader: SqlReader,
  today: CalendarDate,
  limit: number,
): Promise<Deadline[]> {
  return listDeadlines(reader, { offset: 0, limit }, addDays(today, UPCOMING_DAY_COUNT));
}

/** Returns the first anniversary of the past `date` after `today`: the likely date after a renewal. */
export function getNextAnniversary(date: CalendarDate, today: CalendarDate): CalendarDate {
  const start = DateTime.fromISO(date, { zone: 'utc' });
  const elapsedYearCount = Math.floor(
    DateTime.fromISO(today, { zone: 'utc' }).diff(start, 'years').years,
  );
  return start.plus({ years: elapsedYearCount + 1 }).toISODate() ?? today;
}

/** Moves the expiry date and the open reminders that fall on the deadline to `newDate`. */
export function renewDeadline(
  vault: Vault,
  { document, date }: Deadline,
  newDate: CalendarDate,
): Promise<void> {
  return vault.runTransaction(async (transaction) => {
    const parameters = [calendarDateSchema.parse(newDate), document.id, date];
    await transaction.execute(
      'UPDATE documents SET updated_at = ?, expiry_date = ? WHERE id = ? AND expiry_date = ?',
      [vault.ports.clock.getEpochMs(), ...parameters],
    );
    await transaction.execute(
      `UPDATE reminders
       SET follows_expiry_date = ? IS (SELECT expiry_date FROM documents WHERE documents.id = document_id),
         target_date = ?
       WHERE document_id = ? AND target_date = ? AND is_done = 0`,
      [newDate, ...parameters],
    );
  });
}

/** Removes the deadline from the lists and marks its reminders done. Returns the function that undoes it. */
export async function dismissDeadline(
  vault: Vault,
  { document, date }: Deadline,
): Promise<() => Promise<void>> {
  const reminderIds = await vault.runTransaction(async (transaction) => {
    await transaction.execute(
      `INSERT INTO dismissed_expiry_dates (document_id, expiry_date)
       SELECT id, expiry_date FROM documents WHERE id = ? AND expiry_date = ?
       ON CONFLICT DO UPDATE SET expiry_date = excluded.expiry_date`,
      [document.id, date],
    );
    return transaction.queryValues(
      z.string(),
      `UPDATE reminders SET is_done = 1 WHERE document_id = ? AND target_date = ? AND is_done = 0
       RETURNING id`,
      [document.id, date],
    );
  });
  return () =>
    vault.runTransaction(async (transaction) => {
      await transaction.execute(
        'DELETE FROM dismissed_expiry_dates WHERE document_id = ? AND expiry_date = ?',
        [document.id, date],
      );
      await transaction.execute(`UPDATE reminders SET is_done = 0 WHERE id IN ${JSON_LIST_SQL}`, [
        JSON.stringify(reminderIds),
      ]);
    });
}
