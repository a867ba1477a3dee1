import { DateTime } from 'luxon';

import { addDays, getToday, type CalendarDate } from '../dates/calendar-date';
import type { Clock } from '../ports/clock';
import type { ReminderFields } from './reminder';

/** The local time at which every notification fires. */
export const NOTIFICATION_TIME = '09:00';

export function getTriggerEpochMs(date: CalendarDate, timeZone: string): number {
  return DateTime.fromISO(`${date}T${NOTIFICATION_TIME}`, { zone: timeZone }).toMillis();
}

/** Returns today before the notification time, and tomorrow from then on. */
export function getFirstSchedulableDate(clock: Clock): CalendarDate {
  const today = getToday(clock);
  return clock.getEpochMs() < getTriggerEpochMs(today, clock.getTimeZone())
    ? today
    : addDays(today, 1);
}

/** Returns the dates of the reminder's notifications from `firstSchedulableDate` on, earliest first. */
export function listUpcomingNotificationDates(
  { targetDate, leadDays }: Omit<ReminderFields, 'kind'>,
  firstSchedulableDate: CalendarDate,
): CalendarDate[] {
  return leadDays
    .map((leadDayCount) => addDays(targetDate, -leadDayCount))
    .filter((date) => date >= firstSchedulableDate)
    .sort();
}
