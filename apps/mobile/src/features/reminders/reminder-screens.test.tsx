import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createTestDevice, renderRoute, type TestDevice } from '../../../test/render-route';
import { pressButton } from '../../../test/screen-queries';
import { addTestDocument } from '../../../test/test-documents';
import { saveReminder } from '../../core/reminders/reminder-repository';

let device: TestDevice;

beforeEach(async () => {
  device = await createTestDevice();
});

async function renderEditor(expiryDate: string) {
  const documentId = await addTestDocument(device.vault, { expiryDate });
  await renderRoute(device, 'ReminderEditor', { documentId });
}

test('disables a lead time that has passed', async () => {
  await renderEditor('2027-01-28');

  expect(await screen.findByRole('checkbox', { name: /30 days before/ })).toBeDisabled();
});

test('says so when no notification is left', async () => {
  await renderEditor('2027-01-11');

  expect(await screen.findByText(/No notification is left/)).toBeOnTheScreen();
});

test('opens the system settings from Enable when the OS will not ask again', async () => {
  device.platform.notificationScheduler.permission.status = 'blocked';
  await renderEditor('2027-06-01');

  await pressButton('Enable');

  await waitFor(() => expect(device.platform.appLifecycle.settingsOpenCount).toBe(1));
});

test('asks before it discards a changed reminder', async () => {
  await renderEditor('2027-06-01');
  fireEvent.press(await screen.findByRole('radio', { name: 'Return' }));

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('shows a reminder that was marked done on its document', async () => {
  const documentId = await addTestDocument(device.vault);
  await saveReminder(device.vault, {
    documentId,
    kind: 'return',
    targetDate: '2027-01-28',
    leadDays: [7],
  });
  await renderRoute(device, 'Document', { documentId });
  await pressButton(/Return reminder/);

  await pressButton('Mark as done');

  expect(await screen.findByText('Thu 28 Jan · Done')).toBeOnTheScreen();
});

test('groups all dates by month', async () => {
  await addTestDocument(device.vault, { expiryDate: '2031-03-14' });

  await renderRoute(device, 'AllDates');

  expect(await screen.findByRole('heading', { name: 'March 2031' })).toBeOnTheScreen();
});

test('removes a dismissed overdue date from Home', async () => {
  await addTestDocument(device.vault, { title: 'Permit', expiryDate: '2027-01-02' });
  await renderRoute(device, 'Tabs');

  await pressButton('Dismiss: Permit');

  expect(await screen.findByText('Nothing is due in the next 30 days')).toBeOnTheScreen();
});
