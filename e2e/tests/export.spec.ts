import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { readPdfPages, readPdfTexts } from '../../apps/mobile/test/wasm/read-pdf-pages';
import { enterPin } from '../support/access';
import { addSampleDocuments, advanceTime } from '../support/controls';
import {
  dragBox,
  getExportSheet,
  openExportSheet,
  openExportSheetForLibrary,
  readSamplePage,
  selectPages,
  tapWord,
} from '../support/export';
import { expect, test } from '../support/preview-test';

/** The preview's share sheet downloads the file. */
async function shareFile(page: Page, buttonName: string) {
  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', { name: buttonName }).click();
  const download = await downloadPromise;
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

async function readSampleText(pageName: string) {
  const { ocrResult } = await readSamplePage(pageName);
  return ocrResult.words.map((word) => word.text).join(' ');
}

test('acceptance 10: pages 2 and 4 are shared as a 2-page PDF, and the temporary file is deleted', async ({
  page,
}) => {
  await addSampleDocuments(page, ['Tenancy agreement']);
  await openExportSheet(page, 'Tenancy agreement');
  await selectPages(page, [2, 4]);

  const { name, bytes } = await shareFile(page, 'Share 2 pages');

  expect(name).toBe('Tenancy agreement.pdf');
  expect(await readPdfTexts(bytes)).toEqual([
    await readSampleText('tenancy-agreement-2'),
    await readSampleText('tenancy-agreement-4'),
  ]);
  await expect(getExportSheet(page)).toBeHidden();
  expect(
    await page.evaluate(() => window.preview.platform.temporaryFileStore.listFilePaths()),
  ).toEqual([]);
});

test('a tapped word and a dragged box are still hidden after a lock', async ({ page }) => {
  await addSampleDocuments(page, ['Tenancy agreement']);
  await openExportSheet(page, 'Tenancy agreement');
  await selectPages(page, [2]);
  await page.getByRole('button', { name: 'Hide parts of a page' }).click();
  await expect(page.getByText('Tap a word')).toBeVisible();
  await expect(page.getByText('Strip metadata')).toBeHidden();
  await tapWord(page, 'tenancy-agreement-2', 'HL-5520');
  await dragBox(page, [0, 0], [1, 0.12]);
  await expect(page.getByRole('img', { name: 'Page 2, 2 hidden areas' })).toBeVisible();

  await page.evaluate(() => window.preview.platform.appLifecycle.setState('background'));
  await advanceTime(page, 70_000);
  await page.evaluate(() => window.preview.platform.appLifecycle.setState('active'));
  await enterPin(page);
  await page.getByRole('button', { name: 'Done' }).click();
  const [text] = await readPdfTexts((await shareFile(page, 'Share 1 page')).bytes);

  expect(text).toContain('Rent is paid monthly');
  expect(text).not.toMatch(/HL-5520|Harbour/);
});

test('the Share button stays on screen when the space for the sheet shrinks', async ({ page }) => {
  await addSampleDocuments(page, ['Passport']);
  await openExportSheet(page, 'Passport');
  const shareButton = page.getByRole('button', { name: 'Share 1 page' });
  // A trial click waits for the opening animation to end.
  await shareButton.click({ trial: true });

  await page.setViewportSize({ width: 320, height: 568 });

  await expect(shareButton).toBeInViewport({ ratio: 1 });
});

test('documents selected in Library are shared as one PDF, with the ID card on one sheet', async ({
  page,
}) => {
  await addSampleDocuments(page, ['Identity card', 'Passport']);
  await openExportSheetForLibrary(page, 'Passport');
  await page.getByRole('switch', { name: 'Combine into one PDF' }).click();

  const pdfPages = await readPdfPages((await shareFile(page, 'Share 2 documents')).bytes);

  expect(pdfPages.map(({ images }) => images.length)).toEqual([1, 2]);
});
