import { expect, test } from 'vitest';

import { expectAtomicOperation } from '../../../test/expect-atomic-operation';
import { createTestPorts } from '../../../test/test-ports';
import { createTestVault, reopenVault } from '../../../test/test-vault';
import { readSortOrder, saveSortOrder } from './sort-order';

test('keeps the sort order after the vault is reopened', async () => {
  const vault = await createTestVault(await createTestPorts());
  await saveSortOrder(vault, 'title');

  const { database } = await reopenVault(vault);

  expect(await readSortOrder(database)).toBe('title');
});

test('saves the sort order atomically', async () => {
  await expectAtomicOperation({
    prepareVault: (vault) => saveSortOrder(vault, 'title'),
    runOperation: (vault) => saveSortOrder(vault, 'expiryDate'),
  });
});
