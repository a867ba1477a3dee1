import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { z } from 'zod';

import { createCloudDevice, restoreOnNewDevice } from '../../../test/backup-devices';
import { expectConsistentBlobs } from '../../../test/expect-atomic-operation';
import { addTestDocument } from '../../../test/test-documents';
import { findDocument, updateDocumentDetails } from '../documents/document-repository';
import { setDocumentsStarred } from '../library/document-actions';
import { createFolder } from '../library/folders';
import { trashDocuments } from '../library/trash';
import { DEFAULT_LEAD_DAYS_SETTING, saveDefaultLeadDays } from '../reminders/reminder-defaults';
import { saveReminder } from '../reminders/reminder-repository';
import { startEditDraft } from '../scanning/drafts';
import { readSetting } from '../vault/settings';
import { countChangesSince, readRevision } from './change-log';
import { uploadBackup } from './cloud/upload-backup';
import { decodeSnapshot } from './snapshot';
import { querySnapshotBytes } from './snapshot-queries';

// A new table or column must be added to one of these lists, and to the snapshot if it is user data.
const BACKED_UP_COLUMNS = {
  dismissed_expiry_dates: 'document_id, expiry_date',
  dismissed_suggestions: 'document_id, field',
  document_tags: 'document_id, tag, tag_index',
  documents:
    'row_id, id, title, title_sort_key, folder_id, doc_type, doc_number, issue_date, expiry_date, is_starred, created_at, updated_at, deleted_at, notes',
  folders: 'id, parent_id, name, name_key, created_at',
  page_blobs: 'page_id, kind, hash, byte_count',
  pages:
    'id, document_id, draft_id, page_index, width, height, filter, corners_json, rotation, ocr_status',
  reminders:
    'id, document_id, kind, target_date, follows_expiry_date, lead_days_json, is_done, created_at',
};
const DERIVED_TABLES = ['details_search', 'document_counts', 'page_search', 'page_texts', 'vault'];
const DEVICE_TABLES = [
  'backup_changes',
  'dereferenced_blobs',
  'drafts',
  'form_drafts',
  'pending_page_changes',
  'settings',
  'stale_details',
  'stale_pages',
];
const BACKED_UP_TABLES = Object.keys(BACKED_UP_COLUMNS);

async function createPopulatedDevice() {
  const device = await createCloudDevice([]);
  const { vault } = device;
  const folderId = await createFolder(vault, 'Pässe', await createFolder(vault, 'Identity'));
  const documentId = await addTestDocument(vault, {
    title: 'Passport “A” \\ 护照',
    folderId,
    tags: ['travel', 'family'],
    docType: 'passport',
    docNumber: '007',
    issueDate: '2021-03-14',
    expiryDate: '2031-03-14',
    notes: '{"isJson": false}\nSecond line',
    pageTexts: ['Date of expiry', 'Observations'],
  });
  const reminder = { documentId, kind: 'renewal', targetDate: '2031-03-14', leadDays: [90, 7] };
  await saveReminder(vault, reminder);
  await saveReminder(vault, { ...reminder, kind: 'other', targetDate: '2028-01-01' });
  await setDocumentsStarred(vault, [documentId], true);
  await trashDocuments(vault, [await addTestDocument(vault, { title: 'Old lease' })]);
  await saveDefaultLeadDays(vault, [90, 1]);
  await vault.runTransaction((transaction) =>
    transaction.executeScript(`
      INSERT INTO dismissed_expiry_dates SELECT id, expiry_date FROM documents WHERE is_starred;
      INSERT INTO dismissed_suggestions SELECT id, 'title' FROM documents WHERE is_starred;
      UPDATE reminders SET is_done = 1 WHERE kind = 'other';
      UPDATE documents SET updated_at = created_at + 1;
      UPDATE pages SET rotation = 90, filter = 'enhanced', ocr_status = 'failed' WHERE page_index = 1;
    `),
  );
  return { ...device, documentId };
}

