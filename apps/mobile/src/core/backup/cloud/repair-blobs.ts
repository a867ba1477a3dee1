import { computeSha256 } from '../../crypto/sha256';
import type { Vault } from '../../vault/vault';
import { assertNotAborted } from '../backup-errors';
import { readIntactCiphertext } from '../backup-writer';
import { queryDocumentBlobs } from '../snapshot-queries';
import type { AccountSession } from './account-session';
import { createRetryingApi } from './retrying-api';

/** Reads every blob of the vault, and replaces each corrupt one of which the server has a copy. */
export async function repairBlobs(
  vault: Vault,
  session: AccountSession,
  signal?: AbortSignal,
): Promise<void> {
  const api = createRetryingApi(vault.ports, session, signal);
  const blobs = await queryDocumentBlobs(vault.database);
  for (const hash of new Set(blobs.map((blob) => blob.hash))) {
    assertNotAborted(signal);
    if ((await readIntactCiphertext(vault, hash)) !== null || !(await api.hasObject(hash)))
      continue;
    const ciphertext = await api.getObject(hash);
    if ((await computeSha256(vault.ports.crypto, ciphertext)) !== hash) continue;

    await vault.blobs.runWithLease((lease) => lease.writeCiphertext(ciphertext));
  }
}
