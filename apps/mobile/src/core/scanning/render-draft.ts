import { areEditsEqual, hasSameGeometry } from '../documents/page';
import { listPages, setPageOrder, updatePageRendering } from '../documents/page-repository';
import { resetPageOcr } from '../ocr/ocr-repository';
import type { Vault } from '../vault/vault';
import { listDraftPages, type DraftPage } from './draft-pages';
import { readSource } from './page-source';
import { writeRenderedPage } from './write-page';

export interface RenderProgress {
  readonly completedCount: number;
  readonly totalCount: number;
}

interface RenderOptions {
  readonly onProgress?: (progress: RenderProgress) => void;
  /** Stops the operation before its next page. */
  readonly signal?: AbortSignal;
}

async function renderPendingEdits(vault: Vault, page: DraftPage): Promise<void> {
  const sourceBytes = await readSource(vault, page);
  await vault.blobs.runWithLease(async (lease) => {
    const source = { bytes: sourceBytes, blob: page.blobs.source };
    const rendering = await writeRenderedPage(vault, lease, source, page.edits);
    await vault.runTransaction(async (transaction) => {
      await updatePageRendering(transaction, { ...page, ...rendering });
      // A filter moves no word, so the OCR result remains valid.
      if (!hasSameGeometry(page, page.edits)) await resetPageOcr(transaction, page.id);
    });
  });
}

function purgeDeletedPages(vault: Vault, draftId: string): Promise<void> {
  return vault.runTransaction(async (transaction) => {
    await transaction.execute(
      `DELETE FROM pages
       WHERE draft_id = ? AND id IN (SELECT page_id FROM pending_page_changes WHERE is_deleted)`,
      [draftId],
    );
    const pages = await listPages(transaction, { draftId });
    await setPageOrder(
      transaction,
      pages.map((page) => page.id),
    );
  });
}

/**
 * Applies the draft's pending changes: renders each edited page from its source, one at a time, and then
 * purges the deleted pages. An interruption leaves the remaining changes pending.
 */
export async function renderDraft(
  vault: Vault,
  draftId: string,
  { onProgress, signal }: RenderOptions = {},
): Promise<void> {
  const pages = await listDraftPages(vault.database, draftId);
  const editedPages = pages.filter((page) => !areEditsEqual(page, page.edits));
  for (const [completedCount, page] of editedPages.entries()) {
    if (signal?.aborted) return;
    onProgress?.({ completedCount, totalCount: editedPages.length });
    await renderPendingEdits(vault, page);
  }
  await purgeDeletedPages(vault, draftId);
}
