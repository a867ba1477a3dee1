import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DocumentDetails } from '../core/documents/document';
import type { PageOwner } from '../core/documents/page';
import { detectDetails } from '../core/suggestions/detect-details';
import { analyzeStoredPages } from '../core/suggestions/document-suggestions';
import type { PageAnalysis } from '../core/suggestions/page-analysis';
import {
  canSuggestField,
  createSuggestions,
  type Suggestion,
} from '../core/suggestions/suggestions';
import { usePlatform } from './platform-context';
import { useToday } from './use-today';
import { useVaultQuery } from './use-vault-query';

interface SuggestionState {
  readonly suggestions: Suggestion[];
  /** Whether more text is still to be recognized. */
  readonly isRecognizing: boolean;
}

/** Returns what the text recognized so far suggests for the unset fields of `details`. */
export function useSuggestions(owner: PageOwner, details: DocumentDetails): SuggestionState {
  const { t } = useTranslation();
  const { region } = usePlatform();
  const today = useToday();
  const [analysisCache] = useState(() => new Map<string, PageAnalysis>());
  const { data } = useVaultQuery(['pageAnalyses', owner], (vault) =>
    analyzeStoredPages(vault, owner, analysisCache),
  );
  const pages = data?.pages;
  const suggestions = useMemo(() => {
    const detectedDetails = detectDetails(pages ?? [], { today, dateOrder: region.getDateOrder() });
    return createSuggestions(detectedDetails, (docType) => t(`documentTypes.${docType}`));
  }, [pages, today, region, t]);
  return {
    suggestions: suggestions.filter(({ field }) => canSuggestField(details, field, today)),
    isRecognizing: data?.isRecognizing ?? false,
  };
}
