import type { FileStore } from '../ports/file-store';
import type { Ports } from '../ports/platform';
import {
  getBlobsDirectory,
  getDatabasePath,
  getVaultDirectory,
  VAULTS_DIRECTORY,
} from '../vault/vault-paths';
import { readAccessEntry } from './access-record';

/** The marker is an empty file in a directory that setup or restore has not activated yet. */
function getStagingMarkerPath(directoryName: string): string {
  return `${getVaultDirectory(directoryName)}/staging`;
}

async function isStaged(fileStore: FileStore, directoryName: string): Promise<boolean> {
  return (await fileStore.getFileByteCount(getStagingMarkerPath(directoryName))) !== null;
}

async function listInactiveDirectories({ fileStore, secureStore }: Ports): Promise<string[]> {
  const directoryNames = await fileStore.listDirectory(VAULTS_DIRECTORY);
  const entry = await readAccessEntry(secureStore);
  const activeName = entry.status === 'found' ? entry.record.directoryName : null;
  return directoryNames.filter((name) => name !== activeName);
}

export async function hasVaultFiles(fileStore: FileStore, directoryName: string): Promise<boolean> {
  return (
    (await fileStore.getFileByteCount(getDatabasePath(directoryName))) !== null ||
    (await fileStore.listDirectory(getBlobsDirectory(directoryName))).length > 0
  );
}

/** Returns `true` if any directory holds the files of a vault that is or was active. */
export async function hasActivatedVaultFiles(fileStore: FileStore): Promise<boolean> {
  for (const name of await fileStore.listDirectory(VAULTS_DIRECTORY)) {
    if (!(await isStaged(fileStore, name)) && (await hasVaultFiles(fileStore, name))) return true;
  }
  return false;
}

/** Returns the name of the directory of an unfinished setup or restore, or `null`. */
export async function findStagedDirectory(ports: Ports): Promise<string | null> {
  for (const name of await listInactiveDirectories(ports)) {
    if (await isStaged(ports.fileStore, name)) return name;
  }
  return null;
}

/** Deletes every staged directory except `retainedName`. The active directory is never deleted. */
export async function deleteStagedDirectories(ports: Ports, retainedName?: string): Promise<void> {
  const { fileStore } = ports;
  for (const name of await listInactiveDirectories(ports)) {
    if (name === retainedName || !(await isStaged(fileStore, name))) continue;
    // The marker is deleted last, so that an interruption leaves no vault files without it.
    await fileStore.deletePath(getDatabasePath(name));
    await fileStore.deletePath(getBlobsDirectory(name));
    await fileStore.deletePath(getVaultDirectory(name));
  }
}

/** Makes `directoryName` the only staged directory. Call it before writing any file there. */
export async function stageVaultDirectory(ports: Ports, directoryName: string): Promise<void> {
  await deleteStagedDirectories(ports, directoryName);
  await ports.fileStore.writeFile(getStagingMarkerPath(directoryName), new Uint8Array());
}

export function deleteStagingMarker(fileStore: FileStore, directoryName: string): Promise<void> {
  return fileStore.deletePath(getStagingMarkerPath(directoryName));
}

/** Returns the directories of the vaults that a restore has replaced. */
export async function listReplacedDirectories(ports: Ports): Promise<string[]> {
  const replacedNames: string[] = [];
  for (const name of await listInactiveDirectories(ports)) {
    if (!(await isStaged(ports.fileStore, name))) replacedNames.push(name);
  }
  return replacedNames;
}
