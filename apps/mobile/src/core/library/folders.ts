import { z } from 'zod';

import { generateId } from '../crypto/random';
import { getCaseInsensitiveKey } from '../documents/text-keys';
import { sqlBooleanSchema, type SqlReader } from '../vault/sql';
import type { Vault } from '../vault/vault';

export const MAX_FOLDER_NAME_LENGTH = 60;

export type FolderNameErrorCode = 'empty' | 'tooLong' | 'duplicate';

export class InvalidFolderNameError extends Error {
  override readonly name = 'InvalidFolderNameError';
  readonly code: FolderNameErrorCode;

  constructor(code: FolderNameErrorCode) {
    super(
      `name must have 1 to ${MAX_FOLDER_NAME_LENGTH} characters and be unique in its parent: ${code}`,
    );
    this.code = code;
  }
}

export class FolderNotFoundError extends Error {
  override readonly name = 'FolderNotFoundError';

  constructor(folderId: string) {
    super(`No folder has folderId ${folderId}`);
  }
}

/** Collapses whitespace and composes accents, so that names that look equal are equal. */
function parseFolderName(input: string): string {
  const name = input
    .normalize('NFC')
    .replace(/[\s\u200b]+/g, ' ')
    .trim();
  if (name === '') throw new InvalidFolderNameError('empty');
  if (Array.from(name).length > MAX_FOLDER_NAME_LENGTH) throw new InvalidFolderNameError('tooLong');
  return name;
}

async function assertUniqueName(
  reader: SqlReader,
  folder: { readonly id: string; readonly parentId: string | null; readonly name: string },
): Promise<void> {
  const isDuplicate = await reader.queryValue(
    sqlBooleanSchema,
    'SELECT EXISTS (SELECT 1 FROM folders WHERE parent_id IS ? AND name_key = ? AND id <> ?)',
    [folder.parentId, getCaseInsensitiveKey(folder.name), folder.id],
  );
  if (isDuplicate) throw new InvalidFolderNameError('duplicate');
}

export async function assertFolderExists(reader: SqlReader, folderId: string): Promise<void> {
  const isFound = await reader.queryValue(
    sqlBooleanSchema,
    'SELECT EXISTS (SELECT 1 FROM folders WHERE id = ?)',
    [folderId],
  );
  if (!isFound) throw new FolderNotFoundError(folderId);
}

/** Creates a folder, at the top level by default, and returns its id. Throws `InvalidFolderNameError`. */
export function createFolder(
  vault: Vault,
  nameInput: string,
  parentId: string | null = null,
): Promise<string> {
  const { clock, crypto } = vault.ports;
  return vault.runTransaction(async (transaction) => {
    const id = generateId(crypto);
    const name = parseFolderName(nameInput);
    if (parentId !== null) await assertFolderExists(transaction, parentId);
    await assertUniqueName(transaction, { id, parentId, name });
    await transaction.execute(
      'INSERT INTO folders (id, parent_id, name, name_key, created_at) VALUES (?, ?, ?, ?, ?)',
      [id, parentId, name, getCaseInsensitiveKey(name), clock.getEpochMs()],
    );
    return id;
  });
}

/** Throws `InvalidFolderNameError`. */
export function renameFolder(vault: Vault, folderId: string, nameInput: string): Promise<void> {
  return vault.runTransaction(async (transaction) => {
    const name = parseFolderName(nameInput);
    await assertFolderExists(transaction, folderId);
    const parentId = await transaction.queryValue(
      z.string().nullable(),
      'SELECT parent_id FROM folders WHERE id = ?',
      [folderId],
    );
    await assertUniqueName(transaction, { id: folderId, parentId, name });
    await transaction.execute('UPDATE folders SET name = ?, name_key = ? WHERE id = ?', [
      name,
      getCaseInsensitiveKey(name),
      folderId,
    ]);
  });
}

/** Deletes a folder and its descendants. Their documents, including those in Trash, become Unfiled. */
export function deleteFolder(vault: Vault, folderId: string): Promise<void> {
  return vault.runTransaction((transaction) =>
    transaction.execute('DELETE FROM folders WHERE id = ?', [folderId]),
  );
}
