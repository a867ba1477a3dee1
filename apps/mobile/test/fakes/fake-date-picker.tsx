import type { ReactNode } from 'react';
import { TextInput } from 'react-native';

import type { DatePickerProps } from '../../src/core/ports/date-picker';

/** A test picks a date with `fireEvent.changeText(screen.getByTestId('date-picker'), 'yyyy-mm-dd')`. */
export function FakeDatePicker({ value, onChange }: DatePickerProps): ReactNode {
  return <TextInput testID="date-picker" value={value} onChangeText={onChange} />;
}
