import { test } from 'vitest';

import { expectAtomicOperation } from '../../../test/expect-atomic-operation';
import { writeTestPage } from '../../../test/test-documents';
import type { Page } from '../documents/page';
import type { Vault } from '../vault/vault';
import { storePagesAsDocuments, storePagesInDraft } from './store-pages';

function expectAtomicStorage(storePages: (vault: Vault, pages: Page[]) => Promise<unknown>) {
  return expectAtomicOperation({
    prepareVault: async () => undefined,
    runOperation: (vault) =>
      vault.blobs.runWithLease(async (lease) =>
        storePages(vault, [await writeTestPage(vault, lease, 0, '')]),
      ),
  });
}

test('importing into a new draft is atomic', () =>
  expectAtomicStorage((vault, pages) => storePagesInDraft(vault, null, 'Lease', pages)));

test('importing as a document is atomic', () =>
  expectAtomicStorage((vault, pages) => storePagesAsDocuments(vault, 'Lease', pages)));
