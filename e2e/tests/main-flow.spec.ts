import type { Page } from '@playwright/test';

import { completeSetup, enterPin } from '../support/access';
import { scanSamples } from '../support/camera';
import { expect, test } from '../support/preview-test';

async function scanReceipt(page: Page) {
  await scanSamples(page, ['receipt.jpg']);
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Hardware shop');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('heading', { name: 'Hardware shop' })).toBeVisible();
}

test('acceptance 5: after a cold start, "bosch" finds the scanned receipt with "Bosch" highlighted', async ({
  page,
}) => {
  await completeSetup(page);
  await scanReceipt(page);
  await page.reload();
  await enterPin(page);

  await page.getByRole('tab', { name: 'Search' }).click();
  await page.getByRole('searchbox').fill('bosch');

  await expect(
    page.getByRole('button', { name: /^Hardware shop/ }).getByTestId('search-match'),
  ).toHaveText('Bosch');
});
