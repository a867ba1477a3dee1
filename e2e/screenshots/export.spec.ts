import { captureScreen } from '../support/capture-screen';
import { addDocuments, addSampleDocuments, loadSampleVault } from '../support/controls';
import {
  dragBox,
  openExportSheet,
  openExportSheetForLibrary,
  selectPages,
  tapWord,
} from '../support/export';
import { expect, test } from '../support/preview-test';

const LONG_TITLE =
  'Second floor flat: tenancy agreement, inventory and deposit protection certificate 2026/2027';

test('Export sheet and redaction editor', async ({ page }) => {
  await addSampleDocuments(page, ['Tenancy agreement']);
  await openExportSheet(page, 'Tenancy agreement');
  await selectPages(page, []);
  await captureScreen(page, 'export-nothing-selected');
  await page.getByRole('button', { name: 'Select all' }).click();
  await selectPages(page, [2, 4]);

  await page.getByRole('button', { name: 'Hide parts of a page' }).click();
  await expect(page.getByText('Tap a word')).toBeVisible();
  await expect(page.getByText('Strip metadata')).toBeHidden();
  await tapWord(page, 'tenancy-agreement-2', 'HL-5520');
  await dragBox(page, [0.06, 0.05], [0.5, 0.12]);
  await captureScreen(page, 'export-redaction');
  await page.getByRole('button', { name: 'Word list' }).click();
  await captureScreen(page, 'export-word-list');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await captureScreen(page, 'export-pages');

  await page.getByRole('button', { name: /^Size/ }).click();
  await expect(page.getByRole('radio', { name: /about/ })).toHaveCount(3);
  await captureScreen(page, 'export-size');
});

test('Export sheet for an ID card and for several documents', async ({ page }) => {
  await loadSampleVault(page);
  await openExportSheet(page, 'Identity card');
  await captureScreen(page, 'export-id-card');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Back to Home' }).click();
  await openExportSheetForLibrary(page, 'Passport');
  await captureScreen(page, 'export-documents');
});

test('Export errors and progress', async ({ page }) => {
  await addDocuments(page, [
    { title: LONG_TITLE, pageNames: ['insurance-1', 'insurance-2', 'insurance-3'] },
  ]);
  await openExportSheet(page, LONG_TITLE);
  const shareButton = page.getByRole('button', { name: 'Share 3 pages' });
  const originalFileStore = await page.evaluateHandle(() => ({
    ...window.preview.platform.fileStore,
  }));

  await page.evaluate(() => {
    window.preview.platform.fileStore.getFreeByteCount = async () => 2e6;
  });
  await shareButton.click();
  await expect(page.getByText('There isn’t enough space')).toBeVisible();
  await captureScreen(page, 'export-storage-error');

  await originalFileStore.evaluate((original) => {
    const { fileStore } = window.preview.platform;
    Object.assign(fileStore, original);
    fileStore.readFile = async () => {
      Object.assign(fileStore, original);
      return null;
    };
  });
  await shareButton.click();
  await expect(page.getByText('1 page is damaged')).toBeVisible();
  await captureScreen(page, 'export-damaged-page');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await originalFileStore.evaluate((original) => {
    const { fileStore } = window.preview.platform;
    // Only the first page's image and OCR blob are read.
    let readCount = 0;
    fileStore.readFile = (path) =>
      ++readCount <= 2 ? original.readFile(path) : new Promise(() => undefined);
  });
  await shareButton.click();
  await expect(page.getByText('Preparing page 2 of 3')).toBeVisible();
  await captureScreen(page, 'export-progress');
});
