import { z } from 'zod';

import { JSON_LIST_SQL } from '../vault/sql';
import type { Vault } from '../vault/vault';
import { assertFolderExists } from './folders';

/** Reverts an action in one transaction, for only the documents that the action changed. */
export type UndoAction = () => Promise<unknown>;

const documentLocationSchema = z.object({ id: z.string(), folderId: z.string().nullable() });

/** Sets the star in one transaction. `updatedAt` is unchanged, so lists keep their order. */
export async function setDocumentsStarred(
  vault: Vault,
  documentIds: readonly string[],
  isStarred: boolean,
): Promise<UndoAction> {
  const changedIds = await vault.runTransaction((transaction) =>
    transaction.queryValues(
      z.string(),
      `UPDATE documents SET is_starred = NOT is_starred
       WHERE id IN ${JSON_LIST_SQL} AND is_starred <> ? RETURNING id`,
      [JSON.stringify(documentIds), Number(isStarred)],
    ),
  );
  return () => setDocumentsStarred(vault, changedIds, !isStarred);
}

/** Moves documents to `folderId`, or to Unfiled for `null`, in one transaction. `updatedAt` is unchanged. */
export async function moveDocuments(
  vault: Vault,
  documentIds: readonly string[],
  folderId: string | null,
): Promise<UndoAction> {
  const previousLocations = await vault.runTransaction(async (transaction) => {
    if (folderId !== null) await assertFolderExists(transaction, folderId);
    const conditionSql = `id IN ${JSON_LIST_SQL} AND folder_id IS NOT ?`;
    const parameters = [JSON.stringify(documentIds), folderId];
    const locations = await transaction.queryRows(
      documentLocationSchema,
      `SELECT id, folder_id AS folderId FROM documents WHERE ${conditionSql}`,
      parameters,
    );
    await transaction.execute(`UPDATE documents SET folder_id = ? WHERE ${conditionSql}`, [
      folderId,
      ...parameters,
    ]);
    return locations;
  });
  // A previous folder that has since been deleted resolves to Unfiled.
  return () =>
    vault.runTransaction((transaction) =>
      transaction.execute(
        `UPDATE documents
         SET folder_id = (SELECT id FROM folders WHERE folders.id = location.value ->> 'folderId')
         FROM json_each(?) AS location WHERE documents.id = location.value ->> 'id'`,
        [JSON.stringify(previousLocations)],
      ),
    );
}
