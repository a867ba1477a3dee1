import { expect, test } from 'vitest';

import { readFilesRecursively } from '../../../test/node/read-files';
import { addSyntheticDocuments } from '../../../test/synthetic-documents';
import { addTestDocument } from '../../../test/test-documents';
import { createTestPorts } from '../../../test/test-ports';
import { createTestVault } from '../../../test/test-vault';
import { trashDocuments } from '../library/trash';
import { readStorageUsage } from './storage-usage';

test('reports no document bytes for an empty vault', async () => {
  const vault = await createTestVault(await createTestPorts());

  expect(await readStorageUsage(vault)).toMatchObject({ documentByteCount: 0, trashByteCount: 0 });
});

test('matches the size of the files on disk when pages share blobs', async () => {
  const ports = await createTestPorts();
  const vault = await createTestVault(ports);
  await addSyntheticDocuments(vault, { documentCount: 3 });
  await trashDocuments(vault, [await addTestDocument(vault)]);

  const files = [...readFilesRecursively(ports.fileStore.rootDirectory).values()];
  expect((await readStorageUsage(vault)).totalByteCount).toBe(Buffer.concat(files).length);
});

test('moves the bytes of a deleted document to Trash', async () => {
  const vault = await createTestVault(await createTestPorts());
  const documentId = await addTestDocument(vault);
  const { documentByteCount } = await readStorageUsage(vault);

  await trashDocuments(vault, [documentId]);

  expect(await readStorageUsage(vault)).toMatchObject({
    documentByteCount: 0,
    trashByteCount: documentByteCount,
  });
});
