import { z } from 'zod';

import type { DatabaseConnection, SqlValue } from '../ports/database';

type SqlParameters = readonly SqlValue[];

/** Runs queries and parses each result with `schema`. */
export interface SqlReader {
  queryRows<Row>(schema: z.ZodType<Row>, sql: string, parameters?: SqlParameters): Promise<Row[]>;
  /** Returns the first row, or `null` if there is none. */
  queryRow<Row>(
    schema: z.ZodType<Row>,
    sql: string,
    parameters?: SqlParameters,
  ): Promise<Row | null>;
  /** Returns the first column of each row. */
  queryValues<Value>(
    schema: z.ZodType<Value>,
    sql: string,
    parameters?: SqlParameters,
  ): Promise<Value[]>;
  /** Returns the first column of the first row. `schema` receives `null` if there is no row. */
  queryValue<Value>(
    schema: z.ZodType<Value>,
    sql: string,
    parameters?: SqlParameters,
  ): Promise<Value>;
}

export interface Transaction extends SqlReader {
  execute(sql: string, parameters?: SqlParameters): Promise<void>;
  executeScript(sql: string): Promise<void>;
}

export interface Pagination {
  readonly offset: number;
  readonly limit: number;
}

/** Parses an INTEGER column that holds 0 or 1. */
export const sqlBooleanSchema = z.literal([0, 1]).transform((value) => value === 1);

/** Returns a schema that parses JSON text and then applies `schema`. */
export function createJsonSchema<Value>(schema: z.ZodType<Value>): z.ZodType<Value> {
  return z
    .string()
    .transform((json, context): unknown => {
      try {
        return JSON.parse(json);
      } catch {
        context.addIssue({ code: 'custom', message: 'Invalid JSON' });
        return z.NEVER;
      }
    })
    .pipe(schema);
}

/** `IN` operand for one parameter that holds a JSON array, so that a list of any length can be bound. */
export const JSON_LIST_SQL = '(SELECT value FROM json_each(?))';

function getFirstColumn(row: unknown): unknown {
  return Object.values(row ?? {})[0] ?? null;
}

export function createSqlReader(
  executeStatement: DatabaseConnection['executeStatement'],
): SqlReader {
  return {
    async queryRows(schema, sql, parameters = []) {
      const rows = await executeStatement(sql, parameters);
      return rows.map((row) => schema.parse(row));
    },
    async queryRow(schema, sql, parameters = []) {
      const [row] = await executeStatement(sql, parameters);
      return row === undefined ? null : schema.parse(row);
    },
    async queryValues(schema, sql, parameters = []) {
      const rows = await executeStatement(sql, parameters);
      return rows.map((row) => schema.parse(getFirstColumn(row)));
    },
    async queryValue(schema, sql, parameters = []) {
      const [row] = await executeStatement(sql, parameters);
      return schema.parse(getFirstColumn(row));
    },
  };
}
