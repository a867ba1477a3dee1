import type { TokenResponse } from '@paperlatch/backup-protocol';

import { generateId } from '../../src/core/crypto/random';
import { computeSha256 } from '../../src/core/crypto/sha256';
import {
  BackupApiError,
  type AccountApi,
  type BackupApiErrorCode,
  type BackupService,
} from '../../src/core/ports/backup-api';
import type { Crypto } from '../../src/core/ports/crypto';
import {
  countObjectBytes,
  createFakeBackupAccount,
  isObjectReferenced,
  replaceManifest,
  storeObject,
  type FakeBackupAccount,
} from './fake-backup-account';

type RequestName = keyof AccountApi | 'registerAccount' | 'logIn';

/** An in-memory backup server. One contract test covers it and the real server. */
export interface FakeBackupService extends BackupService {
  readonly defaultServerUrl: string;
  /** By email address. */
  accounts: Map<string, FakeBackupAccount>;
  quotaByteCount: number;
  /** While set, every request fails with this code. */
  errorCode: BackupApiErrorCode | null;
  /** Wraps every request. Replace it to add latency, count requests or lose a response. */
  interceptRequest: <Result>(
    name: RequestName,
    handleRequest: () => Promise<Result>,
  ) => Promise<Result>;
}

export function createFakeBackupService(): FakeBackupService {
  const crypto = globalThis.crypto as Crypto;

  function sendRequest<Result>(
    name: RequestName,
    handleRequest: () => Result | Promise<Result>,
  ): Promise<Result> {
    return fake.interceptRequest(name, async () => {
      if (fake.errorCode !== null) throw new BackupApiError(fake.errorCode);
      return handleRequest();
    });
  }

  function issueToken(account: FakeBackupAccount): TokenResponse {
    const token = generateId(crypto);
    account.tokens.add(token);
    return { accountId: account.id, token };
  }

  function getAccountApi(token: string): AccountApi {
    function sendAuthenticated<Result>(
      name: RequestName,
      handleRequest: (account: FakeBackupAccount) => Result | Promise<Result>,
    ): Promise<Result> {
      return sendRequest(name, () => {
        const account = [...fake.accounts.values()].find(({ tokens }) => tokens.has(token));
        if (account === undefined) throw new BackupApiError('invalidToken');
        return handleRequest(account);
      });
    }

    return {
      logOut: () => sendAuthenticated('logOut', (account) => void account.tokens.delete(token)),
      getAccount: () =>
        sendAuthenticated('getAccount', (account) => ({
          usedByteCount: countObjectBytes(account),
          quotaByteCount: fake.quotaByteCount,
          manifestHash: account.manifest?.hash ?? null,
        })),
      deleteAccount: () =>
        sendAuthenticated('deleteAccount', (account) => void fake.accounts.delete(account.email)),
      getManifest: () =>
        sendAuthenticated('getManifest', (account) => account.manifest?.bytes.slice() ?? null),
      putManifest: (bytes, expectedHash) =>
        sendAuthenticated('putManifest', async (account) => {
          const hash = await computeSha256(crypto, bytes);
          replaceManifest(account, { hash, bytes, expectedHash }, fake.quotaByteCount);
        }),
      hasObject: (hash) => sendAuthenticated('hasObject', (account) => account.objects.has(hash)),
      getObject: (hash) =>
        sendAuthenticated('getObject', (account) => {
          const bytes = account.objects.get(hash);
          if (bytes === undefined) throw new BackupApiError('notFound');
          return bytes.slice();
        }),
      putObject: (hash, bytes, role) =>
        sendAuthenticated('putObject', async (account) => {
          const bodyHash = await computeSha256(crypto, bytes);
          if (bodyHash !== hash) throw new BackupApiError('hashMismatch');
          storeObject(account, { hash, bytes, role }, fake.quotaByteCount);
        }),
      deleteObject: (hash) =>
        sendAuthenticated('deleteObject', (account) => {
          if (isObjectReferenced(account, hash)) throw new BackupApiError('objectReferenced');
          account.objects.delete(hash);
        }),
      listUnreferencedHashes: () =>
        sendAuthenticated('listUnreferencedHashes', (account) =>
          [...account.objects.keys()].filter((hash) => !isObjectReferenced(account, hash)),
        ),
    };
  }

  const fake: FakeBackupService = {
    defaultServerUrl: 'https://backup.example.com',
    isHttpAllowed: true,
    accounts: new Map(),
    quotaByteCount: 5_000_000_000,
    errorCode: null,
    interceptRequest: (_name, handleRequest) => handleRequest(),
    createApi: () => ({
      getAccountApi,
      registerAccount: (credentials) =>
        sendRequest('registerAccount', () => {
          if (fake.accounts.has(credentials.email)) throw new BackupApiError('emailTaken');
          const account = createFakeBackupAccount(generateId(crypto), credentials);
          fake.accounts.set(account.email, account);
          return issueToken(account);
        }),
      logIn: ({ email, loginSecret }) =>
        sendRequest('logIn', () => {
          const account = fake.accounts.get(email);
          if (account?.loginSecret !== loginSecret) throw new BackupApiError('invalidCredentials');
          return issueToken(account);
        }),
    }),
  };
  return fake;
}
