import { randomBytes, scrypt, timingSafeEqual, type ScryptOptions } from 'node:crypto';

/** One of OWASP's equivalent scrypt settings. It needs 32 MiB per hash. */
const SCRYPT_COST = { N: 2 ** 15, r: 8, p: 3 };
const MAX_MEMORY_BYTE_COUNT = 256 * 1024 * 1024;
const SALT_BYTE_COUNT = 16;
const KEY_BYTE_COUNT = 32;

function deriveKey(secret: string, salt: Buffer, cost: ScryptOptions): Promise<Buffer> {
  return new Promise((resolve, reject) => {
    scrypt(secret, salt, KEY_BYTE_COUNT, { ...cost, maxmem: MAX_MEMORY_BYTE_COUNT }, (error, key) =>
      error === null ? resolve(key) : reject(error),
    );
  });
}

/** Returns `scrypt$N$r$p$salt$key`. The stored cost lets a later release raise it. */
export async function hashSecret(secret: string): Promise<string> {
  const salt = randomBytes(SALT_BYTE_COUNT);
  const key = await deriveKey(secret, salt, SCRYPT_COST);
  const { N, r, p } = SCRYPT_COST;
  return ['scrypt', N, r, p, salt.toString('base64'), key.toString('base64')].join('$');
}

export async function verifySecret(secret: string, secretHash: string): Promise<boolean> {
  const [, N, r, p, salt = '', expectedKey = ''] = secretHash.split('$');
  const cost = { N: Number(N), r: Number(r), p: Number(p) };
  const key = await deriveKey(secret, Buffer.from(salt, 'base64'), cost);
  return timingSafeEqual(key, Buffer.from(expectedKey, 'base64'));
}