function readTable({ database }, tableName) {
  return database.queryRows(z.unknown(), `SELECT * FROM ${tableName} ORDER BY 1`);
}

let original;
let restored;

beforeAll(async () => {
  original = await createPopulatedDevice();
  await uploadBackup(original.vault, original.session);
  restored = await restoreOnNewDevice(original);
});

test('lists every table as backed up, derived or device state', async () => {
  const tableNames = await original.vault.database.queryValues(
    z.string(),
    "SELECT name FROM pragma_table_list WHERE type IN ('table', 'virtual') AND name NOT LIKE 'sqlite%'",
  );
  expect(tableNames.sort()).toEqual(
    [...BACKED_UP_TABLES, ...DERIVED_TABLES, ...DEVICE_TABLES].sort(),
  );
});

test.each(BACKED_UP_TABLES)('lists every column of %s as backed up', async (tableName) => {
  const columnNames = await original.vault.database.queryValues(
    z.string(),
    'SELECT name FROM pragma_table_info(?)',
    [tableName],
  );
  expect(columnNames.join(', ')).toBe(BACKED_UP_COLUMNS[tableName]);
});

test.each([...BACKED_UP_TABLES, ...DERIVED_TABLES])(
  'restores every row of %s',
  async (tableName) => {
    const expectedRows = await readTable(original.vault, tableName);
    expect(expectedRows).not.toEqual([]);
    expect(await readTable(restored.vault, tableName)).toEqual(expectedRows);
  },
);

test('restores the reminder defaults', async () => {
  expect(await readSetting(restored.vault.database, DEFAULT_LEAD_DAYS_SETTING)).toEqual([90, 1]);
});

test('restores exactly the referenced blobs', () => expectConsistentBlobs(restored.vault));

test('records a change for an update of any backed-up table', async () => {
  const { vault } = await createPopulatedDevice();
  for (const [tableName, columnNames] of Object.entries(BACKED_UP_COLUMNS)) {
    const columnName = columnNames.split(', ').at(-1);
    const revision = await readRevision(vault.database);
    await vault.runTransaction((transaction) =>
      transaction.execute(`UPDATE ${tableName} SET ${columnName} = ${columnName}`),
    );
    expect(await readRevision(vault.database), tableName).toBeGreaterThan(revision);
  }
});

test('counts new reminder defaults as a change', async () => {
  const { vault } = await createCloudDevice([]);
  await saveDefaultLeadDays(vault, [1]);
  expect(await countChangesSince(vault.database, 0)).toBe(1);
});

test('counts several edits of one document as one change', async () => {
  const { vault, documentIds } = await createCloudDevice(['Lease']);
  const revision = await readRevision(vault.database);
  await updateDocumentDetails(vault, documentIds[0], { tags: ['home', 'rent'] });
  await setDocumentsStarred(vault, documentIds, true);
  expect(await countChangesSince(vault.database, revision)).toBe(1);
});

test('leaves a draft out of the snapshot and the change log', async () => {
  const { vault, documentIds } = await createCloudDevice(['Lease']);
  const readState = () =>
    Promise.all([querySnapshotBytes(vault.database), readRevision(vault.database)]);
  const expectedState = await readState();
  await startEditDraft(vault, documentIds[0]);
  expect(await readState()).toEqual(expectedState);
});

test('preserves any text in a snapshot', async () => {
  const { vault, documentIds } = await createCloudDevice(['Lease']);
  const textArbitrary = fc.oneof(fc.string({ unit: 'binary' }), fc.json({ maxDepth: 1 }));
  await fc.assert(
    fc.asyncProperty(textArbitrary, async (text) => {
      await updateDocumentDetails(vault, documentIds[0], { notes: text });
      const { notes } = await findDocument(vault.database, documentIds[0]);
      expect(decodeSnapshot(await querySnapshotBytes(vault.database)).documents[0].notes).toBe(
        notes,
      );
    }),
    { numRuns: 50 },
  );
});
