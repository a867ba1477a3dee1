import { hexToUint8Array, stringToUint8Array, uint8ArrayToHex } from 'uint8array-extras';
import { z } from 'zod';

import { DecryptionError, decryptMessage, encryptMessage, importAesKey } from '../crypto/aes-gcm';
import { derivePbkdf2Key } from '../crypto/pbkdf2';
import { generateRandomBytes } from '../crypto/random';
import type { Crypto, CryptoKey } from '../ports/crypto';

const KDF_NAME = 'PBKDF2-HMAC-SHA512';
const SALT_BYTE_COUNT = 16;
const MIN_ITERATION_COUNT = 1000;
/** Bounds the time that a slot from an untrusted backup can consume. */
const MAX_ITERATION_COUNT = 5_000_000;
const WRAPPED_KEY_HEADER = Uint8Array.of(1);

export const keySlotSchema = z.object({
  kdf: z.literal(KDF_NAME),
  iterationCount: z.int().min(MIN_ITERATION_COUNT).max(MAX_ITERATION_COUNT),
  saltHex: z.string().regex(/^[0-9a-f]{32}$/),
  /** The header (1 byte), nonce (12), encrypted key (32) and tag (16). */
  wrappedKeyHex: z.string().regex(/^[0-9a-f]{122}$/),
});

/** The vault key, encrypted with a key derived from a PIN or passphrase. */
export type KeySlot = z.infer<typeof keySlotSchema>;

async function deriveWrappingKey(
  crypto: Crypto,
  secret: string,
  { saltHex, iterationCount }: Pick<KeySlot, 'saltHex' | 'iterationCount'>,
): Promise<CryptoKey> {
  const secretBytes = stringToUint8Array(secret.normalize('NFKC'));
  return importAesKey(
    crypto,
    await derivePbkdf2Key(crypto, secretBytes, hexToUint8Array(saltHex), iterationCount),
  );
}

/** Wraps `vaultKey` with the NFKC form of `secret`. */
export async function createKeySlot(
  crypto: Crypto,
  vaultKey: Uint8Array,
  secret: string,
  iterationCount: number,
): Promise<KeySlot> {
  const saltHex = uint8ArrayToHex(generateRandomBytes(crypto, SALT_BYTE_COUNT));
  const wrappingKey = await deriveWrappingKey(crypto, secret, { saltHex, iterationCount });
  const wrappedKey = await encryptMessage(crypto, wrappingKey, WRAPPED_KEY_HEADER, vaultKey);
  return { kdf: KDF_NAME, iterationCount, saltHex, wrappedKeyHex: uint8ArrayToHex(wrappedKey) };
}

/** Returns the vault key, or `null` if `secret` is wrong or `slot` was modified. */
export async function openKeySlot(
  crypto: Crypto,
  slot: KeySlot,
  secret: string,
): Promise<Uint8Array | null> {
  const wrappingKey = await deriveWrappingKey(crypto, secret, slot);
  const wrappedKey = hexToUint8Array(slot.wrappedKeyHex);
  try {
    return await decryptMessage(crypto, wrappingKey, WRAPPED_KEY_HEADER, wrappedKey);
  } catch (error) {
    if (error instanceof DecryptionError) return null;
    throw error;
  }
}
