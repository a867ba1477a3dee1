import type { AccountResponse, Credentials } from '@paperlatch/backup-protocol';
import type { Pool, PoolClient } from 'pg';

import { ApiError } from '../api-error';
import { runTransaction } from '../database/transaction';
import { hashSecret, verifySecret } from './secret-hashing';

/** Returns the new account's id. */
export async function createAccount(pool: Pool, credentials: Credentials): Promise<string> {
  const { rows } = await pool.query<{ id: string }>(
    `INSERT INTO accounts (email, login_secret_hash) VALUES ($1, $2)
     ON CONFLICT (email) DO NOTHING RETURNING id`,
    [credentials.email, await hashSecret(credentials.loginSecret)],
  );
  if (rows[0] === undefined) throw new ApiError('emailTaken', 'email already has an account');
  return rows[0].id;
}

/** Returns the id of the account that `credentials` match. */
export async function verifyCredentials(pool: Pool, credentials: Credentials): Promise<string> {
  const { rows } = await pool.query<{ id: string; secretHash: string }>(
    'SELECT id, login_secret_hash AS "secretHash" FROM accounts WHERE email = $1',
    [credentials.email],
  );
  const [account] = rows;
  if (account === undefined) {
    // An unknown email takes as long as a wrong loginSecret.
    await hashSecret(credentials.loginSecret);
  } else if (await verifySecret(credentials.loginSecret, account.secretHash)) {
    return account.id;
  }
  throw new ApiError('invalidCredentials', 'email or loginSecret is incorrect');
}

export async function readAccountUsage(
  pool: Pool,
  accountId: string,
): Promise<Omit<AccountResponse, 'quotaByteCount'>> {
  const { rows } = await pool.query<{ usedByteCount: string; manifestHash: string | null }>(
    `SELECT used_byte_count AS "usedByteCount", hash AS "manifestHash"
     FROM accounts LEFT JOIN manifests ON account_id = id WHERE id = $1`,
    [accountId],
  );
  if (rows[0] === undefined) throw new ApiError('invalidToken', 'The account was deleted');
  return { ...rows[0], usedByteCount: Number(rows[0].usedByteCount) };
}

/** Deletes the account with its tokens, manifest and objects. */
export async function deleteAccount(pool: Pool, accountId: string): Promise<void> {
  await pool.query('DELETE FROM accounts WHERE id = $1', [accountId]);
}

/** Runs `operation` in a transaction that is serialized on the account's row, across instances. */
export function runWithAccountLock<Result>(
  pool: Pool,
  accountId: string,
  operation: (client: PoolClient) => Promise<Result>,
): Promise<Result> {
  return runTransaction(pool, async (client) => {
    await client.query('SELECT FROM accounts WHERE id = $1 FOR NO KEY UPDATE', [accountId]);
    return operation(client);
  });
}
