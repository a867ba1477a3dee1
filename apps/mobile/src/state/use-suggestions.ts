import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { DocumentDetails } from '../core/documents/document';
import type { PageOwner } from '../core/documents/page';
import { joinPageTexts, listPageTexts, type PageText } from '../core/ocr/ocr-repository';
import { detectDetails } from '../core/suggestions/detect-details';
import {
  canSuggestField,
  createSuggestions,
  type Suggestion,
} from '../core/suggestions/suggestions';
import { usePlatform } from './platform-context';
import { useToday } from './use-today';
import { useVaultQuery } from './use-vault-query';

export function usePageTexts(owner: PageOwner): UseQueryResult<PageText[]> {
  return useVaultQuery(['pageTexts', owner], ({ database }) => listPageTexts(database, owner));
}

/** Returns what the text recognized so far suggests for the unset fields of `details`. */
export function useSuggestions(owner: PageOwner, details: DocumentDetails): Suggestion[] {
  const { t } = useTranslation();
  const { region } = usePlatform();
  const today = useToday();
  const { data: pageTexts } = usePageTexts(owner);
  const suggestions = useMemo(() => {
    const context = { today, dateOrder: region.getDateOrder() };
    const detectedDetails = detectDetails(joinPageTexts(pageTexts ?? []), context);
    return createSuggestions(detectedDetails, (docType) => t(`documentTypes.${docType}`));
  }, [pageTexts, today, region, t]);
  return suggestions.filter(({ field }) => canSuggestField(details, field, today));
}
