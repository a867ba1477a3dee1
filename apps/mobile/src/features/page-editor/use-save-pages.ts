import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DraftContent } from '../../core/scanning/drafts';
import { renderDraft, type RenderProgress } from '../../core/scanning/render-draft';
import { commitEditDraft } from '../../core/scanning/save-draft';
import { CorruptBlobError } from '../../core/vault/vault-errors';
import { hideSnackbar, showSnackbar } from '../../state/snackbar-store';
import { useAsyncAction, type AsyncAction } from '../../state/use-async-action';
import { useVault } from '../../state/vault-context';

interface SavePagesAction extends AsyncAction<[]> {
  /** `null` unless pages are being rendered. */
  readonly progress: RenderProgress | null;
  readonly cancel: () => void;
}

/** Renders the draft's edits. A new scan then goes to Details, and an edit replaces its document's pages. */
export function useSavePages(draft: DraftContent): SavePagesAction {
  const { t } = useTranslation('scan');
  const navigation = useNavigation();
  const vault = useVault();
  const controllerRef = useRef<AbortController | null>(null);
  const [progress, setProgress] = useState<RenderProgress | null>(null);

  async function savePages(): Promise<void> {
    // Rendering purges the deleted pages, so their Undo must go first.
    hideSnackbar();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    await renderDraft(vault, draft.id, { signal, onProgress: setProgress }).finally(() =>
      setProgress(null),
    );
    if (signal.aborted || !navigation.isFocused()) return;
    if (draft.documentId === null) navigation.navigate('Details', { draftId: draft.id });
    else if (draft.hasChanges) await commitEditDraft(vault, draft.id);
    else navigation.goBack();
  }

  function reportFailure(error: unknown): void {
    const damagedHash = error instanceof CorruptBlobError ? error.hash : null;
    const damagedIndex = draft.pages.findIndex(({ blobs }) => blobs.source.hash === damagedHash);
    showSnackbar({
      message:
        damagedIndex === -1
          ? t('editor.saveFailed')
          : t('editor.damagedPage', { pageNumber: damagedIndex + 1 }),
    });
  }

  return {
    ...useAsyncAction(savePages, reportFailure),
    progress,
    cancel: () => controllerRef.current?.abort(),
  };
}
