import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DateRow } from '../../components/date-row';
import { SuggestionChips } from '../../components/suggestion-chips';
import { FieldError } from '../../ui/field-error';
import { fieldStyles } from './field-styles';
import type { DetailsForm } from './use-details-form';

interface DateFieldProps {
  readonly form: DetailsForm;
  readonly field: 'issueDate' | 'expiryDate';
}

export function DateField({ form, field }: DateFieldProps): ReactNode {
  const { t } = useTranslation('details');
  return (
    <>
      <DateRow
        title={t(`fields.${field}`)}
        value={form.values[field]}
        onChange={(date) => form.changeValues({ [field]: date })}
        onClear={() => form.changeValues({ [field]: null })}
      />
      {form.invalidFields.includes(field) && (
        <FieldError message={t('errors.expiresBeforeIssue')} style={fieldStyles.rowFooter} />
      )}
      <SuggestionChips
        field={field}
        suggestions={form.suggestions}
        onAccept={form.acceptSuggestions}
        style={fieldStyles.rowFooter}
      />
    </>
  );
}
