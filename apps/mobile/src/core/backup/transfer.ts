import { assertNotAborted } from './backup-errors';
import { sumByteCounts } from './free-space';
import type { DocumentBlob } from './snapshot';

/** Bounds the objects in transit, and with them the blobs in memory. */
export const TRANSFER_CONCURRENCY = 4;

export type TransferPhase = 'uploading' | 'writing' | 'verifying' | 'restoring' | 'indexing';

export interface TransferProgress {
  readonly phase: TransferPhase;
  /** From 0 to 1 within the phase. */
  readonly fraction: number;
  /** Both counts exclude Trash. */
  readonly completedDocumentCount: number;
  readonly documentCount: number;
}

export interface TransferOptions {
  /** Aborting it rejects the operation with `TransferAbortedError`. */
  readonly signal?: AbortSignal;
  readonly onProgress?: (progress: TransferProgress) => void;
}

/** Returns a function to call with each completed blob. It reports once per percent of the bytes. */
function createProgressReporter(
  blobs: readonly DocumentBlob[],
  phase: TransferPhase,
  onProgress: TransferOptions['onProgress'],
): (blob: DocumentBlob) => void {
  const remainingBlobCounts = new Map<string, number>();
  for (const { documentId } of blobs.filter((blob) => !blob.isInTrash)) {
    remainingBlobCounts.set(documentId, (remainingBlobCounts.get(documentId) ?? 0) + 1);
  }
  const documentCount = remainingBlobCounts.size;
  const totalByteCount = sumByteCounts(blobs);
  let completedByteCount = 0;
  let reportedFraction = 0;
  onProgress?.({ phase, fraction: 0, completedDocumentCount: 0, documentCount });

  return ({ documentId, byteCount }) => {
    const remainingBlobCount = (remainingBlobCounts.get(documentId) ?? 0) - 1;
    if (remainingBlobCount > 0) remainingBlobCounts.set(documentId, remainingBlobCount);
    else remainingBlobCounts.delete(documentId);
    completedByteCount += byteCount;
    const fraction = Math.floor((100 * completedByteCount) / totalByteCount) / 100;
    if (fraction === reportedFraction) return;
    reportedFraction = fraction;
    const completedDocumentCount = documentCount - remainingBlobCounts.size;
    onProgress?.({ phase, fraction, completedDocumentCount, documentCount });
  };
}

/** Runs `operation` on each item in order. After a failure it starts no more, and awaits the others. */
export async function runConcurrently<Item>(
  items: readonly Item[],
  operation: (item: Item) => Promise<void>,
  concurrency = TRANSFER_CONCURRENCY,
): Promise<void> {
  const sharedIterator = items.values();
  const errors: unknown[] = [];
  async function runWorker(): Promise<void> {
    for (const item of sharedIterator) {
      if (errors.length > 0) return;
      await operation(item).catch((error: unknown) => errors.push(error));
    }
  }
  await Promise.all(Array.from({ length: concurrency }, runWorker));
  if (errors.length > 0) throw errors[0];
}

/** Calls `transferBlob` once per distinct hash, and reports progress. */
export function transferBlobs(
  blobs: readonly DocumentBlob[],
  options: TransferOptions & { readonly phase: TransferPhase; readonly concurrency?: number },
  transferBlob: (blob: DocumentBlob) => Promise<unknown>,
): Promise<void> {
  const reportBlob = createProgressReporter(blobs, options.phase, options.onProgress);
  const startedHashes = new Set<string>();
  async function processBlob(blob: DocumentBlob): Promise<void> {
    assertNotAborted(options.signal);
    if (!startedHashes.has(blob.hash)) {
      startedHashes.add(blob.hash);
      await transferBlob(blob);
    }
    reportBlob(blob);
  }
  return runConcurrently(blobs, processBlob, options.concurrency);
}
