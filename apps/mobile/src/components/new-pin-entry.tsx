import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_PIN_LENGTH, MIN_PIN_LENGTH } from '../core/access/access-record';
import { usePlatform } from '../state/platform-context';
import { Button } from '../ui/button';
import { PinEntry } from './pin-entry';

interface NewPinEntryProps {
  readonly title?: string;
  /** Called when the same PIN has been entered twice. */
  readonly onSubmit: (pin: string) => void;
  readonly onCancel: () => void;
  /** Blocks input while the PIN is being stored. */
  readonly isBusy?: boolean;
}

/** A full screen that asks for a new PIN, and then for the same PIN again. */
export function NewPinEntry({
  title,
  onSubmit,
  onCancel,
  isBusy = false,
}: NewPinEntryProps): ReactNode {
  const { t } = useTranslation(['lock', 'common']);
  const { haptics } = usePlatform();
  const [pin, setPin] = useState('');
  const [repeatedPin, setRepeatedPin] = useState<string | null>(null);
  const [hasMismatch, setHasMismatch] = useState(false);

  function restartEntry(): void {
    if (isBusy) return;
    setPin('');
    setRepeatedPin(null);
  }

  function handlePinChange(value: string): void {
    setPin(value.slice(0, MAX_PIN_LENGTH));
    setHasMismatch(false);
  }

  function handleRepeatedPinChange(value: string): void {
    if (value.length < pin.length) {
      setRepeatedPin(value);
    } else if (value === pin) {
      setRepeatedPin('');
      onSubmit(pin);
    } else {
      haptics.playFeedback('error');
      setHasMismatch(true);
      restartEntry();
    }
  }

  if (repeatedPin !== null) {
    return (
      <PinEntry
        title={t('newPin.repeatTitle')}
        message={{ text: t(isBusy ? 'newPin.saving' : 'newPin.repeatMessage') }}
        pin={isBusy ? pin : repeatedPin}
        dotCount={pin.length}
        onChange={handleRepeatedPinChange}
        onBack={restartEntry}
        isDisabled={isBusy}
      />
    );
  }
  return (
    <PinEntry
      title={title ?? t('newPin.title')}
      message={{
        text: t(hasMismatch ? 'newPin.mismatch' : 'newPin.message'),
        isError: hasMismatch,
      }}
      pin={pin}
      dotCount={Math.max(MIN_PIN_LENGTH, pin.length)}
      onChange={handlePinChange}
      onBack={onCancel}
      isDisabled={isBusy}
      footer={
        <Button
          label={t('common:continue')}
          isDisabled={pin.length < MIN_PIN_LENGTH}
          onPress={() => setRepeatedPin('')}
        />
      }
    />
  );
}
