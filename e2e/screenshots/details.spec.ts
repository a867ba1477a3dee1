import type { Page } from '@playwright/test';

import { completeSetup } from '../support/access';
import { captureScreen } from '../support/capture-screen';
import { addDocuments, addSampleDocuments, pickDate } from '../support/controls';
import { getSamplePath, importFiles } from '../support/import';
import { expect, test } from '../support/preview-test';

function clickButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).first().click();
}

async function openNewDetails(page: Page, fileName: string) {
  await completeSetup(page);
  await importFiles(page, [getSamplePath(fileName)]);
  await clickButton(page, 'Save');
  await expect(page.getByRole('textbox', { name: 'Title' })).toBeVisible();
}

test('a new scan', async ({ page }) => {
  await openNewDetails(page, 'passport.jpg');
  await page.getByRole('button', { name: 'Use all' }).waitFor();
  await captureScreen(page, 'details-suggestions');

  await clickButton(page, 'Use all');
  await page.evaluate(() => {
    window.preview.platform.notificationScheduler.permission.promptResult = 'denied';
  });
  await page.getByRole('switch', { name: 'Remind me before it expires' }).click();
  await captureScreen(page, 'details-filled');

  await clickButton(page, 'Type Passport');
  await captureScreen(page, 'details-type');
});

test('a document with long values', async ({ page }) => {
  await addSampleDocuments(page, ['Drill receipt', 'Passport']);
  await addDocuments(page, [
    {
      title: 'Motor insurance certificate and policy wording for the blue hatchback, renewed early',
      pageNames: ['insurance-1', 'insurance-2', 'insurance-3'],
      folderPath: ['Cars, bicycles and everything else that lives in the garage'],
      tags: ['car', 'renewals', 'breakdown cover and roadside assistance'],
      issueDate: '2027-01-04',
    },
  ]);
  await clickButton(page, /^Motor insurance/);
  await page.getByRole('radio', { name: 'Text' }).click();
  await page.getByRole('heading', { name: 'Page 2', exact: true }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'text-done');

  await clickButton(page, 'Edit');
  await clickButton(page, /^Edit details/);
  await clickButton(page, 'Add tag');
  await page.getByRole('textbox', { name: 'New tag' }).fill('t');
  await captureScreen(page, 'details-tags');

  await clickButton(page, 'View 3 pages');
  await captureScreen(page, 'details-page');
  await clickButton(page, 'Close');

  await page.getByRole('textbox', { name: 'Document number' }).fill('NM-204-7781 '.repeat(6));
  await clickButton(page, 'Expiry date None');
  await pickDate(page, '2026-01-01');
  await page.getByRole('textbox', { name: 'Notes' }).fill('The spare key is with the garage.');
  await captureScreen(page, 'details-errors');
});

test('the states of text recognition', async ({ page }) => {
  const pendingRecognition = await page.evaluateHandle(() => {
    const recognition = Promise.withResolvers<never>();
    window.preview.platform.textRecognizer.recognizeWords = () => recognition.promise;
    return recognition;
  });
  await openNewDetails(page, 'id-card-front.jpg');
  await captureScreen(page, 'details-reading');

  await clickButton(page, 'Save');
  await page.getByRole('radio', { name: 'Text' }).click();
  await captureScreen(page, 'text-pending');

  await pendingRecognition.evaluate(({ reject }) => reject(new Error('Out of memory')));
  await page.getByRole('button', { name: 'Retry' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'text-failed');

  await page.evaluate(() => {
    window.preview.platform.textRecognizer.recognizeWords = async () => [];
  });
  await clickButton(page, 'Retry');
  await page.getByText('No text found').waitFor();
  await captureScreen(page, 'text-empty');
});

test('suggestions that arrive after Save', async ({ page }) => {
  await addDocuments(page, [{ title: 'Scan 2027-01-10 09:41', pageNames: ['passport'] }]);
  await clickButton(page, /^Scan 2027/);
  await page.getByRole('button', { name: /^Issue date/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'document-suggestions');
});
