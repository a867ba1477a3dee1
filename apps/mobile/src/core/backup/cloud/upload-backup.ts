import { InvalidBackupError, parseEnvelope } from '@paperlatch/backup-protocol';
import pLimit from 'p-limit';

import { hasErrorCode } from '../../ports/backup-api';
import type { Vault } from '../../vault/vault';
import { copyMissingBlobs, runWithBackupContents } from '../backup-writer';
import { decryptManifest, type BackupManifest } from '../manifest';
import { TRANSFER_CONCURRENCY, type TransferOptions } from '../transfer';
import type { AccountSession } from './account-session';
import { recordRemoteManifest, updateCloudState } from './cloud-state';
import { readCloudStatus, type CloudStatus } from './cloud-status';
import { commitBackup, deleteUnreferencedObjects, type UploadContext } from './commit-backup';
import { prunePurgedDocuments } from './prune-backup';
import { createRetryingApi } from './retrying-api';

const MAX_ATTEMPT_COUNT = 3;
/** The blobs that are checked with HEAD and read ahead, so that no upload waits for either. */
const PREFETCH_COUNT = 2;

type UploadResult = 'backedUp' | 'conflict';

/** Returns `null` if the server has no manifest that this vault's key opens. */
async function readRemoteManifest({ vault, api }: UploadContext): Promise<BackupManifest | null> {
  const envelopeBytes = await api.getManifest();
  if (envelopeBytes === null) return null;
  try {
    const envelope = parseEnvelope(envelopeBytes);
    return await decryptManifest(vault.ports.crypto, vault.getVaultKey(), envelope);
  } catch (error) {
    if (error instanceof InvalidBackupError) return null;
    throw error;
  }
}

async function uploadChanges(
  context: UploadContext,
  status: CloudStatus,
  attemptNumber: number,
): Promise<void> {
  const { vault, session, api } = context;
  const { passphraseSlot, keyVersion, lastBackup, remoteManifestHash: expectedHash } = status;
  if (passphraseSlot === null) throw new Error('passphraseSlot must be set before a backup');
  const remoteManifest = await readRemoteManifest(context);
  // An intact server keeps every object that its manifest lists, so those need no request.
  const mayLackObjects = status.isCorrupt || attemptNumber > 1;
  const storedObjects = mayLackObjects ? [] : (remoteManifest?.objects ?? []);
  const storedHashes = new Set(storedObjects.map((object) => object.hash));
  const corruptHashes = new Set(status.corruptHashes);
  const generation = Math.max(remoteManifest?.generation ?? 0, lastBackup?.generation ?? 0) + 1;
  const limitUploads = pLimit(TRANSFER_CONCURRENCY);

  await runWithBackupContents(vault, async (contents) => {
    // The leftovers of interrupted backups count against the quota.
    await deleteUnreferencedObjects(api, new Set(contents.blobs.map((blob) => blob.hash)));
    const uploadedContents = await copyMissingBlobs(
      vault,
      contents,
      {
        phase: 'uploading',
        concurrency: TRANSFER_CONCURRENCY + PREFETCH_COUNT,
        hasObject: async (hash) =>
          !corruptHashes.has(hash) && (storedHashes.has(hash) || api.hasObject(hash)),
        writeObject: (hash, bytes) => limitUploads(() => api.putObject(hash, bytes, 'blob')),
      },
      context,
    );
    const fields = { passphraseSlot, keyVersion, generation, expectedHash };
    await commitBackup(context, uploadedContents, fields);
  });
  if (!status.isCorrupt) return;
  await updateCloudState(vault, session, (state) => ({
    corruptHashes: state.corruptHashes.filter((hash) => !corruptHashes.has(hash)),
  }));
}

async function attemptBackup(context: UploadContext, attemptNumber: number): Promise<UploadResult> {
  const { vault, session, api } = context;
  await recordRemoteManifest(vault, session, (await api.getAccount()).manifestHash);
  const status = await readCloudStatus(vault.database, session);
  if (status.hasConflict) return 'conflict';
  if (!status.isBackedUp) await uploadChanges(context, status, attemptNumber);
  await deleteUnreferencedObjects(api);
  await updateCloudState(vault, session, () => ({ isCleanupPending: false }));
  return 'backedUp';
}

/**
 * Makes the server hold the vault's current state, uploading only the missing objects. It never replaces
 * a conflicting manifest. After any failure the server's manifest still restores.
 */
export async function uploadBackup(
  vault: Vault,
  session: AccountSession,
  options: TransferOptions = {},
): Promise<UploadResult> {
  const api = createRetryingApi(vault.ports, session, options.signal);
  const context = { ...options, vault, session, api };
  for (let attemptNumber = 1; attemptNumber < MAX_ATTEMPT_COUNT; attemptNumber++) {
    try {
      return await attemptBackup(context, attemptNumber);
    } catch (error) {
      // After manifestChanged, the next attempt finds either a conflict or this vault's own manifest.
      const canRetry =
        hasErrorCode(error, 'manifestChanged', 'objectMissing') ||
        (hasErrorCode(error, 'quotaExceeded') && (await prunePurgedDocuments(context)));
      if (!canRetry) throw error;
    }
  }
  return attemptBackup(context, MAX_ATTEMPT_COUNT);
}
