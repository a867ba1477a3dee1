import { beforeEach, describe, expect, test, vi } from 'vitest';

import {
  completeSetup,
  listUnlockedTitles,
  requireUnlockedVault,
  restartApp,
  stageRestoredVault,
} from '../../test/lock-store-driver';
import { readFilesRecursively } from '../../test/node/read-files';
import { createFastKdfPorts, TEST_PIN, WRONG_PIN } from '../../test/test-access';
import { addTestDocument } from '../../test/test-documents';
import type { TestPorts } from '../../test/test-ports';
import { LockoutError } from '../core/access/pin';
import type { Vault } from '../core/vault/vault';
import { getDatabasePath, VAULTS_DIRECTORY } from '../core/vault/vault-paths';
import {
  confirmPin,
  eraseVault,
  launchApp,
  lockVault,
  switchToRestoredVault,
  unlockWithBiometrics,
  unlockWithPin,
  useLockStore,
} from './lock-store';
import { updateLockPreferences, useSettingsStore } from './settings-store';
import { showSnackbar, useSnackbarStore } from './snackbar-store';

const NEW_PIN = '567890';
const ACCOUNT_SESSION_KEY = 'paperlatch.backupSession';

let ports: TestPorts;
let vault: Vault;

beforeEach(async () => {
  ports = await createFastKdfPorts();
  await restartApp(ports);
  await completeSetup(ports);
  vault = requireUnlockedVault();
  await addTestDocument(vault, { title: 'Passport' });
});

function corruptDatabase(directoryName: string) {
  return ports.fileStore.writeFile(getDatabasePath(directoryName), new Uint8Array(8192).fill(7));
}

describe('locking', () => {
  test('closes the vault', () => {
    lockVault();

    expect(vault.lockSignal.aborted).toBe(true);
  });

  test('clears the snackbar, which can name a document', () => {
    showSnackbar({ message: 'Passport moved to Trash' });

    lockVault();

    expect(useSnackbarStore.getState().content).toBeNull();
  });

  test('keeps the key slot out of the settings store', () => {
    expect(useSettingsStore.getState()).not.toHaveProperty('pinSlot');
  });
});

describe('unlocking', () => {
  beforeEach(() => restartApp(ports));

  test('opens the vault with the PIN', async () => {
    await unlockWithPin(ports, TEST_PIN);

    expect(await listUnlockedTitles()).toEqual(['Passport']);
  });

  test('opens the vault with biometrics', async () => {
    await unlockWithBiometrics(ports, 'Unlock');

    expect(await listUnlockedTitles()).toEqual(['Passport']);
  });

  test('shares its lockout with PIN confirmations', async () => {
    for (let index = 0; index < 5; index++) await confirmPin(ports, WRONG_PIN);

    await expect(unlockWithPin(ports, TEST_PIN)).rejects.toThrow(LockoutError);
  });

  test('enters recovery if the database does not open', async () => {
    await corruptDatabase(vault.directoryName);

    await unlockWithPin(ports, TEST_PIN);

    expect(useLockStore.getState()).toEqual({ status: 'recovery', reason: 'corruptDatabase' });
  });
});

describe('launching', () => {
  test('reports a secure store error, and succeeds on a retry', async () => {
    vi.spyOn(ports.secureStore, 'getItem').mockRejectedValueOnce(new Error('Keystore unavailable'));

    await restartApp(ports);
    expect(useLockStore.getState()).toEqual({ status: 'recovery', reason: 'storageError' });

    await launchApp(ports);
    expect(useLockStore.getState().status).toBe('locked');
  });
});

describe('after a reinstall that keeps the secure store', () => {
  beforeEach(async () => {
    ports.secureStore.items.set(ACCOUNT_SESSION_KEY, 'token');
    await updateLockPreferences(ports, { isSwitcherPrivacyEnabled: false });
    await ports.fileStore.deletePath(VAULTS_DIRECTORY);
    await restartApp(ports);
  });

  test('the previous settings do not apply', () => {
    expect(useSettingsStore.getState().isSwitcherPrivacyEnabled).toBe(true);
  });

  test('setup signs out of the previous backup account', async () => {
    await completeSetup(ports);

    expect(ports.secureStore.items.has(ACCOUNT_SESSION_KEY)).toBe(false);
  });
});

describe('switching to a restored vault', () => {
  let directoryName: string;

  beforeEach(async () => {
    const credentials = await stageRestoredVault(ports, 'Restored');
    directoryName = credentials.directoryName;
    await switchToRestoredVault(ports, credentials, NEW_PIN);
  });

  test('closes the previous vault', () => {
    expect(vault.lockSignal.aborted).toBe(true);
  });

  test('keeps the auto-lock delay', () => {
    expect(useSettingsStore.getState().autoLockDelaySeconds).toBe(300);
  });

  test('deletes the biometric copy of the previous key', () => {
    expect(ports.secureStore.authenticatedItems.size).toBe(0);
  });

  test('keeps the previous directory until a cold start', async () => {
    const deletePath = vi.spyOn(ports.fileStore, 'deletePath');

    lockVault();
    await unlockWithPin(ports, NEW_PIN);

    expect(deletePath).not.toHaveBeenCalled();
  });

  test('deletes the previous directory once a cold start has opened the new vault', async () => {
    await restartApp(ports);
    await unlockWithPin(ports, NEW_PIN);

    await expect
      .poll(() => ports.fileStore.listDirectory(VAULTS_DIRECTORY), { timeout: 10_000 })
      .toEqual([directoryName]);
  });

  test('keeps the previous directory if the new vault does not open', async () => {
    await restartApp(ports);
    await corruptDatabase(directoryName);
    const deletePath = vi.spyOn(ports.fileStore, 'deletePath');

    await unlockWithPin(ports, NEW_PIN);

    expect(deletePath).not.toHaveBeenCalled();
  });
});

describe('erasing', () => {
  test('leaves no file and no secure store entry', async () => {
    await stageRestoredVault(ports, 'Staged');
    ports.secureStore.items.set(ACCOUNT_SESSION_KEY, 'token');

    await eraseVault(ports);

    const { items, authenticatedItems } = ports.secureStore;
    expect([...items.keys(), ...authenticatedItems.keys()]).toEqual([]);
    expect([...readFilesRecursively(ports.fileStore.rootDirectory).keys()]).toEqual([]);
  });

  test('destroys the keys before it deletes a file', async () => {
    vi.spyOn(ports.fileStore, 'deletePath').mockRejectedValue(new Error('I/O error'));

    await eraseVault(ports);

    const { items, authenticatedItems } = ports.secureStore;
    expect([...items.values(), ...authenticatedItems.values()]).toEqual(['erasing']);
  });

  test('returns to setup from recovery', async () => {
    ports.secureStore.items.clear();
    await restartApp(ports);

    await eraseVault(ports);

    expect(useLockStore.getState()).toEqual({ status: 'setup' });
  });
});
