import type { FileStore } from '@paperlatch/mobile/src/core/ports/file-store';
import { listChildNames } from '@paperlatch/mobile/test/fakes/paths';
import { openDB } from 'idb';

export const DEFAULT_FREE_BYTE_COUNT = 32_000_000_000;

export interface BrowserFileStore extends FileStore {
  /** The reported free space. A larger write fails. */
  freeByteCount: number;
  /** Writes every file or none. */
  writeFiles(files: readonly { path: string; bytes: Uint8Array }[]): Promise<void>;
  listFilePaths(): Promise<string[]>;
  deleteAllFiles(): Promise<void>;
}

function getDescendantRange(directoryPath: string): IDBKeyRange {
  return IDBKeyRange.bound(`${directoryPath}/`, `${directoryPath}/\uffff`);
}

/** Stores each file in IndexedDB under its path. Directories are implicit. */
export async function createBrowserFileStore(): Promise<BrowserFileStore> {
  const database = await openDB<{ files: { key: string; value: Uint8Array } }>(
    'paperlatch-preview',
    1,
    {
      upgrade: (newDatabase) => newDatabase.createObjectStore('files'),
    },
  );
  const fileStore: BrowserFileStore = {
    freeByteCount: DEFAULT_FREE_BYTE_COUNT,
    readFile: async (path) => (await database.get('files', path)) ?? null,
    async writeFile(path, bytes) {
      if (bytes.length > fileStore.freeByteCount) throw new Error(`No space left to write ${path}`);
      await database.put('files', bytes, path);
    },
    async writeFiles(files) {
      const { store, done } = database.transaction('files', 'readwrite');
      await Promise.all([...files.map(({ path, bytes }) => store.put(bytes, path)), done]);
    },
    async renameFile(sourcePath, targetPath) {
      const { store, done } = database.transaction('files', 'readwrite');
      const bytes = await store.get(sourcePath);
      if (bytes === undefined) throw new Error(`No file exists at sourcePath ${sourcePath}`);
      await Promise.all([store.put(bytes, targetPath), store.delete(sourcePath), done]);
    },
    async deletePath(path) {
      const { store, done } = database.transaction('files', 'readwrite');
      await Promise.all([store.delete(path), store.delete(getDescendantRange(path)), done]);
    },
    createDirectory: () => Promise.resolve(),
    listDirectory: async (path) =>
      listChildNames(await database.getAllKeys('files', getDescendantRange(path)), path),
    getFileByteCount: async (path) => (await database.get('files', path))?.length ?? null,
    getFreeByteCount: async () => fileStore.freeByteCount,
    listFilePaths: () => database.getAllKeys('files'),
    deleteAllFiles: () => database.clear('files'),
  };
  return fileStore;
}
