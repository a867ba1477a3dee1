import { AppState, Linking, type AppStateStatus } from 'react-native';

import type { AppLifecycle, AppLifecycleState } from '../core/ports/app-lifecycle';

/** iOS also reports `unknown` during launch. */
function getLifecycleState(status: AppStateStatus): AppLifecycleState {
  return status === 'active' || status === 'background' ? status : 'inactive';
}

export function createNativeAppLifecycle(): AppLifecycle {
  return {
    getState: () => getLifecycleState(AppState.currentState),
    subscribeToState(listener) {
      const subscription = AppState.addEventListener('change', (status) =>
        listener(getLifecycleState(status)),
      );
      return () => subscription.remove();
    },
    openSystemSettings: () => Linking.openSettings(),
  };
}
