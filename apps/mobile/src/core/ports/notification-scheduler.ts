import type { Permission } from './permission';
import type { Unsubscribe } from './subscription';

export interface LocalNotification {
  readonly id: string;
  readonly title: string;
  readonly body: string;
  /** The document that a tap opens, or `null` if the tap only opens the app. */
  readonly documentId: string | null;
  /** The trigger instant. iOS stores it as local calendar components, so it follows the time zone. */
  readonly triggerEpochMs: number;
}

export type NotificationReference = Pick<LocalNotification, 'id' | 'documentId'>;

export interface NotificationScheduler {
  readonly permission: Permission;
  listPendingIds(): Promise<string[]>;
  /** Replaces a pending notification that has the same `id`. */
  scheduleNotification(notification: LocalNotification): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  listDeliveredNotifications(): Promise<NotificationReference[]>;
  dismissNotification(id: string): Promise<void>;
  /** Cancels every pending notification and dismisses every delivered one. */
  removeAllNotifications(): Promise<void>;
  /** Reports each tap once, including the tap that launched the app before `listener` was added. */
  subscribeToTaps(listener: (notification: NotificationReference) => void): Unsubscribe;
}
