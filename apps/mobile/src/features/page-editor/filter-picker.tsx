import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { pageFilterSchema, type PageFilter } from '../../core/documents/page';
import { editPages, type DraftPage } from '../../core/scanning/draft-pages';
import { useAsyncAction } from '../../state/use-async-action';
import { useVault } from '../../state/vault-context';
import { Text } from '../../ui/text';
import { TextButton } from '../../ui/text-button';
import { sizes, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { PreviewTile } from './preview-tile';
import { useFilterPreview } from './use-page-preview';

const TILE_SIZE = { width: 62, height: 50 };

interface FilterOptionProps {
  readonly page: DraftPage;
  readonly filter: PageFilter;
  readonly onPress: () => void;
}

function FilterOption({ page, filter, onPress }: FilterOptionProps): ReactNode {
  const { t } = useTranslation('scan');
  const isSelected = filter === page.edits.filter;
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress} style={styles.option}>
      <PreviewTile
        preview={useFilterPreview(page, filter)}
        size={TILE_SIZE}
        contentFit="cover"
        isSelected={isSelected}
      />
      <Text variant={isSelected ? 'label' : 'secondary'}>{t(`editor.filters.${filter}`)}</Text>
    </Touchable>
  );
}

interface FilterPickerProps {
  readonly page: DraftPage;
  readonly pages: readonly DraftPage[];
}

export function FilterPicker({ page, pages }: FilterPickerProps): ReactNode {
  const { t } = useTranslation('scan');
  const vault = useVault();
  const selectedFilter = page.edits.filter;
  const isAppliedToAll = pages.every(({ edits }) => edits.filter === selectedFilter);
  const filterAction = useAsyncAction((editedPages: readonly DraftPage[], filter: PageFilter) => {
    vault.ports.haptics.playFeedback('selection');
    const pageIds = editedPages.map(({ id }) => id);
    return editPages(vault, pageIds, { filter });
  });

  return (
    <View style={pages.length === 1 && styles.singlePagePicker}>
      <View role="radiogroup" aria-label={t('editor.filter')} style={styles.options}>
        {pageFilterSchema.options.map((filter) => (
          <FilterOption
            key={filter}
            page={page}
            filter={filter}
            onPress={() => filterAction.run([page], filter)}
          />
        ))}
      </View>
      {pages.length > 1 && (
        <View aria-live="polite" style={styles.scope}>
          {isAppliedToAll ? (
            <Text variant="secondary" color="secondary">
              {t('editor.appliedToAll', { filter: t(`editor.filters.${selectedFilter}`) })}
            </Text>
          ) : (
            <TextButton
              label={t('editor.applyToAll')}
              onPress={() => filterAction.run(pages, selectedFilter)}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  singlePagePicker: { paddingBottom: spacing.md },
  options: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 312,
  },
  option: { flexGrow: 1, alignItems: 'center', gap: 2 },
  scope: { minHeight: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
});
