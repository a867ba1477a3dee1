import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, test } from 'vitest';

import {
  createCloudDevice,
  recordRequests,
  verifyCloudBackup,
} from '../../../../test/backup-devices';
import { addTestDocument } from '../../../../test/test-documents';
import { BackupApiError } from '../../ports/backup-api';
import { getBlobPath } from '../../vault/vault-paths';
import { CorruptObjectsError } from '../backup-errors';
import { verifyBackup } from '../backup-reader';
import { readBackupSummary } from '../backup-summary';
import { queryDocumentBlobs } from '../snapshot-queries';
import { overwriteCloudBackup } from './cloud-actions';
import { recordCorruption } from './cloud-state';
import { readConflict } from './conflict';
import { getSyncJob } from './sync-job';
import { uploadBackup } from './upload-backup';

const CORRUPT_BYTES = Uint8Array.of(1);

let device;
let account;
let blobHashes;

const readStatus = async () => (await readBackupSummary(device.vault)).status;
const runAutoBackup = () => getSyncJob(device.vault).requestRun();
const checkBackup = () =>
  verifyCloudBackup(device).catch((error) => recordCorruption(device.vault, device.session, error));

function corruptObjects(hashes) {
  for (const hash of hashes) account.objects.set(hash, CORRUPT_BYTES);
}

beforeEach(async () => {
  device = await createCloudDevice(['Lease']);
  await uploadBackup(device.vault, device.session);
  account = device.ports.backupService.accounts.get(device.session.email);
  blobHashes = (await queryDocumentBlobs(device.vault.database)).map((blob) => blob.hash);
});

describe.each([
  ['corrupt blobs', () => corruptObjects(blobHashes)],
  ['a missing blob', () => account.objects.delete(blobHashes[0])],
  [
    'a corrupt snapshot',
    () => corruptObjects([...account.objects.keys()].filter((hash) => !blobHashes.includes(hash))),
  ],
  ['no objects', () => account.objects.clear()],
  ['a corrupt envelope', () => Object.assign(account.manifest, { bytes: CORRUPT_BYTES })],
])('a backup in which a check finds %s', (_description, corruptBackup) => {
  beforeEach(async () => {
    corruptBackup();
    await checkBackup();
  });

  test('is not reported as backed up', async () => {
    expect(await readStatus()).toBe('corrupt');
  });

  test('is repaired by the next backup', async () => {
    await runAutoBackup();
    expect(await verifyCloudBackup(device)).toMatchObject({ damagedDocumentCount: 0 });
    expect(await readStatus()).toBe('backedUp');
  });
});

test('uploads only the corrupt blob and a snapshot', async () => {
  corruptObjects([blobHashes[0]]);
  await checkBackup();
  const requestNames = recordRequests(device.ports.backupService);
  await runAutoBackup();
  expect(requestNames.filter((name) => name === 'putObject')).toHaveLength(2);
});

test('stays corrupt if the repair fails', async () => {
  corruptObjects([blobHashes[0]]);
  await checkBackup();
  device.ports.backupService.interceptRequest = (name, handleRequest) =>
    name === 'putManifest' ? Promise.reject(new BackupApiError('forbidden')) : handleRequest();
  await runAutoBackup();
  expect(await readStatus()).toBe('corrupt');
});

test('omits a blob that is also corrupt on the device, so that the rest restores', async () => {
  corruptObjects([blobHashes[0]]);
  await device.ports.fileStore.deletePath(getBlobPath(device.vault.directoryName, blobHashes[0]));
  await checkBackup();
  await runAutoBackup();
  expect(await verifyCloudBackup(device)).toMatchObject({ damagedDocumentCount: 1 });
  expect(await readStatus()).toBe('damaged');
});

test('does not report corruption for an object that a later backup deleted', async () => {
  const earlierBackup = await verifyCloudBackup(device);
  await addTestDocument(device.vault);
  await runAutoBackup();
  account.objects.delete(blobHashes[0]);
  await expect(verifyBackup(earlierBackup)).rejects.toMatchObject({ code: 'manifestChanged' });
});

test('lets another device replace a corrupt envelope', async () => {
  account.manifest.bytes = CORRUPT_BYTES;
  const { vault, session } = await createCloudDevice(['Passport'], device.ports.backupService);
  await overwriteCloudBackup(vault, session, await readConflict(vault, session));
  await getSyncJob(vault).requestRun();
  expect(await readBackupSummary(vault)).toMatchObject({ status: 'backedUp' });
});

test('ignores corruption in another account', async () => {
  const otherSession = { ...device.session, accountId: randomUUID() };
  await recordCorruption(device.vault, otherSession, new CorruptObjectsError(blobHashes));
  expect(await readStatus()).toBe('backedUp');
});
