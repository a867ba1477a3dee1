import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FolderPickerSheet } from '../../components/folder-picker-sheet';
import { listFolders } from '../../core/library/folder-tree';
import { useVaultQuery } from '../../state/use-vault-query';
import { ListRow } from '../../ui/list-row';
import type { DetailsForm } from './use-details-form';

export function FolderField({ form }: { readonly form: DetailsForm }): ReactNode {
  const { t } = useTranslation(['details', 'common']);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { data: folders } = useVaultQuery(['folders'], ({ database }) => listFolders(database));
  const folder = folders?.find(({ id }) => id === form.values.folderId);
  return (
    <>
      <ListRow
        hasChevron
        title={t('fields.folderId')}
        value={folders && (folder?.name ?? t('common:unfiled'))}
        onPress={() => setIsSheetOpen(true)}
      />
      <FolderPickerSheet
        isOpen={isSheetOpen}
        title={t('fields.folderId')}
        selectedFolderId={form.values.folderId}
        onSelect={(folderId) => form.changeValues({ folderId })}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
