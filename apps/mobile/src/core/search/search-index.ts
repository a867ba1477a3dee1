import { z } from 'zod';

import { JSON_LIST_SQL, type Transaction } from '../vault/sql';
import { createIndexText, PHRASE_BOUNDARY } from './index-text';
import { readPageEntries } from './page-entries';
import {
  getFieldIndexText,
  listSearchFields,
  SEARCH_FIELD_COLUMNS_SQL,
  searchFieldColumnsSchema,
} from './search-fields';

/** Bounds the memory of a transaction that outdates many entries, such as a restore. */
const BATCH_SIZE = 200;
/** Above this many deleted entries, rebuilding the index is faster than FTS5's secure-delete. */
export const MAX_SECURE_DELETE_COUNT = 100;

const detailsRowSchema = searchFieldColumnsSchema.extend({
  entryId: z.number(),
  title: z.string(),
  folderName: z.string().nullable(),
});

async function reindexDetails(transaction: Transaction, entryIdsJson: string): Promise<void> {
  const rows = await transaction.queryRows(
    detailsRowSchema,
    `SELECT row_id AS entryId, title, ${SEARCH_FIELD_COLUMNS_SQL},
       (SELECT name FROM folders WHERE folders.id = folder_id) AS folderName
     FROM documents WHERE row_id IN ${JSON_LIST_SQL}`,
    [entryIdsJson],
  );
  const entries = rows.map((row) => [
    row.entryId,
    createIndexText(row.title),
    listSearchFields(row).map(getFieldIndexText).join(PHRASE_BOUNDARY),
  ]);
  await transaction.execute(`DELETE FROM details_search WHERE rowid IN ${JSON_LIST_SQL}`, [
    entryIdsJson,
  ]);
  await transaction.execute(
    `INSERT INTO details_search (rowid, title, fields)
     SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(?)`,
    [JSON.stringify(entries)],
  );
}

async function reindexPages(transaction: Transaction, entryIdsJson: string): Promise<void> {
  const rows = await readPageEntries(transaction, entryIdsJson);
  const entries = rows.map((row) => [row.entryId, createIndexText(row.text)]);
  await transaction.execute(`DELETE FROM page_search WHERE rowid IN ${JSON_LIST_SQL}`, [
    entryIdsJson,
  ]);
  await transaction.execute(
    'INSERT INTO page_search (rowid, text) SELECT value ->> 0, value ->> 1 FROM json_each(?)',
    [JSON.stringify(entries)],
  );
}

type IndexName = 'details_search' | 'page_search';

function setSecureDelete(
  transaction: Transaction,
  indexName: IndexName,
  isEnabled: boolean,
): Promise<void> {
  return transaction.execute(
    `INSERT INTO ${indexName} (${indexName}, rank) VALUES ('secure-delete', ${Number(isEnabled)})`,
  );
}

async function reindexStaleEntries(
  transaction: Transaction,
  staleTableName: 'stale_details' | 'stale_pages',
  indexName: IndexName,
  reindexEntries: (transaction: Transaction, entryIdsJson: string) => Promise<void>,
): Promise<void> {
  const entryIds = await transaction.queryValues(
    z.number(),
    `SELECT DISTINCT entry_id FROM ${staleTableName} ORDER BY entry_id`,
  );
  if (entryIds.length === 0) return;
  const deletedEntryCount = await transaction.queryValue(
    z.number(),
    `SELECT count(*) FROM ${indexName} WHERE rowid IN (SELECT entry_id FROM ${staleTableName})`,
  );
  const isBulkUpdate = deletedEntryCount > MAX_SECURE_DELETE_COUNT;
  if (isBulkUpdate) await setSecureDelete(transaction, indexName, false);
  for (let offset = 0; offset < entryIds.length; offset += BATCH_SIZE) {
    await reindexEntries(transaction, JSON.stringify(entryIds.slice(offset, offset + BATCH_SIZE)));
  }
  if (isBulkUpdate) {
    // The faster 'optimize' can keep delete markers, which contain the deleted terms.
    await transaction.execute(`INSERT INTO ${indexName} (${indexName}) VALUES ('rebuild')`);
    await setSecureDelete(transaction, indexName, true);
  }
  await transaction.execute(`DELETE FROM ${staleTableName}`);
}

/** Rewrites the index entries that `transaction` has outdated. */
export async function updateSearchIndex(transaction: Transaction): Promise<void> {
  await reindexStaleEntries(transaction, 'stale_details', 'details_search', reindexDetails);
  await reindexStaleEntries(transaction, 'stale_pages', 'page_search', reindexPages);
}
