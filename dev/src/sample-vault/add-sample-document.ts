import { generateId } from '@paperlatch/mobile/src/core/crypto/random';
import { addDays, DAY_MS, getToday } from '@paperlatch/mobile/src/core/dates/calendar-date';
import { createBlankDetails } from '@paperlatch/mobile/src/core/documents/document';
import { insertDocument } from '@paperlatch/mobile/src/core/documents/document-repository';
import { insertPage, setPageText } from '@paperlatch/mobile/src/core/documents/page-repository';
import { listFolders } from '@paperlatch/mobile/src/core/library/folder-tree';
import { createFolder } from '@paperlatch/mobile/src/core/library/folders';
import { upsertReminder } from '@paperlatch/mobile/src/core/reminders/reminder-repository';
import type { Vault } from '@paperlatch/mobile/src/core/vault/vault';

import type { SampleDocument } from './sample-documents';
import { writeSamplePage } from './sample-pages';

/** Creates the missing folders of `folderPath`, and returns the last one's id. */
async function createFolderPath(
  vault: Vault,
  folderPath: readonly string[],
): Promise<string | null> {
  const folders = await listFolders(vault.database);
  let folderId: string | null = null;
  for (const name of folderPath) {
    const folder = folders.find(
      (candidate) => candidate.parentId === folderId && candidate.name === name,
    );
    folderId = folder?.id ?? (await createFolder(vault, name, folderId));
  }
  return folderId;
}

export async function addSampleDocument(vault: Vault, sample: SampleDocument): Promise<void> {
  const {
    pageNames,
    folderPath = [],
    createdDayOffset = 0,
    deletedDayOffset,
    isStarred = false,
    reminder,
    ...details
  } = sample;
  const { clock, crypto } = vault.ports;
  const documentId = generateId(crypto);
  const folderId = await createFolderPath(vault, folderPath);
  const createdAt = clock.getEpochMs() + createdDayOffset * DAY_MS;
  const deletedAt =
    deletedDayOffset === undefined ? null : clock.getEpochMs() + deletedDayOffset * DAY_MS;

  await vault.blobs.runWithLease(async (lease) => {
    const pages = await Promise.all(
      pageNames.map((pageName, index) => writeSamplePage(vault, lease, pageName, index)),
    );
    await vault.runTransaction(async (transaction) => {
      await insertDocument(transaction, {
        id: documentId,
        createdAt,
        details: { ...createBlankDetails(details.title), ...details, folderId },
      });
      await transaction.execute(
        'UPDATE documents SET is_starred = ?, deleted_at = ? WHERE id = ?',
        [Number(isStarred), deletedAt, documentId],
      );
      for (const { page, text } of pages) {
        await insertPage(transaction, { documentId }, page);
        await setPageText(transaction, page.id, text);
      }
      if (reminder !== undefined) {
        await upsertReminder(vault, transaction, {
          ...reminder,
          documentId,
          targetDate: addDays(getToday(clock), reminder.targetDayOffset),
        });
      }
    });
  });
}
