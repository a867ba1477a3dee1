import type { ReactNode } from 'react';

import type { Page } from '../core/documents/page';

export function SearchHighlights(_props: { readonly page: Page }): ReactNode {
  return null;
}
