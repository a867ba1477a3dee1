import { createBlankDetails, type DocumentDetails } from '../documents/document';
import { findDocument } from '../documents/document-repository';
import type { Page, PageOwner } from '../documents/page';
import { listPages } from '../documents/page-repository';
import { listTags } from '../library/tags';
import { findDraft } from '../scanning/drafts';
import type { SqlReader } from '../vault/sql';

/** What the Details form starts from. */
export interface DetailsSource {
  readonly details: DocumentDetails;
  readonly pages: readonly Page[];
  readonly knownTags: readonly string[];
}

async function findInitialDetails(
  reader: SqlReader,
  owner: PageOwner,
): Promise<DocumentDetails | null> {
  if ('documentId' in owner) return findDocument(reader, owner.documentId);
  const draft = await findDraft(reader, owner.draftId);
  return draft && createBlankDetails(draft.title);
}

/** Returns `null` if the draft or document no longer exists. */
export async function findDetailsSource(
  reader: SqlReader,
  owner: PageOwner,
): Promise<DetailsSource | null> {
  const details = await findInitialDetails(reader, owner);
  if (details === null) return null;
  return { details, pages: await listPages(reader, owner), knownTags: await listTags(reader) };
}
