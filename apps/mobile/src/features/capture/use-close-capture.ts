import { useNavigation, useNavigationState } from '@react-navigation/native';
import { useState } from 'react';

import { discardDraft } from '../../core/scanning/drafts';
import { useAsyncAction } from '../../state/use-async-action';
import { useVault } from '../../state/vault-context';
import { useBackHandler } from '../../ui/use-back-handler';

interface CloseCapture {
  readonly isConfirming: boolean;
  readonly requestClose: () => void;
  readonly confirmDiscard: () => void;
  readonly cancelDiscard: () => void;
}

/** Closing returns to the page editor if that opened the camera. Otherwise it discards the scan, after asking. */
export function useCloseCapture(draftId: string | undefined, hasPages: boolean): CloseCapture {
  const vault = useVault();
  const navigation = useNavigation();
  const isEditorOpen = useNavigationState(({ routes }) =>
    routes.some(({ name }) => name === 'PageEditor'),
  );
  const [isConfirming, setIsConfirming] = useState(false);
  const discardAction = useAsyncAction(async () => {
    if (draftId !== undefined) await discardDraft(vault, draftId);
    navigation.goBack();
  });

  function requestClose(): void {
    if (isEditorOpen) navigation.goBack();
    else if (hasPages) setIsConfirming(true);
    else discardAction.run();
  }

  useBackHandler(!isConfirming, requestClose);
  return {
    isConfirming,
    requestClose,
    confirmDiscard: discardAction.run,
    cancelDiscard: () => setIsConfirming(false),
  };
}
