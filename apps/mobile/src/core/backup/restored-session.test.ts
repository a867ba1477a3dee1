import { randomUUID } from 'node:crypto';

import { beforeAll, beforeEach, expect, test } from 'vitest';

import { activateTestVault, createFastKdfPorts } from '../../../test/test-access';
import { readAccountSession, writeAccountSession } from './cloud/account-session';
import { runWithRestoredSession } from './restored-session';

const createSession = (email) => ({
  email,
  accountId: randomUUID(),
  token: 'token',
  serverUrl: 'https://backup.example.com',
});
const storedSession = createSession('owner@example.com');
const otherSession = createSession('other@example.com');

let secureStore;
let vaultId;

async function readSessionAfterRestore(backup, activateVault = () => Promise.resolve()) {
  await Promise.allSettled([runWithRestoredSession(secureStore, backup, activateVault)]);
  return readAccountSession(secureStore);
}

beforeAll(async () => {
  const ports = await createFastKdfPorts();
  secureStore = ports.secureStore;
  vaultId = (await activateTestVault(ports)).id;
});
beforeEach(() => writeAccountSession(secureStore, storedSession));

test('stays signed in after restoring a file of the same vault', async () => {
  expect(await readSessionAfterRestore({ vaultId, session: null })).toEqual(storedSession);
});

test('signs out after restoring a file of another vault', async () => {
  expect(await readSessionAfterRestore({ vaultId: randomUUID(), session: null })).toBeNull();
});

test('signs in to the account of a restored cloud backup', async () => {
  expect(await readSessionAfterRestore({ vaultId, session: otherSession })).toEqual(otherSession);
});

test('keeps the previous session if the activation fails', async () => {
  const rejectActivation = () => Promise.reject(new Error('The activation failed'));
  expect(
    await readSessionAfterRestore({ vaultId, session: otherSession }, rejectActivation),
  ).toEqual(storedSession);
});
