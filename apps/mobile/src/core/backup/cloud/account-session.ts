import { tokenResponseSchema } from '@paperlatch/backup-protocol';
import { z } from 'zod';

import type { SecureStore } from '../../ports/secure-store';
import { createJsonSchema } from '../../vault/sql';

const ACCOUNT_SESSION_KEY = 'paperlatch.backupSession';

const accountSessionSchema = tokenResponseSchema.extend({
  serverUrl: z.string(),
  email: z.string(),
});

export type AccountSession = z.infer<typeof accountSessionSchema>;

/** Returns `null` while signed out. */
export async function readAccountSession(secureStore: SecureStore): Promise<AccountSession | null> {
  const json = await secureStore.getItem(ACCOUNT_SESSION_KEY);
  return createJsonSchema(accountSessionSchema).safeParse(json).data ?? null;
}

export function writeAccountSession(
  secureStore: SecureStore,
  session: AccountSession,
): Promise<void> {
  return secureStore.setItem(ACCOUNT_SESSION_KEY, JSON.stringify(session));
}

export function deleteAccountSession(secureStore: SecureStore): Promise<void> {
  return secureStore.deleteItem(ACCOUNT_SESSION_KEY);
}
