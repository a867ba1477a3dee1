import { captureScreen } from '../support/capture-screen';
import { loadSampleVault, pickDate } from '../support/controls';
import { expect, test } from '../support/preview-test';

test('Search', async ({ page }) => {
  await loadSampleVault(page);
  await page.getByRole('tab', { name: 'Search' }).click();
  await captureScreen(page, 'search-start');

  await page.getByRole('searchbox').fill('cover');
  await captureScreen(page, 'search-results');

  await page.getByRole('button', { name: /Car insurance/ }).click();
  await expect(page.getByTestId('word-highlight').first()).toBeVisible();
  await captureScreen(page, 'search-highlights');
  await page.getByRole('button', { name: 'Back to Search' }).click();

  await page.getByRole('button', { name: 'Folder', exact: true }).click();
  await captureScreen(page, 'search-folder-filter');
  await page.getByRole('radio', { name: 'Identity' }).click();

  await page.getByRole('button', { name: 'Date', exact: true }).click();
  await page.getByRole('button', { name: /^From/ }).click();
  await pickDate(page, '2026-12-01');
  await captureScreen(page, 'search-date-filter');
  await page.getByRole('button', { name: 'Done' }).click();
  await captureScreen(page, 'search-no-results');
});
