import type { SqlReader } from '../vault/sql';
import { readDocumentCounts, type DocumentCounts } from './document-counts';
import { listFolders, type Folder } from './folder-tree';
import { readSortOrder, type SortOrder } from './sort-order';

/** Everything that Library and a folder's screen show above their documents. */
export interface LibrarySummary extends DocumentCounts {
  readonly folders: Folder[];
  readonly sortOrder: SortOrder;
}

export async function readLibrarySummary(reader: SqlReader): Promise<LibrarySummary> {
  const [counts, folders, sortOrder] = await Promise.all([
    readDocumentCounts(reader),
    listFolders(reader),
    readSortOrder(reader),
  ]);
  return { ...counts, folders, sortOrder };
}
