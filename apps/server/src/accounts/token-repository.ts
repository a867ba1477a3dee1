import { randomBytes } from 'node:crypto';

import type { Pool } from 'pg';

import { computeSha256 } from '../sha256';

const TOKEN_BYTE_COUNT = 32;

/** Returns a new bearer token, of which only the hash is stored. */
export async function issueToken(
  pool: Pool,
  accountId: string,
  lifetimeDays: number,
): Promise<string> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await pool.query(
    `INSERT INTO tokens (token_hash, account_id, expires_at)
     VALUES ($1, $2, now() + make_interval(days => $3))`,
    [computeSha256(token), accountId, lifetimeDays],
  );
  return token;
}

/** Returns `null` if `token` is unknown or expired. */
export async function findAccountId(pool: Pool, token: string): Promise<string | null> {
  const { rows } = await pool.query<{ accountId: string }>(
    'SELECT account_id AS "accountId" FROM tokens WHERE token_hash = $1 AND expires_at > now()',
    [computeSha256(token)],
  );
  return rows[0]?.accountId ?? null;
}

export async function renewToken(pool: Pool, token: string, lifetimeDays: number): Promise<void> {
  await pool.query(
    'UPDATE tokens SET expires_at = now() + make_interval(days => $2) WHERE token_hash = $1',
    [computeSha256(token), lifetimeDays],
  );
}

export async function revokeToken(pool: Pool, token: string): Promise<void> {
  await pool.query('DELETE FROM tokens WHERE token_hash = $1', [computeSha256(token)]);
}

export async function deleteExpiredTokens(pool: Pool): Promise<void> {
  await pool.query('DELETE FROM tokens WHERE expires_at <= now()');
}
