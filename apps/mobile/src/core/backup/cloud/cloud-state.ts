import { z } from 'zod';

import { keySlotSchema } from '../../access/key-slot';
import { readSetting, writeSetting, type Setting } from '../../vault/settings';
import type { SqlReader, Transaction } from '../../vault/sql';
import type { Vault } from '../../vault/vault';
import { CorruptObjectsError } from '../backup-errors';
import type { AccountSession } from './account-session';

const backupRecordSchema = z.object({
  manifestHash: z.string(),
  generation: z.number(),
  revision: z.number(),
  keyVersion: z.number(),
  createdAt: z.number(),
  damagedDocumentCount: z.number(),
});

const cloudStateSchema = z.object({
  /** The server and account that the other fields describe. */
  account: z.object({ serverUrl: z.string(), accountId: z.string(), email: z.string() }),
  passphraseSlot: keySlotSchema.nullable().default(null),
  /** Increases with each change of the passphrase. */
  keyVersion: z.number().default(0),
  isAutoBackupEnabled: z.boolean().default(true),
  /** The last manifest that this vault wrote or was restored from. */
  lastBackup: backupRecordSchema.nullable().default(null),
  /** Written before a manifest is sent, so that a lost response does not look like a conflict. */
  pendingBackup: backupRecordSchema.nullable().default(null),
  /** The server's manifest at the last contact. */
  remoteManifestHash: z.string().nullable().default(null),
  /** The conflicting manifest that the user chose to replace. */
  replaceableManifestHash: z.string().nullable().default(null),
  /** The connection on which the user started a backup that has not finished. */
  requestedConnectionType: z.enum(['wifi', 'cellular']).nullable().default(null),
  /** The server may still hold objects that the last manifest dropped. */
  isCleanupPending: z.boolean().default(false),
  /** The server's objects that a check or a restore found corrupt. The next backup replaces them. */
  corruptHashes: z.array(z.string()).default([]),
});

export type CloudState = z.infer<typeof cloudStateSchema>;

const CLOUD_STATE_SETTING: Setting<CloudState | null> = {
  key: 'cloudBackup',
  schema: cloudStateSchema.nullable(),
  defaultValue: null,
};

function isSameAccount(account: CloudState['account'] | null, session: AccountSession): boolean {
  return account?.serverUrl === session.serverUrl && account.accountId === session.accountId;
}

/** Returns the initial state for another account than the stored one, so nothing is uploaded to it. */
export async function readCloudState(
  reader: SqlReader,
  session: AccountSession,
): Promise<CloudState> {
  const state = await readSetting(reader, CLOUD_STATE_SETTING);
  const { serverUrl, accountId, email } = session;
  return state !== null && isSameAccount(state.account, session)
    ? state
    : cloudStateSchema.parse({ account: { serverUrl, accountId, email } });
}

/** Returns the account that this vault last used, also while signed out. */
export async function readLastAccount({ database }: Vault): Promise<CloudState['account'] | null> {
  return (await readSetting(database, CLOUD_STATE_SETTING))?.account ?? null;
}

export function writeCloudState(transaction: Transaction, state: CloudState | null): Promise<void> {
  return writeSetting(transaction, CLOUD_STATE_SETTING, state);
}

export function updateCloudState(
  vault: Vault,
  session: AccountSession,
  getChanges: (state: CloudState) => Partial<CloudState>,
): Promise<void> {
  return vault.runTransaction(async (transaction) => {
    const state = await readCloudState(transaction, session);
    await writeCloudState(transaction, { ...state, ...getChanges(state) });
  });
}

/** Stores the corrupt objects that `error` names, if `session` belongs to this vault's account. */
export async function recordCorruption(
  vault: Vault,
  session: AccountSession,
  error: unknown,
): Promise<void> {
  if (!(error instanceof CorruptObjectsError)) return;
  if (!isSameAccount(await readLastAccount(vault), session)) return;
  await updateCloudState(vault, session, ({ corruptHashes }) => ({
    corruptHashes: [...new Set([...corruptHashes, ...error.hashes])],
  }));
}

/** Stores the hash of the server's manifest. If that is the pending backup, the backup has succeeded. */
export async function recordRemoteManifest(
  vault: Vault,
  session: AccountSession,
  remoteManifestHash: string | null,
): Promise<void> {
  const state = await readCloudState(vault.database, session);
  if (state.remoteManifestHash === remoteManifestHash) return;
  await updateCloudState(vault, session, ({ pendingBackup }) => ({
    remoteManifestHash,
    replaceableManifestHash: null,
    ...(pendingBackup?.manifestHash === remoteManifestHash && {
      lastBackup: pendingBackup,
      pendingBackup: null,
    }),
  }));
}
