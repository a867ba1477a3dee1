import { expect, test } from 'vitest';

import { expectAtomicOperation } from '../../../test/expect-atomic-operation';
import { addTestDocument } from '../../../test/test-documents';
import { createTestPorts } from '../../../test/test-ports';
import { createTestVault } from '../../../test/test-vault';
import { findDocument } from '../documents/document-repository';
import { listFolders } from './folder-tree';
import { createFolder, deleteFolder, FolderNotFoundError, renameFolder } from './folders';
import { trashDocuments } from './trash';

async function listFolderNames(vault) {
  return (await listFolders(vault.database)).map(({ name }) => name);
}

async function createNestedFolders(vault) {
  const rootId = await createFolder(vault, 'Household');
  const leafId = await createFolder(vault, 'Gas', await createFolder(vault, 'Bills', rootId));
  return { rootId, leafId };
}

test('lists folders depth first, with siblings in natural order', async () => {
  const vault = await createTestVault(await createTestPorts());
  await createFolder(vault, 'Travel');
  const parentId = await createFolder(vault, 'école');
  await createFolder(vault, 'Year 10', parentId);
  await createFolder(vault, 'Year 2', parentId);

  expect(await listFolders(vault.database)).toMatchObject([
    { name: 'école', depth: 0 },
    { name: 'Year 2', depth: 1 },
    { name: 'Year 10', depth: 1 },
    { name: 'Travel', depth: 0 },
  ]);
});

test('counts the documents at any depth that are outside Trash', async () => {
  const vault = await createTestVault(await createTestPorts());
  const { rootId, leafId } = await createNestedFolders(vault);
  await addTestDocument(vault, { folderId: rootId });
  await addTestDocument(vault, { folderId: leafId });
  await trashDocuments(vault, [await addTestDocument(vault, { folderId: leafId })]);

  const folders = await listFolders(vault.database);

  expect(folders.map(({ documentCount }) => documentCount)).toEqual([2, 1, 1]);
});

test('counts children and descendants separately', async () => {
  const vault = await createTestVault(await createTestPorts());
  await createNestedFolders(vault);

  const [root] = await listFolders(vault.database);

  expect(root).toMatchObject({ subfolderCount: 1, descendantCount: 2 });
});

test.each([
  { input: '  Tax \n\u00a02026 ', expectedName: 'Tax 2026' },
  { input: 'e\u0301'.repeat(60), expectedName: 'é'.repeat(60) },
  { input: '📁'.repeat(60), expectedName: '📁'.repeat(60) },
  { input: "100% '; DROP TABLE folders;--", expectedName: "100% '; DROP TABLE folders;--" },
])('stores the name $input', async ({ input, expectedName }) => {
  const vault = await createTestVault(await createTestPorts());

  await createFolder(vault, input);

  expect(await listFolderNames(vault)).toEqual([expectedName]);
});

test.each([
  { input: ' \u200b ', code: 'empty' },
  { input: 'a'.repeat(61), code: 'tooLong' },
  { input: 'ÉTÉ ', code: 'duplicate' },
  { input: 'e\u0301te\u0301', code: 'duplicate' },
])('rejects the top-level name $input as $code', async ({ input, code }) => {
  const vault = await createTestVault(await createTestPorts());
  await createFolder(vault, 'Été');

  await expect(createFolder(vault, input)).rejects.toMatchObject({ code });
});

test('rejects a duplicate name inside a folder', async () => {
  const vault = await createTestVault(await createTestPorts());
  const { rootId } = await createNestedFolders(vault);

  await expect(createFolder(vault, 'bills', rootId)).rejects.toMatchObject({ code: 'duplicate' });
});

test('allows the same name in another parent', async () => {
  const vault = await createTestVault(await createTestPorts());

  await createFolder(vault, 'Tax', await createFolder(vault, 'Tax'));

  expect(await listFolderNames(vault)).toEqual(['Tax', 'Tax']);
});

test('rejects a parent that does not exist', async () => {
  const vault = await createTestVault(await createTestPorts());

  await expect(createFolder(vault, 'Tax', 'missing')).rejects.toThrow(FolderNotFoundError);
});

test('allows a rename that changes only the case', async () => {
  const vault = await createTestVault(await createTestPorts());

  await renameFolder(vault, await createFolder(vault, 'vat'), 'VAT');

  expect(await listFolderNames(vault)).toEqual(['VAT']);
});

test('rejects a rename to the name of a sibling', async () => {
  const vault = await createTestVault(await createTestPorts());
  await createFolder(vault, 'Tax');
  const folderId = await createFolder(vault, 'Travel');

  await expect(renameFolder(vault, folderId, 'tax')).rejects.toMatchObject({ code: 'duplicate' });
});

test('deletes the descendants of a folder', async () => {
  const vault = await createTestVault(await createTestPorts());
  const { rootId } = await createNestedFolders(vault);
  await createFolder(vault, 'Travel');

  await deleteFolder(vault, rootId);

  expect(await listFolderNames(vault)).toEqual(['Travel']);
});

test('moves the documents of a deleted descendant to Unfiled', async () => {
  const vault = await createTestVault(await createTestPorts());
  const { rootId, leafId } = await createNestedFolders(vault);
  const documentId = await addTestDocument(vault, { folderId: leafId });

  await deleteFolder(vault, rootId);

  expect(await findDocument(vault.database, documentId)).toMatchObject({
    folderId: null,
    deletedAt: null,
  });
});

test('creates a folder atomically', async () => {
  await expectAtomicOperation({
    prepareVault: (vault) => createFolder(vault, 'Household'),
    runOperation: (vault, parentId) => createFolder(vault, 'Bills', parentId),
  });
});

test('renames a folder atomically', async () => {
  await expectAtomicOperation({
    prepareVault: (vault) => createFolder(vault, 'Household'),
    runOperation: (vault, folderId) => renameFolder(vault, folderId, 'Home'),
  });
});

test('deletes a folder atomically', async () => {
  await expectAtomicOperation({
    async prepareVault(vault) {
      const { rootId, leafId } = await createNestedFolders(vault);
      await addTestDocument(vault, { folderId: leafId });
      return rootId;
    },
    runOperation: deleteFolder,
  });
});
