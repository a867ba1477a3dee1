/** `denied` can be requested again. `blocked` can be changed only in the system settings. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface Permission {
  getStatus(): Promise<PermissionStatus>;
  /** Shows the system prompt if the OS allows it, and returns the resulting status. */
  requestAccess(): Promise<PermissionStatus>;
}
