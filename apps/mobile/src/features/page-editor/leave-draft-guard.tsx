import {
  useIsFocused,
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { DiscardDraftSheet } from '../../components/discard-draft-sheet';
import { discardDraft, type DraftContent } from '../../core/scanning/drafts';
import { hideSnackbar } from '../../state/snackbar-store';
import { useVault } from '../../state/vault-context';

/** Asks what to do with a changed draft before the editor closes, and deletes an unchanged one. */
export function LeaveDraftGuard({ draft }: { readonly draft: DraftContent }): ReactNode {
  const navigation = useNavigation();
  const vault = useVault();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  // Details removes the unfocused editor after it has saved the draft.
  usePreventRemove(useIsFocused(), ({ data: { action } }) => {
    hideSnackbar();
    if (draft.hasChanges) {
      setBlockedAction(action);
      return;
    }
    navigation.dispatch(action);
    // An unchanged draft is never offered to the user, so it does no harm if this fails.
    discardDraft(vault, draft.id).catch(() => undefined);
  });

  return (
    <DiscardDraftSheet
      draft={draft}
      isOpen={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      onKeep={() => blockedAction !== null && navigation.dispatch(blockedAction)}
    />
  );
}
