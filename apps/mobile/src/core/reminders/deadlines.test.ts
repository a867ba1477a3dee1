import { beforeEach, expect, test } from 'vitest';

import { expectAtomicOperation } from '../../../test/expect-atomic-operation';
import { addTestDocument } from '../../../test/test-documents';
import { createTestPorts } from '../../../test/test-ports';
import { createTestVault } from '../../../test/test-vault';
import { updateDocumentDetails } from '../documents/document-repository';
import { trashDocuments } from '../library/trash';
import type { Vault } from '../vault/vault';
import {
  dismissDeadline,
  getNextAnniversary,
  listDeadlines,
  listExpiringDeadlines,
  renewDeadline,
} from './deadlines';
import { listReminders, saveReminder } from './reminder-repository';

const TODAY = '2027-01-10';

let testVault: Vault;

beforeEach(async () => {
  testVault = await createTestVault(await createTestPorts());
});

function listAllDeadlines(vault = testVault) {
  return listDeadlines(vault.database, { offset: 0, limit: 30 });
}

async function addOverdueDeadline(vault = testVault) {
  const documentId = await addTestDocument(vault, { expiryDate: '2027-01-03' });
  await saveReminder(vault, {
    documentId,
    kind: 'renewal',
    targetDate: '2027-01-03',
    leadDays: [7],
  });
  return (await listAllDeadlines(vault))[0]!;
}

async function setExpiryDates(documentId: string, ...expiryDates: (string | null)[]) {
  for (const expiryDate of expiryDates)
    await updateDocumentDetails(testVault, documentId, { expiryDate });
}

test('lists overdue dates and those within 30 days as expiring', async () => {
  for (const expiryDate of ['2027-02-10', '2027-02-09', '2020-01-01'])
    await addTestDocument(testVault, { expiryDate });

  expect(await listExpiringDeadlines(testVault.database, TODAY, 10)).toMatchObject([
    { date: '2020-01-01' },
    { date: '2027-02-09' },
  ]);
});

test('merges an expiry date with the reminder that follows it', async () => {
  await addOverdueDeadline();

  expect(await listAllDeadlines()).toMatchObject([{ kind: 'expiry' }]);
});

test('lists a reminder with its own date separately', async () => {
  const documentId = await addTestDocument(testVault, { expiryDate: '2029-01-01' });
  await saveReminder(testVault, {
    documentId,
    kind: 'return',
    targetDate: '2027-01-15',
    leadDays: [1],
  });

  expect(await listAllDeadlines()).toMatchObject([{ kind: 'return' }, { kind: 'expiry' }]);
});

test('omits documents in Trash', async () => {
  const { document } = await addOverdueDeadline();

  await trashDocuments(testVault, [document.id]);

  expect(await listAllDeadlines()).toEqual([]);
});

test('moves the reminders with a renewed expiry date', async () => {
  const deadline = await addOverdueDeadline();

  await renewDeadline(testVault, deadline, '2028-01-03');

  expect(await listReminders(testVault.database, deadline.document.id)).toMatchObject([
    { targetDate: '2028-01-03' },
  ]);
});

test('omits a dismissed deadline', async () => {
  await dismissDeadline(testVault, await addOverdueDeadline());

  expect(await listAllDeadlines()).toEqual([]);
});

test('lists the deadline again after the dismissal is undone', async () => {
  const deadline = await addOverdueDeadline();
  const undoDismissal = await dismissDeadline(testVault, deadline);

  await undoDismissal();

  expect(await listAllDeadlines()).toEqual([deadline]);
});

test('lists a dismissed reminder again after its date is changed', async () => {
  const deadline = await addOverdueDeadline();
  const documentId = deadline.document.id;
  const { id, kind, leadDays } = (await listReminders(testVault.database, documentId))[0]!;
  await dismissDeadline(testVault, deadline);

  await saveReminder(testVault, {
    documentId,
    reminderId: id,
    kind,
    leadDays,
    targetDate: '2027-03-01',
  });

  expect(await listAllDeadlines()).toMatchObject([{ date: '2027-03-01', kind: 'renewal' }]);
});

test('reopens a dismissed reminder when the expiry date changes', async () => {
  const deadline = await addOverdueDeadline();
  await dismissDeadline(testVault, deadline);

  await setExpiryDates(deadline.document.id, '2028-01-03');

  expect(await listReminders(testVault.database, deadline.document.id)).toMatchObject([
    { targetDate: '2028-01-03', isDone: false },
  ]);
});

test('discards a dismissal when the expiry date changes', async () => {
  const documentId = await addTestDocument(testVault, { expiryDate: '2027-01-03' });
  await dismissDeadline(testVault, (await listAllDeadlines())[0]!);

  await setExpiryDates(documentId, '2028-01-03', '2027-01-03');

  expect(await listAllDeadlines()).toMatchObject([{ date: '2027-01-03' }]);
});

test('keeps a dismissal when another field changes', async () => {
  const deadline = await addOverdueDeadline();
  await dismissDeadline(testVault, deadline);

  await updateDocumentDetails(testVault, deadline.document.id, { title: 'Old permit' });

  expect(await listAllDeadlines()).toEqual([]);
});

test('moves a renewal reminder that was saved before its date became the expiry date', async () => {
  const documentId = await addTestDocument(testVault);
  await saveReminder(testVault, {
    documentId,
    kind: 'renewal',
    targetDate: '2027-06-01',
    leadDays: [7],
  });

  await setExpiryDates(documentId, '2027-06-01', '2028-06-01');

  expect(await listAllDeadlines()).toMatchObject([{ date: '2028-06-01' }]);
});

test('keeps the date of a reminder that was renewed after the expiry date was cleared', async () => {
  const deadline = await addOverdueDeadline();
  await setExpiryDates(deadline.document.id, null);
  await renewDeadline(testVault, deadline, '2027-06-01');

  await setExpiryDates(deadline.document.id, '2030-01-01');

  expect(await listAllDeadlines()).toMatchObject([{ date: '2027-06-01' }, { date: '2030-01-01' }]);
});

test('renews atomically', async () => {
  await expectAtomicOperation({
    prepareVault: addOverdueDeadline,
    runOperation: (vault, deadline) => renewDeadline(vault, deadline, '2028-01-03'),
  });
});

test('dismisses atomically', async () => {
  await expectAtomicOperation({ prepareVault: addOverdueDeadline, runOperation: dismissDeadline });
});

test('returns the first anniversary after today', () => {
  expect(getNextAnniversary('2024-02-29', TODAY)).toBe('2027-02-28');
});
