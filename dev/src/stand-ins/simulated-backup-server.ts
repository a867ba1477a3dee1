import { deriveLoginSecret } from '@paperlatch/mobile/src/core/backup/cloud/authenticate';
import type { Crypto } from '@paperlatch/mobile/src/core/ports/crypto';
import { createFakeBackupAccount } from '@paperlatch/mobile/test/fakes/fake-backup-account';
import {
  createFakeBackupService,
  type FakeBackupService,
} from '@paperlatch/mobile/test/fakes/fake-backup-service';
import { openDB, type IDBPDatabase } from 'idb';

/** An account that exists only on the simulated server. */
export const TEST_LOGIN = { email: 'owner@example.com', password: 'preview-password' };

/** Object uploads and deletions are too frequent, so they are stored with the next of these requests. */
const STORED_REQUEST_NAMES = ['registerAccount', 'logIn', 'logOut', 'putManifest', 'deleteAccount'];

type ServerDatabase = IDBPDatabase<{
  state: { key: 'accounts'; value: FakeBackupService['accounts'] };
}>;

export interface SimulatedBackupServer extends FakeBackupService {
  latencyMs: number;
}

async function createInitialAccounts(): Promise<FakeBackupService['accounts']> {
  const { email, password } = TEST_LOGIN;
  const loginSecret = await deriveLoginSecret(crypto as Crypto, email, password);
  return new Map([[email, createFakeBackupAccount(crypto.randomUUID(), { email, loginSecret })]]);
}

/** The in-memory fake, stored in IndexedDB so that it outlives a reload and a reset of the phone. */
export function createSimulatedBackupServer(
  assertOnline: () => Promise<void>,
): SimulatedBackupServer {
  const server = Object.assign(createFakeBackupService(), { latencyMs: 0 });
  let databasePromise: Promise<ServerDatabase> | undefined;

  async function loadAccounts(): Promise<ServerDatabase> {
    const database: ServerDatabase = await openDB('paperlatch-preview-server', 1, {
      upgrade: (newDatabase) => newDatabase.createObjectStore('state'),
    });
    server.accounts = (await database.get('state', 'accounts')) ?? (await createInitialAccounts());
    return database;
  }

  server.interceptRequest = async (name, handleRequest) => {
    const database = await (databasePromise ??= loadAccounts());
    await new Promise((resolve) => setTimeout(resolve, server.latencyMs));
    await assertOnline();
    const response = await handleRequest();
    if (STORED_REQUEST_NAMES.includes(name))
      await database.put('state', server.accounts, 'accounts');
    return response;
  };
  return server;
}
