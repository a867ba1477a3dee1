import { findDocument } from '../documents/document-repository';
import type { Vault } from '../vault/vault';
import { getFirstSchedulableDate, listUpcomingNotificationDates } from './notification-dates';
import { LEAD_DAY_OPTIONS } from './reminder';
import { readInitialLeadDays } from './reminder-defaults';
import { listReminders, upsertReminder } from './reminder-repository';

/**
 * Adds a reminder for the document's expiry date, unless it has an open one. It uses the default lead
 * days, or all of them if the defaults have already passed.
 */
export function addExpiryReminder(vault: Vault, documentId: string): Promise<void> {
  return vault.runTransaction(async (transaction) => {
    const document = await findDocument(transaction, documentId);
    if (document === null || document.expiryDate === null) return;
    const targetDate = document.expiryDate;
    const reminders = await listReminders(transaction, documentId);
    if (reminders.some((reminder) => !reminder.isDone && reminder.targetDate === targetDate))
      return;

    const leadDays = await readInitialLeadDays(transaction, document.docType);
    const upcomingDates = listUpcomingNotificationDates(
      { targetDate, leadDays },
      getFirstSchedulableDate(vault.ports.clock),
    );
    await upsertReminder(vault, transaction, {
      documentId,
      kind: 'renewal',
      targetDate,
      leadDays: upcomingDates.length > 0 ? leadDays : [...LEAD_DAY_OPTIONS],
    });
  });
}
