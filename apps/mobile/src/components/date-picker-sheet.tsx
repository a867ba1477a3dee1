import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import type { CalendarDate } from '../core/dates/calendar-date';
import { usePlatform } from '../state/platform-context';
import { useToday } from '../state/use-today';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { Sheet } from '../ui/sheet';
import { useColors } from '../ui/theme';

interface DatePickerSheetProps {
  readonly isOpen: boolean;
  readonly title: string;
  /** The picker starts at today if this is `null`. */
  readonly value: CalendarDate | null;
  readonly onSelect: (date: CalendarDate) => void;
  /** Also called after a selection. */
  readonly onClose: () => void;
}

/** Selects a date in a sheet, or in the system dialog on Android. */
export function DatePickerSheet({
  isOpen,
  title,
  value,
  onSelect,
  onClose,
}: DatePickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const { DatePicker } = usePlatform();
  const today = useToday();
  const [selectedDate, setSelectedDate] = useState<CalendarDate | null>(null);
  const date = selectedDate ?? value ?? today;

  function closePicker(): void {
    setSelectedDate(null);
    onClose();
  }

  function confirmDate(confirmedDate: CalendarDate): void {
    onSelect(confirmedDate);
    closePicker();
  }

  const pickerProps = {
    value: date,
    accessibilityLabel: title,
    accentColor: useColors().brand,
    onDismiss: closePicker,
  };
  if (Platform.OS === 'android')
    return isOpen && <DatePicker {...pickerProps} onChange={confirmDate} />;
  return (
    <Sheet
      isOpen={isOpen}
      title={title}
      onClose={closePicker}
      action={<Button size="compact" label={t('done')} onPress={() => confirmDate(date)} />}
    >
      <Card>
        <DatePicker {...pickerProps} onChange={setSelectedDate} />
      </Card>
    </Sheet>
  );
}
