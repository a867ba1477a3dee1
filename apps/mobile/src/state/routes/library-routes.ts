/** `highlightsSearchTerms` marks the words of the current search query on the pages. */
type DocumentParams = { documentId: string; pageIndex?: number; highlightsSearchTerms?: boolean };

export type LibraryRoutes = {
  Document: DocumentParams;
  PageViewer: DocumentParams;
  /** A `folderId` of `null` is Unfiled. */
  Folder: { folderId: string | null };
  Starred: undefined;
  Trash: undefined;
};
