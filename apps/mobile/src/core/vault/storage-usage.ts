import { z } from 'zod';

import type { Vault } from './vault';
import { getDatabasePath } from './vault-paths';

export interface StorageUsage {
  /** The blobs of drafts and of documents outside Trash. */
  readonly documentByteCount: number;
  /** The blobs that emptying Trash would delete. */
  readonly trashByteCount: number;
  readonly databaseByteCount: number;
  readonly totalByteCount: number;
  readonly freeByteCount: number;
}

// Pages can share a blob, so each hash is counted once.
const BLOB_USAGE_SQL = `
SELECT total(byte_count) FILTER (WHERE NOT is_trashed) AS documentByteCount,
  total(byte_count) FILTER (WHERE is_trashed) AS trashByteCount
FROM (
  SELECT byte_count, min(deleted_at IS NOT NULL) AS is_trashed
  FROM page_blobs
  JOIN pages ON pages.id = page_id
  LEFT JOIN documents ON documents.id = pages.document_id
  GROUP BY hash
)`;

const blobUsageSchema = z.object({ documentByteCount: z.number(), trashByteCount: z.number() });

export async function readStorageUsage(vault: Vault): Promise<StorageUsage> {
  const { fileStore } = vault.ports;
  const { documentByteCount = 0, trashByteCount = 0 } =
    (await vault.database.queryRow(blobUsageSchema, BLOB_USAGE_SQL)) ?? {};
  const databaseByteCount =
    (await fileStore.getFileByteCount(getDatabasePath(vault.directoryName))) ?? 0;
  return {
    documentByteCount,
    trashByteCount,
    databaseByteCount,
    totalByteCount: documentByteCount + trashByteCount + databaseByteCount,
    freeByteCount: await fileStore.getFreeByteCount(),
  };
}
