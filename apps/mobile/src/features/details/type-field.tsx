import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SuggestionChips } from '../../components/suggestion-chips';
import { documentTypeSchema } from '../../core/documents/document';
import { ListRow } from '../../ui/list-row';
import { OptionSheet } from '../../ui/option-sheet';
import { fieldStyles } from './field-styles';
import type { DetailsForm } from './use-details-form';

export function TypeField({ form }: { readonly form: DetailsForm }): ReactNode {
  const { t } = useTranslation(['details', 'common']);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        hasChevron
        title={t('fields.docType')}
        value={t(`common:documentTypes.${form.values.docType}`)}
        onPress={() => setIsSheetOpen(true)}
      />
      <SuggestionChips
        field="docType"
        suggestions={form.suggestions}
        onAccept={form.acceptSuggestions}
        style={fieldStyles.rowFooter}
      />
      <OptionSheet
        isOpen={isSheetOpen}
        title={t('fields.docType')}
        options={documentTypeSchema.options.map((value) => ({
          value,
          label: t(`common:documentTypes.${value}`),
        }))}
        value={form.values.docType}
        onSelect={(docType) => form.changeValues({ docType })}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
