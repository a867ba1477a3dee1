import type { KeySlot } from '../../access/key-slot';
import { computeSha256 } from '../../crypto/sha256';
import { hasErrorCode, type AccountApi } from '../../ports/backup-api';
import type { Vault } from '../../vault/vault';
import { createEnvelope, type BackupContents } from '../backup-writer';
import { runConcurrently, type TransferOptions } from '../transfer';
import type { AccountSession } from './account-session';
import { recordRemoteManifest, updateCloudState } from './cloud-state';

export interface UploadContext extends TransferOptions {
  readonly vault: Vault;
  readonly session: AccountSession;
  readonly api: AccountApi;
}

interface CommitFields {
  readonly passphraseSlot: KeySlot;
  readonly keyVersion: number;
  readonly generation: number;
  /** The manifest to replace, or `null` if the account has none. */
  readonly expectedHash: string | null;
}

/** Uploads the snapshot and replaces the manifest. The server must already hold `contents.blobs`. */
export async function commitBackup(
  { vault, session, api }: UploadContext,
  contents: BackupContents,
  { passphraseSlot, keyVersion, generation, expectedHash }: CommitFields,
): Promise<void> {
  const { snapshot, revision, createdAt, damagedDocumentCount } = contents;
  await api.putObject(snapshot.hash, snapshot.bytes, 'snapshot');
  const envelopeBytes = await createEnvelope(vault, contents, { passphraseSlot, generation });
  const manifestHash = await computeSha256(vault.ports.crypto, envelopeBytes);
  await updateCloudState(vault, session, () => ({
    isCleanupPending: true,
    pendingBackup: {
      manifestHash,
      generation,
      revision,
      keyVersion,
      createdAt,
      damagedDocumentCount,
    },
  }));
  await api.putManifest(envelopeBytes, expectedHash);
  await recordRemoteManifest(vault, session, manifestHash);
}

/** Deletes the server's objects that neither its manifest nor `retainedHashes` lists. */
export async function deleteUnreferencedObjects(
  api: AccountApi,
  retainedHashes: ReadonlySet<string> = new Set(),
): Promise<void> {
  const hashes = (await api.listUnreferencedHashes()).filter((hash) => !retainedHashes.has(hash));
  await runConcurrently(hashes, (hash) =>
    api.deleteObject(hash).catch((error: unknown) => {
      // Another phone's manifest began to list the object after the listing.
      if (!hasErrorCode(error, 'objectReferenced')) throw error;
    }),
  );
}
