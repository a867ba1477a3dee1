import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { saveDetails } from '../../core/details/save-details';
import type { PageOwner } from '../../core/documents/page';
import { addExpiryReminder } from '../../core/reminders/expiry-reminder';
import { hideSnackbar, showSnackbar } from '../../state/snackbar-store';
import { useAsyncAction, type AsyncAction } from '../../state/use-async-action';
import { useVault } from '../../state/vault-context';
import type { DetailsForm } from './use-details-form';

/** Saves `form` and leaves the screen. `isPending` stays `true` after a successful save. */
export function useSaveDetails(
  owner: PageOwner,
  form: DetailsForm,
  deleteFormDraft: () => Promise<void>,
): AsyncAction<[]> {
  const { t } = useTranslation('details');
  const navigation = useNavigation();
  const vault = useVault();
  const [savedDocumentId, setSavedDocumentId] = useState<string | null>(null);
  const isNewDocument = 'draftId' in owner;

  const saveAction = useAsyncAction(
    async () => {
      Keyboard.dismiss();
      const [invalidField] = form.invalidFields;
      if (invalidField !== undefined) {
        showSnackbar({ message: t('errors.invalidField', { field: t(`fields.${invalidField}`) }) });
        return;
      }
      hideSnackbar();
      const documentId = await saveDetails(vault, owner, form.details, form.suggestions);
      // The document is saved from here on, so no later failure may report otherwise.
      if (form.canAddReminder && form.values.isReminderRequested) {
        await addExpiryReminder(vault, documentId).catch(() =>
          showSnackbar({ message: t('errors.reminderFailed') }),
        );
      }
      await deleteFormDraft().catch(() => undefined);
      vault.ports.haptics.playFeedback('success');
      setSavedDocumentId(documentId);
    },
    () => showSnackbar({ message: t('errors.saveFailed') }),
  );

  // Navigating after the render ensures that the guard against discarding changes is already off.
  useEffect(() => {
    if (savedDocumentId === null) return;
    const documentRoute = { name: 'Document', params: { documentId: savedDocumentId } };
    navigation.dispatch((state) =>
      isNewDocument
        ? CommonActions.reset({
            ...state,
            index: 1,
            routes: [...state.routes.slice(0, 1), documentRoute],
          })
        : CommonActions.goBack(),
    );
  }, [savedDocumentId, isNewDocument, navigation]);

  return { run: saveAction.run, isPending: saveAction.isPending || savedDocumentId !== null };
}
