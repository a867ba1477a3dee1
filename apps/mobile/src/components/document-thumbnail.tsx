import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../ui/icon';
import { BlobImage } from './blob-image';

/** The thumbnail at the start of a document's row. */
export function DocumentThumbnail({ hash }: { readonly hash: string | null }): ReactNode {
  if (hash !== null) return <BlobImage kind="thumbnail" hash={hash} style={styles.thumbnail} />;
  return (
    <View style={styles.thumbnail}>
      <Icon name="document-outline" size={28} color="secondary" />
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 40, height: 50, alignItems: 'center', justifyContent: 'center' },
});
