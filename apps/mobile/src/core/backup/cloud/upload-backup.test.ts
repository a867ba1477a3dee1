import { setTimeout as waitForTimeout } from 'node:timers/promises';

import { describe, expect, test } from 'vitest';

import {
  createCloudDevice,
  listTitles,
  recordRequests,
  restoreOnNewDevice,
} from '../../../../test/backup-devices';
import { expectConsistentBlobs } from '../../../../test/expect-atomic-operation';
import { countObjectBytes } from '../../../../test/fakes/fake-backup-account';
import { addTestDocument } from '../../../../test/test-documents';
import { updateDocumentDetails } from '../../documents/document-repository';
import { purgeTrashedDocuments, trashDocuments } from '../../library/trash';
import { getBlobPath } from '../../vault/vault-paths';
import { readBackupSummary } from '../backup-summary';
import { queryDocumentBlobs } from '../snapshot-queries';
import { readCloudStatus } from './cloud-status';
import { readConflict } from './conflict';
import { repairBlobs } from './repair-blobs';
import { uploadBackup } from './upload-backup';

const BLOBS_PER_PAGE = 4;

const backUpDevice = ({ vault, session }, options) => uploadBackup(vault, session, options);
const getAccount = ({ ports, session }) => ports.backupService.accounts.get(session.email);
const countUploads = (requestNames) => requestNames.filter((name) => name === 'putObject').length;
const listCloudTitles = async (device) => listTitles((await restoreOnNewDevice(device)).vault);

async function createBackedUpDevice(titles) {
  const device = await createCloudDevice(titles);
  await backUpDevice(device);
  return device;
}

async function purgeDocuments(vault, documentIds) {
  await trashDocuments(vault, documentIds);
  await purgeTrashedDocuments(vault);
}

/** Runs `operation` once, before the first request named `requestName` is handled. */
function runBeforeRequest({ ports }, requestName, operation) {
  let hasRun = false;
  ports.backupService.interceptRequest = async (name, handleRequest) => {
    if (name === requestName && !hasRun) {
      hasRun = true;
      await operation();
    }
    return handleRequest();
  };
}

test('uploads nothing for an unchanged vault', async () => {
  const device = await createBackedUpDevice(['Lease']);
  const requestNames = recordRequests(device.ports.backupService);
  await backUpDevice(device);
  expect(requestNames).toEqual(['getAccount', 'listUnreferencedHashes']);
});

test('uploads only the blobs of a new page, and the snapshot', async () => {
  const device = await createBackedUpDevice(['Lease', 'Passport']);
  await addTestDocument(device.vault);
  const requestNames = recordRequests(device.ports.backupService);
  await backUpDevice(device);
  expect(countUploads(requestNames)).toBe(BLOBS_PER_PAGE + 1);
});

test('has at most four uploads in flight', async () => {
  const device = await createCloudDevice(['Lease', 'Passport', 'Receipt']);
  const activeCounts = [0];
  device.ports.backupService.interceptRequest = async (name, handleRequest) => {
    if (name !== 'putObject') return handleRequest();
    activeCounts.push(activeCounts.at(-1) + 1);
    await waitForTimeout(20);
    return handleRequest().finally(() => activeCounts.push(activeCounts.at(-1) - 1));
  };
  await backUpDevice(device);
  expect(Math.max(...activeCounts)).toBeLessThanOrEqual(4);
});

test('reports progress in documents outside Trash', async () => {
  const device = await createCloudDevice(['Lease', 'Passport', 'Receipt']);
  await trashDocuments(device.vault, [device.documentIds[0]]);
  const reports = [];
  await backUpDevice(device, { onProgress: (progress) => reports.push(progress) });
  expect([reports[0], reports.at(-1)]).toMatchObject([
    { fraction: 0, completedDocumentCount: 0, documentCount: 2 },
    { fraction: 1, completedDocumentCount: 2, documentCount: 2 },
  ]);
});

test('removes a purged document from the server', async () => {
  const device = await createBackedUpDevice(['Lease', 'Passport']);
  await purgeDocuments(device.vault, [device.documentIds[0]]);
  await backUpDevice(device);
  expect(getAccount(device).objects.size).toBe(BLOBS_PER_PAGE + 1);
});

test('leaves an edit made during the backup pending', async () => {
  const device = await createCloudDevice(['Lease']);
  const { vault, documentIds } = device;
  runBeforeRequest(device, 'putManifest', () =>
    updateDocumentDetails(vault, documentIds[0], { notes: 'New' }),
  );
  await backUpDevice(device);
  expect(await readBackupSummary(vault)).toMatchObject({ status: 'outdated', changeCount: 1 });
});

test('completes a consistent backup while a document is purged', async () => {
  const device = await createCloudDevice(['Lease']);
  runBeforeRequest(device, 'listUnreferencedHashes', () =>
    purgeDocuments(device.vault, device.documentIds),
  );
  await backUpDevice(device);
  expect(getAccount(device).objects.size).toBe(BLOBS_PER_PAGE + 1);
  await expectConsistentBlobs(device.vault);
});

