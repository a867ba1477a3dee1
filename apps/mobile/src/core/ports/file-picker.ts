import type { ReadableFile } from './temporary-file-store';

export interface PickedFile extends ReadableFile {
  /** Deletes the plaintext copy that the picker made. The user's original file is unchanged. */
  deleteCopy(): Promise<void>;
}

export interface PickedDirectory {
  /**
   * Copies the `TemporaryFileStore` file at `temporaryPath` into the directory without overwriting
   * another file, and returns the copy.
   */
  copyFile(temporaryPath: string): Promise<ReadableFile>;
}

/** The system pickers. Cancellation yields `[]` or `null`. */
export interface FilePicker {
  pickPhotos(): Promise<PickedFile[]>;
  /** Picks PDF and image files. */
  pickDocuments(): Promise<PickedFile[]>;
  pickBackupFile(): Promise<PickedFile | null>;
  pickDirectory(): Promise<PickedDirectory | null>;
}
