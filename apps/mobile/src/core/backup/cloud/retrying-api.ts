import {
  BackupApiError,
  hasErrorCode,
  type AccountApi,
  type BackupApi,
} from '../../ports/backup-api';
import type { Clock } from '../../ports/clock';
import type { Ports } from '../../ports/platform';
import { assertNotAborted, TransferAbortedError } from '../backup-errors';
import type { AccountSession } from './account-session';

const REQUEST_TIMEOUT_MS = 30_000;
/** A larger body extends the timeout in proportion, so that four transfers succeed at 0.6 Mbit/s. */
const BYTE_COUNT_PER_TIMEOUT = 500_000;
const RETRY_DELAYS_MS = [500, 1500, 4000];

interface RequestOptions {
  readonly serverUrl: string;
  readonly signal?: AbortSignal;
  /** The size of the request's or the response's body, if it is known. */
  readonly bodyByteCount?: number;
}

/** Settles as `promise` does, unless `signal` aborts first. */
function raceWithSignal<Result>(promise: Promise<Result>, signal?: AbortSignal): Promise<Result> {
  return new Promise((resolve, reject) => {
    const rejectAsAborted = (): void => reject(new TransferAbortedError());
    if (signal?.aborted) rejectAsAborted();
    signal?.addEventListener('abort', rejectAsAborted);
    void promise
      .then(resolve, reject)
      .finally(() => signal?.removeEventListener('abort', rejectAsAborted));
  });
}

function waitForDelay(clock: Clock, delayMs: number): Promise<void> {
  return new Promise((resolve) => clock.startTimer(resolve, delayMs));
}

async function sendWithTimeout<Result>(
  { backupService, clock }: Ports,
  { serverUrl, signal, bodyByteCount = 0 }: RequestOptions,
  sendRequest: (api: BackupApi) => Promise<Result>,
): Promise<Result> {
  assertNotAborted(signal);
  const timeoutMs = REQUEST_TIMEOUT_MS * Math.max(1, bodyByteCount / BYTE_COUNT_PER_TIMEOUT);
  const requestController = new AbortController();
  let cancelTimer = (): void => undefined;
  const response = new Promise<Result>((resolve, reject) => {
    cancelTimer = clock.startTimer(() => reject(new BackupApiError('unreachable')), timeoutMs);
    sendRequest(backupService.createApi(serverUrl, requestController.signal)).then(resolve, reject);
  });
  try {
    return await raceWithSignal(response, signal);
  } catch (error) {
    requestController.abort();
    throw error;
  } finally {
    cancelTimer();
  }
}

/** Sends a request with a timeout. While online, retries it with backoff after no response or a 5xx. */
export async function sendWithRetries<Result>(
  ports: Ports,
  options: RequestOptions,
  sendRequest: (api: BackupApi) => Promise<Result>,
): Promise<Result> {
  for (const delayMs of RETRY_DELAYS_MS) {
    try {
      return await sendWithTimeout(ports, options, sendRequest);
    } catch (error) {
      const isTransient = hasErrorCode(error, 'unreachable', 'serverError');
      if (!isTransient || (await ports.network.getConnectionType()) === 'offline') throw error;
    }
    await raceWithSignal(waitForDelay(ports.clock, delayMs), options.signal);
  }
  return sendWithTimeout(ports, options, sendRequest);
}

/** Returns the account's API, with `sendWithRetries` around every call. */
export function createRetryingApi(
  ports: Ports,
  { serverUrl, token }: AccountSession,
  signal?: AbortSignal,
): AccountApi {
  function sendRequest<Result>(
    callApi: (api: AccountApi) => Promise<Result>,
    bodyByteCount?: number,
  ): Promise<Result> {
    return sendWithRetries(ports, { serverUrl, signal, bodyByteCount }, (api) =>
      callApi(api.getAccountApi(token)),
    );
  }

  return {
    logOut: () => sendRequest((api) => api.logOut()),
    getAccount: () => sendRequest((api) => api.getAccount()),
    deleteAccount: () => sendRequest((api) => api.deleteAccount()),
    getManifest: () => sendRequest((api) => api.getManifest()),
    putManifest: (bytes, expectedHash) =>
      sendRequest((api) => api.putManifest(bytes, expectedHash), bytes.length),
    hasObject: (hash) => sendRequest((api) => api.hasObject(hash)),
    getObject: (hash) => sendRequest((api) => api.getObject(hash)),
    putObject: (hash, bytes, role) =>
      sendRequest((api) => api.putObject(hash, bytes, role), bytes.length),
    deleteObject: (hash) => sendRequest((api) => api.deleteObject(hash)),
    listUnreferencedHashes: () => sendRequest((api) => api.listUnreferencedHashes()),
  };
}
