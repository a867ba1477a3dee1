import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';

import { SuggestionChips } from '../../components/suggestion-chips';
import {
  MAX_DOCUMENT_NUMBER_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_TITLE_LENGTH,
} from '../../core/documents/document';
import { TextField } from '../../ui/text-field';
import type { DetailsForm } from './use-details-form';

const MAX_LENGTHS = {
  title: MAX_TITLE_LENGTH,
  docNumber: MAX_DOCUMENT_NUMBER_LENGTH,
  notes: MAX_NOTES_LENGTH,
};

interface DetailsTextFieldProps extends TextInputProps {
  readonly form: DetailsForm;
  readonly field: keyof typeof MAX_LENGTHS;
}

/** Text over the limit gets an error, because `maxLength` would silently cut off pasted text. */
export function DetailsTextField({ form, field, ...inputProps }: DetailsTextFieldProps): ReactNode {
  const { t } = useTranslation('details');
  const length = form.details[field]?.length ?? 0;
  const error =
    length === 0
      ? t('errors.titleRequired')
      : t('errors.tooLong', { length, maxLength: MAX_LENGTHS[field] });
  return (
    <TextField
      {...inputProps}
      label={t(`fields.${field}`)}
      placeholder={t(`placeholders.${field}`)}
      autoComplete="off"
      importantForAutofill="no"
      value={form.values[field] ?? ''}
      onChangeText={(text) => form.changeValues({ [field]: text })}
      error={form.invalidFields.includes(field) ? error : null}
    >
      {field !== 'notes' && (
        <SuggestionChips
          field={field}
          suggestions={form.suggestions}
          onAccept={form.acceptSuggestions}
        />
      )}
    </TextField>
  );
}
