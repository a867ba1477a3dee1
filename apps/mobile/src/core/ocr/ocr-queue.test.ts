import { expect, test, vi } from 'vitest';

import {
  expectAtomicOperation,
  expectConsistentBlobs,
} from '../../../test/expect-atomic-operation';
import { createWordsFromText } from '../../../test/fakes/fake-text-recognizer';
import { addTestDocument } from '../../../test/test-documents';
import { createTestPorts } from '../../../test/test-ports';
import { createTestVault, reopenVault } from '../../../test/test-vault';
import { listPages } from '../documents/page-repository';
import type { Vault } from '../vault/vault';
import { readOcrResult } from './ocr-blob';
import { recognizePendingPages, startOcrQueue } from './ocr-queue';
import { listPageTexts, resetPageOcr, retryFailedOcr, saveOcrResult } from './ocr-repository';

const PAGE_TEXT = 'Certificate of motor insurance';

async function addPendingDocument(vault: Vault, pageCount = 1) {
  const documentId = await addTestDocument(vault, { pageTexts: Array(pageCount).fill('') });
  const pages = await listPages(vault.database, { documentId });
  await vault.runTransaction(async (transaction) => {
    for (const page of pages) await resetPageOcr(transaction, page.id);
  });
  return documentId;
}

async function createFixture(pageCount = 1) {
  const ports = await createTestPorts();
  ports.textRecognizer.text = PAGE_TEXT;
  const vault = await createTestVault(ports);
  const documentId = await addPendingDocument(vault, pageCount);
  return { vault, documentId, recognizeWords: vi.spyOn(ports.textRecognizer, 'recognizeWords') };
}

function executeSql(vault: Vault, sql: string) {
  return vault.runTransaction((transaction) => transaction.execute(sql));
}

test('stores the text of a pending page', async () => {
  const { vault, documentId } = await createFixture();

  await recognizePendingPages(vault);

  expect(await listPageTexts(vault.database, { documentId })).toMatchObject([
    { ocrStatus: 'done', text: PAGE_TEXT },
  ]);
});

test('stores the box of each word', async () => {
  const { vault, documentId } = await createFixture();

  await recognizePendingPages(vault);

  const [page] = await listPages(vault.database, { documentId });
  const { words } = await readOcrResult(vault, page);
  expect(words.map(({ box }) => box)).toEqual(createWordsFromText(PAGE_TEXT).map(({ box }) => box));
});

test('recognizes a page that is added after the queue has started', async () => {
  const { vault } = await createFixture();
  await startOcrQueue(vault);

  const documentId = await addPendingDocument(vault);

  await expect
    .poll(() => listPageTexts(vault.database, { documentId }), { timeout: 10_000 })
    .toMatchObject([{ text: PAGE_TEXT }]);
});

test('recognizes each page once when runs overlap', async () => {
  const { vault, recognizeWords } = await createFixture(3);

  await Promise.all([startOcrQueue(vault), recognizePendingPages(vault)]);

  expect(recognizeWords).toHaveBeenCalledTimes(3);
});

test('continues with the next page after a failure', async () => {
  const { vault, documentId, recognizeWords } = await createFixture(2);
  recognizeWords.mockRejectedValueOnce(new Error('Out of memory'));

  await recognizePendingPages(vault);

  expect(await listPageTexts(vault.database, { documentId })).toMatchObject([
    { ocrStatus: 'failed' },
    { ocrStatus: 'done' },
  ]);
});

test('recognizes a failed page after a retry', async () => {
  const { vault, documentId, recognizeWords } = await createFixture();
  recognizeWords.mockRejectedValueOnce(new Error('Out of memory'));
  await recognizePendingPages(vault);

  await retryFailedOcr(vault, documentId);
  await recognizePendingPages(vault);

  expect(await listPageTexts(vault.database, { documentId })).toMatchObject([{ text: PAGE_TEXT }]);
});

test('keeps a page pending if the vault locks during recognition', async () => {
  const { vault, documentId, recognizeWords } = await createFixture();
  let reopenedVault = vault;
  recognizeWords.mockImplementationOnce(async () => {
    reopenedVault = await reopenVault(vault);
    return createWordsFromText(PAGE_TEXT);
  });

  await recognizePendingPages(vault);

  expect(await listPageTexts(reopenedVault.database, { documentId })).toMatchObject([
    { ocrStatus: 'pending' },
  ]);
});

test('discards the result for a page that was deleted during recognition', async () => {
  const { vault, documentId, recognizeWords } = await createFixture();
  recognizeWords.mockImplementationOnce(async () => {
    await executeSql(vault, 'DELETE FROM pages');
    return createWordsFromText(PAGE_TEXT);
  });

  await recognizePendingPages(vault);

  expect(await listPageTexts(vault.database, { documentId })).toEqual([]);
  await expectConsistentBlobs(vault);
});

test('recognizes a page again if it was rotated during recognition', async () => {
  const { vault, documentId, recognizeWords } = await createFixture();
  recognizeWords.mockImplementationOnce(async () => {
    await executeSql(vault, 'UPDATE pages SET rotation = 90');
    return createWordsFromText('Stale result from before the rotation');
  });

  await recognizePendingPages(vault);

  expect(await listPageTexts(vault.database, { documentId })).toMatchObject([{ text: PAGE_TEXT }]);
});

test('saves a result atomically', () =>
  expectAtomicOperation({
    async prepareVault(vault) {
      const [page] = await listPages(vault.database, {
        documentId: await addPendingDocument(vault),
      });
      return page;
    },
    runOperation: (vault, page) => saveOcrResult(vault, page, { text: PAGE_TEXT, words: [] }),
  }));
