import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { createFakeBackupService } from '../../mobile/test/fakes/fake-backup-service';
import { reduceScryptCost } from './fast-scrypt';
import { createTestDatabase } from './test-database';
import {
  generateCredentials,
  generateManifest,
  generateObject,
  registerTestAccount,
  startTestServer,
  TEST_QUOTA_BYTE_COUNT,
  uploadObject,
} from './test-server';

async function startFake() {
  const service = Object.assign(createFakeBackupService(), {
    quotaByteCount: TEST_QUOTA_BYTE_COUNT,
  });
  return { api: service.createApi(service.defaultServerUrl) };
}

async function startServer() {
  const database = await createTestDatabase();
  const { app, api } = await startTestServer(database.url);
  return { api, closeServer: () => app.close().then(() => database.dropSchema()) };
}

function expectErrorCode(request, code) {
  return expect(request).rejects.toMatchObject({ code });
}

beforeAll(reduceScryptCost);

describe.each([
  ['the fake', startFake],
  ['the server', startServer],
])('%s', (_name, startImplementation) => {
  let api;
  let closeServer;
  let credentials;
  let account;

  beforeAll(async () => {
    ({ api, closeServer } = await startImplementation());
  });
  afterAll(() => closeServer?.());
  beforeEach(async () => {
    credentials = generateCredentials();
    account = api.getAccountApi((await api.registerAccount(credentials)).token);
  });

  test('starts an account without a manifest or usage', async () => {
    expect(await account.getManifest()).toBeNull();
    expect(await account.getAccount()).toEqual({
      usedByteCount: 0,
      quotaByteCount: TEST_QUOTA_BYTE_COUNT,
      manifestHash: null,
    });
  });

  test('refuses a second account for an email', () =>
    expectErrorCode(api.registerAccount(credentials), 'emailTaken'));

  test('answers an unknown email like a wrong login secret', async () => {
    const { email, loginSecret } = generateCredentials();
    await expectErrorCode(api.logIn({ ...credentials, email }), 'invalidCredentials');
    await expectErrorCode(api.logIn({ ...credentials, loginSecret }), 'invalidCredentials');
  });

  test('revokes only the token that logs out', async () => {
    const otherSession = api.getAccountApi((await api.logIn(credentials)).token);
    await account.logOut();
    await expectErrorCode(account.hasObject(generateObject().hash), 'invalidToken');
    expect(await otherSession.getManifest()).toBeNull();
  });

  test('returns a stored object', async () => {
    const { hash, bytes } = await uploadObject(account);
    expect(await account.hasObject(hash)).toBe(true);
    expect(await account.getObject(hash)).toEqual(bytes);
  });

  test('counts an object once however often it is uploaded', async () => {
    const { hash, bytes } = generateObject(600);
    await Promise.all(Array.from({ length: 5 }, () => account.putObject(hash, bytes, 'blob')));
    expect((await account.getAccount()).usedByteCount).toBe(600);
  });

  test('refuses an object that does not match its hash', () =>
    expectErrorCode(
      account.putObject(generateObject().hash, generateObject().bytes, 'blob'),
      'hashMismatch',
    ));

  test('returns the manifest that replaced the expected one', async () => {
    const [first, second] = [generateManifest(), generateManifest()];
    await account.putManifest(first.bytes, null);
    await account.putManifest(second.bytes, first.hash);
    expect(await account.getManifest()).toEqual(second.bytes);
    expect((await account.getAccount()).manifestHash).toBe(second.hash);
  });

  test('refuses a manifest whose precondition is stale', async () => {
    await account.putManifest(generateManifest().bytes, null);
    const { bytes, hash } = generateManifest();
    await expectErrorCode(account.putManifest(bytes, null), 'manifestChanged');
    await expectErrorCode(account.putManifest(bytes, hash), 'manifestChanged');
  });

  test('refuses a manifest that lists a missing object', () =>
    expectErrorCode(
      account.putManifest(generateManifest([generateObject()]).bytes, null),
      'objectMissing',
    ));

  test('refuses a manifest that is not an envelope', () =>
    expectErrorCode(account.putManifest(generateObject().bytes, null), 'invalidRequest'));

  test('refuses to delete an object that the manifest lists', async () => {
    const object = await uploadObject(account);
    await account.putManifest(generateManifest([object]).bytes, null);
    await expectErrorCode(account.deleteObject(object.hash), 'objectReferenced');
  });

  test('lists the objects that a new manifest dropped', async () => {
    const [droppedObject, keptObject] = [await uploadObject(account), await uploadObject(account)];
    const manifest = generateManifest([droppedObject, keptObject]);
    await account.putManifest(manifest.bytes, null);
    await account.putManifest(generateManifest([keptObject]).bytes, manifest.hash);
    expect(await account.listUnreferencedHashes()).toEqual([droppedObject.hash]);
  });

  test('frees the quota of a deleted object once', async () => {
    const { hash } = await uploadObject(account);
    await Promise.all([account.deleteObject(hash), account.deleteObject(hash)]);
    expect((await account.getAccount()).usedByteCount).toBe(0);
  });

  test('holds the quota under concurrent uploads', async () => {
    const results = await Promise.allSettled(
      Array.from({ length: 20 }, () => uploadObject(account, 300)),
    );
    expect(results.filter((result) => result.reason?.code === 'quotaExceeded')).toHaveLength(17);
    expect((await account.getAccount()).usedByteCount).toBe(900);
  });

  describe('with a full quota', () => {
    let blob;
    let manifest;

    beforeEach(async () => {
      blob = await uploadObject(account, TEST_QUOTA_BYTE_COUNT);
      manifest = generateManifest([blob]);
      await account.putManifest(manifest.bytes, null);
    });

    test('admits a stored object again', async () => {
      await expect(account.putObject(blob.hash, blob.bytes, 'blob')).resolves.toBeUndefined();
    });

    test('admits one snapshot of several', async () => {
      await Promise.allSettled(
        Array.from({ length: 5 }, () => uploadObject(account, 100, 'snapshot')),
      );
      expect(await account.listUnreferencedHashes()).toHaveLength(1);
    });

    test('admits a manifest only if it frees space', async () => {
      const snapshot = await uploadObject(account, 100, 'snapshot');
      const replaceManifest = (objects) =>
        account.putManifest(generateManifest(objects).bytes, manifest.hash);
      await expectErrorCode(replaceManifest([blob, snapshot]), 'quotaExceeded');
      await expect(replaceManifest([snapshot])).resolves.toBeUndefined();
    });
  });

  test('lets no other account read, probe, list or delete an object', async () => {
    const object = await uploadObject(account);
    const otherAccount = await registerTestAccount(api);
    expect(await otherAccount.hasObject(object.hash)).toBe(false);
    expect(await otherAccount.listUnreferencedHashes()).toEqual([]);
    await expectErrorCode(otherAccount.getObject(object.hash), 'notFound');
    await expectErrorCode(
      otherAccount.putManifest(generateManifest([object]).bytes, null),
      'objectMissing',
    );
    await otherAccount.deleteObject(object.hash);
    expect(await account.hasObject(object.hash)).toBe(true);
  });

  test('keeps nothing of a deleted account for its email', async () => {
    const { hash } = await uploadObject(account);
    await account.deleteAccount();
    await expectErrorCode(account.getAccount(), 'invalidToken');
    const newAccount = api.getAccountApi((await api.registerAccount(credentials)).token);
    expect(await newAccount.hasObject(hash)).toBe(false);
  });
});
