import { createDecipheriv, pbkdf2Sync, webcrypto } from 'node:crypto';

import { expect, test } from 'vitest';

import { createJsonSchema } from '../vault/sql';
import { createKeySlot, keySlotSchema, openKeySlot } from './key-slot';

const VAULT_KEY = Uint8Array.from({ length: 32 }, (_, index) => index);

function createSlot(secret = '1234') {
  return createKeySlot(webcrypto, VAULT_KEY, secret, 1000);
}

test('returns the vault key for the correct secret', async () => {
  expect(await openKeySlot(webcrypto, await createSlot(), '1234')).toEqual(VAULT_KEY);
});

test('returns null for a wrong secret', async () => {
  expect(await openKeySlot(webcrypto, await createSlot(), '1235')).toBeNull();
});

test('accepts another Unicode form of the same secret', async () => {
  const slot = await createSlot('caf\u00e9 \uff11');

  expect(await openKeySlot(webcrypto, slot, 'cafe\u0301 1')).toEqual(VAULT_KEY);
});

test('gives each slot its own salt', async () => {
  const [first, second] = await Promise.all([createSlot(), createSlot()]);

  expect(first.saltHex).not.toBe(second.saltHex);
});

test('writes the documented format', async () => {
  const slot = await createSlot();

  const message = Buffer.from(slot.wrappedKeyHex, 'hex');
  const key = pbkdf2Sync('1234', Buffer.from(slot.saltHex, 'hex'), 1000, 32, 'sha512');
  const decipher = createDecipheriv('aes-256-gcm', key, message.subarray(1, 13))
    .setAAD(Buffer.of(1))
    .setAuthTag(message.subarray(45));
  expect([...decipher.update(message.subarray(13, 45)), ...decipher.final()]).toEqual([
    ...VAULT_KEY,
  ]);
});

test.each([0x01, 0x20])('detects each byte of a stored slot XORed with %i', async (mask) => {
  const storedBytes = Buffer.from(JSON.stringify(await createSlot()));

  for (const changedIndex of storedBytes.keys()) {
    const bytes = storedBytes.map((byte, index) => (index === changedIndex ? byte ^ mask : byte));
    const slot = createJsonSchema(keySlotSchema).safeParse(Buffer.from(bytes).toString()).data;
    const vaultKey = slot === undefined ? null : await openKeySlot(webcrypto, slot, '1234');
    expect(vaultKey, `byte ${changedIndex}`).toBeNull();
  }
});

test.each([0, 999, 1000.5, 5_000_001])(
  'rejects an iteration count of %d',
  async (iterationCount) => {
    expect(keySlotSchema.safeParse({ ...(await createSlot()), iterationCount }).success).toBe(
      false,
    );
  },
);
