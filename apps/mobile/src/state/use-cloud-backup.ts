import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { getUnlockedVault } from '../core/access/lock-state';
import type { AccountSession } from '../core/backup/cloud/account-session';
import { recordCorruption } from '../core/backup/cloud/cloud-state';
import { readCloudStatus, type CloudStatus } from '../core/backup/cloud/cloud-status';
import { getSyncJob } from '../core/backup/cloud/sync-job';
import type { SyncState } from '../core/backup/cloud/sync-store';
import { hasErrorCode } from '../core/ports/backup-api';
import type { Vault } from '../core/vault/vault';
import { useLockStore } from './lock-store';
import { useVaultQuery } from './use-vault-query';
import { useVault } from './vault-context';

export function useSyncState(): SyncState {
  const { store } = getSyncJob(useVault());
  return useSyncExternalStore(store.subscribe, store.getState);
}

/** `true` while the device is offline or the server does not answer. */
export function useIsServerUnreachable(): boolean {
  const { isOffline, error } = useSyncState();
  return isOffline || hasErrorCode(error, 'unreachable');
}

/** The data is `null` while signed out. */
export function useCloudStatus(): UseQueryResult<CloudStatus | null> {
  const { session } = useSyncState();
  return useVaultQuery(['cloudStatus', session?.serverUrl, session?.accountId], async (vault) =>
    session ? readCloudStatus(vault.database, session) : null,
  );
}

/**
 * Returns a rejection handler for reads of `session`'s backup. It rethrows the error after recording
 * any corrupt objects in the unlocked vault, which then stops reporting that it is backed up.
 */
export function useCorruptionRecorder(
  session: AccountSession | null,
): (error: unknown) => Promise<never> {
  const vault = useLockStore(getUnlockedVault);
  return async (error) => {
    if (vault !== null && session !== null) await recordCorruption(vault, session, error);
    throw error;
  };
}

/** Suspends backups while the component is mounted, so that the cloud copy it reads does not change. */
export function useSyncSuspension(vault: Vault | null): void {
  useEffect(() => {
    if (vault === null) return undefined;
    const { resumeRuns } = getSyncJob(vault).suspendRuns();
    return () => void resumeRuns();
  }, [vault]);
}
