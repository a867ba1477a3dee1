import type { UseQueryResult } from '@tanstack/react-query';

import type { Document } from '../../core/documents/document';
import { findDocument } from '../../core/documents/document-repository';
import type { Page } from '../../core/documents/page';
import { listPages } from '../../core/documents/page-repository';
import { useVaultQuery } from '../../state/use-vault-query';

interface DocumentWithPages {
  /** `null` if the document does not exist. */
  readonly document: Document | null;
  readonly pages: Page[];
}

export function useDocumentWithPages(documentId: string): UseQueryResult<DocumentWithPages> {
  return useVaultQuery(['documentWithPages', documentId], async ({ database }) => {
    const [document, pages] = await Promise.all([
      findDocument(database, documentId),
      listPages(database, { documentId }),
    ]);
    return { document, pages };
  });
}
