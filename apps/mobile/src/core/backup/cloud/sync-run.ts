import { hasErrorCode } from '../../ports/backup-api';
import type { ConnectionType } from '../../ports/network';
import type { Vault } from '../../vault/vault';
import { deleteAccountSession, readAccountSession, type AccountSession } from './account-session';
import { recordRemoteManifest, updateCloudState } from './cloud-state';
import { isBackupDue, readCloudStatus } from './cloud-status';
import { repairBlobs } from './repair-blobs';
import { createRetryingApi } from './retrying-api';
import type { SyncStore } from './sync-store';
import { uploadBackup } from './upload-backup';

interface RunContext {
  readonly vault: Vault;
  readonly store: SyncStore;
  readonly session: AccountSession;
  readonly signal: AbortSignal;
}

export function clearBackupRequest(vault: Vault, session: AccountSession): Promise<void> {
  return updateCloudState(vault, session, () => ({ requestedConnectionType: null }));
}

async function refreshAccount({ vault, store, session, signal }: RunContext): Promise<void> {
  const account = await createRetryingApi(vault.ports, session, signal).getAccount();
  await recordRemoteManifest(vault, session, account.manifestHash);
  // A successful read disproves only the errors that a read can have. Others stay until the next backup.
  const { error } = store.getState();
  const isResolved = hasErrorCode(
    error,
    'unreachable',
    'serverError',
    'forbidden',
    'notFound',
    'unexpectedResponse',
    'rateLimited',
  );
  store.setState({ account, error: isResolved ? null : error });
}

async function runBackup({ vault, store, session, signal }: RunContext): Promise<void> {
  store.setState({ isBackingUp: true, error: null });
  try {
    await uploadBackup(vault, session, {
      signal,
      onProgress: (progress) => store.setState({ progress }),
    });
    await clearBackupRequest(vault, session);
  } catch (error) {
    // Only an interrupted backup resumes by itself. A refused one waits for the user.
    const isInterrupted = signal.aborted || hasErrorCode(error, 'unreachable');
    if (!isInterrupted) await clearBackupRequest(vault, session);
    throw error;
  } finally {
    store.setState({ isBackingUp: false, progress: null });
  }
}

async function synchronizeAccount(
  context: RunContext,
  connectionType: ConnectionType,
): Promise<void> {
  const { vault, store, session, signal } = context;
  const status = await readCloudStatus(vault.database, session);
  const isDue = !store.getState().isPaused && isBackupDue(status, connectionType);
  const isRequested = isDue && status.requestedConnectionType !== null;
  // An unreachable server must not make the screen alternate between "Backing up" and "Offline".
  if (!isRequested || hasErrorCode(store.getState().error, 'unreachable'))
    await refreshAccount(context);
  if (!isDue) return;
  // Only a backup that the user started may keep an unattended phone from locking.
  if (isRequested) await vault.ports.wakeLock.runWithLock(() => runBackup(context));
  else await runBackup(context);
  await refreshAccount(context);
  // A repair reads the whole vault, which is too costly to follow every automatic backup.
  if (isRequested) await repairBlobs(vault, session, signal);
}

/** Backs up if a backup is due, and reads the account. Publishes the outcome in `store`. */
export async function runSync(vault: Vault, store: SyncStore, signal: AbortSignal): Promise<void> {
  const { network, secureStore } = vault.ports;
  try {
    const session = await readAccountSession(secureStore);
    const connectionType = await network.getConnectionType();
    store.setState({ session, isOffline: connectionType === 'offline' });
    if (session === null || connectionType === 'offline' || signal.aborted) return;
    await synchronizeAccount({ vault, store, session, signal }, connectionType);
  } catch (error) {
    if (signal.aborted) return;
    store.setState({ error, session: store.getState().session ?? null });
    if (hasErrorCode(error, 'invalidToken')) {
      // The status line reads the secure store again when `session` changes.
      await deleteAccountSession(secureStore);
      store.setState({ session: null, account: null });
    }
  }
}
