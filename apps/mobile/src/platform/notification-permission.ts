import {
  AndroidImportance,
  getPermissionsAsync,
  PermissionStatus as ExpoPermissionStatus,
  requestPermissionsAsync,
  setNotificationChannelAsync,
  type NotificationChannel,
} from 'expo-notifications';
import { Platform } from 'react-native';

import type { Permission, PermissionStatus } from '../core/ports/permission';

export const ANDROID_CHANNEL_ID = 'reminders';

export function createNotificationPermission(channelName: string): Permission {
  /** Creates the channel if it is missing. An existing channel keeps the user's settings. */
  async function ensureAndroidChannel(): Promise<NotificationChannel | null> {
    if (Platform.OS !== 'android') return null;
    return setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
      name: channelName,
      importance: AndroidImportance.HIGH,
    });
  }

  async function getStatus(): Promise<PermissionStatus> {
    const channel = await ensureAndroidChannel();
    const { status, granted, canAskAgain } = await getPermissionsAsync();
    if (status === ExpoPermissionStatus.GRANTED) {
      return channel?.importance === AndroidImportance.NONE ? 'blocked' : 'granted';
    }
    if (status === ExpoPermissionStatus.UNDETERMINED) return 'undetermined';
    // On Android, `granted` with a denied status means that notifications are off in the settings.
    return canAskAgain && !granted ? 'denied' : 'blocked';
  }

  return {
    getStatus,
    async requestAccess() {
      await ensureAndroidChannel();
      await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
      return getStatus();
    },
  };
}
