import { expect, test } from 'vitest';

import { expectAtomicOperation } from '../../../test/expect-atomic-operation';
import { addTestDocument } from '../../../test/test-documents';
import { createTestPorts } from '../../../test/test-ports';
import { createTestVault } from '../../../test/test-vault';
import { dismissSuggestions, listDetectedDeadlines } from './document-suggestions';

test('combines a purchase date and a warranty from different pages', async () => {
  const vault = await createTestVault(await createTestPorts());
  const pageTexts = ['Purchase date 18/11/2026', '24 month warranty'];

  const deadlines = await listDetectedDeadlines(vault, await addTestDocument(vault, { pageTexts }));

  expect(deadlines).toMatchObject([{ date: '2028-11-18', kind: 'expiry' }]);
});

test('dismisses suggestions atomically', () =>
  expectAtomicOperation({
    prepareVault: (vault) => addTestDocument(vault),
    runOperation: (vault, documentId) =>
      dismissSuggestions(vault, documentId, [{ field: 'docType', value: 'receipt' }]),
  }));
