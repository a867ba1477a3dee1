import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { listUnambiguousSuggestions } from '../../core/suggestions/suggestions';
import { formatFullDate } from '../../locales/format-date';
import { Banner } from '../../ui/banner';
import type { DetailsForm } from './use-details-form';

/** Shows that text is being recognized, and offers to accept every suggestion. */
export function SuggestionsBanner({ form }: { readonly form: DetailsForm }): ReactNode {
  const { t } = useTranslation(['details', 'common']);
  const { isRecognizing } = form;
  const suggestions = listUnambiguousSuggestions(form.suggestions);
  const acceptAllAction =
    suggestions.length > 1
      ? { label: t('suggestions.useAll'), onPress: () => form.acceptSuggestions(suggestions) }
      : undefined;

  function getMessage(): string {
    if (isRecognizing) return t('common:readingText');
    const count = suggestions.length;
    // The other chips can push the expiry date's chip off the screen.
    const expiry = suggestions.find(({ field }) => field === 'expiryDate');
    return expiry === undefined
      ? t('suggestions.count', { count })
      : t('suggestions.countWithExpiry', { count, date: formatFullDate(expiry.value) });
  }

  if (!isRecognizing && acceptAllAction === undefined) return null;
  return (
    <Banner
      tone="brand"
      icon={isRecognizing ? 'scan-outline' : 'sparkles-outline'}
      message={getMessage()}
      action={acceptAllAction}
    />
  );
}
