import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { discardDraft, type DraftContent } from '../core/scanning/drafts';
import { useAsyncAction } from '../state/use-async-action';
import { useVault } from '../state/vault-context';
import { Button } from '../ui/button';
import { ConfirmationSheet } from '../ui/confirmation-sheet';
import { spacing } from '../ui/theme';

interface DiscardDraftSheetProps {
  readonly draft: DraftContent;
  readonly isOpen: boolean;
  readonly onClose: () => void;
  /** Adds a button that keeps the draft. */
  readonly onKeep?: () => void;
}

/** Asks before it discards `draft`. The caller unmounts it when the draft no longer exists. */
export function DiscardDraftSheet({
  draft,
  isOpen,
  onClose,
  onKeep,
}: DiscardDraftSheetProps): ReactNode {
  const { t } = useTranslation('scan');
  const vault = useVault();
  const discardAction = useAsyncAction(() => discardDraft(vault, draft.id));
  const canKeep = onKeep !== undefined;
  const keyPrefix = draft.documentId === null ? 'discardScan' : 'discardEdit';

  return (
    <ConfirmationSheet
      isOpen={isOpen}
      title={t(canKeep ? `${keyPrefix}.leaveTitle` : `${keyPrefix}.title`)}
      message={t(canKeep ? `${keyPrefix}.leaveMessage` : `${keyPrefix}.message`, {
        count: draft.pages.length,
        title: draft.title,
      })}
      confirmLabel={t(`${keyPrefix}.confirm`)}
      isBusy={discardAction.isPending}
      onConfirm={discardAction.run}
      onClose={onClose}
    >
      {canKeep && <Button label={t('keepForLater')} onPress={onKeep} style={styles.keepButton} />}
    </ConfirmationSheet>
  );
}

const styles = StyleSheet.create({
  keepButton: { marginHorizontal: spacing.xs, marginTop: spacing.xs, marginBottom: -spacing.xs },
});
