import { z } from 'zod';

import { sortByText } from '../documents/text-keys';
import type { SqlReader } from '../vault/sql';

export interface Folder {
  readonly id: string;
  readonly parentId: string | null;
  readonly name: string;
  /** 0 at the top level. */
  readonly depth: number;
  /** The documents outside Trash in this folder and its descendants. */
  readonly documentCount: number;
  /** The direct children. */
  readonly subfolderCount: number;
  /** The folders at any depth below this one. */
  readonly descendantCount: number;
}

const folderRowSchema = z.object({
  id: z.string(),
  parentId: z.string().nullable(),
  name: z.string(),
  directDocumentCount: z.number(),
});
type FolderRow = z.infer<typeof folderRowSchema>;

/** Returns every folder in depth-first order, with siblings sorted by name. */
export async function listFolders(reader: SqlReader): Promise<Folder[]> {
  const rows = await reader.queryRows(
    folderRowSchema,
    `SELECT id, parent_id AS parentId, name, coalesce(document_count, 0) AS directDocumentCount
     FROM folders LEFT JOIN document_counts ON location = id`,
  );
  const rowsByParentId = new Map<string | null, FolderRow[]>();
  for (const row of sortByText(rows, ({ name }) => name)) {
    const siblingRows = rowsByParentId.get(row.parentId) ?? [];
    siblingRows.push(row);
    rowsByParentId.set(row.parentId, siblingRows);
  }

  function listDescendants(parentId: string | null, depth: number): Folder[] {
    return (rowsByParentId.get(parentId) ?? []).flatMap(({ id, name, directDocumentCount }) => {
      const descendants = listDescendants(id, depth + 1);
      const children = descendants.filter((descendant) => descendant.parentId === id);
      const folder: Folder = {
        id,
        parentId,
        name,
        depth,
        documentCount: children.reduce(
          (sum, child) => sum + child.documentCount,
          directDocumentCount,
        ),
        subfolderCount: children.length,
        descendantCount: descendants.length,
      };
      return [folder, ...descendants];
    });
  }

  return listDescendants(null, 0);
}
