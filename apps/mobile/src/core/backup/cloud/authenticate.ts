import { emailSchema } from '@paperlatch/backup-protocol';
import { stringToUint8Array, uint8ArrayToHex } from 'uint8array-extras';

import { derivePbkdf2Key } from '../../crypto/pbkdf2';
import { hasErrorCode } from '../../ports/backup-api';
import type { Crypto } from '../../ports/crypto';
import type { Ports } from '../../ports/platform';
import { getSecretLength, normalizeSecret, PASSPHRASE_ITERATION_COUNT } from '../passphrase';
import type { AccountSession } from './account-session';
import { sendWithRetries } from './retrying-api';
import { parseServerUrl } from './server-url';

export const MIN_PASSWORD_LENGTH = 8;

export interface AuthenticationInput {
  readonly mode: 'login' | 'register';
  readonly serverUrl: string;
  readonly email: string;
  readonly password: string;
  /** Ignored in `login` mode. */
  readonly repeatedPassword: string;
}

interface AuthenticationProblems {
  readonly serverUrl?: 'malformed' | 'insecure';
  readonly email?: 'malformed';
  readonly password?: 'empty' | 'tooShort';
  readonly repeatedPassword?: 'mismatch';
}

export function findAuthenticationProblems(
  input: AuthenticationInput,
  isHttpAllowed: boolean,
): AuthenticationProblems {
  const { status: urlStatus } = parseServerUrl(input.serverUrl, isHttpAllowed);
  const passwordLength = getSecretLength(input.password);
  const isRegistering = input.mode === 'register';
  const isRepeated = normalizeSecret(input.password) === normalizeSecret(input.repeatedPassword);
  return {
    ...(urlStatus !== 'valid' && { serverUrl: urlStatus }),
    ...(!emailSchema.safeParse(input.email).success && { email: 'malformed' }),
    ...(passwordLength === 0 && { password: 'empty' }),
    ...(isRegistering && passwordLength < MIN_PASSWORD_LENGTH && { password: 'tooShort' }),
    ...(isRegistering && !isRepeated && { repeatedPassword: 'mismatch' }),
  };
}

/**
 * Returns what the server receives in place of `password`. It costs as much to guess as a passphrase
 * slot, so reusing the password as the passphrase gives the server no advantage.
 */
export async function deriveLoginSecret(
  crypto: Crypto,
  email: string,
  password: string,
): Promise<string> {
  const passwordBytes = stringToUint8Array(normalizeSecret(password));
  const salt = stringToUint8Array(`paperlatch/v1/login/${email}`);
  return uint8ArrayToHex(
    await derivePbkdf2Key(crypto, passwordBytes, salt, PASSPHRASE_ITERATION_COUNT),
  );
}

/** Registers or logs in, and returns the session without storing it. Throws `BackupApiError`. */
export async function authenticateAccount(
  ports: Ports,
  input: AuthenticationInput,
): Promise<AccountSession> {
  const url = parseServerUrl(input.serverUrl, ports.backupService.isHttpAllowed);
  if (url.status !== 'valid') throw new RangeError(`serverUrl must be valid, got ${url.status}`);
  const { serverUrl } = url;
  const email = emailSchema.parse(input.email);
  const loginSecret = await deriveLoginSecret(ports.crypto, email, input.password);

  async function requestSession(methodName: 'logIn' | 'registerAccount'): Promise<AccountSession> {
    const response = await sendWithRetries(ports, { serverUrl }, (api) =>
      api[methodName]({ email, loginSecret }),
    );
    return { ...response, serverUrl, email };
  }

  if (input.mode === 'login') return requestSession('logIn');
  try {
    return await requestSession('registerAccount');
  } catch (error) {
    if (!hasErrorCode(error, 'emailTaken')) throw error;
    // An earlier attempt whose response was lost may have created the account.
    return requestSession('logIn').catch(() => Promise.reject(error));
  }
}
