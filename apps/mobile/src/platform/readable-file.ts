import type { File } from 'expo-file-system';

import type { SystemModule } from '../../modules/paperlatch-system';
import type { ReadableFile } from '../core/ports/temporary-file-store';

/**
 * Reads through `systemModule`. A `FileHandle` blocks the JavaScript thread, and for a `content:` URI
 * it does not retain its descriptor, which the garbage collector can then close during a read.
 */
export function createReadableFile(
  systemModule: SystemModule,
  file: File,
  displayName?: string | null,
): ReadableFile {
  const byteCount = file.size;
  return {
    name: displayName ?? file.name,
    byteCount,
    async readBytes(offset, length) {
      // `length` can come from a damaged header, and Android allocates it before reading.
      const availableLength = Math.min(length, byteCount - offset);
      if (availableLength <= 0) return new Uint8Array();
      return systemModule.readFileRange(file.uri, offset, availableLength);
    },
  };
}
