export interface ReadableFile {
  readonly name: string;
  readonly byteCount: number;
  /** Returns `length` bytes from `offset`, or fewer at the end of the file. */
  readBytes(offset: number, length: number): Promise<Uint8Array>;
}

export interface FileWriter {
  appendBytes(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/** Cache storage for files that leave the app: exports and backup files. Paths are relative. */
export interface TemporaryFileStore {
  /** Creates an empty file and its missing parent directories. */
  createFile(path: string): Promise<FileWriter>;
  /** Returns the names of the entries in the directory, or `[]` if it does not exist. */
  listDirectory(path: string): Promise<string[]>;
  /** Deletes a file, or a directory recursively. A missing `path` is not an error. */
  deletePath(path: string): Promise<void>;
  /** Deletes every file of this store and the copies that pickers and converters cache. Called at launch. */
  deleteAllFiles(): Promise<void>;
}
