import { expect, test } from 'vitest';
import { z } from 'zod';

import {
  expectAtomicOperation,
  expectConsistentBlobs,
} from '../../../test/expect-atomic-operation';
import { addTestDocument } from '../../../test/test-documents';
import { createTestPorts } from '../../../test/test-ports';
import { createTestVault, listBlobFileNames } from '../../../test/test-vault';
import { DAY_MS } from '../dates/calendar-date';
import { findDocument } from '../documents/document-repository';
import { createFormDraftWriter, readFormDraft } from '../vault/form-drafts';
import { listTrashedDocuments } from './document-lists';
import { createFolder, deleteFolder } from './folders';
import {
  countDaysUntilPurge,
  purgeDocument,
  purgeExpiredDocuments,
  purgeTrashedDocuments,
  restoreDocuments,
  trashDocuments,
} from './trash';

async function addTrashedDocument(vault, options = {}) {
  const documentId = await addTestDocument(vault, options);
  await trashDocuments(vault, [documentId]);
  return documentId;
}

async function listTrashedTitles(vault) {
  const documents = await listTrashedDocuments(vault.database, { offset: 0, limit: 10 });
  return documents.map(({ title }) => title);
}

function shiftWallClock({ ports: { clock } }, dayCount) {
  clock.setEpochMs(clock.getEpochMs() + dayCount * DAY_MS);
}

test.each([
  { ageMs: 0, expectedDayCount: 30 },
  { ageMs: DAY_MS - 1, expectedDayCount: 30 },
  { ageMs: 30 * DAY_MS - 1, expectedDayCount: 1 },
  { ageMs: 31 * DAY_MS, expectedDayCount: 0 },
  { ageMs: -5 * DAY_MS, expectedDayCount: 30 },
])('counts $expectedDayCount days at an age of $ageMs ms', ({ ageMs, expectedDayCount }) => {
  expect(countDaysUntilPurge(0, ageMs)).toBe(expectedDayCount);
});

test('lists the most recently deleted document first', async () => {
  const vault = await createTestVault(await createTestPorts());
  const laterId = await addTestDocument(vault, { title: 'Later' });
  await addTrashedDocument(vault, { title: 'Earlier' });
  shiftWallClock(vault, 1);

  await trashDocuments(vault, [laterId]);

  expect(await listTrashedTitles(vault)).toEqual(['Later', 'Earlier']);
});

test('restores a document to its folder', async () => {
  const vault = await createTestVault(await createTestPorts());
  const folderId = await createFolder(vault, 'Household');
  const documentId = await addTrashedDocument(vault, { folderId });

  await restoreDocuments(vault, [documentId]);

  expect(await findDocument(vault.database, documentId)).toMatchObject({
    folderId,
    deletedAt: null,
  });
});

test('restores a document to Unfiled if its folder was deleted', async () => {
  const vault = await createTestVault(await createTestPorts());
  const folderId = await createFolder(vault, 'Household');
  const documentId = await addTrashedDocument(vault, { folderId });
  await deleteFolder(vault, folderId);

  await restoreDocuments(vault, [documentId]);

  expect(await findDocument(vault.database, documentId)).toMatchObject({
    folderId: null,
    deletedAt: null,
  });
});

test('undo leaves a previously trashed document in Trash', async () => {
  const vault = await createTestVault(await createTestPorts());
  const trashedId = await addTrashedDocument(vault, { title: 'Old lease' });
  const undo = await trashDocuments(vault, [trashedId, await addTestDocument(vault)]);

  await undo();

  expect(await listTrashedTitles(vault)).toEqual(['Old lease']);
});

test('does not purge a document that is outside Trash', async () => {
  const vault = await createTestVault(await createTestPorts());
  const documentId = await addTestDocument(vault);

  await purgeDocument(vault, documentId);

  expect(await findDocument(vault.database, documentId)).not.toBeNull();
});

test('emptying Trash keeps the other documents and their blobs', async () => {
  const vault = await createTestVault(await createTestPorts());
  const keptId = await addTestDocument(vault);
  await addTrashedDocument(vault);

  await purgeTrashedDocuments(vault);

  expect(await vault.database.queryValues(z.string(), 'SELECT id FROM documents')).toEqual([
    keptId,
  ]);
  await expectConsistentBlobs(vault);
});

