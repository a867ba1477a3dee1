/** Private, persistent storage that OS backups exclude. Paths are relative and separated by `/`. */
export interface FileStore {
  /** Returns `null` if no file exists at `path`. */
  readFile(path: string): Promise<Uint8Array | null>;
  /** Creates missing parent directories, writes `bytes` and syncs the file. The write is not atomic. */
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  /** Atomically renames a file within its directory. `targetPath` must not exist. */
  renameFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Deletes a file, or a directory recursively. A missing `path` is not an error. */
  deletePath(path: string): Promise<void>;
  /** Creates the directory and its missing parents. An existing directory is not an error. */
  createDirectory(path: string): Promise<void>;
  /** Returns the names of the entries in the directory, or `[]` if it does not exist. */
  listDirectory(path: string): Promise<string[]>;
  /** Returns `null` if no file exists at `path`. */
  getFileByteCount(path: string): Promise<number | null>;
  getFreeByteCount(): Promise<number>;
}
