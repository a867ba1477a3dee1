import { readAccessEntry } from '../access/access-record';
import type { SecureStore } from '../ports/secure-store';
import {
  deleteAccountSession,
  readAccountSession,
  writeAccountSession,
  type AccountSession,
} from './cloud/account-session';

interface RestoredBackup {
  readonly vaultId: string;
  /** `null` for a backup file. */
  readonly session: AccountSession | null;
}

function replaceSession(secureStore: SecureStore, session: AccountSession | null): Promise<void> {
  return session === null
    ? deleteAccountSession(secureStore)
    : writeAccountSession(secureStore, session);
}

/**
 * Stores the session that belongs to the restored vault, runs `activateVault`, and rolls back if that
 * rejects. A file of another vault signs out, because its holder could otherwise delete the account.
 */
export async function runWithRestoredSession(
  secureStore: SecureStore,
  { vaultId, session }: RestoredBackup,
  activateVault: () => Promise<void>,
): Promise<void> {
  const previousSession = await readAccountSession(secureStore);
  const entry = await readAccessEntry(secureStore);
  const isSameVault = entry.status === 'found' && entry.record.vaultId === vaultId;
  await replaceSession(secureStore, session ?? (isSameVault ? previousSession : null));
  try {
    await activateVault();
  } catch (error) {
    await replaceSession(secureStore, previousSession);
    throw error;
  }
}
