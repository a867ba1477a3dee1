import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import pLimit from 'p-limit';
import { Platform } from 'react-native';

import type { ScreenPrivacy } from '../core/ports/screen-privacy';

const MAX_BLUR_INTENSITY = 1;

async function setSwitcherBlur(isEnabled: boolean): Promise<void> {
  if (isEnabled) await enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY);
  else await disableAppSwitcherProtectionAsync();
}

async function setSecureWindowFlag(isEnabled: boolean): Promise<void> {
  // The library ignores a repeated request, but a recreated activity has a window without FLAG_SECURE.
  await allowScreenCaptureAsync();
  if (isEnabled) await preventScreenCaptureAsync();
}

export function createNativeScreenPrivacy(): ScreenPrivacy {
  const runExclusively = pLimit(1);
  const applySetting = Platform.OS === 'ios' ? setSwitcherBlur : setSecureWindowFlag;
  return { setEnabled: (isEnabled) => runExclusively(applySetting, isEnabled) };
}
