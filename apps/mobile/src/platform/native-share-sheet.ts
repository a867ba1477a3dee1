import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { SystemModule } from '../../modules/paperlatch-system';
import type { ShareSheet } from '../core/ports/share-sheet';
import { getTemporaryUri } from './file-uris';

export function createNativeShareSheet(systemModule: SystemModule): ShareSheet {
  return {
    async shareFile(temporaryPath, mimeType) {
      await shareAsync(getTemporaryUri(temporaryPath), { mimeType });
      // Android resolves when the chooser returns, which can be before the receiver reads the file.
      return { isFileReleased: Platform.OS === 'ios' };
    },
    async dismissSheet() {
      // Android's chooser is another app's activity, which this app cannot close.
      if (Platform.OS === 'ios') await systemModule.dismissShareSheet();
    },
  };
}
