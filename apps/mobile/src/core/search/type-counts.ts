import { z } from 'zod';

import { documentTypeSchema } from '../documents/document';
import type { SqlReader } from '../vault/sql';

const typeCountSchema = z.object({ docType: documentTypeSchema, documentCount: z.number() });

/** Returns the types of the documents outside Trash, most frequent first. */
export function listTypeCounts(reader: SqlReader): Promise<z.infer<typeof typeCountSchema>[]> {
  return reader.queryRows(
    typeCountSchema,
    `SELECT doc_type AS docType, count(*) AS documentCount FROM documents WHERE deleted_at IS NULL
     GROUP BY doc_type ORDER BY documentCount DESC, doc_type`,
  );
}
