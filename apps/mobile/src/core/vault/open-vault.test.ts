import { beforeEach, expect, test } from 'vitest';
import { z } from 'zod';

import { hashFilesRecursively } from '../../../test/node/read-files';
import { createTemporaryDirectory } from '../../../test/node/temporary-directory';
import { createTestPorts, type TestPorts } from '../../../test/test-ports';
import { SCHEMA_VERSION } from '../schema/migrations';
import { createVault, generateVaultCredentials, openVault } from './open-vault';
import type { VaultCredentials } from './vault';
import { CorruptVaultError, UnsupportedVaultVersionError } from './vault-errors';
import { getDatabasePath } from './vault-paths';

let ports: TestPorts;
let credentials: VaultCredentials;
let databasePath: string;

beforeEach(async () => {
  // Without an explicit directory, the test database overrides `PRAGMA synchronous`.
  ports = await createTestPorts(createTemporaryDirectory());
  credentials = generateVaultCredentials(ports.crypto);
  databasePath = getDatabasePath(credentials.directoryName);
  const vault = await createVault(ports, credentials);
  await vault.close();
});

async function expectRefusalWithoutWrites(errorClass: unknown, changes = {}) {
  const expectedFiles = hashFilesRecursively(ports.fileStore.rootDirectory);
  await expect(openVault(ports, { ...credentials, ...changes })).rejects.toBeInstanceOf(errorClass);
  expect(hashFilesRecursively(ports.fileStore.rootDirectory)).toEqual(expectedFiles);
}

test.each([
  ['foreign_keys', 1],
  ['synchronous', 3],
  ['secure_delete', 1],
  ['temp_store', 2],
  ['user_version', SCHEMA_VERSION],
])('opens with PRAGMA %s = %i', async (name, expectedValue) => {
  const vault = await openVault(ports, credentials);

  expect(await vault.database.queryValue(z.number(), `PRAGMA ${name}`)).toBe(expectedValue);
});

test('refuses a wrong key', async () => {
  await expectRefusalWithoutWrites(CorruptVaultError, { vaultKey: new Uint8Array(32) });
});

test('refuses the database of another vault', async () => {
  await expectRefusalWithoutWrites(CorruptVaultError, { vaultId: 'another' });
});

test('does not create a missing database', async () => {
  await ports.fileStore.deletePath(databasePath);

  await expectRefusalWithoutWrites(CorruptVaultError);
});

test.each([0, 1, 100, 4096])('refuses a database truncated to %i bytes', async (byteCount) => {
  const bytes = (await ports.fileStore.readFile(databasePath)) ?? new Uint8Array();
  await ports.fileStore.writeFile(databasePath, bytes.subarray(0, byteCount));

  await expectRefusalWithoutWrites(CorruptVaultError);
});

test('refuses a vault from a newer app version', async () => {
  const vault = await openVault(ports, credentials);
  await vault.runTransaction((transaction) =>
    transaction.executeScript(`PRAGMA user_version = ${SCHEMA_VERSION + 1}`),
  );
  await vault.close();

  await expectRefusalWithoutWrites(UnsupportedVaultVersionError);
});

test('does not create a vault over an existing one', async () => {
  await expect(createVault(ports, credentials)).rejects.toThrow('already exists');
});
