import { beforeAll, expect, test } from 'vitest';

import { createFastKdfPorts } from '../../../../test/test-access';
import { authenticateAccount, deriveLoginSecret, findAuthenticationProblems } from './authenticate';

const INPUT = {
  mode: 'register',
  serverUrl: 'backup.example.com',
  email: 'owner@example.com',
  password: 'caf\u00e9 au lait',
  repeatedPassword: 'caf\u00e9 au lait',
};

let ports;
let accountId;

beforeAll(async () => {
  ports = await createFastKdfPorts();
  ({ accountId } = await authenticateAccount(ports, INPUT));
});

test('signs in with the email and password as another keyboard types them', async () => {
  const input = {
    ...INPUT,
    mode: 'login',
    email: ' Owner@Example.com ',
    password: 'cafe\u0301 au lait',
  };
  expect(await authenticateAccount(ports, input)).toMatchObject({ accountId, email: INPUT.email });
});

// Changing this derivation would lock every existing account out.
test('derives the documented login secret', async () => {
  expect(await deriveLoginSecret(crypto, INPUT.email, INPUT.password)).toBe(
    'b6c1377b9e2fca1c3ba80abe2ef25b0fa95a2a6f3ff6585094c8d80ae061a097',
  );
});

test('signs in when a registration is repeated', async () => {
  expect(await authenticateAccount(ports, INPUT)).toMatchObject({ accountId });
});

test('reports a taken email when the password differs', async () => {
  const input = { ...INPUT, password: 'another password' };
  await expect(authenticateAccount(ports, input)).rejects.toMatchObject({ code: 'emailTaken' });
});

test.each([
  [{ email: 'owner@example' }, { email: 'malformed' }],
  [{ password: 'short', repeatedPassword: 'short' }, { password: 'tooShort' }],
  [{ mode: 'login', password: ' ' }, { password: 'empty' }],
  [{ repeatedPassword: 'other' }, { repeatedPassword: 'mismatch' }],
  [{ serverUrl: 'http://example.com' }, { serverUrl: 'insecure' }],
])('finds the problem in %j', (changes, expectedProblems) => {
  expect(findAuthenticationProblems({ ...INPUT, ...changes }, false)).toEqual(expectedProblems);
});
