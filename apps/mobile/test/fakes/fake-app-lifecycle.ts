import type { AppLifecycle, AppLifecycleState } from '../../src/core/ports/app-lifecycle';
import { createEmitter } from './emitter';

export interface FakeAppLifecycle extends AppLifecycle {
  settingsOpenCount: number;
  setState(state: AppLifecycleState): void;
}

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const emitter = createEmitter<AppLifecycleState>();
  let currentState: AppLifecycleState = 'active';
  const fake: FakeAppLifecycle = {
    settingsOpenCount: 0,
    getState: () => currentState,
    subscribeToState: emitter.subscribe,
    async openSystemSettings() {
      fake.settingsOpenCount += 1;
    },
    setState(state) {
      currentState = state;
      emitter.emit(state);
    },
  };
  return fake;
}
