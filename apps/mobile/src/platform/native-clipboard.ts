import { setStringAsync } from 'expo-clipboard';

import type { Clipboard } from '../core/ports/clipboard';

export function createNativeClipboard(): Clipboard {
  return {
    async copyText(text) {
      await setStringAsync(text);
    },
  };
}
