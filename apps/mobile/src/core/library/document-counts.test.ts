import fc from 'fast-check';
import { expect, test } from 'vitest';
import { z } from 'zod';

import { addTestDocument } from '../../../test/test-documents';
import { createTestPorts } from '../../../test/test-ports';
import { createTestVault } from '../../../test/test-vault';
import { updateDocumentDetails } from '../documents/document-repository';
import { moveDocuments } from './document-actions';
import { createFolder, deleteFolder } from './folders';
import { readLibrarySummary } from './library-summary';
import { purgeTrashedDocuments, restoreDocuments, trashDocuments } from './trash';

const OPERATIONS = {
  add: (vault, { folderId }) => addTestDocument(vault, { folderId }),
  edit: (vault, { documentId, folderId }) =>
    documentId && updateDocumentDetails(vault, documentId, { folderId }),
  move: (vault, { documentId, folderId }) => moveDocuments(vault, [documentId], folderId),
  trash: (vault, { documentId }) => trashDocuments(vault, [documentId]),
  restore: (vault, { documentId }) => restoreDocuments(vault, [documentId]),
  purge: purgeTrashedDocuments,
  createFolder: (vault, { folderId, stepIndex }) =>
    createFolder(vault, `Folder ${stepIndex}`, folderId),
  deleteFolder: (vault, { folderId }) => deleteFolder(vault, folderId),
};

const stepArbitrary = fc.record({
  operationName: fc.constantFrom('add', 'createFolder', ...Object.keys(OPERATIONS)),
  documentIndex: fc.nat(2),
  folderIndex: fc.nat(2),
});

function findIdByIndex({ database }, tableName, index) {
  const sql = `SELECT id FROM ${tableName} ORDER BY rowid LIMIT 1 OFFSET ?`;
  return database.queryValue(z.string().nullable(), sql, [index]);
}

function countRows({ database }, conditionSql, parameters = []) {
  return database.queryValue(
    z.number(),
    `SELECT count(*) FROM documents WHERE ${conditionSql}`,
    parameters,
  );
}

function countSubtreeRows(vault, folderId) {
  const subtreeSql = `WITH RECURSIVE subtree (id) AS (
    SELECT ? UNION SELECT folders.id FROM folders JOIN subtree ON parent_id = subtree.id
  ) SELECT id FROM subtree`;
  return countRows(vault, `deleted_at IS NULL AND folder_id IN (${subtreeSql})`, [folderId]);
}

async function expectAccurateCounts(vault) {
  const summary = await readLibrarySummary(vault.database);
  expect(summary).toMatchObject({
    documentCount: await countRows(vault, 'deleted_at IS NULL'),
    unfiledCount: await countRows(vault, 'deleted_at IS NULL AND folder_id IS NULL'),
    trashCount: await countRows(vault, 'deleted_at IS NOT NULL'),
  });
  for (const { id, documentCount } of summary.folders) {
    expect(documentCount).toBe(await countSubtreeRows(vault, id));
  }
}

test('stored counts equal row counts after any sequence of operations', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 25, maxLength: 25 }),
    async (steps) => {
      const vault = await createTestVault(await createTestPorts());
      for (const [stepIndex, { operationName, documentIndex, folderIndex }] of steps.entries()) {
        await OPERATIONS[operationName](vault, {
          stepIndex,
          documentId: await findIdByIndex(vault, 'documents', documentIndex),
          folderId: await findIdByIndex(vault, 'folders', folderIndex),
        });
        await expectAccurateCounts(vault);
      }
      await vault.close();
    },
  );

  await fc.assert(property, { numRuns: 12 });
});
