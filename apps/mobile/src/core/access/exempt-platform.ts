import type { Permission } from '../ports/permission';
import type { Platform } from '../ports/platform';
import type { AutoLock } from './auto-lock';

/** Returns `platform` with an auto-lock exemption around every call that opens system UI. */
export function createExemptPlatform(platform: Platform, { runWithExemption }: AutoLock): Platform {
  const { biometrics, camera, filePicker, notificationScheduler, secureStore, shareSheet } =
    platform;

  function wrapPermission(permission: Permission): Permission {
    return {
      getStatus: () => permission.getStatus(),
      requestAccess: () => runWithExemption(() => permission.requestAccess()),
    };
  }

  return {
    ...platform,
    biometrics: {
      ...biometrics,
      authenticateDeviceOwner: (prompt) =>
        runWithExemption(() => biometrics.authenticateDeviceOwner(prompt)),
    },
    camera: { ...camera, permission: wrapPermission(camera.permission) },
    filePicker: {
      pickPhotos: () => runWithExemption(() => filePicker.pickPhotos()),
      pickDocuments: () => runWithExemption(() => filePicker.pickDocuments()),
      pickBackupFile: () => runWithExemption(() => filePicker.pickBackupFile()),
      pickDirectory: () => runWithExemption(() => filePicker.pickDirectory()),
    },
    notificationScheduler: {
      ...notificationScheduler,
      permission: wrapPermission(notificationScheduler.permission),
    },
    secureStore: {
      ...secureStore,
      getAuthenticatedItem: (key, prompt) =>
        runWithExemption(() => secureStore.getAuthenticatedItem(key, prompt)),
      setAuthenticatedItem: (key, value, prompt) =>
        runWithExemption(() => secureStore.setAuthenticatedItem(key, value, prompt)),
    },
    shareSheet: {
      ...shareSheet,
      shareFile: (path, mimeType) => runWithExemption(() => shareSheet.shareFile(path, mimeType)),
    },
  };
}
