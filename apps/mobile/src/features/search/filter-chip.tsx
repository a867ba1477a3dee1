import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../ui/chip';
import { OptionSheet } from '../../ui/option-sheet';

interface FilterChipProps {
  readonly name: string;
  /** `undefined` while the filter is not set. */
  readonly valueLabel: string | undefined;
  readonly onPress: () => void;
}

export function FilterChip({ name, valueLabel, onPress }: FilterChipProps): ReactNode {
  const { t } = useTranslation('search');
  if (valueLabel === undefined)
    return <Chip label={name} trailingIcon="chevron-down" onPress={onPress} />;
  return (
    <Chip
      variant="selected"
      label={valueLabel}
      aria-label={t('filters.active', { filter: name, value: valueLabel })}
      trailingIcon="chevron-down"
      onPress={onPress}
    />
  );
}

interface OptionFilterProps<Value> {
  readonly name: string;
  /** The label of the option that clears the filter. */
  readonly clearLabel: string;
  readonly options: readonly { readonly value: Value; readonly label: string }[];
  readonly value: Value | undefined;
  readonly onChange: (value: Value | undefined) => void;
}

/** A chip that opens a sheet of options. */
export function OptionFilter<Value>({
  name,
  clearLabel,
  options,
  value,
  onChange,
}: OptionFilterProps<Value>): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // The selected folder or tag can have been deleted. The chip then stays active, so that it can be cleared.
  const selectedLabel = options.find((option) => option.value === value)?.label ?? name;
  return (
    <>
      <FilterChip
        name={name}
        valueLabel={value === undefined ? undefined : selectedLabel}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        isOpen={isSheetOpen}
        title={name}
        options={[{ value: undefined, label: clearLabel }, ...options]}
        value={value}
        onSelect={onChange}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
