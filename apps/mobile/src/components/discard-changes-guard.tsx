import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../state/use-async-action';
import { ConfirmationSheet } from '../ui/confirmation-sheet';

interface DiscardChangesGuardProps {
  /** Pass `false` while saving, so that the save can navigate away. */
  readonly hasChanges: boolean;
  readonly onDiscard: () => Promise<void>;
}

/** Asks once before any navigation removes a screen that has unsaved changes. */
export function DiscardChangesGuard({
  hasChanges,
  onDiscard,
}: DiscardChangesGuardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const discardAction = useAsyncAction(async () => {
    try {
      await onDiscard();
    } finally {
      setBlockedAction(null);
      if (blockedAction !== null) navigation.dispatch(blockedAction);
    }
  });
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  return (
    <ConfirmationSheet
      isOpen={blockedAction !== null}
      title={t('discardChanges.title')}
      message={t('discardChanges.message')}
      confirmLabel={t('discardChanges.confirm')}
      cancelLabel={t('discardChanges.cancel')}
      onConfirm={discardAction.run}
      onClose={() => setBlockedAction(null)}
    />
  );
}
