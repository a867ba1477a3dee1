import { hexToUint8Array, uint8ArrayToHex } from 'uint8array-extras';
import { z } from 'zod';

import { DAY_MS } from '../dates/calendar-date';
import type { Clock } from '../ports/clock';
import type { Ports } from '../ports/platform';
import type { SecureStore } from '../ports/secure-store';
import { createJsonSchema } from '../vault/sql';
import type { Vault, VaultCredentials } from '../vault/vault';
import { readAccessRecord, updateAccessRecord, type AccessSettings } from './access-record';
import { getRemainingLockoutMs, NO_LOCKOUT } from './lockout';

const BIOMETRIC_ENTRY_KEY = 'paperlatch.biometric';
const PIN_ENTRY_INTERVAL_MS = 14 * DAY_MS;

const biometricEntrySchema = createJsonSchema(
  z.object({ directoryName: z.string(), vaultKeyHex: z.string().regex(/^[0-9a-f]{64}$/) }),
);

export type BiometricResult =
  | { readonly status: 'authenticated'; readonly credentials: VaultCredentials }
  /** `invalidated`: the enrolment changed, so biometric unlock is now disabled. */
  | { readonly status: 'cancelled' | 'pinRequired' | 'invalidated' };

/** Returns `true` once the PIN has not been entered for 14 days, so that it is not forgotten. */
export function isPinEntryDue(settings: AccessSettings, clock: Clock): boolean {
  return Math.abs(clock.getEpochMs() - settings.lastPinEntryEpochMs) >= PIN_ENTRY_INTERVAL_MS;
}

export function deleteBiometricEntry(secureStore: SecureStore): Promise<void> {
  return secureStore.deleteAuthenticatedItem(BIOMETRIC_ENTRY_KEY);
}

/** Stores a copy of the vault key behind biometrics, unless the user cancels `prompt`. */
export async function enableBiometricUnlock(vault: Vault, prompt: string): Promise<void> {
  const { secureStore } = vault.ports;
  const entry = JSON.stringify({
    directoryName: vault.directoryName,
    vaultKeyHex: uint8ArrayToHex(vault.getVaultKey()),
  });
  await deleteBiometricEntry(secureStore);
  if ((await secureStore.setAuthenticatedItem(BIOMETRIC_ENTRY_KEY, entry, prompt)) === 'stored') {
    await updateAccessRecord(secureStore, () => ({ isBiometricUnlockEnabled: true }));
  }
}

export async function disableBiometricUnlock(secureStore: SecureStore): Promise<void> {
  await deleteBiometricEntry(secureStore);
  await updateAccessRecord(secureStore, () => ({ isBiometricUnlockEnabled: false }));
}

/** Prompts for biometrics, which release the stored copy of the vault key. */
export async function verifyBiometrics(
  { secureStore, clock }: Ports,
  prompt: string,
): Promise<BiometricResult> {
  const record = await readAccessRecord(secureStore);
  const { vaultId, directoryName, lockout } = record;
  const isLockedOut = getRemainingLockoutMs(lockout, clock.getElapsedMs()) > 0;
  if (!record.isBiometricUnlockEnabled || isLockedOut || isPinEntryDue(record, clock)) {
    return { status: 'pinRequired' };
  }

  const result = await secureStore.getAuthenticatedItem(BIOMETRIC_ENTRY_KEY, prompt);
  if (result.status === 'cancelled') return { status: 'cancelled' };
  const entry =
    result.status === 'found' ? biometricEntrySchema.safeParse(result.value).data : undefined;
  if (entry?.directoryName !== directoryName) {
    await disableBiometricUnlock(secureStore);
    return { status: 'invalidated' };
  }

  if (lockout.failedAttemptCount > 0) {
    await updateAccessRecord(secureStore, () => ({ lockout: NO_LOCKOUT }));
  }
  const vaultKey = hexToUint8Array(entry.vaultKeyHex);
  return { status: 'authenticated', credentials: { vaultId, directoryName, vaultKey } };
}
