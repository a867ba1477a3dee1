import { findDocument } from '../documents/document-repository';
import type { Unsubscribe } from '../ports/subscription';
import { createBackgroundJob } from '../vault/background-job';
import type { Vault } from '../vault/vault';
import { computeExpectedNotifications, type NotificationTexts } from './expected-notifications';

const TIME_ZONE_POLL_INTERVAL_MS = 60_000;

async function dismissDeletedDocumentNotifications({ database, ports }: Vault): Promise<void> {
  const scheduler = ports.notificationScheduler;
  for (const { id, documentId } of await scheduler.listDeliveredNotifications()) {
    const document = documentId === null ? null : await findDocument(database, documentId);
    if (document === null || document.deletedAt !== null) await scheduler.dismissNotification(id);
  }
}

/**
 * Makes the OS hold exactly the expected notifications. `scheduledIds` collects the ids scheduled since
 * the unlock. Any other id is scheduled again, because after a force stop Android still lists the
 * alarms that it has dropped.
 */
export async function reconcileNotifications(
  vault: Vault,
  texts: NotificationTexts,
  scheduledIds = new Set<string>(),
): Promise<void> {
  const scheduler = vault.ports.notificationScheduler;
  const { upcoming, due } = await computeExpectedNotifications(vault, texts);
  const expectedIds = new Set([...upcoming, ...due].map(({ id }) => id));
  const pendingIds = new Set(await scheduler.listPendingIds());

  for (const id of pendingIds) {
    if (!expectedIds.has(id)) await scheduler.cancelNotification(id);
  }
  if ((await scheduler.permission.getStatus()) === 'granted') {
    for (const notification of upcoming) {
      if (pendingIds.has(notification.id) && scheduledIds.has(notification.id)) continue;
      // A vault that is being erased must not schedule a title after its notifications were removed.
      if (vault.lockSignal.aborted) return;
      await scheduler.scheduleNotification(notification);
      scheduledIds.add(notification.id);
    }
  }
  await dismissDeletedDocumentNotifications(vault);
}

/** Reconciles now, and after each commit, return to the foreground and time zone change. */
export function startNotificationReconciler(vault: Vault, texts: NotificationTexts): Unsubscribe {
  const { appLifecycle, clock } = vault.ports;
  const scheduledIds = new Set<string>();
  const job = createBackgroundJob(vault, () => reconcileNotifications(vault, texts, scheduledIds));
  let timeZone = clock.getTimeZone();
  let cancelTimer = clock.startTimer(pollTimeZone, TIME_ZONE_POLL_INTERVAL_MS);

  function pollTimeZone(): void {
    if (clock.getTimeZone() !== timeZone) void job.requestRun();
    timeZone = clock.getTimeZone();
    cancelTimer = clock.startTimer(pollTimeZone, TIME_ZONE_POLL_INTERVAL_MS);
  }

  const unsubscribeFromCommits = vault.subscribeToCommits(() => void job.requestRun());
  const unsubscribeFromLifecycle = appLifecycle.subscribeToState((state) => {
    if (state === 'active') void job.requestRun();
  });
  void job.requestRun();

  return () => {
    cancelTimer();
    unsubscribeFromCommits();
    unsubscribeFromLifecycle();
  };
}
