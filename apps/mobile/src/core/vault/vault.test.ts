import { beforeEach, describe, expect, test, vi } from 'vitest';
import { z } from 'zod';

import { expectAtomicOperation } from '../../../test/expect-atomic-operation';
import { addTestDocument } from '../../../test/test-documents';
import { createTestPorts } from '../../../test/test-ports';
import { createTestVault, reopenVault } from '../../../test/test-vault';
import { readSetting, writeSetting } from './settings';
import type { Vault } from './vault';
import { VaultLockedError } from './vault-errors';

const COUNTER = { key: 'counter', schema: z.number(), defaultValue: 0 };

let vault: Vault;

beforeEach(async () => {
  vault = await createTestVault(await createTestPorts());
});

function incrementCounter() {
  return vault.runTransaction(async (transaction) =>
    writeSetting(transaction, COUNTER, (await readSetting(transaction, COUNTER)) + 1),
  );
}

function failAfterWrite() {
  return vault.runTransaction(async (transaction) => {
    await writeSetting(transaction, COUNTER, 1);
    throw new Error('Operation failed');
  });
}

describe('runTransaction', () => {
  test('serializes concurrent transactions', async () => {
    await Promise.all([incrementCounter(), incrementCounter(), incrementCounter()]);

    expect(await readSetting(vault.database, COUNTER)).toBe(3);
  });

  test('never shows the rows of a failed transaction to a concurrent query', async () => {
    expect(
      await Promise.allSettled([failAfterWrite(), readSetting(vault.database, COUNTER)]),
    ).toMatchObject([{ status: 'rejected' }, { value: 0 }]);
  });

  test('notifies subscribers of commits only', async () => {
    const listener = vi.fn<() => void>();
    vault.subscribeToCommits(listener);

    await Promise.allSettled([failAfterWrite(), incrementCounter()]);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('saves blobs and rows atomically', async () => {
    await expectAtomicOperation({
      prepareVault: () => Promise.resolve(),
      runOperation: (faultyVault) => addTestDocument(faultyVault),
    });
  });
});

describe('close', () => {
  test('finishes the transactions that have been requested', async () => {
    void incrementCounter();

    const reopenedVault = await reopenVault(vault);

    expect(await readSetting(reopenedVault.database, COUNTER)).toBe(1);
  });

  test('lets a lock listener run one last transaction', async () => {
    vault.lockSignal.addEventListener('abort', () => void incrementCounter());

    const reopenedVault = await reopenVault(vault);

    expect(await readSetting(reopenedVault.database, COUNTER)).toBe(1);
  });

  test('rejects later transactions', async () => {
    await vault.close();

    await expect(incrementCounter()).rejects.toThrow(VaultLockedError);
  });

  test('withholds the vault key', async () => {
    await vault.close();

    expect(() => vault.getVaultKey()).toThrow(VaultLockedError);
  });
});
