import { beforeEach, expect, test } from 'vitest';

import { createCloudDevice } from '../../../test/backup-devices';
import { addTestDocument } from '../../../test/test-documents';
import { setDocumentsStarred } from '../library/document-actions';
import { createFolder } from '../library/folders';
import { decodeSnapshot } from './snapshot';
import { computeRestoreLoss } from './snapshot-comparison';
import { querySnapshotBytes } from './snapshot-queries';

let vault;
let documentIds;
let snapshot;

const computeLoss = () => computeRestoreLoss(vault.database, snapshot);

beforeEach(async () => {
  ({ vault, documentIds } = await createCloudDevice(['Lease']));
  snapshot = decodeSnapshot(await querySnapshotBytes(vault.database));
});

test('counts a document that the backup lacks', async () => {
  await addTestDocument(vault);
  expect(await computeLoss()).toEqual({ documentCount: 1, editCount: 0 });
});

test('counts an edit that leaves updatedAt unchanged', async () => {
  await setDocumentsStarred(vault, documentIds, true);
  expect(await computeLoss()).toEqual({ documentCount: 0, editCount: 1 });
});

test('counts a new folder as an edit', async () => {
  await createFolder(vault, 'Home');
  expect(await computeLoss()).toEqual({ documentCount: 0, editCount: 1 });
});

test('does not count a different OCR status', async () => {
  await vault.runTransaction((transaction) =>
    transaction.execute("UPDATE pages SET ocr_status = 'failed'"),
  );
  expect(await computeLoss()).toEqual({ documentCount: 0, editCount: 0 });
});
