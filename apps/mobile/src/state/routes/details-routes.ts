export type DetailsRoutes = {
  /** Saves a draft as a new document, or edits a saved document's details. */
  Details: { draftId: string } | { documentId: string };
};
