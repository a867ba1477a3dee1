import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Document } from '../../core/documents/document';
import { setDocumentsStarred } from '../../core/library/document-actions';
import { useAsyncAction } from '../../state/use-async-action';
import { useVault } from '../../state/vault-context';
import { IconButton } from '../../ui/icon-button';
import { MenuSheet } from '../../ui/menu-sheet';

interface DocumentHeaderActionsProps {
  readonly document: Document;
  readonly onOpenViewer: () => void;
}

export function DocumentHeaderActions({
  document,
  onOpenViewer,
}: DocumentHeaderActionsProps): ReactNode {
  const { t } = useTranslation(['document', 'library', 'common']);
  const navigation = useNavigation();
  const vault = useVault();
  const { id: documentId, isStarred, folderId, folderName } = document;
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const starAction = useAsyncAction(async () => {
    await setDocumentsStarred(vault, [documentId], !isStarred);
    vault.ports.haptics.playFeedback('selection');
  });

  return (
    <>
      <IconButton
        icon={isStarred ? 'star' : 'star-outline'}
        label={t(isStarred ? 'library:actions.unstar' : 'library:actions.star')}
        onPress={starAction.run}
      />
      <IconButton
        icon="ellipsis-horizontal"
        label={t('more')}
        onPress={() => setIsMenuOpen(true)}
      />
      <MenuSheet
        isOpen={isMenuOpen}
        title={document.title}
        items={[
          { icon: 'expand-outline', label: t('viewFullScreen'), onPress: onOpenViewer },
          {
            icon: 'notifications-outline',
            label: t('addReminder'),
            onPress: () => navigation.navigate('ReminderEditor', { documentId }),
          },
          {
            icon: 'folder-outline',
            label: t('openFolder', { folder: folderName ?? t('common:unfiled') }),
            onPress: () => navigation.navigate('Folder', { folderId }),
          },
        ]}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
}
