import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CalendarDate } from '../core/dates/calendar-date';
import { formatFullDate } from '../locales/format-date';
import { IconButton } from '../ui/icon-button';
import { ListRow } from '../ui/list-row';
import { DatePickerSheet } from './date-picker-sheet';

interface DateRowProps {
  readonly title: string;
  readonly value: CalendarDate | null;
  readonly onChange: (date: CalendarDate) => void;
  /** Adds a button that removes the date. */
  readonly onClear?: () => void;
}

/** A form row that shows a date and opens the date picker. */
export function DateRow({ title, value, onChange, onClear }: DateRowProps): ReactNode {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isClearable = onClear !== undefined && value !== null;
  return (
    <View style={styles.container}>
      <ListRow
        title={title}
        value={value === null ? t('none') : formatFullDate(value)}
        hasChevron={!isClearable}
        onPress={() => setIsPickerOpen(true)}
        style={[styles.row, isClearable && styles.clearableRow]}
      />
      {isClearable && (
        <IconButton
          variant="plain"
          icon="close-circle"
          color="controlOutline"
          label={t('clearDate', { field: title })}
          onPress={onClear}
        />
      )}
      <DatePickerSheet
        isOpen={isPickerOpen}
        title={title}
        value={value}
        onSelect={onChange}
        onClose={() => setIsPickerOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center' },
  row: { flex: 1 },
  clearableRow: { paddingRight: 0 },
});
