import type { Sqlite3Static } from '@evolu/sqlite-wasm';
import type { Database } from '@paperlatch/mobile/src/core/ports/database';
import { getSqlCipherKeySql } from '@paperlatch/mobile/test/wasm/sqlcipher-key';

import type { BrowserFileStore } from './browser-file-store';
import { openChunkedFile } from './chunked-file';

/** Defined by `vendor/sqlite3.js`, which Metro cannot bundle. */
declare function sqlite3InitModule(): Promise<Sqlite3Static>;

const PLAIN_VFS = 'unix-none';
const CIPHER_VFS = `multipleciphers-${PLAIN_VFS}`;

/** Returns the encrypted bytes of a file in SQLite's in-memory file system, through the plain VFS. */
function readEncryptedFile({ oo1, capi, wasm }: Sqlite3Static, fileName: string): Uint8Array {
  const plainDatabase = new oo1.DB(fileName, 'r', PLAIN_VFS);
  const allocationScope = wasm.scopedAllocPush();
  try {
    const outputPointer = wasm.scopedAlloc(8);
    capi.sqlite3_file_control(plainDatabase, 'main', capi.SQLITE_FCNTL_FILE_POINTER, outputPointer);
    const filePointer = wasm.peekPtr(outputPointer);
    const ioMethods = new capi.sqlite3_io_methods(wasm.peekPtr(filePointer));
    const { $xFileSize, $xRead } = ioMethods as unknown as Record<'$xFileSize' | '$xRead', number>;
    wasm.functionEntry($xFileSize)?.(filePointer, outputPointer);
    const byteCount = Number(wasm.peek64(outputPointer));
    const bufferPointer = wasm.scopedAlloc(byteCount);
    wasm.functionEntry($xRead)?.(filePointer, bufferPointer, byteCount, 0n);
    return wasm.heap8u().slice(bufferPointer, bufferPointer + byteCount);
  } finally {
    wasm.scopedAllocPop(allocationScope);
    plainDatabase.close();
  }
}

/** Runs SQLite in memory, and saves the encrypted file to `fileStore` after each commit. */
export async function createBrowserDatabase(fileStore: BrowserFileStore): Promise<Database> {
  // SQLite warns that it cannot install its OPFS storage, which the preview does not use.
  Object.assign(globalThis, { sqlite3ApiConfig: { warn: console.debug } });
  const sqlite = await sqlite3InitModule();
  return {
    async openConnection(path, keyHex) {
      const fileName = `/${encodeURIComponent(path).replaceAll('%', '_')}`;
      const { storedBytes, saveBytes } = await openChunkedFile(fileStore, path);
      // One byte makes SQLite treat the file as empty, and replaces a deleted database's copy.
      sqlite.capi.sqlite3_js_posix_create_file(
        fileName,
        storedBytes.length > 0 ? storedBytes : new Uint8Array(1),
      );
      const database = new sqlite.oo1.DB(fileName, 'c', CIPHER_VFS);
      database.exec(getSqlCipherKeySql(keyHex));
      return {
        async executeScript(sql) {
          const isCommit = sql === 'COMMIT';
          if (isCommit && fileStore.freeByteCount === 0)
            throw new Error('database or disk is full');
          database.exec(sql);
          if (isCommit) await saveBytes(readEncryptedFile(sqlite, fileName));
        },
        executeStatement: async (sql, parameters) =>
          database.selectObjects(sql, parameters.length === 0 ? undefined : [...parameters]),
        async close() {
          database.close();
        },
      };
    },
  };
}
