import type { Clipboard } from '../../src/core/ports/clipboard';
import type { HapticFeedback, Haptics } from '../../src/core/ports/haptics';
import type { ScreenPrivacy } from '../../src/core/ports/screen-privacy';
import type { WakeLock } from '../../src/core/ports/wake-lock';

export function createFakeClipboard(): Clipboard & { readonly copiedTexts: string[] } {
  const copiedTexts: string[] = [];
  return {
    copiedTexts,
    async copyText(text) {
      copiedTexts.push(text);
    },
  };
}

export function createFakeHaptics(): Haptics & { readonly playedFeedback: HapticFeedback[] } {
  const playedFeedback: HapticFeedback[] = [];
  return {
    playedFeedback,
    playFeedback(feedback) {
      playedFeedback.push(feedback);
    },
  };
}

export function createFakeScreenPrivacy(): ScreenPrivacy & { isEnabled: boolean } {
  const fake = {
    isEnabled: false,
    async setEnabled(isEnabled: boolean): Promise<void> {
      fake.isEnabled = isEnabled;
    },
  };
  return fake;
}

export function createFakeWakeLock(): WakeLock & { holderCount: number } {
  const fake = {
    holderCount: 0,
    async runWithLock<Result>(operation: () => Promise<Result>): Promise<Result> {
      fake.holderCount += 1;
      try {
        return await operation();
      } finally {
        fake.holderCount -= 1;
      }
    },
  };
  return fake;
}
