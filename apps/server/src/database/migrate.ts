import { join } from 'node:path';

import type { Pool } from 'pg';
import Postgrator from 'postgrator';

import { runTransaction } from './transaction';

const MIGRATION_PATTERN = join(__dirname, '../../migrations/*.sql');

/** Applies the missing migrations in one transaction. Instances that start together run it in turn. */
export function migrateDatabase(pool: Pool): Promise<void> {
  return runTransaction(pool, async (client) => {
    const { rows } = await client.query<{ schemaName: string }>(
      `SELECT current_schema() AS "schemaName",
         pg_advisory_xact_lock(hashtext('paperlatch.migrations.' || current_schema()))`,
    );
    const postgrator = new Postgrator({
      driver: 'pg',
      migrationPattern: MIGRATION_PATTERN,
      currentSchema: rows[0]?.schemaName,
      execQuery: (sql) => client.query(sql),
    });
    await postgrator.migrate();
  });
}
