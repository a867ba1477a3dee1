import { calendarDateSchema } from '@paperlatch/mobile/src/core/dates/calendar-date';
import type { DatePickerProps } from '@paperlatch/mobile/src/core/ports/date-picker';
import type { ReactNode } from 'react';

export function BrowserDatePicker({
  value,
  accessibilityLabel,
  onChange,
}: DatePickerProps): ReactNode {
  return (
    <input
      type="date"
      className="date-input"
      aria-label={accessibilityLabel}
      defaultValue={value}
      max="9999-12-31"
      onChange={({ target }) => {
        if (calendarDateSchema.safeParse(target.value).success) onChange(target.value);
      }}
    />
  );
}
