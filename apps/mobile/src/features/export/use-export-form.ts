import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { z } from 'zod';

import {
  applySelection,
  listExportDocuments,
  listExportPages,
  type ExportDocument,
  type ExportPage,
} from '../../core/export/export-documents';
import {
  createDefaultOptions,
  exportOptionsSchema,
  getRedactedRegions,
} from '../../core/export/export-options';
import type { ExportRequest } from '../../core/export/export-plan';
import { sanitizeBaseName } from '../../core/export/file-names';
import { i18n } from '../../locales/i18n';
import { useFormDraft } from '../../state/use-form-draft';
import { useVault } from '../../state/vault-context';

const NO_DOCUMENTS: readonly ExportDocument[] = [];

const formValuesSchema = exportOptionsSchema.extend({
  /** The key survives a lock. A draft with another key is left over from a killed process. */
  routeKey: z.string(),
  /** Page ids for one document, and document ids for several. `null` selects everything. */
  selectedIds: z.array(z.string()).nullable(),
  /** `null` selects the default for the selected documents. */
  usesCardLayout: z.boolean().nullable(),
  /** What the user typed. An empty string selects the default name. */
  fileName: z.string(),
  /** The page that is open in the redaction editor. */
  redactionPageId: z.string().nullable(),
});

export type ExportFormValues = z.infer<typeof formValuesSchema>;

export interface ExportForm {
  readonly values: ExportFormValues;
  /** Every document of the route, selected or not. */
  readonly documents: readonly ExportDocument[];
  readonly request: ExportRequest;
  readonly selectedPages: readonly ExportPage[];
  /** The number of redacted regions on `selectedPages`. */
  readonly regionCount: number;
}

export interface ExportFormProps {
  readonly form: ExportForm;
  readonly onChange: (changes: Partial<ExportFormValues>) => void;
}

interface ExportFormState extends Pick<UseQueryResult, 'isError'> {
  /** `undefined` until the documents and the draft are read. */
  readonly data: ExportForm | undefined;
  readonly refetch: () => Promise<unknown>;
  readonly updateValues: ExportFormProps['onChange'];
  readonly deleteDraft: () => Promise<void>;
}

function getDefaultBaseName(documents: readonly ExportDocument[]): string {
  const genericName = i18n.t('export:fileName.default', { count: documents.length });
  const onlyDocument = documents.length === 1 ? documents[0] : undefined;
  return sanitizeBaseName(onlyDocument?.title ?? '', genericName);
}

/** Holds the choices of one Export route, in a draft that survives a lock. */
export function useExportForm(routeKey: string, documentIds: readonly string[]): ExportFormState {
  const { database, ports } = useVault();
  const draft = useFormDraft('export', formValuesSchema);
  // Not a vault query: the export must contain the pages that the user saw, whatever is committed later.
  const documentsQuery = useQuery({
    queryKey: ['exportDocuments', routeKey],
    queryFn: () => listExportDocuments(database, documentIds),
  });
  const documents = documentsQuery.data ?? NO_DOCUMENTS;

  const draftValues = draft.values?.routeKey === routeKey ? draft.values : null;
  const selectedIds = draftValues?.selectedIds ?? null;
  const selectedDocuments = useMemo(
    () => applySelection(documents, selectedIds),
    [documents, selectedIds],
  );
  const selectedPages = useMemo(() => listExportPages(selectedDocuments), [selectedDocuments]);

  const defaultOptions = createDefaultOptions(selectedDocuments, ports.region);
  const values: ExportFormValues = draftValues ?? {
    ...defaultOptions,
    routeKey,
    selectedIds,
    usesCardLayout: null,
    fileName: '',
    redactionPageId: null,
  };
  const usesCardLayout = values.usesCardLayout ?? defaultOptions.usesCardLayout;
  const defaultName = getDefaultBaseName(
    selectedDocuments.length > 0 ? selectedDocuments : documents,
  );
  const form: ExportForm = {
    values,
    documents,
    selectedPages,
    request: {
      documents: selectedDocuments,
      options: { ...values, usesCardLayout },
      baseName: sanitizeBaseName(values.fileName, defaultName),
    },
    regionCount: selectedPages.reduce(
      (count, page) => count + getRedactedRegions(values, page).length,
      0,
    ),
  };

  return {
    data: documentsQuery.isSuccess && draft.query.isSuccess ? form : undefined,
    isError: documentsQuery.isError || draft.query.isError,
    refetch: () => Promise.all([documentsQuery.refetch(), draft.query.refetch()]),
    updateValues: (changes) => draft.setValues({ ...values, ...changes }),
    deleteDraft: draft.deleteDraft,
  };
}
