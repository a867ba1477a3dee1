import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FolderNameSheet } from '../../components/folder-name-sheet';
import { createFolder } from '../../core/library/folders';
import { useVault } from '../../state/vault-context';
import { IconButton } from '../../ui/icon-button';

export function NewFolderButton({ parentId }: { readonly parentId: string | null }): ReactNode {
  const { t } = useTranslation('library');
  const vault = useVault();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <IconButton icon="add" label={t('folders.create')} onPress={() => setIsSheetOpen(true)} />
      <FolderNameSheet
        isOpen={isSheetOpen}
        onSubmit={(name) => createFolder(vault, name, parentId)}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
