import type { Ports } from '../src/core/ports/platform';
import { createVault, generateVaultCredentials, openVault } from '../src/core/vault/open-vault';
import type { Vault } from '../src/core/vault/vault';
import { getBlobsDirectory } from '../src/core/vault/vault-paths';

/** Creates an empty, unlocked vault without the cost of a PIN slot. */
export function createTestVault(ports: Ports): Promise<Vault> {
  return createVault(ports, generateVaultCredentials(ports.crypto));
}

/** Closes `vault` and opens its files again, as a lock and an unlock do. */
export async function reopenVault(vault: Vault, ports: Ports = vault.ports): Promise<Vault> {
  const credentials = {
    vaultId: vault.id,
    directoryName: vault.directoryName,
    vaultKey: vault.getVaultKey(),
  };
  await vault.close();
  return openVault(ports, credentials);
}

/** Returns the sorted names of the files in the vault's blob directory. */
export async function listBlobFileNames(vault: Vault): Promise<string[]> {
  const { fileStore } = vault.ports;
  const blobsDirectory = getBlobsDirectory(vault.directoryName);
  const shardNames = await fileStore.listDirectory(blobsDirectory);
  const fileNames = await Promise.all(
    shardNames.map((name) => fileStore.listDirectory(`${blobsDirectory}/${name}`)),
  );
  return fileNames.flat().sort();
}
