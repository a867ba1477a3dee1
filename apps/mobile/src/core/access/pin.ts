import type { Ports } from '../ports/platform';
import type { Vault, VaultCredentials } from '../vault/vault';
import { VaultLockedError } from '../vault/vault-errors';
import {
  MAX_PIN_LENGTH,
  MIN_PIN_LENGTH,
  updateAccessRecord,
  type AccessRecord,
} from './access-record';
import { createKeySlot, openKeySlot } from './key-slot';
import { getRemainingLockoutMs, NO_LOCKOUT } from './lockout';

export const PIN_ITERATION_COUNT = 210_000;

export class LockoutError extends Error {
  override readonly name = 'LockoutError';

  constructor(remainingMs: number) {
    super(`PIN entry is blocked for another ${remainingMs} ms`);
  }
}

/** Returns the fields of the access record that depend on `pin`. */
export async function createPinFields(
  { crypto, clock }: Ports,
  vaultKey: Uint8Array,
  pin: string,
): Promise<Pick<AccessRecord, 'pinSlot' | 'pinLength' | 'lockout' | 'lastPinEntryEpochMs'>> {
  if (!/^\d+$/.test(pin) || pin.length < MIN_PIN_LENGTH || pin.length > MAX_PIN_LENGTH) {
    throw new RangeError(`pin must consist of ${MIN_PIN_LENGTH} to ${MAX_PIN_LENGTH} digits`);
  }
  return {
    pinSlot: await createKeySlot(crypto, vaultKey, pin, PIN_ITERATION_COUNT),
    pinLength: pin.length,
    lockout: NO_LOCKOUT,
    lastPinEntryEpochMs: clock.getEpochMs(),
  };
}

/**
 * Returns the active vault's credentials, or `null` if `pin` is wrong. Throws `LockoutError` without
 * checking `pin` during a lockout.
 */
export async function verifyPin(ports: Ports, pin: string): Promise<VaultCredentials | null> {
  const { secureStore, clock, crypto } = ports;
  // The attempt is stored as a failure first, so that killing the app cannot discard it.
  const record = await updateAccessRecord(secureStore, ({ lockout }) => {
    const elapsedMs = clock.getElapsedMs();
    const remainingMs = getRemainingLockoutMs(lockout, elapsedMs);
    if (remainingMs > 0) throw new LockoutError(remainingMs);
    return {
      lockout: {
        failedAttemptCount: lockout.failedAttemptCount + 1,
        lastAttemptElapsedMs: elapsedMs,
      },
    };
  });
  const vaultKey = await openKeySlot(crypto, record.pinSlot, pin);
  if (vaultKey === null) return null;

  // A failed reset must not reject the correct PIN. The next correct PIN resets the count.
  await updateAccessRecord(secureStore, () => ({
    lockout: NO_LOCKOUT,
    lastPinEntryEpochMs: clock.getEpochMs(),
  })).catch(() => undefined);
  return { vaultId: record.vaultId, directoryName: record.directoryName, vaultKey };
}

/** Replaces the PIN slot in one write, so that exactly one PIN works at any time. */
export async function replacePin(vault: Vault, newPin: string): Promise<void> {
  const pinFields = await createPinFields(vault.ports, vault.getVaultKey(), newPin);
  await updateAccessRecord(vault.ports.secureStore, ({ directoryName }) => {
    if (directoryName !== vault.directoryName) throw new VaultLockedError();
    return pinFields;
  });
}
