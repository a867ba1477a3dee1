export const MAX_FILE_MEGABYTES = 25;
export const MAX_IMAGE_MEGAPIXELS = 110;

export type ImportErrorCode =
  | 'emptyFile'
  | 'fileTooLarge'
  | 'imageTooLarge'
  | 'malformedFile'
  | 'passwordRequired'
  | 'tooManyPages'
  | 'unreadableFile'
  | 'unsupportedFormat';

/** One file cannot be imported. The other files of its batch can. */
export class ImportError extends Error {
  override readonly name = 'ImportError';
  readonly code: ImportErrorCode;

  constructor(code: ImportErrorCode, cause?: unknown) {
    super(`The file was rejected with code ${code}`, { cause });
    this.code = code;
  }
}

/** Returns a rejection handler that throws an `ImportError` with `code`. */
export function rethrowAs(code: ImportErrorCode): (cause: unknown) => never {
  return (cause) => {
    throw new ImportError(code, cause);
  };
}
