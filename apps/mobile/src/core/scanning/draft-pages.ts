import { z } from 'zod';

import {
  addRotations,
  cornersSchema,
  MAX_PAGE_COUNT,
  pageFilterSchema,
  PageLimitError,
  rotationSchema,
  type Page,
  type PageEdits,
} from '../documents/page';
import { findPage, listPages, setPageOrder } from '../documents/page-repository';
import {
  createJsonSchema,
  JSON_LIST_SQL,
  sqlBooleanSchema,
  type SqlReader,
  type Transaction,
} from '../vault/sql';
import type { Vault } from '../vault/vault';

export interface DraftPage extends Page {
  /** The user's latest edits. The page's own fields and blobs follow when the draft is rendered. */
  readonly edits: PageEdits;
}

const pendingChangeSchema = z.object({
  pageId: z.string(),
  edits: createJsonSchema(
    z
      .object({ corners: cornersSchema, rotation: rotationSchema, filter: pageFilterSchema })
      .partial(),
  ),
  isDeleted: sqlBooleanSchema,
});

async function mergePendingChanges(
  reader: SqlReader,
  pages: readonly Page[],
): Promise<DraftPage[]> {
  const changes = await reader.queryRows(
    pendingChangeSchema,
    `SELECT page_id AS pageId, edits_json AS edits, is_deleted AS isDeleted
     FROM pending_page_changes WHERE page_id IN ${JSON_LIST_SQL}`,
    [JSON.stringify(pages.map((page) => page.id))],
  );
  return pages.flatMap((page) => {
    const change = changes.find(({ pageId }) => pageId === page.id);
    if (change?.isDeleted) return [];
    const { corners, rotation, filter } = page;
    return { ...page, edits: { corners, rotation, filter, ...change?.edits } };
  });
}

/** Returns the draft's pages as the editor shows them: in order, without the deleted ones. */
export async function listDraftPages(reader: SqlReader, draftId: string): Promise<DraftPage[]> {
  return mergePendingChanges(reader, await listPages(reader, { draftId }));
}

export async function findDraftPage(reader: SqlReader, pageId: string): Promise<DraftPage | null> {
  const page = await findPage(reader, pageId);
  const [draftPage] = await mergePendingChanges(reader, page === null ? [] : [page]);
  return draftPage ?? null;
}

/** Throws `PageLimitError` if the draft has more than `MAX_PAGE_COUNT` pages. */
export async function assertPageLimit(reader: SqlReader, draftId: string): Promise<void> {
  const pageCount = (await listDraftPages(reader, draftId)).length;
  if (pageCount > MAX_PAGE_COUNT) throw new PageLimitError(pageCount);
}

function storePendingEdits(
  transaction: Transaction,
  pageIds: readonly string[],
  edits: Partial<PageEdits>,
): Promise<void> {
  return transaction.execute(
    `INSERT INTO pending_page_changes (page_id, edits_json)
     SELECT id, ? FROM pages WHERE draft_id IS NOT NULL AND id IN ${JSON_LIST_SQL}
     ON CONFLICT DO UPDATE SET edits_json = json_patch(edits_json, excluded.edits_json)`,
    [JSON.stringify(edits), JSON.stringify(pageIds)],
  );
}

/** Stores `edits` for the draft pages `pageIds` without rendering them. */
export function editPages(
  vault: Vault,
  pageIds: readonly string[],
  edits: Partial<PageEdits>,
): Promise<void> {
  return vault.runTransaction((transaction) => storePendingEdits(transaction, pageIds, edits));
}

/** Rotates a draft page by 90 degrees clockwise. */
export function rotatePage(vault: Vault, pageId: string): Promise<void> {
  return vault.runTransaction(async (transaction) => {
    const page = await findDraftPage(transaction, pageId);
    if (page === null) return;
    const rotation = addRotations(page.edits.rotation, 90);
    await storePendingEdits(transaction, [pageId], { rotation });
  });
}

/** Hides a draft page. `restorePage` reverts this until the draft is rendered. */
export function deletePage(vault: Vault, pageId: string): Promise<void> {
  return vault.runTransaction((transaction) =>
    transaction.execute(
      `INSERT INTO pending_page_changes (page_id, is_deleted) VALUES (?, 1)
       ON CONFLICT DO UPDATE SET is_deleted = 1`,
      [pageId],
    ),
  );
}

export function restorePage(vault: Vault, draftId: string, pageId: string): Promise<void> {
  return vault.runTransaction(async (transaction) => {
    await transaction.execute('UPDATE pending_page_changes SET is_deleted = 0 WHERE page_id = ?', [
      pageId,
    ]);
    await assertPageLimit(transaction, draftId);
  });
}

/** Moves a page to `targetIndex` of `listDraftPages`. Deleted pages keep their relative positions. */
export function movePage(
  vault: Vault,
  draftId: string,
  pageId: string,
  targetIndex: number,
): Promise<void> {
  return vault.runTransaction(async (transaction) => {
    const pages = await listPages(transaction, { draftId });
    const targetPage = (await mergePendingChanges(transaction, pages))[targetIndex];
    if (targetPage === undefined) return;
    const pageIds = pages.map(({ id }) => id).filter((id) => id !== pageId);
    pageIds.splice(targetPage.index, 0, pageId);
    await setPageOrder(transaction, pageIds);
  });
}
