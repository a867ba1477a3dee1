import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FolderNameSheet } from '../../components/folder-name-sheet';
import type { Folder } from '../../core/library/folder-tree';
import { deleteFolder, renameFolder } from '../../core/library/folders';
import { showSnackbar } from '../../state/snackbar-store';
import { useAsyncAction } from '../../state/use-async-action';
import { useVault } from '../../state/vault-context';
import { ConfirmationSheet } from '../../ui/confirmation-sheet';
import { IconButton } from '../../ui/icon-button';
import { MenuSheet } from '../../ui/menu-sheet';

/** Renames or deletes the folder of the current screen. */
export function FolderMenuButton({ folder }: { readonly folder: Folder }): ReactNode {
  const { t } = useTranslation('library');
  const navigation = useNavigation();
  const vault = useVault();
  const { id, name, documentCount, descendantCount } = folder;
  const [openSheet, setOpenSheet] = useState<'menu' | 'rename' | 'delete' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const deleteAction = useAsyncAction(async () => {
    await deleteFolder(vault, id).finally(closeSheet);
    if (vault.lockSignal.aborted) return;
    showSnackbar({ message: t('folders.deleted', { name }) });
    navigation.goBack();
  });

  const hasDocuments = documentCount > 0;
  const deleteSentences = [
    ...(descendantCount > 0 ? [t('folders.deleteSubfolders', { count: descendantCount })] : []),
    hasDocuments
      ? t('folders.deleteDocuments', { count: documentCount })
      : t('folders.deleteEmpty'),
  ];

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('folders.options')}
        onPress={() => setOpenSheet('menu')}
      />
      <MenuSheet
        isOpen={openSheet === 'menu'}
        title={name}
        items={[
          {
            icon: 'create-outline',
            label: t('folders.rename'),
            onPress: () => setOpenSheet('rename'),
          },
          {
            icon: 'trash-outline',
            color: 'danger',
            label: t('folders.delete'),
            onPress: () => setOpenSheet('delete'),
          },
        ]}
        onClose={closeSheet}
      />
      <FolderNameSheet
        isOpen={openSheet === 'rename'}
        currentName={name}
        onSubmit={(newName) => renameFolder(vault, id, newName)}
        onClose={closeSheet}
      />
      <ConfirmationSheet
        isOpen={openSheet === 'delete'}
        title={t('folders.deleteTitle', { name })}
        message={deleteSentences.join(' ')}
        confirmLabel={t(hasDocuments ? 'folders.confirmMoveAndDelete' : 'folders.delete')}
        isBusy={deleteAction.isPending}
        onConfirm={deleteAction.run}
        onClose={closeSheet}
      />
    </>
  );
}
