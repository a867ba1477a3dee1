import * as Notifications from 'expo-notifications';
import { DateTime } from 'luxon';
import { Platform } from 'react-native';

import type { Clock } from '../core/ports/clock';
import type {
  NotificationReference,
  NotificationScheduler,
} from '../core/ports/notification-scheduler';
import { ANDROID_CHANNEL_ID, createNotificationPermission } from './notification-permission';

const FOREGROUND_BEHAVIOR: Notifications.NotificationBehavior = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

function createTrigger(epochMs: number, timeZone: string): Notifications.NotificationTriggerInput {
  const { CALENDAR, DATE } = Notifications.SchedulableTriggerInputTypes;
  if (Platform.OS === 'android')
    return { type: DATE, date: epochMs, channelId: ANDROID_CHANNEL_ID };
  // iOS converts a date trigger to a fixed interval. A calendar trigger follows the time zone.
  const { year, month, day, hour, minute } = DateTime.fromMillis(epochMs, { zone: timeZone });
  return { type: CALENDAR, year, month, day, hour, minute };
}

function getReference({ request }: Notifications.Notification): NotificationReference {
  const documentId = request.content.data?.documentId;
  return { id: request.identifier, documentId: typeof documentId === 'string' ? documentId : null };
}

/** `channelName` is shown in Android's notification settings. */
export function createNativeNotificationScheduler(
  clock: Clock,
  channelName: string,
): NotificationScheduler {
  // Without a handler, a notification that fires while the app is open is discarded.
  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });
  let lastTappedId: string | null = null;

  return {
    permission: createNotificationPermission(channelName),
    async listPendingIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier }) => identifier);
    },
    async scheduleNotification({ id, title, body, documentId, triggerEpochMs }) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        // iOS stores `data` as a property list, which has no null.
        content: { title, body, sound: true, data: documentId === null ? {} : { documentId } },
        trigger: createTrigger(triggerEpochMs, clock.getTimeZone()),
      });
    },
    cancelNotification: (id) => Notifications.cancelScheduledNotificationAsync(id),
    async listDeliveredNotifications() {
      const notifications = await Notifications.getPresentedNotificationsAsync();
      return notifications.map(getReference);
    },
    dismissNotification: (id) => Notifications.dismissNotificationAsync(id),
    async removeAllNotifications() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
    subscribeToTaps(listener) {
      function reportTap({ notification }: Notifications.NotificationResponse): void {
        Notifications.clearLastNotificationResponse();
        const reference = getReference(notification);
        // The tap that launched the app can arrive both as the last response and as an event.
        if (reference.id === lastTappedId) return;
        lastTappedId = reference.id;
        listener(reference);
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) reportTap(launchResponse);
      return () => subscription.remove();
    },
  };
}
