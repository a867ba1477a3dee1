import { randomBytes } from 'node:crypto';

import { Client } from 'pg';

export interface TestDatabase {
  /** Selects the isolated schema. */
  readonly url: string;
  queryRows(sql: string, parameters?: unknown[]): Promise<Record<string, unknown>[]>;
  dropSchema(): Promise<void>;
}

/** Creates an empty schema in the PostgreSQL database at `DATABASE_URL`. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const baseUrl = process.env.DATABASE_URL;
  if (!baseUrl) {
    throw new Error('PostgreSQL is required: set DATABASE_URL to postgres://user@host/database');
  }
  const schemaName = `paperlatch_test_${randomBytes(8).toString('hex')}`;
  const options = encodeURIComponent(`-c search_path=${schemaName}`);
  const url = `${baseUrl}${baseUrl.includes('?') ? '&' : '?'}options=${options}`;
  const client = new Client(url);
  await client.connect().catch((error: unknown) => {
    throw new Error('PostgreSQL at DATABASE_URL refused the connection', { cause: error });
  });
  await client.query(`CREATE SCHEMA ${schemaName}`);
  return {
    url,
    queryRows: async (sql, parameters) => (await client.query(sql, parameters)).rows,
    async dropSchema() {
      await client.query(`DROP SCHEMA ${schemaName} CASCADE`);
      await client.end();
    },
  };
}
