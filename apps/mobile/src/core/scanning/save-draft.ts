import { z } from 'zod';

import { generateId } from '../crypto/random';
import type { DocumentDetails } from '../documents/document';
import { insertDocument } from '../documents/document-repository';
import type { Transaction } from '../vault/sql';
import type { Vault } from '../vault/vault';
import { deleteDraft } from './drafts';
import { renderDraft } from './render-draft';

export class EmptyDraftError extends Error {
  override readonly name = 'EmptyDraftError';

  constructor(draftId: string) {
    super(`The draft with draftId ${draftId} has no pages or does not exist`);
  }
}

async function transferPages(
  transaction: Transaction,
  draftId: string,
  documentId: string,
): Promise<void> {
  const pageIds = await transaction.queryValues(
    z.string(),
    'UPDATE pages SET document_id = ?, draft_id = NULL WHERE draft_id = ? RETURNING id',
    [documentId, draftId],
  );
  if (pageIds.length === 0) throw new EmptyDraftError(draftId);
  await deleteDraft(transaction, draftId);
}

/** Turns the draft into a new document and returns the document's id. A failure keeps the draft. */
export async function saveDraft(
  vault: Vault,
  draftId: string,
  details: DocumentDetails,
): Promise<string> {
  await renderDraft(vault, draftId);
  const { crypto, clock } = vault.ports;
  const documentId = generateId(crypto);
  await vault.runTransaction(async (transaction) => {
    await insertDocument(transaction, { id: documentId, createdAt: clock.getEpochMs(), details });
    await transferPages(transaction, draftId, documentId);
  });
  return documentId;
}

/** Replaces the pages of the document that the draft edits. A failure keeps the draft. */
export async function commitEditDraft(vault: Vault, draftId: string): Promise<void> {
  await renderDraft(vault, draftId);
  await vault.runTransaction(async (transaction) => {
    const documentId = await transaction.queryValue(
      z.string(),
      `UPDATE documents SET updated_at = ?
       WHERE id = (SELECT document_id FROM drafts WHERE drafts.id = ?) RETURNING id`,
      [vault.ports.clock.getEpochMs(), draftId],
    );
    await transaction.execute('DELETE FROM pages WHERE document_id = ?', [documentId]);
    await transferPages(transaction, draftId, documentId);
  });
}
