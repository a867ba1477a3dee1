import { stringToUint8Array } from 'uint8array-extras';

import { KEY_BYTE_COUNT } from '../crypto/aes-gcm';
import type { Crypto } from '../ports/crypto';

type SubkeyPurpose = 'database' | 'blobs' | 'manifest';

/** Derives the 256-bit subkey for `purpose` from `vaultKey` with HKDF-SHA256. */
export async function deriveSubkey(
  crypto: Crypto,
  vaultKey: Uint8Array,
  purpose: SubkeyPurpose,
): Promise<Uint8Array> {
  const baseKey = await crypto.subtle.importKey('raw', vaultKey, { name: 'HKDF' }, false, [
    'deriveBits',
  ]);
  const subkey = await crypto.subtle.deriveBits(
    {
      name: 'HKDF',
      hash: 'SHA-256',
      salt: stringToUint8Array('paperlatch/v1'),
      info: stringToUint8Array(purpose),
    },
    baseKey,
    KEY_BYTE_COUNT * 8,
  );
  return new Uint8Array(subkey);
}
