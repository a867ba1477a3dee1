import type { Page } from '../src/core/documents/page';
import { insertPage, setPageText } from '../src/core/documents/page-repository';
import { createDraft } from '../src/core/scanning/drafts';
import type { Vault } from '../src/core/vault/vault';
import { writeTestPage } from './test-documents';

/** Adds a draft with one recognized page for each of `pageIds`, and returns its id. A page's text is its id. */
export async function addTestDraft(vault: Vault, pageIds: readonly string[]): Promise<string> {
  const draftId = await createDraft(vault);
  await vault.blobs.runWithLease(async (lease) => {
    const pages: Page[] = [];
    for (const [index, id] of pageIds.entries()) {
      pages.push({ ...(await writeTestPage(vault, lease, index, id)), id });
    }
    await vault.runTransaction(async (transaction) => {
      for (const page of pages) {
        await insertPage(transaction, { draftId }, page);
        await setPageText(transaction, page.id, page.id);
      }
    });
  });
  return draftId;
}
