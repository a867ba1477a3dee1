import { cpSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { version } from '@paperlatch/mobile/package.json';
import { saveBackupFile } from '@paperlatch/mobile/src/core/backup/file/save-backup-file';
import {
  createBlankDetails,
  type DocumentDetails,
} from '@paperlatch/mobile/src/core/documents/document';
import type { PageEdits } from '@paperlatch/mobile/src/core/documents/page';
import { setDocumentsStarred } from '@paperlatch/mobile/src/core/library/document-actions';
import { createFolder } from '@paperlatch/mobile/src/core/library/folders';
import { trashDocuments } from '@paperlatch/mobile/src/core/library/trash';
import { recognizePendingPages } from '@paperlatch/mobile/src/core/ocr/ocr-queue';
import { dismissDeadline, listDeadlines } from '@paperlatch/mobile/src/core/reminders/deadlines';
import { addExpiryReminder } from '@paperlatch/mobile/src/core/reminders/expiry-reminder';
import { saveDefaultLeadDays } from '@paperlatch/mobile/src/core/reminders/reminder-defaults';
import { saveReminder } from '@paperlatch/mobile/src/core/reminders/reminder-repository';
import { addPhotoPage } from '@paperlatch/mobile/src/core/scanning/add-page';
import { editPages } from '@paperlatch/mobile/src/core/scanning/draft-pages';
import { createDraft } from '@paperlatch/mobile/src/core/scanning/drafts';
import { saveDraft } from '@paperlatch/mobile/src/core/scanning/save-draft';
import type { Vault } from '@paperlatch/mobile/src/core/vault/vault';
import { TEST_PASSPHRASE } from '@paperlatch/mobile/test/backup-devices';
import { describeVault } from '@paperlatch/mobile/test/describe-vault';
import type { FakeClock } from '@paperlatch/mobile/test/fakes/fake-clock';
import { createNodeTextRecognizer } from '@paperlatch/mobile/test/node/node-text-recognizer';
import { deleteTemporaryDirectories } from '@paperlatch/mobile/test/node/temporary-directory';
import { activateTestVault } from '@paperlatch/mobile/test/test-access';
import { createTestPorts } from '@paperlatch/mobile/test/test-ports';

const OUTPUT_DIRECTORY = join(__dirname, `../../apps/mobile/test/fixtures/releases/${version}`);

async function scanSamples(
  vault: Vault,
  fileNames: readonly string[],
  edits: Partial<PageEdits> = {},
): Promise<string> {
  const draftId = await createDraft(vault);
  for (const fileName of fileNames) {
    const imageBytes = readFileSync(join(__dirname, '../public/samples', fileName));
    await editPages(
      vault,
      [await addPhotoPage(vault, { draftId, imageBytes, origin: 'camera' })],
      edits,
    );
  }
  return draftId;
}

/** Gives every stored field a value other than its default in at least one row. */
async function populateVault(vault: Vault, clock: FakeClock): Promise<void> {
  function saveDocument(
    draftId: string,
    title: string,
    details: Partial<DocumentDetails>,
  ): Promise<string> {
    clock.advanceTime(60_000);
    return saveDraft(vault, draftId, { ...createBlankDetails(title), ...details });
  }

  await saveDefaultLeadDays(vault, [30, 1]);
  const cardId = await saveDocument(
    await scanSamples(vault, ['id-card-front.jpg', 'id-card-back.jpg']),
    'Carte d’identité',
    {
      folderId: await createFolder(vault, 'Cards', await createFolder(vault, 'Identity')),
      tags: ['travel', '証明書'],
      docType: 'id',
      docNumber: 'D73104826',
      issueDate: '2019-03-13',
      expiryDate: '2029-03-12',
      notes: 'Both sides.\nThe original is in the drawer.',
    },
  );
  await setDocumentsStarred(vault, [cardId], true);
  await addExpiryReminder(vault, cardId);

  const receiptId = await saveDocument(
    await scanSamples(vault, ['receipt.jpg'], { filter: 'blackAndWhite' }),
    'Drill receipt',
    { docType: 'receipt', expiryDate: '2027-01-05' },
  );
  await saveReminder(vault, {
    documentId: receiptId,
    kind: 'return',
    targetDate: '2027-01-05',
    leadDays: [7],
  });
  for (const deadline of await listDeadlines(vault.database, { offset: 0, limit: 1 }))
    await dismissDeadline(vault, deadline);

  const passportId = await saveDocument(
    await scanSamples(vault, ['passport.jpg'], { rotation: 90 }),
    'Old passport',
    { docType: 'passport' },
  );
  await scanSamples(vault, ['warranty.jpg'], { filter: 'grayscale' });
  await recognizePendingPages(vault);
  await trashDocuments(vault, [passportId]);
}

/** Writes this version's vault, secure store and backup file, for `released-formats.test.ts`. */
async function freezeFormats(): Promise<void> {
  // Throws if this version is already frozen.
  mkdirSync(OUTPUT_DIRECTORY);
  const ports = await createTestPorts();
  const textRecognizer = createNodeTextRecognizer(ports.skia);
  const vault = await activateTestVault({ ...ports, textRecognizer });
  await populateVault(vault, ports.clock);
  await saveBackupFile(
    vault,
    {
      async copyFile(temporaryPath) {
        const file = ports.temporaryFileStore.copyFile(temporaryPath);
        writeFileSync(join(OUTPUT_DIRECTORY, 'backup.paperlatch'), file.bytes);
        return file;
      },
    },
    TEST_PASSPHRASE,
  );
  writeFileSync(
    join(OUTPUT_DIRECTORY, 'expected.json'),
    JSON.stringify(await describeVault(vault), null, 1),
  );
  writeFileSync(
    join(OUTPUT_DIRECTORY, 'secure-store.json'),
    JSON.stringify([...ports.secureStore.items]),
  );
  await Promise.all([vault.close(), textRecognizer.terminateWorker()]);
  cpSync(ports.fileStore.rootDirectory, join(OUTPUT_DIRECTORY, 'files'), { recursive: true });
  deleteTemporaryDirectories();
}

void freezeFormats();
