import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FolderPickerSheet } from '../../components/folder-picker-sheet';
import { listDocumentIds, type DocumentScope } from '../../core/library/document-lists';
import type { SortOrder } from '../../core/library/sort-order';
import { useDocumentActions } from '../../state/use-document-actions';
import { useVaultQuery } from '../../state/use-vault-query';
import { FloatingBar, FloatingBarItem } from '../../ui/floating-bar';
import { useBackHandler } from '../../ui/use-back-handler';
import { PendingOverlay } from './pending-overlay';

interface SelectionBarProps {
  readonly scope: DocumentScope;
  readonly sortOrder: SortOrder;
  readonly selectedIds: ReadonlySet<string>;
  readonly onChange: (selectedIds: ReadonlySet<string>) => void;
  readonly onClose: () => void;
}

function useDocumentIds(
  scope: DocumentScope,
  sortOrder: SortOrder,
): ReadonlySet<string> | undefined {
  const query = useVaultQuery(
    ['documentIds', scope, sortOrder],
    async ({ database }) => new Set(await listDocumentIds(database, scope, sortOrder)),
  );
  return query.data;
}

/** The actions on the selected documents. It replaces the tab bar while it is mounted. */
export function SelectionBar({
  scope,
  sortOrder,
  selectedIds,
  onChange,
  onClose,
}: SelectionBarProps): ReactNode {
  const { t } = useTranslation(['library', 'common']);
  const navigation = useNavigation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const selectableIds = useDocumentIds(scope, sortOrder);
  const starredIds = useDocumentIds('starred', 'title');
  const documentIds = [...selectedIds];
  const { moveAction, starAction, trashAction } = useDocumentActions(documentIds, onClose);
  const isPending = moveAction.isPending || starAction.isPending || trashAction.isPending;
  const isEmpty = documentIds.length === 0;
  const isAllSelected = documentIds.length === selectableIds?.size;
  const isAllStarred = !isEmpty && documentIds.every((id) => starredIds?.has(id));

  useBackHandler(true, onClose);
  useLayoutEffect(() => {
    navigation.setOptions({ tabBarStyle: { display: 'none' } });
    return () => navigation.setOptions({ tabBarStyle: undefined });
  }, [navigation]);

  return (
    <>
      <FloatingBar>
        <FloatingBarItem
          icon={isAllSelected ? 'checkmark-circle' : 'checkmark-circle-outline'}
          label={t(isAllSelected ? 'selection.deselectAll' : 'selection.selectAll')}
          disabled={selectableIds === undefined}
          onPress={() => onChange(new Set(isAllSelected ? [] : selectableIds))}
        />
        <FloatingBarItem
          icon="folder-open-outline"
          label={t('actions.move')}
          disabled={isEmpty}
          onPress={() => setIsPickerOpen(true)}
        />
        <FloatingBarItem
          icon={isAllStarred ? 'star' : 'star-outline'}
          label={t(isAllStarred ? 'actions.unstar' : 'actions.star')}
          disabled={isEmpty}
          onPress={() => starAction.run(!isAllStarred)}
        />
        <FloatingBarItem
          icon="share-outline"
          label={t('actions.share')}
          disabled={isEmpty}
          onPress={() => navigation.navigate('Export', { documentIds })}
        />
        <FloatingBarItem
          icon="trash-outline"
          color="danger"
          label={t('common:delete')}
          disabled={isEmpty}
          onPress={() => trashAction.run()}
        />
        {isPending && (
          <PendingOverlay label={t('selection.pending', { count: documentIds.length })} />
        )}
      </FloatingBar>
      <FolderPickerSheet
        isOpen={isPickerOpen}
        title={t('actions.moveTitle')}
        selectedFolderId={typeof scope === 'object' ? scope.folderId : undefined}
        onSelect={moveAction.run}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
