import { expect, test } from 'vitest';

import { addTestDocument } from '../../../test/test-documents';
import { createTestPorts } from '../../../test/test-ports';
import { createTestVault } from '../../../test/test-vault';
import { setDocumentsStarred } from './document-actions';
import { readHomeSummary } from './home-summary';

async function addDocuments(vault, documentCount) {
  const documentIds = [];
  for (let index = 0; index < documentCount; index++) {
    vault.ports.clock.advanceTime(1000);
    documentIds.push(await addTestDocument(vault));
  }
  return documentIds;
}

test('lists the 10 most recent documents, newest first', async () => {
  const vault = await createTestVault(await createTestPorts());
  const documentIds = await addDocuments(vault, 11);

  const { recentDocuments } = await readHomeSummary(vault.database);

  expect(recentDocuments.map(({ id }) => id)).toEqual(documentIds.slice(1).reverse());
});

test.each([
  { starredCount: 12, hasMoreStarredDocuments: false },
  { starredCount: 13, hasMoreStarredDocuments: true },
])(
  'returns 12 of $starredCount starred documents',
  async ({ starredCount, hasMoreStarredDocuments }) => {
    const vault = await createTestVault(await createTestPorts());
    await setDocumentsStarred(vault, await addDocuments(vault, starredCount), true);

    const summary = await readHomeSummary(vault.database);

    expect(summary.starredDocuments).toHaveLength(12);
    expect(summary.hasMoreStarredDocuments).toBe(hasMoreStarredDocuments);
  },
);
