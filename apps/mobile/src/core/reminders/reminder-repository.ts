import { z } from 'zod';

import { generateId } from '../crypto/random';
import { createJsonSchema, sqlBooleanSchema, type SqlReader, type Transaction } from '../vault/sql';
import type { Vault } from '../vault/vault';
import {
  LEAD_DAY_OPTIONS,
  leadDaysSchema,
  reminderFieldsSchema,
  type Reminder,
  type ReminderFields,
} from './reminder';

const reminderRowSchema: z.ZodType<Reminder> = reminderFieldsSchema.extend({
  id: z.string(),
  leadDays: createJsonSchema(leadDaysSchema),
  isDone: sqlBooleanSchema,
});

interface ReminderInput extends ReminderFields {
  readonly documentId: string;
  /** The reminder to replace. Without it, a new one is created. */
  readonly reminderId?: string;
  /** Without it, a reminder stays done unless its date changes. */
  readonly isDone?: boolean;
}

/** Returns the document's reminders: the open ones first, then by date. */
export function listReminders(reader: SqlReader, documentId: string): Promise<Reminder[]> {
  return reader.queryRows(
    reminderRowSchema,
    `SELECT id, kind, target_date AS targetDate, lead_days_json AS leadDays, is_done AS isDone
     FROM reminders WHERE document_id = ? ORDER BY is_done, target_date, created_at, id`,
    [documentId],
  );
}

/** A reminder follows the expiry date if it is saved with that date. */
export async function upsertReminder(
  { ports }: Vault,
  transaction: Transaction,
  input: ReminderInput,
): Promise<string> {
  const { documentId, reminderId = generateId(ports.crypto) } = input;
  const { kind, targetDate, leadDays } = reminderFieldsSchema.parse(input);
  const leadDaysJson = JSON.stringify(
    LEAD_DAY_OPTIONS.filter((option) => leadDays.includes(option)),
  );
  await transaction.execute(
    `INSERT INTO reminders
       (id, document_id, kind, target_date, lead_days_json, created_at, follows_expiry_date)
     VALUES (?, ?, ?, ?, ?, ?, EXISTS (SELECT 1 FROM documents WHERE id = ? AND expiry_date = ?))
     ON CONFLICT DO UPDATE SET
       kind = excluded.kind, target_date = excluded.target_date,
       lead_days_json = excluded.lead_days_json, follows_expiry_date = excluded.follows_expiry_date,
       is_done = is_done AND target_date = excluded.target_date`,
    [
      reminderId,
      documentId,
      kind,
      targetDate,
      leadDaysJson,
      ports.clock.getEpochMs(),
      documentId,
      targetDate,
    ],
  );
  if (input.isDone !== undefined) {
    await transaction.execute('UPDATE reminders SET is_done = ? WHERE id = ?', [
      Number(input.isDone),
      reminderId,
    ]);
  }
  return reminderId;
}

/** Creates or replaces a reminder, and returns its id. */
export function saveReminder(vault: Vault, input: ReminderInput): Promise<string> {
  return vault.runTransaction((transaction) => upsertReminder(vault, transaction, input));
}

export function deleteReminder(vault: Vault, reminderId: string): Promise<void> {
  return vault.runTransaction((transaction) =>
    transaction.execute('DELETE FROM reminders WHERE id = ?', [reminderId]),
  );
}
