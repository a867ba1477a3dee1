import type { CalendarDate } from '../dates/calendar-date';

/** An inline calendar on iOS. On Android, a dialog that opens when the component mounts. */
export interface DatePickerProps {
  readonly value: CalendarDate;
  readonly accessibilityLabel: string;
  readonly accentColor: string;
  readonly onChange: (date: CalendarDate) => void;
  /** Called when the user cancels Android's dialog. */
  readonly onDismiss: () => void;
}
