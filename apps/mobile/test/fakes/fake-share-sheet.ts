import type { ShareSheet } from '../../src/core/ports/share-sheet';
import type { FakeTemporaryFileStore } from './fake-temporary-file-store';

export interface FakeShareSheet extends ShareSheet {
  readonly sharedFiles: { name: string; mimeType: string; bytes: Uint8Array }[];
  /** `true` behaves as iOS does, and `false` as Android does. */
  isFileReleased: boolean;
  dismissalCount: number;
}

export function createFakeShareSheet(temporaryFileStore: FakeTemporaryFileStore): FakeShareSheet {
  const fake: FakeShareSheet = {
    sharedFiles: [],
    isFileReleased: true,
    dismissalCount: 0,
    async dismissSheet() {
      fake.dismissalCount += 1;
    },
    async shareFile(temporaryPath, mimeType) {
      const { name, bytes } = temporaryFileStore.copyFile(temporaryPath);
      fake.sharedFiles.push({ name, mimeType, bytes });
      return { isFileReleased: fake.isFileReleased };
    },
  };
  return fake;
}
