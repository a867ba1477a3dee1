import { z } from 'zod';

import { computeSha256 } from '../src/core/crypto/sha256';
import { findDocument } from '../src/core/documents/document-repository';
import type { Page } from '../src/core/documents/page';
import { listPages } from '../src/core/documents/page-repository';
import { listFolders } from '../src/core/library/folder-tree';
import { readOcrResult } from '../src/core/ocr/ocr-blob';
import { listPageTexts } from '../src/core/ocr/ocr-repository';
import { listDeadlines } from '../src/core/reminders/deadlines';
import { DEFAULT_LEAD_DAYS_SETTING } from '../src/core/reminders/reminder-defaults';
import { listReminders } from '../src/core/reminders/reminder-repository';
import { readSetting } from '../src/core/vault/settings';
import type { Vault } from '../src/core/vault/vault';

async function describePage(vault: Vault, page: Page): Promise<object> {
  const { blobs, ...fields } = page;
  const plaintextHashes = await Promise.all(
    (['source', 'image', 'thumbnail'] as const).map(async (kind) =>
      computeSha256(vault.ports.crypto, await vault.blobs.readBlob(kind, blobs[kind].hash)),
    ),
  );
  return { ...fields, plaintextHashes, ocrResult: await readOcrResult(vault, page) };
}

async function describeDocument(vault: Vault, documentId: string): Promise<object> {
  const { database } = vault;
  const pages = await listPages(database, { documentId });
  return {
    ...(await findDocument(database, documentId)),
    pages: await Promise.all(pages.map((page) => describePage(vault, page))),
    pageTexts: (await listPageTexts(database, { documentId })).map(({ text }) => text),
    reminders: await listReminders(database, documentId),
  };
}

/** Returns everything that the user saved in `vault`, as JSON values. */
export async function describeVault(vault: Vault): Promise<object> {
  const { database } = vault;
  const documentIds = await database.queryValues(
    z.string(),
    'SELECT id FROM documents ORDER BY created_at',
  );
  const deadlines = await listDeadlines(database, { offset: 0, limit: 100 });
  return {
    defaultLeadDays: await readSetting(database, DEFAULT_LEAD_DAYS_SETTING),
    folders: await listFolders(database),
    deadlines: deadlines.map(({ date, document }) => ({ date, documentId: document.id })),
    followingReminderIds: await database.queryValues(
      z.string(),
      'SELECT id FROM reminders WHERE follows_expiry_date = 1 ORDER BY id',
    ),
    documents: await Promise.all(
      documentIds.map((documentId) => describeDocument(vault, documentId)),
    ),
  };
}
