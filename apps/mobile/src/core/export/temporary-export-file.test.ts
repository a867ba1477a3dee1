import { webcrypto } from 'node:crypto';

import { beforeEach, describe, expect, test, vi } from 'vitest';

import { createFakeAppLifecycle } from '../../../test/fakes/fake-app-lifecycle';
import { createFakeClock } from '../../../test/fakes/fake-clock';
import { createFakeShareSheet } from '../../../test/fakes/fake-share-sheet';
import { createFakeTemporaryFileStore } from '../../../test/fakes/fake-temporary-file-store';
import { createTemporaryExportFile } from './temporary-export-file';

const MINUTE_MS = 60_000;
const FILE = { name: 'Lease.pdf', mimeType: 'application/pdf' };

function createFilePorts() {
  const temporaryFileStore = createFakeTemporaryFileStore();
  return {
    appLifecycle: createFakeAppLifecycle(),
    clock: createFakeClock(),
    crypto: webcrypto,
    shareSheet: createFakeShareSheet(temporaryFileStore),
    temporaryFileStore,
  };
}

let ports: ReturnType<typeof createFilePorts>;

beforeEach(() => {
  ports = createFilePorts();
});

function createFile() {
  return createTemporaryExportFile(ports, FILE, (output) => output.appendBytes(Uint8Array.of(1)));
}

function countFiles() {
  return ports.temporaryFileStore.listFilePaths().length;
}

test('deletes the file as soon as the share sheet releases it', async () => {
  await (await createFile()).shareFile();
  expect(countFiles()).toBe(0);
});

test('deletes the file after 10 minutes if the share sheet never returns', async () => {
  vi.spyOn(ports.shareSheet, 'shareFile').mockReturnValue(new Promise(() => undefined));
  void (await createFile()).shareFile();
  ports.clock.advanceTime(10 * MINUTE_MS - 1);
  expect(countFiles()).toBe(1);
  ports.clock.advanceTime(1);
  expect(countFiles()).toBe(0);
});

test('deletes an expired file on the next foreground if timers were suspended', async () => {
  vi.spyOn(ports.clock, 'startTimer').mockReturnValue(() => undefined);
  await createFile();
  ports.appLifecycle.setState('background');
  ports.clock.advanceTime(11 * MINUTE_MS);
  ports.appLifecycle.setState('active');
  expect(countFiles()).toBe(0);
});

test('deletes the file if the share sheet fails', async () => {
  vi.spyOn(ports.shareSheet, 'shareFile').mockRejectedValue(new Error('No activity'));
  await expect((await createFile()).shareFile()).rejects.toThrow('No activity');
  expect(countFiles()).toBe(0);
});

test('repeats a failed deletion at the next state change', async () => {
  vi.spyOn(ports.temporaryFileStore, 'deletePath').mockRejectedValueOnce(new Error('Busy'));
  await (await createFile()).deleteFile();
  ports.appLifecycle.setState('background');
  expect(countFiles()).toBe(0);
});

test('keeps two files of the same name apart', async () => {
  await createFile();
  await (await createFile()).deleteFile();
  expect(countFiles()).toBe(1);
});

describe('when the receiving app may still be reading', () => {
  beforeEach(async () => {
    ports.shareSheet.isFileReleased = false;
    await (await createFile()).shareFile();
  });

  test('keeps the file while the user is in the other app', () => {
    ports.appLifecycle.setState('background');
    ports.clock.advanceTime(9 * MINUTE_MS);
    expect(countFiles()).toBe(1);
  });

  test('deletes the file one minute after the user returns', () => {
    ports.appLifecycle.setState('background');
    ports.clock.advanceTime(3 * MINUTE_MS);
    ports.appLifecycle.setState('active');
    ports.clock.advanceTime(MINUTE_MS - 1);
    expect(countFiles()).toBe(1);
    ports.clock.advanceTime(1);
    expect(countFiles()).toBe(0);
  });

  test('deletes the file after 10 minutes if the user does not return', () => {
    ports.appLifecycle.setState('background');
    ports.clock.advanceTime(10 * MINUTE_MS);
    expect(countFiles()).toBe(0);
  });
});