test('uploads again when the server has dropped an object before the manifest', async () => {
  const device = await createCloudDevice(['Lease']);
  runBeforeRequest(device, 'putManifest', () => getAccount(device).objects.clear());
  await backUpDevice(device);
  expect(await listCloudTitles(device)).toEqual(['Lease']);
});

test('uploads again the objects that the server lists but has lost', async () => {
  const device = await createBackedUpDevice(['Lease']);
  getAccount(device).objects.clear();
  await addTestDocument(device.vault, { title: 'Passport' });
  await backUpDevice(device);
  expect(await listCloudTitles(device)).toEqual(['Lease', 'Passport']);
});

test('backs up again after the server has lost the backup', async () => {
  const device = await createBackedUpDevice(['Lease']);
  Object.assign(getAccount(device), { manifest: null, objects: new Map() });
  await backUpDevice(device);
  expect(await listCloudTitles(device)).toEqual(['Lease']);
});

test('reports a restored device as backed up', async () => {
  const { vault } = await restoreOnNewDevice(await createBackedUpDevice(['Lease']));
  expect(await readBackupSummary(vault)).toMatchObject({ status: 'backedUp' });
});

describe('with a full quota', () => {
  async function createFullDevice() {
    const device = await createBackedUpDevice(['Lease', 'Passport', 'Receipt']);
    device.ports.backupService.quotaByteCount = countObjectBytes(getAccount(device));
    return device;
  }

  test('refuses a larger backup and keeps the previous one', async () => {
    const device = await createFullDevice();
    await addTestDocument(device.vault);
    await expect(backUpDevice(device)).rejects.toMatchObject({ code: 'quotaExceeded' });
    expect(await listCloudTitles(device)).toEqual(['Lease', 'Passport', 'Receipt']);
  });

  test('completes a backup that removes more than it adds', async () => {
    const device = await createFullDevice();
    await purgeDocuments(device.vault, device.documentIds.slice(1));
    await addTestDocument(device.vault, { title: 'Warranty' });
    await backUpDevice(device);
    expect(await listCloudTitles(device)).toEqual(['Lease', 'Warranty']);
  });
});

describe('with a corrupt local blob', () => {
  async function corruptBlob({ ports, vault }) {
    const [blob] = await queryDocumentBlobs(vault.database);
    await ports.fileStore.writeFile(getBlobPath(vault.directoryName, blob.hash), Uint8Array.of(1));
  }

  test('backs up the rest and reports the document', async () => {
    const device = await createCloudDevice(['Lease', 'Passport']);
    await corruptBlob(device);
    await backUpDevice(device);
    const status = await readCloudStatus(device.vault.database, device.session);
    expect(status.lastBackup.damagedDocumentCount).toBe(1);
    expect(await listCloudTitles(device)).toEqual(['Lease', 'Passport']);
  });

  test('keeps the intact copy on the server', async () => {
    const device = await createBackedUpDevice(['Lease']);
    await corruptBlob(device);
    await addTestDocument(device.vault);
    await backUpDevice(device);
    await expectConsistentBlobs((await restoreOnNewDevice(device)).vault);
  });

  test('repairs it from the server', async () => {
    const device = await createBackedUpDevice(['Lease']);
    await corruptBlob(device);
    await repairBlobs(device.vault, device.session);
    await expectConsistentBlobs(device.vault);
  });
});

describe('a conflict', () => {
  test('keeps a new, empty device from replacing the backup', async () => {
    const firstDevice = await createBackedUpDevice(['Lease', 'Passport']);
    const device = await createCloudDevice([], firstDevice.ports.backupService);
    expect(await backUpDevice(device)).toBe('conflict');
    expect(await readConflict(device.vault, device.session)).toMatchObject({
      cause: 'otherVault',
      local: { changedAt: null, documentCount: 0 },
      remote: { documentCount: 2 },
      remoteLoss: { documentCount: 2, editCount: 0 },
    });
  });

  test('counts the documents and edits that only the cloud has', async () => {
    const device = await createBackedUpDevice(['Lease', 'Passport']);
    const otherDevice = await restoreOnNewDevice(device);
    await addTestDocument(otherDevice.vault);
    await updateDocumentDetails(otherDevice.vault, device.documentIds[0], { notes: 'Signed' });
    await backUpDevice(otherDevice);
    expect(await readConflict(device.vault, device.session)).toMatchObject({
      cause: 'otherDevice',
      remoteLoss: { documentCount: 1, editCount: 1 },
    });
  });

  test('results when another device commits during the upload', async () => {
    const device = await createCloudDevice(['Lease']);
    const otherDevice = await createCloudDevice(['Passport'], device.ports.backupService);
    runBeforeRequest(device, 'putManifest', () => backUpDevice(otherDevice));
    expect(await backUpDevice(device)).toBe('conflict');
    expect(await listCloudTitles(device)).toEqual(['Passport']);
  });

  test('results when the server returns an earlier generation', async () => {
    const device = await createBackedUpDevice(['Lease']);
    const earlierAccounts = structuredClone(device.ports.backupService.accounts);
    await addTestDocument(device.vault);
    await backUpDevice(device);
    device.ports.backupService.accounts = earlierAccounts;
    expect(await backUpDevice(device)).toBe('conflict');
    expect(await readConflict(device.vault, device.session)).toMatchObject({ cause: 'rolledBack' });
  });
});
