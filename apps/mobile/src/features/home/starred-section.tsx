import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { BlobImage } from '../../components/blob-image';
import type { DocumentSummary } from '../../core/documents/document';
import { formatMonth } from '../../locales/format-date';
import { useToday } from '../../state/use-today';
import { SectionHeader } from '../../ui/section';
import { Text } from '../../ui/text';
import { radii, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { VirtualList } from '../../ui/virtual-list';

const THUMBNAIL_HEIGHT = 132;
const MIN_THUMBNAIL_WIDTH = 112;
/** Fits an ID card. */
const MAX_THUMBNAIL_WIDTH = 212;
const TILE_MARGIN = 5;

function StarredTile({ document }: { readonly document: DocumentSummary }): ReactNode {
  const { t } = useTranslation(['library', 'common']);
  const navigation = useNavigation();
  const today = useToday();
  const { id, title, expiryDate, pageCount, thumbnailHash, thumbnailAspectRatio } = document;
  // A landscape page widens its tile, so that a card is shown whole.
  const thumbnailWidth = Math.min(
    Math.max(Math.round(THUMBNAIL_HEIGHT * thumbnailAspectRatio), MIN_THUMBNAIL_WIDTH),
    MAX_THUMBNAIL_WIDTH,
  );
  const width = Math.max(thumbnailWidth, MIN_THUMBNAIL_WIDTH * useWindowDimensions().fontScale);
  const caption =
    expiryDate === null
      ? t('common:pageCount', { count: pageCount })
      : t(expiryDate < today ? 'row.expired' : 'row.expires', {
          date: formatMonth(expiryDate, 'short'),
        });
  return (
    <Touchable
      onPress={() => navigation.navigate('Document', { documentId: id })}
      style={[styles.tile, { width }]}
    >
      {thumbnailHash !== null && (
        <BlobImage
          kind="thumbnail"
          hash={thumbnailHash}
          style={[styles.thumbnail, { width: thumbnailWidth }]}
        />
      )}
      <Text variant="label" numberOfLines={1}>
        {title}
      </Text>
      <Text variant="secondary" color="secondary" numberOfLines={1}>
        {caption}
      </Text>
    </Touchable>
  );
}

interface StarredSectionProps {
  readonly documents: readonly DocumentSummary[];
  /** Adds a link to the full list. */
  readonly isTruncated: boolean;
}

export function StarredSection({ documents, isTruncated }: StarredSectionProps): ReactNode {
  const { t } = useTranslation(['library', 'common']);
  const navigation = useNavigation();
  const seeAllAction = { label: t('home.seeAll'), onPress: () => navigation.navigate('Starred') };
  return (
    <View>
      <SectionHeader title={t('common:starred')} action={isTruncated ? seeAllAction : undefined} />
      <View style={styles.fullWidth}>
        <VirtualList
          horizontal
          data={documents}
          keyExtractor={(document) => document.id}
          renderItem={({ item }) => <StarredTile document={item} />}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.listContent}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fullWidth: { marginHorizontal: -spacing.lg },
  listContent: { paddingHorizontal: spacing.lg - TILE_MARGIN },
  tile: { marginHorizontal: TILE_MARGIN },
  thumbnail: { height: THUMBNAIL_HEIGHT, marginBottom: 6, borderRadius: radii.tile },
});
