import { insertPage } from '../documents/page-repository';
import { getCaseInsensitiveKey, getSortKey } from '../documents/text-keys';
import type { Transaction } from '../vault/sql';
import type { Snapshot, SnapshotDocument } from './snapshot';

/** Uses one statement, so that a folder can precede its parent. */
export function insertSnapshotFolders(transaction: Transaction, snapshot: Snapshot): Promise<void> {
  const folders = snapshot.folders.map((folder) => ({
    ...folder,
    nameKey: getCaseInsensitiveKey(folder.name),
  }));
  return transaction.execute(
    `INSERT INTO folders (id, parent_id, name, name_key, created_at)
     SELECT value ->> 'id', value ->> 'parentId', value ->> 'name', value ->> 'nameKey',
       value ->> 'createdAt'
     FROM json_each(?)`,
    [JSON.stringify(folders)],
  );
}

/** Inserts the document with its tags, reminders and pages. The caller adds the pages' text. */
export async function insertSnapshotDocument(
  transaction: Transaction,
  document: SnapshotDocument,
): Promise<void> {
  const { id: documentId, dismissedExpiryDate } = document;
  await transaction.execute(
    `INSERT INTO documents (id, title, title_sort_key, folder_id, doc_type, doc_number, issue_date,
       expiry_date, notes, is_starred, created_at, updated_at, deleted_at)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      documentId,
      document.title,
      getSortKey(document.title),
      document.folderId,
      document.docType,
      document.docNumber,
      document.issueDate,
      document.expiryDate,
      document.notes,
      Number(document.isStarred),
      document.createdAt,
      document.updatedAt,
      document.deletedAt,
    ],
  );
  await transaction.execute(
    'INSERT INTO document_tags (document_id, tag, tag_index) SELECT ?, value, key FROM json_each(?)',
    [documentId, JSON.stringify(document.tags)],
  );
  await transaction.execute(
    `INSERT INTO reminders
       (id, document_id, kind, target_date, follows_expiry_date, lead_days_json, is_done, created_at)
     SELECT value ->> 'id', ?, value ->> 'kind', value ->> 'targetDate',
       value ->> 'followsExpiryDate', value -> 'leadDays', value ->> 'isDone', value ->> 'createdAt'
     FROM json_each(?)`,
    [documentId, JSON.stringify(document.reminders)],
  );
  if (dismissedExpiryDate !== null) {
    await transaction.execute(
      'INSERT INTO dismissed_expiry_dates (document_id, expiry_date) VALUES (?, ?)',
      [documentId, dismissedExpiryDate],
    );
  }
  for (const field of document.dismissedSuggestions) {
    await transaction.execute(
      'INSERT INTO dismissed_suggestions (document_id, field) VALUES (?, ?)',
      [documentId, field],
    );
  }
  for (const page of document.pages) await insertPage(transaction, { documentId }, page);
}
