import { useCallback, useEffect, useSyncExternalStore, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { usePlatform } from '../../state/platform-context';
import { useSettingsStore } from '../../state/settings-store';
import { useColors } from '../../ui/theme';

/** Covers the app with a blank view whenever it is not active. It must be the root's last child. */
export function PrivacyOverlay(): ReactNode {
  const { appLifecycle, screenPrivacy } = usePlatform();
  const colors = useColors();
  const isEnabled = useSettingsStore((settings) => settings.isSwitcherPrivacyEnabled);
  const isActive = useSyncExternalStore(
    useCallback((onChange: () => void) => appLifecycle.subscribeToState(onChange), [appLifecycle]),
    () => appLifecycle.getState() === 'active',
  );

  useEffect(() => {
    // If the OS refuses, the view below still covers the content.
    screenPrivacy.setEnabled(isEnabled).catch(() => undefined);
  }, [screenPrivacy, isEnabled]);

  if (!isEnabled || isActive) return null;
  const overlay = (
    <View
      testID="privacy-overlay"
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.page }]}
    />
  );
  // iOS presents modal screens above the root view.
  return Platform.OS === 'ios' ? <FullWindowOverlay>{overlay}</FullWindowOverlay> : overlay;
}
