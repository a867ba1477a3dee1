import { z } from 'zod';

import { DecryptionError } from '../crypto/aes-gcm';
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
  /** Like `writeBlob`, for bytes that are already encrypted. Replaces a corrupt copy of the blob. */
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

interface ClosableBlobStore extends BlobStore {
  /** Resolves when the file writes that began before the lock have finished. */
  waitForPendingWrites(): Promise<unknown>;
}

/** Returns a cipher that releases `cipher`, and so its key, when `lockSignal` aborts. */
function createRevocableCipher(cipher: BlobCipher, lockSignal: AbortSignal): BlobCipher {
  let activeCipher: BlobCipher | null = cipher;
  lockSignal.addEventListener('abort', () => {
    activeCipher = null;
  });

  function getCipher(): BlobCipher {
    if (activeCipher === null) throw new VaultLockedError();
    return activeCipher;
  }

  return {
    encryptBlob: async (kind, plaintext) => getCipher().encryptBlob(kind, plaintext),
    decryptBlob: async (kind, ciphertext) => getCipher().decryptBlob(kind, ciphertext),
  };
}

export function createBlobStore(options: BlobStoreOptions): ClosableBlobStore {
  const { directoryName, database, lockSignal } = options;
  const { crypto, fileStore } = options.ports;
  const cipher = createRevocableCipher(options.cipher, lockSignal);
  const leasedHashSets = new Set<Set<string>>();
  const deletionCandidateSets = new Set<Set<string>>();
  const pendingWrites = new Set<Promise<void>>();

  function assertUnlocked(): void {
    if (lockSignal.aborted) throw new VaultLockedError();
  }

  function isLeased(hash: string): boolean {
    return [...leasedHashSets].some((leasedHashes) => leasedHashes.has(hash));
  }

  async function readIntactFile(hash: string): Promise<Uint8Array | null> {
    const bytes = await fileStore.readFile(getBlobPath(directoryName, hash));
    return bytes !== null && (await computeSha256(crypto, bytes)) === hash ? bytes : null;
  }

  async function readCiphertext(hash: string): Promise<Uint8Array> {
    assertUnlocked();
    const ciphertext = await readIntactFile(hash);
    if (ciphertext === null) throw new CorruptBlobError(hash);
    return ciphertext;
  }

  async function readBlob(kind: BlobKind, hash: string): Promise<Uint8Array> {
    const ciphertext = await readCiphertext(hash);
    const plaintext = await cipher.decryptBlob(kind, ciphertext).catch((error: unknown) => {
      throw error instanceof DecryptionError ? new CorruptBlobError(hash, error) : error;
    });
    assertUnlocked();
    return plaintext;
  }

  async function writeFileAtomically(path: string, bytes: Uint8Array): Promise<void> {
    assertUnlocked();
    const write = fileStore
      .writeFile(path + PARTIAL_BLOB_SUFFIX, bytes)
      .then(() => fileStore.renameFile(path + PARTIAL_BLOB_SUFFIX, path));
    pendingWrites.add(write);
    try {
      await write;
    } finally {
      pendingWrites.delete(write);
    }
  }

  function createLease(leasedHashes: Set<string>): BlobLease {
    function retainBlobs(hashes: readonly string[]): void {
      for (const hash of hashes) {
        leasedHashes.add(hash);
        for (const candidateHashes of deletionCandidateSets) candidateHashes.delete(hash);
      }
    }

    async function retainCiphertext(ciphertext: Uint8Array): Promise<BlobReference> {
      const hash = await computeSha256(crypto, ciphertext);
      retainBlobs([hash]);
      return { hash, byteCount: ciphertext.length };
    }

    return {
      retainBlobs,
      async writeBlob(kind, plaintext) {
        const ciphertext = await cipher.encryptBlob(kind, plaintext);
        const reference = await retainCiphertext(ciphertext);
        await writeFileAtomically(getBlobPath(directoryName, reference.hash), ciphertext);
        return reference;
      },
      async writeCiphertext(ciphertext) {
        assertUnlocked();
        const reference = await retainCiphertext(ciphertext);
        if ((await readIntactFile(reference.hash)) === null) {
          const path = getBlobPath(directoryName, reference.hash);
          await fileStore.deletePath(path);
          await writeFileAtomically(path, ciphertext);
        }
        return reference;
      },
    };
  }

  async function deleteUnreferencedBlobs(hashes: readonly string[]): Promise<void> {
    // A lease ends only after its rows are committed, so leases are checked before the rows. A lease
    // that begins later removes its blobs from the candidates.
    const candidateHashes = new Set(hashes.filter((hash) => !isLeased(hash)));
    if (candidateHashes.size === 0) return;
    deletionCandidateSets.add(candidateHashes);
    try {
      const unreferencedHashes = await database.queryValues(
        z.string(),
        `SELECT value FROM ${JSON_LIST_SQL}
         WHERE NOT EXISTS (SELECT 1 FROM page_blobs WHERE hash = value)`,
        [JSON.stringify([...candidateHashes])],
      );
      for (const hash of unreferencedHashes) {
        const path = getBlobPath(directoryName, hash);
        for (const deletedPath of [path, path + PARTIAL_BLOB_SUFFIX]) {
          if (candidateHashes.has(hash) && !lockSignal.aborted)
            await fileStore.deletePath(deletedPath);
        }
      }
    } catch {
      // The caller's operation has already succeeded or failed, and this must not change its result.
    } finally {
      deletionCandidateSets.delete(candidateHashes);
    }
  }

  return {
    cipher,
    readBlob,
    readCiphertext,
    deleteUnreferencedBlobs,
    waitForPendingWrites: () => Promise.allSettled(pendingWrites),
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
