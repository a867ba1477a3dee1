import type { FileStore } from '../ports/file-store';
import { getBlobPath, getBlobsDirectory } from '../vault/vault-paths';
import { readVerifiedCiphertext, type OpenedBackup } from './backup-reader';
import { assertFreeSpace } from './free-space';
import type { DocumentBlob } from './snapshot';
import { transferBlobs, type TransferOptions } from './transfer';

/** Deletes the files that `backup` does not list, and returns the names of the others. */
async function pruneStagedBlobs(
  fileStore: FileStore,
  directoryName: string,
  backup: OpenedBackup,
): Promise<Set<string>> {
  const blobsDirectory = getBlobsDirectory(directoryName);
  const requiredHashes = new Set(backup.blobs.map((blob) => blob.hash));
  const stagedHashes = new Set<string>();
  for (const shardName of await fileStore.listDirectory(blobsDirectory)) {
    for (const fileName of await fileStore.listDirectory(`${blobsDirectory}/${shardName}`)) {
      if (requiredHashes.has(fileName)) stagedHashes.add(fileName);
      else await fileStore.deletePath(`${blobsDirectory}/${shardName}/${fileName}`);
    }
  }
  return stagedHashes;
}

/**
 * Makes the staged directory hold exactly the backup's blobs, each verified. The files of an earlier
 * attempt are verified again, so an interrupted write needs no temporary name.
 */
export async function stageBlobs(
  fileStore: FileStore,
  directoryName: string,
  backup: OpenedBackup,
  options: TransferOptions,
): Promise<void> {
  const stagedHashes = await pruneStagedBlobs(fileStore, directoryName, backup);
  const missingObjects = backup.manifest.objects.filter(({ hash }) => !stagedHashes.has(hash));
  await assertFreeSpace(fileStore, missingObjects);

  async function isStagedBlobIntact({ kind, hash }: DocumentBlob): Promise<boolean> {
    const ciphertext = await fileStore.readFile(getBlobPath(directoryName, hash));
    if (ciphertext === null) return false;
    const [result] = await Promise.allSettled([backup.decryptObject(kind, hash, ciphertext)]);
    return result.status === 'fulfilled';
  }

  await transferBlobs(backup.blobs, { ...options, phase: 'restoring' }, async (blob) => {
    if (stagedHashes.has(blob.hash) && (await isStagedBlobIntact(blob))) return;
    const ciphertext = await readVerifiedCiphertext(backup, blob, options.signal);
    await fileStore.writeFile(getBlobPath(directoryName, blob.hash), ciphertext);
  });
}
