import { expect, test } from 'vitest';

import { expectAtomicOperation } from '../../../test/expect-atomic-operation';
import { addTestDocument } from '../../../test/test-documents';
import { createTestPorts } from '../../../test/test-ports';
import { createTestVault, reopenVault } from '../../../test/test-vault';
import { findDocument, updateDocumentDetails } from './document-repository';

test('reads a document back after the vault is reopened', async () => {
  const vault = await createTestVault(await createTestPorts());
  const details = {
    title: "Robert'); DROP TABLE documents;--",
    tags: ['tools', 'home'],
    expiryDate: '2031-03-14',
  };
  const documentId = await addTestDocument(vault, { ...details, pageTexts: ['one', 'two'] });

  const { database } = await reopenVault(vault);

  expect(await findDocument(database, documentId)).toMatchObject({ ...details, pageCount: 2 });
});

test('keeps the first of several tags that differ only in case', async () => {
  const vault = await createTestVault(await createTestPorts());

  const documentId = await addTestDocument(vault, { tags: ['Été', 'car', 'ÉTÉ'] });

  expect(await findDocument(vault.database, documentId)).toMatchObject({ tags: ['Été', 'car'] });
});

test('keeps the fields that an update omits', async () => {
  const vault = await createTestVault(await createTestPorts());
  const documentId = await addTestDocument(vault, { notes: 'In the drawer' });

  await updateDocumentDetails(vault, documentId, { title: 'Passport' });

  expect(await findDocument(vault.database, documentId)).toMatchObject({
    title: 'Passport',
    notes: 'In the drawer',
  });
});

test('rejects a title of 121 characters', async () => {
  const vault = await createTestVault(await createTestPorts());
  const documentId = await addTestDocument(vault);

  await expect(
    updateDocumentDetails(vault, documentId, { title: 'a'.repeat(121) }),
  ).rejects.toThrow('120');
});

test('updates details atomically', async () => {
  await expectAtomicOperation({
    prepareVault: (vault) => addTestDocument(vault, { tags: ['old'] }),
    runOperation: (vault, documentId) =>
      updateDocumentDetails(vault, documentId, { title: 'New', tags: ['new'] }),
  });
});
