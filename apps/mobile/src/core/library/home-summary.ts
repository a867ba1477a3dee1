import type { DocumentSummary } from '../documents/document';
import type { SqlReader } from '../vault/sql';
import { readDocumentCounts } from './document-counts';
import { listDocuments, listRecentDocuments } from './document-lists';

const RECENT_DOCUMENT_COUNT = 10;
const STARRED_DOCUMENT_COUNT = 12;

export interface HomeSummary {
  /** Every document outside Trash. */
  readonly documentCount: number;
  readonly recentDocuments: DocumentSummary[];
  readonly starredDocuments: DocumentSummary[];
  /** `true` if `starredDocuments` is truncated. */
  readonly hasMoreStarredDocuments: boolean;
}

export async function readHomeSummary(reader: SqlReader): Promise<HomeSummary> {
  const [{ documentCount }, recentDocuments, starredDocuments] = await Promise.all([
    readDocumentCounts(reader),
    listRecentDocuments(reader, { offset: 0, limit: RECENT_DOCUMENT_COUNT }),
    listDocuments(reader, 'starred', 'title', { offset: 0, limit: STARRED_DOCUMENT_COUNT + 1 }),
  ]);
  return {
    documentCount,
    recentDocuments,
    starredDocuments: starredDocuments.slice(0, STARRED_DOCUMENT_COUNT),
    hasMoreStarredDocuments: starredDocuments.length > STARRED_DOCUMENT_COUNT,
  };
}
