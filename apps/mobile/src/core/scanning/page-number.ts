import { z } from 'zod';

import type { SqlReader } from '../vault/sql';
import { listDraftPages } from './draft-pages';

/** Returns the number, from 1, that the page editor shows for the draft page `pageId`. */
export async function getDraftPageNumber(reader: SqlReader, pageId: string): Promise<number> {
  const draftId = await reader.queryValue(z.string(), 'SELECT draft_id FROM pages WHERE id = ?', [
    pageId,
  ]);
  return (await listDraftPages(reader, draftId)).findIndex(({ id }) => id === pageId) + 1;
}
