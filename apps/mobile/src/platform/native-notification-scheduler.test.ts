import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createFakeClock } from '../../test/fakes/fake-clock';
import { createFakeNotificationScheduler } from '../../test/fakes/fake-notification-scheduler';
import { createNativeNotificationScheduler } from './native-notification-scheduler';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  PermissionStatus: { GRANTED: 'granted', UNDETERMINED: 'undetermined' },
  SchedulableTriggerInputTypes: { CALENDAR: 'calendar', DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(Notifications);

const NOTIFICATION = {
  id: 'reminder-1',
  title: 'Passport',
  body: 'A date is coming up.',
  documentId: 'document-1',
  triggerEpochMs: Date.parse('2027-07-01T09:00:00+01:00'),
};
const REFERENCE = { id: 'reminder-1', documentId: 'document-1' };

function createFakeDevice() {
  const scheduler = createFakeNotificationScheduler();
  return {
    scheduler,
    deliverNotification: () => scheduler.deliverDueNotifications(Infinity),
    tapNotification: () => scheduler.tapNotification(REFERENCE),
  };
}

function createSimulatedDevice() {
  const pending = new Map();
  const delivered = new Map();
  const listeners = new Set();
  let lastResponse = null;
  library.scheduleNotificationAsync.mockImplementation(async (request) => {
    pending.set(request.identifier, request);
  });
  library.getAllScheduledNotificationsAsync.mockImplementation(async () => [...pending.values()]);
  library.cancelScheduledNotificationAsync.mockImplementation(async (id) => pending.delete(id));
  library.cancelAllScheduledNotificationsAsync.mockImplementation(async () => pending.clear());
  library.getPresentedNotificationsAsync.mockImplementation(async () => [...delivered.values()]);
  library.dismissNotificationAsync.mockImplementation(async (id) => delivered.delete(id));
  library.dismissAllNotificationsAsync.mockImplementation(async () => delivered.clear());
  library.getLastNotificationResponse.mockImplementation(() => lastResponse);
  library.clearLastNotificationResponse.mockImplementation(() => (lastResponse = null));
  library.addNotificationResponseReceivedListener.mockImplementation((listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return {
    scheduler: createNativeNotificationScheduler(createFakeClock(), 'Reminders'),
    deliverNotification() {
      for (const [id, request] of pending) delivered.set(id, { request });
      pending.clear();
    },
    tapNotification() {
      lastResponse = { notification: delivered.get(NOTIFICATION.id) };
      for (const listener of listeners) listener(lastResponse);
    },
  };
}

async function deliverTestNotification(device) {
  await device.scheduler.scheduleNotification(NOTIFICATION);
  device.deliverNotification();
  return device;
}

describe.each([
  ['fake', createFakeDevice],
  ['adapter', createSimulatedDevice],
])('NotificationScheduler contract: %s', (_name, createDevice) => {
  test('replaces a pending notification with the same id', async () => {
    const { scheduler } = createDevice();
    await scheduler.scheduleNotification(NOTIFICATION);
    await scheduler.scheduleNotification({ ...NOTIFICATION, title: 'Renamed' });
    expect(await scheduler.listPendingIds()).toEqual([NOTIFICATION.id]);
  });

  test('cancels a pending notification', async () => {
    const { scheduler } = createDevice();
    await scheduler.scheduleNotification(NOTIFICATION);
    await scheduler.cancelNotification(NOTIFICATION.id);
    expect(await scheduler.listPendingIds()).toEqual([]);
  });

  test.each(['document-1', null])('lists a delivery with documentId %s', async (documentId) => {
    const device = createDevice();
    await device.scheduler.scheduleNotification({ ...NOTIFICATION, documentId });
    device.deliverNotification();
    expect(await device.scheduler.listDeliveredNotifications()).toMatchObject([{ documentId }]);
  });

  test('dismisses a delivered notification', async () => {
    const { scheduler } = await deliverTestNotification(createDevice());
    await scheduler.dismissNotification(NOTIFICATION.id);
    expect(await scheduler.listDeliveredNotifications()).toEqual([]);
  });

  test('removes pending and delivered notifications', async () => {
    const { scheduler } = await deliverTestNotification(createDevice());
    await scheduler.scheduleNotification({ ...NOTIFICATION, id: 'reminder-2' });
    await scheduler.removeAllNotifications();
    expect(await scheduler.listPendingIds()).toEqual([]);
    expect(await scheduler.listDeliveredNotifications()).toEqual([]);
  });

  test('reports the tap that launched the app', async () => {
    const device = await deliverTestNotification(createDevice());
    const listener = jest.fn();
    device.tapNotification();
    device.scheduler.subscribeToTaps(listener);
    expect(listener.mock.calls).toEqual([[REFERENCE]]);
  });

  test('does not repeat a tap to a later subscription', async () => {
    const device = await deliverTestNotification(createDevice());
    const listener = jest.fn();
    const unsubscribe = device.scheduler.subscribeToTaps(listener);
    device.tapNotification();
    unsubscribe();
    device.scheduler.subscribeToTaps(listener);
    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('NotificationScheduler adapter', () => {
  test('uses local calendar components on iOS and an instant on Android', async () => {
    await createSimulatedDevice().scheduler.scheduleNotification(NOTIFICATION);
    expect(library.scheduleNotificationAsync.mock.lastCall[0].trigger).toEqual(
      Platform.select({
        ios: { type: 'calendar', year: 2027, month: 7, day: 1, hour: 9, minute: 0 },
        android: { type: 'date', date: NOTIFICATION.triggerEpochMs, channelId: 'reminders' },
      }),
    );
  });

  test('reports a launch tap once if the library also emits it as an event', async () => {
    const device = await deliverTestNotification(createSimulatedDevice());
    const listener = jest.fn();
    device.tapNotification();
    device.scheduler.subscribeToTaps(listener);
    device.tapNotification();
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('shows a notification that fires while the app is open', async () => {
    createSimulatedDevice();
    const [handler] = library.setNotificationHandler.mock.lastCall;
    expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
  });

  test.each([
    ['granted', { status: 'granted', granted: true, canAskAgain: true }],
    ['undetermined', { status: 'undetermined', granted: false, canAskAgain: true }],
    ['denied', { status: 'denied', granted: false, canAskAgain: true }],
    ['blocked', { status: 'denied', granted: false, canAskAgain: false }],
    ['blocked', { status: 'denied', granted: true, canAskAgain: true }],
  ])('reports the permission as %s for %j', async (expectedStatus, response) => {
    library.getPermissionsAsync.mockResolvedValue(response);
    expect(await createSimulatedDevice().scheduler.permission.requestAccess()).toBe(expectedStatus);
  });

  test('reports the permission as blocked if the Android channel is turned off', async () => {
    library.getPermissionsAsync.mockResolvedValue({ status: 'granted', granted: true });
    library.setNotificationChannelAsync.mockResolvedValueOnce({
      importance: Notifications.AndroidImportance.NONE,
    });
    expect(await createSimulatedDevice().scheduler.permission.getStatus()).toBe(
      Platform.select({ ios: 'granted', android: 'blocked' }),
    );
  });
});
