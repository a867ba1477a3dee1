export type ReminderRoutes = {
  /** Creates a reminder unless `reminderId` is set. */
  ReminderEditor: { documentId: string; reminderId?: string };
  AllDates: undefined;
};
