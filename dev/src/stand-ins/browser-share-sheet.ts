import type { ShareSheet } from '@paperlatch/mobile/src/core/ports/share-sheet';
import type { FakeTemporaryFileStore } from '@paperlatch/mobile/test/fakes/fake-temporary-file-store';

import { downloadFile } from './download-file';

/** Downloads the shared file. */
export function createBrowserShareSheet(temporaryFileStore: FakeTemporaryFileStore): ShareSheet {
  return {
    dismissSheet: () => Promise.resolve(),
    async shareFile(temporaryPath) {
      downloadFile(temporaryFileStore.copyFile(temporaryPath));
      return { isFileReleased: true };
    },
  };
}
