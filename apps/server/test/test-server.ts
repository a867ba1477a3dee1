import { randomBytes } from 'node:crypto';

import { encodeAssociatedData, type Credentials } from '@paperlatch/backup-protocol';
import type { FastifyInstance } from 'fastify';

import { createHttpBackupApi } from '../../mobile/src/core/backup/cloud/http-backup-api';
import type { AccountApi, BackupApi } from '../../mobile/src/core/ports/backup-api';
import { createApp } from '../src/app';
import { parseConfig } from '../src/config';
import { computeSha256 } from '../src/sha256';

export const TEST_QUOTA_BYTE_COUNT = 1000;

interface HashedBytes {
  readonly hash: string;
  readonly bytes: Uint8Array;
}

/** Starts an instance in this process, on a free loopback port, and returns it with the app's client. */
export async function startTestServer(
  databaseUrl: string,
  environment: NodeJS.Dict<string> = {},
): Promise<{ app: FastifyInstance; api: BackupApi }> {
  const app = await createApp(
    parseConfig({
      DATABASE_URL: databaseUrl,
      QUOTA_BYTES: String(TEST_QUOTA_BYTE_COUNT),
      AUTH_ATTEMPTS_PER_IP: '1000',
      LOG_LEVEL: 'silent',
      ...environment,
    }),
  );
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  return { app, api: createHttpBackupApi(fetch, url) };
}

export function generateCredentials(): Credentials {
  return {
    email: `${randomBytes(8).toString('hex')}@example.com`,
    loginSecret: randomBytes(32).toString('hex'),
  };
}

export async function registerTestAccount(api: BackupApi): Promise<AccountApi> {
  const { token } = await api.registerAccount(generateCredentials());
  return api.getAccountApi(token);
}

export function generateObject(byteCount = 100): HashedBytes {
  const bytes = new Uint8Array(randomBytes(byteCount));
  return { bytes, hash: computeSha256(bytes) };
}

/** Returns a unique envelope that lists `objects`. */
export function generateManifest(objects: readonly HashedBytes[] = []): HashedBytes {
  const header = {
    vaultId: randomBytes(8).toString('hex'),
    createdAt: 0,
    documentCount: 0,
    passphraseSlot: null,
    objectHashes: objects.map((object) => object.hash),
  };
  const bytes = encodeAssociatedData(header, 0);
  return { bytes, hash: computeSha256(bytes) };
}

export async function uploadObject(
  account: AccountApi,
  byteCount?: number,
  role: 'blob' | 'snapshot' = 'blob',
): Promise<HashedBytes> {
  const object = generateObject(byteCount);
  await account.putObject(object.hash, object.bytes, role);
  return object;
}
