export type ScanRoutes = {
  /** Starts a new draft unless `draftId` is set. `replacedPageId` retakes one page. */
  Capture: {
    draftId?: string;
    replacedPageId?: string;
    isCardMode?: boolean;
    hasCardFront?: boolean;
  };
  /** Opens a picker and imports its files, into `draftId` if it is set. */
  Import: { source: 'photos' | 'files'; draftId?: string };
  PageEditor: { draftId: string; pageIndex?: number };
  Crop: { pageId: string };
};
