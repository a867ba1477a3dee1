import { once } from 'node:events';
import { request as createRequest } from 'node:http';

import { afterAll, beforeAll, expect, test } from 'vitest';

import { openBackupWithKey, verifyBackup } from '../../mobile/src/core/backup/backup-reader';
import {
  authenticateAccount,
  deriveLoginSecret,
} from '../../mobile/src/core/backup/cloud/authenticate';
import { setCloudPassphrase, startSession } from '../../mobile/src/core/backup/cloud/cloud-actions';
import { openCloudSource } from '../../mobile/src/core/backup/cloud/cloud-source';
import { createHttpBackupApi } from '../../mobile/src/core/backup/cloud/http-backup-api';
import { getSyncJob } from '../../mobile/src/core/backup/cloud/sync-job';
import { deriveSubkey } from '../../mobile/src/core/vault/vault-keys';
import { addTestDocument } from '../../mobile/test/test-documents';
import { createTestPorts } from '../../mobile/test/test-ports';
import { createTestVault } from '../../mobile/test/test-vault';
import { startServerProcess } from '../test/server-process';
import { createTestDatabase } from '../test/test-database';
import { generateObject } from '../test/test-server';

const EMAIL = 'owner@example.com';
const PASSWORD = 'the typed password';
const PASSPHRASE = 'the typed passphrase';
const DOCUMENT = {
  title: 'Tenancy agreement',
  docNumber: 'TA-204-7781',
  pageTexts: ['Monthly rent'],
};

let database;
let server;
let vault;
let session;
let secrets;

/** Returns each secret in every encoding that could reach a column or a log line. */
async function listSecrets() {
  const { crypto } = vault.ports;
  const vaultKey = vault.getVaultKey();
  const subkeys = await Promise.all(
    ['blobs', 'manifest', 'database'].map((purpose) => deriveSubkey(crypto, vaultKey, purpose)),
  );
  const loginSecret = await deriveLoginSecret(crypto, EMAIL, PASSWORD);
  return [
    ...Object.values(DOCUMENT).flat(),
    PASSWORD,
    PASSPHRASE,
    loginSecret,
    session.token,
    vaultKey,
    ...subkeys,
  ]
    .map((secret) => Buffer.from(secret))
    .flatMap((bytes) => [bytes, bytes.toString('hex'), bytes.toString('base64')]);
}

async function dumpDatabase() {
  const tables = await database.queryRows(
    'SELECT tablename FROM pg_tables WHERE schemaname = current_schema()',
  );
  const rows = [];
  for (const { tablename } of tables)
    rows.push(...(await database.queryRows(`SELECT * FROM ${tablename}`)));
  const values = rows.flatMap((row) => Object.values(row));
  return Buffer.concat(
    values.map((value) => (Buffer.isBuffer(value) ? value : Buffer.from(JSON.stringify(value)))),
  );
}

beforeAll(async () => {
  database = await createTestDatabase();
  server = await startServerProcess({ DATABASE_URL: database.url });
  const createApi = (serverUrl, signal) => createHttpBackupApi(fetch, serverUrl, signal);
  const ports = { ...(await createTestPorts()), backupService: { isHttpAllowed: true, createApi } };
  vault = await createTestVault(ports);
  await addTestDocument(vault, DOCUMENT);
  session = await authenticateAccount(ports, {
    mode: 'register',
    serverUrl: server.url,
    email: EMAIL,
    password: PASSWORD,
  });
  await startSession(vault, session);
  await setCloudPassphrase(vault, session, PASSPHRASE);
  await getSyncJob(vault).requestRun();
  secrets = await listSecrets();
});

afterAll(async () => {
  await server?.stopServer();
  await database?.dropSchema();
});

test('returns a backup that the app verifies', async () => {
  const source = await openCloudSource(vault.ports, session);
  const backup = await openBackupWithKey(vault.ports.crypto, source, vault.getVaultKey());
  await verifyBackup(backup);
  expect(backup.snapshot.documents).toMatchObject([{ title: DOCUMENT.title }]);
});

test('stores no title, text, key, password or token', async () => {
  const dump = await dumpDatabase();
  expect(dump.includes(vault.id)).toBe(true);
  expect(secrets.filter((secret) => dump.includes(secret))).toEqual([]);
});

test('logs no secret and no email address', () => {
  const log = Buffer.from(server.logLines.join('\n'));
  expect(log.includes('/backup/manifest')).toBe(true);
  expect([...secrets, EMAIL].filter((secret) => log.includes(secret))).toEqual([]);
});

test('finishes an upload in progress before it exits on SIGTERM', async () => {
  const { hash, bytes } = generateObject();
  const request = createRequest(`${server.url}/backup/objects/${hash}`, {
    method: 'PUT',
    headers: {
      authorization: `Bearer ${session.token}`,
      'content-type': 'application/octet-stream',
      expect: '100-continue',
    },
  });
  await once(request, 'continue');
  const exitCode = server.stopServer();
  const isAcceptingRequests = () =>
    fetch(`${server.url}/health`).then(
      ({ ok }) => ok,
      () => false,
    );
  await expect.poll(isAcceptingRequests, { timeout: 20_000 }).toBe(false);
  const [response] = await once(request.end(bytes), 'response');
  expect(response.statusCode).toBe(204);
  expect(await exitCode).toBe(0);
});
