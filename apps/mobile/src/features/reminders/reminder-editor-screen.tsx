import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DiscardChangesGuard } from '../../components/discard-changes-guard';
import { QueryBoundary } from '../../components/query-boundary';
import {
  reminderFieldsSchema,
  type Reminder,
  type ReminderFields,
} from '../../core/reminders/reminder';
import { readReminderEditorData } from '../../core/reminders/reminder-editor-data';
import { deleteReminder, saveReminder } from '../../core/reminders/reminder-repository';
import type { ScreenProps } from '../../state/routes/routes';
import { showSnackbar } from '../../state/snackbar-store';
import { useAsyncAction } from '../../state/use-async-action';
import { useFormDraft } from '../../state/use-form-draft';
import { useVaultQuery } from '../../state/use-vault-query';
import { useVault } from '../../state/vault-context';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { StateCard } from '../../ui/state-card';
import { ReminderForm } from './reminder-form';

export function ReminderEditorScreen({
  navigation,
  route,
}: ScreenProps<'ReminderEditor'>): ReactNode {
  const { t } = useTranslation(['reminders', 'common']);
  const vault = useVault();
  const { documentId, reminderId } = route.params;
  const [hasFailed, setHasFailed] = useState(false);
  const query = useVaultQuery(['reminderEditor', documentId, reminderId], () =>
    readReminderEditorData(vault, documentId, reminderId),
  );
  const draft = useFormDraft(`reminder/${documentId}/${reminderId ?? 'new'}`, reminderFieldsSchema);
  const fields = draft.values ?? query.data?.initialFields;
  const reminder = query.data?.reminder ?? null;

  const submitAction = useAsyncAction(
    async (writeChange: () => Promise<unknown>) => {
      await writeChange();
      await draft.deleteDraft();
      vault.ports.haptics.playFeedback('success');
      navigation.goBack();
    },
    () => setHasFailed(true),
  );

  function saveFields({ kind, targetDate, leadDays }: ReminderFields, isDone?: boolean): void {
    submitAction.run(() =>
      saveReminder(vault, { documentId, reminderId, kind, targetDate, leadDays, isDone }),
    );
  }

  function removeReminder(removedReminder: Reminder): void {
    submitAction.run(async () => {
      await deleteReminder(vault, removedReminder.id);
      showSnackbar({
        message: t('editor.removed'),
        onUndo: () => saveReminder(vault, { ...removedReminder, documentId }),
      });
    });
  }

  return (
    <>
      <Sheet
        isOpen={!query.isPending && !draft.query.isPending}
        title={t('editor.title')}
        isSwipeEnabled={draft.values === null}
        onClose={() => navigation.goBack()}
        action={
          fields && (
            <Button size="compact" label={t('common:save')} onPress={() => saveFields(fields)} />
          )
        }
      >
        {hasFailed && (
          <Banner tone="danger" icon="alert-circle-outline" message={t('editor.failed')} />
        )}
        <QueryBoundary query={query}>
          {(data) =>
            data === null ? (
              <StateCard icon="document-outline" title={t('editor.missing')} />
            ) : (
              <ReminderForm
                data={data}
                fields={fields ?? data.initialFields}
                onChange={draft.setValues}
              />
            )
          }
        </QueryBoundary>
        {reminder !== null && (
          <ListCard>
            <ListRow
              title={t(reminder.isDone ? 'editor.reopen' : 'editor.markDone')}
              titleVariant="button"
              onPress={() => saveFields(fields ?? reminder, !reminder.isDone)}
            />
            <ListRow
              title={t('editor.remove')}
              titleVariant="button"
              titleColor="danger"
              onPress={() => removeReminder(reminder)}
            />
          </ListCard>
        )}
      </Sheet>
      <DiscardChangesGuard
        hasChanges={draft.values !== null && !submitAction.isPending}
        onDiscard={draft.deleteDraft}
      />
    </>
  );
}
