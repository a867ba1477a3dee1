import {
  applyDetailsInput,
  listInvalidFields,
  type DetailsInput,
} from '../../core/details/details-form';
import type { DetailsSource } from '../../core/details/details-source';
import type { DocumentDetails } from '../../core/documents/document';
import type { PageOwner } from '../../core/documents/page';
import { getSuggestedChanges, type Suggestion } from '../../core/suggestions/suggestions';
import type { FormDraft } from '../../state/use-form-draft';
import { useSuggestions } from '../../state/use-suggestions';
import { useToday } from '../../state/use-today';

export interface DetailsForm {
  /** What the fields show. */
  readonly values: Required<DetailsInput>;
  /** What Save stores. */
  readonly details: DocumentDetails;
  readonly invalidFields: readonly (keyof DocumentDetails)[];
  readonly suggestions: readonly Suggestion[];
  readonly isRecognizing: boolean;
  /** Whether the title is still the one that a scan or an import gave its draft. */
  readonly hasGeneratedTitle: boolean;
  /** Whether the form sets a new expiry date in the future. */
  readonly canAddReminder: boolean;
  readonly changeValues: (changes: DetailsInput) => void;
  readonly acceptSuggestions: (suggestions: readonly Suggestion[]) => void;
}

export function useDetailsForm(
  owner: PageOwner,
  source: DetailsSource,
  formDraft: FormDraft<DetailsInput>,
): DetailsForm {
  const today = useToday();
  const input = formDraft.values ?? {};
  const details = applyDetailsInput(source.details, input, source.knownTags);
  const { expiryDate } = details;
  const hasGeneratedTitle = 'draftId' in owner && input.title === undefined;
  const { suggestions, isRecognizing } = useSuggestions(
    owner,
    hasGeneratedTitle ? { ...details, title: '' } : details,
  );
  const changeValues = (changes: DetailsInput): void =>
    formDraft.setValues({ ...input, ...changes });

  return {
    values: { ...source.details, pendingTag: '', isReminderRequested: false, ...input },
    details,
    invalidFields: listInvalidFields(details),
    suggestions: suggestions.filter(({ field, value }) => value !== details[field]),
    isRecognizing,
    hasGeneratedTitle,
    canAddReminder:
      expiryDate !== null && expiryDate > today && expiryDate !== source.details.expiryDate,
    changeValues,
    acceptSuggestions: (acceptedSuggestions) =>
      changeValues(getSuggestedChanges(acceptedSuggestions)),
  };
}
