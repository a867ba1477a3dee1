import type { ReactNode } from 'react';

interface SelectControlProps<Value> {
  readonly label: string;
  /** The values by their labels. */
  readonly options: Readonly<Record<string, Value>>;
  readonly value: Value;
  readonly onChange: (value: Value) => void;
}

export function SelectControl<const Value>({
  label,
  options,
  value,
  onChange,
}: SelectControlProps<Value>): ReactNode {
  const optionLabels = Object.keys(options);
  return (
    <label>
      {label}
      <select
        value={optionLabels.find((optionLabel) => options[optionLabel] === value)}
        onChange={({ target }) => onChange(options[target.value] as Value)}
      >
        {optionLabels.map((optionLabel) => (
          <option key={optionLabel}>{optionLabel}</option>
        ))}
      </select>
    </label>
  );
}
