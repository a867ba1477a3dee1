import { captureScreen } from '../support/capture-screen';
import { addDocuments, loadSampleVault } from '../support/controls';
import { expect, test } from '../support/preview-test';

test('reminders and deadlines', async ({ page }) => {
  await page.evaluate(() => {
    window.preview.platform.notificationScheduler.permission.status = 'blocked';
  });
  await loadSampleVault(page);
  await addDocuments(page, [
    {
      title: 'Resident parking permit for the second car, zone B, with the visitor vouchers',
      pageNames: ['warranty'],
      expiryDate: '2027-01-07',
    },
  ]);
  await captureScreen(page, 'home-overdue');

  await page.getByRole('button', { name: 'All dates' }).click();
  await captureScreen(page, 'all-dates');

  await page
    .getByRole('button', { name: /Car insurance/ })
    .first()
    .click();
  await page
    .getByRole('button', { name: 'Add a reminder' })
    .evaluate((row) => row.scrollIntoView());
  await expect(page.getByText('Notifications are off.')).toBeVisible();
  await captureScreen(page, 'document-reminders');

  await page.getByRole('button', { name: /^Reminder/ }).click();
  await captureScreen(page, 'reminder-editor');
});
