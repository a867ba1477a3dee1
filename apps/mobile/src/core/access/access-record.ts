import pLimit from 'p-limit';
import { z } from 'zod';

import type { SecureStore } from '../ports/secure-store';
import { createJsonSchema } from '../vault/sql';
import { keySlotSchema } from './key-slot';
import { lockoutSchema, NO_LOCKOUT } from './lockout';

export const ACCESS_RECORD_KEY = 'paperlatch.access';
export const ACCESS_RECORD_VERSION = 1;
/** Replaces the record while an erase is in progress. */
const ERASE_TOMBSTONE = 'erasing';

export const MIN_PIN_LENGTH = 4;
export const MAX_PIN_LENGTH = 8;
export const AUTO_LOCK_DELAYS_SECONDS = [0, 60, 300, 900] as const;

export type AutoLockDelaySeconds = (typeof AUTO_LOCK_DELAYS_SECONDS)[number];

export const accessSettingsSchema = z.object({
  pinLength: z.int().min(MIN_PIN_LENGTH).max(MAX_PIN_LENGTH),
  lockout: lockoutSchema,
  lastPinEntryEpochMs: z.number(),
  isBiometricUnlockEnabled: z.boolean(),
  autoLockDelaySeconds: z.literal(AUTO_LOCK_DELAYS_SECONDS),
  isSwitcherPrivacyEnabled: z.boolean(),
});

const accessRecordSchema = accessSettingsSchema.extend({
  version: z.literal(ACCESS_RECORD_VERSION),
  vaultId: z.uuid(),
  directoryName: z.string().regex(/^[\w-]+$/),
  pinSlot: keySlotSchema,
});

const recordJsonSchema = createJsonSchema(accessRecordSchema);
const newerRecordJsonSchema = createJsonSchema(
  z.object({ version: z.int().gt(ACCESS_RECORD_VERSION) }),
);

/** The part of the record that screens need. It holds no key material. */
export type AccessSettings = z.infer<typeof accessSettingsSchema>;

/** One secure store entry, so that a single write switches the vault, its PIN and its lockout. */
export type AccessRecord = z.infer<typeof accessRecordSchema>;

export const DEFAULT_ACCESS_SETTINGS: AccessSettings = {
  pinLength: MIN_PIN_LENGTH,
  lockout: NO_LOCKOUT,
  lastPinEntryEpochMs: 0,
  isBiometricUnlockEnabled: false,
  autoLockDelaySeconds: 60,
  isSwitcherPrivacyEnabled: true,
};

type AccessEntry =
  | { readonly status: 'found'; readonly record: AccessRecord }
  | { readonly status: 'missing' | 'erasing' | 'malformed' | 'newerVersion' };

/** Serializes writes, so that no read-modify-write cycle overwrites another's change. */
const runExclusively = pLimit(1);

/** Rejects if the secure store cannot be read. */
export async function readAccessEntry(secureStore: SecureStore): Promise<AccessEntry> {
  const value = await secureStore.getItem(ACCESS_RECORD_KEY);
  if (value === null) return { status: 'missing' };
  if (value === ERASE_TOMBSTONE) return { status: 'erasing' };
  const record = recordJsonSchema.safeParse(value).data;
  if (record !== undefined) return { status: 'found', record };
  return { status: newerRecordJsonSchema.safeParse(value).success ? 'newerVersion' : 'malformed' };
}

export async function readAccessRecord(secureStore: SecureStore): Promise<AccessRecord> {
  const entry = await readAccessEntry(secureStore);
  if (entry.status !== 'found') {
    throw new Error(`The access entry's status must be found, got ${entry.status}`);
  }
  return entry.record;
}

export function writeAccessRecord(secureStore: SecureStore, record: AccessRecord): Promise<void> {
  return runExclusively(() => storeRecord(secureStore, record));
}

function storeRecord(secureStore: SecureStore, record: AccessRecord): Promise<void> {
  // A record that does not parse would make the vault unreachable, so it is never written.
  return secureStore.setItem(ACCESS_RECORD_KEY, JSON.stringify(accessRecordSchema.parse(record)));
}

/** Atomically merges the result of `getChanges` into the record, and returns the new record. */
export function updateAccessRecord(
  secureStore: SecureStore,
  getChanges: (record: AccessRecord) => Partial<AccessRecord>,
): Promise<AccessRecord> {
  return runExclusively(async () => {
    const record = await readAccessRecord(secureStore);
    const updatedRecord = { ...record, ...getChanges(record) };
    await storeRecord(secureStore, updatedRecord);
    return updatedRecord;
  });
}

/** Destroys the PIN slot and records the erase in one write. */
export function writeEraseTombstone(secureStore: SecureStore): Promise<void> {
  return runExclusively(() => secureStore.setItem(ACCESS_RECORD_KEY, ERASE_TOMBSTONE));
}
