import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DateRow } from '../../components/date-row';
import { dateFieldSchema, type DateRange } from '../../core/search/search-filters';
import { formatFullDate } from '../../locales/format-date';
import { Button } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { SegmentedControl } from '../../ui/segmented-control';
import { Sheet } from '../../ui/sheet';
import { FilterChip } from './filter-chip';

interface DateRangeFilterProps {
  readonly value: DateRange | undefined;
  readonly onChange: (value: DateRange | undefined) => void;
}

export function DateRangeFilter({ value, onChange }: DateRangeFilterProps): ReactNode {
  const { t } = useTranslation(['search', 'common']);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [selectedField, setSelectedField] = useState<DateRange['field']>('created');
  const range = value ?? { field: selectedField, from: null, to: null };
  const closeSheet = (): void => setIsSheetOpen(false);

  function changeRange(changes: Partial<DateRange>): void {
    const nextRange = { ...range, ...changes };
    setSelectedField(nextRange.field);
    onChange(nextRange.from === null && nextRange.to === null ? undefined : nextRange);
  }

  function formatRange(): string {
    const field = t(`dateRange.fields.${range.field}`);
    const [from, to] = [range.from, range.to].map((date) => date && formatFullDate(date));
    if (!to) return t('dateRange.after', { field, from });
    return t(from ? 'dateRange.between' : 'dateRange.before', { field, from, to });
  }

  return (
    <>
      <FilterChip
        name={t('filters.dateRange')}
        valueLabel={value && formatRange()}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        isOpen={isSheetOpen}
        title={t('filters.dateRange')}
        onClose={closeSheet}
        action={<Button size="compact" label={t('common:done')} onPress={closeSheet} />}
      >
        <SegmentedControl
          label={t('dateRange.field')}
          options={dateFieldSchema.options.map((field) => ({
            value: field,
            label: t(`dateRange.fields.${field}`),
          }))}
          value={range.field}
          onChange={(field) => changeRange({ field })}
        />
        <ListCard>
          <DateRow
            title={t('dateRange.from')}
            value={range.from}
            onChange={(from) => changeRange({ from })}
            onClear={() => changeRange({ from: null })}
          />
          <DateRow
            title={t('dateRange.to')}
            value={range.to}
            onChange={(to) => changeRange({ to })}
            onClear={() => changeRange({ to: null })}
          />
        </ListCard>
        <Button
          variant="plain"
          label={t('dateRange.clear')}
          isDisabled={value === undefined}
          onPress={() => {
            onChange(undefined);
            closeSheet();
          }}
        />
      </Sheet>
    </>
  );
}
