import { z } from 'zod';

import { computeSha256 } from '../crypto/sha256';
import type { Ports } from '../ports/platform';
import type { BlobCipher, BlobKind } from './blob-format';
import { JSON_LIST_SQL, type SqlReader } from './sql';
import { CorruptBlobError, VaultLockedError } from './vault-errors';
import { getBlobPath } from './vault-paths';

export const PARTIAL_BLOB_SUFFIX = '.partial';

export interface BlobReference {
  /** The SHA-256 of the encrypted bytes. */
  readonly hash: string;
  /** The length of the encrypted bytes. */
  readonly byteCount: number;
}

/** Protects blobs from deletion while no database row references them. */
export interface BlobLease {
  /** Encrypts and durably stores `plaintext`, and adds the blob to the lease. */
  writeBlob(kind: BlobKind, plaintext: Uint8Array): Promise<BlobReference>;
  /** Durably stores bytes that are already encrypted, and adds the blob to the lease. */
  writeCiphertext(ciphertext: Uint8Array): Promise<BlobReference>;
  /** Adds existing blobs to the lease. */
  retainBlobs(hashes: readonly string[]): void;
}

export interface BlobStore {
  readonly cipher: BlobCipher;
  /** Returns the plaintext. Throws `CorruptBlobError` if the file is missing, modified or replaced. */
  readBlob(kind: BlobKind, hash: string): Promise<Uint8Array>;
  /** Returns the stored bytes. Throws `CorruptBlobError` unless they match `hash`. */
  readCiphertext(hash: string): Promise<Uint8Array>;
  /** Runs `operation` with a lease, then deletes the leased blobs that nothing references. */
  runWithLease<Result>(operation: (lease: BlobLease) => Promise<Result>): Promise<Result>;
  /**
   * Deletes those of `hashes` that no row and no lease references. Never rejects: garbage collection
   * deletes any remaining file after the next unlock.
   */
  deleteUnreferencedBlobs(hashes: readonly string[]): Promise<void>;
}

interface BlobStoreOptions {
  readonly ports: Pick<Ports, 'crypto' | 'fileStore'>;
  readonly directoryName: string;
  readonly cipher: BlobCipher;
  readonly database: SqlReader;
  readonly lockSignal: AbortSignal;
}

export function createBlobStore(options: BlobStoreOptions): BlobStore {
  const { directoryName, cipher, database, lockSignal } = options;
  const { crypto, fileStore } = options.ports;
  const leasedHashSets = new Set<Set<string>>();

  function assertUnlocked(): void {
    if (lockSignal.aborted) throw new VaultLockedError();
  }

  function isLeased(hash: string): boolean {
    return [...leasedHashSets].some((leasedHashes) => leasedHashes.has(hash));
  }

  async function readCiphertext(hash: string): Promise<Uint8Array> {
    assertUnlocked();
    const ciphertext = await fileStore.readFile(getBlobPath(directoryName, hash));
    if (ciphertext === null || (await computeSha256(crypto, ciphertext)) !== hash) {
      throw new CorruptBlobError(hash);
    }
    return ciphertext;
  }

  async function readBlob(kind: BlobKind, hash: string): Promise<Uint8Array> {
    const ciphertext = await readCiphertext(hash);
    const plaintext = await cipher.decryptBlob(kind, ciphertext).catch((error: unknown) => {
      throw new CorruptBlobError(hash, error);
    });
    assertUnlocked();
    return plaintext;
  }

  function createLease(leasedHashes: Set<string>): BlobLease {
    async function writeCiphertext(ciphertext: Uint8Array): Promise<BlobReference> {
      const hash = await computeSha256(crypto, ciphertext);
      assertUnlocked();
      leasedHashes.add(hash);
      const path = getBlobPath(directoryName, hash);
      await fileStore.writeFile(path + PARTIAL_BLOB_SUFFIX, ciphertext);
      await fileStore.renameFile(path + PARTIAL_BLOB_SUFFIX, path);
      return { hash, byteCount: ciphertext.length };
    }

    return {
      writeCiphertext,
      writeBlob: async (kind, plaintext) =>
        writeCiphertext(await cipher.encryptBlob(kind, plaintext)),
      retainBlobs(hashes) {
        for (const hash of hashes) leasedHashes.add(hash);
      },
    };
  }

  async function deleteUnreferencedBlobs(hashes: readonly string[]): Promise<void> {
    // A lease ends only after its rows are committed, so leases are checked before the rows. They are
    // checked again before each deletion, because a new lease can begin during the query.
    const candidateHashes = hashes.filter((hash) => !isLeased(hash));
    if (candidateHashes.length === 0) return;
    try {
      const unreferencedHashes = await database.queryValues(
        z.string(),
        `SELECT DISTINCT value FROM ${JSON_LIST_SQL}
         WHERE NOT EXISTS (SELECT 1 FROM page_blobs WHERE hash = value)`,
        [JSON.stringify(candidateHashes)],
      );
      for (const hash of unreferencedHashes) {
        if (isLeased(hash)) continue;
        const path = getBlobPath(directoryName, hash);
        await fileStore.deletePath(path);
        await fileStore.deletePath(path + PARTIAL_BLOB_SUFFIX);
      }
    } catch {
      // The caller's operation has already succeeded or failed, and this must not change its result.
    }
  }

  return {
    cipher,
    readBlob,
    readCiphertext,
    deleteUnreferencedBlobs,
    async runWithLease(operation) {
      const leasedHashes = new Set<string>();
      leasedHashSets.add(leasedHashes);
      try {
        return await operation(createLease(leasedHashes));
      } finally {
        leasedHashSets.delete(leasedHashes);
        await deleteUnreferencedBlobs([...leasedHashes]);
      }
    },
  };
}
