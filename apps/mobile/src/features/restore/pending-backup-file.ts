import type { FilePicker, PickedFile } from '../../core/ports/file-picker';

// A lock unmounts the screen, possibly while the picker is open, but the route and its key survive.
const filesByRouteKey = new Map<string, Promise<PickedFile | null>>();

export function hasPendingBackupFile(routeKey: string): boolean {
  return filesByRouteKey.has(routeKey);
}

/** Returns the route's file, and opens the picker if it has none. */
export function getPendingBackupFile(
  filePicker: FilePicker,
  routeKey: string,
): Promise<PickedFile | null> {
  const file = filesByRouteKey.get(routeKey) ?? filePicker.pickBackupFile();
  filesByRouteKey.set(routeKey, file);
  return file;
}

/** Deletes the picker's copy of the route's file. If that fails, the next launch deletes it. */
export function discardPendingBackupFile(routeKey: string): void {
  filesByRouteKey
    .get(routeKey)
    ?.then((file) => file?.deleteCopy())
    .catch(() => undefined);
  filesByRouteKey.delete(routeKey);
}
