import { beforeEach, describe, expect, test, vi } from 'vitest';

import { createFaultInjector } from '../../../test/fault-injector';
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
import { resolveLaunchState } from './launch-state';
import { LockoutError, replacePin, verifyPin } from './pin';

let ports: TestPorts;
let vault: Vault;

beforeEach(async () => {
  ports = await createFastKdfPorts();
  vault = await activateTestVault(ports);
});

async function enterWrongPins(attemptCount: number) {
  for (let index = 0; index < attemptCount; index++) await verifyPin(ports, WRONG_PIN);
}

async function readFailedAttemptCount() {
  return (await readAccessRecord(ports.secureStore)).lockout.failedAttemptCount;
}

test('returns the vault key for the correct PIN', async () => {
  expect((await verifyPin(ports, TEST_PIN))?.vaultKey).toEqual(vault.getVaultKey());
});

test('returns null for a wrong PIN', async () => {
  expect(await verifyPin(ports, WRONG_PIN)).toBeNull();
});

test('wraps the key with 210,000 iterations', async () => {
  expect((await readAccessRecord(ports.secureStore)).pinSlot.iterationCount).toBe(210_000);
});

test('resets the failure count after the correct PIN', async () => {
  await enterWrongPins(4);

  await verifyPin(ports, TEST_PIN);

  expect(await readFailedAttemptCount()).toBe(0);
});

test('counts an attempt that is interrupted during key derivation', async () => {
  vi.spyOn(ports.crypto.subtle, 'deriveBits').mockRejectedValue(new Error('Interrupted'));

  await expect(verifyPin(ports, WRONG_PIN)).rejects.toThrow('Interrupted');

  expect(await readFailedAttemptCount()).toBe(1);
});

test('does not check a PIN whose attempt cannot be stored', async () => {
  const injector = createFaultInjector(ports);
  injector.scheduleFault('failure', 0);

  await expect(verifyPin(injector.ports, TEST_PIN)).rejects.toThrow('Injected failure');
});

test('checks only five of many concurrent attempts', async () => {
  const outcomes = await Promise.allSettled(
    Array.from({ length: 8 }, () => verifyPin(ports, WRONG_PIN)),
  );

  expect(outcomes.filter(({ status }) => status === 'fulfilled')).toHaveLength(5);
});

describe('after five wrong PINs', () => {
  beforeEach(() => enterWrongPins(5));

  test('refuses the correct PIN for 30 seconds', async () => {
    ports.clock.advanceTime(29_999);

    await expect(verifyPin(ports, TEST_PIN)).rejects.toThrow(LockoutError);
  });

  test('accepts the correct PIN after 30 seconds', async () => {
    ports.clock.advanceTime(30_000);

    expect(await verifyPin(ports, TEST_PIN)).not.toBeNull();
  });

  test('keeps the lockout when the wall clock is set forward', async () => {
    ports.clock.setEpochMs(ports.clock.getEpochMs() + DAY_MS);

    await expect(verifyPin(ports, TEST_PIN)).rejects.toThrow(LockoutError);
  });

  test('keeps the lockout after a reboot', async () => {
    ports.clock.simulateReboot();
    await resolveLaunchState(ports);
    ports.clock.advanceTime(29_999);

    await expect(verifyPin(ports, TEST_PIN)).rejects.toThrow(LockoutError);
  });

  test('does not repeat the lockout when the uptime passes its value before the reboot', async () => {
    const attemptElapsedMs = ports.clock.getElapsedMs();
    ports.clock.simulateReboot();
    await resolveLaunchState(ports);
    ports.clock.advanceTime(attemptElapsedMs + 1);

    expect(await verifyPin(ports, TEST_PIN)).not.toBeNull();
  });
});

describe('replacePin', () => {
  test('wraps the same key with the new PIN', async () => {
    await replacePin(vault, '00112233');

    expect((await verifyPin(ports, '00112233'))?.vaultKey).toEqual(vault.getVaultKey());
  });

  test('invalidates the old PIN', async () => {
    await replacePin(vault, '00112233');

    expect(await verifyPin(ports, TEST_PIN)).toBeNull();
  });

  test.each(['123', '123456789', '12a4', ' 1234'])('rejects the PIN "%s"', async (pin) => {
    await expect(replacePin(vault, pin)).rejects.toThrow(RangeError);
  });
});
