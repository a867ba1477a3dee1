import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { DateTime } from 'luxon';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { getCalendarDate, type CalendarDate } from '../core/dates/calendar-date';
import type { DatePickerProps } from '../core/ports/date-picker';

/** Unlike midnight, noon exists on every day of a daylight saving change. */
function getLocalNoon(date: CalendarDate): Date {
  return DateTime.fromISO(`${date}T12:00`).toJSDate();
}

function getLocalDate(instant: Date): CalendarDate {
  return getCalendarDate(instant.getTime(), 'system');
}

function InlineCalendar({
  value,
  accessibilityLabel,
  accentColor,
  onChange,
}: DatePickerProps): ReactNode {
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      value={getLocalNoon(value)}
      accessibilityLabel={accessibilityLabel}
      accentColor={accentColor}
      onValueChange={(_event, instant) => onChange(getLocalDate(instant))}
      style={styles.calendar}
    />
  );
}

/** The library's component resets the dialog's selection whenever a callback prop changes. */
function CalendarDialog({ value, onChange, onDismiss }: DatePickerProps): ReactNode {
  const reportChange = useEffectEvent(onChange);
  const reportDismissal = useEffectEvent(onDismiss);
  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: getLocalNoon(value),
      onValueChange: (_event, instant) => reportChange(getLocalDate(instant)),
      onDismiss: () => reportDismissal(),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, [value]);
  return null;
}

export const NativeDatePicker = Platform.OS === 'ios' ? InlineCalendar : CalendarDialog;

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
