import { z } from 'zod';

import { openBackupWithKey } from '../backup-reader';
import { encryptSnapshot } from '../backup-writer';
import { encodeSnapshot } from '../snapshot';
import { openCloudSource } from './cloud-source';
import { readCloudStatus } from './cloud-status';
import { commitBackup, type UploadContext } from './commit-backup';

/**
 * Removes from the cloud backup the documents that were purged from this vault, and changes nothing
 * else. That frees quota before new pages are uploaded. Returns `false` if there is nothing to remove.
 */
export async function prunePurgedDocuments(context: UploadContext): Promise<boolean> {
  const { vault, session, signal } = context;
  const { lastBackup, lastBackupAt } = await readCloudStatus(vault.database, session);
  if (lastBackup === null || lastBackupAt === null) return false;

  const source = await openCloudSource(vault.ports, session, signal);
  if (source.manifestHash !== lastBackup.manifestHash) return false;
  const backup = await openBackupWithKey(vault.ports.crypto, source, vault.getVaultKey(), signal);
  const localIds = new Set(
    await vault.database.queryValues(z.string(), 'SELECT id FROM documents'),
  );
  const documents = backup.snapshot.documents.filter((document) => localIds.has(document.id));
  if (documents.length === backup.snapshot.documents.length) return false;

  const contents = {
    revision: lastBackup.revision,
    createdAt: lastBackup.createdAt,
    damagedDocumentCount: lastBackup.damagedDocumentCount,
    documentCount: documents.filter((document) => document.deletedAt === null).length,
    blobs: backup.blobs.filter((blob) => localIds.has(blob.documentId)),
    snapshot: await encryptSnapshot(vault, encodeSnapshot({ ...backup.snapshot, documents })),
  };
  await commitBackup(context, contents, {
    passphraseSlot: backup.manifest.passphraseSlot,
    keyVersion: lastBackup.keyVersion,
    generation: lastBackup.generation + 1,
    expectedHash: lastBackup.manifestHash,
  });
  return true;
}
