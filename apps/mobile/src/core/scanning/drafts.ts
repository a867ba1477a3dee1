import { DateTime } from 'luxon';
import { z } from 'zod';

import { generateId } from '../crypto/random';
import { DocumentNotFoundError, findDocument } from '../documents/document-repository';
import { areEditsEqual } from '../documents/page';
import { insertPage, listPages } from '../documents/page-repository';
import type { Clock } from '../ports/clock';
import type { SqlReader, Transaction } from '../vault/sql';
import type { Vault } from '../vault/vault';
import { listDraftPages, type DraftPage } from './draft-pages';

const draftSchema = z.object({
  id: z.string(),
  /** Set if the draft edits the pages of a saved document. */
  documentId: z.string().nullable(),
  /** The suggested title of the new document, or the title of the edited one. */
  title: z.string(),
  createdAt: z.number(),
});
type Draft = z.infer<typeof draftSchema>;

export interface DraftContent extends Draft {
  readonly pages: readonly DraftPage[];
  /** Whether discarding the draft would lose a page or an edit. */
  readonly hasChanges: boolean;
}

const SELECT_DRAFTS_SQL =
  'SELECT id, document_id AS documentId, title, created_at AS createdAt FROM drafts';

export function findDraft(reader: SqlReader, draftId: string): Promise<Draft | null> {
  return reader.queryRow(draftSchema, `${SELECT_DRAFTS_SQL} WHERE id = ?`, [draftId]);
}

export function getDefaultTitle(clock: Clock): string {
  const now = DateTime.fromMillis(clock.getEpochMs(), {
    zone: clock.getTimeZone(),
    locale: 'en-US',
  });
  return `Scan ${now.toFormat('yyyy-MM-dd HH:mm')}`;
}

/** Returns a draft of a new document, not yet stored. */
export function buildDraft({ ports }: Vault, title = getDefaultTitle(ports.clock)): Draft {
  return {
    id: generateId(ports.crypto),
    documentId: null,
    title,
    createdAt: ports.clock.getEpochMs(),
  };
}

export function insertDraft(transaction: Transaction, draft: Draft): Promise<void> {
  return transaction.execute(
    'INSERT INTO drafts (id, document_id, title, created_at) VALUES (?, ?, ?, ?)',
    [draft.id, draft.documentId, draft.title, draft.createdAt],
  );
}

/** Creates an empty draft of a new document and returns its id. */
export async function createDraft(vault: Vault, title?: string): Promise<string> {
  const draft = buildDraft(vault, title);
  await vault.runTransaction((transaction) => insertDraft(transaction, draft));
  return draft.id;
}

/**
 * Returns the id of the draft that edits the document's pages, and creates it if there is none. The
 * draft's pages share their blobs with the document's.
 */
export function startEditDraft(vault: Vault, documentId: string): Promise<string> {
  return vault.runTransaction(async (transaction) => {
    const existingDraft = await transaction.queryRow(
      draftSchema,
      `${SELECT_DRAFTS_SQL} WHERE document_id = ?`,
      [documentId],
    );
    if (existingDraft !== null) return existingDraft.id;

    const document = await findDocument(transaction, documentId);
    if (document === null) throw new DocumentNotFoundError(documentId);
    const draft = { ...buildDraft(vault, document.title), documentId };
    await insertDraft(transaction, draft);
    for (const page of await listPages(transaction, { documentId })) {
      const copyId = generateId(vault.ports.crypto);
      await insertPage(transaction, { draftId: draft.id }, { ...page, id: copyId });
      await transaction.execute(
        'INSERT INTO page_texts (page_id, text) SELECT ?, text FROM page_texts WHERE page_id = ?',
        [copyId, page.id],
      );
    }
    return draft.id;
  });
}

/** Deletes the draft, its pages, and the unsaved form input whose key contains its id. */
export async function deleteDraft(transaction: Transaction, draftId: string): Promise<void> {
  await transaction.execute('DELETE FROM drafts WHERE id = ?', [draftId]);
  await transaction.execute('DELETE FROM form_drafts WHERE instr(key, ?)', [draftId]);
}

export function discardDraft(vault: Vault, draftId: string): Promise<void> {
  return vault.runTransaction((transaction) => deleteDraft(transaction, draftId));
}

async function loadDraftContent(reader: SqlReader, draft: Draft): Promise<DraftContent> {
  const { documentId } = draft;
  const pages = await listDraftPages(reader, draft.id);
  const savedPages = documentId === null ? [] : await listPages(reader, { documentId });
  const hasChanges =
    pages.length !== savedPages.length ||
    pages.some(({ blobs, edits }, index) => {
      const savedPage = savedPages[index];
      return savedPage?.blobs.source.hash !== blobs.source.hash || !areEditsEqual(savedPage, edits);
    });
  return { ...draft, pages, hasChanges };
}

export async function findDraftContent(
  reader: SqlReader,
  draftId: string,
): Promise<DraftContent | null> {
  const draft = await findDraft(reader, draftId);
  return draft === null ? null : loadDraftContent(reader, draft);
}

/** Returns the newest draft that has changes, except drafts of documents in Trash. */
export async function findUnfinishedDraft(reader: SqlReader): Promise<DraftContent | null> {
  const drafts = await reader.queryRows(
    draftSchema,
    `${SELECT_DRAFTS_SQL}
     WHERE (SELECT deleted_at FROM documents WHERE documents.id = document_id) IS NULL
     ORDER BY created_at DESC, rowid DESC`,
  );
  for (const draft of drafts) {
    const content = await loadDraftContent(reader, draft);
    if (content.hasChanges) return content;
  }
  return null;
}
