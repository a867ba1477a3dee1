import { File, FileMode, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { TemporaryFileStore } from '../core/ports/temporary-file-store';
import { deleteEntry, getTemporaryUri, listEntries, resolveUri } from './file-uris';

/** The cache subdirectories in which Expo's modules leave plaintext copies. */
const LIBRARY_CACHE_DIRECTORIES = ['ImagePicker', 'ImageManipulator'];

/** The document picker and the share sheet of iOS put their copies in the container's tmp directory. */
async function emptyIosTemporaryDirectory(): Promise<void> {
  const entries = listEntries(resolveUri(Paths.document.parentDirectory, 'tmp'));
  // System frameworks share the directory and can delete or protect their own entries.
  await Promise.allSettled(entries.map(({ uri }) => deleteEntry(uri)));
}

export function createNativeTemporaryFileStore(): TemporaryFileStore {
  return {
    async createFile(path) {
      const file = new File(getTemporaryUri(path));
      file.create({ intermediates: true, overwrite: true });
      const handle = file.open(FileMode.WriteOnly);
      return {
        appendBytes: async (bytes) => handle.writeBytes(bytes),
        close: async () => handle.close(),
      };
    },
    listDirectory: async (path) => listEntries(getTemporaryUri(path)).map(({ name }) => name),
    deletePath: async (path) => deleteEntry(getTemporaryUri(path)),
    async deleteAllFiles() {
      if (Platform.OS === 'ios') await emptyIosTemporaryDirectory();
      const libraryUris = LIBRARY_CACHE_DIRECTORIES.map((name) => resolveUri(Paths.cache, name));
      await Promise.all([getTemporaryUri(''), ...libraryUris].map(deleteEntry));
    },
  };
}
