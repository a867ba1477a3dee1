import { encodeUint32, InvalidBackupError } from '@paperlatch/backup-protocol';
import { DateTime } from 'luxon';

import type { KeySlot } from '../../access/key-slot';
import { generateId } from '../../crypto/random';
import type { Clock } from '../../ports/clock';
import type { PickedDirectory } from '../../ports/file-picker';
import type { ReadableFile } from '../../ports/temporary-file-store';
import { writeSetting } from '../../vault/settings';
import type { Vault } from '../../vault/vault';
import { assertNotAborted, FileVerificationError } from '../backup-errors';
import { openBackupWithKey, verifyBackup } from '../backup-reader';
import {
  copyMissingBlobs,
  createEnvelope,
  listObjects,
  runWithBackupContents,
  type BackupContents,
} from '../backup-writer';
import { assertFreeSpace } from '../free-space';
import { createPassphraseSlot } from '../passphrase';
import type { TransferOptions } from '../transfer';
import { LAST_FILE_BACKUP_SETTING } from './file-backup-record';
import { openFileSource } from './file-source';

export interface SavedBackupFile {
  readonly fileName: string;
  readonly byteCount: number;
  readonly documentCount: number;
  readonly damagedDocumentCount: number;
}

interface FileTarget {
  readonly temporaryPath: string;
  readonly passphraseSlot: KeySlot;
}

function getFileName(clock: Clock): string {
  const now = DateTime.fromMillis(clock.getEpochMs(), {
    zone: clock.getTimeZone(),
    locale: 'en-US',
  });
  return `Paperlatch backup ${now.toFormat('yyyy-LL-dd HHmm')}.paperlatch`;
}

/** Returns the contents that were written. The file is valid only if no blob was omitted. */
async function writeEnvelopeAndObjects(
  vault: Vault,
  contents: BackupContents,
  { temporaryPath, passphraseSlot }: FileTarget,
  options: TransferOptions,
): Promise<BackupContents> {
  const writer = await vault.ports.temporaryFileStore.createFile(temporaryPath);
  async function writeObject(_hash: string, bytes: Uint8Array): Promise<void> {
    await writer.appendBytes(encodeUint32(bytes.length));
    await writer.appendBytes(bytes);
  }
  try {
    await writer.appendBytes(
      await createEnvelope(vault, contents, { passphraseSlot, generation: 0 }),
    );
    await writeObject(contents.snapshot.hash, contents.snapshot.bytes);
    return await copyMissingBlobs(
      vault,
      contents,
      { phase: 'writing', concurrency: 1, hasObject: async () => false, writeObject },
      options,
    );
  } finally {
    await writer.close();
  }
}

/** The envelope precedes the objects, so finding a corrupt blob means writing the file again. */
async function writeTemporaryFile(
  vault: Vault,
  contents: BackupContents,
  target: FileTarget,
  options: TransferOptions,
): Promise<BackupContents> {
  const writtenContents = await writeEnvelopeAndObjects(vault, contents, target, options);
  if (writtenContents.blobs.length === contents.blobs.length) return writtenContents;
  await vault.ports.temporaryFileStore.deletePath(target.temporaryPath);
  return writeTemporaryFile(vault, writtenContents, target, options);
}

async function verifyFile(
  vault: Vault,
  file: ReadableFile,
  options: TransferOptions,
): Promise<void> {
  try {
    const source = await openFileSource(file);
    const backup = await openBackupWithKey(vault.ports.crypto, source, vault.getVaultKey());
    await verifyBackup(backup, options);
  } catch (error) {
    throw error instanceof InvalidBackupError ? new FileVerificationError(error) : error;
  }
}

/** Streams the vault into one encrypted file in `directory`, and verifies that copy. */
export async function saveBackupFile(
  vault: Vault,
  directory: PickedDirectory,
  passphrase: string,
  options: TransferOptions = {},
): Promise<SavedBackupFile> {
  const { clock, crypto, fileStore, temporaryFileStore } = vault.ports;
  const temporaryDirectory = `backups/${generateId(crypto)}`;
  const target = {
    temporaryPath: `${temporaryDirectory}/${getFileName(clock)}`,
    passphraseSlot: await createPassphraseSlot(vault, passphrase),
  };
  try {
    const { createdAt, revision, documentCount, damagedDocumentCount } =
      await runWithBackupContents(vault, async (contents) => {
        await assertFreeSpace(fileStore, listObjects(contents));
        return writeTemporaryFile(vault, contents, target, options);
      });
    assertNotAborted(options.signal);
    const file = await directory.copyFile(target.temporaryPath);
    await verifyFile(vault, file, options);
    await vault.runTransaction((transaction) =>
      writeSetting(transaction, LAST_FILE_BACKUP_SETTING, { createdAt, revision }),
    );
    return { fileName: file.name, byteCount: file.byteCount, documentCount, damagedDocumentCount };
  } finally {
    // The next launch deletes every temporary file, so a failure here must not change the result.
    await temporaryFileStore.deletePath(temporaryDirectory).catch(() => undefined);
  }
}
