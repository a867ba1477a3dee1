/** Mounted inside the unlocked vault's `NavigationContainer`. */
export function NotificationCoordinator(): null {
  return null;
}
