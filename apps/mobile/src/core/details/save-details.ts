import type { DocumentDetails } from '../documents/document';
import { updateDocumentDetails } from '../documents/document-repository';
import type { PageOwner } from '../documents/page';
import { saveDraft } from '../scanning/save-draft';
import { dismissSuggestions } from '../suggestions/document-suggestions';
import type { Suggestion } from '../suggestions/suggestions';
import type { Vault } from '../vault/vault';

async function storeDetails(
  vault: Vault,
  owner: PageOwner,
  details: DocumentDetails,
): Promise<string> {
  if ('draftId' in owner) return saveDraft(vault, owner.draftId, details);
  await updateDocumentDetails(vault, owner.documentId, details);
  return owner.documentId;
}

/**
 * Saves a draft as a document, or updates a document, and returns the document's id. Document view
 * does not repeat `unusedSuggestions`, except an expiry date, which is costly to overlook.
 */
export async function saveDetails(
  vault: Vault,
  owner: PageOwner,
  details: DocumentDetails,
  unusedSuggestions: readonly Suggestion[],
): Promise<string> {
  const documentId = await storeDetails(vault, owner, details);
  const declinedSuggestions = unusedSuggestions.filter(({ field }) => field !== 'expiryDate');
  // The document is saved. If this write fails, the suggestions are merely offered again.
  await dismissSuggestions(vault, documentId, declinedSuggestions).catch(() => undefined);
  return documentId;
}
