import { completeSetup, enterPin } from '../support/access';
import { expect, test } from '../support/preview-test';

test('asks for the PIN after a cold start', async ({ page }) => {
  await completeSetup(page);

  await page.reload();
  await enterPin(page);

  await expect(page.getByRole('heading', { name: 'Home' })).toBeVisible();
});
