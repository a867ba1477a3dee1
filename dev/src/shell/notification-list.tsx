import type { LocalNotification } from '@paperlatch/mobile/src/core/ports/notification-scheduler';
import type { FakeNotificationScheduler } from '@paperlatch/mobile/test/fakes/fake-notification-scheduler';
import type { ReactNode } from 'react';

function describeNotification({ title, triggerEpochMs }: LocalNotification): string {
  return `${new Date(triggerEpochMs).toLocaleString('en-GB', { dateStyle: 'medium', timeStyle: 'short' })} · ${title}`;
}

export function NotificationList({
  scheduler,
}: {
  readonly scheduler: FakeNotificationScheduler;
}): ReactNode {
  const pendingNotifications = [...scheduler.pendingNotifications.values()].sort(
    (first, second) => first.triggerEpochMs - second.triggerEpochMs,
  );
  return (
    <section>
      <h2>Pending notifications ({pendingNotifications.length})</h2>
      {pendingNotifications.map((notification) => (
        <p key={notification.id}>{describeNotification(notification)}</p>
      ))}
      {[...scheduler.deliveredNotifications.values()].map((notification) => (
        <button
          key={notification.id}
          type="button"
          onClick={() => scheduler.tapNotification(notification)}
        >
          Delivered: {notification.title}. {notification.body}
        </button>
      ))}
    </section>
  );
}
