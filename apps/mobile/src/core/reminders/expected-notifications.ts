import { stringToUint8Array } from 'uint8array-extras';
import { z } from 'zod';

import { computeSha256 } from '../crypto/sha256';
import { getToday, type CalendarDate } from '../dates/calendar-date';
import type { LocalNotification } from '../ports/notification-scheduler';
import type { SqlReader } from '../vault/sql';
import type { Vault } from '../vault/vault';
import { getFirstSchedulableDate, getTriggerEpochMs } from './notification-dates';

/** iOS keeps only 64 pending notifications. */
const MAX_REMINDER_NOTIFICATION_COUNT = 60;

/** The fixed, translated text of the notifications. */
export interface NotificationTexts {
  readonly reminderBody: string;
  readonly overflowTitle: string;
  readonly overflowBody: string;
}

interface ExpectedNotifications {
  /** The notifications that the OS must hold. */
  readonly upcoming: LocalNotification[];
  /** Today's notifications after their time. Android's inexact alarms can still deliver them. */
  readonly due: LocalNotification[];
}

const occurrenceSchema = z.object({ date: z.string(), documentId: z.string(), title: z.string() });
type Occurrence = z.infer<typeof occurrenceSchema>;

/** Reminders of one document that fire on the same date yield one occurrence. */
function listOccurrences(reader: SqlReader, firstDate: CalendarDate): Promise<Occurrence[]> {
  return reader.queryRows(
    occurrenceSchema,
    `SELECT DISTINCT date(target_date, -lead.value || ' days') AS date,
       document_id AS documentId, title
     FROM reminders
     CROSS JOIN documents ON documents.id = document_id
     CROSS JOIN json_each(lead_days_json) AS lead
     WHERE is_done = 0 AND target_date > ? AND deleted_at IS NULL AND date >= ?
     ORDER BY date, documentId LIMIT ?`,
    [firstDate, firstDate, MAX_REMINDER_NOTIFICATION_COUNT + 1],
  );
}

/** Computes the notifications that should exist. Each id is a hash of the content, so any change yields a new id. */
export async function computeExpectedNotifications(
  { database, ports }: Vault,
  texts: NotificationTexts,
): Promise<ExpectedNotifications> {
  const timeZone = ports.clock.getTimeZone();
  const today = getToday(ports.clock);
  const firstSchedulableDate = getFirstSchedulableDate(ports.clock);

  async function createNotification(
    date: CalendarDate,
    documentId: string | null,
    title: string,
    body: string,
  ): Promise<LocalNotification> {
    const content = { title, body, documentId, triggerEpochMs: getTriggerEpochMs(date, timeZone) };
    return {
      ...content,
      id: await computeSha256(ports.crypto, stringToUint8Array(JSON.stringify(content))),
    };
  }

  function createReminderNotifications(
    occurrences: readonly Occurrence[],
  ): Promise<LocalNotification[]> {
    return Promise.all(
      occurrences.map(({ date, documentId, title }) =>
        createNotification(date, documentId, title, texts.reminderBody),
      ),
    );
  }

  const upcomingOccurrences = await listOccurrences(database, firstSchedulableDate);
  const upcoming = await createReminderNotifications(
    upcomingOccurrences.slice(0, MAX_REMINDER_NOTIFICATION_COUNT),
  );
  const firstOmitted = upcomingOccurrences[MAX_REMINDER_NOTIFICATION_COUNT];
  if (firstOmitted !== undefined) {
    upcoming.push(
      await createNotification(firstOmitted.date, null, texts.overflowTitle, texts.overflowBody),
    );
  }

  const dueOccurrences = (await listOccurrences(database, today)).filter(
    ({ date }) => date < firstSchedulableDate,
  );
  return { upcoming, due: await createReminderNotifications(dueOccurrences) };
}
