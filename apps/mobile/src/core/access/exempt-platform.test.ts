import { expect, test, vi } from 'vitest';

import { createFakePermission } from '../../../test/fakes/fake-permission';
import { createTestPorts } from '../../../test/test-ports';
import type { Platform } from '../ports/platform';
import { createAutoLock } from './auto-lock';
import { createExemptPlatform } from './exempt-platform';

type PlatformCall = (platform: Platform) => Promise<unknown>;

/** Returns whether "Immediately" locks if the app enters the background during `callPlatform`. */
async function isLockedDuring(callPlatform: PlatformCall) {
  const ports = await createTestPorts();
  await ports.temporaryFileStore.createFile('export.pdf');
  const onTimeout = vi.fn<() => void>();
  const autoLock = createAutoLock(ports, { getDelayMs: () => 0, onTimeout });
  autoLock.startMonitoring();
  // The wrapper does not use the platform's React components, which Vitest cannot load.
  const platform = {
    ...ports,
    camera: { permission: createFakePermission() },
  } as unknown as Platform;

  const call = callPlatform(createExemptPlatform(platform, autoLock));
  ports.appLifecycle.setState('background');
  await call;
  return onTimeout.mock.calls.length > 0;
}

test.each<[string, PlatformCall]>([
  ['the photo picker', ({ filePicker }) => filePicker.pickPhotos()],
  ['the document picker', ({ filePicker }) => filePicker.pickDocuments()],
  ['the backup file picker', ({ filePicker }) => filePicker.pickBackupFile()],
  ['the directory picker', ({ filePicker }) => filePicker.pickDirectory()],
  ['the share sheet', ({ shareSheet }) => shareSheet.shareFile('export.pdf', 'application/pdf')],
  ['the camera prompt', ({ camera }) => camera.permission.requestAccess()],
  [
    'the notification prompt',
    (platform) => platform.notificationScheduler.permission.requestAccess(),
  ],
  ['the passcode prompt', ({ biometrics }) => biometrics.authenticateDeviceOwner('')],
  ['a biometric read', ({ secureStore }) => secureStore.getAuthenticatedItem('key', '')],
  ['a biometric write', ({ secureStore }) => secureStore.setAuthenticatedItem('key', '', '')],
])('exempts %s', async (_name, callPlatform) => {
  expect(await isLockedDuring(callPlatform)).toBe(false);
});

test('does not exempt the system settings, which are another app', async () => {
  expect(await isLockedDuring(({ appLifecycle }) => appLifecycle.openSystemSettings())).toBe(true);
});
