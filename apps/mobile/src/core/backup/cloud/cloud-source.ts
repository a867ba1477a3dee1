import { parseEnvelope } from '@paperlatch/backup-protocol';

import { computeSha256 } from '../../crypto/sha256';
import { BackupApiError, hasErrorCode, type AccountApi } from '../../ports/backup-api';
import type { Ports } from '../../ports/platform';
import { CorruptObjectsError } from '../backup-errors';
import type { BackupSource } from '../backup-reader';
import { readRevision } from '../change-log';
import type { AccountSession } from './account-session';
import { readCloudState, writeCloudState } from './cloud-state';
import { createRetryingApi, sendWithRetries } from './retrying-api';

export class NoCloudBackupError extends Error {
  override readonly name = 'NoCloudBackupError';

  constructor() {
    super('The account has no manifest');
  }
}

interface CloudSource extends BackupSource {
  readonly manifestHash: string;
}

/** Another phone's backup replaces the envelope and deletes objects, which must not look like corruption. */
async function assertManifestIsCurrent(api: AccountApi, manifestHash: string): Promise<void> {
  const account = await api.getAccount();
  if (account.manifestHash !== manifestHash) throw new BackupApiError('manifestChanged');
}

/** Downloads the account's envelope. Throws `NoCloudBackupError` or `InvalidBackupError`. */
export async function openCloudSource(
  ports: Ports,
  session: AccountSession,
  signal?: AbortSignal,
): Promise<CloudSource> {
  const accountApi = createRetryingApi(ports, session, signal);
  const { manifestHash } = await accountApi.getAccount();
  const envelopeBytes = await accountApi.getManifest();
  if (manifestHash === null || envelopeBytes === null) throw new NoCloudBackupError();
  if ((await computeSha256(ports.crypto, envelopeBytes)) !== manifestHash) {
    await assertManifestIsCurrent(accountApi, manifestHash);
    throw new CorruptObjectsError([manifestHash]);
  }
  return {
    kind: 'cloud',
    manifestHash,
    envelope: parseEnvelope(envelopeBytes),
    async readObject({ hash, byteCount }, readSignal) {
      const options = {
        serverUrl: session.serverUrl,
        signal: readSignal,
        bodyByteCount: byteCount,
      };
      try {
        return await sendWithRetries(ports, options, (api) =>
          api.getAccountApi(session.token).getObject(hash),
        );
      } catch (error) {
        if (!hasErrorCode(error, 'notFound')) throw error;
        await assertManifestIsCurrent(createRetryingApi(ports, session, readSignal), manifestHash);
        throw new CorruptObjectsError([hash]);
      }
    },
    async recordAsLastBackup(transaction, { manifest, damagedDocumentCount }) {
      const state = await readCloudState(transaction, session);
      await writeCloudState(transaction, {
        ...state,
        passphraseSlot: manifest.passphraseSlot,
        remoteManifestHash: manifestHash,
        lastBackup: {
          manifestHash,
          damagedDocumentCount,
          generation: manifest.generation,
          createdAt: manifest.createdAt,
          keyVersion: state.keyVersion,
          revision: await readRevision(transaction),
        },
      });
    },
  };
}
