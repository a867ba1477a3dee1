import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  ExportStorageError,
  NoReadablePagesError,
  PdfTooLargeError,
} from '../../core/export/export-errors';
import { formatByteCount } from '../../locales/format-byte-count';
import { i18n } from '../../locales/i18n';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import { TextButton } from '../../ui/text-button';
import { spacing } from '../../ui/theme';
import type { ExportForm } from './use-export-form';
import type { ExportJob } from './use-export-job';

function getErrorMessage(error: unknown): string {
  if (error instanceof ExportStorageError) {
    return i18n.t('export:errors.storage', { size: formatByteCount(error.missingByteCount) });
  }
  if (error instanceof PdfTooLargeError) {
    return i18n.t('export:errors.pdfTooLarge', { size: formatByteCount(error.maxByteCount) });
  }
  if (error instanceof NoReadablePagesError) return i18n.t('export:errors.noReadablePages');
  return i18n.t('export:errors.unknown');
}

function getButtonLabel({ documents, request, selectedPages }: ExportForm): string {
  if (selectedPages.length === 0) return i18n.t('export:share.none');
  return documents.length === 1
    ? i18n.t('export:share.pages', { count: selectedPages.length })
    : i18n.t('export:share.documents', { count: request.documents.length });
}

interface ExportActionProps {
  readonly form: ExportForm;
  readonly job: ExportJob;
}

/** The Share button with the last error, or the progress of the running job. */
export function ExportAction({ form, job }: ExportActionProps): ReactNode {
  const { t } = useTranslation(['export', 'common']);
  const { state } = job;
  const pageCount = form.selectedPages.length;

  if (state.status === 'preparing') {
    const pageNumber = Math.min(state.completedPageCount + 1, pageCount);
    return (
      <Card style={styles.progressCard}>
        <View style={styles.progress}>
          <Text variant="label">
            {t('progress.status', { number: pageNumber, total: pageCount })}
          </Text>
          <ProgressBar
            label={t('progress.label')}
            fraction={state.completedPageCount / pageCount}
          />
        </View>
        <TextButton label={t('common:cancel')} onPress={job.cancelExport} />
      </Card>
    );
  }
  return (
    <>
      {state.status === 'failed' && (
        <Banner icon="alert-circle-outline" tone="danger" message={getErrorMessage(state.error)} />
      )}
      <Button
        icon="share-outline"
        label={getButtonLabel(form)}
        isDisabled={pageCount === 0}
        isBusy={job.isBusy}
        onPress={() => job.startExport(form.request)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // As high as the button that it replaces, so that the sheet does not move.
  progressCard: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    minHeight: 54,
    paddingVertical: 0,
  },
  progress: { flex: 1, gap: 6, paddingVertical: spacing.sm },
});
