import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PurgeDocumentSheet } from '../../components/purge-document-sheet';
import type { Document } from '../../core/documents/document';
import { countDaysUntilPurge } from '../../core/library/trash';
import { joinLabels } from '../../locales/join-labels';
import { usePlatform } from '../../state/platform-context';
import { useDocumentActions } from '../../state/use-document-actions';
import { Banner } from '../../ui/banner';
import { FloatingBar, FloatingBarItem } from '../../ui/floating-bar';

export function TrashBanner({ deletedAt }: { readonly deletedAt: number }): ReactNode {
  const { t } = useTranslation(['document', 'library']);
  const count = countDaysUntilPurge(deletedAt, usePlatform().clock.getEpochMs());
  return (
    <Banner
      icon="trash-outline"
      message={joinLabels([t('inTrash'), t('library:trash.daysLeft', { count })])}
    />
  );
}

export function TrashActionBar({ document }: { readonly document: Document }): ReactNode {
  const { t } = useTranslation('library');
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { restoreAction } = useDocumentActions([document.id], () => navigation.goBack());
  return (
    <>
      <FloatingBar>
        <FloatingBarItem
          icon="arrow-undo-outline"
          label={t('trash.restore')}
          onPress={() => restoreAction.run()}
        />
        <FloatingBarItem
          icon="trash-outline"
          color="danger"
          label={t('trash.purge')}
          onPress={() => setIsConfirming(true)}
        />
      </FloatingBar>
      <PurgeDocumentSheet
        isOpen={isConfirming}
        document={document}
        onConfirm={() => navigation.goBack()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
