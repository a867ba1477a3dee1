export type LibraryRoutes = {
  /** `highlightsSearchTerms` marks the words of the current search query on the pages. */
  Document: { documentId: string; pageIndex?: number; highlightsSearchTerms?: boolean };
  /** A `folderId` of `null` is Unfiled. */
  Folder: { folderId: string | null };
  Trash: undefined;
};
