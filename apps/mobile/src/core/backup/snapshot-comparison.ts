import type { Snapshot, SnapshotDocument } from './snapshot';

/** What is dropped when one snapshot replaces another. */
export interface DataLoss {
  /** The documents that only the replaced snapshot has. */
  readonly documentCount: number;
  /** Its other documents, folders and settings that the replacement lacks or holds differently. */
  readonly editCount: number;
}

export const NO_DATA_LOSS: DataLoss = { documentCount: 0, editCount: 0 };

/** Omits OCR results, which each phone computes by itself and which are not the user's edits. */
function serializeDocument(document: SnapshotDocument): string {
  const pages = document.pages.map((page) => [page.id, page.blobs.image.hash]);
  return JSON.stringify({ ...document, pages });
}

function serializeOtherEntities({ folders, defaultLeadDays }: Snapshot): string[] {
  return [...folders, defaultLeadDays].map((entity) => JSON.stringify(entity));
}

export function computeDataLoss(replaced: Snapshot, replacement: Snapshot): DataLoss {
  const retainedIds = new Set(replacement.documents.map((document) => document.id));
  const retainedEntities = new Set([
    ...replacement.documents.map(serializeDocument),
    ...serializeOtherEntities(replacement),
  ]);
  const sharedDocuments = replaced.documents.filter((document) => retainedIds.has(document.id));
  const entities = [...sharedDocuments.map(serializeDocument), ...serializeOtherEntities(replaced)];
  return {
    documentCount: replaced.documents.length - sharedDocuments.length,
    editCount: entities.filter((entity) => !retainedEntities.has(entity)).length,
  };
}

export function hasDataLoss({ documentCount, editCount }: DataLoss): boolean {
  return documentCount + editCount > 0;
}
