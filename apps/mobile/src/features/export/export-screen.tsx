import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DiscardChangesGuard } from '../../components/discard-changes-guard';
import { QueryBoundary } from '../../components/query-boundary';
import type { ScreenProps } from '../../state/routes/routes';
import { Sheet } from '../../ui/sheet';
import { StateCard } from '../../ui/state-card';
import { ExportAction } from './export-action';
import { ExportConfirmationSheet } from './export-confirmation-sheet';
import { ExportOptionFields } from './export-option-fields';
import { RedactionEditor } from './redaction-editor';
import { SelectAllButton, SelectionList } from './selection-list';
import { useExportForm, type ExportFormValues } from './use-export-form';
import { useExportJob } from './use-export-job';

/** The redaction editor is part of this route, so that its regions reach the export without a write. */
export function ExportScreen({ navigation, route }: ScreenProps<'Export'>): ReactNode {
  const { t } = useTranslation('export');
  const formState = useExportForm(route.key, route.params.documentIds);
  const job = useExportJob();
  const form = formState.data;
  const redactionPage = form?.selectedPages.find(({ id }) => id === form.values.redactionPageId);
  const hasDocuments = form !== undefined && form.documents.length > 0;
  const hasRegions = form !== undefined && form.regionCount > 0;
  const hasTypedName = form !== undefined && form.values.fileName !== '';
  const isShared = job.state.status === 'shared';
  const hasUnsharedInput = (hasRegions || hasTypedName) && !isShared;

  function changeValues(changes: Partial<ExportFormValues>): void {
    // A file in progress would no longer match the form.
    job.cancelExport();
    formState.updateValues(changes);
  }

  function closeSheet(): void {
    job.cancelExport();
    // The next Export route ignores a draft whose deletion failed.
    if (!hasUnsharedInput) formState.deleteDraft().catch(() => undefined);
    navigation.goBack();
  }

  // The share sheet does not report a cancellation, so redacted regions stay for another attempt.
  const handleShared = useEffectEvent(() => {
    if (!hasRegions) closeSheet();
  });
  useEffect(() => {
    if (isShared) handleShared();
  }, [isShared]);

  return (
    <>
      {form !== undefined && redactionPage !== undefined && (
        <RedactionEditor form={form} page={redactionPage} onChange={changeValues} />
      )}
      <Sheet
        isOpen={redactionPage === undefined}
        title={t('title')}
        action={form !== undefined && <SelectAllButton form={form} onChange={changeValues} />}
        footer={hasDocuments ? <ExportAction form={form} job={job} /> : undefined}
        isSwipeEnabled={!hasUnsharedInput}
        onClose={closeSheet}
      >
        <QueryBoundary query={formState}>
          {(loadedForm) =>
            loadedForm.documents.length === 0 ? (
              <StateCard
                icon="document-outline"
                title={t('empty.title')}
                message={t('empty.message')}
              />
            ) : (
              <>
                <SelectionList form={loadedForm} onChange={changeValues} />
                <ExportOptionFields form={loadedForm} onChange={changeValues} />
              </>
            )
          }
        </QueryBoundary>
      </Sheet>
      <ExportConfirmationSheet job={job} />
      <DiscardChangesGuard hasChanges={hasUnsharedInput} onDiscard={formState.deleteDraft} />
    </>
  );
}
