import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FolderPickerSheet } from '../../components/folder-picker-sheet';
import type { Document } from '../../core/documents/document';
import { startEditDraft } from '../../core/scanning/drafts';
import { useAsyncAction } from '../../state/use-async-action';
import { useDocumentActions } from '../../state/use-document-actions';
import { useVault } from '../../state/vault-context';
import { FloatingBar, FloatingBarItem } from '../../ui/floating-bar';
import { MenuSheet } from '../../ui/menu-sheet';

export function DocumentActionBar({ document }: { readonly document: Document }): ReactNode {
  const { t } = useTranslation(['document', 'library', 'common']);
  const navigation = useNavigation();
  const vault = useVault();
  const documentId = document.id;
  const [openSheet, setOpenSheet] = useState<'edit' | 'move' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const { moveAction, trashAction } = useDocumentActions([documentId], (resultKey) => {
    if (resultKey === 'trashed') navigation.goBack();
  });
  const editPagesAction = useAsyncAction(async () => {
    navigation.navigate('PageEditor', { draftId: await startEditDraft(vault, documentId) });
  });

  return (
    <>
      <FloatingBar>
        <FloatingBarItem
          icon="create-outline"
          label={t('edit')}
          onPress={() => setOpenSheet('edit')}
        />
        <FloatingBarItem
          icon="folder-open-outline"
          label={t('library:actions.move')}
          onPress={() => setOpenSheet('move')}
        />
        <FloatingBarItem
          icon="share-outline"
          label={t('library:actions.share')}
          onPress={() => navigation.navigate('Export', { documentIds: [documentId] })}
        />
        <FloatingBarItem
          icon="trash-outline"
          color="danger"
          label={t('common:delete')}
          onPress={() => trashAction.run()}
        />
      </FloatingBar>
      <MenuSheet
        isOpen={openSheet === 'edit'}
        title={t('edit')}
        items={[
          {
            icon: 'create-outline',
            label: t('editDetails'),
            description: t('editDetailsDescription'),
            onPress: () => navigation.navigate('Details', { documentId }),
          },
          {
            icon: 'documents-outline',
            label: t('editPages'),
            description: t('editPagesDescription'),
            onPress: editPagesAction.run,
          },
        ]}
        onClose={closeSheet}
      />
      <FolderPickerSheet
        isOpen={openSheet === 'move'}
        title={t('library:actions.moveTitle')}
        selectedFolderId={document.folderId}
        onSelect={(folderId) => {
          if (folderId !== document.folderId) moveAction.run(folderId);
        }}
        onClose={closeSheet}
      />
    </>
  );
}
