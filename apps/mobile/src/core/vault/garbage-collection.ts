import { PARTIAL_BLOB_SUFFIX } from './blob-store';
import type { Vault } from './vault';
import { getBlobsDirectory } from './vault-paths';

/** Deletes the unreferenced blobs and partial files that an interrupted operation left behind. */
export async function collectGarbage(vault: Vault): Promise<void> {
  const { fileStore } = vault.ports;
  const blobsDirectory = getBlobsDirectory(vault.directoryName);
  for (const shardName of await fileStore.listDirectory(blobsDirectory)) {
    if (vault.lockSignal.aborted) return;
    const fileNames = await fileStore.listDirectory(`${blobsDirectory}/${shardName}`);
    const hashes = fileNames.map((fileName) => fileName.replace(PARTIAL_BLOB_SUFFIX, ''));
    await vault.blobs.deleteUnreferencedBlobs(hashes);
  }
}
