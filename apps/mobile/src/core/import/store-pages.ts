import { generateId } from '../crypto/random';
import { createBlankDetails } from '../documents/document';
import { insertDocument } from '../documents/document-repository';
import { MAX_PAGE_COUNT } from '../documents/page';
import { insertPage } from '../documents/page-repository';
import { appendPages } from '../scanning/add-page';
import { buildDraft, insertDraft } from '../scanning/drafts';
import type { NewPage } from '../scanning/write-page';
import type { Vault } from '../vault/vault';
import { truncateTitle } from './file-title';

/** Appends `pages` to the draft, or to a new draft with `title` if `draftId` is `null`. Returns its id. */
export function storePagesInDraft(
  vault: Vault,
  draftId: string | null,
  title: string,
  pages: readonly NewPage[],
): Promise<string> {
  return vault.runTransaction(async (transaction) => {
    let targetDraftId = draftId;
    if (targetDraftId === null) {
      const draft = buildDraft(vault, title);
      await insertDraft(transaction, draft);
      targetDraftId = draft.id;
    }
    await appendPages(transaction, targetDraftId, pages);
    return targetDraftId;
  });
}

/** Saves `pages` as few documents as the page limit allows, and returns their ids. */
export function storePagesAsDocuments(
  vault: Vault,
  title: string,
  pages: readonly NewPage[],
): Promise<string[]> {
  const { crypto, clock } = vault.ports;
  return vault.runTransaction(async (transaction) => {
    const documentIds: string[] = [];
    for (let firstIndex = 0; firstIndex < pages.length; firstIndex += MAX_PAGE_COUNT) {
      const partPages = pages.slice(firstIndex, firstIndex + MAX_PAGE_COUNT);
      const pageRange = ` (${firstIndex + 1}–${firstIndex + partPages.length})`;
      const documentId = generateId(crypto);
      await insertDocument(transaction, {
        id: documentId,
        createdAt: clock.getEpochMs(),
        details: createBlankDetails(
          pages.length > MAX_PAGE_COUNT ? truncateTitle(title, pageRange) : title,
        ),
      });
      for (const [index, page] of partPages.entries()) {
        await insertPage(transaction, { documentId }, { ...page, index });
      }
      documentIds.push(documentId);
    }
    return documentIds;
  });
}
