import { generateId } from '../crypto/random';
import type { Ports } from '../ports/platform';
import type { FileWriter } from '../ports/temporary-file-store';

const EXPORTS_DIRECTORY = 'exports';
const MAX_LIFETIME_MS = 10 * 60_000;
/** How long Android's receiving app can still open the file after the user is back in this app. */
const READ_GRACE_PERIOD_MS = 60_000;

type FilePorts = Pick<
  Ports,
  'appLifecycle' | 'clock' | 'crypto' | 'shareSheet' | 'temporaryFileStore'
>;

/** A decrypted file that deletes itself. It uses no vault, so a lock does not affect its deletion. */
export interface TemporaryExportFile {
  /** Opens the system's share sheet, and deletes the file when no other app needs it any more. */
  shareFile(): Promise<void>;
  /** Never rejects. A failed deletion is repeated at the next change of the app's state. */
  deleteFile(): Promise<void>;
}

interface DeletionSchedule {
  startGracePeriod(): void;
  deleteNow(): Promise<void>;
}

/** Deletes `directory` after `MAX_LIFETIME_MS` at the latest. */
function scheduleDeletion(ports: FilePorts, directory: string): DeletionSchedule {
  const { appLifecycle, clock, temporaryFileStore } = ports;
  let deadlineElapsedMs = clock.getElapsedMs() + MAX_LIFETIME_MS;
  let isGracePeriodEnabled = false;
  let cancelTimer = clock.startTimer(() => void deleteNow(), MAX_LIFETIME_MS);
  // Timers do not run while the app is suspended.
  const unsubscribe = appLifecycle.subscribeToState(restartTimer);

  async function deleteNow(): Promise<void> {
    cancelTimer();
    try {
      await temporaryFileStore.deletePath(directory);
      unsubscribe();
    } catch {
      deadlineElapsedMs = clock.getElapsedMs();
    }
  }

  function restartTimer(): void {
    cancelTimer();
    const remainingMs = deadlineElapsedMs - clock.getElapsedMs();
    const isInGracePeriod = isGracePeriodEnabled && appLifecycle.getState() === 'active';
    const delayMs = isInGracePeriod ? Math.min(remainingMs, READ_GRACE_PERIOD_MS) : remainingMs;
    if (delayMs <= 0) void deleteNow();
    else cancelTimer = clock.startTimer(() => void deleteNow(), delayMs);
  }

  return {
    deleteNow,
    startGracePeriod() {
      isGracePeriodEnabled = true;
      restartTimer();
    },
  };
}

/** Creates a file with what `writeContent` appends. If that fails, no file remains. */
export async function createTemporaryExportFile(
  ports: FilePorts,
  { name, mimeType }: { readonly name: string; readonly mimeType: string },
  writeContent: (output: FileWriter) => Promise<void>,
): Promise<TemporaryExportFile> {
  // The receiving app shows the file's name, so only the directory is unique.
  const directory = `${EXPORTS_DIRECTORY}/${generateId(ports.crypto)}`;
  const path = `${directory}/${name}`;
  try {
    const output = await ports.temporaryFileStore.createFile(path);
    try {
      await writeContent(output);
    } finally {
      await output.close();
    }
  } catch (error) {
    await scheduleDeletion(ports, directory).deleteNow();
    throw error;
  }

  const deletion = scheduleDeletion(ports, directory);
  return {
    deleteFile: () => deletion.deleteNow(),
    async shareFile() {
      try {
        const { isFileReleased } = await ports.shareSheet.shareFile(path, mimeType);
        if (isFileReleased) await deletion.deleteNow();
        else deletion.startGracePeriod();
      } catch (error) {
        await deletion.deleteNow();
        throw error;
      }
    },
  };
}
