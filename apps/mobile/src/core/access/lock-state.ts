import type { Vault } from '../vault/vault';

export type RecoveryReason = 'missingKey' | 'corruptDatabase' | 'newerVersion' | 'storageError';

type LockTrigger = 'launch' | 'timeout' | 'user';

export type LaunchState =
  | { readonly status: 'setup' }
  | { readonly status: 'locked'; readonly trigger: LockTrigger }
  | { readonly status: 'recovery'; readonly reason: RecoveryReason };

/** Only the `unlocked` state references the vault, and through it the keys. */
export type LockState =
  | LaunchState
  | { readonly status: 'launching' }
  | { readonly status: 'erasing' }
  | { readonly status: 'unlocked'; readonly vault: Vault };

export type LockEvent =
  | { readonly type: 'launchResolved'; readonly state: LaunchState }
  | { readonly type: 'vaultOpened'; readonly vault: Vault }
  | { readonly type: 'openFailed'; readonly reason: RecoveryReason }
  | { readonly type: 'lockRequested'; readonly trigger: LockTrigger }
  | { readonly type: 'eraseStarted' }
  | { readonly type: 'appStopped' };

export const INITIAL_LOCK_STATE: LockState = { status: 'launching' };

export function getUnlockedVault(state: LockState): Vault | null {
  return state.status === 'unlocked' ? state.vault : null;
}

function canAcceptVault(state: LockState, vault: Vault): boolean {
  // The PIN and biometrics can open the same vault concurrently. The first connection is kept.
  if (state.status === 'unlocked') return state.vault.directoryName !== vault.directoryName;
  return state.status !== 'erasing' && state.status !== 'launching';
}

export function reduceLockState(state: LockState, event: LockEvent): LockState {
  switch (event.type) {
    case 'launchResolved':
      return state.status === 'unlocked' ? state : event.state;
    case 'vaultOpened':
      return canAcceptVault(state, event.vault)
        ? { status: 'unlocked', vault: event.vault }
        : state;
    case 'openFailed':
      return state.status === 'locked' ? { status: 'recovery', reason: event.reason } : state;
    case 'lockRequested':
      return state.status === 'unlocked' ? { status: 'locked', trigger: event.trigger } : state;
    case 'eraseStarted':
      return { status: 'erasing' };
    case 'appStopped':
      return INITIAL_LOCK_STATE;
  }
}
