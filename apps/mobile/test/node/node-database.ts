import { join } from 'node:path';

import SqliteDatabase from 'better-sqlite3-multiple-ciphers';

import type { Database } from '../../src/core/ports/database';
import { getSqlCipherKeySql } from '../wasm/sqlcipher-key';

export function createNodeDatabase(rootDirectory: string): Database {
  return {
    async openConnection(path, keyHex) {
      const database = new SqliteDatabase(join(rootDirectory, path));
      database.exec(getSqlCipherKeySql(keyHex));
      return {
        async executeScript(sql) {
          database.exec(sql);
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