test('purging deletes the unsaved form input of the document', async () => {
  const vault = await createTestVault(await createTestPorts());
  const documentId = await addTrashedDocument(vault);
  const writer = createFormDraftWriter(vault, `details:${documentId}`);
  writer.scheduleWrite('X4821937');
  writer.flushWrite();

  await purgeDocument(vault, documentId);

  expect(await readFormDraft(vault, `details:${documentId}`, z.string())).toBeNull();
});

test('keeps a document until its 30 days have ended', async () => {
  const vault = await createTestVault(await createTestPorts());
  await addTrashedDocument(vault, { title: 'Expired' });
  shiftWallClock(vault, 1);
  await addTrashedDocument(vault, { title: 'Retained' });
  shiftWallClock(vault, 29);

  await purgeExpiredDocuments(vault);

  expect(await listTrashedTitles(vault)).toEqual(['Retained']);
});

test('deletes the files of an expired document', async () => {
  const vault = await createTestVault(await createTestPorts());
  await addTrashedDocument(vault, { pageTexts: ['one', 'two'] });
  shiftWallClock(vault, 31);

  await purgeExpiredDocuments(vault);

  expect(await listBlobFileNames(vault)).toEqual([]);
});

test('leaves the text of an expired document in no table or index', async () => {
  const vault = await createTestVault(await createTestPorts());
  await addTrashedDocument(vault, { title: 'zebra', tags: ['zebra'], pageTexts: ['zebra'] });
  shiftWallClock(vault, 31);

  await purgeExpiredDocuments(vault);

  const tableNames = await vault.database.queryValues(
    z.string(),
    "SELECT name FROM pragma_table_list WHERE schema = 'main' AND type IN ('table', 'shadow')",
  );
  for (const tableName of tableNames) {
    const rows = await vault.database.queryRows(z.any(), `SELECT * FROM ${tableName}`);
    expect(rows.flatMap(Object.values).join(), tableName).not.toContain('zebra');
  }
});

test('keeps a document that was deleted while the clock was reset', async () => {
  const vault = await createTestVault(await createTestPorts());
  shiftWallClock(vault, -9000);
  await addTrashedDocument(vault, { title: 'Passport' });
  shiftWallClock(vault, 9000);

  await purgeExpiredDocuments(vault);

  expect(await listTrashedTitles(vault)).toEqual(['Passport']);
});

test.each([365, -365, -40])(
  'keeps a document across a clock error of %i days',
  async (dayCount) => {
    const vault = await createTestVault(await createTestPorts());
    await addTrashedDocument(vault, { title: 'Passport' });

    for (const shiftDayCount of [dayCount, -dayCount]) {
      shiftWallClock(vault, shiftDayCount);
      await purgeExpiredDocuments(vault);
    }

    expect(await listTrashedTitles(vault)).toEqual(['Passport']);
  },
);

test('purges a document 30 days after a clock error is corrected', async () => {
  const vault = await createTestVault(await createTestPorts());
  shiftWallClock(vault, 3650);
  await addTrashedDocument(vault);
  shiftWallClock(vault, -3650);
  await purgeExpiredDocuments(vault);
  shiftWallClock(vault, 30);

  await purgeExpiredDocuments(vault);

  expect(await listTrashedTitles(vault)).toEqual([]);
});

test('moves documents to Trash atomically', async () => {
  await expectAtomicOperation({
    prepareVault: async (vault) => [await addTestDocument(vault), await addTestDocument(vault)],
    runOperation: trashDocuments,
  });
});

test('restores documents atomically', async () => {
  await expectAtomicOperation({
    prepareVault: async (vault) => [
      await addTrashedDocument(vault),
      await addTrashedDocument(vault),
    ],
    runOperation: restoreDocuments,
  });
});

test('purges a document atomically', async () => {
  await expectAtomicOperation({ prepareVault: addTrashedDocument, runOperation: purgeDocument });
});

test('empties Trash atomically', async () => {
  await expectAtomicOperation({
    prepareVault: addTrashedDocument,
    runOperation: purgeTrashedDocuments,
  });
});

test('purges expired documents atomically', async () => {
  await expectAtomicOperation({
    prepareVault: addTrashedDocument,
    runOperation(vault) {
      shiftWallClock(vault, 31);
      return purgeExpiredDocuments(vault);
    },
  });
});
