import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Folder } from '../../core/library/folder-tree';
import { ListCard } from '../../ui/card';
import type { IconName } from '../../ui/icon';
import { IconTile } from '../../ui/icon-tile';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { useHasLargeText } from '../../ui/use-has-large-text';

/** A link to a folder, Unfiled or Trash. */
export interface FolderLink extends Pick<Folder, 'id' | 'name' | 'documentCount'> {
  readonly subfolderCount?: number;
  /** Distinguishes Unfiled and Trash from the user's folders. */
  readonly builtInIcon?: IconName;
  readonly onPress: () => void;
}

/** Returns a link to each of `folders` whose parent is `parentId`. */
export function createFolderLinks(
  folders: readonly Folder[],
  parentId: string | null,
  openFolder: (folderId: string) => void,
): FolderLink[] {
  return folders
    .filter((folder) => folder.parentId === parentId)
    .map((folder) => ({ ...folder, onPress: () => openFolder(folder.id) }));
}

interface FolderLinksCardProps {
  readonly links: readonly FolderLink[];
  readonly isDisabled: boolean;
}

export function FolderLinksCard({ links, isDisabled }: FolderLinksCardProps): ReactNode {
  const { t } = useTranslation(['library', 'common']);
  const hasLargeText = useHasLargeText();
  return (
    <ListCard dividerInset="icon">
      {links.map(({ id, name, documentCount, subfolderCount = 0, builtInIcon, onPress }) => (
        <ListRow
          key={id}
          hasChevron={!hasLargeText}
          aria-label={`${name}, ${t('common:documentCount', { count: documentCount })}`}
          title={name}
          titleLineCount={2}
          subtitle={subfolderCount > 0 ? t('folders.count', { count: subfolderCount }) : undefined}
          leading={
            builtInIcon === undefined ? (
              <IconTile icon="folder-outline" />
            ) : (
              <IconTile icon={builtInIcon} fill="neutralFill" />
            )
          }
          trailing={<Text color="secondary">{t('folders.documentCount', { documentCount })}</Text>}
          disabled={isDisabled}
          onPress={onPress}
        />
      ))}
    </ListCard>
  );
}
