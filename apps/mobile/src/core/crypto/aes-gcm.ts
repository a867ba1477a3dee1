import { concatUint8Arrays } from 'uint8array-extras';

import type { Crypto, CryptoKey } from '../ports/crypto';
import { generateRandomBytes } from './random';

export const KEY_BYTE_COUNT = 32;
const NONCE_BYTE_COUNT = 12;

/** The GCM tag does not match: the key is wrong or the message was modified. */
export class DecryptionError extends Error {
  override readonly name = 'DecryptionError';

  constructor(cause: unknown) {
    super('AES-GCM authentication failed', { cause });
  }
}

export function importAesKey(crypto: Crypto, keyBytes: Uint8Array): Promise<CryptoKey> {
  return crypto.subtle.importKey('raw', keyBytes, { name: 'AES-GCM' }, false, [
    'encrypt',
    'decrypt',
  ]);
}

/** Returns `header`, a random nonce, the ciphertext and the tag. `header` is the associated data. */
export async function encryptMessage(
  crypto: Crypto,
  key: CryptoKey,
  header: Uint8Array,
  plaintext: Uint8Array,
): Promise<Uint8Array> {
  const nonce = generateRandomBytes(crypto, NONCE_BYTE_COUNT);
  const ciphertext = await crypto.subtle.encrypt(
    { name: 'AES-GCM', iv: nonce, additionalData: header },
    key,
    plaintext,
  );
  return concatUint8Arrays([header, nonce, new Uint8Array(ciphertext)]);
}

/** Reverses `encryptMessage`. Throws `DecryptionError` unless `message` is authentic and has `header`. */
export async function decryptMessage(
  crypto: Crypto,
  key: CryptoKey,
  header: Uint8Array,
  message: Uint8Array,
): Promise<Uint8Array> {
  if (header.some((byte, index) => message[index] !== byte)) {
    throw new DecryptionError(new Error(`message does not start with header [${header.join()}]`));
  }
  const ciphertextOffset = header.length + NONCE_BYTE_COUNT;
  const nonce = message.subarray(header.length, ciphertextOffset);
  try {
    const plaintext = await crypto.subtle.decrypt(
      { name: 'AES-GCM', iv: nonce, additionalData: header },
      key,
      message.subarray(ciphertextOffset),
    );
    return new Uint8Array(plaintext);
  } catch (error) {
    throw new DecryptionError(error);
  }
}
