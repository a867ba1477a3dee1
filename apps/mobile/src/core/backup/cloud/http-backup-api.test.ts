import { expect, test } from 'vitest';

import { createHttpBackupApi } from './http-backup-api';

function getAccount(fetchResponse) {
  return createHttpBackupApi(fetchResponse, 'https://backup.example.com')
    .getAccountApi('token')
    .getAccount();
}

test.each([
  [200, 'unexpectedResponse'],
  [403, 'forbidden'],
  [413, 'tooLarge'],
  [502, 'serverError'],
])('maps an HTML page with status %i to %s', async (status, code) => {
  await expect(getAccount(async () => new Response('<html>', { status }))).rejects.toMatchObject({
    code,
  });
});

test('reports a connection that breaks during the body as unreachable', async () => {
  const body = new ReadableStream({ pull: (controller) => controller.error(new Error('Reset')) });
  await expect(getAccount(async () => new Response(body))).rejects.toMatchObject({
    code: 'unreachable',
  });
});
