import { z } from 'zod';

import type { Ports } from '../ports/platform';
import type { Unsubscribe } from '../ports/subscription';
import { updateSearchIndex } from '../search/search-index';
import type { BlobCipher } from './blob-format';
import { createBlobStore, type BlobStore } from './blob-store';
import type { SerializedDatabase } from './serialized-database';
import type { SqlReader, Transaction } from './sql';
import { VaultLockedError } from './vault-errors';

/** What identifies and decrypts one vault. */
export interface VaultCredentials {
  readonly vaultId: string;
  readonly directoryName: string;
  readonly vaultKey: Uint8Array;
}

/** An unlocked vault. Core functions take it as their first argument. */
export interface Vault {
  readonly id: string;
  readonly directoryName: string;
  readonly ports: Ports;
  readonly database: SqlReader;
  readonly blobs: BlobStore;
  /** Aborts when the vault locks. A listener can still start one last transaction synchronously. */
  readonly lockSignal: AbortSignal;
  /** Returns a copy of the vault key. Throws `VaultLockedError` after `close`. */
  getVaultKey(): Uint8Array;
  /**
   * Runs `operation` atomically, updates the search index in the same transaction, and then deletes the
   * blobs that it dereferenced. `operation` must query through `transaction`, never through `database`,
   * and must not await the network, OCR or a prompt.
   */
  runTransaction<Result>(operation: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  /** Calls `listener` after each committed transaction, until the vault locks. */
  subscribeToCommits(listener: () => void): Unsubscribe;
  /** Aborts `lockSignal`, finishes the pending transactions and file writes, and closes the database. */
  close(): Promise<void>;
}

export function assembleVault(
  ports: Ports,
  credentials: VaultCredentials,
  database: SerializedDatabase,
  cipher: BlobCipher,
): Vault {
  const { vaultId, directoryName } = credentials;
  const vaultKey = Uint8Array.from(credentials.vaultKey);
  const lockController = new AbortController();
  const lockSignal = lockController.signal;
  const commitListeners = new Set<() => void>();
  const blobs = createBlobStore({ ports, directoryName, cipher, database, lockSignal });

  return {
    id: vaultId,
    directoryName,
    ports,
    database,
    blobs,
    lockSignal,
    getVaultKey() {
      if (lockSignal.aborted) throw new VaultLockedError();
      return Uint8Array.from(vaultKey);
    },
    async runTransaction(operation) {
      const { result, dereferencedHashes } = await database.runTransaction(async (transaction) => {
        const operationResult = await operation(transaction);
        await updateSearchIndex(transaction);
        return {
          result: operationResult,
          dereferencedHashes: await transaction.queryValues(
            z.string(),
            'DELETE FROM dereferenced_blobs RETURNING hash',
          ),
        };
      });
      for (const listener of commitListeners) listener();
      await blobs.deleteUnreferencedBlobs(dereferencedHashes);
      return result;
    },
    subscribeToCommits(listener) {
      commitListeners.add(listener);
      return () => commitListeners.delete(listener);
    },
    async close() {
      commitListeners.clear();
      lockController.abort();
      vaultKey.fill(0);
      await Promise.all([database.close(), blobs.waitForPendingWrites()]);
    },
  };
}
