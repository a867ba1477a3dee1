import { expect, test } from 'vitest';

import { addTestDocument } from '../../../test/test-documents';
import { createTestPorts } from '../../../test/test-ports';
import { createTestVault } from '../../../test/test-vault';
import { listTags } from './tags';
import { trashDocuments } from './trash';

test('lists each tag once, in alphabetical order', async () => {
  const vault = await createTestVault(await createTestPorts());
  await addTestDocument(vault, { tags: ['Travel', 'car'] });
  await addTestDocument(vault, { tags: ['car'] });

  expect(await listTags(vault.database)).toEqual(['car', 'Travel']);
});

test('omits a tag that only documents in Trash have', async () => {
  const vault = await createTestVault(await createTestPorts());
  await trashDocuments(vault, [await addTestDocument(vault, { tags: ['car'] })]);

  expect(await listTags(vault.database)).toEqual([]);
});
