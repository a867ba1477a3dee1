import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { documentTypeSchema } from '../../core/documents/document';
import { listFolders, type Folder } from '../../core/library/folder-tree';
import { listTags } from '../../core/library/tags';
import type { SearchFilters } from '../../core/search/search-filters';
import { useVaultQuery } from '../../state/use-vault-query';
import { Chip } from '../../ui/chip';
import { spacing } from '../../ui/theme';
import { DateRangeFilter } from './date-range-filter';
import { OptionFilter } from './filter-chip';

interface FilterBarProps {
  readonly filters: SearchFilters;
  readonly onChange: (filters: SearchFilters) => void;
}

function getFolderPath(folders: readonly Folder[], folder: Folder): string {
  const parent = folders.find(({ id }) => id === folder.parentId);
  return parent === undefined ? folder.name : `${getFolderPath(folders, parent)} › ${folder.name}`;
}

export function FilterBar({ filters, onChange }: FilterBarProps): ReactNode {
  const { t } = useTranslation(['search', 'common']);
  const { data: folders = [] } = useVaultQuery(['folders'], ({ database }) =>
    listFolders(database),
  );
  const { data: tags = [] } = useVaultQuery(['tags'], ({ database }) => listTags(database));
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      <OptionFilter
        name={t('filters.folder')}
        clearLabel={t('filters.anyFolder')}
        options={[
          ...folders.map((folder) => ({ value: folder.id, label: getFolderPath(folders, folder) })),
          { value: null, label: t('common:unfiled') },
        ]}
        value={filters.folder?.id}
        onChange={(id) => onChange({ ...filters, folder: id === undefined ? undefined : { id } })}
      />
      <OptionFilter
        name={t('filters.tag')}
        clearLabel={t('filters.anyTag')}
        options={tags.map((tag) => ({ value: tag, label: tag }))}
        value={filters.tag}
        onChange={(tag) => onChange({ ...filters, tag })}
      />
      <OptionFilter
        name={t('filters.docType')}
        clearLabel={t('filters.anyType')}
        options={documentTypeSchema.options.map((docType) => ({
          value: docType,
          label: t(`common:documentTypes.${docType}`),
        }))}
        value={filters.docType}
        onChange={(docType) => onChange({ ...filters, docType })}
      />
      <Chip
        role="checkbox"
        aria-checked={filters.isStarred === true}
        variant={filters.isStarred ? 'selected' : 'outlined'}
        label={t('common:starred')}
        onPress={() => onChange({ ...filters, isStarred: filters.isStarred ? undefined : true })}
      />
      <DateRangeFilter
        value={filters.dateRange}
        onChange={(dateRange) => onChange({ ...filters, dateRange })}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, marginHorizontal: -spacing.lg },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
