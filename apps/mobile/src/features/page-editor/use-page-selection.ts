import { useState } from 'react';

import type { DraftPage } from '../../core/scanning/draft-pages';

interface PageSelection {
  readonly pageIds: readonly string[];
  readonly selectedIndex: number;
}

/** Selects the first added page. Otherwise the selection follows its page, or that page's successor. */
function updateSelection(selection: PageSelection, pageIds: readonly string[]): PageSelection {
  const addedIndex = pageIds.findIndex((id) => !selection.pageIds.includes(id));
  if (addedIndex !== -1) return { pageIds, selectedIndex: addedIndex };
  const movedIndex = pageIds.findIndex((id) => id === selection.pageIds[selection.selectedIndex]);
  if (movedIndex !== -1) return { pageIds, selectedIndex: movedIndex };
  return { pageIds, selectedIndex: Math.min(selection.selectedIndex, pageIds.length - 1) };
}

export function usePageSelection(
  pages: readonly DraftPage[],
  initialIndex: number,
): { selectedIndex: number; selectPage: (index: number) => void } {
  const pageIds = pages.map(({ id }) => id);
  const [selection, setSelection] = useState<PageSelection>({
    pageIds,
    selectedIndex: Math.min(initialIndex, pageIds.length - 1),
  });
  if (pageIds.join() !== selection.pageIds.join())
    setSelection(updateSelection(selection, pageIds));
  return {
    selectedIndex: selection.selectedIndex,
    selectPage: (selectedIndex) => setSelection({ pageIds, selectedIndex }),
  };
}
