import { z } from 'zod';

import {
  openBackup,
  openBackupWithKey,
  verifyBackup,
  type BackupSource,
  type OpenedBackup,
} from '../src/core/backup/backup-reader';
import { writeAccountSession, type AccountSession } from '../src/core/backup/cloud/account-session';
import { openCloudSource } from '../src/core/backup/cloud/cloud-source';
import { updateCloudState } from '../src/core/backup/cloud/cloud-state';
import { createPassphraseSlot } from '../src/core/backup/passphrase';
import { stageRestore } from '../src/core/backup/stage-restore';
import type { Ports } from '../src/core/ports/platform';
import { openVault } from '../src/core/vault/open-vault';
import type { Vault } from '../src/core/vault/vault';
import { createFakeBackupService, type FakeBackupService } from './fakes/fake-backup-service';
import { createFastKdfPorts } from './test-access';
import { addTestDocument } from './test-documents';
import type { TestPorts } from './test-ports';
import { createTestVault } from './test-vault';

export const TEST_PASSPHRASE = 'correct horse battery';

const TEST_CREDENTIALS = { email: 'owner@example.com', loginSecret: 'a'.repeat(64) };

export interface CloudDevice {
  readonly ports: TestPorts;
  readonly vault: Vault;
  readonly session: AccountSession;
}

/** Signs the vault's device in to the test account, which it registers if necessary, and sets `TEST_PASSPHRASE`. */
export async function linkTestAccount(ports: TestPorts, vault: Vault): Promise<AccountSession> {
  const serverUrl = ports.backupService.defaultServerUrl;
  const api = ports.backupService.createApi(serverUrl);
  const response = await api
    .registerAccount(TEST_CREDENTIALS)
    .catch(() => api.logIn(TEST_CREDENTIALS));
  const session = { ...response, serverUrl, email: TEST_CREDENTIALS.email };
  const passphraseSlot = await createPassphraseSlot(vault, TEST_PASSPHRASE);
  await writeAccountSession(ports.secureStore, session);
  await updateCloudState(vault, session, () => ({ passphraseSlot }));
  return session;
}

/** Creates a signed-in device with one document per title, and no backup yet. */
export async function createCloudDevice(
  titles: readonly string[],
  backupService = createFakeBackupService(),
): Promise<CloudDevice & { documentIds: string[] }> {
  const ports = { ...(await createFastKdfPorts()), backupService };
  const vault = await createTestVault(ports);
  const documentIds: string[] = [];
  for (const title of titles) documentIds.push(await addTestDocument(vault, { title }));
  return { ports, vault, documentIds, session: await linkTestAccount(ports, vault) };
}

/** Stages `source` with `TEST_PASSPHRASE`, and opens the staged vault. */
export async function restoreVault(ports: Ports, source: BackupSource): Promise<Vault> {
  const backup = await openBackup(ports.crypto, source, TEST_PASSPHRASE);
  return openVault(ports, await stageRestore(ports, backup));
}

/** Restores the cloud backup of `device`'s account on a new device. */
export async function restoreOnNewDevice(device: CloudDevice): Promise<CloudDevice> {
  const { session } = device;
  const ports = { ...(await createFastKdfPorts()), backupService: device.ports.backupService };
  await writeAccountSession(ports.secureStore, session);
  return {
    ports,
    session,
    vault: await restoreVault(ports, await openCloudSource(ports, session)),
  };
}

/** Verifies every object of the cloud backup of `device`'s vault, and returns the backup. */
export async function verifyCloudBackup({
  ports,
  vault,
  session,
}: CloudDevice): Promise<OpenedBackup> {
  const source = await openCloudSource(ports, session);
  const backup = await openBackupWithKey(ports.crypto, source, vault.getVaultKey());
  await verifyBackup(backup);
  return backup;
}

export function listTitles(vault: Vault): Promise<string[]> {
  return vault.database.queryValues(z.string(), 'SELECT title FROM documents ORDER BY title');
}

/** Returns an array that receives the name of each later request. */
export function recordRequests(backupService: FakeBackupService): string[] {
  const requestNames: string[] = [];
  backupService.interceptRequest = (name, handleRequest) => {
    requestNames.push(name);
    return handleRequest();
  };
  return requestNames;
}
