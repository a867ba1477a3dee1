import type { FileStore } from '../ports/file-store';
import type { BlobReference } from '../vault/blob-store';
import { InsufficientSpaceError } from './backup-errors';

/** Covers the envelope of a backup file, or the database and search index of a restored vault. */
const OVERHEAD_BYTE_COUNT_PER_OBJECT = 4096;
const RESERVED_BYTE_COUNT = 20_000_000;

export function sumByteCounts(objects: readonly BlobReference[]): number {
  return objects.reduce((sum, object) => sum + object.byteCount, 0);
}

/** Throws `InsufficientSpaceError` unless a copy of `objects` fits on the device. */
export async function assertFreeSpace(
  fileStore: FileStore,
  objects: readonly BlobReference[],
): Promise<void> {
  const requiredByteCount =
    sumByteCounts(objects) + objects.length * OVERHEAD_BYTE_COUNT_PER_OBJECT + RESERVED_BYTE_COUNT;
  const freeByteCount = await fileStore.getFreeByteCount();
  if (freeByteCount < requiredByteCount) {
    throw new InsufficientSpaceError(requiredByteCount, freeByteCount);
  }
}
