import { useState, type ReactNode } from 'react';

import { NewPinEntry } from '../../components/new-pin-entry';
import type { ScreenProps } from '../../state/routes/routes';
import { LockOptionsStep } from './lock-options-step';

/** The steps share one route, so that the PIN never enters navigation state. */
export function SetupScreen({ navigation }: ScreenProps<'Setup'>): ReactNode {
  const [pin, setPin] = useState<string | null>(null);
  if (pin === null) return <NewPinEntry onSubmit={setPin} onCancel={() => navigation.goBack()} />;
  return <LockOptionsStep pin={pin} onBack={() => setPin(null)} />;
}
