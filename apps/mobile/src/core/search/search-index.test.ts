import fc from 'fast-check';
import { expect, test } from 'vitest';
import { z } from 'zod';

import { addSyntheticDocuments } from '../../../test/synthetic-documents';
import { addTestDocument } from '../../../test/test-documents';
import { createTestPorts } from '../../../test/test-ports';
import { createTestVault } from '../../../test/test-vault';
import { findDocument, updateDocumentDetails } from '../documents/document-repository';
import { listPages, setPageText } from '../documents/page-repository';
import { moveDocuments } from '../library/document-actions';
import { createFolder, renameFolder } from '../library/folders';
import { purgeTrashedDocuments, restoreDocuments, trashDocuments } from '../library/trash';
import { listPageTexts, resetPageOcr } from '../ocr/ocr-repository';
import type { Transaction } from '../vault/sql';
import type { Vault } from '../vault/vault';
import { searchDocuments } from './search-documents';
import { MAX_SECURE_DELETE_COUNT, updateSearchIndex } from './search-index';

const WORDS = ['bosch', 'boiler', 'drill', 'drive', 'lease', 'passport', 'policy', 'visa'];
const QUERIES = [...WORDS, 'b', 'dri', 'bosch lease', 'p v'];

interface OperationInput {
  vault: Vault;
  documentId: string;
  folderId: string;
  text: string;
}

function changeFirstPage(
  { vault, documentId }: OperationInput,
  changePage: (transaction: Transaction, pageId: string) => Promise<void>,
) {
  return vault.runTransaction(async (transaction) => {
    const [page] = await listPages(transaction, { documentId });
    if (page !== undefined) await changePage(transaction, page.id);
  });
}

const OPERATIONS = {
  editTitle: ({ vault, documentId, text }) =>
    updateDocumentDetails(vault, documentId, { title: text }),
  editTags: ({ vault, documentId, text }) =>
    updateDocumentDetails(vault, documentId, { tags: [text] }),
  editNotes: ({ vault, documentId, text }) =>
    updateDocumentDetails(vault, documentId, { notes: text }),
  moveDocument: ({ vault, documentId, folderId }) => moveDocuments(vault, [documentId], folderId),
  renameFolder: ({ vault, folderId, text }) => renameFolder(vault, folderId, text),
  trashDocument: ({ vault, documentId }) => trashDocuments(vault, [documentId]),
  restoreDocument: ({ vault, documentId }) => restoreDocuments(vault, [documentId]),
  purgeTrash: ({ vault }) => purgeTrashedDocuments(vault),
  replaceText: (input) =>
    changeFirstPage(input, (transaction, pageId) => setPageText(transaction, pageId, input.text)),
  resetText: (input) => changeFirstPage(input, resetPageOcr),
  deletePage: (input) =>
    changeFirstPage(input, (transaction, pageId) =>
      transaction.execute('DELETE FROM pages WHERE id = ?', [pageId]),
    ),
} satisfies Record<string, (input: OperationInput) => Promise<unknown>>;

const stepArbitrary = fc.record({
  operation: fc.constantFrom(...Object.values(OPERATIONS)),
  documentIndex: fc.nat(2),
  text: fc.constantFrom(...WORDS),
});

/** Skips fsync, which these tests do not depend on. */
async function createUnsyncedVault() {
  const vault = await createTestVault(await createTestPorts());
  await vault.database.queryRows(z.unknown(), 'PRAGMA synchronous = OFF');
  return vault;
}

function listDocumentIds(vault: Vault) {
  return vault.database.queryValues(z.string(), 'SELECT id FROM documents ORDER BY row_id');
}

async function purgeDocuments(vault: Vault, documentIds: string[]) {
  await trashDocuments(vault, documentIds);
  await purgeTrashedDocuments(vault);
}

async function readWordsByDocumentId(vault: Vault) {
  const wordsByDocumentId = new Map<string, string[]>();
  for (const documentId of await listDocumentIds(vault)) {
    const document = await findDocument(vault.database, documentId);
    if (document?.deletedAt !== null) continue;
    const pages = await listPageTexts(vault.database, { documentId });
    wordsByDocumentId.set(documentId, [
      document.title,
      document.folderName ?? '',
      document.notes,
      ...document.tags,
      ...pages.map(({ text }) => text),
    ]);
  }
  return wordsByDocumentId;
}

function scanDocuments(wordsByDocumentId: Map<string, string[]>, query: string) {
  const matchingEntries = [...wordsByDocumentId].filter(([, words]) =>
    query.split(' ').every((prefix) => words.some((word) => word.startsWith(prefix))),
  );
  return new Set(matchingEntries.map(([documentId]) => documentId));
}

async function searchDocumentIds(vault: Vault, query: string) {
  const results = await searchDocuments(vault, { query, filters: {} }, { offset: 0, limit: 30 });
  return new Set(results.map(({ document }) => document.id));
}

