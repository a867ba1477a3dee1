import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { PinConfirmation } from '../pin-confirmation';

interface PinGuardProps {
  /** Says what the PIN authorizes. */
  readonly message: string;
  readonly children: ReactNode;
}

/** Renders `children` once the PIN is confirmed. Cancelling pops the route. */
export function PinGuard({ message, children }: PinGuardProps): ReactNode {
  const navigation = useNavigation();
  const [isConfirmed, setIsConfirmed] = useState(false);
  if (isConfirmed) return children;
  return (
    <PinConfirmation
      message={message}
      onConfirmed={() => setIsConfirmed(true)}
      onCancel={() => navigation.goBack()}
    />
  );
}
