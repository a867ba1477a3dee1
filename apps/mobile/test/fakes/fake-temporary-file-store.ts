import { concatUint8Arrays } from 'uint8array-extras';

import type { TemporaryFileStore } from '../../src/core/ports/temporary-file-store';
import { createMemoryFile, type MemoryFile } from './memory-file';
import { isSameOrDescendantPath, listChildNames } from './paths';

export interface FakeTemporaryFileStore extends TemporaryFileStore {
  listFilePaths(): string[];
  /** Returns a copy of the file at `path`, and throws if there is none. */
  copyFile(path: string): MemoryFile;
}

export function createFakeTemporaryFileStore(): FakeTemporaryFileStore {
  const chunksByPath = new Map<string, Uint8Array[]>();
  return {
    async createFile(path) {
      const chunks: Uint8Array[] = [];
      chunksByPath.set(path, chunks);
      return {
        async appendBytes(bytes) {
          chunks.push(new Uint8Array(bytes));
        },
        close: () => Promise.resolve(),
      };
    },
    listDirectory: async (path) => listChildNames([...chunksByPath.keys()], path),
    async deletePath(path) {
      for (const filePath of chunksByPath.keys()) {
        if (isSameOrDescendantPath(filePath, path)) chunksByPath.delete(filePath);
      }
    },
    async deleteAllFiles() {
      chunksByPath.clear();
    },
    listFilePaths: () => [...chunksByPath.keys()],
    copyFile(path) {
      const chunks = chunksByPath.get(path);
      if (chunks === undefined) throw new Error(`No temporary file exists at path ${path}`);
      return createMemoryFile(path.slice(path.lastIndexOf('/') + 1), concatUint8Arrays(chunks));
    },
  };
}
