import { z } from 'zod';

import type { SqlReader, Transaction } from '../vault/sql';
import { UnsupportedVaultVersionError } from '../vault/vault-errors';
import { BACKUP_TABLES_SQL } from './backup-tables';
import { DOCUMENT_TABLES_SQL } from './document-tables';
import { OCR_TABLES_SQL } from './ocr-tables';
import { PAGE_TABLES_SQL } from './page-tables';
import { REMINDER_TABLES_SQL } from './reminder-tables';
import { SEARCH_TABLES_SQL } from './search-tables';
import { VAULT_TABLES_SQL } from './vault-tables';

/** Entry `n` migrates `user_version` from `n` to `n + 1`. A released entry never changes. */
const MIGRATIONS: readonly string[] = [
  [
    VAULT_TABLES_SQL,
    DOCUMENT_TABLES_SQL,
    PAGE_TABLES_SQL,
    OCR_TABLES_SQL,
    REMINDER_TABLES_SQL,
    SEARCH_TABLES_SQL,
    BACKUP_TABLES_SQL,
  ].join(''),
];

export const SCHEMA_VERSION = MIGRATIONS.length;

/** Returns the stored version. Throws `UnsupportedVaultVersionError` if it is newer than the app's. */
export async function readSchemaVersion(reader: SqlReader): Promise<number> {
  const storedVersion = await reader.queryValue(z.number(), 'PRAGMA user_version');
  if (storedVersion > SCHEMA_VERSION) {
    throw new UnsupportedVaultVersionError(storedVersion, SCHEMA_VERSION);
  }
  return storedVersion;
}

/** Applies the missing migrations. */
export async function migrateSchema(transaction: Transaction): Promise<void> {
  for (const migration of MIGRATIONS.slice(await readSchemaVersion(transaction))) {
    await transaction.executeScript(migration);
  }
  await transaction.executeScript(`PRAGMA user_version = ${SCHEMA_VERSION}`);
}
