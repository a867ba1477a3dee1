import type { FileStore } from '../ports/file-store';

const LOW_STORAGE_BYTE_COUNT = 100_000_000;

export async function isStorageLow(fileStore: FileStore): Promise<boolean> {
  return (await fileStore.getFreeByteCount()) < LOW_STORAGE_BYTE_COUNT;
}
