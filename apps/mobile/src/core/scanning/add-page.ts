import { insertPage, listPages } from '../documents/page-repository';
import type { Transaction } from '../vault/sql';
import type { Vault } from '../vault/vault';
import { assertPageLimit } from './draft-pages';
import { writeNewPage, type NewPage, type PageInput } from './write-page';

interface PhotoPageInput extends PageInput {
  readonly draftId: string;
  /** The page that the photo replaces. Without it, the photo becomes the last page. */
  readonly replacedPageId?: string;
}

/** Adds `newPages` to the end of the draft. Throws `PageLimitError` if they do not fit. */
export async function appendPages(
  transaction: Transaction,
  draftId: string,
  newPages: readonly NewPage[],
): Promise<void> {
  const firstIndex = (await listPages(transaction, { draftId })).length;
  for (const [offset, page] of newPages.entries()) {
    await insertPage(transaction, { draftId }, { ...page, index: firstIndex + offset });
  }
  await assertPageLimit(transaction, draftId);
}

/** Encrypts a photo into the draft as a cropped and filtered page, and returns the page's id. */
export function addPhotoPage(vault: Vault, input: PhotoPageInput): Promise<string> {
  const { draftId, replacedPageId } = input;
  return vault.blobs.runWithLease(async (lease) => {
    const page = await writeNewPage(vault, lease, input);
    await vault.runTransaction(async (transaction) => {
      const pages = await listPages(transaction, { draftId });
      const replacedPage = pages.find(({ id }) => id === replacedPageId);
      if (replacedPage === undefined) return appendPages(transaction, draftId, [page]);
      await transaction.execute('DELETE FROM pages WHERE id = ?', [replacedPage.id]);
      return insertPage(transaction, { draftId }, { ...page, index: replacedPage.index });
    });
    return page.id;
  });
}
