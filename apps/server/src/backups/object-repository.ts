import type { ObjectRole } from '@paperlatch/backup-protocol';
import type { Pool, PoolClient } from 'pg';

import { runWithAccountLock } from '../accounts/account-repository';
import { ApiError } from '../api-error';
import { runTransaction } from '../database/transaction';

const IS_EXPIRED_SQL = "unreferenced_since < now() - interval '7 days'";

export interface ObjectKey {
  readonly accountId: string;
  readonly hash: string;
}

interface ObjectUpload extends ObjectKey {
  readonly bytes: Buffer;
  readonly role: ObjectRole;
}

export async function hasObject(database: Pool | PoolClient, key: ObjectKey): Promise<boolean> {
  const { rowCount } = await database.query(
    'SELECT FROM objects WHERE account_id = $1 AND hash = $2',
    [key.accountId, key.hash],
  );
  return rowCount === 1;
}

export async function findObject(pool: Pool, key: ObjectKey): Promise<Buffer | null> {
  const { rows } = await pool.query<{ bytes: Buffer }>(
    'SELECT bytes FROM objects WHERE account_id = $1 AND hash = $2',
    [key.accountId, key.hash],
  );
  return rows[0]?.bytes ?? null;
}

/**
 * Stores the object, or overwrites the stored bytes, which may be corrupt. The conditional UPDATE of the
 * account serializes concurrent quota checks.
 */
export function storeObject(
  pool: Pool,
  { accountId, hash, bytes, role }: ObjectUpload,
  quotaByteCount: number,
): Promise<void> {
  return runTransaction(pool, async (client) => {
    const insertion = await client.query(
      `INSERT INTO objects (account_id, hash, byte_count, bytes) VALUES ($1, $2, $3, $4)
       ON CONFLICT DO NOTHING`,
      [accountId, hash, bytes.length, bytes],
    );
    if (insertion.rowCount === 0) {
      await client.query('UPDATE objects SET bytes = $3 WHERE account_id = $1 AND hash = $2', [
        accountId,
        hash,
        bytes,
      ]);
      return;
    }
    const update = await client.query(
      `UPDATE accounts SET used_byte_count = used_byte_count + $2
       WHERE id = $1 AND (
         used_byte_count + $2 <= $3
         OR ($4 = 'snapshot' AND used_byte_count <= greatest($3, referenced_byte_count))
       )`,
      [accountId, bytes.length, quotaByteCount, role],
    );
    if (update.rowCount === 0) {
      throw new ApiError(
        'quotaExceeded',
        `The object exceeds the quota of ${quotaByteCount} bytes`,
      );
    }
  });
}

export async function listUnreferencedHashes(pool: Pool, accountId: string): Promise<string[]> {
  const { rows } = await pool.query<{ hash: string }>(
    'SELECT hash FROM objects WHERE account_id = $1 AND unreferenced_since IS NOT NULL',
    [accountId],
  );
  return rows.map((row) => row.hash);
}

/** Returns a statement that deletes the matching objects of account `$1` and updates its usage. */
function createDeletionSql(conditionSql: string): string {
  return `
    WITH deleted AS (
      DELETE FROM objects WHERE account_id = $1 AND ${conditionSql} RETURNING byte_count
    )
    UPDATE accounts
    SET used_byte_count = used_byte_count - (SELECT coalesce(sum(byte_count), 0) FROM deleted)
    WHERE id = $1`;
}

/** A missing object is not an error. Throws `objectReferenced` if the current manifest lists it. */
export function deleteObject(pool: Pool, key: ObjectKey): Promise<void> {
  return runWithAccountLock(pool, key.accountId, async (client) => {
    await client.query(createDeletionSql('hash = $2 AND unreferenced_since IS NOT NULL'), [
      key.accountId,
      key.hash,
    ]);
    if (await hasObject(client, key)) {
      throw new ApiError('objectReferenced', `The current manifest lists object ${key.hash}`);
    }
  });
}

/** Deletes the objects, of every account, that have been unreferenced for 7 days. */
export async function deleteExpiredObjects(pool: Pool): Promise<void> {
  const { rows } = await pool.query<{ accountId: string }>(
    `SELECT DISTINCT account_id AS "accountId" FROM objects WHERE ${IS_EXPIRED_SQL}`,
  );
  for (const { accountId } of rows) {
    await runWithAccountLock(pool, accountId, (client) =>
      client.query(createDeletionSql(IS_EXPIRED_SQL), [accountId]),
    );
  }
}
