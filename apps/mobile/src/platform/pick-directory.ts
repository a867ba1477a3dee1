import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';

import type { SystemModule } from '../../modules/paperlatch-system';
import type { PickedDirectory } from '../core/ports/file-picker';
import type { ReadableFile } from '../core/ports/temporary-file-store';
import { getErrorCode } from './error-code';
import { getTemporaryUri, resolveUri } from './file-uris';
import { createReadableFile } from './readable-file';

const CANCELLATION_ERROR_CODE =
  Platform.OS === 'ios' ? 'ERR_FILE_PICKING_CANCELLED' : 'ERR_PICKER_CANCELLED';

/** Returns a file in `directory` that replaces no other: `a.zip`, then `a (1).zip`. */
function reserveTargetFile(directory: Directory, source: File): File {
  // Android's document providers number a duplicate name themselves.
  if (Platform.OS === 'android')
    return directory.createFile(source.name, 'application/octet-stream');

  const stem = source.name.slice(0, source.name.length - source.extension.length);
  let target = new File(resolveUri(directory, source.name));
  for (let copyNumber = 1; target.exists; copyNumber += 1) {
    target = new File(resolveUri(directory, `${stem} (${copyNumber})${source.extension}`));
  }
  return target;
}

async function copyFile(
  systemModule: SystemModule,
  source: File,
  directory: Directory,
): Promise<ReadableFile> {
  const target = reserveTargetFile(directory, source);
  try {
    if (Platform.OS === 'android') {
      // `File.copy` deletes an existing target, which invalidates a document's URI.
      const displayName = await systemModule.copyToDocument(source.uri, target.uri);
      return createReadableFile(systemModule, target, displayName ?? source.name);
    }
    await source.copy(target);
    return createReadableFile(systemModule, target);
  } catch (error) {
    if (target.exists) target.delete();
    throw error;
  }
}

export async function pickDirectory(systemModule: SystemModule): Promise<PickedDirectory | null> {
  try {
    const directory = await Directory.pickDirectoryAsync();
    return {
      copyFile: (temporaryPath) =>
        copyFile(systemModule, new File(getTemporaryUri(temporaryPath)), directory),
    };
  } catch (error) {
    if (getErrorCode(error) === CANCELLATION_ERROR_CODE) return null;
    throw error;
  }
}
