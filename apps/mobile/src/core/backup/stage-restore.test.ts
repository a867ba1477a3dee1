import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { z } from 'zod';

import {
  createCloudDevice,
  listTitles,
  restoreOnNewDevice,
  TEST_PASSPHRASE,
} from '../../../test/backup-devices';
import { expectConsistentBlobs } from '../../../test/expect-atomic-operation';
import { createFaultInjector } from '../../../test/fault-injector';
import { addTestDocument } from '../../../test/test-documents';
import { createTestPorts } from '../../../test/test-ports';
import { reopenVault } from '../../../test/test-vault';
import { DEFAULT_ACCESS_SETTINGS } from '../access/access-record';
import { activateVault, stageEmptyVault } from '../access/activate-vault';
import { resolveLaunchState } from '../access/launch-state';
import { openVault } from '../vault/open-vault';
import { getBlobPath, VAULTS_DIRECTORY } from '../vault/vault-paths';
import { InsufficientSpaceError } from './backup-errors';
import { openBackup } from './backup-reader';
import { openCloudSource } from './cloud/cloud-source';
import { uploadBackup } from './cloud/upload-backup';
import { queryDocumentBlobs } from './snapshot-queries';
import { discardStagedRestore, expireStagedRestore, stageRestore } from './stage-restore';

let backup;

async function createOpenedBackup(titles) {
  const { ports, vault, session } = await createCloudDevice(titles);
  await uploadBackup(vault, session);
  return openBackup(ports.crypto, await openCloudSource(ports, session), TEST_PASSPHRASE);
}

function replaceReader(readObject) {
  return { ...backup, source: { ...backup.source, readObject } };
}

/** Returns the backup with a source that fails after `maxReadCount` objects. */
function limitReads(maxReadCount) {
  let readCount = 0;
  return replaceReader(async (object) => {
    if (readCount++ >= maxReadCount) throw new Error(`readCount exceeds ${maxReadCount}`);
    return backup.source.readObject(object);
  });
}

async function expectRestoredVault(ports, credentials) {
  const vault = await openVault(ports, credentials);
  expect(await listTitles(vault)).toEqual(['Lease']);
  await expectConsistentBlobs(vault);
  await vault.close();
}

beforeAll(async () => {
  backup = await createOpenedBackup(['Lease']);
});

test('resumes with only the missing objects after a connection is cut at any object', async () => {
  for (let readCount = 0; readCount < backup.blobs.length; readCount++) {
    const ports = await createTestPorts();
    await expect(stageRestore(ports, limitReads(readCount))).rejects.toThrow('readCount');
    await expectRestoredVault(
      ports,
      await stageRestore(ports, limitReads(backup.blobs.length - readCount)),
    );
  }
});

test('keeps the active vault, and can resume, after the process is killed at any write', async () => {
  const ports = await createTestPorts();
  let activeVault = await activateVault(
    ports,
    await stageEmptyVault(ports),
    '1234',
    DEFAULT_ACCESS_SETTINGS,
  );
  await addTestDocument(activeVault, { title: 'Passport' });
  const expectedItems = new Map(ports.secureStore.items);

  for (let writeIndex = 0; ; writeIndex++) {
    const injector = createFaultInjector(ports);
    injector.scheduleFault('interruption', writeIndex);
    await Promise.allSettled([stageRestore(injector.ports, backup)]);
    if (!injector.hasFaultOccurred()) break;
    expect(await resolveLaunchState(ports)).toMatchObject({ status: 'locked' });
    await expectRestoredVault(ports, await stageRestore(ports, backup));
    await discardStagedRestore(ports);
  }

  activeVault = await reopenVault(activeVault);
  expect(ports.secureStore.items).toEqual(expectedItems);
  expect(await listTitles(activeVault)).toEqual(['Passport']);
  await expectConsistentBlobs(activeVault);
});

test('refuses an object that was replaced by another authentic one', async () => {
  const swappedBackup = replaceReader(() => backup.source.readObject(backup.blobs[0]));
  await expect(stageRestore(await createTestPorts(), swappedBackup)).rejects.toMatchObject({
    reason: 'corrupt',
  });
});

test('starts in setup after a restore that was never activated', async () => {
  const ports = await createTestPorts();
  await stageRestore(ports, backup);
  expect(await resolveLaunchState(ports)).toEqual({ status: 'setup' });
});

test('keeps nothing of another backup that was staged earlier', async () => {
  const ports = await createTestPorts();
  await stageRestore(ports, await createOpenedBackup(['Passport']));
  await expectRestoredVault(ports, await stageRestore(ports, backup));
});

test('checks the free space before it reads an object', async () => {
  const ports = await createTestPorts();
  ports.fileStore.freeByteCount = 1000;
  await expect(stageRestore(ports, limitReads(0))).rejects.toThrow(InsufficientSpaceError);
});

test('deletes the files of a cancelled restore', async () => {
  const ports = await createTestPorts();
  await Promise.all([stageRestore(ports, backup), discardStagedRestore(ports)]);
  expect(await ports.fileStore.listDirectory(VAULTS_DIRECTORY)).toEqual([]);
});

describe('an interrupted restore', () => {
  const HOUR_MS = 3_600_000;
  let ports;

  async function countDirectoriesAfter(delayMs) {
    ports.clock.advanceTime(delayMs);
    await expireStagedRestore(ports);
    return (await ports.fileStore.listDirectory(VAULTS_DIRECTORY)).length;
  }

  beforeEach(async () => {
    ports = await createTestPorts();
    await Promise.allSettled([stageRestore(ports, limitReads(1))]);
    await expireStagedRestore(ports);
  });

  test('keeps its files for 47 hours', async () => {
    expect(await countDirectoriesAfter(47 * HOUR_MS)).toBe(1);
  });

  test('has its files deleted after 48 hours', async () => {
    expect(await countDirectoriesAfter(48 * HOUR_MS)).toBe(0);
  });

  test('gets a new retention period with each attempt', async () => {
    ports.clock.advanceTime(47 * HOUR_MS);
    await Promise.allSettled([stageRestore(ports, limitReads(1))]);
    expect(await countDirectoriesAfter(2 * HOUR_MS)).toBe(1);
  });
});

test('queues OCR for a page whose OCR blob the backup omitted', async () => {
  const device = await createCloudDevice(['Lease']);
  const { hash } = (await queryDocumentBlobs(device.vault.database)).find(
    (blob) => blob.kind === 'ocr',
  );
  await device.ports.fileStore.deletePath(getBlobPath(device.vault.directoryName, hash));
  await uploadBackup(device.vault, device.session);
  const { vault } = await restoreOnNewDevice(device);
  expect(await vault.database.queryValue(z.string(), 'SELECT ocr_status FROM pages')).toBe(
    'pending',
  );
});
