import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Page } from '../core/documents/page';
import { readOcrResult } from '../core/ocr/ocr-blob';
import { SEARCH_FORM_KEY, searchRequestSchema } from '../core/search/search-request';
import { findMatchingWordBoxes } from '../core/search/word-highlights';
import { readFormDraft } from '../core/vault/form-drafts';
import { useVaultQuery } from '../state/use-vault-query';
import { createStylesHook } from '../ui/create-styles-hook';

/** Marks the words of the current search query. Its parent must have the page image's bounds. */
export function SearchHighlights({ page }: { readonly page: Page }): ReactNode {
  const styles = useStyles();
  const { data: boxes = [] } = useVaultQuery(
    ['searchHighlights', page.blobs.ocr?.hash],
    async (vault) => {
      const request = await readFormDraft(vault, SEARCH_FORM_KEY, searchRequestSchema);
      const { words } = await readOcrResult(vault, page);
      return findMatchingWordBoxes(words, request?.query ?? '');
    },
  );
  return boxes.map(({ x, y, width, height }, index) => (
    <View
      key={index}
      testID="word-highlight"
      style={[
        styles.highlight,
        {
          left: `${x * 100}%`,
          top: `${y * 100}%`,
          width: `${width * 100}%`,
          height: `${height * 100}%`,
        },
      ]}
    />
  ));
}

const useStyles = createStylesHook((colors) => ({
  highlight: {
    position: 'absolute',
    borderRadius: 1,
    backgroundColor: colors.pageHighlight,
    outlineColor: colors.pageHighlight,
    outlineStyle: 'solid',
    outlineWidth: 2,
    pointerEvents: 'none',
  },
}));
