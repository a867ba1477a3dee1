import { expect, test } from 'vitest';

import { expectAtomicOperation } from '../../../test/expect-atomic-operation';
import { addTestDocument } from '../../../test/test-documents';
import { createTestPorts } from '../../../test/test-ports';
import { createTestVault } from '../../../test/test-vault';
import { listPages } from '../documents/page-repository';
import { resetPageOcr, saveOcrResult } from '../ocr/ocr-repository';
import {
  analyzeStoredPages,
  dismissSuggestions,
  listDetectedDeadlines,
} from './document-suggestions';

test('combines a purchase date and a warranty from different pages', async () => {
  const vault = await createTestVault(await createTestPorts());
  const pageTexts = ['Purchase date 18/11/2026', '24 month warranty'];

  const deadlines = await listDetectedDeadlines(vault, await addTestDocument(vault, { pageTexts }));

  expect(deadlines).toMatchObject([{ date: '2028-11-18', kind: 'expiry' }]);
});

test('reads a date in the field order of another page', async () => {
  const vault = await createTestVault(await createTestPorts());
  const pageTexts = ['Issued 04/25/2024', 'Expires 04/05/2030'];

  const deadlines = await listDetectedDeadlines(vault, await addTestDocument(vault, { pageTexts }));

  expect(deadlines).toMatchObject([{ date: '2030-04-05' }]);
});

async function analyzeAroundSecondPageChange(text: string) {
  const vault = await createTestVault(await createTestPorts());
  const owner = { documentId: await addTestDocument(vault, { pageTexts: ['First', 'Second'] }) };
  const cache = new Map();
  const before = await analyzeStoredPages(vault, owner, cache);
  for (const page of (await listPages(vault.database, owner)).slice(1)) {
    await vault.runTransaction((transaction) => resetPageOcr(transaction, page.id));
    await saveOcrResult(vault, page, { text, words: [] });
  }
  return { before, after: await analyzeStoredPages(vault, owner, cache) };
}

test('analyzes an unchanged page only once', async () => {
  const { before, after } = await analyzeAroundSecondPageChange('Cropped');

  expect(after.pages[0]).toBe(before.pages[0]);
});

test('analyzes a page again after its text changes', async () => {
  const { after } = await analyzeAroundSecondPageChange('Cropped');

  expect(after.pages.map(({ text }) => text)).toEqual(['First', 'Cropped']);
});

test('dismisses suggestions atomically', () =>
  expectAtomicOperation({
    prepareVault: (vault) => addTestDocument(vault),
    runOperation: (vault, documentId) =>
      dismissSuggestions(vault, documentId, [{ field: 'docType', value: 'receipt' }]),
  }));
