import type { AccountResponse } from '@paperlatch/backup-protocol';

import type { Unsubscribe } from '../../ports/subscription';
import type { TransferProgress } from '../transfer';
import type { AccountSession } from './account-session';

/** The part of Cloud Backup's state that does not outlive a lock. */
export interface SyncState {
  /** `undefined` until the secure store has been read, and `null` while signed out. */
  readonly session: AccountSession | null | undefined;
  readonly isOffline: boolean;
  readonly account: AccountResponse | null;
  readonly isBackingUp: boolean;
  /** The user stopped a backup, and nothing has changed since. */
  readonly isPaused: boolean;
  readonly progress: TransferProgress | null;
  /** Why the last run failed, or `null`. */
  readonly error: unknown;
}

export interface SyncStore {
  readonly getState: () => SyncState;
  readonly setState: (changes: Partial<SyncState>) => void;
  readonly subscribe: (listener: () => void) => Unsubscribe;
}

export function createSyncStore(): SyncStore {
  const listeners = new Set<() => void>();
  let state: SyncState = {
    session: undefined,
    isOffline: false,
    account: null,
    isBackingUp: false,
    isPaused: false,
    progress: null,
    error: null,
  };
  return {
    getState: () => state,
    setState(changes) {
      state = { ...state, ...changes };
      for (const listener of listeners) listener();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
