import pLimit from 'p-limit';

import type { DatabaseConnection } from '../ports/database';
import { createSqlReader, type SqlReader, type Transaction } from './sql';
import { VaultLockedError } from './vault-errors';

export interface SerializedDatabase extends SqlReader {
  /**
   * Runs `operation` atomically and exclusively. `operation` must query through its `transaction`
   * argument: a call on the database itself waits for the transaction and deadlocks.
   */
  runTransaction<Result>(operation: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  /** Runs statements outside a transaction, as most pragmas require. */
  executeScript(sql: string): Promise<void>;
  /** Finishes the calls already made and rejects later ones with `VaultLockedError`. */
  close(): Promise<void>;
}

/** Runs one query or transaction at a time on `connection`, so no query sees uncommitted rows. */
export function createSerializedDatabase(connection: DatabaseConnection): SerializedDatabase {
  const runExclusively = pLimit(1);
  let closePromise: Promise<void> | null = null;

  const transaction: Transaction = {
    ...createSqlReader((sql, parameters) => connection.executeStatement(sql, parameters)),
    async execute(sql, parameters = []) {
      await connection.executeStatement(sql, parameters);
    },
    executeScript: (sql) => connection.executeScript(sql),
  };

  function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    return closePromise === null ? runExclusively(task) : Promise.reject(new VaultLockedError());
  }

  return {
    ...createSqlReader((sql, parameters) =>
      enqueueTask(() => connection.executeStatement(sql, parameters)),
    ),
    runTransaction: (operation) =>
      enqueueTask(async () => {
        try {
          await connection.executeScript('BEGIN IMMEDIATE');
          const result = await operation(transaction);
          await connection.executeScript('COMMIT');
          return result;
        } catch (error) {
          // ROLLBACK fails if SQLite has already rolled back, as it does after SQLITE_FULL.
          await connection.executeScript('ROLLBACK').catch(() => undefined);
          throw error;
        }
      }),
    executeScript: (sql) => enqueueTask(() => connection.executeScript(sql)),
    close() {
      closePromise ??= runExclusively(() => connection.close());
      return closePromise;
    },
  };
}
