import type { Clipboard } from '../../src/core/ports/clipboard';
import type { HapticFeedback, Haptics } from '../../src/core/ports/haptics';
import type { ScreenPrivacy } from '../../src/core/ports/screen-privacy';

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
