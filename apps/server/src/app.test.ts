import { MAX_ENVELOPE_BYTE_COUNT, MAX_OBJECT_BYTE_COUNT } from '@paperlatch/backup-protocol';
import { afterEach, beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { reduceScryptCost } from '../test/fast-scrypt';
import { createTestDatabase } from '../test/test-database';
import {
  generateCredentials,
  generateManifest,
  generateObject,
  registerTestAccount,
  startTestServer,
  uploadObject,
} from '../test/test-server';
import { parseConfig } from './config';

const OBJECT_URL = `/backup/objects/${generateObject().hash}`;

let database;
let startedApps = [];

async function startInstance(environment) {
  const instance = await startTestServer(database.url, environment);
  startedApps.push(instance.app);
  return instance;
}

/** Returns a function that sends raw requests for a new account. */
async function createRawClient() {
  const { app, api } = await startInstance();
  const { token } = await api.registerAccount(generateCredentials());
  const baseHeaders = {
    authorization: `Bearer ${token}`,
    'content-type': 'application/octet-stream',
  };
  return (request) => app.inject({ ...request, headers: { ...baseHeaders, ...request.headers } });
}

beforeAll(reduceScryptCost);

beforeEach(async () => {
  database = await createTestDatabase();
  startedApps = [];
});

afterEach(async () => {
  await Promise.all(startedApps.map((app) => app.close()));
  await database?.dropSchema();
});

test('lets exactly one of 20 concurrent manifest writes win across two instances', async () => {
  const instances = await Promise.all([startInstance(), startInstance()]);
  const { token } = await instances[0].api.registerAccount(generateCredentials());
  const accounts = instances.map(({ api }) => api.getAccountApi(token));

  // The first round sends If-None-Match, and the second If-Match.
  for (let round = 0; round < 2; round++) {
    const { manifestHash } = await accounts[0].getAccount();
    const manifests = Array.from({ length: 20 }, () => generateManifest());
    const results = await Promise.allSettled(
      manifests.map(({ bytes }, index) => accounts[index % 2].putManifest(bytes, manifestHash)),
    );
    const acceptedManifest =
      manifests[results.findIndex((result) => result.status === 'fulfilled')];
    expect(results.filter((result) => result.reason?.code === 'manifestChanged')).toHaveLength(19);
    expect(await accounts[1].getManifest()).toEqual(acceptedManifest.bytes);
  }
});

test('never commits a manifest while its object is being deleted', async () => {
  const account = await registerTestAccount((await startInstance()).api);
  for (let round = 0; round < 10; round++) {
    const object = await uploadObject(account, 10);
    const { manifestHash } = await account.getAccount();
    const results = await Promise.allSettled([
      account.putManifest(generateManifest([object]).bytes, manifestHash),
      account.deleteObject(object.hash),
    ]);
    expect(results.filter((result) => result.status === 'fulfilled')).toHaveLength(1);
  }
});

test('replaces the corrupt bytes of an object that is uploaded again', async () => {
  const account = await registerTestAccount((await startInstance()).api);
  const { hash, bytes } = await uploadObject(account);
  await database.queryRows("UPDATE objects SET bytes = 'corrupt'");
  await account.putObject(hash, bytes, 'blob');
  expect(await account.getObject(hash)).toEqual(bytes);
});

describe('authentication', () => {
  test('is required on every account and backup route', async () => {
    const { app } = await startInstance();
    const methodsByUrl = {
      '/auth/logout': ['POST'],
      '/account': ['GET', 'DELETE'],
      '/backup/manifest': ['GET', 'PUT'],
      '/backup/unreferenced-objects': ['GET'],
      [OBJECT_URL]: ['GET', 'HEAD', 'PUT', 'DELETE'],
    };
    for (const [url, methods] of Object.entries(methodsByUrl)) {
      for (const method of methods) {
        expect((await app.inject({ method, url })).statusCode, `${method} ${url}`).toBe(401);
      }
    }
  });

  test('refuses an expired token', async () => {
    const account = await registerTestAccount((await startInstance()).api);
    await database.queryRows('UPDATE tokens SET expires_at = now()');
    await expect(account.getAccount()).rejects.toMatchObject({ code: 'invalidToken' });
  });

  test('renews a token when the account is read', async () => {
    const account = await registerTestAccount((await startInstance()).api);
    await database.queryRows("UPDATE tokens SET expires_at = now() + interval '1 day'");
    await account.getAccount();
    expect(
      await database.queryRows("SELECT FROM tokens WHERE expires_at > now() + interval '179 days'"),
    ).toHaveLength(1);
  });

  test('closes registration but not login', async () => {
    const credentials = generateCredentials();
    await (await startInstance()).api.registerAccount(credentials);
    const { api } = await startInstance({ REGISTRATION_OPEN: 'false' });
    await expect(api.registerAccount(generateCredentials())).rejects.toMatchObject({
      code: 'registrationClosed',
    });
    expect(await api.logIn(credentials)).toHaveProperty('token');
  });

  test('limits the login attempts for an email across instances', async () => {
    const environment = { AUTH_ATTEMPTS_PER_EMAIL: '1' };
    const [first, second] = [await startInstance(environment), await startInstance(environment)];
    const credentials = generateCredentials();
    await expect(first.api.logIn(credentials)).rejects.toMatchObject({
      code: 'invalidCredentials',
    });
    await expect(second.api.logIn(credentials)).rejects.toMatchObject({ code: 'rateLimited' });
  });

  test.each([
    ['ignores X-Forwarded-For by default', '', 429],
    ['reads X-Forwarded-For from a trusted proxy', '127.0.0.1', 201],
  ])('limits registration per address, and %s', async (_name, trustedProxies, expectedStatus) => {
    const { app } = await startInstance({
      AUTH_ATTEMPTS_PER_IP: '1',
      TRUSTED_PROXIES: trustedProxies,
    });
    const registerFrom = (address) =>
      app.inject({
        method: 'POST',
        url: '/auth/register',
        headers: { 'x-forwarded-for': address },
        payload: generateCredentials(),
      });
    await registerFrom('192.0.2.1');
    expect((await registerFrom('192.0.2.2')).statusCode).toBe(expectedStatus);
  });
});

describe('a raw request', () => {
  test.each([
    ['an object', OBJECT_URL, MAX_OBJECT_BYTE_COUNT],
    ['a manifest', '/backup/manifest', MAX_ENVELOPE_BYTE_COUNT],
  ])('is refused from its Content-Length if %s is too large', async (_name, url, maxByteCount) => {
    const sendRequest = await createRawClient();
    const headers = { 'content-length': String(maxByteCount + 1) };
    expect((await sendRequest({ method: 'PUT', url, headers, payload: 'x' })).statusCode).toBe(413);
  });

  test('needs a precondition to write a manifest', async () => {
    const sendRequest = await createRawClient();
    const payload = Buffer.from(generateManifest().bytes);
    expect(
      (await sendRequest({ method: 'PUT', url: '/backup/manifest', payload })).statusCode,
    ).toBe(428);
  });

  test('gets the quoted hash of the manifest as its ETag', async () => {
    const sendRequest = await createRawClient();
    const { bytes, hash } = generateManifest();
    const url = '/backup/manifest';
    await sendRequest({
      method: 'PUT',
      url,
      headers: { 'if-none-match': '*' },
      payload: Buffer.from(bytes),
    });
    expect((await sendRequest({ method: 'GET', url })).headers.etag).toBe(`"${hash}"`);
  });

  test('is refused if the object name is not a hash', async () => {
    const sendRequest = await createRawClient();
    const response = await sendRequest({ method: 'GET', url: '/backup/objects/passport.jpg' });
    expect(response.json()).toMatchObject({ code: 'invalidRequest' });
  });
});

test('deletes only the objects that have been unreferenced for 7 days', async () => {
  const account = await registerTestAccount((await startInstance()).api);
  await account.putManifest(generateManifest([await uploadObject(account, 1)]).bytes, null);
  await uploadObject(account, 10);
  await database.queryRows(
    "UPDATE objects SET unreferenced_since = unreferenced_since - interval '8 days'",
  );
  await uploadObject(account, 100);
  // An instance cleans up when it starts, and waits for that before it closes.
  await (await startInstance()).app.close();
  expect((await account.getAccount()).usedByteCount).toBe(101);
});

test('reports its health, also after PostgreSQL has closed its connections', async () => {
  const applicationName = generateCredentials().email;
  const { app } = await startInstance({
    DATABASE_URL: `${database.url}&application_name=${applicationName}`,
  });
  await database.queryRows(
    'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE application_name = $1',
    [applicationName],
  );
  await expect
    .poll(async () => (await app.inject('/health')).json(), { timeout: 20_000 })
    .toEqual({ status: 'ok' });
});

test('names PostgreSQL and DATABASE_URL when the variable is missing', () => {
  expect(() => parseConfig({ DATABASE_URL: '' })).toThrow(/PostgreSQL.*DATABASE_URL/s);
});
