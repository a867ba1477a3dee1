import { useTranslation } from 'react-i18next';

import { findDocument } from '../core/documents/document-repository';
import {
  moveDocuments,
  setDocumentsStarred,
  type UndoAction,
} from '../core/library/document-actions';
import { restoreDocuments, trashDocuments } from '../core/library/trash';
import { showSnackbar } from './snackbar-store';
import { useAsyncAction, type AsyncAction } from './use-async-action';
import { useVault } from './vault-context';

type ResultKey = 'moved' | 'starred' | 'unstarred' | 'trashed' | 'restored';

interface DocumentActions {
  readonly moveAction: AsyncAction<[folderId: string | null]>;
  readonly starAction: AsyncAction<[isStarred: boolean]>;
  readonly trashAction: AsyncAction<[]>;
  readonly restoreAction: AsyncAction<[]>;
}

/** Actions on `documentIds` that report their result in the snackbar and then call `onSuccess`. */
export function useDocumentActions(
  documentIds: readonly string[],
  onSuccess?: (resultKey: ResultKey) => void,
): DocumentActions {
  const { t } = useTranslation(['library', 'common']);
  const vault = useVault();

  async function reportResult(resultKey: ResultKey, onUndo?: UndoAction): Promise<void> {
    const firstDocument = await findDocument(vault.database, documentIds[0] ?? '');
    if (vault.lockSignal.aborted) return;
    const subject =
      documentIds.length === 1 && firstDocument !== null
        ? t('results.quotedTitle', { title: firstDocument.title })
        : t('common:documentCount', { count: documentIds.length });
    const folder = firstDocument?.folderName ?? t('common:unfiled');
    showSnackbar({ message: t(`results.${resultKey}`, { subject, folder }), onUndo });
    onSuccess?.(resultKey);
  }

  return {
    moveAction: useAsyncAction(async (folderId: string | null) =>
      reportResult('moved', await moveDocuments(vault, documentIds, folderId)),
    ),
    starAction: useAsyncAction(async (isStarred: boolean) =>
      reportResult(
        isStarred ? 'starred' : 'unstarred',
        await setDocumentsStarred(vault, documentIds, isStarred),
      ),
    ),
    trashAction: useAsyncAction(async () =>
      reportResult('trashed', await trashDocuments(vault, documentIds)),
    ),
    restoreAction: useAsyncAction(async () => {
      await restoreDocuments(vault, documentIds);
      await reportResult('restored');
    }),
  };
}
