import type { Crypto } from '../ports/crypto';
import { KEY_BYTE_COUNT } from './aes-gcm';

/** Derives 256 bits from `secret` with PBKDF2-HMAC-SHA512. */
export async function derivePbkdf2Key(
  crypto: Crypto,
  secret: Uint8Array,
  salt: Uint8Array,
  iterationCount: number,
): Promise<Uint8Array> {
  const baseKey = await crypto.subtle.importKey('raw', secret, { name: 'PBKDF2' }, false, [
    'deriveBits',
  ]);
  const derivedKey = await crypto.subtle.deriveBits(
    { name: 'PBKDF2', hash: 'SHA-512', salt, iterations: iterationCount },
    baseKey,
    KEY_BYTE_COUNT * 8,
  );
  return new Uint8Array(derivedKey);
}
