import { MAX_OBJECT_COUNT } from '@paperlatch/backup-protocol';

import { computeSha256 } from '../crypto/sha256';
import { readDocumentCounts } from '../library/document-counts';
import type { BlobReference } from '../vault/blob-store';
import type { Vault } from '../vault/vault';
import { CorruptBlobError } from '../vault/vault-errors';
import { BackupTooLargeError } from './backup-errors';
import { readRevision } from './change-log';
import { encryptManifest, type BackupManifest } from './manifest';
import { countOwningDocuments, type DocumentBlob } from './snapshot';
import { compressSnapshot } from './snapshot-compression';
import { queryDocumentBlobs, querySnapshotBytes } from './snapshot-queries';
import { transferBlobs, type TransferOptions, type TransferPhase } from './transfer';

interface EncryptedSnapshot {
  readonly hash: string;
  readonly bytes: Uint8Array;
}

/** A consistent view of the vault at one revision. */
export interface BackupContents {
  readonly revision: number;
  readonly createdAt: number;
  readonly documentCount: number;
  readonly snapshot: EncryptedSnapshot;
  readonly blobs: readonly DocumentBlob[];
  /** The documents with a blob that is corrupt on this device, and is therefore not in `blobs`. */
  readonly damagedDocumentCount: number;
}

interface BackupDestination {
  readonly phase: TransferPhase;
  /** 1 writes the objects in the manifest's order. */
  readonly concurrency?: number;
  hasObject(hash: string): Promise<boolean>;
  writeObject(hash: string, bytes: Uint8Array): Promise<void>;
}

export async function encryptSnapshot(
  vault: Vault,
  snapshotBytes: Uint8Array,
): Promise<EncryptedSnapshot> {
  const compressedBytes = compressSnapshot(vault.ports.zlib, snapshotBytes);
  const bytes = await vault.blobs.cipher.encryptBlob('snapshot', compressedBytes);
  return { bytes, hash: await computeSha256(vault.ports.crypto, bytes) };
}

/** Runs `operation` on the vault's current contents, whose blobs outlive any concurrent deletion. */
export function runWithBackupContents<Result>(
  vault: Vault,
  operation: (contents: BackupContents) => Promise<Result>,
): Promise<Result> {
  return vault.blobs.runWithLease(async (lease) => {
    const { snapshotBytes, ...fields } = await vault.runTransaction(async (transaction) => {
      const blobs = await queryDocumentBlobs(transaction);
      if (blobs.length >= MAX_OBJECT_COUNT) {
        throw new BackupTooLargeError('objectCount', MAX_OBJECT_COUNT, blobs.length + 1);
      }
      lease.retainBlobs(blobs.map((blob) => blob.hash));
      return {
        blobs,
        revision: await readRevision(transaction),
        documentCount: (await readDocumentCounts(transaction)).documentCount,
        snapshotBytes: await querySnapshotBytes(transaction),
      };
    });
    return operation({
      ...fields,
      createdAt: vault.ports.clock.getEpochMs(),
      snapshot: await encryptSnapshot(vault, snapshotBytes),
      damagedDocumentCount: 0,
    });
  });
}

/** Returns the snapshot, and then each distinct blob. */
export function listObjects({ snapshot, blobs }: BackupContents): BlobReference[] {
  const distinctBlobs = new Map(blobs.map((blob) => [blob.hash, blob])).values();
  return [{ hash: snapshot.hash, byteCount: snapshot.bytes.length }, ...distinctBlobs];
}

export function createEnvelope(
  vault: Vault,
  contents: BackupContents,
  fields: Pick<BackupManifest, 'passphraseSlot' | 'generation'>,
): Promise<Uint8Array> {
  return encryptManifest(vault.ports.crypto, vault.getVaultKey(), {
    ...fields,
    vaultId: vault.id,
    // Setup and every restore choose a new random directory name.
    deviceId: vault.directoryName,
    createdAt: contents.createdAt,
    documentCount: contents.documentCount,
    snapshotHash: contents.snapshot.hash,
    objects: listObjects(contents),
  });
}

/** Returns `null` if the blob's file is missing or corrupt. */
export function readIntactCiphertext(vault: Vault, hash: string): Promise<Uint8Array | null> {
  return vault.blobs.readCiphertext(hash).catch((error: unknown) => {
    if (error instanceof CorruptBlobError) return null;
    throw error;
  });
}

/** Copies the blobs that `destination` lacks. Returns `contents` without those that are corrupt. */
export async function copyMissingBlobs(
  vault: Vault,
  contents: BackupContents,
  destination: BackupDestination,
  options: TransferOptions,
): Promise<BackupContents> {
  const { phase, concurrency } = destination;
  const corruptHashes = new Set<string>();
  await transferBlobs(contents.blobs, { ...options, phase, concurrency }, async ({ hash }) => {
    if (await destination.hasObject(hash)) return;
    const ciphertext = await readIntactCiphertext(vault, hash);
    if (ciphertext === null) corruptHashes.add(hash);
    else await destination.writeObject(hash, ciphertext);
  });
  const corruptBlobs = contents.blobs.filter((blob) => corruptHashes.has(blob.hash));
  return {
    ...contents,
    blobs: contents.blobs.filter((blob) => !corruptHashes.has(blob.hash)),
    damagedDocumentCount: contents.damagedDocumentCount + countOwningDocuments(corruptBlobs),
  };
}
