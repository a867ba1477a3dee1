import { expect, test } from 'vitest';

import { expectAtomicOperation } from '../../../test/expect-atomic-operation';
import { addTestDocument } from '../../../test/test-documents';
import { createTestPorts } from '../../../test/test-ports';
import { createTestVault } from '../../../test/test-vault';
import { findDocument } from '../documents/document-repository';
import { moveDocuments, setDocumentsStarred } from './document-actions';
import { createFolder, deleteFolder, FolderNotFoundError } from './folders';

function findDocuments(vault, documentIds) {
  return Promise.all(documentIds.map((id) => findDocument(vault.database, id)));
}

async function addTwoDocuments(vault) {
  return [await addTestDocument(vault), await addTestDocument(vault)];
}

test('moves only the given documents', async () => {
  const vault = await createTestVault(await createTestPorts());
  const documentIds = await addTwoDocuments(vault);
  const folderId = await createFolder(vault, 'Tax');

  await moveDocuments(vault, [documentIds[0]], folderId);

  expect(await findDocuments(vault, documentIds)).toMatchObject([{ folderId }, { folderId: null }]);
});

test('rejects a move to a folder that does not exist', async () => {
  const vault = await createTestVault(await createTestPorts());
  const documentId = await addTestDocument(vault);

  await expect(moveDocuments(vault, [documentId], 'missing')).rejects.toThrow(FolderNotFoundError);
});

test('undoing a move returns each document to its own folder', async () => {
  const vault = await createTestVault(await createTestPorts());
  const folderId = await createFolder(vault, 'Tax');
  const documentIds = [await addTestDocument(vault, { folderId }), await addTestDocument(vault)];
  const undo = await moveDocuments(vault, documentIds, await createFolder(vault, 'Travel'));

  await undo();

  expect(await findDocuments(vault, documentIds)).toMatchObject([{ folderId }, { folderId: null }]);
});

test('undoing a move uses Unfiled if the previous folder was deleted', async () => {
  const vault = await createTestVault(await createTestPorts());
  const folderId = await createFolder(vault, 'Tax');
  const documentId = await addTestDocument(vault, { folderId });
  const undo = await moveDocuments(vault, [documentId], await createFolder(vault, 'Travel'));
  await deleteFolder(vault, folderId);

  await undo();

  expect(await findDocument(vault.database, documentId)).toMatchObject({ folderId: null });
});

test('undoing a star keeps the stars that were already set', async () => {
  const vault = await createTestVault(await createTestPorts());
  const documentIds = await addTwoDocuments(vault);
  await setDocumentsStarred(vault, [documentIds[0]], true);
  const undo = await setDocumentsStarred(vault, documentIds, true);

  await undo();

  expect(await findDocuments(vault, documentIds)).toMatchObject([
    { isStarred: true },
    { isStarred: false },
  ]);
});

test('accepts more ids than SQLite has bound parameters', async () => {
  const vault = await createTestVault(await createTestPorts());
  const documentId = await addTestDocument(vault);
  const unknownIds = Array.from({ length: 40_000 }, (_, index) => `unknown-${index}`);

  await setDocumentsStarred(vault, [...unknownIds, documentId], true);

  expect(await findDocument(vault.database, documentId)).toMatchObject({ isStarred: true });
});

test('moves documents atomically', async () => {
  await expectAtomicOperation({
    prepareVault: async (vault) => ({
      documentIds: await addTwoDocuments(vault),
      folderId: await createFolder(vault, 'Tax'),
    }),
    runOperation: (vault, { documentIds, folderId }) => moveDocuments(vault, documentIds, folderId),
  });
});

test('stars documents atomically', async () => {
  await expectAtomicOperation({
    prepareVault: addTwoDocuments,
    runOperation: (vault, documentIds) => setDocumentsStarred(vault, documentIds, true),
  });
});
