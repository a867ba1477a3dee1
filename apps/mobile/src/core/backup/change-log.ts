import { z } from 'zod';

import type { SqlReader } from '../vault/sql';

/** Returns a counter that increases with every change to the data that a backup holds. */
export function readRevision(reader: SqlReader): Promise<number> {
  return reader.queryValue(z.number(), 'SELECT coalesce(max(revision), 0) FROM backup_changes');
}

/** Counts the documents, folders and settings that were added, edited or deleted after `revision`. */
export function countChangesSince(reader: SqlReader, revision: number): Promise<number> {
  return reader.queryValue(z.number(), 'SELECT count(*) FROM backup_changes WHERE revision > ?', [
    revision,
  ]);
}
