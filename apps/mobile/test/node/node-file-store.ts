import { mkdirSync, statSync } from 'node:fs';
import { readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import type { FileStore } from '../../src/core/ports/file-store';

const DEFAULT_FREE_BYTE_COUNT = 32_000_000_000;

export interface NodeFileStore extends FileStore {
  readonly rootDirectory: string;
  /** The value that `getFreeByteCount` reports. */
  freeByteCount: number;
}

/** Unless `isDurable`, writes skip fsync. */
export function createNodeFileStore(rootDirectory: string, isDurable = true): NodeFileStore {
  const resolvePath = (path: string): string => join(rootDirectory, path);
  const getByteCount = (path: string): number | null =>
    statSync(resolvePath(path), { throwIfNoEntry: false })?.size ?? null;

  const fileStore: NodeFileStore = {
    rootDirectory,
    freeByteCount: DEFAULT_FREE_BYTE_COUNT,
    readFile: async (path) => (getByteCount(path) === null ? null : readFile(resolvePath(path))),
    async writeFile(path, bytes) {
      // Synchronous, as in the phone's adapter.
      mkdirSync(dirname(resolvePath(path)), { recursive: true });
      await writeFile(resolvePath(path), bytes, { flush: isDurable });
    },
    renameFile: (sourcePath, targetPath) =>
      rename(resolvePath(sourcePath), resolvePath(targetPath)),
    deletePath: (path) => rm(resolvePath(path), { recursive: true, force: true }),
    async createDirectory(path) {
      mkdirSync(resolvePath(path), { recursive: true });
    },
    listDirectory: async (path) => (getByteCount(path) === null ? [] : readdir(resolvePath(path))),
    getFileByteCount: async (path) => getByteCount(path),
    getFreeByteCount: async () => fileStore.freeByteCount,
  };
  return fileStore;
}
