import { z } from 'zod';

import { sortByText } from '../documents/text-keys';
import type { SqlReader } from '../vault/sql';

/** Returns the distinct tags of the documents outside Trash, in alphabetical order. */
export async function listTags(reader: SqlReader): Promise<string[]> {
  const tags = await reader.queryValues(
    z.string(),
    `SELECT tag FROM (SELECT DISTINCT tag FROM document_tags) AS tags
     WHERE EXISTS (SELECT 1 FROM document_tags JOIN documents ON documents.id = document_id
                   WHERE document_tags.tag = tags.tag AND deleted_at IS NULL)`,
  );
  return sortByText(tags, (tag) => tag);
}
