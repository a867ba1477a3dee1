import { create } from 'zustand';

import {
  DEFAULT_ACCESS_SETTINGS,
  writeEraseTombstone,
  type AutoLockDelaySeconds,
} from '../core/access/access-record';
import { activateVault, stageEmptyVault } from '../core/access/activate-vault';
import {
  enableBiometricUnlock,
  verifyBiometrics,
  type BiometricResult,
} from '../core/access/biometric-unlock';
import { resolveLaunchState } from '../core/access/launch-state';
import {
  getUnlockedVault,
  INITIAL_LOCK_STATE,
  reduceLockState,
  type LockEvent,
  type LockState,
} from '../core/access/lock-state';
import { verifyPin } from '../core/access/pin';
import { listReplacedDirectories } from '../core/access/vault-directories';
import { deleteAccountSession } from '../core/backup/cloud/account-session';
import type { Ports } from '../core/ports/platform';
import { openVault } from '../core/vault/open-vault';
import type { Vault, VaultCredentials } from '../core/vault/vault';
import { CorruptVaultError, UnsupportedVaultVersionError } from '../core/vault/vault-errors';
import { getVaultDirectory } from '../core/vault/vault-paths';
import { loadSettings, reloadSettingsAfter, useSettingsStore } from './settings-store';
import { hideSnackbar } from './snackbar-store';

export const useLockStore = create<LockState>(() => INITIAL_LOCK_STATE);

/** Settles when every vault that left the state has closed its database. */
let pendingClose: Promise<unknown> = Promise.resolve();
/** The directories that were already replaced at launch. They are deleted once a vault has opened. */
let replacedDirectoryNames: string[] = [];

function closeVault(vault: Vault): void {
  pendingClose = Promise.allSettled([pendingClose, vault.close()]);
}

/** Applies `event`, and closes the vault if it leaves the state. */
function dispatchEvent(event: LockEvent): void {
  const state = useLockStore.getState();
  const nextState = reduceLockState(state, event);
  const vault = getUnlockedVault(state);
  if (vault !== null && vault !== getUnlockedVault(nextState)) {
    closeVault(vault);
    hideSnackbar();
  }
  useLockStore.setState(nextState, true);
}

function publishVault(vault: Vault): void {
  dispatchEvent({ type: 'vaultOpened', vault });
  if (getUnlockedVault(useLockStore.getState()) !== vault) closeVault(vault);
}

async function unlockVault(ports: Ports, credentials: VaultCredentials): Promise<void> {
  await pendingClose;
  try {
    publishVault(await openVault(ports, credentials));
    void Promise.allSettled(
      replacedDirectoryNames
        .splice(0)
        .map((name) => ports.fileStore.deletePath(getVaultDirectory(name))),
    );
  } catch (error) {
    if (error instanceof UnsupportedVaultVersionError) {
      dispatchEvent({ type: 'openFailed', reason: 'newerVersion' });
    } else if (error instanceof CorruptVaultError) {
      dispatchEvent({ type: 'openFailed', reason: 'corruptDatabase' });
    } else {
      throw error;
    }
  } finally {
    credentials.vaultKey.fill(0);
  }
}

/** Reads storage and enters setup, the lock screen or recovery. Never rejects. */
export async function launchApp(ports: Ports): Promise<void> {
  try {
    await pendingClose;
    const state = await resolveLaunchState(ports);
    replacedDirectoryNames = state.status === 'locked' ? await listReplacedDirectories(ports) : [];
    // On iOS the record of an uninstalled app survives, and its settings must not apply.
    if (state.status === 'setup') useSettingsStore.setState(DEFAULT_ACCESS_SETTINGS);
    else await loadSettings(ports);
    dispatchEvent({ type: 'launchResolved', state });
  } catch {
    dispatchEvent({
      type: 'launchResolved',
      state: { status: 'recovery', reason: 'storageError' },
    });
  }
}

/** Closes the vault when the root unmounts. Android can keep the JavaScript runtime alive afterwards. */
export function stopApp(): void {
  dispatchEvent({ type: 'appStopped' });
}

interface SetupOptions {
  readonly pin: string;
  readonly autoLockDelaySeconds: AutoLockDelaySeconds;
  /** The text of the system prompt, or `null` to leave biometric unlock disabled. */
  readonly biometricPrompt: string | null;
}

export async function setUpVault(ports: Ports, options: SetupOptions): Promise<void> {
  const { pin, autoLockDelaySeconds, biometricPrompt } = options;
  const preferences = { autoLockDelaySeconds, isSwitcherPrivacyEnabled: true };
  // On iOS the session of an uninstalled app survives, and a new vault must not inherit it.
  await deleteAccountSession(ports.secureStore);
  const credentials = await stageEmptyVault(ports);
  const vault = await reloadSettingsAfter(
    ports,
    activateVault(ports, credentials, pin, preferences),
  );
  credentials.vaultKey.fill(0);
  if (biometricPrompt !== null) {
    // The vault exists by now, so a failure only leaves biometric unlock disabled.
    await reloadSettingsAfter(ports, enableBiometricUnlock(vault, biometricPrompt)).catch(
      () => undefined,
    );
  }
  publishVault(vault);
}

/**
 * Activates and unlocks a staged, closed vault, from any lock state. If this rejects, the previous
 * vault, its PIN and the lock state are unchanged.
 */
export async function switchToRestoredVault(
  ports: Ports,
  credentials: VaultCredentials,
  pin: string,
): Promise<void> {
  const { autoLockDelaySeconds, isSwitcherPrivacyEnabled } = useSettingsStore.getState();
  const preferences = { autoLockDelaySeconds, isSwitcherPrivacyEnabled };
  publishVault(
    await reloadSettingsAfter(ports, activateVault(ports, credentials, pin, preferences)),
  );
}

/** Returns `true` if `pin` is correct. A wrong PIN counts towards the lockout. */
export async function confirmPin(ports: Ports, pin: string): Promise<boolean> {
  const credentials = await reloadSettingsAfter(ports, verifyPin(ports, pin));
  credentials?.vaultKey.fill(0);
  return credentials !== null;
}

/** Like `confirmPin`, and also opens the vault. */
export async function unlockWithPin(ports: Ports, pin: string): Promise<boolean> {
  const credentials = await reloadSettingsAfter(ports, verifyPin(ports, pin));
  if (credentials !== null) await unlockVault(ports, credentials);
  return credentials !== null;
}

export async function unlockWithBiometrics(
  ports: Ports,
  prompt: string,
): Promise<BiometricResult['status']> {
  const result = await reloadSettingsAfter(ports, verifyBiometrics(ports, prompt));
  if (result.status === 'authenticated') await unlockVault(ports, result.credentials);
  return result.status;
}

export function lockVault(): void {
  dispatchEvent({ type: 'lockRequested', trigger: 'user' });
}

export function lockVaultOnTimeout(): void {
  dispatchEvent({ type: 'lockRequested', trigger: 'timeout' });
}

/** Erases every vault and returns to setup. If this rejects, nothing was erased. */
export async function eraseVault(ports: Ports): Promise<void> {
  await writeEraseTombstone(ports.secureStore);
  dispatchEvent({ type: 'eraseStarted' });
  await launchApp(ports);
}
