import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DocumentSummary } from '../core/documents/document';
import { purgeDocument } from '../core/library/trash';
import { useAsyncAction } from '../state/use-async-action';
import { useVault } from '../state/vault-context';
import { ConfirmationSheet } from '../ui/confirmation-sheet';

interface PurgeDocumentSheetProps {
  readonly isOpen: boolean;
  readonly document: DocumentSummary;
  /** Called before the purge starts, so that a screen that shows the document can close first. */
  readonly onConfirm?: () => void;
  /** Also called after the purge succeeds or fails. */
  readonly onClose: () => void;
}

export function PurgeDocumentSheet({
  isOpen,
  document,
  onConfirm,
  onClose,
}: PurgeDocumentSheetProps): ReactNode {
  const { t } = useTranslation('library');
  const vault = useVault();
  const purgeAction = useAsyncAction(async () => {
    onConfirm?.();
    await purgeDocument(vault, document.id).finally(onClose);
  });
  return (
    <ConfirmationSheet
      isOpen={isOpen}
      title={t('trash.purgeTitle', { title: document.title })}
      message={t('trash.purgeMessage', { count: document.pageCount })}
      confirmLabel={t('trash.purge')}
      isBusy={purgeAction.isPending}
      onConfirm={purgeAction.run}
      onClose={onClose}
    />
  );
}
