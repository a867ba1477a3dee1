import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { readDocumentCounts } from '../../core/library/document-counts';
import { purgeTrashedDocuments } from '../../core/library/trash';
import { useAsyncAction } from '../../state/use-async-action';
import { useVaultQuery } from '../../state/use-vault-query';
import { useVault } from '../../state/vault-context';
import { Button } from '../../ui/button';
import { ConfirmationSheet } from '../../ui/confirmation-sheet';

/** Empty Trash, with its confirmation. Renders nothing while Trash is empty. */
export function PurgeTrashButton(): ReactNode {
  const { t } = useTranslation('library');
  const vault = useVault();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeSheet = (): void => setIsConfirming(false);
  const { data: counts } = useVaultQuery(['documentCounts'], ({ database }) =>
    readDocumentCounts(database),
  );
  const purgeAction = useAsyncAction(() => purgeTrashedDocuments(vault).finally(closeSheet));

  if (counts === undefined || counts.trashCount === 0) return null;
  return (
    <>
      <Button
        variant="destructiveOutlined"
        size="compact"
        label={t('trash.purgeAll')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationSheet
        isOpen={isConfirming}
        title={t('trash.purgeAllTitle')}
        message={t('trash.purgeAllMessage', { count: counts.trashCount })}
        confirmLabel={t('trash.purge')}
        isBusy={purgeAction.isPending}
        onConfirm={purgeAction.run}
        onClose={closeSheet}
      />
    </>
  );
}
