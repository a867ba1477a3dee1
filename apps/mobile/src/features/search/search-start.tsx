import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QueryBoundary } from '../../components/query-boundary';
import type { DocumentType } from '../../core/documents/document';
import { listTags } from '../../core/library/tags';
import type { SearchFilters } from '../../core/search/search-filters';
import { listTypeCounts } from '../../core/search/type-counts';
import { useVaultQuery } from '../../state/use-vault-query';
import { ListCard } from '../../ui/card';
import { Chip } from '../../ui/chip';
import type { IconName } from '../../ui/icon';
import { IconTile } from '../../ui/icon-tile';
import { ListRow } from '../../ui/list-row';
import { LabeledGroup } from '../../ui/section';
import { StateCard } from '../../ui/state-card';
import { spacing } from '../../ui/theme';

const MAX_VISIBLE_TAG_COUNT = 12;

const TYPE_ICONS: Record<DocumentType, IconName> = {
  id: 'id-card-outline',
  passport: 'globe-outline',
  receipt: 'receipt-outline',
  insurance: 'umbrella-outline',
  contract: 'create-outline',
  warranty: 'ribbon-outline',
  medical: 'medkit-outline',
  travel: 'airplane-outline',
  other: 'document-outline',
};

/** What Search shows before anything is typed: the vault's types and tags as shortcuts to filters. */
export function SearchStart({
  onSelect,
}: {
  readonly onSelect: (filters: SearchFilters) => void;
}): ReactNode {
  const { t } = useTranslation(['search', 'common']);
  const query = useVaultQuery(['typeCounts'], ({ database }) => listTypeCounts(database));
  const { data: tags = [] } = useVaultQuery(['tags'], ({ database }) => listTags(database));
  if (query.data?.length === 0 && !query.isError) {
    return (
      <StateCard
        icon="search-outline"
        title={t('start.emptyTitle')}
        message={t('start.emptyMessage')}
      />
    );
  }
  return (
    <QueryBoundary query={query}>
      {(typeCounts) => (
        <View style={styles.groups}>
          <LabeledGroup label={t('start.types')}>
            <ListCard dividerInset="icon">
              {typeCounts.map(({ docType, documentCount }) => (
                <ListRow
                  key={docType}
                  leading={<IconTile icon={TYPE_ICONS[docType]} />}
                  title={t(`common:documentTypes.${docType}`)}
                  value={String(documentCount)}
                  hasChevron
                  onPress={() => onSelect({ docType })}
                />
              ))}
            </ListCard>
          </LabeledGroup>
          {tags.length > 0 && (
            <LabeledGroup label={t('start.tags')}>
              <View style={styles.tags}>
                {tags.slice(0, MAX_VISIBLE_TAG_COUNT).map((tag) => (
                  <Chip
                    key={tag}
                    leadingIcon="pricetag-outline"
                    label={tag}
                    onPress={() => onSelect({ tag })}
                  />
                ))}
              </View>
            </LabeledGroup>
          )}
        </View>
      )}
    </QueryBoundary>
  );
}

const styles = StyleSheet.create({
  groups: { gap: spacing.md },
  tags: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
