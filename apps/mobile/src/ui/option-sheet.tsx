import type { ReactNode } from 'react';

import { ListCard } from './card';
import { CheckRow } from './check-row';
import { Sheet } from './sheet';

interface OptionSheetProps<Value> {
  readonly isOpen: boolean;
  readonly title: string;
  readonly options: readonly {
    readonly value: Value;
    readonly label: string;
    readonly description?: string;
  }[];
  readonly value: Value;
  readonly onSelect: (value: Value) => void;
  /** Also called after a selection. */
  readonly onClose: () => void;
}

/** A sheet that selects one of a few options. */
export function OptionSheet<Value>({
  isOpen,
  title,
  options,
  value,
  onSelect,
  onClose,
}: OptionSheetProps<Value>): ReactNode {
  return (
    <Sheet isOpen={isOpen} title={title} onClose={onClose}>
      <ListCard>
        {options.map((option, index) => (
          <CheckRow
            key={index}
            title={option.label}
            subtitle={option.description}
            isChecked={option.value === value}
            onPress={() => {
              onSelect(option.value);
              onClose();
            }}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
