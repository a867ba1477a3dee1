import { InvalidBackupError, type Envelope } from '@paperlatch/backup-protocol';

import { importAesKey } from '../crypto/aes-gcm';
import { computeSha256 } from '../crypto/sha256';
import type { Crypto } from '../ports/crypto';
import { createBlobCipher, type BlobKind } from '../vault/blob-format';
import type { BlobReference } from '../vault/blob-store';
import type { Transaction } from '../vault/sql';
import { deriveSubkey } from '../vault/vault-keys';
import { CorruptObjectsError } from './backup-errors';
import { decryptManifest, getPassphraseSlot, type BackupManifest } from './manifest';
import { openPassphraseSlot } from './passphrase';
import {
  countOwningDocuments,
  decodeSnapshot,
  listDocumentBlobs,
  type DocumentBlob,
  type Snapshot,
} from './snapshot';
import { decompressSnapshot } from './snapshot-compression';
import { transferBlobs, type TransferOptions } from './transfer';

/** A backup file or the cloud backup. Nothing in it is authenticated yet. */
export interface BackupSource {
  readonly kind: 'file' | 'cloud';
  readonly envelope: Envelope;
  readObject(object: BlobReference, signal?: AbortSignal): Promise<Uint8Array>;
  /** Records, in a vault restored from this source, that the source holds its current state. */
  recordAsLastBackup(transaction: Transaction, backup: OpenedBackup): Promise<void>;
}

/** A backup whose manifest and snapshot are authentic. */
export interface OpenedBackup {
  readonly source: BackupSource;
  readonly vaultKey: Uint8Array;
  readonly manifest: BackupManifest;
  readonly snapshot: Snapshot;
  /** The snapshot's blobs that the backup holds. */
  readonly blobs: readonly DocumentBlob[];
  /** The documents with a blob that was already corrupt when the backup was made. */
  readonly damagedDocumentCount: number;
  /** Returns the plaintext. Throws `InvalidBackupError` unless the hash and the GCM tag match. */
  decryptObject(kind: BlobKind, hash: string, ciphertext: Uint8Array): Promise<Uint8Array>;
}

export async function openBackupWithKey(
  crypto: Crypto,
  source: BackupSource,
  vaultKey: Uint8Array,
  signal?: AbortSignal,
): Promise<OpenedBackup> {
  const manifest = await decryptManifest(crypto, vaultKey, source.envelope);
  const blobKey = await importAesKey(crypto, await deriveSubkey(crypto, vaultKey, 'blobs'));
  const cipher = createBlobCipher(crypto, blobKey);

  const decryptObject: OpenedBackup['decryptObject'] = async (kind, hash, ciphertext) => {
    if ((await computeSha256(crypto, ciphertext)) !== hash) throw new CorruptObjectsError([hash]);
    return cipher.decryptBlob(kind, ciphertext).catch((error: unknown) => {
      throw new InvalidBackupError('corrupt', `Object ${hash} is not authentic`, error);
    });
  };

  const { snapshotHash } = manifest;
  const snapshotObject = manifest.objects.find((object) => object.hash === snapshotHash);
  if (snapshotObject === undefined) {
    throw new InvalidBackupError('corrupt', `objects must include snapshotHash ${snapshotHash}`);
  }
  const snapshotCiphertext = await source.readObject(snapshotObject, signal);
  const snapshot = decodeSnapshot(
    decompressSnapshot(await decryptObject('snapshot', snapshotHash, snapshotCiphertext)),
  );
  const listedHashes = new Set(manifest.objects.map((object) => object.hash));
  const referencedBlobs = listDocumentBlobs(snapshot);
  const omittedBlobs = referencedBlobs.filter((blob) => !listedHashes.has(blob.hash));
  return {
    source,
    vaultKey,
    manifest,
    snapshot,
    decryptObject,
    blobs: referencedBlobs.filter((blob) => listedHashes.has(blob.hash)),
    damagedDocumentCount: countOwningDocuments(omittedBlobs),
  };
}

/** Throws `IncorrectPassphraseError` or `InvalidBackupError`. */
export async function openBackup(
  crypto: Crypto,
  source: BackupSource,
  passphrase: string,
  signal?: AbortSignal,
): Promise<OpenedBackup> {
  const vaultKey = await openPassphraseSlot(crypto, getPassphraseSlot(source.envelope), passphrase);
  return openBackupWithKey(crypto, source, vaultKey, signal);
}

/** Reads the blob from the source, verifies it and returns its ciphertext. */
export async function readVerifiedCiphertext(
  backup: OpenedBackup,
  blob: DocumentBlob,
  signal?: AbortSignal,
): Promise<Uint8Array> {
  const ciphertext = await backup.source.readObject(blob, signal);
  await backup.decryptObject(blob.kind, blob.hash, ciphertext);
  return ciphertext;
}

/**
 * Reads and decrypts every object, and writes nothing. Throws `CorruptObjectsError` with every corrupt
 * object that it found, even if another error then ended the check.
 */
export async function verifyBackup(
  backup: OpenedBackup,
  options: TransferOptions = {},
): Promise<void> {
  const corruptHashes: string[] = [];
  const [result] = await Promise.allSettled([
    transferBlobs(backup.blobs, { ...options, phase: 'verifying' }, (blob) =>
      readVerifiedCiphertext(backup, blob, options.signal).catch((error: unknown) => {
        if (!(error instanceof CorruptObjectsError)) throw error;
        corruptHashes.push(blob.hash);
      }),
    ),
  ]);
  if (corruptHashes.length > 0) throw new CorruptObjectsError(corruptHashes);
  if (result.status === 'rejected') throw result.reason;
}
