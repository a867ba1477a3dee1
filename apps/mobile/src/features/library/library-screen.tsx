import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { LibrarySummary } from '../../core/library/library-summary';
import { StateCard } from '../../ui/state-card';
import { DocumentBrowser } from './document-browser';
import { createFolderLinks, type FolderLink } from './folder-links-card';
import { LibrarySummaryBoundary } from './library-summary-boundary';
import { NewFolderButton } from './new-folder-button';

export function LibraryScreen(): ReactNode {
  const { t } = useTranslation(['library', 'common']);
  const navigation = useNavigation();
  const openFolder = (folderId: string | null): void => navigation.navigate('Folder', { folderId });

  function getFolderLinks({ folders, unfiledCount, trashCount }: LibrarySummary): FolderLink[] {
    return [
      ...createFolderLinks(folders, null, openFolder),
      {
        id: 'unfiled',
        name: t('common:unfiled'),
        documentCount: unfiledCount,
        builtInIcon: 'file-tray-outline',
        onPress: () => openFolder(null),
      },
      {
        id: 'trash',
        name: t('trash.title'),
        documentCount: trashCount,
        builtInIcon: 'trash-outline',
        onPress: () => navigation.navigate('Trash'),
      },
    ];
  }

  return (
    <LibrarySummaryBoundary isTopLevel>
      {(summary) => (
        <DocumentBrowser
          scope="all"
          sortOrder={summary.sortOrder}
          title={t('common:tabs.Library')}
          subtitle={t('common:documentCount', { count: summary.documentCount })}
          createButton={<NewFolderButton parentId={null} />}
          folderLinks={getFolderLinks(summary)}
          emptyState={
            <StateCard
              icon="documents-outline"
              title={t('empty.libraryTitle')}
              message={t('empty.libraryMessage')}
            />
          }
        />
      )}
    </LibrarySummaryBoundary>
  );
}
