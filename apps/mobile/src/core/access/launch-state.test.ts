import { beforeEach, expect, test } from 'vitest';

import { hashFilesRecursively } from '../../../test/node/read-files';
import { activateTestVault, createFastKdfPorts } from '../../../test/test-access';
import type { TestPorts } from '../../../test/test-ports';
import { VAULTS_DIRECTORY } from '../vault/vault-paths';
import { ACCESS_RECORD_KEY } from './access-record';
import { stageEmptyVault } from './activate-vault';
import { resolveLaunchState } from './launch-state';
import {
  deleteStagedDirectories,
  findStagedDirectory,
  stageVaultDirectory,
} from './vault-directories';

const LOCKED = { status: 'locked', trigger: 'launch' };
const MISSING_KEY = { status: 'recovery', reason: 'missingKey' };

let ports: TestPorts;

beforeEach(async () => {
  ports = await createFastKdfPorts();
});

test('starts a new installation in setup', async () => {
  expect(await resolveLaunchState(ports)).toEqual({ status: 'setup' });
});

test('starts an existing vault locked', async () => {
  await activateTestVault(ports);

  expect(await resolveLaunchState(ports)).toEqual(LOCKED);
});

test('starts in setup with a key but no files', async () => {
  await activateTestVault(ports);
  await ports.fileStore.deletePath(VAULTS_DIRECTORY);

  expect(await resolveLaunchState(ports)).toEqual({ status: 'setup' });
});

test('starts in recovery with files but no key, and leaves the files unchanged', async () => {
  await activateTestVault(ports);
  const expectedFiles = hashFilesRecursively(ports.fileStore.rootDirectory);
  ports.secureStore.items.clear();

  expect(await resolveLaunchState(ports)).toEqual(MISSING_KEY);
  expect(hashFilesRecursively(ports.fileStore.rootDirectory)).toEqual(expectedFiles);
});

test('starts in recovery with a malformed record', async () => {
  await activateTestVault(ports);
  ports.secureStore.items.set(ACCESS_RECORD_KEY, '{"version":1,');

  expect(await resolveLaunchState(ports)).toEqual(MISSING_KEY);
});

test('refuses a record from a newer app version', async () => {
  ports.secureStore.items.set(ACCESS_RECORD_KEY, '{"version":2}');

  expect(await resolveLaunchState(ports)).toEqual({ status: 'recovery', reason: 'newerVersion' });
});

test('does not treat a staged directory as a vault without a key', async () => {
  await stageEmptyVault(ports);

  expect(await resolveLaunchState(ports)).toEqual({ status: 'setup' });
});

test('keeps a staged directory, so that a restore can resume', async () => {
  await activateTestVault(ports);
  const { directoryName } = await stageEmptyVault(ports);

  await resolveLaunchState(ports);

  expect(await findStagedDirectory(ports)).toBe(directoryName);
});

test('removes the staging marker that an interrupted activation left', async () => {
  const { directoryName } = await activateTestVault(ports);
  await stageVaultDirectory(ports, directoryName);

  await resolveLaunchState(ports);

  ports.secureStore.items.clear();
  expect(await resolveLaunchState(ports)).toEqual(MISSING_KEY);
});

test('never deletes the active vault as a staged directory', async () => {
  const { directoryName } = await activateTestVault(ports);
  await stageVaultDirectory(ports, directoryName);

  await deleteStagedDirectories(ports);

  expect(await resolveLaunchState(ports)).toEqual(LOCKED);
});
