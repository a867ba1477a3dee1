/** The directory that holds one subdirectory per vault. */
export const VAULTS_DIRECTORY = 'vaults';

/** Blobs are sharded into subdirectories by this many leading digits of their hash. */
const SHARD_NAME_LENGTH = 2;

export function getVaultDirectory(directoryName: string): string {
  return `${VAULTS_DIRECTORY}/${directoryName}`;
}

export function getDatabasePath(directoryName: string): string {
  return `${getVaultDirectory(directoryName)}/vault.db`;
}

export function getBlobsDirectory(directoryName: string): string {
  return `${getVaultDirectory(directoryName)}/blobs`;
}

export function getBlobPath(directoryName: string, hash: string): string {
  return `${getBlobsDirectory(directoryName)}/${hash.slice(0, SHARD_NAME_LENGTH)}/${hash}`;
}
