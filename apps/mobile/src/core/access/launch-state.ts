import type { Ports } from '../ports/platform';
import { readAccessEntry, updateAccessRecord, type AccessRecord } from './access-record';
import { deleteBiometricEntry } from './biometric-unlock';
import { completeErase } from './erase';
import type { LaunchState } from './lock-state';
import { rebaseLockout } from './lockout';
import { deleteStagingMarker, hasActivatedVaultFiles, hasVaultFiles } from './vault-directories';

/** Completes an interrupted activation, and stores the lockout's new origin after a reboot. */
async function repairActiveVault(ports: Ports, record: AccessRecord): Promise<void> {
  const { fileStore, secureStore, clock } = ports;
  await deleteStagingMarker(fileStore, record.directoryName);
  if (!record.isBiometricUnlockEnabled) await deleteBiometricEntry(secureStore);
  const lockout = rebaseLockout(record.lockout, clock.getElapsedMs());
  if (lockout !== record.lockout) await updateAccessRecord(secureStore, () => ({ lockout }));
}

/**
 * Completes any interrupted operation and returns the state in which the app starts. Rejects if
 * storage cannot be read, because that says nothing about whether a vault exists.
 */
export async function resolveLaunchState(ports: Ports): Promise<LaunchState> {
  const entry = await readAccessEntry(ports.secureStore);
  if (entry.status === 'newerVersion') return { status: 'recovery', reason: 'newerVersion' };
  if (entry.status === 'erasing') await completeErase(ports);
  if (
    entry.status === 'found' &&
    (await hasVaultFiles(ports.fileStore, entry.record.directoryName))
  ) {
    // The vault is usable without the repair, which the next launch repeats.
    await repairActiveVault(ports, entry.record).catch(() => undefined);
    return { status: 'locked', trigger: 'launch' };
  }
  return (await hasActivatedVaultFiles(ports.fileStore))
    ? { status: 'recovery', reason: 'missingKey' }
    : { status: 'setup' };
}
