import type { Locator, Page } from '@playwright/test';

import { enterPin } from '../support/access';
import { addSampleDocuments, advanceTime, listPendingNotifications } from '../support/controls';
import {
  getButton,
  getDocumentRow,
  listBlobPaths,
  longPressRow,
  openFolder,
  openLibrary,
} from '../support/library';
import { expect, test } from '../support/preview-test';

const DAY_MS = 86_400_000;

async function getWidth(locator: Locator) {
  return (await locator.boundingBox())?.width ?? 0;
}

/** Moves two touch points apart at the center of the screen. */
async function pinchOutward(page: Page) {
  const session = await page.context().newCDPSession(page);
  for (let distance = 30; distance <= 150; distance += 15) {
    await session.send('Input.dispatchTouchEvent', {
      type: distance === 30 ? 'touchStart' : 'touchMove',
      touchPoints: [
        { id: 0, x: 195 - distance, y: 420 },
        { id: 1, x: 195 + distance, y: 420 },
      ],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('acceptance 8: a restored document returns to its folder with its reminders', async ({
  page,
}) => {
  await addSampleDocuments(page, ['Car insurance']);
  await expect.poll(() => listPendingNotifications(page)).toHaveLength(2);
  const scheduledNotifications = await listPendingNotifications(page);

  await openLibrary(page);
  await getDocumentRow(page, 'Car insurance').click();
  await getButton(page, 'Delete').click();
  await expect(getButton(page, 'Household, 0 documents')).toBeVisible();
  await expect.poll(() => listPendingNotifications(page)).toEqual([]);

  await openFolder(page, 'Trash');
  await getButton(page, 'Restore Car insurance').click();
  await expect(page.getByText('Trash is empty')).toBeVisible();
  await getButton(page, 'Back to Library').click();
  await openFolder(page, 'Household');

  await expect(page.getByRole('heading', { name: 'Household' })).toBeVisible();
  await expect(getDocumentRow(page, 'Car insurance')).toBeVisible();
  await expect.poll(() => listPendingNotifications(page)).toEqual(scheduledNotifications);
});

test('acceptance 9: a document deleted 31 days ago is purged with its files at launch', async ({
  page,
}) => {
  await addSampleDocuments(page, ['Passport']);
  const passportBlobPaths = await listBlobPaths(page);
  await addSampleDocuments(page, ['Drill receipt']);
  await openLibrary(page);
  await longPressRow(page, 'Drill receipt');
  await getButton(page, 'Delete').click();
  await expect(getButton(page, 'Trash, 1 document')).toBeVisible();
  await advanceTime(page, 31 * DAY_MS);
  expect((await listBlobPaths(page)).length).toBeGreaterThan(passportBlobPaths.length);

  await page.reload();
  await enterPin(page);
  await openLibrary(page);

  await expect(getButton(page, 'Trash, 0 documents')).toBeVisible();
  await expect.poll(() => listBlobPaths(page)).toEqual(passportBlobPaths);
});

test('a new sort order moves the rows', async ({ page }) => {
  const getRowTop = async (title: string) => (await getDocumentRow(page, title).boundingBox())?.y;
  await addSampleDocuments(page, ['Drill receipt', 'Passport']);
  await openLibrary(page);
  await expect(getButton(page, 'Sorted by: Updated')).toBeVisible();
  const firstRowTop = await getRowTop('Passport');

  await getButton(page, 'Sort').click();
  await page.getByRole('radio', { name: /^Title/ }).click();

  await expect.poll(() => getRowTop('Drill receipt')).toBe(firstRowTop);
});

test('a pinch enlarges the full-screen page', async ({ page }) => {
  await addSampleDocuments(page, ['Washing machine warranty']);
  await getDocumentRow(page, 'Washing machine warranty').click();
  await getButton(page, 'Open page 1').click();
  const image = page.getByTestId('page-gallery').getByRole('img', { name: 'Page 1' });
  await expect(image).toBeVisible();
  const fittedWidth = await getWidth(image);

  await pinchOutward(page);

  await expect.poll(() => getWidth(image)).toBeGreaterThan(2 * fittedWidth);
});

test('the carousel shows the page at which the full-screen viewer closed', async ({ page }) => {
  await addSampleDocuments(page, ['Tenancy agreement']);
  await getDocumentRow(page, 'Tenancy agreement').first().click();
  await getButton(page, 'Open page 1').click();
  await getButton(page, 'Go to page 4').click();
  await expect(page.getByRole('heading', { name: 'Page 4 of 5' })).toBeVisible();

  await getButton(page, 'Close').click();

  await expect(getButton(page, 'Open page 4')).toBeInViewport({ ratio: 0.99 });
});
