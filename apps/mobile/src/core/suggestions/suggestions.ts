import type { CalendarDate } from '../dates/calendar-date';
import { MAX_TITLE_LENGTH, type DocumentDetails, type DocumentType } from '../documents/document';
import type { DetectedDetails } from './detect-details';

/** A value that one tap puts into a field. */
export type Suggestion =
  | { readonly field: 'title' | 'docNumber'; readonly value: string }
  | { readonly field: 'docType'; readonly value: DocumentType }
  | { readonly field: 'issueDate'; readonly value: CalendarDate }
  /** `isAmbiguous` marks the two readings of a date whose day and month can be swapped. */
  | { readonly field: 'expiryDate'; readonly value: CalendarDate; readonly isAmbiguous: boolean };

const DEFAULT_TITLE_PATTERN = /^Scan \d{4}-\d\d-\d\d \d\d:\d\d$/;

/** Returns a suggestion for each detected field. `getTypeName` supplies a title's default heading. */
export function createSuggestions(
  { titleParts, docType, docNumber, issueDate, deadlines }: DetectedDetails,
  getTypeName: (docType: DocumentType) => string,
): Suggestion[] {
  const [deadline] = deadlines;
  const expiryDates = [deadline?.date, deadline?.alternativeDate].flatMap((date) => date ?? []);
  const isAmbiguous = expiryDates.length > 1;
  const suggestions = expiryDates.map((value): Suggestion => ({
    field: 'expiryDate',
    value,
    isAmbiguous,
  }));
  const heading = titleParts.heading ?? (docType && getTypeName(docType));
  const title = [heading, titleParts.partyName].filter(Boolean).join(' – ');
  if (title !== '') suggestions.push({ field: 'title', value: title.slice(0, MAX_TITLE_LENGTH) });
  if (docType !== null) suggestions.push({ field: 'docType', value: docType });
  if (docNumber !== null) suggestions.push({ field: 'docNumber', value: docNumber });
  if (issueDate !== null) suggestions.push({ field: 'issueDate', value: issueDate });
  return suggestions;
}

/** Returns whether `field` holds nothing that is worth keeping: a default, or an expiry date that has passed. */
export function canSuggestField(
  details: DocumentDetails,
  field: Suggestion['field'],
  today: CalendarDate,
): boolean {
  switch (field) {
    case 'title':
      return details.title.trim() === '' || DEFAULT_TITLE_PATTERN.test(details.title);
    case 'docType':
      return details.docType === 'other';
    case 'expiryDate':
      return details.expiryDate === null || details.expiryDate < today;
    default:
      return details[field] === null;
  }
}

/** Returns the suggestions that Use all applies. Only the user can choose between two readings. */
export function listUnambiguousSuggestions(suggestions: readonly Suggestion[]): Suggestion[] {
  return suggestions.filter(
    (suggestion) => suggestion.field !== 'expiryDate' || !suggestion.isAmbiguous,
  );
}

export function getSuggestedChanges(suggestions: readonly Suggestion[]): Partial<DocumentDetails> {
  return Object.fromEntries(suggestions.map(({ field, value }) => [field, value]));
}
