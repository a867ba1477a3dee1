import { addDays, getToday, type CalendarDate } from '../dates/calendar-date';
import { findDocument } from '../documents/document-repository';
import { listDetectedDeadlines } from '../suggestions/document-suggestions';
import type { Vault } from '../vault/vault';
import type { Reminder, ReminderFields } from './reminder';
import { readInitialLeadDays } from './reminder-defaults';
import { listReminders } from './reminder-repository';

/** The target date of a document without an expiry date. The 30-day lead time can still fire. */
const DEFAULT_TARGET_DAY_OFFSET = 31;

export interface ReminderEditorData {
  /** `null` for a new reminder. */
  readonly reminder: Reminder | null;
  readonly initialFields: ReminderFields;
  readonly expiryDate: CalendarDate | null;
  readonly detectedDeadlines: Awaited<ReturnType<typeof listDetectedDeadlines>>;
}

/** Returns `null` if the document no longer exists. */
export async function readReminderEditorData(
  vault: Vault,
  documentId: string,
  reminderId: string | undefined,
): Promise<ReminderEditorData | null> {
  const document = await findDocument(vault.database, documentId);
  if (document === null) return null;
  const { expiryDate, docType } = document;
  const reminders = await listReminders(vault.database, documentId);
  const reminder = reminders.find(({ id }) => id === reminderId) ?? null;
  return {
    reminder,
    expiryDate,
    detectedDeadlines: await listDetectedDeadlines(vault, documentId),
    initialFields: reminder ?? {
      kind: docType === 'receipt' ? 'return' : 'renewal',
      targetDate: expiryDate ?? addDays(getToday(vault.ports.clock), DEFAULT_TARGET_DAY_OFFSET),
      leadDays: await readInitialLeadDays(vault.database, docType),
    },
  };
}
