import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { VaultLockedError } from '../core/vault/vault-errors';
import { showSnackbar } from './snackbar-store';

export interface AsyncAction<Arguments extends unknown[]> {
  readonly run: (...actionArguments: Arguments) => void;
  readonly isPending: boolean;
}

/**
 * Runs a user's action. A call made while one is pending is ignored, so a double tap acts once. A
 * failure calls `onError`, or shows a general message without it. A lock is not a failure.
 */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<unknown>,
  onError?: (error: unknown) => void,
): AsyncAction<Arguments> {
  const { t } = useTranslation();
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);

  function handleError(error: unknown): void {
    if (error instanceof VaultLockedError) return;
    if (onError === undefined) showSnackbar({ message: t('errors.action') });
    else onError(error);
  }

  function run(...actionArguments: Arguments): void {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setIsPending(true);
    void action(...actionArguments)
      .catch(handleError)
      .finally(() => {
        isPendingRef.current = false;
        setIsPending(false);
      });
  }

  return { run, isPending };
}
