import { recordPermissionRequest } from '../core/reminders/permission-prompt';
import { usePermission, type PermissionState } from './use-permission';
import { useVault } from './vault-context';

/** Tracks the notification permission, and records each request so that none is repeated unasked. */
export function useNotificationPermission(): PermissionState {
  const vault = useVault();
  const { status, requestAccess } = usePermission('notificationScheduler');
  return {
    status,
    async requestAccess() {
      await recordPermissionRequest(vault);
      await requestAccess();
    },
  };
}