test('agrees with a plain scan after any sequence of changes', async () => {
  const vault = await createUnsyncedVault();
  const folderId = await createFolder(vault, 'lease');
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 8, maxLength: 16 }), async (steps) => {
      await purgeDocuments(vault, await listDocumentIds(vault));
      await renameFolder(vault, folderId, 'lease');
      for (const { operation, documentIndex, text } of steps) {
        const documentId =
          (await listDocumentIds(vault))[documentIndex] ??
          (await addTestDocument(vault, { title: 'scan', pageTexts: [text, 'visa'] }));
        await operation({ vault, documentId, folderId, text });
      }
      const wordsByDocumentId = await readWordsByDocumentId(vault);
      for (const query of QUERIES)
        expect(await searchDocumentIds(vault, query)).toEqual(
          scanDocuments(wordsByDocumentId, query),
        );
    }),
    { numRuns: 25 },
  );
});

test('accepts any query', async () => {
  const vault = await createTestVault(await createTestPorts());
  await addTestDocument(vault, { pageTexts: ['near and or not 12/03 保険'] });
  const syntaxArbitrary = fc.constantFrom(
    '"',
    "'",
    '*',
    '^',
    ':',
    '(',
    ')',
    '{',
    '+',
    '-',
    ' ',
    ' AND ',
    ' NOT ',
    'NEAR',
    '\0',
    '\ud800',
    '¦',
    '＂',
    '⑴',
    '1',
    '保',
  );
  const queryArbitrary = fc.string({
    unit: fc.oneof(syntaxArbitrary, fc.string({ unit: 'binary', maxLength: 2 })),
    maxLength: 150,
    size: 'max',
  });

  await fc.assert(
    fc.asyncProperty(queryArbitrary, async (query) => {
      await expect(searchDocumentIds(vault, query)).resolves.toBeInstanceOf(Set);
    }),
    { numRuns: 200, examples: [['a '.repeat(5000)], ['1 '.repeat(5000)]] },
  );
});

async function addDocumentsWithSecretWord(vault: Vault, otherDocumentCount: number) {
  await addSyntheticDocuments(vault, { documentCount: otherDocumentCount, wordCount: 3 });
  const otherIds = await listDocumentIds(vault);
  const secretId = await addTestDocument(vault, { title: 'zebrafish', pageTexts: ['zebrafish'] });
  return { otherIds, secretId };
}

/** Omits the first letter, because FTS5 does not store a prefix that the previous term shares. */
function countBlocksWithSecretWord(vault: Vault) {
  return vault.database.queryValue(
    z.number(),
    `SELECT count(*) FROM (SELECT block FROM page_search_data UNION ALL SELECT block FROM details_search_data)
     WHERE instr(block, CAST('ebrafish' AS BLOB))`,
  );
}

test.each([
  { scope: 'alone', purgedCount: 0 },
  { scope: 'in bulk', purgedCount: MAX_SECURE_DELETE_COUNT },
])('keeps no word of a document that is purged $scope', async ({ purgedCount }) => {
  const vault = await createUnsyncedVault();
  const { otherIds, secretId } = await addDocumentsWithSecretWord(vault, purgedCount + 1);
  expect(await countBlocksWithSecretWord(vault)).toBe(2);

  await purgeDocuments(vault, [secretId, ...otherIds.slice(1)]);

  expect(await countBlocksWithSecretWord(vault)).toBe(0);
});

test('keeps no word of a document that is purged after a bulk purge', async () => {
  const vault = await createUnsyncedVault();
  const { otherIds, secretId } = await addDocumentsWithSecretWord(
    vault,
    MAX_SECURE_DELETE_COUNT + 1,
  );
  await purgeDocuments(vault, otherIds);

  await purgeDocuments(vault, [secretId]);

  expect(await countBlocksWithSecretWord(vault)).toBe(0);
});

test('keeps no word of a document after the index shrinks and grows again', async () => {
  const bulkCount = MAX_SECURE_DELETE_COUNT + 1;
  const vault = await createUnsyncedVault();
  await addSyntheticDocuments(vault, { documentCount: 2 * bulkCount + 1, wordCount: 3 });
  const documentIds = await listDocumentIds(vault);
  await purgeDocuments(vault, documentIds.slice(0, bulkCount));
  await purgeDocuments(vault, documentIds.slice(-bulkCount));
  const { otherIds, secretId } = await addDocumentsWithSecretWord(vault, bulkCount);

  await purgeDocuments(vault, [secretId, ...otherIds]);

  expect(await countBlocksWithSecretWord(vault)).toBe(0);
});

test('keeps no word of a document that is purged after a failed bulk update', async () => {
  const vault = await createUnsyncedVault();
  const { secretId } = await addDocumentsWithSecretWord(vault, MAX_SECURE_DELETE_COUNT);
  const bulkUpdate = vault.runTransaction(async (transaction) => {
    await transaction.execute("UPDATE documents SET notes = 'changed'");
    await updateSearchIndex({ ...transaction, queryRows: () => Promise.reject(new Error('I/O')) });
  });
  await expect(bulkUpdate).rejects.toThrow('I/O');

  await purgeDocuments(vault, [secretId]);

  expect(await countBlocksWithSecretWord(vault)).toBe(0);
});

test('finds the remaining document after a bulk purge', async () => {
  const vault = await createUnsyncedVault();
  const { otherIds, secretId } = await addDocumentsWithSecretWord(
    vault,
    MAX_SECURE_DELETE_COUNT + 1,
  );

  await purgeDocuments(vault, otherIds);

  expect(await searchDocumentIds(vault, 'zebra')).toEqual(new Set([secretId]));
});
