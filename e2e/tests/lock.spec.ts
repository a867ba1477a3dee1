import type { Page } from '@playwright/test';

import {
  completeSetup,
  enterNewPin,
  enterPin,
  enterWrongPins,
  setAppState,
} from '../support/access';
import { addDocuments, addSampleDocuments, advanceTime } from '../support/controls';
import { getSamplePath, openFilePicker } from '../support/import';
import { expect, test } from '../support/preview-test';

function getHeading(page: Page, name: string) {
  return page.getByRole('heading', { name, exact: true });
}

async function runInBackground(page: Page, durationMs: number) {
  await setAppState(page, 'background');
  await advanceTime(page, durationMs);
  await setAppState(page, 'active');
}

/** Asserts that the opaque, empty overlay is the topmost element all over the app. */
async function expectContentToBeHidden(page: Page) {
  const overlay = page.getByTestId('privacy-overlay');
  await expect(overlay).toBeEmpty();
  await expect(overlay).toHaveCSS('background-color', 'rgb(244, 242, 238)');
  expect(await overlay.boundingBox()).toEqual(await page.getByRole('main').boundingBox());
  for (const y of [80, 420, 780]) await overlay.click({ position: { x: 195, y }, trial: true });
}

test('acceptance 1: setup with PIN 1234 leads to an empty Home', async ({ page }) => {
  await completeSetup(page);

  await expect(page.getByText('No documents yet — tap Scan')).toBeVisible();
  await expect(getHeading(page, 'Recent')).toHaveCount(0);
});

test('acceptance 6: 70 s in the background locks, and the app switcher shows no content', async ({
  page,
}) => {
  await addDocuments(page, []);

  await runInBackground(page, 70_000);
  await expect(getHeading(page, 'Enter your PIN')).toBeVisible();

  await enterPin(page);
  await expect(getHeading(page, 'Home')).toBeVisible();
  await setAppState(page, 'inactive');
  await expectContentToBeHidden(page);
});

test('acceptance 7: five wrong PINs block input for 30 s, even after a restart', async ({
  page,
}) => {
  await page.clock.setFixedTime(Date.now());
  await addDocuments(page, []);
  await page.getByRole('button', { name: 'Lock' }).click();
  const digitKey = page.getByRole('button', { name: '1', exact: true });

  await enterWrongPins(page, 5);
  await expect(page.getByText('Too many wrong PINs. Try again in 0:30.')).toBeVisible();

  await page.reload();
  await expect(digitKey).toBeDisabled();
  await advanceTime(page, 29_000);
  await expect(page.getByText('Try again in 0:01.')).toBeVisible();
  await expect(digitKey).toBeDisabled();

  await advanceTime(page, 1000);
  await enterPin(page);
  await expect(getHeading(page, 'Home')).toBeVisible();
});

test('covers an open sheet in the app switcher', async ({ page }) => {
  await addDocuments(page, []);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Auto-lock' }).click();
  await expect(page.getByRole('radio', { name: 'After 15 minutes' })).toBeInViewport();

  await setAppState(page, 'inactive');

  await expectContentToBeHidden(page);
});

test('shows nothing of a document while locked, and returns to its unsaved form', async ({
  page,
}) => {
  await addSampleDocuments(page, ['Drill receipt']);
  await page
    .getByRole('button', { name: /^Drill receipt/ })
    .last()
    .click();
  await page.getByRole('button', { name: 'Edit', exact: true }).click();
  await page.getByRole('button', { name: /^Edit details/ }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Drill receipt, unsaved');

  await runInBackground(page, 70_000);
  await expect(getHeading(page, 'Enter your PIN')).toBeVisible();
  expect(await page.getByRole('main').innerHTML()).not.toMatch(/drill|data:image/i);

  await enterPin(page);
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Drill receipt, unsaved');
});

test('keeps a file that is picked after the vault has locked', async ({ page }) => {
  await addDocuments(page, []);
  const fileChooser = await openFilePicker(page);

  await runInBackground(page, 121_000);
  await fileChooser.setFiles(getSamplePath('receipt.jpg'));
  await enterPin(page);

  await expect(page.getByRole('button', { name: 'Rotate' })).toBeVisible();
});

test('unlocks with the changed PIN after a cold start, on a full disk', async ({ page }) => {
  await addDocuments(page, []);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Change PIN' }).click();
  await enterPin(page);
  await enterNewPin(page, '56789');
  await expect(page.getByText('Your PIN was changed')).toBeVisible();

  await page.reload();
  await expect(page.getByTestId('pin-dot')).toHaveCount(5);
  await page.evaluate(() => (window.preview.platform.fileStore.freeByteCount = 0));
  await enterPin(page, '56789');

  await expect(getHeading(page, 'Home')).toBeVisible();
});
