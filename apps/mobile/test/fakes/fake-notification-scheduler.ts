import type {
  LocalNotification,
  NotificationReference,
  NotificationScheduler,
} from '../../src/core/ports/notification-scheduler';
import { createEmitter } from './emitter';
import { createFakePermission, type FakePermission } from './fake-permission';

export interface FakeNotificationScheduler extends NotificationScheduler {
  readonly permission: FakePermission;
  readonly pendingNotifications: Map<string, LocalNotification>;
  readonly deliveredNotifications: Map<string, LocalNotification>;
  deliverDueNotifications(epochMs: number): void;
  tapNotification(notification: NotificationReference): void;
}

export function createFakeNotificationScheduler(
  pendingNotifications = new Map<string, LocalNotification>(),
  deliveredNotifications = new Map<string, LocalNotification>(),
): FakeNotificationScheduler {
  const tapEmitter = createEmitter<NotificationReference>();
  let launchTap: NotificationReference | null = null;
  return {
    permission: createFakePermission(),
    pendingNotifications,
    deliveredNotifications,
    listPendingIds: async () => [...pendingNotifications.keys()],
    async scheduleNotification(notification) {
      pendingNotifications.set(notification.id, notification);
    },
    async cancelNotification(id) {
      pendingNotifications.delete(id);
    },
    listDeliveredNotifications: async () => [...deliveredNotifications.values()],
    async dismissNotification(id) {
      deliveredNotifications.delete(id);
    },
    async removeAllNotifications() {
      pendingNotifications.clear();
      deliveredNotifications.clear();
    },
    subscribeToTaps(listener) {
      if (launchTap !== null) listener(launchTap);
      launchTap = null;
      return tapEmitter.subscribe(listener);
    },
    deliverDueNotifications(epochMs) {
      for (const notification of pendingNotifications.values()) {
        if (notification.triggerEpochMs > epochMs) continue;
        pendingNotifications.delete(notification.id);
        deliveredNotifications.set(notification.id, notification);
      }
    },
    tapNotification(notification) {
      deliveredNotifications.delete(notification.id);
      if (tapEmitter.hasListeners()) tapEmitter.emit(notification);
      else launchTap = notification;
    },
  };
}
