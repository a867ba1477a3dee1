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
  return {
    name: displayName ?? file.name,
    byteCount: file.size,
    readBytes: (offset, length) => systemModule.readFileRange(file.uri, offset, length),
  };
}
