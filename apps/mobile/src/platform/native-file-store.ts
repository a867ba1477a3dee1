import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';

import type { SystemModule } from '../../modules/paperlatch-system';
import type { FileStore } from '../core/ports/file-store';
import { deleteEntry, getParentUri, getStorageUri, listEntries } from './file-uris';

export function createNativeFileStore(systemModule: SystemModule): FileStore {
  // Android's manifest excludes the whole app from backups.
  let isExcludedFromBackup = Platform.OS === 'android';

  async function createDirectory(uri: string): Promise<void> {
    new Directory(uri).create({ intermediates: true, idempotent: true });
    if (isExcludedFromBackup) return;
    await systemModule.excludeFromBackup(getStorageUri(''));
    isExcludedFromBackup = true;
  }

  return {
    async readFile(path) {
      const file = new File(getStorageUri(path));
      return file.exists ? file.bytes() : null;
    },
    async writeFile(path, bytes) {
      const uri = getStorageUri(path);
      await createDirectory(getParentUri(uri));
      await systemModule.writeFile(uri, bytes);
    },
    renameFile: (sourcePath, targetPath) =>
      systemModule.renameFile(getStorageUri(sourcePath), getStorageUri(targetPath)),
    deletePath: async (path) => deleteEntry(getStorageUri(path)),
    createDirectory: async (path) => createDirectory(getStorageUri(path)),
    listDirectory: async (path) => listEntries(getStorageUri(path)).map(({ name }) => name),
    async getFileByteCount(path) {
      const file = new File(getStorageUri(path));
      return file.exists ? file.size : null;
    },
    getFreeByteCount: () => systemModule.getFreeByteCount(),
  };
}
