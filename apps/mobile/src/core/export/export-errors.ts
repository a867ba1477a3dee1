export class ExportCancelledError extends Error {
  override readonly name = 'ExportCancelledError';

  constructor() {
    super('The signal of the export was aborted');
  }
}

export class ExportStorageError extends Error {
  override readonly name = 'ExportStorageError';
  /** How many more bytes must be free. */
  readonly missingByteCount: number;

  constructor(requiredByteCount: number, freeByteCount: number) {
    super(`freeByteCount must be at least ${requiredByteCount}, got ${freeByteCount}`);
    this.missingByteCount = requiredByteCount - freeByteCount;
  }
}

export class PdfTooLargeError extends Error {
  override readonly name = 'PdfTooLargeError';
  readonly maxByteCount: number;

  constructor(maxByteCount: number, estimatedByteCount: number) {
    super(`estimatedByteCount must be at most ${maxByteCount}, got ${estimatedByteCount}`);
    this.maxByteCount = maxByteCount;
  }
}

export class NoReadablePagesError extends Error {
  override readonly name = 'NoReadablePagesError';

  constructor(pageCount: number) {
    super(`None of the ${pageCount} selected pages has a readable image blob`);
  }
}
