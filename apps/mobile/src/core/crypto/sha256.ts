import { uint8ArrayToHex } from 'uint8array-extras';

import type { Crypto } from '../ports/crypto';

/** Returns the SHA-256 digest of `bytes` in lowercase hexadecimal. */
export async function computeSha256(crypto: Crypto, bytes: Uint8Array): Promise<string> {
  return uint8ArrayToHex(new Uint8Array(await crypto.subtle.digest('SHA-256', bytes)));
}
