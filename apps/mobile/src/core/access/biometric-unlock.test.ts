import { beforeEach, describe, expect, test } from 'vitest';

import {
  activateTestVault,
  createFastKdfPorts,
  TEST_PIN,
  WRONG_PIN,
} from '../../../test/test-access';
import type { TestPorts } from '../../../test/test-ports';
import { DAY_MS } from '../dates/calendar-date';
import type { Vault } from '../vault/vault';
import { readAccessRecord } from './access-record';
import {
  disableBiometricUnlock,
  enableBiometricUnlock,
  verifyBiometrics,
} from './biometric-unlock';
import { verifyPin } from './pin';

const PROMPT = 'Unlock';

let ports: TestPorts;
let vault: Vault;

beforeEach(async () => {
  ports = await createFastKdfPorts();
  vault = await activateTestVault(ports);
  await enableBiometricUnlock(vault, PROMPT);
});

async function getPromptStatus() {
  return (await verifyBiometrics(ports, PROMPT)).status;
}

test('releases the vault key', async () => {
  expect(await verifyBiometrics(ports, PROMPT)).toMatchObject({
    credentials: { vaultKey: vault.getVaultKey() },
  });
});

test('does not count a cancelled prompt as a failed attempt', async () => {
  ports.secureStore.isPromptCancelled = true;

  expect(await getPromptStatus()).toBe('cancelled');
  expect((await readAccessRecord(ports.secureStore)).lockout.failedAttemptCount).toBe(0);
});

test('deletes the copy of the key when disabled', async () => {
  await disableBiometricUnlock(ports.secureStore);

  expect(ports.secureStore.authenticatedItems.size).toBe(0);
});

test('stays disabled if the enabling prompt is cancelled', async () => {
  await disableBiometricUnlock(ports.secureStore);
  ports.secureStore.isPromptCancelled = true;

  await enableBiometricUnlock(vault, PROMPT);

  expect((await readAccessRecord(ports.secureStore)).isBiometricUnlockEnabled).toBe(false);
});

test('is unavailable during a lockout', async () => {
  for (let index = 0; index < 5; index++) await verifyPin(ports, WRONG_PIN);

  expect(await getPromptStatus()).toBe('pinRequired');
});

test('requires the PIN after 14 days of biometric unlocks', async () => {
  ports.clock.advanceTime(13 * DAY_MS);
  expect(await getPromptStatus()).toBe('authenticated');

  ports.clock.advanceTime(DAY_MS);
  expect(await getPromptStatus()).toBe('pinRequired');
});

test('works again once the PIN has been entered', async () => {
  ports.clock.advanceTime(14 * DAY_MS);

  await verifyPin(ports, TEST_PIN);

  expect(await getPromptStatus()).toBe('authenticated');
});

test('rejects the key of a vault that is no longer active', async () => {
  await activateTestVault(ports);
  await enableBiometricUnlock(vault, PROMPT);

  expect(await getPromptStatus()).toBe('invalidated');
});

describe('after an enrolment change', () => {
  beforeEach(async () => {
    ports.secureStore.authenticatedItems.clear();
    await verifyBiometrics(ports, PROMPT);
  });

  test('is disabled', async () => {
    expect((await readAccessRecord(ports.secureStore)).isBiometricUnlockEnabled).toBe(false);
  });

  test('the PIN still works', async () => {
    expect(await verifyPin(ports, TEST_PIN)).not.toBeNull();
  });

  test('can be enabled again', async () => {
    await enableBiometricUnlock(vault, PROMPT);

    expect(await getPromptStatus()).toBe('authenticated');
  });
});
