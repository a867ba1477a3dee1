import type { ConnectionType } from '../../ports/network';
import type { SqlReader } from '../../vault/sql';
import { countChangesSince } from '../change-log';
import type { AccountSession } from './account-session';
import { readCloudState, type CloudState } from './cloud-state';

export interface CloudStatus extends CloudState {
  /** The time of this vault's last backup, or `null` unless the server still holds that backup. */
  readonly lastBackupAt: number | null;
  /** The documents, folders and settings whose current state the server does not hold. */
  readonly changeCount: number;
  /** The documents of the stored backup from which a corrupt blob was omitted. */
  readonly damagedDocumentCount: number;
  /** The stored backup still opens with the previous passphrase. */
  readonly isPassphrasePending: boolean;
  /** Some of the server's objects are known to be corrupt. */
  readonly isCorrupt: boolean;
  /** The server holds the current state, intact and under the current passphrase. */
  readonly isBackedUp: boolean;
  /** The server holds a manifest that this vault did not write and that the user has not overruled. */
  readonly hasConflict: boolean;
}

export async function readCloudStatus(
  reader: SqlReader,
  session: AccountSession,
): Promise<CloudStatus> {
  const state = await readCloudState(reader, session);
  const { remoteManifestHash, lastBackup } = state;
  const storedBackup = lastBackup?.manifestHash === remoteManifestHash ? lastBackup : null;
  const changeCount = await countChangesSince(reader, storedBackup?.revision ?? 0);
  const isCorrupt = state.corruptHashes.length > 0;
  return {
    ...state,
    changeCount,
    isCorrupt,
    lastBackupAt: storedBackup?.createdAt ?? null,
    damagedDocumentCount: storedBackup?.damagedDocumentCount ?? 0,
    isPassphrasePending: storedBackup !== null && storedBackup.keyVersion !== state.keyVersion,
    isBackedUp: changeCount === 0 && !isCorrupt && storedBackup?.keyVersion === state.keyVersion,
    hasConflict:
      remoteManifestHash !== null &&
      storedBackup === null &&
      remoteManifestHash !== state.replaceableManifestHash,
  };
}

/** A backup that the user started resumes on Wi-Fi or on its own connection. Auto backup needs Wi-Fi. */
export function isBackupDue(status: CloudStatus, connectionType: ConnectionType): boolean {
  if (status.passphraseSlot === null || status.hasConflict) return false;
  if (connectionType !== 'wifi') return connectionType === status.requestedConnectionType;
  if (status.requestedConnectionType !== null) return true;
  return status.isAutoBackupEnabled && (!status.isBackedUp || status.isCleanupPending);
}
