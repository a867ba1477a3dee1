import { describe, expect, test, vi } from 'vitest';

import {
  createCloudDevice,
  listTitles,
  recordRequests,
  restoreOnNewDevice,
} from '../../../test/backup-devices';
import { addTestDocument } from '../../../test/test-documents';
import { reopenVault } from '../../../test/test-vault';
import { BackupApiError } from '../ports/backup-api';
import { startAutoBackup } from './auto-backup';
import { openBackup } from './backup-reader';
import { readBackupSummary } from './backup-summary';
import { deleteAccountSession, readAccountSession } from './cloud/account-session';
import {
  deleteCloudAccount,
  endSession,
  overwriteCloudBackup,
  requestBackup,
  setAutoBackupEnabled,
  setCloudPassphrase,
  startSession,
  stopBackup,
} from './cloud/cloud-actions';
import { openCloudSource } from './cloud/cloud-source';
import { readConflict } from './cloud/conflict';
import { getSyncJob } from './cloud/sync-job';
import { uploadBackup } from './cloud/upload-backup';

const readStatus = async (vault) => (await readBackupSummary(vault)).status;
const expectStatusWithoutRequest = (vault, status) =>
  expect.poll(() => readStatus(vault), { timeout: 20_000 }).toBe(status);

async function readStatusAfterSync(vault) {
  await getSyncJob(vault).requestRun();
  return readStatus(vault);
}

/** Leaves every object upload unanswered, and resolves at the first one. */
function stallUploads({ backupService }) {
  return new Promise((resolve) => {
    backupService.interceptRequest = (name, handleRequest) =>
      name === 'putObject' ? new Promise(() => resolve()) : handleRequest();
  });
}

describe('auto backup', () => {
  test('sends no request without an account', async () => {
    const { ports, vault } = await createCloudDevice(['Lease']);
    await deleteAccountSession(ports.secureStore);
    const requestNames = recordRequests(ports.backupService);
    await startAutoBackup(vault);
    expect(requestNames).toEqual([]);
  });

  test('runs after unlock on Wi-Fi', async () => {
    const { vault } = await createCloudDevice(['Lease']);
    await startAutoBackup(vault);
    expect(await readStatus(vault)).toBe('backedUp');
  });

  test('runs 10 seconds after a change', async () => {
    const { ports, vault } = await createCloudDevice(['Lease']);
    await startAutoBackup(vault);
    await addTestDocument(vault);
    expect(await readStatus(vault)).toBe('outdated');
    ports.clock.advanceTime(10_000);
    await expectStatusWithoutRequest(vault, 'backedUp');
  });

  test('waits on a cellular connection until Wi-Fi returns', async () => {
    const { ports, vault } = await createCloudDevice(['Lease']);
    ports.network.setConnectionType('cellular');
    await startAutoBackup(vault);
    expect(await readStatus(vault)).toBe('none');
    ports.network.setConnectionType('wifi');
    await expectStatusWithoutRequest(vault, 'backedUp');
  });

  test('stops when Wi-Fi changes to cellular', async () => {
    const { ports, vault } = await createCloudDevice(['Lease']);
    const firstUpload = stallUploads(ports);
    const run = startAutoBackup(vault);
    await firstUpload;
    ports.network.setConnectionType('cellular');
    await run;
    expect(getSyncJob(vault).store.getState()).toMatchObject({ isBackingUp: false, error: null });
  });

  test('lets the screen time out', async () => {
    const { ports, vault } = await createCloudDevice(['Lease']);
    await Promise.race([stallUploads(ports), startAutoBackup(vault)]);
    expect(ports.wakeLock.holderCount).toBe(0);
  });

  test('does not run while it is disabled', async () => {
    const { vault, session } = await createCloudDevice(['Lease']);
    await setAutoBackupEnabled(vault, session, false);
    expect(await readStatusAfterSync(vault)).toBe('none');
  });

  test('does not restart a backup that the user stopped', async () => {
    const { ports, vault, session } = await createCloudDevice(['Lease']);
    await Promise.all([stallUploads(ports), requestBackup(vault, session)]);
    await stopBackup(vault, session);
    expect(await readStatusAfterSync(vault)).toBe('none');
  });

  test('uploads nothing to another account until it has a passphrase', async () => {
    const { ports, vault, session } = await createCloudDevice(['Lease']);
    const credentials = { email: 'other@example.com', loginSecret: 'b'.repeat(64) };
    const response = await ports.backupService
      .createApi(session.serverUrl)
      .registerAccount(credentials);
    await startSession(vault, { ...session, ...response });
    expect(await readStatusAfterSync(vault)).toBe('none');
  });

  test('retries by itself after the server was unreachable', async () => {
    const { ports, vault } = await createCloudDevice(['Lease']);
    const advanceUntil = (isDone) =>
      vi.waitUntil(
        () => {
          ports.clock.advanceTime(2000);
          return isDone();
        },
        { timeout: 20_000 },
      );
    ports.backupService.errorCode = 'unreachable';
    void startAutoBackup(vault);
    await advanceUntil(() => getSyncJob(vault).store.getState().error !== null);
    ports.backupService.errorCode = null;
    await advanceUntil(() => getSyncJob(vault).store.getState().error === null);
    await expectStatusWithoutRequest(vault, 'backedUp');
  });
});

