import type { PickedFile } from '../../src/core/ports/file-picker';

export interface MemoryFile extends PickedFile {
  readonly bytes: Uint8Array;
  isCopyDeleted: boolean;
}

export function createMemoryFile(name: string, bytes: Uint8Array): MemoryFile {
  const file: MemoryFile = {
    name,
    bytes,
    byteCount: bytes.length,
    isCopyDeleted: false,
    async readBytes(offset, length) {
      if (file.isCopyDeleted) throw new Error(`The copy of file ${name} was deleted`);
      return new Uint8Array(bytes.subarray(offset, offset + length));
    },
    async deleteCopy() {
      file.isCopyDeleted = true;
    },
  };
  return file;
}
