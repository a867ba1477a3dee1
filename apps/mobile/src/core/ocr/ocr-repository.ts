import { z } from 'zod';

import { ocrStatusSchema, type Page, type PageOwner } from '../documents/page';
import { findPage, setPageBlobs, setPageText } from '../documents/page-repository';
import type { SqlReader, Transaction } from '../vault/sql';
import type { Vault } from '../vault/vault';
import { encodeOcrResult, type OcrResult } from './ocr-blob';

const pageTextSchema = z.object({
  pageId: z.string(),
  pageIndex: z.number(),
  ocrStatus: ocrStatusSchema,
  text: z.string(),
});

export type PageText = z.infer<typeof pageTextSchema>;

const pageOcrStateSchema = z.object({
  pageId: z.string(),
  ocrStatus: ocrStatusSchema,
  /** The hash of the OCR blob, which changes whenever the page's text does. */
  ocrHash: z.string().nullable(),
});

const OWNER_CONDITION_SQL = 'document_id = ? OR draft_id = ?';

function getOwnerParameters(owner: PageOwner): (string | null)[] {
  return 'documentId' in owner ? [owner.documentId, null] : [null, owner.draftId];
}

/** Returns one entry per page, in page order. */
export function listPageOcrStates(
  reader: SqlReader,
  owner: PageOwner,
): Promise<z.infer<typeof pageOcrStateSchema>[]> {
  return reader.queryRows(
    pageOcrStateSchema,
    `SELECT id AS pageId, ocr_status AS ocrStatus, hash AS ocrHash
     FROM pages LEFT JOIN page_blobs ON page_id = id AND kind = 'ocr'
     WHERE ${OWNER_CONDITION_SQL} ORDER BY page_index`,
    getOwnerParameters(owner),
  );
}

/** Returns an empty string for a page that has no text or no longer exists. */
export async function readPageText(reader: SqlReader, pageId: string): Promise<string> {
  const sql = 'SELECT text FROM page_texts WHERE page_id = ?';
  return (await reader.queryValue(z.string().nullable(), sql, [pageId])) ?? '';
}

/** Returns one entry per page, in page order. `text` is empty until the page's OCR is done. */
export function listPageTexts(reader: SqlReader, owner: PageOwner): Promise<PageText[]> {
  return reader.queryRows(
    pageTextSchema,
    `SELECT id AS pageId, page_index AS pageIndex, ocr_status AS ocrStatus, coalesce(text, '') AS text
     FROM pages LEFT JOIN page_texts ON page_id = id
     WHERE ${OWNER_CONDITION_SQL} ORDER BY page_index`,
    getOwnerParameters(owner),
  );
}

export function joinPageTexts(pageTexts: readonly PageText[]): string {
  return pageTexts
    .map(({ text }) => text)
    .filter(Boolean)
    .join('\n\n');
}

/** Pages of drafts come first, because Details is waiting for their suggestions. */
export async function findNextPendingPage(reader: SqlReader): Promise<Page | null> {
  const pageId = await reader.queryValue(
    z.string().nullable(),
    "SELECT id FROM pages WHERE ocr_status = 'pending' ORDER BY draft_id IS NULL, rowid LIMIT 1",
  );
  if (pageId === null) return null;
  return (await findPage(reader, pageId)) ?? findNextPendingPage(reader);
}

/** Identifies everything that determines a page's words and their boxes. */
function getGeometryKey(page: Page): string {
  return JSON.stringify([page.blobs.source.hash, page.corners, page.rotation]);
}

/** Stores `result`, unless `page` was deleted, cropped or rotated after it was read. */
export function saveOcrResult(vault: Vault, page: Page, result: OcrResult): Promise<void> {
  return vault.blobs.runWithLease(async (lease) => {
    const ocrBlob = await lease.writeBlob('ocr', encodeOcrResult(result));
    await vault.runTransaction(async (transaction) => {
      const storedPage = await findPage(transaction, page.id);
      if (storedPage?.ocrStatus !== 'pending') return;
      if (getGeometryKey(storedPage) !== getGeometryKey(page)) return;
      await setPageBlobs(transaction, page.id, { ocr: ocrBlob });
      await setPageText(transaction, page.id, result.text);
      await transaction.execute("UPDATE pages SET ocr_status = 'done' WHERE id = ?", [page.id]);
    });
  });
}

/** Marks `page` as failed, unless it was rendered again, which deletes the image that OCR was reading. */
export function saveOcrFailure(vault: Vault, page: Page): Promise<void> {
  return vault.runTransaction(async (transaction) => {
    const storedPage = await findPage(transaction, page.id);
    if (storedPage?.ocrStatus !== 'pending') return;
    if (storedPage.blobs.image.hash !== page.blobs.image.hash) return;
    await transaction.execute("UPDATE pages SET ocr_status = 'failed' WHERE id = ?", [page.id]);
  });
}

/** Deletes the page's OCR result and queues the page again. */
export async function resetPageOcr(transaction: Transaction, pageId: string): Promise<void> {
  await transaction.execute("DELETE FROM page_blobs WHERE page_id = ? AND kind = 'ocr'", [pageId]);
  await transaction.execute('DELETE FROM page_texts WHERE page_id = ?', [pageId]);
  await transaction.execute("UPDATE pages SET ocr_status = 'pending' WHERE id = ?", [pageId]);
}

/** Queues the document's failed pages again. */
export function retryFailedOcr(vault: Vault, documentId: string): Promise<void> {
  return vault.runTransaction((transaction) =>
    transaction.execute(
      "UPDATE pages SET ocr_status = 'pending' WHERE document_id = ? AND ocr_status = 'failed'",
      [documentId],
    ),
  );
}
