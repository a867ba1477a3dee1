import type { PreviewPlatform } from './preview-platform';

export interface PreviewControls {
  /** Advances the clock and delivers the notifications that become due. */
  readonly advanceTime: (durationMs: number) => void;
  /** Deletes everything that the preview stored, and reloads it. */
  readonly resetDevice: () => Promise<void>;
}

export function createPreviewControls(platform: PreviewPlatform): PreviewControls {
  const { clock, notificationScheduler, fileStore } = platform;
  return {
    advanceTime(durationMs) {
      notificationScheduler.deliverDueNotifications(clock.getEpochMs() + durationMs);
      clock.advanceTime(durationMs);
    },
    async resetDevice() {
      await fileStore.deleteAllFiles();
      localStorage.clear();
      location.reload();
    },
  };
}
