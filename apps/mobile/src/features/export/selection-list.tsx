import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ExportDocument } from '../../core/export/export-documents';
import { getRedactedRegions } from '../../core/export/export-options';
import { i18n } from '../../locales/i18n';
import { usePlatform } from '../../state/platform-context';
import { TextButton } from '../../ui/text-button';
import { spacing } from '../../ui/theme';
import { VirtualList } from '../../ui/virtual-list';
import { SelectionTile, useTileHeight, type SelectionItem } from './selection-tile';
import type { ExportFormProps } from './use-export-form';

/** Returns the pages of one document, or else the documents. */
function listItems(documents: readonly ExportDocument[]): SelectionItem[] {
  return documents.flatMap(({ id, title, pages }) =>
    documents.length === 1
      ? pages.map((page) => ({
          id: page.id,
          page,
          label: i18n.t('export:page', { number: page.index + 1 }),
          caption: String(page.index + 1),
        }))
      : pages.slice(0, 1).map((page) => ({ id, page, label: title, caption: title })),
  );
}

export function SelectAllButton({ form, onChange }: ExportFormProps): ReactNode {
  const { t } = useTranslation('export');
  const { documents, values } = form;
  const itemCount = useMemo(() => listItems(documents).length, [documents]);
  if (itemCount < 2) return null;
  return values.selectedIds === null || values.selectedIds.length === itemCount ? (
    <TextButton label={t('selectNone')} onPress={() => onChange({ selectedIds: [] })} />
  ) : (
    <TextButton label={t('selectAll')} onPress={() => onChange({ selectedIds: null })} />
  );
}

/** A horizontal list of thumbnails that selects what to export. */
export function SelectionList({ form, onChange }: ExportFormProps): ReactNode {
  const { haptics } = usePlatform();
  const { documents, values } = form;
  const items = useMemo(() => listItems(documents), [documents]);
  const selectedIds = useMemo(
    () => new Set(values.selectedIds ?? items.map(({ id }) => id)),
    [values.selectedIds, items],
  );

  function toggleItem(id: string): void {
    const nextIds = new Set(selectedIds);
    if (nextIds.has(id)) nextIds.delete(id);
    else nextIds.add(id);
    haptics.playFeedback('selection');
    onChange({ selectedIds: [...nextIds] });
  }

  return (
    <View style={[styles.list, { height: useTileHeight() }]}>
      <VirtualList
        horizontal
        data={items}
        extraData={values}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
        renderItem={({ item }) => (
          <SelectionTile
            item={item}
            regions={getRedactedRegions(values, item.page)}
            isSelected={selectedIds.has(item.id)}
            onPress={() => toggleItem(item.id)}
          />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.lg },
  content: { paddingHorizontal: spacing.md },
});
