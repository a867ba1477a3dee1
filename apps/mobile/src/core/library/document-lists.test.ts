import { expect, test } from 'vitest';
import { z } from 'zod';

import { addTestDocument } from '../../../test/test-documents';
import { createTestPorts } from '../../../test/test-ports';
import { createTestVault } from '../../../test/test-vault';
import { updateDocumentDetails } from '../documents/document-repository';
import { setDocumentsStarred } from './document-actions';
import { listDocumentIds, listDocuments } from './document-lists';
import { createFolder } from './folders';
import { SORT_ORDERS } from './sort-order';
import { trashDocuments } from './trash';

const FIRST_PAGE = { offset: 0, limit: 30 };

async function listTitles(vault, scope, sortOrder) {
  const documents = await listDocuments(vault.database, scope, sortOrder, FIRST_PAGE);
  return documents.map(({ title }) => title);
}

/** Returns a reader whose `queryRows` yields the steps of the query plan. */
function createQueryPlanReader({ database }) {
  const stepSchema = z.object({ detail: z.string() }).transform(({ detail }) => detail);
  return {
    queryRows: (_schema, sql, parameters) =>
      database.queryRows(stepSchema, `EXPLAIN QUERY PLAN ${sql}`, parameters),
  };
}

test('lists the most recently updated document first', async () => {
  const vault = await createTestVault(await createTestPorts());
  const documentId = await addTestDocument(vault, { title: 'Edited' });
  await addTestDocument(vault, { title: 'Added later' });
  vault.ports.clock.advanceTime(1000);
  await updateDocumentDetails(vault, documentId, { notes: 'In the drawer' });

  expect(await listTitles(vault, 'all', 'updatedAt')).toEqual(['Edited', 'Added later']);
});

test('sorts titles in natural order, ignoring case and accents', async () => {
  const vault = await createTestVault(await createTestPorts());
  for (const title of ['Visa', 'bill 10', 'Échéance', 'Bill 2'])
    await addTestDocument(vault, { title });

  expect(await listTitles(vault, 'all', 'title')).toEqual([
    'Bill 2',
    'bill 10',
    'Échéance',
    'Visa',
  ]);
});

test('sorts documents without an expiry date last', async () => {
  const vault = await createTestVault(await createTestPorts());
  await addTestDocument(vault, { title: 'Never' });
  await addTestDocument(vault, { title: 'Later', expiryDate: '2031-03-14' });
  await addTestDocument(vault, { title: 'Sooner', expiryDate: '2027-01-28' });

  expect(await listTitles(vault, 'all', 'expiryDate')).toEqual(['Sooner', 'Later', 'Never']);
});

test('excludes the documents of a subfolder', async () => {
  const vault = await createTestVault(await createTestPorts());
  const folderId = await createFolder(vault, 'Household');
  await addTestDocument(vault, { title: 'Direct', folderId });
  await addTestDocument(vault, { folderId: await createFolder(vault, 'Bills', folderId) });

  expect(await listTitles(vault, { folderId }, 'title')).toEqual(['Direct']);
});

test.each(['all', 'starred', { folderId: null }])(
  'excludes Trash from the scope %j',
  async (scope) => {
    const vault = await createTestVault(await createTestPorts());
    const trashedId = await addTestDocument(vault);
    await setDocumentsStarred(
      vault,
      [trashedId, await addTestDocument(vault, { title: 'Kept' })],
      true,
    );
    await trashDocuments(vault, [trashedId]);

    expect(await listTitles(vault, scope, 'title')).toEqual(['Kept']);
  },
);

test.each(SORT_ORDERS)(
  'paginates documents with an equal %s without a gap or repeat',
  async (sortOrder) => {
    const vault = await createTestVault(await createTestPorts());
    for (let index = 0; index < 3; index++) await addTestDocument(vault);

    const pages = await Promise.all(
      [0, 2].map((offset) => listDocuments(vault.database, 'all', sortOrder, { offset, limit: 2 })),
    );

    expect(pages.flat().map(({ id }) => id)).toEqual(
      await listDocumentIds(vault.database, 'all', sortOrder),
    );
  },
);

test.each(SORT_ORDERS)('reads the order %s from an index', async (sortOrder) => {
  const reader = createQueryPlanReader(await createTestVault(await createTestPorts()));

  for (const scope of ['all', { folderId: null }, { folderId: 'folder' }]) {
    const steps = await listDocuments(reader, scope, sortOrder, FIRST_PAGE);
    expect(steps).not.toContainEqual(expect.stringContaining('TEMP B-TREE'));
  }
});
