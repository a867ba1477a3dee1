import { getDocumentAsync, type DocumentPickerOptions } from 'expo-document-picker';
import { File } from 'expo-file-system';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { Platform } from 'react-native';

import type { SystemModule } from '../../modules/paperlatch-system';
import type { FilePicker, PickedFile } from '../core/ports/file-picker';
import { deleteEntry } from './file-uris';
import { pickDirectory } from './pick-directory';
import { createReadableFile } from './readable-file';

async function pickPhotos(systemModule: SystemModule): Promise<PickedFile[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: true,
    orderedSelection: true,
    // With these two options, the picker copies the original file and does not re-encode it.
    quality: 1,
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
  });
  return (assets ?? []).map(({ uri, fileName }) => ({
    ...createReadableFile(systemModule, new File(uri), fileName),
    deleteCopy: () => deleteEntry(uri),
  }));
}

async function pickFiles(
  systemModule: SystemModule,
  options: DocumentPickerOptions,
): Promise<PickedFile[]> {
  // A cache copy would be a second copy on iOS, and would block the main thread on Android.
  const { assets } = await getDocumentAsync({ ...options, copyToCacheDirectory: false });
  return (assets ?? []).map(({ uri, name }) => ({
    ...createReadableFile(systemModule, new File(uri), name),
    async deleteCopy() {
      // On Android, `uri` identifies the user's original file.
      if (Platform.OS === 'ios') await deleteEntry(uri);
    },
  }));
}

export function createNativeFilePicker(systemModule: SystemModule): FilePicker {
  return {
    pickPhotos: () => pickPhotos(systemModule),
    pickDocuments: () =>
      pickFiles(systemModule, { type: ['application/pdf', 'image/*'], multiple: true }),
    async pickBackupFile() {
      const [file] = await pickFiles(systemModule, { type: '*/*', multiple: false });
      return file ?? null;
    },
    pickDirectory: () => pickDirectory(systemModule),
  };
}
