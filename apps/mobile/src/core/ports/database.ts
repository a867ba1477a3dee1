export type SqlValue = string | number | null;

/** One SQLite connection. The caller never overlaps two calls. */
export interface DatabaseConnection {
  /** Runs one or more statements that take no parameters. */
  executeScript(sql: string): Promise<void>;
  /** Runs one statement with positional `?` parameters and returns its rows, or `[]` if it yields none. */
  executeStatement(sql: string, parameters: readonly SqlValue[]): Promise<unknown[]>;
  close(): Promise<void>;
}

/** SQLite with FTS5, encrypted in the SQLCipher 4 file format. */
export interface Database {
  /**
   * Opens the file at `path` (relative to the `FileStore` root, in an existing directory) with the raw
   * 256-bit key `keyHex`. SQLite creates a missing file, and reports a wrong key on the first read.
   */
  openConnection(path: string, keyHex: string): Promise<DatabaseConnection>;
}
