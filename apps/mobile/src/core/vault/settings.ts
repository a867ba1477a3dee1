import type { z } from 'zod';

import { createJsonSchema, type SqlReader, type Transaction } from './sql';

/** One typed entry of the vault's settings table. */
export interface Setting<Value> {
  readonly key: string;
  readonly schema: z.ZodType<Value>;
  readonly defaultValue: Value;
}

export async function readSetting<Value>(
  reader: SqlReader,
  setting: Setting<Value>,
): Promise<Value> {
  const value = await reader.queryValue(
    createJsonSchema(setting.schema).nullable(),
    'SELECT value_json FROM settings WHERE key = ?',
    [setting.key],
  );
  return value ?? setting.defaultValue;
}

export function writeSetting<Value>(
  transaction: Transaction,
  setting: Setting<Value>,
  value: Value,
): Promise<void> {
  return transaction.execute('INSERT OR REPLACE INTO settings (key, value_json) VALUES (?, ?)', [
    setting.key,
    JSON.stringify(value),
  ]);
}
