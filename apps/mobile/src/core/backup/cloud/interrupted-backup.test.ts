import { expect, test } from 'vitest';

import {
  createCloudDevice,
  listTitles,
  recordRequests,
  verifyCloudBackup,
} from '../../../../test/backup-devices';
import { expectConsistentBlobs } from '../../../../test/expect-atomic-operation';
import { createFaultInjector } from '../../../../test/fault-injector';
import { addTestDocument } from '../../../../test/test-documents';
import { reopenVault } from '../../../../test/test-vault';
import { purgeTrashedDocuments, trashDocuments } from '../../library/trash';
import { BackupApiError } from '../../ports/backup-api';
import { queryDocumentBlobs } from '../snapshot-queries';
import { readCloudStatus } from './cloud-status';
import { uploadBackup } from './upload-backup';

/** The next backup of this device both uploads and deletes objects. */
async function createChangedDevice() {
  const device = await createCloudDevice(['Old']);
  await uploadBackup(device.vault, device.session);
  await trashDocuments(device.vault, device.documentIds);
  await purgeTrashedDocuments(device.vault);
  await addTestDocument(device.vault, { title: 'New' });
  return device;
}

async function listVerifiedCloudTitles(device) {
  const backup = await verifyCloudBackup(device);
  expect(backup.damagedDocumentCount).toBe(0);
  return backup.snapshot.documents.map((document) => document.title);
}

/** Restarts the app, and asserts that nothing was lost and that the next backup sends only the rest. */
async function expectRecovery({ ports, session, vault: interruptedVault }) {
  const vault = await reopenVault(interruptedVault, ports);
  const device = { ports, vault, session };
  const requestNames = recordRequests(ports.backupService);
  ports.network.connectionType = 'wifi';
  expect(await listTitles(vault)).toEqual(['New']);
  await expectConsistentBlobs(vault);

  const { isBackedUp } = await readCloudStatus(vault.database, session);
  expect(isBackedUp ? [['New']] : [['Old'], ['New']]).toContainEqual(
    await listVerifiedCloudTitles(device),
  );

  const { objects } = ports.backupService.accounts.get(session.email);
  const blobs = await queryDocumentBlobs(vault.database);
  const missingBlobCount = blobs.filter((blob) => !objects.has(blob.hash)).length;
  expect(await uploadBackup(vault, session)).toBe('backedUp');
  expect(requestNames.filter((name) => name === 'putObject').length).toBeLessThanOrEqual(
    missingBlobCount + 1,
  );
  expect(await listVerifiedCloudTitles(device)).toEqual(['New']);
  expect(objects.size).toBe(blobs.length + 1);
  await vault.close();
}

test.each(['request', 'response'])(
  'recovers from a connection cut at every %s',
  async (lostMessage) => {
    for (let cutIndex = 0; ; cutIndex++) {
      const device = await createChangedDevice();
      let requestCount = 0;
      device.ports.backupService.interceptRequest = async (_name, handleRequest) => {
        const requestIndex = requestCount++;
        if (requestIndex < cutIndex) return handleRequest();
        device.ports.network.connectionType = 'offline';
        if (requestIndex === cutIndex && lostMessage === 'response') await handleRequest();
        throw new BackupApiError('unreachable');
      };
      await Promise.allSettled([uploadBackup(device.vault, device.session)]);
      await expectRecovery(device);
      if (requestCount <= cutIndex) break;
    }
  },
);

test('recovers from a process killed at every local write', async () => {
  for (let writeIndex = 0; ; writeIndex++) {
    const device = await createChangedDevice();
    const injector = createFaultInjector(device.ports);
    const vault = await reopenVault(device.vault, injector.ports);
    injector.scheduleFault('interruption', writeIndex);
    await Promise.allSettled([uploadBackup(vault, device.session)]);
    await expectRecovery({ ...device, vault });
    if (!injector.hasFaultOccurred()) break;
  }
});
