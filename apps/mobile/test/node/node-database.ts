import { join } from 'node:path';

import SqliteDatabase from 'better-sqlite3-multiple-ciphers';

import type { Database } from '../../src/core/ports/database';
import { getSqlCipherKeySql } from '../wasm/sqlcipher-key';

/** Unless `isDurable`, SQLite skips fsync. */
export function createNodeDatabase(rootDirectory: string, isDurable = true): Database {
  return {
    async openConnection(path, keyHex) {
      const database = new SqliteDatabase(join(rootDirectory, path));
      database.exec(getSqlCipherKeySql(keyHex));
      return {
        async executeScript(sql) {
          database.exec(isDurable ? sql : sql.replace('synchronous = EXTRA', 'synchronous = OFF'));
        },
        async executeStatement(sql, parameters) {
          const statement = database.prepare(sql);
          if (statement.reader) return statement.all(...parameters);
          statement.run(...parameters);
          return [];
        },
        async close() {
          database.close();
        },
      };
    },
  };
}
