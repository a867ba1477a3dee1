import type { Ports } from '../ports/platform';
import { createVault, generateVaultCredentials, openVault } from '../vault/open-vault';
import type { Vault, VaultCredentials } from '../vault/vault';
import { ACCESS_RECORD_VERSION, writeAccessRecord, type AccessSettings } from './access-record';
import { deleteBiometricEntry } from './biometric-unlock';
import { createPinFields } from './pin';
import { deleteStagingMarker, stageVaultDirectory } from './vault-directories';

export type LockPreferences = Pick<
  AccessSettings,
  'autoLockDelaySeconds' | 'isSwitcherPrivacyEnabled'
>;

/** Creates an empty vault in a staged directory, and closes it. */
export async function stageEmptyVault(ports: Ports): Promise<VaultCredentials> {
  const credentials = generateVaultCredentials(ports.crypto);
  await stageVaultDirectory(ports, credentials.directoryName);
  const vault = await createVault(ports, credentials);
  await vault.close();
  return credentials;
}

/**
 * Opens a staged vault and makes it the active one, protected by `pin`, in one secure store write.
 * If this rejects, the previous vault and its PIN are unchanged.
 */
export async function activateVault(
  ports: Ports,
  credentials: VaultCredentials,
  pin: string,
  preferences: LockPreferences,
): Promise<Vault> {
  const { vaultId, directoryName, vaultKey } = credentials;
  const pinFields = await createPinFields(ports, vaultKey, pin);
  const vault = await openVault(ports, credentials);
  try {
    await writeAccessRecord(ports.secureStore, {
      ...preferences,
      ...pinFields,
      version: ACCESS_RECORD_VERSION,
      vaultId,
      directoryName,
      isBiometricUnlockEnabled: false,
    });
  } catch (error) {
    await vault.close();
    throw error;
  }
  // The next launch repeats both deletions.
  await Promise.allSettled([
    deleteStagingMarker(ports.fileStore, directoryName),
    deleteBiometricEntry(ports.secureStore),
  ]);
  return vault;
}
