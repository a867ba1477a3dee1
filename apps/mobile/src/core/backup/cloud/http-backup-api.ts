import {
  accountResponseSchema,
  BINARY_CONTENT_TYPE,
  errorResponseSchema,
  formatEtag,
  hashListResponseSchema,
  tokenResponseSchema,
  type Credentials,
  type TokenResponse,
} from '@paperlatch/backup-protocol';
import { uint8ArrayToString } from 'uint8array-extras';
import type { z } from 'zod';

import {
  BackupApiError,
  hasErrorCode,
  type AccountApi,
  type BackupApi,
  type BackupApiErrorCode,
} from '../../ports/backup-api';

/** For an error response without the protocol's body: a reply to HEAD, or a proxy's error page. */
const ERROR_CODE_BY_HTTP_STATUS: Readonly<Record<number, BackupApiErrorCode>> = {
  401: 'invalidToken',
  403: 'forbidden',
  404: 'notFound',
  412: 'manifestChanged',
  413: 'tooLarge',
  429: 'rateLimited',
};

interface HttpRequest {
  readonly method: 'GET' | 'HEAD' | 'POST' | 'PUT' | 'DELETE';
  readonly headers?: Record<string, string>;
  readonly body?: string | Uint8Array;
}

type SendRequest = (path: string, request: HttpRequest) => Promise<Uint8Array>;

type Fetch = (
  url: string,
  request: Omit<HttpRequest, 'body'> & {
    readonly body?: string | Uint8Array<ArrayBuffer>;
    readonly signal?: AbortSignal;
    readonly redirect: 'error';
    readonly credentials: 'omit';
  },
) => Promise<{ ok: boolean; status: number; arrayBuffer(): Promise<ArrayBuffer> }>;

function tryParseJson<Value>(schema: z.ZodType<Value>, body: Uint8Array): Value | null {
  try {
    return schema.parse(JSON.parse(uint8ArrayToString(body)));
  } catch {
    return null;
  }
}

function parseJson<Value>(schema: z.ZodType<Value>, body: Uint8Array): Value {
  const value = tryParseJson(schema, body);
  if (value === null) throw new BackupApiError('unexpectedResponse');
  return value;
}

function getErrorCode(httpStatus: number, body: Uint8Array): BackupApiErrorCode {
  if (httpStatus >= 500) return 'serverError';
  return (
    tryParseJson(errorResponseSchema, body)?.code ??
    ERROR_CODE_BY_HTTP_STATUS[httpStatus] ??
    'unexpectedResponse'
  );
}

function mapNotFoundToNull(error: unknown): null {
  if (hasErrorCode(error, 'notFound')) return null;
  throw error;
}

function createAccountApi(sendRequest: SendRequest): AccountApi {
  const getObjectPath = (hash: string): string => `/backup/objects/${hash}`;
  return {
    async logOut() {
      await sendRequest('/auth/logout', {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: '{}',
      });
    },
    getAccount: async () =>
      parseJson(accountResponseSchema, await sendRequest('/account', { method: 'GET' })),
    async deleteAccount() {
      await sendRequest('/account', { method: 'DELETE' });
    },
    getManifest: () => sendRequest('/backup/manifest', { method: 'GET' }).catch(mapNotFoundToNull),
    async putManifest(envelopeBytes, expectedHash) {
      const precondition: Record<string, string> =
        expectedHash === null ? { 'If-None-Match': '*' } : { 'If-Match': formatEtag(expectedHash) };
      await sendRequest('/backup/manifest', {
        method: 'PUT',
        headers: { 'Content-Type': BINARY_CONTENT_TYPE, ...precondition },
        body: envelopeBytes,
      });
    },
    async hasObject(hash) {
      const response = sendRequest(getObjectPath(hash), { method: 'HEAD' });
      return (await response.catch(mapNotFoundToNull)) !== null;
    },
    getObject: (hash) => sendRequest(getObjectPath(hash), { method: 'GET' }),
    async putObject(hash, bytes, role) {
      await sendRequest(`${getObjectPath(hash)}?role=${role}`, {
        method: 'PUT',
        headers: { 'Content-Type': BINARY_CONTENT_TYPE },
        body: bytes,
      });
    },
    async deleteObject(hash) {
      await sendRequest(getObjectPath(hash), { method: 'DELETE' });
    },
    async listUnreferencedHashes() {
      const body = await sendRequest('/backup/unreferenced-objects', { method: 'GET' });
      return parseJson(hashListResponseSchema, body).hashes;
    },
  };
}

export function createHttpBackupApi(
  fetch: Fetch,
  serverUrl: string,
  signal?: AbortSignal,
): BackupApi {
  async function sendRequest(path: string, request: HttpRequest): Promise<Uint8Array> {
    const { response, body } = await fetchResponse(path, request).catch((error: unknown) => {
      throw new BackupApiError('unreachable', error);
    });
    if (!response.ok) throw new BackupApiError(getErrorCode(response.status, body));
    return body;
  }

  async function fetchResponse(
    path: string,
    request: HttpRequest,
  ): Promise<{ response: Awaited<ReturnType<Fetch>>; body: Uint8Array }> {
    const response = await fetch(serverUrl + path, {
      ...request,
      // The app allocates no SharedArrayBuffer, which the DOM's body type excludes.
      body: request.body as string | Uint8Array<ArrayBuffer> | undefined,
      signal,
      // A redirect could send the login secret to another host or over plain HTTP.
      redirect: 'error',
      credentials: 'omit',
    });
    return { response, body: new Uint8Array(await response.arrayBuffer()) };
  }

  async function requestToken(path: string, credentials: Credentials): Promise<TokenResponse> {
    const body = await sendRequest(path, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(credentials),
    });
    return parseJson(tokenResponseSchema, body);
  }

  return {
    registerAccount: (credentials) => requestToken('/auth/register', credentials),
    logIn: (credentials) => requestToken('/auth/login', credentials),
    getAccountApi: (token) =>
      createAccountApi((path, request) =>
        sendRequest(path, {
          ...request,
          headers: { ...request.headers, Authorization: `Bearer ${token}` },
        }),
      ),
  };
}
