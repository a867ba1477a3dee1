import { createKeySlot, openKeySlot, type KeySlot } from '../access/key-slot';
import type { Crypto } from '../ports/crypto';
import type { Vault } from '../vault/vault';
import { IncorrectPassphraseError } from './backup-errors';

export const MIN_PASSPHRASE_LENGTH = 10;
export const PASSPHRASE_ITERATION_COUNT = 600_000;

/** Makes a passphrase or password independent of the keyboard, and of whitespace added by pasting. */
export function normalizeSecret(secret: string): string {
  return secret.normalize('NFKC').trim();
}

/** Counts Unicode code points. */
export function getSecretLength(secret: string): number {
  return Array.from(normalizeSecret(secret)).length;
}

export async function createPassphraseSlot(vault: Vault, passphrase: string): Promise<KeySlot> {
  if (getSecretLength(passphrase) < MIN_PASSPHRASE_LENGTH) {
    throw new RangeError(`passphrase must have at least ${MIN_PASSPHRASE_LENGTH} characters`);
  }
  const secret = normalizeSecret(passphrase);
  return createKeySlot(vault.ports.crypto, vault.getVaultKey(), secret, PASSPHRASE_ITERATION_COUNT);
}

/** Returns the vault key. Throws `IncorrectPassphraseError`. */
export async function openPassphraseSlot(
  crypto: Crypto,
  slot: KeySlot,
  passphrase: string,
): Promise<Uint8Array> {
  const vaultKey = await openKeySlot(crypto, slot, normalizeSecret(passphrase));
  if (vaultKey === null) throw new IncorrectPassphraseError();
  return vaultKey;
}
