import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `isEnabled` and the route is focused, Android's back button calls `onBack` and does not navigate. */
export function useBackHandler(isEnabled: boolean, onBack: () => void): void {
  const handleBack = useEffectEvent(onBack);
  // The newest listener runs first. After an unlock, the navigation container mounts together with the
  // restored route, and would subscribe after it.
  const isAfterFirstRender = useDeferredValue(true, false);
  const isActive = useIsFocused() && isEnabled && isAfterFirstRender;
  useEffect(() => {
    if (!isActive || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isActive]);
}
