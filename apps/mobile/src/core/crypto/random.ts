import { v4 as createUuid } from 'uuid';

import type { Crypto } from '../ports/crypto';

const UUID_BYTE_COUNT = 16;

export function generateRandomBytes(crypto: Crypto, byteCount: number): Uint8Array {
  const bytes = new Uint8Array(byteCount);
  crypto.getRandomValues(bytes);
  return bytes;
}

export function generateId(crypto: Crypto): string {
  return createUuid({ random: generateRandomBytes(crypto, UUID_BYTE_COUNT) });
}
