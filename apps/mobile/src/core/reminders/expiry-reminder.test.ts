import { beforeEach, expect, test } from 'vitest';

import { expectAtomicOperation } from '../../../test/expect-atomic-operation';
import { addTestDocument, type TestDocumentOptions } from '../../../test/test-documents';
import { createTestPorts } from '../../../test/test-ports';
import { createTestVault } from '../../../test/test-vault';
import type { Vault } from '../vault/vault';
import { addExpiryReminder } from './expiry-reminder';
import { saveDefaultLeadDays } from './reminder-defaults';
import { listReminders } from './reminder-repository';

let vault: Vault;

beforeEach(async () => {
  vault = await createTestVault(await createTestPorts());
});

async function addDocumentWithReminder(options: TestDocumentOptions = {}) {
  const documentId = await addTestDocument(vault, { expiryDate: '2031-03-14', ...options });
  await addExpiryReminder(vault, documentId);
  return documentId;
}

test('uses the default lead days from Settings', async () => {
  await saveDefaultLeadDays(vault, [1]);

  const documentId = await addDocumentWithReminder();

  expect(await listReminders(vault.database, documentId)).toMatchObject([
    { targetDate: '2031-03-14', leadDays: [1] },
  ]);
});

test('adds 90 days for a passport', async () => {
  const documentId = await addDocumentWithReminder({ docType: 'passport' });

  expect(await listReminders(vault.database, documentId)).toMatchObject([
    { leadDays: [90, 30, 7] },
  ]);
});

test('includes the shortest lead time if the defaults have passed', async () => {
  const documentId = await addDocumentWithReminder({ expiryDate: '2027-01-14' });

  expect(await listReminders(vault.database, documentId)).toMatchObject([
    { leadDays: [90, 30, 7, 1] },
  ]);
});

test('adds no second reminder for the same date', async () => {
  const documentId = await addDocumentWithReminder();

  await addExpiryReminder(vault, documentId);

  expect(await listReminders(vault.database, documentId)).toHaveLength(1);
});

test('adds the reminder atomically', async () => {
  await expectAtomicOperation({
    prepareVault: (templateVault) => addTestDocument(templateVault, { expiryDate: '2031-03-14' }),
    runOperation: addExpiryReminder,
  });
});
