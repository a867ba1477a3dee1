import { formatEtag, type Envelope } from '@paperlatch/backup-protocol';
import type { Pool, PoolClient } from 'pg';

import { runWithAccountLock } from '../accounts/account-repository';
import { ApiError } from '../api-error';
import { computeSha256 } from '../sha256';

interface StoredManifest {
  readonly hash: string;
  readonly bytes: Buffer;
}

interface ManifestUpload {
  readonly accountId: string;
  readonly envelope: Envelope;
  /** `null` requires that the account has no manifest. */
  readonly expectedEtag: string | null;
}

export async function findManifest(pool: Pool, accountId: string): Promise<StoredManifest | null> {
  const { rows } = await pool.query<StoredManifest>(
    'SELECT hash, bytes FROM manifests WHERE account_id = $1',
    [accountId],
  );
  return rows[0] ?? null;
}

async function assertEtagMatches(client: PoolClient, upload: ManifestUpload): Promise<void> {
  const { rows } = await client.query<{ hash: string }>(
    'SELECT hash FROM manifests WHERE account_id = $1',
    [upload.accountId],
  );
  const currentEtag = rows[0] === undefined ? null : formatEtag(rows[0].hash);
  if (currentEtag !== upload.expectedEtag) {
    throw new ApiError('manifestChanged', `The current ETag is ${currentEtag}`);
  }
}

/** Marks exactly the objects that the envelope lists as referenced, and returns their total size. */
async function updateReferences(client: PoolClient, upload: ManifestUpload): Promise<number> {
  const listedHashes = new Set(upload.envelope.header.objectHashes);
  const { rows } = await client.query<{ hash: string; byteCount: number; isReferenced: boolean }>(
    `SELECT hash, byte_count AS "byteCount", unreferenced_since IS NULL AS "isReferenced"
     FROM objects WHERE account_id = $1`,
    [upload.accountId],
  );
  const listedRows = rows.filter((row) => listedHashes.has(row.hash));
  const missingCount = listedHashes.size - listedRows.length;
  if (missingCount > 0) {
    throw new ApiError('objectMissing', `The manifest lists ${missingCount} missing objects`);
  }
  const changedRows = rows.filter((row) => row.isReferenced !== listedHashes.has(row.hash));
  await client.query(
    `UPDATE objects SET unreferenced_since = CASE WHEN unreferenced_since IS NULL THEN now() END
     WHERE account_id = $1 AND hash = ANY ($2)`,
    [upload.accountId, changedRows.map((row) => row.hash)],
  );
  return listedRows.reduce((sum, row) => sum + row.byteCount, 0);
}

/** Atomically replaces the account's manifest, and returns the new manifest's hash. */
export function replaceManifest(
  pool: Pool,
  upload: ManifestUpload,
  quotaByteCount: number,
): Promise<string> {
  const { accountId, envelope } = upload;
  const hash = computeSha256(envelope.bytes);
  return runWithAccountLock(pool, accountId, async (client) => {
    await assertEtagMatches(client, upload);
    const referencedByteCount = await updateReferences(client, upload);
    // A backup that is no larger than the current one is admitted even above the quota.
    const update = await client.query(
      `UPDATE accounts SET referenced_byte_count = $2
       WHERE id = $1 AND $2 <= greatest($3, referenced_byte_count)`,
      [accountId, referencedByteCount, quotaByteCount],
    );
    if (update.rowCount === 0) {
      throw new ApiError(
        'quotaExceeded',
        `The backup exceeds the quota of ${quotaByteCount} bytes`,
      );
    }
    await client.query(
      `INSERT INTO manifests (account_id, hash, bytes) VALUES ($1, $2, $3)
       ON CONFLICT (account_id) DO UPDATE SET hash = excluded.hash, bytes = excluded.bytes`,
      [accountId, hash, envelope.bytes],
    );
    return hash;
  });
}
