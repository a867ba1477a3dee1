import {
  encodeUint32,
  getEnvelopeByteCount,
  InvalidBackupError,
} from '@paperlatch/backup-protocol';
import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';

import {
  createCloudDevice,
  listTitles,
  restoreVault,
  TEST_PASSPHRASE,
} from '../../../../test/backup-devices';
import { createMemoryFile } from '../../../../test/fakes/memory-file';
import { createFastKdfPorts } from '../../../../test/test-access';
import { addTestDocument } from '../../../../test/test-documents';
import { getBlobPath } from '../../vault/vault-paths';
import {
  FileVerificationError,
  IncorrectPassphraseError,
  InsufficientSpaceError,
  TransferAbortedError,
} from '../backup-errors';
import { openBackup, openBackupWithKey, verifyBackup } from '../backup-reader';
import { readBackupSummary } from '../backup-summary';
import { queryDocumentBlobs } from '../snapshot-queries';
import { openFileSource } from './file-source';
import { saveBackupFile } from './save-backup-file';

async function saveFile({ ports, vault }, options) {
  return saveBackupFile(vault, await ports.filePicker.pickDirectory(), TEST_PASSPHRASE, options);
}

function openBytes(bytes) {
  return openFileSource(createMemoryFile('backup.paperlatch', bytes));
}

async function verifyBytes({ ports, vault }, bytes) {
  await verifyBackup(
    await openBackupWithKey(ports.crypto, await openBytes(bytes), vault.getVaultKey()),
  );
}

describe('a saved file', () => {
  let device;
  let fileBytes;

  beforeAll(async () => {
    device = await createCloudDevice(['Lease', 'Passport']);
    await saveFile(device);
    fileBytes = device.ports.filePicker.savedFiles[0].bytes;
  });

  test('restores on another device', async () => {
    const vault = await restoreVault(await createFastKdfPorts(), await openBytes(fileBytes));
    expect(await listTitles(vault)).toEqual(['Lease', 'Passport']);
    expect(await readBackupSummary(vault)).toMatchObject({ status: 'fileSaved' });
  });

  test('is named after the local time', () => {
    expect(device.ports.filePicker.savedFiles[0].name).toBe(
      'Paperlatch backup 2027-01-10 0941.paperlatch',
    );
  });

  test('leaves no temporary file', () => {
    expect(device.ports.temporaryFileStore.listFilePaths()).toEqual([]);
  });

  test('contains no title, passphrase or key', () => {
    const vaultKey = Buffer.from(device.vault.getVaultKey());
    const secrets = ['Passport', TEST_PASSPHRASE, vaultKey, vaultKey.toString('hex')];
    expect(secrets.filter((secret) => Buffer.from(fileBytes).includes(secret))).toEqual([]);
  });

  test('rejects an incorrect passphrase', async () => {
    const opening = openBackup(device.ports.crypto, await openBytes(fileBytes), 'incorrect horse');
    await expect(opening).rejects.toThrow(IncorrectPassphraseError);
  });

  test('accepts the passphrase with a no-break space and a pasted newline', async () => {
    const passphrase = `${TEST_PASSPHRASE.replace(' ', '\u00a0')}\n`;
    const backup = await openBackup(device.ports.crypto, await openBytes(fileBytes), passphrase);
    expect(backup.manifest.documentCount).toBe(2);
  });

  test('is refused if any one bit changes', async () => {
    await fc.assert(
      fc.asyncProperty(fc.nat(fileBytes.length - 1), fc.nat(7), async (offset, bitIndex) => {
        const bytes = fileBytes.slice();
        bytes[offset] ^= 1 << bitIndex;
        await expect(verifyBytes(device, bytes)).rejects.toThrow(InvalidBackupError);
      }),
      { numRuns: 300 },
    );
  });

  test('is reported as truncated at any length, before a passphrase is asked for', async () => {
    await fc.assert(
      fc.asyncProperty(fc.integer({ min: 8, max: fileBytes.length - 1 }), async (length) => {
        await expect(openBytes(fileBytes.subarray(0, length))).rejects.toMatchObject({
          reason: 'truncated',
        });
      }),
      { examples: [[getEnvelopeByteCount(fileBytes)], [fileBytes.length - 1]] },
    );
  });

  test('is refused with appended bytes', async () => {
    await expect(openBytes(Buffer.concat([fileBytes, Buffer.of(0)]))).rejects.toMatchObject({
      reason: 'corrupt',
    });
  });

  test('is reported as newer if its format version is', async () => {
    const bytes = fileBytes.slice();
    bytes.set(encodeUint32(2), 8);
    await expect(openBytes(bytes)).rejects.toMatchObject({ reason: 'newerFormat' });
  });

  test('is refused without key derivation if its iteration count is out of bounds', async () => {
    const text = Buffer.from(fileBytes).toString('latin1').replace(':600000,', ':9.9e10,');
    const source = await openBytes(Buffer.from(text, 'latin1'));
    await expect(openBackup(device.ports.crypto, source, TEST_PASSPHRASE)).rejects.toMatchObject({
      reason: 'corrupt',
    });
  });
});

test('counts the changes since the last file', async () => {
  const device = await createCloudDevice(['Lease']);
  await saveFile(device);
  await addTestDocument(device.vault);
  expect(await readBackupSummary(device.vault)).toEqual({
    status: 'outdated',
    createdAt: device.ports.clock.getEpochMs(),
    changeCount: 1,
  });
});

test('omits a corrupt blob, and reports its document', async () => {
  const device = await createCloudDevice(['Lease', 'Passport']);
  const [blob] = await queryDocumentBlobs(device.vault.database);
  await device.ports.fileStore.writeFile(
    getBlobPath(device.vault.directoryName, blob.hash),
    Uint8Array.of(1),
  );
  expect(await saveFile(device)).toMatchObject({ documentCount: 2, damagedDocumentCount: 1 });
});

test('records no backup if the copy in the picked directory is incomplete', async () => {
  const { ports, vault } = await createCloudDevice(['Lease']);
  const copyFile = async (path) =>
    createMemoryFile('copy', ports.temporaryFileStore.copyFile(path).bytes.subarray(0, -1));
  await expect(saveBackupFile(vault, { copyFile }, TEST_PASSPHRASE)).rejects.toThrow(
    FileVerificationError,
  );
  expect(await readBackupSummary(vault)).toEqual({ status: 'none' });
});

test('leaves no file anywhere after a cancellation', async () => {
  const device = await createCloudDevice(['Lease']);
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };
  await expect(saveFile(device, options)).rejects.toThrow(TransferAbortedError);
  expect(device.ports.temporaryFileStore.listFilePaths()).toEqual([]);
  expect(device.ports.filePicker.savedFiles).toEqual([]);
});

test('refuses to start without enough free space', async () => {
  const device = await createCloudDevice(['Lease']);
  device.ports.fileStore.freeByteCount = 1000;
  await expect(saveFile(device)).rejects.toThrow(InsufficientSpaceError);
});

test('rejects a passphrase of nine characters', async () => {
  const { ports, vault } = await createCloudDevice([]);
  const directory = await ports.filePicker.pickDirectory();
  await expect(saveBackupFile(vault, directory, '🔑'.repeat(9))).rejects.toThrow(RangeError);
});
