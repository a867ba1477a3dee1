import type { Unsubscribe } from './subscription';

export type AppLifecycleState = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  getState(): AppLifecycleState;
  subscribeToState(listener: (state: AppLifecycleState) => void): Unsubscribe;
  /** Opens this app's page in the system settings. */
  openSystemSettings(): Promise<void>;
}
