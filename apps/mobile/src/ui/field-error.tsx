import type { ReactNode } from 'react';
import type { StyleProp, TextStyle } from 'react-native';

import { Text } from './text';
import { useAnnouncement } from './use-announcement';

interface FieldErrorProps {
  readonly message: string;
  readonly style?: StyleProp<TextStyle>;
}

export function FieldError({ message, style }: FieldErrorProps): ReactNode {
  useAnnouncement(message);
  return (
    <Text role="alert" variant="secondary" color="danger" style={style}>
      {message}
    </Text>
  );
}
