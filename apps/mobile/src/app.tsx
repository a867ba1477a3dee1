import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';

import { AppProviders } from './components/app-providers';
import type { Platform } from './core/ports/platform';
import { ErrorBoundary } from './features/lock/error-boundary';
import { PrivacyOverlay } from './features/lock/privacy-overlay';
import { RootNavigator } from './navigation/root-navigator';
import { launchApp, stopApp, useLockStore } from './state/lock-store';
import { useAutoLock } from './state/use-auto-lock';
import { useAppFonts } from './ui/use-app-fonts';

void SplashScreen.preventAutoHideAsync();

/** The root component. `platform` must not change while it is mounted. */
export function App({ platform: devicePlatform }: { readonly platform: Platform }): ReactNode {
  const platform = useAutoLock(devicePlatform);
  const areFontsReady = useAppFonts();
  const isLaunched = useLockStore((state) => state.status !== 'launching');

  useEffect(() => {
    // A failed deletion is repeated at the next launch.
    platform.temporaryFileStore.deleteAllFiles().catch(() => undefined);
    void launchApp(platform);
    return stopApp;
  }, [platform]);

  useEffect(() => {
    if (areFontsReady && isLaunched) SplashScreen.hide();
  }, [areFontsReady, isLaunched]);

  if (!areFontsReady) return null;
  return (
    <AppProviders platform={platform}>
      <StatusBar style="auto" />
      <ErrorBoundary>
        <RootNavigator />
      </ErrorBoundary>
      <PrivacyOverlay />
    </AppProviders>
  );
}
