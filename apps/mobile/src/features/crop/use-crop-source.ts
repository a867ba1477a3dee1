import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Size } from '../../core/geometry/shapes';
import { findDraftPage, type DraftPage } from '../../core/scanning/draft-pages';
import { getDraftPageNumber } from '../../core/scanning/page-number';
import { getSourceSize, readSource } from '../../core/scanning/page-source';
import { createJpegDataUri } from '../../state/use-blob-image';
import { useVault } from '../../state/vault-context';

export interface CropSource {
  readonly page: DraftPage;
  readonly pageNumber: number;
  /** The source image's data URI and pixel size. */
  readonly uri: string;
  readonly size: Size;
}

/** Reads a draft page and decrypts its source image once. Resolves to `null` if the page is gone. */
export function useCropSource(pageId: string): UseQueryResult<CropSource | null> {
  const vault = useVault();
  return useQuery({
    queryKey: ['cropSource', pageId],
    async queryFn() {
      const page = await findDraftPage(vault.database, pageId);
      if (page === null) return null;
      const sourceBytes = await readSource(vault, page);
      return {
        page,
        pageNumber: await getDraftPageNumber(vault.database, pageId),
        uri: createJpegDataUri(vault.ports.base64Encoder, sourceBytes),
        size: getSourceSize(sourceBytes),
      };
    },
  });
}
