import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { BlobImage } from '../../components/blob-image';
import type { Page } from '../../core/documents/page';
import type { StackRoutes } from '../../state/routes/routes';
import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { spacing } from '../../ui/theme';

/** Screen widths in points, divided by the font scale. */
const MIN_WIDTH_FOR_THUMBNAIL = 370;
const MIN_WIDTH_FOR_DONE_LABEL = 240;

interface ShutterRowProps {
  readonly shutter: ReactNode;
  readonly lastPage: Page | undefined;
  readonly isCapturing: boolean;
  readonly onImport: (source: StackRoutes['Import']['source']) => void;
  readonly onDone: () => void;
}

/** The shutter, between the import buttons and Done. */
export function ShutterRow({
  shutter,
  lastPage,
  isCapturing,
  onImport,
  onDone,
}: ShutterRowProps): ReactNode {
  const { t } = useTranslation(['capture', 'common']);
  const scaledWidth = useSafeAreaFrame().width / useWindowDimensions().fontScale;
  const doneProps = {
    label: t('common:done'),
    isDisabled: lastPage === undefined || isCapturing,
    onPress: onDone,
  };
  return (
    <View style={styles.row}>
      <View style={styles.side}>
        <IconButton
          icon="images-outline"
          label={t('importPhotos')}
          isDisabled={isCapturing}
          onPress={() => onImport('photos')}
        />
        <IconButton
          icon="document-outline"
          label={t('importFiles')}
          isDisabled={isCapturing}
          onPress={() => onImport('files')}
        />
      </View>
      {shutter}
      <View style={[styles.side, styles.trailing]}>
        {lastPage !== undefined && scaledWidth >= MIN_WIDTH_FOR_THUMBNAIL && (
          <BlobImage
            kind="thumbnail"
            hash={lastPage.blobs.thumbnail.hash}
            style={styles.thumbnail}
          />
        )}
        {scaledWidth >= MIN_WIDTH_FOR_DONE_LABEL ? (
          <Button {...doneProps} size="compact" />
        ) : (
          <IconButton {...doneProps} icon="checkmark" />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', alignSelf: 'stretch' },
  side: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  trailing: { justifyContent: 'flex-end' },
  thumbnail: { width: 34, height: 44 },
});
