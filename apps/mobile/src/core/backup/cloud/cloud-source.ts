import { InvalidBackupError, parseEnvelope } from '@paperlatch/backup-protocol';

import { computeSha256 } from '../../crypto/sha256';
import { BackupApiError, hasErrorCode } from '../../ports/backup-api';
import type { Ports } from '../../ports/platform';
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

/** Downloads the account's envelope. Throws `NoCloudBackupError` or `InvalidBackupError`. */
export async function openCloudSource(
  ports: Ports,
  session: AccountSession,
  signal?: AbortSignal,
): Promise<CloudSource> {
  const envelopeBytes = await createRetryingApi(ports, session, signal).getManifest();
  if (envelopeBytes === null) throw new NoCloudBackupError();
  const manifestHash = await computeSha256(ports.crypto, envelopeBytes);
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
        // Another phone's backup deletes the objects that it no longer lists.
        const account = await createRetryingApi(ports, session, readSignal).getAccount();
        if (account.manifestHash !== manifestHash) throw new BackupApiError('manifestChanged');
        throw new InvalidBackupError('corrupt', `The server has no object ${hash}`, error);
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
