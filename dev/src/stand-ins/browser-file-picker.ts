import type { FilePicker, PickedFile } from '@paperlatch/mobile/src/core/ports/file-picker';
import type { FakeTemporaryFileStore } from '@paperlatch/mobile/test/fakes/fake-temporary-file-store';

import { downloadFile } from './download-file';

function wrapFile(file: File): PickedFile {
  return {
    name: file.name,
    byteCount: file.size,
    readBytes: async (offset, length) =>
      new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
    // A browser reads the original file and makes no copy.
    deleteCopy: () => Promise.resolve(),
  };
}

function openFileDialog(attributes: { accept?: string; multiple: boolean }): Promise<PickedFile[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', ...attributes });
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve(Array.from(input.files ?? [], wrapFile)));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

/** Picks the visitor's own files. The picked directory is the browser's download directory. */
export function createBrowserFilePicker(temporaryFileStore: FakeTemporaryFileStore): FilePicker {
  return {
    pickPhotos: () => openFileDialog({ accept: 'image/*,.heic,.heif', multiple: true }),
    pickDocuments: () => openFileDialog({ multiple: true }),
    pickBackupFile: async () => (await openFileDialog({ multiple: false }))[0] ?? null,
    pickDirectory: async () => ({
      async copyFile(temporaryPath) {
        const file = temporaryFileStore.copyFile(temporaryPath);
        downloadFile(file);
        return file;
      },
    }),
  };
}
