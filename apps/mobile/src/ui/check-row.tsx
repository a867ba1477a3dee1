import type { ReactNode } from 'react';

import { CheckIndicator } from './check-indicator';
import { ListRow, type ListRowProps } from './list-row';

interface CheckRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'leading' | 'value' | 'style'
> {
  readonly isChecked: boolean;
  readonly onPress: () => void;
  readonly role?: 'radio' | 'checkbox';
  readonly isDisabled?: boolean;
}

export function CheckRow({
  isChecked,
  role = 'radio',
  isDisabled,
  ...rowProps
}: CheckRowProps): ReactNode {
  return (
    <ListRow
      {...rowProps}
      role={role}
      aria-checked={isChecked}
      disabled={isDisabled}
      trailing={<CheckIndicator isChecked={isChecked} />}
    />
  );
}
