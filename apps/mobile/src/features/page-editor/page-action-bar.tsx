import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { deletePage, restorePage, rotatePage } from '../../core/scanning/draft-pages';
import { showSnackbar } from '../../state/snackbar-store';
import { useAsyncAction } from '../../state/use-async-action';
import { useVault } from '../../state/vault-context';
import { FloatingBar, FloatingBarItem } from '../../ui/floating-bar';

interface PageActionBarProps {
  readonly draftId: string;
  readonly pageId: string;
  readonly pageNumber: number;
}

export function PageActionBar({ draftId, pageId, pageNumber }: PageActionBarProps): ReactNode {
  const { t } = useTranslation(['scan', 'common']);
  const navigation = useNavigation();
  const vault = useVault();
  const rotateAction = useAsyncAction(() => rotatePage(vault, pageId));
  const deleteAction = useAsyncAction(async () => {
    await deletePage(vault, pageId);
    showSnackbar({
      message: t('editor.deleted', { pageNumber }),
      onUndo: () => restorePage(vault, draftId, pageId),
    });
  });

  return (
    <FloatingBar>
      <FloatingBarItem
        icon="crop-outline"
        label={t('editor.crop')}
        onPress={() => navigation.navigate('Crop', { pageId })}
      />
      <FloatingBarItem
        icon="refresh-outline"
        label={t('editor.rotate')}
        onPress={() => rotateAction.run()}
      />
      <FloatingBarItem
        icon="camera-outline"
        label={t('editor.retake')}
        onPress={() => navigation.navigate('Capture', { draftId, replacedPageId: pageId })}
      />
      <FloatingBarItem
        icon="trash-outline"
        label={t('common:delete')}
        color="danger"
        onPress={() => deleteAction.run()}
      />
    </FloatingBar>
  );
}
