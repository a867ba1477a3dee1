import { z } from 'zod';

import { stageEmptyVault } from '../src/core/access/activate-vault';
import type { Ports } from '../src/core/ports/platform';
import { openVault } from '../src/core/vault/open-vault';
import type { Vault, VaultCredentials } from '../src/core/vault/vault';
import { launchApp, setUpVault, stopApp, useLockStore } from '../src/state/lock-store';
import { TEST_PIN } from './test-access';
import { addTestDocument } from './test-documents';

/** Simulates a cold start. */
export function restartApp(ports: Ports): Promise<void> {
  stopApp();
  return launchApp(ports);
}

/** Completes setup with `TEST_PIN` and biometric unlock. */
export function completeSetup(ports: Ports): Promise<void> {
  return setUpVault(ports, { pin: TEST_PIN, autoLockDelaySeconds: 300, biometricPrompt: 'Enable' });
}

export function requireUnlockedVault(): Vault {
  const state = useLockStore.getState();
  if (state.status !== 'unlocked') throw new Error(`status must be unlocked, got ${state.status}`);
  return state.vault;
}

export function listUnlockedTitles(): Promise<string[]> {
  return requireUnlockedVault().database.queryValues(
    z.string(),
    'SELECT title FROM documents ORDER BY row_id',
  );
}

/** Stages a closed vault with one document, as a restore does before it switches. */
export async function stageRestoredVault(ports: Ports, title: string): Promise<VaultCredentials> {
  const credentials = await stageEmptyVault(ports);
  const vault = await openVault(ports, credentials);
  await addTestDocument(vault, { title, pageTexts: [title] });
  await vault.close();
  return credentials;
}
