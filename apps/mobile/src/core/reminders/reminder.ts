import { z } from 'zod';

import { calendarDateSchema } from '../dates/calendar-date';

/** The days before the target date on which a notification can fire, earliest first. */
export const LEAD_DAY_OPTIONS = [90, 30, 7, 1] as const;
export type LeadDayCount = (typeof LEAD_DAY_OPTIONS)[number];

export const leadDaysSchema = z.array(z.literal(LEAD_DAY_OPTIONS));

export const reminderKindSchema = z.enum(['renewal', 'return', 'other']);

/** The fields that the user edits. */
export const reminderFieldsSchema = z.object({
  kind: reminderKindSchema,
  targetDate: calendarDateSchema,
  leadDays: leadDaysSchema,
});
export type ReminderFields = z.infer<typeof reminderFieldsSchema>;

export interface Reminder extends ReminderFields {
  readonly id: string;
  readonly isDone: boolean;
}

/** Returns `leadDays` with `leadDayCount` added or removed, earliest first. */
export function setLeadDaySelected(
  leadDays: readonly LeadDayCount[],
  leadDayCount: LeadDayCount,
  isSelected: boolean,
): LeadDayCount[] {
  return LEAD_DAY_OPTIONS.filter((option) =>
    option === leadDayCount ? isSelected : leadDays.includes(option),
  );
}
