import { completeSetup } from '../support/access';
import { dragHandle, scanSamples } from '../support/camera';
import { expect, test } from '../support/preview-test';

test.beforeEach(({ page }) => completeSetup(page));

test('auto capture takes each page of the sample document once', async ({ page }) => {
  await page.getByRole('button', { name: 'Scan', exact: true }).click();

  await expect(page.getByText('3 of 50 pages')).toBeVisible({ timeout: 120_000 });
  await expect(page.getByText('Scanned. Show the next page')).toBeVisible();
  await expect(page.getByText('3 of 50 pages')).toBeVisible();
});

test('the magnifier shows only while a crop handle is held', async ({ page }) => {
  await scanSamples(page, ['id-card-front.jpg']);
  await page.getByRole('button', { name: 'Crop' }).click();

  await dragHandle(page, 'Top left corner', { x: 20, y: 30 });
  await expect(page.getByTestId('magnifier')).toHaveCSS('opacity', '1');
  await page.mouse.up();

  await expect(page.getByTestId('magnifier')).toHaveCSS('opacity', '0');
});
