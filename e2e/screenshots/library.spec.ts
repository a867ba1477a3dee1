import { completeSetup } from '../support/access';
import { captureScreen } from '../support/capture-screen';
import { addDocuments, addSampleDocuments, loadSampleVault } from '../support/controls';
import {
  getButton,
  getDocumentRow,
  listBlobPaths,
  longPressRow,
  openFolder,
  openLibrary,
} from '../support/library';
import { expect, test } from '../support/preview-test';

const LONG_TITLE =
  'Comprehensive buildings and contents insurance schedule with accidental damage cover and legal expenses for 2027';
const LONG_FOLDER_NAME = 'Correspondence about the house, the garage and the allotment';

test('empty states', async ({ page }) => {
  await completeSetup(page);
  await expect(page.getByText('No documents yet — tap Scan')).toBeVisible();
  await captureScreen(page, 'home-empty');
  await openLibrary(page);
  await captureScreen(page, 'library-empty');
  await getButton(page, 'New folder').click();
  await getButton(page, 'Create folder').click();
  await captureScreen(page, 'folder-name-error');
  await page.getByRole('textbox', { name: 'Folder name' }).fill('Travel');
  await getButton(page, 'Create folder').click();
  await openFolder(page, 'Travel');
  await captureScreen(page, 'folder-empty');
  await getButton(page, 'Back to Library').click();
  await openFolder(page, 'Trash');
  await captureScreen(page, 'trash-empty');
});

test('Home and Library', async ({ page }) => {
  await loadSampleVault(page);
  await captureScreen(page, 'home');
  await openLibrary(page);
  await captureScreen(page, 'library');
  await getButton(page, 'Sort').click();
  await captureScreen(page, 'library-sort');
  await page.getByRole('radio', { name: /^Expiry date/ }).click();
  await longPressRow(page, 'Identity card');
  await page.getByRole('checkbox', { name: /^Passport/ }).click();
  await captureScreen(page, 'library-selection');
  await getButton(page, 'Move').click();
  await captureScreen(page, 'folder-picker');
  await page.getByRole('radio', { name: 'Household' }).click();
  await captureScreen(page, 'library-undo');
  await openFolder(page, 'Household');
  await expect(getButton(page, 'Undo')).toBeHidden();
  await captureScreen(page, 'folder');
  await getButton(page, 'Folder options').click();
  await getButton(page, 'Delete folder').click();
  await captureScreen(page, 'folder-delete');
});

test('Document view', async ({ page }) => {
  await addSampleDocuments(page, ['Identity card', 'Car insurance']);
  await getDocumentRow(page, 'Identity card').first().click();
  await captureScreen(page, 'document-landscape');
  await getButton(page, 'Back to Home').click();
  await getDocumentRow(page, 'Car insurance').first().click();
  await captureScreen(page, 'document');
  await getButton(page, 'Open page 1').click();
  await captureScreen(page, 'document-viewer');
  await getButton(page, 'Close').click();
  await getButton(page, 'Edit').click();
  await captureScreen(page, 'document-edit-menu');
});

test('a damaged page', async ({ page }) => {
  await addSampleDocuments(page, ['Washing machine warranty']);
  for (const blobPath of await listBlobPaths(page)) {
    await page.evaluate((path) => window.preview.platform.fileStore.deletePath(path), blobPath);
  }
  await getDocumentRow(page, 'Washing machine warranty').click();
  await captureScreen(page, 'document-damaged');
});

test('Trash', async ({ page }) => {
  await addDocuments(page, [
    { title: 'Car insurance 2025', pageNames: ['insurance-1'], deletedDayOffset: -29 },
    { title: 'Kettle receipt', pageNames: ['receipt'], deletedDayOffset: 0 },
  ]);
  await addSampleDocuments(page, ['Old lease']);
  await openLibrary(page);
  await openFolder(page, 'Trash');
  await captureScreen(page, 'trash');
  await getButton(page, 'Empty Trash').click();
  await captureScreen(page, 'trash-purge-all');
  await getButton(page, 'Cancel').click();
  await getDocumentRow(page, 'Old lease').click();
  await captureScreen(page, 'trash-preview');
  await getButton(page, 'Delete forever').click();
  await captureScreen(page, 'trash-purge');
});

test('long titles', async ({ page }) => {
  await addDocuments(page, [
    { title: 'Parking permit', pageNames: ['receipt'], expiryDate: '2026-12-31', isStarred: true },
    {
      title: LONG_TITLE,
      pageNames: ['insurance-1', 'receipt', 'id-card-front'],
      folderPath: [LONG_FOLDER_NAME],
      docNumber: 'HX2027'.repeat(10),
      tags: ['house', 'contents', 'accidental damage', 'legal expenses'],
      expiryDate: '2027-01-28',
      isStarred: true,
    },
  ]);
  await captureScreen(page, 'home-long-titles');
  await openLibrary(page);
  await captureScreen(page, 'library-long-titles');
  await openFolder(page, LONG_FOLDER_NAME);
  await captureScreen(page, 'folder-long-titles');
  await getDocumentRow(page, LONG_TITLE).click();
  await captureScreen(page, 'document-long-titles');
});
