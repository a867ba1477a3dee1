import { parseEnvelope, type Credentials, type ObjectRole } from '@paperlatch/backup-protocol';

import { BackupApiError } from '../../src/core/ports/backup-api';

/** One account of the fake server. It is plain data, so that the preview can store it. */
export interface FakeBackupAccount {
  readonly id: string;
  readonly email: string;
  readonly loginSecret: string;
  readonly tokens: Set<string>;
  readonly objects: Map<string, Uint8Array>;
  manifest: { hash: string; bytes: Uint8Array; objectHashes: Set<string> } | null;
}

interface HashedBytes {
  readonly hash: string;
  readonly bytes: Uint8Array;
}

export function createFakeBackupAccount(id: string, credentials: Credentials): FakeBackupAccount {
  return { ...credentials, id, tokens: new Set(), objects: new Map(), manifest: null };
}

/** Sums the sizes of `hashes`, by default of every object. */
export function countObjectBytes(
  account: FakeBackupAccount,
  hashes: Iterable<string> = account.objects.keys(),
): number {
  return [...hashes].reduce((sum, hash) => sum + (account.objects.get(hash)?.length ?? 0), 0);
}

export function isObjectReferenced(account: FakeBackupAccount, hash: string): boolean {
  return account.manifest?.objectHashes.has(hash) ?? false;
}

function getMaxBackupByteCount(account: FakeBackupAccount, quotaByteCount: number): number {
  return Math.max(quotaByteCount, countObjectBytes(account, account.manifest?.objectHashes ?? []));
}

export function storeObject(
  account: FakeBackupAccount,
  { hash, bytes, role }: HashedBytes & { readonly role: ObjectRole },
  quotaByteCount: number,
): void {
  const usedByteCount = countObjectBytes(account);
  const isAdmitted =
    account.objects.has(hash) ||
    usedByteCount + bytes.length <= quotaByteCount ||
    (role === 'snapshot' && usedByteCount <= getMaxBackupByteCount(account, quotaByteCount));
  if (!isAdmitted) throw new BackupApiError('quotaExceeded');
  account.objects.set(hash, new Uint8Array(bytes));
}

function listObjectHashes(envelopeBytes: Uint8Array): string[] {
  try {
    return parseEnvelope(envelopeBytes).header.objectHashes;
  } catch (error) {
    throw new BackupApiError('invalidRequest', error);
  }
}

export function replaceManifest(
  account: FakeBackupAccount,
  { hash, bytes, expectedHash }: HashedBytes & { readonly expectedHash: string | null },
  quotaByteCount: number,
): void {
  const objectHashes = new Set(listObjectHashes(bytes));
  if ((account.manifest?.hash ?? null) !== expectedHash)
    throw new BackupApiError('manifestChanged');
  if ([...objectHashes].some((objectHash) => !account.objects.has(objectHash))) {
    throw new BackupApiError('objectMissing');
  }
  if (countObjectBytes(account, objectHashes) > getMaxBackupByteCount(account, quotaByteCount)) {
    throw new BackupApiError('quotaExceeded');
  }
  account.manifest = { hash, bytes: new Uint8Array(bytes), objectHashes };
}