describe('a requested backup', () => {
  test('runs on a cellular connection', async () => {
    const { ports, vault, session } = await createCloudDevice(['Lease']);
    ports.network.setConnectionType('cellular');
    await requestBackup(vault, session);
    expect(await readStatusAfterSync(vault)).toBe('backedUp');
  });

  test('holds the wake lock while it uploads', async () => {
    const { ports, vault, session } = await createCloudDevice(['Lease']);
    await Promise.all([stallUploads(ports), requestBackup(vault, session)]);
    expect(ports.wakeLock.holderCount).toBe(1);
  });

  test('resumes after a lock, even with auto backup disabled', async () => {
    const { ports, vault, session } = await createCloudDevice(['Lease']);
    await setAutoBackupEnabled(vault, session, false);
    await Promise.all([stallUploads(ports), requestBackup(vault, session)]);
    const reopenedVault = await reopenVault(vault);
    recordRequests(ports.backupService);
    await startAutoBackup(reopenedVault);
    expect(await readStatus(reopenedVault)).toBe('backedUp');
  });

  test('keeps its quota error after the account is read again', async () => {
    const { ports, vault, session } = await createCloudDevice(['Lease']);
    ports.backupService.quotaByteCount = 1;
    ports.network.setConnectionType('cellular');
    await requestBackup(vault, session);
    await getSyncJob(vault).requestRun();
    expect(getSyncJob(vault).store.getState().error).toEqual(new BackupApiError('quotaExceeded'));
  });
});

describe('a conflict', () => {
  async function createConflictingDevices() {
    const otherDevice = await createCloudDevice(['Lease']);
    await uploadBackup(otherDevice.vault, otherDevice.session);
    return {
      otherDevice,
      ...(await createCloudDevice(['Passport'], otherDevice.ports.backupService)),
    };
  }

  test('is resolved neither by auto backup nor by Back up now', async () => {
    const { vault, session } = await createConflictingDevices();
    await startAutoBackup(vault);
    await requestBackup(vault, session);
    expect(await readStatusAfterSync(vault)).toBe('conflict');
  });

  test('is resolved by keeping this device', async () => {
    const device = await createConflictingDevices();
    const { vault, session } = device;
    await overwriteCloudBackup(vault, session, await readConflict(vault, session));
    await getSyncJob(vault).requestRun();
    expect(await listTitles((await restoreOnNewDevice(device)).vault)).toEqual(['Passport']);
  });

  test('keeps the passphrase that another device has changed', async () => {
    const device = await createCloudDevice(['Lease']);
    const { ports, vault, session } = device;
    await uploadBackup(vault, session);
    const { vault: otherVault } = await restoreOnNewDevice(device);
    await setCloudPassphrase(otherVault, session, 'a new passphrase');
    await getSyncJob(otherVault).requestRun();
    await overwriteCloudBackup(vault, session, await readConflict(vault, session));
    await getSyncJob(vault).requestRun();
    const backup = await openBackup(
      ports.crypto,
      await openCloudSource(ports, session),
      'a new passphrase',
    );
    expect(backup.manifest.deviceId).toBe(vault.directoryName);
  });

  test('returns if the cloud changes after the user reviewed it', async () => {
    const { vault, session, otherDevice } = await createConflictingDevices();
    const conflict = await readConflict(vault, session);
    await addTestDocument(otherDevice.vault);
    await uploadBackup(otherDevice.vault, otherDevice.session);
    await overwriteCloudBackup(vault, session, conflict);
    expect(await readStatusAfterSync(vault)).toBe('conflict');
  });
});

describe('the account', () => {
  test('is signed out by a 401, and the documents stay', async () => {
    const { ports, vault } = await createCloudDevice(['Lease']);
    ports.backupService.errorCode = 'invalidToken';
    await startAutoBackup(vault);
    expect(await readAccountSession(ports.secureStore)).toBeNull();
    expect(await listTitles(vault)).toEqual(['Lease']);
  });

  test('has its token revoked by signing out', async () => {
    const { ports, vault, session } = await createCloudDevice([]);
    await endSession(vault, session);
    await expect.poll(() => ports.backupService.accounts.get(session.email).tokens.size).toBe(0);
  });

  test('can be signed out while the server is unreachable', async () => {
    const { ports, vault, session } = await createCloudDevice([]);
    ports.backupService.errorCode = 'unreachable';
    await endSession(vault, session);
    expect(await readAccountSession(ports.secureStore)).toBeNull();
  });

  test('leaves the vault without a backup when it is deleted', async () => {
    const { ports, vault, session } = await createCloudDevice(['Lease']);
    await startAutoBackup(vault);
    await deleteCloudAccount(vault, session);
    expect(ports.backupService.accounts.size).toBe(0);
    expect(await readStatus(vault)).toBe('none');
  });

  test('opens with the new passphrase after a change', async () => {
    const { ports, vault, session } = await createCloudDevice(['Lease']);
    await startAutoBackup(vault);
    await setCloudPassphrase(vault, session, 'a new passphrase');
    await getSyncJob(vault).requestRun();
    const backup = await openBackup(
      ports.crypto,
      await openCloudSource(ports, session),
      'a new passphrase',
    );
    expect(backup.manifest.generation).toBe(2);
  });
});
