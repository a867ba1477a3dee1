import { Duration } from 'luxon';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_FAILED_ATTEMPTS } from '../core/access/lockout';
import { usePlatform } from '../state/platform-context';
import { useSettingsStore } from '../state/settings-store';
import { useAsyncAction } from '../state/use-async-action';
import { useLockoutCountdown } from '../state/use-lockout-countdown';
import type { IconKey } from '../ui/pin-pad';
import { PinEntry, type PinMessage } from './pin-entry';

const HOUR_SECONDS = 3600;
/** The remaining attempts are shown once there are this many or fewer. */
const WARNING_ATTEMPT_COUNT = 2;

interface CurrentPinEntryProps {
  readonly title?: string;
  readonly message: string;
  /** Called on the last digit. Resolves to `false` for a wrong PIN. */
  readonly onSubmit: (pin: string) => Promise<boolean>;
  readonly onBack?: () => void;
  readonly accessoryKey?: IconKey;
  readonly footer?: ReactNode;
}

function formatCountdown(seconds: number): string {
  const pattern = seconds < HOUR_SECONDS ? 'm:ss' : 'h:mm:ss';
  return Duration.fromObject({ seconds }, { locale: 'en-US' }).toFormat(pattern);
}

/** A full screen that asks for the vault's PIN, and counts down during a lockout. */
export function CurrentPinEntry({
  title,
  message,
  onSubmit,
  ...entryProps
}: CurrentPinEntryProps): ReactNode {
  const { t } = useTranslation('lock');
  const { appLifecycle, haptics } = usePlatform();
  const { pinLength, lockout } = useSettingsStore();
  const lockoutSeconds = useLockoutCountdown();
  const [pin, setPin] = useState('');
  const [failure, setFailure] = useState<'wrongPin' | 'checkFailed' | null>(null);

  // Digits left on screen would shorten the next person's guess.
  useEffect(
    () =>
      appLifecycle.subscribeToState((state) => {
        if (state === 'background') setPin('');
      }),
    [appLifecycle],
  );

  function showFailure(newFailure: typeof failure): void {
    haptics.playFeedback('error');
    setFailure(newFailure);
    setPin('');
  }

  const submitAction = useAsyncAction(
    async (enteredPin: string) => {
      if (await onSubmit(enteredPin)) setPin('');
      else showFailure('wrongPin');
    },
    () => showFailure('checkFailed'),
  );

  function handleChange(value: string): void {
    setPin(value);
    setFailure(null);
    if (value.length === pinLength) submitAction.run(value);
  }

  function getMessage(): PinMessage {
    if (lockoutSeconds > 0) {
      return {
        text: t('pin.lockout', { countdown: formatCountdown(lockoutSeconds) }),
        announcement: t('pin.lockoutAnnouncement'),
        isError: true,
      };
    }
    if (failure === null) return { text: message };
    const count = MAX_FAILED_ATTEMPTS - lockout.failedAttemptCount;
    const isLockoutNear = failure === 'wrongPin' && count <= WARNING_ATTEMPT_COUNT;
    if (!isLockoutNear) return { text: t(`pin.${failure}`), isError: true };
    return count > 0
      ? { text: t('pin.attemptsLeft', { count }), isError: true }
      : { text: t('pin.lockoutEnded') };
  }

  return (
    <PinEntry
      {...entryProps}
      title={title ?? t('pin.title')}
      message={getMessage()}
      pin={pin}
      dotCount={pinLength}
      onChange={handleChange}
      isDisabled={lockoutSeconds > 0 || submitAction.isPending}
    />
  );
}
