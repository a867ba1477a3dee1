import { setImmediate as flushTasks } from 'node:timers/promises';

import { beforeEach, expect, test } from 'vitest';

import { createFakeClock } from '../../../../test/fakes/fake-clock';
import { createFakeNetwork } from '../../../../test/fakes/fake-network';
import { BackupApiError } from '../../ports/backup-api';
import { TransferAbortedError } from '../backup-errors';
import { sendWithRetries } from './retrying-api';

const TIME_STEP_MS = 500;

let ports;
let attempts;

const neverRespond = () => new Promise(() => undefined);
const rejectWith = (code) => () => Promise.reject(new BackupApiError(code));

/** Advances the clock until the request fails, and returns its error. */
async function runUntilFailure(sendRequest, options) {
  const errors = [];
  sendWithRetries(ports, { serverUrl: '', ...options }, sendRequest).catch((error) =>
    errors.push(error),
  );
  await flushTasks();
  while (errors.length === 0) {
    ports.clock.advanceTime(TIME_STEP_MS);
    await flushTasks();
  }
  return errors[0];
}

beforeEach(() => {
  const clock = createFakeClock();
  const startMs = clock.getElapsedMs();
  const createApi = (_serverUrl, signal) =>
    attempts.push({ signal, offsetMs: clock.getElapsedMs() - startMs });
  attempts = [];
  ports = { clock, network: createFakeNetwork(), backupService: { createApi } };
});

test('retries a 5xx three times with increasing delays', async () => {
  await runUntilFailure(rejectWith('serverError'));
  expect(attempts.map((attempt) => attempt.offsetMs)).toEqual([0, 500, 2000, 6000]);
});

test('aborts a request after 30 seconds and retries it', async () => {
  expect(await runUntilFailure(neverRespond)).toMatchObject({ code: 'unreachable' });
  expect(attempts[0].signal.aborted).toBe(true);
  expect(attempts[1].offsetMs).toBe(30_500);
});

test('extends the timeout in proportion to a large body', async () => {
  await runUntilFailure(neverRespond, { bodyByteCount: 1_000_000 });
  expect(attempts[1].offsetMs).toBe(60_500);
});

test('does not retry a refusal', async () => {
  await runUntilFailure(rejectWith('quotaExceeded'));
  expect(attempts).toHaveLength(1);
});

test('does not retry while offline', async () => {
  ports.network.setConnectionType('offline');
  await runUntilFailure(rejectWith('unreachable'));
  expect(attempts).toHaveLength(1);
});

test('aborts the request when the caller aborts', async () => {
  const controller = new AbortController();
  const failure = runUntilFailure(neverRespond, { signal: controller.signal });
  controller.abort();
  expect(await failure).toBeInstanceOf(TransferAbortedError);
  expect(attempts.map((attempt) => attempt.signal.aborted)).toEqual([true]);
});
