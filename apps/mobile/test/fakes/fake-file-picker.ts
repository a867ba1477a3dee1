import type { FilePicker, PickedFile } from '../../src/core/ports/file-picker';
import type { FakeTemporaryFileStore } from './fake-temporary-file-store';
import type { MemoryFile } from './memory-file';

export interface FakeFilePicker extends FilePicker {
  /** The files that the next picker returns. An empty list simulates cancellation. */
  readonly nextFiles: PickedFile[];
  /** The files copied into the picked directory. */
  readonly savedFiles: MemoryFile[];
}

export function createFakeFilePicker(temporaryFileStore: FakeTemporaryFileStore): FakeFilePicker {
  const nextFiles: PickedFile[] = [];
  const savedFiles: MemoryFile[] = [];
  return {
    nextFiles,
    savedFiles,
    pickPhotos: async () => nextFiles.splice(0),
    pickDocuments: async () => nextFiles.splice(0),
    pickBackupFile: async () => nextFiles.shift() ?? null,
    pickDirectory: async () => ({
      async copyFile(temporaryPath) {
        const file = temporaryFileStore.copyFile(temporaryPath);
        savedFiles.push(file);
        return file;
      },
    }),
  };
}
