import type { Vault } from '../../vault/vault';
import { createPassphraseSlot } from '../passphrase';
import { deleteAccountSession, writeAccountSession, type AccountSession } from './account-session';
import { updateCloudState, writeCloudState, type CloudState } from './cloud-state';
import { readCloudStatus } from './cloud-status';
import type { Conflict } from './conflict';
import { createRetryingApi } from './retrying-api';
import { getSyncJob } from './sync-job';
import { clearBackupRequest } from './sync-run';

/** Runs `operation` while no sync is in progress, and then starts one without waiting for it. */
async function runBetweenSyncs(vault: Vault, operation: () => Promise<void>): Promise<void> {
  const { idle, resumeRuns } = getSyncJob(vault).suspendRuns();
  try {
    await idle;
    await operation();
  } finally {
    void resumeRuns();
  }
}

async function clearSession(vault: Vault): Promise<void> {
  await deleteAccountSession(vault.ports.secureStore);
  getSyncJob(vault).store.setState({ session: null, account: null, error: null });
}

/** Starts a backup that resumes after a lock, a restart or a lost connection. */
export function requestBackup(
  vault: Vault,
  session: AccountSession,
  getChanges?: (state: CloudState) => Partial<CloudState>,
): Promise<void> {
  return runBetweenSyncs(vault, async () => {
    const connectionType = await vault.ports.network.getConnectionType();
    getSyncJob(vault).store.setState({ isPaused: false });
    await updateCloudState(vault, session, (state) => ({
      requestedConnectionType: connectionType === 'cellular' ? 'cellular' : 'wifi',
      ...getChanges?.(state),
    }));
  });
}

/** Stops the backup in progress. Auto backup waits for the next change or unlock. */
export function stopBackup(vault: Vault, session: AccountSession): Promise<void> {
  return runBetweenSyncs(vault, () => {
    getSyncJob(vault).store.setState({ isPaused: true });
    return clearBackupRequest(vault, session);
  });
}

/** Sets or changes the passphrase. The cloud backup has the previous one until the backup finishes. */
export async function setCloudPassphrase(
  vault: Vault,
  session: AccountSession,
  passphrase: string,
): Promise<void> {
  const passphraseSlot = await createPassphraseSlot(vault, passphrase);
  const { changeCount } = await readCloudStatus(vault.database, session);
  await requestBackup(vault, session, ({ keyVersion }) => ({
    passphraseSlot,
    keyVersion: keyVersion + 1,
    // Choosing a passphrase is no consent to upload documents over a cellular connection.
    ...(changeCount > 0 && { requestedConnectionType: 'wifi' }),
  }));
}

/** Resolves a conflict by replacing the manifest that the user reviewed, and no later one. */
export function overwriteCloudBackup(
  vault: Vault,
  session: AccountSession,
  { manifestHash, laterPassphraseSlot }: Conflict,
): Promise<void> {
  return requestBackup(vault, session, ({ lastBackup, keyVersion, passphraseSlot }) => ({
    remoteManifestHash: manifestHash,
    replaceableManifestHash: manifestHash,
    // Another device's passphrase change must survive, unless this device has an unsent one.
    passphraseSlot:
      lastBackup?.keyVersion === keyVersion
        ? (laterPassphraseSlot ?? passphraseSlot)
        : passphraseSlot,
  }));
}

export function setAutoBackupEnabled(
  vault: Vault,
  session: AccountSession,
  isAutoBackupEnabled: boolean,
): Promise<void> {
  return runBetweenSyncs(vault, () => {
    getSyncJob(vault).store.setState({ isPaused: false });
    return updateCloudState(vault, session, () => ({ isAutoBackupEnabled }));
  });
}

export function startSession(vault: Vault, session: AccountSession): Promise<void> {
  return runBetweenSyncs(vault, async () => {
    await writeAccountSession(vault.ports.secureStore, session);
    getSyncJob(vault).store.setState({ session, account: null, error: null });
  });
}

/** Signs out on this device even if the server cannot be told. The token then expires by itself. */
export async function endSession(vault: Vault, session: AccountSession): Promise<void> {
  await runBetweenSyncs(vault, () => clearSession(vault));
  void createRetryingApi(vault.ports, session)
    .logOut()
    .catch(() => undefined);
}

/** Deletes the account and its backup from the server. The vault's documents are unchanged. */
export function deleteCloudAccount(vault: Vault, session: AccountSession): Promise<void> {
  return runBetweenSyncs(vault, async () => {
    await createRetryingApi(vault.ports, session).deleteAccount();
    await clearSession(vault);
    await vault.runTransaction((transaction) => writeCloudState(transaction, null));
  });
}
