/** The OS-level protection of the app switcher snapshot. */
export interface ScreenPrivacy {
  setEnabled(isEnabled: boolean): Promise<void>;
}
