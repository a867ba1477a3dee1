import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { listFolders } from '../core/library/folder-tree';
import { createFolder } from '../core/library/folders';
import { useVaultQuery } from '../state/use-vault-query';
import { useVault } from '../state/vault-context';
import { Button } from '../ui/button';
import { ListCard } from '../ui/card';
import { CheckRow } from '../ui/check-row';
import { IconTile } from '../ui/icon-tile';
import { Sheet } from '../ui/sheet';
import { spacing } from '../ui/theme';
import { FolderNameSheet } from './folder-name-sheet';
import { QueryBoundary } from './query-boundary';

/** Deeper folders share this indentation, so that their names still fit. */
const MAX_INDENTED_DEPTH = 4;

interface FolderOptionsProps {
  /** `null` is Unfiled, and `undefined` selects no row. */
  readonly selectedFolderId: string | null | undefined;
  readonly onSelect: (folderId: string | null) => void;
}

interface FolderPickerSheetProps extends FolderOptionsProps {
  readonly isOpen: boolean;
  readonly title: string;
  /** Also called after a selection. */
  readonly onClose: () => void;
}

function FolderOptions({ selectedFolderId, onSelect }: FolderOptionsProps): ReactNode {
  const { t } = useTranslation();
  const query = useVaultQuery(['folderOptions'], ({ database }) => listFolders(database));
  return (
    <QueryBoundary query={query}>
      {(folders) => (
        <ListCard dividerInset="icon">
          <CheckRow
            title={t('unfiled')}
            leading={<IconTile icon="file-tray-outline" fill="neutralFill" />}
            isChecked={selectedFolderId === null}
            onPress={() => onSelect(null)}
          />
          {folders.map(({ id, name, depth }) => (
            <CheckRow
              key={id}
              title={name}
              leading={
                <View style={{ marginLeft: Math.min(depth, MAX_INDENTED_DEPTH) * spacing.xl }}>
                  <IconTile icon="folder-outline" />
                </View>
              }
              isChecked={selectedFolderId === id}
              onPress={() => onSelect(id)}
            />
          ))}
        </ListCard>
      )}
    </QueryBoundary>
  );
}

/** Selects Unfiled, a folder of the tree, or a new top-level folder. */
export function FolderPickerSheet({
  isOpen,
  title,
  selectedFolderId,
  onSelect,
  onClose,
}: FolderPickerSheetProps): ReactNode {
  const { t } = useTranslation('library');
  const vault = useVault();
  const [isCreating, setIsCreating] = useState(false);

  function selectFolder(folderId: string | null): void {
    onSelect(folderId);
    onClose();
  }

  return (
    <>
      <Sheet isOpen={isOpen && !isCreating} title={title} onClose={onClose}>
        <FolderOptions selectedFolderId={selectedFolderId} onSelect={selectFolder} />
        <Button
          variant="outlined"
          icon="add"
          label={t('folders.create')}
          onPress={() => setIsCreating(true)}
        />
      </Sheet>
      <FolderNameSheet
        isOpen={isOpen && isCreating}
        onSubmit={async (name) => selectFolder(await createFolder(vault, name))}
        onClose={() => setIsCreating(false)}
      />
    </>
  );
}
