import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RouteBackButton } from '../../components/route-back-button';
import type { LibrarySummary } from '../../core/library/library-summary';
import { joinLabels } from '../../locales/join-labels';
import type { ScreenProps } from '../../state/routes/routes';
import { NavigationBar } from '../../ui/navigation-bar';
import { Screen, ScrollContent } from '../../ui/screen';
import { StateCard } from '../../ui/state-card';
import { DocumentBrowser } from './document-browser';
import { createFolderLinks } from './folder-links-card';
import { FolderMenuButton } from './folder-menu-button';
import { LibrarySummaryBoundary } from './library-summary-boundary';
import { NewFolderButton } from './new-folder-button';

export function FolderScreen({ navigation, route }: ScreenProps<'Folder'>): ReactNode {
  const { t } = useTranslation(['library', 'common']);
  const { folderId } = route.params;

  function openSubfolder(subfolderId: string): void {
    // The second press of a double tap finds this screen unfocused.
    if (navigation.isFocused()) navigation.push('Folder', { folderId: subfolderId });
  }

  function renderUnfiled({ sortOrder, unfiledCount }: LibrarySummary): ReactNode {
    return (
      <DocumentBrowser
        scope={{ folderId: null }}
        sortOrder={sortOrder}
        title={t('common:unfiled')}
        subtitle={t('common:documentCount', { count: unfiledCount })}
        emptyState={
          <StateCard
            icon="file-tray-outline"
            title={t('empty.unfiledTitle')}
            message={t('empty.unfiledMessage')}
          />
        }
      />
    );
  }

  function renderFolder({ sortOrder, folders }: LibrarySummary): ReactNode {
    const folder = folders.find(({ id }) => id === folderId);
    if (folder === undefined) {
      return (
        <Screen header={<NavigationBar leading={<RouteBackButton />} />}>
          <ScrollContent>
            <StateCard icon="folder-outline" title={t('folders.missing')} />
          </ScrollContent>
        </Screen>
      );
    }
    const parent = folders.find(({ id }) => id === folder.parentId);
    return (
      <DocumentBrowser
        scope={{ folderId }}
        sortOrder={sortOrder}
        title={folder.name}
        subtitle={joinLabels([
          t('common:documentCount', { count: folder.documentCount }),
          parent && t('folders.parent', { name: parent.name }),
        ])}
        createButton={<NewFolderButton parentId={folderId} />}
        menuButton={<FolderMenuButton folder={folder} />}
        folderLinks={createFolderLinks(folders, folderId, openSubfolder)}
        emptyState={
          <StateCard
            icon="folder-open-outline"
            title={t('empty.folderTitle')}
            message={t('empty.folderMessage')}
          />
        }
      />
    );
  }

  return (
    <LibrarySummaryBoundary>
      {folderId === null ? renderUnfiled : renderFolder}
    </LibrarySummaryBoundary>
  );
}
