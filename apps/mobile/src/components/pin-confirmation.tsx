import { useEffect, useRef, type ReactNode } from 'react';

import { confirmPin } from '../state/lock-store';
import { usePlatform } from '../state/platform-context';
import { CurrentPinEntry } from './current-pin-entry';

interface PinConfirmationProps {
  readonly title?: string;
  /** Says what the PIN authorizes. */
  readonly message: string;
  /** Not called if the user leaves while the PIN is being checked. */
  readonly onConfirmed: () => void;
  readonly onCancel: () => void;
}

/** A full screen that asks for the PIN before a sensitive action, under the lock screen's lockout. */
export function PinConfirmation({
  title,
  message,
  onConfirmed,
  onCancel,
}: PinConfirmationProps): ReactNode {
  const platform = usePlatform();
  const isCancelledRef = useRef(false);

  useEffect(
    () => () => {
      isCancelledRef.current = true;
    },
    [],
  );

  async function submitPin(pin: string): Promise<boolean> {
    isCancelledRef.current = false;
    const isCorrect = await confirmPin(platform, pin);
    if (isCorrect && !isCancelledRef.current) onConfirmed();
    return isCorrect;
  }

  function cancelConfirmation(): void {
    isCancelledRef.current = true;
    onCancel();
  }

  return (
    <CurrentPinEntry
      title={title}
      message={message}
      onSubmit={submitPin}
      onBack={cancelConfirmation}
    />
  );
}
