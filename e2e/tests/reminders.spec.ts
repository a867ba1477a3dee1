import { enterPin } from '../support/access';
import {
  addDocuments,
  addSampleDocuments,
  listPendingNotifications,
  pickDate,
} from '../support/controls';
import { expect, test } from '../support/preview-test';

test('acceptance 4: lead times of 30 and 7 days schedule two notifications at 09:00', async ({
  page,
}) => {
  await addDocuments(page, [
    { title: 'Parking permit', pageNames: ['warranty'], expiryDate: '2027-02-19' },
  ]);
  await page.getByRole('button', { name: /Parking permit/ }).click();
  await page.getByRole('button', { name: 'Add a reminder' }).click();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveText([
    /^30 days before/,
    /^7 days before/,
  ]);

  await page.getByRole('button', { name: 'Save' }).click();

  await expect
    .poll(() => listPendingNotifications(page))
    .toMatchObject([
      { title: 'Parking permit', triggerEpochMs: Date.parse('2027-01-20T09:00:00Z') },
      { title: 'Parking permit', triggerEpochMs: Date.parse('2027-02-12T09:00:00Z') },
    ]);
});

test('a notification tapped at a cold start opens its document after the unlock', async ({
  page,
}) => {
  await addSampleDocuments(page, ['Drill receipt']);
  await expect.poll(() => listPendingNotifications(page)).toHaveLength(1);
  const [notification] = await listPendingNotifications(page);
  await page.reload();
  await page.getByText('Enter your PIN').waitFor();

  await page.evaluate(
    (tapped) => window.preview.platform.notificationScheduler.tapNotification(tapped),
    notification,
  );
  await enterPin(page);

  await expect(page.getByRole('heading', { name: 'Drill receipt' })).toBeVisible();
});

test('Renewed moves an overdue reminder to the new date', async ({ page }) => {
  await addDocuments(page, [
    {
      title: 'Permit',
      pageNames: ['warranty'],
      expiryDate: '2027-01-07',
      reminder: { kind: 'renewal', targetDayOffset: -3, leadDays: [7] },
    },
  ]);

  await page.getByRole('button', { name: 'Renewed: Permit' }).click();
  await pickDate(page, '2028-01-31');

  await expect
    .poll(() => listPendingNotifications(page))
    .toMatchObject([{ triggerEpochMs: Date.parse('2028-01-24T09:00:00Z') }]);
});
