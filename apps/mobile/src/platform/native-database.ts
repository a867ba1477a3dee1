import { openDatabaseAsync, type SQLiteDatabase, type SQLiteOpenOptions } from 'expo-sqlite';

import type { Database } from '../core/ports/database';
import { getStorageUri } from './file-uris';

const KEY_HEX_PATTERN = /^[0-9a-f]{64}$/;

const OPEN_OPTIONS: SQLiteOpenOptions = {
  // A cached connection would already have a key.
  useNewConnection: true,
  // The default also finalizes FTS5's internal statements, and SQLite then frees them twice on close.
  finalizeUnusedStatementsBeforeClosing: false,
};

async function applyKey(database: SQLiteDatabase, keyHex: string): Promise<void> {
  // The x'' form is a raw key, for which SQLCipher skips its own key derivation.
  await database.execAsync(`PRAGMA key = "x'${keyHex}'"`);
  // Plain SQLite ignores both pragmas and would write plaintext.
  const versionRows = await database.getAllAsync('PRAGMA cipher_version');
  if (versionRows.length === 0) throw new Error('expo-sqlite was built without useSQLCipher');
}

export function createNativeDatabase(): Database {
  return {
    async openConnection(path, keyHex) {
      // A pragma takes no bound parameter, so the key is interpolated.
      if (!KEY_HEX_PATTERN.test(keyHex)) {
        throw new RangeError('keyHex must be 64 lowercase hexadecimal digits');
      }
      const database = await openDatabaseAsync(encodeURI(path), OPEN_OPTIONS, getStorageUri(''));
      try {
        await applyKey(database, keyHex);
      } catch (error) {
        await database.closeAsync();
        throw error;
      }
      return {
        executeScript: (sql) => database.execAsync(sql),
        executeStatement: (sql, parameters) => database.getAllAsync(sql, [...parameters]),
        close: () => database.closeAsync(),
      };
    },
  };
}
