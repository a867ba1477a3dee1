import fc from 'fast-check';
import { expect, test } from 'vitest';
import { z } from 'zod';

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

function listDocumentIds(vault: Vault) {
  return vault.database.queryValues(z.string(), 'SELECT id FROM documents ORDER BY row_id');
}

async function scanDocuments(vault: Vault, query: string) {
  const matchingIds = new Set<string>();
  for (const documentId of await listDocumentIds(vault)) {
    const document = await findDocument(vault.database, documentId);
    if (document?.deletedAt !== null) continue;
    const pages = await listPageTexts(vault.database, { documentId });
    const words = [
      document.title,
      document.folderName,
      document.notes,
      ...document.tags,
      ...pages.map(({ text }) => text),
    ];
    if (query.split(' ').every((prefix) => words.some((word) => word?.startsWith(prefix))))
      matchingIds.add(documentId);
  }
  return matchingIds;
}

async function searchDocumentIds(vault: Vault, query: string) {
  const results = await searchDocuments(vault, { query, filters: {} }, { offset: 0, limit: 30 });
  return new Set(results.map(({ document }) => document.id));
}

test('agrees with a plain scan after any sequence of changes', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 8, maxLength: 16 }), async (steps) => {
      const vault = await createTestVault(await createTestPorts());
      const folderId = await createFolder(vault, 'lease');
      for (const { operation, documentIndex, text } of steps) {
        const documentId =
          (await listDocumentIds(vault))[documentIndex] ??
          (await addTestDocument(vault, { title: 'scan', pageTexts: [text, 'visa'] }));
        await operation({ vault, documentId, folderId, text });
      }
      for (const query of QUERIES)
        expect(await searchDocumentIds(vault, query)).toEqual(await scanDocuments(vault, query));
      await vault.close();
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

test('keeps no word of a purged document', async () => {
  const vault = await createTestVault(await createTestPorts());
  await addTestDocument(vault, { title: 'other', pageTexts: ['other'] });
  await trashDocuments(vault, [
    await addTestDocument(vault, { title: 'zebrafish', pageTexts: ['zebrafish'] }),
  ]);
  const countIndexBlocks = () =>
    vault.database.queryValue(
      z.number(),
      `SELECT count(*) FROM (SELECT block FROM page_search_data UNION ALL SELECT block FROM details_search_data)
     WHERE instr(block, CAST('ebrafish' AS BLOB))`,
    );
  expect(await countIndexBlocks()).toBe(2);

  await purgeTrashedDocuments(vault);

  expect(await countIndexBlocks()).toBe(0);
});
